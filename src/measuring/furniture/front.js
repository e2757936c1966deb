// A box's front is the long side with its first two corners, which lie to the left and right of someone who faces it.
import { distance, subtract } from "../../geometry/vector3.js";

const HALF_TURN = [2, 3, 0, 1, 6, 7, 4, 5];

/** The same box, with its front on the side of `standpoint`. */
export function boxFacing(box, standpoint) {
  const { corners } = box;
  const isBehind = distance(standpoint, corners[3]) < distance(standpoint, corners[0]);
  return isBehind ? { ...box, corners: HALF_TURN.map((index) => corners[index]) } : box;
}

/** The direction that the front faces, in radians from +z towards +x. */
export function headingOfFront({ corners }) {
  const [x, , z] = subtract(corners[0], corners[3]);
  return Math.atan2(x, z);
}
