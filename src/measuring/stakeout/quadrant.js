// A quadrant is one of the four wedges between the lines: `{ crossing, away: { A, B } }`,
// where `away` is the direction into it, square to each line.
import { dot2, moveAlong2, perpendicular2, scale2 } from "../../geometry/vector2.js";
import { crossingOf, middleOf, normalTowards, offsetFrom } from "./referenceLines.js";

// A phone is held out over the edge that it pins, so this near a line it does not tell which side the user is on.
const OVER_THE_LINE_M = 0.3;

const OTHER_LINE = { A: "B", B: "A" };

function awayFrom(line, otherLine, standpoint) {
  const isTelling = standpoint && Math.abs(offsetFrom(line, standpoint)) > OVER_THE_LINE_M;
  return normalTowards(line, isTelling ? standpoint : middleOf(otherLine));
}

/** The quadrant where the user stands. With no standpoint, it is the one between the pinned stretches. */
export function quadrantAt(lines, standpoint) {
  const [lineA, lineB] = lines;
  return {
    crossing: crossingOf(lines),
    away: { A: awayFrom(lineA, lineB, standpoint), B: awayFrom(lineB, lineA, standpoint) },
  };
}

export function flipAcross({ crossing, away }, lineName) {
  return { crossing, away: { ...away, [lineName]: scale2(away[lineName], -1) } };
}

/** The direction in which a line runs along the quadrant, from the crossing. */
function directionAlong({ away }, lineName) {
  const direction = perpendicular2(away[lineName]);
  return scale2(direction, Math.sign(dot2(direction, away[OTHER_LINE[lineName]])));
}

/** The point at these square distances from the two lines, whatever the angle between them. */
export function pointAtOffsets(quadrant, { fromAM, fromBM }) {
  const { crossing, away } = quadrant;
  const along = directionAlong(quadrant, "A");
  const alongM = (fromBM - fromAM * dot2(away.A, away.B)) / dot2(along, away.B);
  return stepFrom(crossing, quadrant, "A", [alongM, fromAM]);
}

/** The point that lies `alongM` along a line and `squareM` square to it, counted from `start`. */
export function stepFrom(start, quadrant, lineName, [alongM, squareM]) {
  return moveAlong2(moveAlong2(start, directionAlong(quadrant, lineName), alongM), quadrant.away[lineName], squareM);
}
