// A stretch is `{ start, end }` in plan. Like a wall, it faces the side that `perpendicular2` turns to.
// A line is `{ point, direction }`, and faces the same way.
import { toRadians } from "../../../geometry/angles.js";
import {
  cross2,
  direction2,
  dot2,
  midpoint2,
  moveAlong2,
  perpendicular2,
  subtract2,
} from "../../../geometry/vector2.js";

// Drift can lay one wall down twice, this far apart.
export const PARALLEL_COSINE = Math.cos(toRadians(10));
export const SAME_LINE_M = 0.08;

export const lineOf = ({ start, end }) => ({ point: start, direction: direction2(start, end) });
export const alongLine = (line, point) => dot2(subtract2(point, line.point), line.direction);
export const inFrontOfLine = (line, point) => cross2(line.direction, subtract2(point, line.point));
export const pointOnLine = (line, alongM) => moveAlong2(line.point, line.direction, alongM);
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
