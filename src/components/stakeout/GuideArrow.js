import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { clamp } from "../../utils/limits.js";
import { colours } from "../../utils/theme.js";

const ARROW = { size: 76, path: "M12 2l9 10h-5.5v10h-7V12H3z" };
// The arrow closes in on the reticle and shrinks over the last metre.
const NEAR = { orbit: 56, scale: 0.6 };
const FAR = { orbit: 84, scale: 1, fromM: 1 };

const HALO = {
  position: "absolute",
  width: 132,
  height: 132,
  borderRadius: 66,
  borderWidth: 14,
  borderColor: colours.green.DEFAULT,
  boxShadow: `0 0 0 3px ${colours.white}`,
};

/** The same direction as `bearingDeg`, counted so that a spring from `fromDeg` takes the short way round. */
const nearestTurnDeg = (bearingDeg, fromDeg) => bearingDeg + 360 * Math.round((fromDeg - bearingDeg) / 360);

/** An arrow that circles the reticle and points to the target, wherever that is. On target it gives way to a ring. */
export default function GuideArrow({ guidance }) {
  const isOnTarget = useStore(guidance.status, (status) => status.isOnTarget);
  const hasWay = useStore(guidance.status, (status) => status.way !== null);
  const turnDeg = useSharedValue(0);
  const farness = useSharedValue(1);

  useEffect(() => {
    let lastDeg = turnDeg.get();
    return guidance.status.subscribe(({ way }) => {
      if (!way) return;
      lastDeg = nearestTurnDeg(way.bearingDeg, lastDeg);
      turnDeg.set(withSpring(lastDeg));
      farness.set(withSpring(clamp(way.distanceM / FAR.fromM, 0, 1)));
    });
  }, [guidance, turnDeg, farness]);

  const pointing = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${turnDeg.get().toFixed(1)}deg` },
      { translateY: -(NEAR.orbit + farness.get() * (FAR.orbit - NEAR.orbit)) },
      { scale: NEAR.scale + farness.get() * (FAR.scale - NEAR.scale) },
    ],
  }));
  const closing = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(isOnTarget ? 1 : 1.6) }] }));

  return (
    <View className="absolute inset-0 items-center justify-center">
      <Animated.View style={[HALO, { opacity: isOnTarget ? 1 : 0 }, closing]} />
      <Animated.View style={[{ opacity: hasWay && !isOnTarget ? 1 : 0 }, pointing]}>
        <Svg width={ARROW.size} height={ARROW.size} viewBox="0 0 24 24">
          <Path
            d={ARROW.path}
            fill={colours.white}
            stroke={colours.ink.DEFAULT}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
