import { toDegrees } from "../../geometry/angles.js";
import { forwardOf, transformDirection } from "../../geometry/transform.js";
import { dot2, length2, moveAlong2, normalize2, perpendicular2, subtract2, toPlan } from "../../geometry/vector2.js";
import { isAtMost } from "../../utils/limits.js";

export const ON_TARGET_M = 0.02;

// In the camera's own frame, x runs down the screen of an upright phone.
const UP_THE_SCREEN = [-1, 0, 0];

export const isOnTarget = (errorM) => isAtMost(errorM, ON_TARGET_M);

/** Where the user faces, in plan. The more the camera looks down, the more the top of the screen decides. */
export function facingOf(camera) {
  const looking = forwardOf(camera);
  const screenTop = transformDirection(camera, UP_THE_SCREEN);
  return normalize2(moveAlong2(toPlan(looking), toPlan(screenTop), -looking[1]));
}

/** The way from one point in plan to another, for someone `facing` a direction. The bearing is clockwise from ahead. */
export function wayTo(target, from, facing) {
  const way = subtract2(target, from);
  const forwardM = dot2(way, facing);
  const rightM = dot2(way, perpendicular2(facing));
  return { forwardM, rightM, distanceM: length2(way), bearingDeg: toDegrees(Math.atan2(rightM, forwardM)) };
}
