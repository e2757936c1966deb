// The bright colours are for lines, icons and glows. Text, and fills under white text, take the deep ones,
// which keep a contrast of 4.5.
export const colours = {
  ink: { DEFAULT: "#1C1C1E", soft: "#3C3C43", quiet: "#636366", faint: "#8E8E93" },
  page: "#EEF2F7",
  line: "#D9DEE6",
  white: "#FFFFFF",
  blue: { DEFAULT: "#007AFF", deep: "#0062CC" },
  green: { DEFAULT: "#34C759", deep: "#19722F" },
  orange: { DEFAULT: "#FF9500", deep: "#964D00" },
  red: { DEFAULT: "#FF3B30", deep: "#C4160C" },
  violet: { DEFAULT: "#8B5CF6", deep: "#6D28D9" },
  pink: { DEFAULT: "#EC4899", deep: "#BE185D" },
  cyan: { DEFAULT: "#06B6D4", deep: "#0E7490" },
};

export const fonts = { body: "Inter_500Medium", strong: "Inter_700Bold", heavy: "Inter_800ExtraBold" };

// Green means on target, and orange a soffit edge or a warning, so no measurement has either.
const MEASUREMENT_COLOURS = ["#3B82F6", "#EC4899", "#8B5CF6", "#06B6D4", "#F43F5E", "#6366F1", "#D946EF", "#0EA5E9"];

/** The colour of the measurement with this number, counted from 1. */
export function colourOfNumber(number) {
  return MEASUREMENT_COLOURS[(number - 1) % MEASUREMENT_COLOURS.length];
}

export const shadows = {
  card: { boxShadow: "0 2px 12px rgba(28, 40, 70, 0.07)" },
  floating: { boxShadow: "0 8px 28px rgba(0, 0, 0, 0.22)" },
  glow: (colour) => ({ boxShadow: `0 0 12px ${colour}99` }),
};

/** The pale ground behind an icon of this colour. */
export const tintOf = (colour) => `${colour}1F`;
