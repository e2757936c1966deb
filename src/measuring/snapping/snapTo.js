import { least } from "d3-array";
import { distance, dot, moveAlong, subtract } from "../../geometry/vector3.js";
import { clamp, isAtMost } from "../../utils/limits.js";

const SNAP_RANGE_M = 0.02;

export const NO_SNAP_TARGETS = { corners: [], seams: [] };

function nearestOnSeam(point, [start, end]) {
  const span = subtract(end, start);
  return moveAlong(start, span, clamp(dot(subtract(point, start), span) / dot(span, span), 0, 1));
}

function nearestInRange(point, candidates) {
  const nearest = least(candidates, (candidate) => distance(point, candidate));
  return nearest && isAtMost(distance(point, nearest), SNAP_RANGE_M) ? nearest : null;
}

/** Gives `{ point, snap }`, where `snap` is "corner", "seam", or null for a point that stays where it is. */
export function snapTo(point, { corners, seams }) {
  const corner = nearestInRange(point, corners);
  if (corner) return { point: corner, snap: "corner" };

  const pointsOnSeams = seams.map((seam) => nearestOnSeam(point, seam));
  const onSeam = nearestInRange(point, pointsOnSeams);
  return onSeam ? { point: onSeam, snap: "seam" } : { point, snap: null };
}
