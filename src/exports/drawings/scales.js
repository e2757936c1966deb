import { INCH_M } from "../../utils/units.js";
import { sizeOf } from "./layout/bounds.js";

const POINT_M = INCH_M / 72;

const scale = (ratio, name) => ({ name, metresPerPt: ratio * POINT_M });
const byRatio = (ratio) => scale(ratio, `1:${ratio}`);
const byInchesToTheFoot = ([name, inches]) => scale(12 / inches, `${name}" = 1' (1:${12 / inches})`);
const byFeetToTheInch = (feet) => scale(12 * feet, `1" = ${feet}' (1:${12 * feet})`);

// Those found on architects' and engineers' scale rules, largest first.
const SCALES = {
  metric: [1, 2, 5, 10, 20, 25, 50, 75, 100, 125, 200, 250, 500, 1000, 2000, 5000, 10000, 50000].map(byRatio),
  imperial: [
    ...[
      ["3", 3],
      ["1½", 1.5],
      ["1", 1],
      ["¾", 3 / 4],
      ["½", 1 / 2],
      ["⅜", 3 / 8],
      ["¼", 1 / 4],
      ["3/16", 3 / 16],
      ["⅛", 1 / 8],
    ].map(byInchesToTheFoot),
    ...[10, 20, 30, 40, 50, 60, 100, 200, 400, 1000, 4000].map(byFeetToTheInch),
  ],
};

export function fitsWithin(bounds, metresPerPt, { widthPt, heightPt }) {
  const [widthM, heightM] = sizeOf(bounds);
  return widthM <= widthPt * metresPerPt && heightM <= heightPt * metresPerPt;
}

/** The standard scales, `{ name, metresPerPt }`, at which each of these bounds fits a sheet. The largest comes first. */
export function scalesThatFit(allBounds, sheet, unitSystem) {
  const scales = SCALES[unitSystem];
  const fits = ({ metresPerPt }) => allBounds.every((bounds) => fitsWithin(bounds, metresPerPt, sheet));
  return scales.filter((candidate) => fits(candidate) || candidate === scales.at(-1));
}
