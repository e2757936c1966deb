import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue, withSpring } from "react-native-reanimated";
import Svg from "react-native-svg";
import { useStore } from "zustand";
import { dotsPath, linesPath } from "../../geometry/projection.js";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import OverlayLayer from "../stage/OverlayLayer.js";

const RING = { width: 52, height: 52, borderRadius: 26, borderWidth: 3, boxShadow: "0 0 0 1px rgba(0, 0, 0, 0.45)" };
const SNAPPED_SCALE = 0.75;

/** The ring in the middle, a dot on the aimed point, and a dashed line to it `from` the last one. */
export default function Reticle({ view, aim, from }) {
  const { t } = useFormat();
  const snap = useStore(aim.status, (status) => status.snap);
  const hasPoint = useStore(aim.status, (status) => status.point !== null);
  const point = useSharedValue(null);
  useEffect(() => aim.status.subscribe((status) => point.set(status.point)), [aim, point]);

  const dotPath = useDerivedValue(() => (view.get() && point.get() ? dotsPath(view.get(), [point.get()]) : ""));
  const linePath = useDerivedValue(() =>
    view.get() && point.get() && from ? linesPath(view.get(), [[from, point.get()]]) : "",
  );
  const tightening = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(snap ? SNAPPED_SCALE : 1) }] }));
  const look = { borderColor: snap ? colours.blue.DEFAULT : colours.white, opacity: hasPoint ? 1 : 0.4 };

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <OverlayLayer linePath={linePath} dotPath={dotPath} colour={colours.blue.DEFAULT} dashed />
        </Svg>
      </View>
      <Animated.View style={[RING, look, tightening]} />
      {snap && (
        <View className="absolute left-1/2 ml-8 rounded-full bg-blue-deep px-2.5 py-1">
          <AppText variant="tiny" className="text-white">
            {t(`ar.snap.${snap}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}
