import { add2, direction2, distance2, midpoint2, moveAlong2, perpendicular2 } from "../../../geometry/vector2.js";
import { readableDirection } from "./textBlock.js";

const ROW_SPACING_PT = 15;
/** How far a tick and an extension line reach past the dimension line. */
export const OVERSHOOT_PT = 2;
const TEXT_GAP_PT = OVERSHOOT_PT + 0.1;
const SIDE_GAP_PT = 2;

/** The segments that draw a dimension: its line first, then its extension lines and ticks. */
export function segmentsOfDimension({ start, end, row = 1, clearM = 0 }, metresPerPt) {
  const direction = direction2(start, end);
  const outwards = perpendicular2(direction);
  const offsetM = clearM + row * ROW_SPACING_PT * metresPerPt;
  const overshootM = OVERSHOOT_PT * metresPerPt;
  const across = (point, way, fromM, toM) => [moveAlong2(point, way, fromM), moveAlong2(point, way, toM)];

  const ends = [start, end].map((point) => moveAlong2(point, outwards, offsetM));
  const ticks = ends.map((point) => across(point, add2(direction, outwards), -overshootM, overshootM));
  if (row === 0) return [ends, ...ticks];
  const extensions = [start, end].map((point) => across(point, outwards, clearM + overshootM, offsetM + overshootM));
  return [ends, ...extensions, ...ticks];
}

/** The places that the text of a dimension line may take, best first: over its middle, and at last past its ends. */
export function* placesOfDimension([start, end], { widthM, heightM, metresPerPt }) {
  const direction = readableDirection(direction2(start, end));
  const lengthM = distance2(start, end);
  const paddedWidthM = widthM + SIDE_GAP_PT * metresPerPt;
  const aboveM = heightM / 2 + TEXT_GAP_PT * metresPerPt;
  const pastEndM = (lengthM + paddedWidthM) / 2 + SIDE_GAP_PT * metresPerPt;

  for (const alongM of [0, lengthM / 4, -lengthM / 4, pastEndM, -pastEndM]) {
    const onLine = moveAlong2(midpoint2(start, end), direction, alongM);
    for (const acrossM of [aboveM, -aboveM]) {
      const centre = moveAlong2(onLine, perpendicular2(direction), acrossM);
      yield { box: { centre, direction, widthM: paddedWidthM, heightM } };
    }
  }
}
