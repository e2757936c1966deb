import { Text } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";

const VARIANTS = {
  title: "font-heavy text-3xl text-ink",
  figure: "font-heavy text-4xl text-ink",
  heading: "font-heavy text-xl text-ink",
  strong: "font-strong text-base text-ink",
  body: "font-body text-base text-ink-soft",
  label: "font-strong text-sm text-ink-soft",
  note: "font-body text-sm text-ink-quiet",
  tiny: "font-strong text-xs text-ink-soft",
};

// Text follows the system's size, but large titles and the labels in a row of tools have less room to grow.
const MOST_GROWTH = { title: 1.2, figure: 1.2, tiny: 1.2 };
const USUAL_MOST_GROWTH = 1.6;

export default function AppText({ variant = "body", className, ...props }) {
  return (
    <Text
      className={mergeClasses(VARIANTS[variant], className)}
      maxFontSizeMultiplier={MOST_GROWTH[variant] ?? USUAL_MOST_GROWTH}
      {...props}
    />
  );
}
