// Text is laid out without its font at hand, from Helvetica's widths rounded up.
import { max, sum } from "d3-array";
import { toDegrees } from "../../../geometry/angles.js";
import { moveAlong2, perpendicular2, scale2 } from "../../../geometry/vector2.js";

export const TEXT_SIZES_PT = { small: 7, normal: 8, large: 9.5 };
/** The height of capitals and digits, as a share of the text's size. */
export const CAP_HEIGHT = 0.72;

const LINE_HEIGHT = 1.15;
const RING_GAP_PT = 1.2;
const BOLD_WIDENING = 1.08;
const NARROW = /[ .,:;'"!|()*°ijlftrI-]/;
const WIDE = /[mwMW%@¼½¾жмфшщыюЖМФШЩЫЮ\u2150-\u21FF\u2600-\u{10FFFF}]/u;
// Up to 20 characters that end with a word, or else the first 20 of a longer word.
const HEADING_LINE = /\S.{0,19}(?=\s|$)|\S{20}/gu;
// Text a hair past the vertical still reads from the right, like that along the opposite wall.
const UPRIGHT_SLACK = 0.1;

function widthOfCharacter(character) {
  if (NARROW.test(character)) return 0.33;
  if (WIDE.test(character)) return 0.95;
  return character === character.toLowerCase() ? 0.58 : 0.74;
}

function rowOf(text, sizePt, isBold) {
  return { text, sizePt, isBold, widthPt: sum(text, widthOfCharacter) * sizePt * (isBold ? BOLD_WIDENING : 1) };
}

const heightOfRowsPt = (rows) => sum(rows, (row) => row.sizePt) * LINE_HEIGHT;

/** The rows of a label, and the room that they take at a scale. */
export function textBlockOf({ heading = "", lines, isSmall, isRinged }, metresPerPt) {
  const { small, normal, large } = TEXT_SIZES_PT;
  const rows = [
    ...(heading.match(HEADING_LINE) ?? []).map((text) => rowOf(text, isSmall ? small : large, true)),
    ...lines.map((text) => rowOf(String(text), isSmall ? small : normal, false)),
  ];
  const widthM = (max(rows, (row) => row.widthPt) ?? 0) * metresPerPt;
  const heightM = heightOfRowsPt(rows) * metresPerPt;
  const ringM = Math.max(widthM, heightM) + 2 * RING_GAP_PT * metresPerPt;
  return { rows, metresPerPt, ...(isRinged ? { widthM: ringM, heightM: ringM } : { widthM, heightM }) };
}

/** The direction or its opposite, whichever does not stand text on its head. */
export function readableDirection(direction) {
  const isUpright = Math.abs(direction[0]) < UPRIGHT_SLACK;
  return (isUpright ? direction[1] : direction[0]) < 0 ? scale2(direction, -1) : direction;
}

/** One text for each row of a block in the middle of `box`. Its `point` is the middle of its baseline. */
export function textsIn(box, { rows, metresPerPt }) {
  const up = perpendicular2(box.direction);
  const angleDeg = toDegrees(Math.atan2(box.direction[1], box.direction[0]));
  let topM = (heightOfRowsPt(rows) * metresPerPt) / 2;
  return rows.map(({ text, sizePt, isBold }) => {
    const sizeM = sizePt * metresPerPt;
    const point = moveAlong2(box.centre, up, topM - (sizeM * (LINE_HEIGHT + CAP_HEIGHT)) / 2);
    topM -= sizeM * LINE_HEIGHT;
    return { type: "text", point, text, sizeM, isBold, angleDeg };
  });
}
