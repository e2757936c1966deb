// An outline is typed as `sides`, each `{ lengthM, angleDeg }`. The angle is the interior one at the corner where the
// side starts, so the first side has none. Its corners are `[along, square]` from the first, which is at [0, 0].
import { toRadians, turnBetweenDeg } from "../../geometry/angles.js";
import { crossesItself, signedAreaOf } from "../../geometry/polygon.js";
import { length2, moveAlong2, rotate2, scale2, subtract2 } from "../../geometry/vector2.js";
import { isAtMost } from "../../utils/limits.js";
import { amount } from "../../utils/units.js";

const CLOSES_WITHIN_M = 0.01;

/** The sides up to the first that is not fully typed. */
export function leadingSidesOf(sides) {
  const end = sides.findIndex(({ lengthM, angleDeg }, index) => !lengthM || (index > 0 && !angleDeg));
  return end < 0 ? sides : sides.slice(0, end);
}

/** The first corner, and the end of each side. */
export function walkSides(sides) {
  const path = [[0, 0]];
  let heading = [1, 0];
  sides.forEach(({ lengthM, angleDeg }, index) => {
    if (index > 0) heading = rotate2(heading, toRadians(180 - angleDeg));
    path.push(moveAlong2(path.at(-1), heading, lengthM));
  });
  return path;
}

/** The `{ lengthM, angleDeg }` of the side that would lead from the end of these back to the first corner. */
export function closingSideAfter(sides) {
  const [before, end] = walkSides(sides).slice(-2);
  const heading = subtract2(end, before);
  const home = scale2(end, -1);
  return { lengthM: length2(home), angleDeg: 180 - turnBetweenDeg(heading, home) };
}

/** The `{ key, values }` of the message that says why a path is no outline, or null if it is one. */
export function problemOfPath(path) {
  const gapM = length2(path.at(-1));
  if (!isAtMost(gapM, CLOSES_WITHIN_M)) {
    const values = { gap: amount("joinery", gapM), limit: amount("joinery", CLOSES_WITHIN_M) };
    return { key: "stakeout.refusals.notClosed", values };
  }
  const ring = path.slice(0, -1);
  if (crossesItself(ring)) return { key: "stakeout.refusals.crossesItself" };
  return signedAreaOf(ring) > 0 ? null : { key: "stakeout.refusals.outsideAngles" };
}
