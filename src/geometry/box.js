// A box is `{ min, max }`. With a `heading`, those corners are along axes that are turned so far about the vertical.
import { cross } from "d3-array";
import { transformPoint, turnAndShift } from "./transform.js";

const turn = (point, radians) => transformPoint(turnAndShift(radians, [0, 0, 0]), point);

export const outOfBox = ({ heading = 0 }, point) => turn(point, heading);
export const intoBox = ({ heading = 0 }, point) => turn(point, -heading);

export function boxContains(box, point) {
  return intoBox(box, point).every((value, axis) => value >= box.min[axis] && value <= box.max[axis]);
}

/** For a box with no heading. It takes the point as three numbers, so that a hot loop can ask without making an array. */
export function isNearBox({ min, max }, x, y, z, marginM) {
  const isPastMin = x > min[0] - marginM && y > min[1] - marginM && z > min[2] - marginM;
  return isPastMin && x < max[0] + marginM && y < max[1] + marginM && z < max[2] + marginM;
}

/** Corner 0 is `min`. Adding 4, 2 or 1 to a corner's index moves it along x, y or z. */
export function cornersOfBox(box) {
  return cross(...[0, 1, 2].map((axis) => [box.min[axis], box.max[axis]])).map((corner) => outOfBox(box, corner));
}

/** One line that runs along all twelve edges. */
export function edgeLineOfBox(box) {
  const corners = cornersOfBox(box);
  return [0, 1, 5, 4, 0, 2, 3, 1, 3, 7, 5, 7, 6, 4, 6, 2].map((index) => corners[index]);
}
