import { View } from "react-native";
import { plusOrMinus } from "../../exports/stakeout/names.js";
import { LINE_TONES } from "../../exports/stakeout/siteShapes.js";
import { PIN_NAMES, pinsOf } from "../../measuring/stakeout/referenceLines.js";
import { useFormat } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours, shadows } from "../../utils/theme.js";
import AppText from "../AppText.js";

function PinStep({ name, pin, isNext }) {
  const format = useFormat();
  const tone = colours[LINE_TONES[name[0]]];
  const rms = pin && plusOrMinus(pin.rmsM, format);
  return (
    <View
      accessible
      aria-label={format.t(pin ? "stakeout.setup.pinned" : "stakeout.setup.notPinned", { name, rms })}
      className={mergeClasses("flex-1 items-center rounded-xl py-0.5", isNext && "bg-white")}
      style={isNext ? shadows.glow(tone.DEFAULT) : null}
    >
      <AppText variant="strong" style={{ color: pin || isNext ? tone.deep : colours.ink.quiet }}>
        {name}
      </AppText>
      <AppText variant="tiny">{rms ?? "–"}</AppText>
    </View>
  );
}

/** The four pins, each with its RMS once it is taken. */
export default function PinSteps({ lines }) {
  const pins = pinsOf(lines);
  return (
    <View className="flex-row rounded-2xl bg-ink/5 p-1">
      {PIN_NAMES.map((name, index) => (
        <PinStep key={name} name={name} pin={pins[index]} isNext={index === pins.length} />
      ))}
    </View>
  );
}
