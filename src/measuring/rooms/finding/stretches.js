// A stretch is `{ start, end }` in plan. Like a wall, it faces the side that `perpendicular2` turns to.
// So does a line.
import { toRadians } from "../../../geometry/angles.js";
import { inFrontOfLine, pointOnLine } from "../../../geometry/lines.js";
import { direction2, dot2, midpoint2, moveAlong2, perpendicular2 } from "../../../geometry/vector2.js";

// Drift can lay one wall down twice, this far apart.
export const PARALLEL_COSINE = Math.cos(toRadians(10));
export const SAME_LINE_M = 0.08;

/** Most rooms are built at least this square. */
export const SQUARE_COSINE = Math.cos(toRadians(5));

export const stretchOfLine = (line, fromM, toM) => ({ start: pointOnLine(line, fromM), end: pointOnLine(line, toM) });

/** Whether a stretch lies on a line and faces the same way. */
export function liesOn(line, { start, end }) {
  return (
    Math.abs(inFrontOfLine(line, midpoint2(start, end))) < SAME_LINE_M &&
    dot2(line.direction, direction2(start, end)) > PARALLEL_COSINE
  );
}

/** A direction and its three quarter turns. */
export function quarterTurnsOf([x, z]) {
  return [
    [x, z],
    [-z, x],
    [-x, -z],
    [z, -x],
  ];
}

/** Whether two directions run along or square to each other. */
export function areSquare(first, second, leastCosine) {
  return quarterTurnsOf(first).some((turn) => dot2(turn, second) > leastCosine);
}

/** The rectangle that reaches from `behindM` behind a stretch to `inFrontM` in front of it. */
export function bandAround({ start, end }, behindM, inFrontM) {
  const inward = perpendicular2(direction2(start, end));
  return [
    moveAlong2(start, inward, -behindM),
    moveAlong2(end, inward, -behindM),
    moveAlong2(end, inward, inFrontM),
    moveAlong2(start, inward, inFrontM),
  ];
}
