import { range } from "d3-array";
import { add2, scale2 } from "../../geometry/vector2.js";
import { UNIT_SIZES } from "../../utils/units.js";
import { polygon } from "./drawing.js";
import { RIGHT } from "./layout/boxes.js";
import { textBlockOf, textsIn } from "./layout/textBlock.js";
import { penOf } from "./pens.js";
import { partsSvg } from "./svg.js";

export const SCALE_BAR_HEIGHT_PT = 24;
const LONGEST_BAR_PT = 100;
const THICKNESS_PT = 3;
const INSET_PT = 4;
const NAME_GAP_PT = 14;

const lengthsIn = (unit, counts) => counts.map((count) => ({ unit, count, lengthM: count * UNIT_SIZES[unit] }));
const ROUND_COUNTS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const BAR_LENGTHS = {
  metric: [...lengthsIn("mm", ROUND_COUNTS), ...lengthsIn("m", ROUND_COUNTS)],
  imperial: [...lengthsIn("in", [1, 2, 4]), ...lengthsIn("ft", ROUND_COUNTS)],
};

/** A job: a chequered bar of a round length, and the scale's name, above and to the right of `corner`. */
export function* scaleBarSvg(corner, { name, metresPerPt }, { t, unitSystem }) {
  const bar = BAR_LENGTHS[unitSystem].findLast(({ lengthM }) => lengthM <= LONGEST_BAR_PT * metresPerPt);
  const barPt = bar.lengthM / metresPerPt;
  const at = (xPt, yPt) => add2(corner, scale2([INSET_PT + xPt, INSET_PT + yPt], metresPerPt));
  const stretch = (fromPt, toPt) =>
    polygon([at(fromPt, 0), at(toPt, 0), at(toPt, THICKNESS_PT), at(fromPt, THICKNESS_PT)]);
  const blockOf = (text) => textBlockOf({ lines: [text], isSmall: true }, metresPerPt);
  const textAt = (centre, text) => textsIn({ centre, direction: RIGHT }, blockOf(text));

  const fieldCount = bar.count % 5 === 0 ? 5 : 4;
  const fieldPt = barPt / fieldCount;
  const darkFields = range(0, fieldCount, 2).map((field) => stretch(field * fieldPt, (field + 1) * fieldPt));

  const scaleName = t("drawings.scale", { name });
  const namePt = barPt + NAME_GAP_PT + blockOf(scaleName).widthM / metresPerPt / 2;
  const texts = [
    ...textAt(at(0, 3 * THICKNESS_PT), "0"),
    ...textAt(at(barPt, 3 * THICKNESS_PT), `${bar.count} ${t(`units.${bar.unit}`)}`),
    ...textAt(at(namePt, THICKNESS_PT / 2), scaleName),
  ];

  const pen = penOf({});
  const outline = yield* partsSvg([stretch(0, barPt)], metresPerPt, pen);
  const filled = yield* partsSvg([...darkFields, ...texts], metresPerPt, pen);
  return `<g stroke="${pen.line}" stroke-width="${pen.widthPt}" fill="none">${outline}<g fill="${pen.line}">${filled}</g></g>`;
}
