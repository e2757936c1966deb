import { memo } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { placeInView } from "../../geometry/projection.js";
import AppText from "../AppText.js";

const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 16;
const PADDING = 8;
// The caption is centred in a larger box, whose middle lies on its point.
const BOX = {
  position: "absolute",
  left: -100,
  top: -20,
  width: 200,
  height: 40,
  alignItems: "center",
  justifyContent: "center",
};

/** For each caption its place, or null where it is out of view or would cover an earlier one. */
function placesOf(view, captions) {
  "worklet";
  const taken = [];
  return captions.map(({ point, lines }) => {
    const place = view && placeInView(view, point);
    if (!place) return null;
    const width = CHARACTER_WIDTH * Math.max(...lines.map((line) => line.length)) + PADDING;
    const height = LINE_HEIGHT * lines.length + PADDING;
    const covers = (other) =>
      2 * Math.abs(other.place[0] - place[0]) < other.width + width &&
      2 * Math.abs(other.place[1] - place[1]) < other.height + height;
    if (taken.some(covers)) return null;
    taken.push({ place, width, height });
    return place;
  });
}

function Caption({ places, index, lines }) {
  const following = useAnimatedStyle(() => {
    const place = places.get()[index];
    const [x, y] = place ?? [0, 0];
    return { opacity: place ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[BOX, following]}>
      <View className="rounded-md bg-ink/80 px-1">
        <AppText variant="tiny" allowFontScaling={false} className="text-center text-white">
          {lines.join("\n")}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Small texts on a model, each `{ point, lines }`, the most important first. More of them show as the user zooms in. */
function Captions({ view, captions }) {
  const places = useDerivedValue(() => placesOf(view.get(), captions));
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {captions.map(({ lines }, index) => (
        <Caption key={index} places={places} index={index} lines={lines} />
      ))}
    </View>
  );
}

export default memo(Captions);
