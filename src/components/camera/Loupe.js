import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useStore } from "zustand";
import { useServices } from "../../state/hooks.js";
import { clamp } from "../../utils/limits.js";
import { colours } from "../../utils/theme.js";

const RADIUS = 66;
const ZOOM = 3;
// Far enough from the finger not to be hidden by it.
const LIFT = 120;
// The status bar, and the row with Back and the badge.
const TOP_CONTROLS_HEIGHT = 104;
const LENS = {
  position: "absolute",
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  borderRadius: RADIUS,
  borderWidth: 4,
  overflow: "hidden",
};

/** Magnifies the camera's picture around `focus`, a place on the screen. */
export default function Loupe({ focus, size, aim }) {
  const { LoupeView } = useServices().sensor;
  const snap = useStore(aim.status, (status) => status.snap);
  const x = clamp(focus[0] * size.width, RADIUS, size.width - RADIUS);
  const y = focus[1] * size.height;
  const lift = y > TOP_CONTROLS_HEIGHT + LIFT + RADIUS ? -LIFT : LIFT;
  const lifting = useAnimatedStyle(() => ({ transform: [{ translateY: withSpring(lift) }] }));
  const place = { left: x - RADIUS, top: y - RADIUS, borderColor: snap ? colours.blue.DEFAULT : colours.white };

  return (
    <Animated.View testID="loupe" pointerEvents="none" style={[LENS, place, lifting]}>
      <LoupeView focusX={focus[0]} focusY={focus[1]} zoom={ZOOM} style={{ flex: 1 }} />
      <View className="absolute inset-0 items-center justify-center">
        <View className="absolute h-8 w-px bg-red" />
        <View className="absolute h-px w-8 bg-red" />
      </View>
    </Animated.View>
  );
}
