import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "../../utils/limits.js";
import { shadows } from "../../utils/theme.js";
import { useViewSize } from "../useViewSize.js";

const THUMB_WIDTH = 44;
const LEAST_SPAN = 0.02;
const SPOKEN_STEPS = { increment: 0.05, decrement: -0.05 };

/**
 * Two thumbs for a `range` of two shares from 0 to 1, each with its spoken label. `onChange` follows a drag, and
 * `onSettle` gets its end. `shown` is the range while it is dragged. The thumbs stand outside the range, so that one
 * never hides the other.
 */
export default function RangeSlider({ labels, range, shown, onChange, onSettle }) {
  const [{ width }, onLayout] = useViewSize();
  const trackWidth = width - 2 * THUMB_WIDTH;

  function moved(end, step) {
    const [from, to] = range;
    return end === 0 ? [clamp(from + step, 0, to - LEAST_SPAN), to] : [from, clamp(to + step, from + LEAST_SPAN, 1)];
  }

  const dragOf = (end) =>
    Gesture.Pan()
      .withTestId(labels[end])
      .runOnJS(true)
      .minDistance(0)
      .onUpdate(({ translationX }) => onChange(moved(end, translationX / trackWidth)))
      .onEnd(({ translationX }) => onSettle(moved(end, translationX / trackWidth)));
  const [left, right] = shown.map((share, end) => share * trackWidth + end * THUMB_WIDTH);

  return (
    <View className="h-11 flex-1 justify-center" onLayout={onLayout}>
      <View className="mx-5 h-1.5 rounded-full bg-ink/15" />
      <View className="absolute h-1.5 bg-blue" style={{ left: left + THUMB_WIDTH / 2, width: right - left }} />
      {[left, right].map((place, end) => (
        <GestureDetector key={end} gesture={dragOf(end)}>
          <View
            accessible
            collapsable={false}
            role="slider"
            aria-label={labels[end]}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * shown[end])}
            accessibilityActions={Object.keys(SPOKEN_STEPS).map((name) => ({ name }))}
            onAccessibilityAction={({ nativeEvent }) => onSettle(moved(end, SPOKEN_STEPS[nativeEvent.actionName]))}
            className="absolute h-11 w-11 items-center justify-center"
            style={{ left: place }}
          >
            <View className="h-7 w-7 rounded-full border-2 border-blue bg-white" style={shadows.card} />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}
