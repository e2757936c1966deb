// In a plane, an endless line is `{ point, direction }`, and a segment is its two ends.
import { sort } from "d3-array";
import { clamp } from "../utils/limits.js";
import { cross2, direction2, distance2, dot2, moveAlong2, subtract2 } from "./vector2.js";

const PARALLEL_SINE = 1e-12;
const TOUCHING_M = 1e-9;

export const lineThrough = (from, to) => ({ point: from, direction: direction2(from, to) });
export const pointOnLine = (line, alongM) => moveAlong2(line.point, line.direction, alongM);
export const distanceAlongLine = (line, point) => dot2(subtract2(point, line.point), line.direction);

/** How far a point lies to the side of a line that `perpendicular2` turns to. */
export const inFrontOfLine = (line, point) => cross2(line.direction, subtract2(point, line.point));

/** Where two lines cross. Null if they are parallel. */
export function crossingOfLines(first, second) {
  const sine = cross2(first.direction, second.direction);
  if (Math.abs(sine) < PARALLEL_SINE) return null;
  const along = cross2(subtract2(second.point, first.point), second.direction) / sine;
  return pointOnLine(first, along);
}

export function nearestOnSegment(point, [start, end]) {
  const span = subtract2(end, start);
  const spanSquared = dot2(span, span);
  if (spanSquared === 0) return start;
  return moveAlong2(start, span, clamp(dot2(subtract2(point, start), span) / spanSquared, 0, 1));
}

export function distanceToSegment(point, segment) {
  return distance2(point, nearestOnSegment(point, segment));
}

function straddles([a, b], [start, end]) {
  const span = subtract2(end, start);
  return cross2(span, subtract2(a, start)) * cross2(span, subtract2(b, start)) < 0;
}

function endsOn(segment, other) {
  return segment.some((end) => distanceToSegment(end, other) < TOUCHING_M);
}

function liesBefore(first, second, axis) {
  return Math.max(first[0][axis], first[1][axis]) + TOUCHING_M < Math.min(second[0][axis], second[1][axis]);
}

const areApartAlong = (axis, first, second) => liesBefore(first, second, axis) || liesBefore(second, first, axis);

/** Whether two segments cross or touch. */
export function segmentsMeet(first, second) {
  // Most edges of a ring are far from each other, and this tells so many times sooner.
  if (areApartAlong(0, first, second) || areApartAlong(1, first, second)) return false;
  return (straddles(first, second) && straddles(second, first)) || endsOn(first, second) || endsOn(second, first);
}

/** The stretches between 0 and `lengthM` that no span covers. Both are `[fromM, toM]`, and the spans may overlap. */
export function gapsBetweenSpans(spans, lengthM) {
  const gaps = [];
  let reachedM = 0;
  for (const [fromM, toM] of [...sort(spans, (span) => span[0]), [lengthM, lengthM]]) {
    const gapEndM = Math.min(fromM, lengthM);
    if (gapEndM > reachedM) gaps.push([reachedM, gapEndM]);
    reachedM = Math.max(reachedM, toM);
  }
  return gaps;
}
