import { View } from "react-native";
import { distance2, toPlan } from "../../geometry/vector2.js";
import { ADVISED_PIN_GAP_M } from "../../measuring/stakeout/referenceLines.js";
import { useFormat } from "../../state/hooks.js";
import { intoFrame } from "../../state/stakeout/siteFrame.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import AppText from "../AppText.js";
import { useFrameSample } from "../camera/hooks.js";

/** While a line has one pin: how far the reticle is from it, in orange until that is far enough. */
export default function PinGap({ aim, lines, frame }) {
  const format = useFormat();
  const halfPinned = lines.find((line) => !line.end);
  const gap = useFrameSample(() => {
    const { point } = aim.status.getState();
    if (!point || !frame || !halfPinned) return null;
    const gapM = distance2(toPlan(halfPinned.start), toPlan(intoFrame(frame, point)));
    return { text: format.show("length", gapM), isShort: gapM < ADVISED_PIN_GAP_M };
  });
  if (!gap || !halfPinned) return null;
  return (
    <View className="absolute inset-x-0 bottom-1/2 mb-14 items-center">
      <View className={mergeClasses("rounded-card px-4 py-1.5", gap.isShort ? "bg-orange-deep" : "bg-ink/85")}>
        <AppText variant="figure" className="text-white">
          {gap.text}
        </AppText>
      </View>
    </View>
  );
}
