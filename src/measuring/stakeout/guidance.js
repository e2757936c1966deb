import { turnBetweenDeg } from "../../geometry/angles.js";
import { dot2, length2, perpendicular2, subtract2 } from "../../geometry/vector2.js";
import { isAtMost } from "../../utils/limits.js";

export const ON_TARGET_M = 0.02;

export const isOnTarget = (errorM) => isAtMost(errorM, ON_TARGET_M);

/** The way from one point in plan to another, for someone `facing` a direction. The bearing is clockwise from ahead. */
export function wayTo(target, from, facing) {
  const way = subtract2(target, from);
  const forwardM = dot2(way, facing);
  const rightM = dot2(way, perpendicular2(facing));
  return { forwardM, rightM, distanceM: length2(way), bearingDeg: turnBetweenDeg(facing, way) };
}
