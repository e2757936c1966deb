import { colours } from "../../utils/theme.js";

export const STROKE_WIDTHS_PT = { none: 0, thin: 0.5, medium: 1, thick: 1.8 };
export const DASH_PT = [4, 2.5];

const toneOf = ({ DEFAULT, deep }, cadColour) => ({ line: DEFAULT, text: deep, cadColour });

// `cadColour` is the nearest in AutoCAD's index. Its 7 is black on a white ground, and white on a black one.
const TONES = {
  ink: { line: colours.ink.DEFAULT, text: colours.ink.DEFAULT, cadColour: 7 },
  grey: { line: colours.ink.faint, text: colours.ink.soft, cadColour: 8 },
  blue: toneOf(colours.blue, 150),
  green: toneOf(colours.green, 92),
  orange: toneOf(colours.orange, 30),
  red: toneOf(colours.red, 1),
  violet: toneOf(colours.violet, 191),
  pink: toneOf(colours.pink, 220),
  cyan: toneOf(colours.cyan, 132),
};

export function penOf({ tone = "ink", stroke = "thin" }) {
  return { ...TONES[tone], widthPt: STROKE_WIDTHS_PT[stroke] };
}
