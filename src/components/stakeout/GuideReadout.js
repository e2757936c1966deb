import { View } from "react-native";
import { useStore } from "zustand";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import { useFrameSample } from "../camera/hooks.js";
import { useViewSize } from "../useViewSize.js";

const LARGEST_FONT = 56;
const MEAN_CHARACTER_EM = 0.58;
const SIDE_MARGINS = 16;

function wayAsText({ forwardM, rightM }, format) {
  // The unit of metres stands in the caption, which leaves more room for the figures.
  const size = (lengthM) =>
    format.unitSystem === "metric" ? format.number(Math.abs(lengthM), 2) : format.show("length", Math.abs(lengthM));
  return `${forwardM < 0 ? "↓" : "↑"} ${size(forwardM)} · ${rightM < 0 ? "←" : "→"} ${size(rightM)}`;
}

/** "↑ x · → y", as large as the screen allows, on a ground that turns green on target. */
export default function GuideReadout({ guidance, target }) {
  const format = useFormat();
  const [{ width }, onLayout] = useViewSize();
  const isOnTarget = useStore(guidance.status, (status) => status.isOnTarget);
  const hasWay = useStore(guidance.status, (status) => status.way !== null);
  const text = useFrameSample(() => {
    const { way } = guidance.status.getState();
    return way && wayAsText(way, format);
  });
  if (!hasWay || !text) return null;

  const caption = isOnTarget ? "stakeout.guide.onTarget" : `stakeout.guide.toTarget.${format.unitSystem}`;
  return (
    <View className="-mr-2 items-center self-stretch">
      <View
        accessible
        testID="guide-readout"
        onLayout={onLayout}
        className="w-full max-w-panel items-center rounded-panel pb-1 pt-2"
        style={{ backgroundColor: isOnTarget ? colours.green.deep : colours.ink.DEFAULT }}
      >
        <AppText variant="strong" className="text-white">
          {format.t(caption, { number: target.number })}
        </AppText>
        <AppText
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          className="text-white"
          style={{
            fontSize: Math.min(LARGEST_FONT, Math.floor((width - SIDE_MARGINS) / (MEAN_CHARACTER_EM * text.length))),
            lineHeight: 1.2 * LARGEST_FONT,
            fontVariant: ["tabular-nums"],
          }}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}
