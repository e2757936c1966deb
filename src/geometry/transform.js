// A transform is a 4 × 4 matrix as 16 numbers, column by column, as ARKit and three.js keep it.
import { normalize2, toPlan } from "./vector2.js";
import { add, dot, moveAlong } from "./vector3.js";

// In the camera's own frame, x runs down the screen of an upright phone.
const UP_THE_SCREEN = [-1, 0, 0];

export const translation = ([x, y, z]) => [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, y, z, 1];
export const scaling = (factor) => [factor, 0, 0, 0, 0, factor, 0, 0, 0, 0, factor, 0, 0, 0, 0, 1];
export const IDENTITY = translation([0, 0, 0]);

export const positionOf = (m) => [m[12], m[13], m[14]];

/** Where a camera with this transform looks. */
export const forwardOf = (m) => [-m[8], -m[9], -m[10]];

/** A turn about the vertical, anticlockwise seen from above, followed by a shift. */
export function turnAndShift(radians, [x, y, z]) {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return [cos, 0, -sin, 0, 0, 1, 0, 0, sin, 0, cos, 0, x, y, z, 1];
}

export function transformDirection(m, [x, y, z]) {
  return [m[0] * x + m[4] * y + m[8] * z, m[1] * x + m[5] * y + m[9] * z, m[2] * x + m[6] * y + m[10] * z];
}

export function transformPoint(m, point) {
  return add(transformDirection(m, point), positionOf(m));
}

/** The transform from an anchor's frame to the session's. Tracking can tilt an anchor a little, but a plan is level. */
export const frameOfAnchor = (anchor) => turnAndShift(Math.atan2(-anchor[2], anchor[0]), positionOf(anchor));

/** Where the user faces, in plan. The more the camera looks down, the more the top of the screen decides. */
export function facingOf(camera) {
  const looking = forwardOf(camera);
  const screenTop = transformDirection(camera, UP_THE_SCREEN);
  return normalize2(toPlan(moveAlong(looking, screenTop, -looking[1])));
}

const axesOf = (m) => [m.slice(0, 3), m.slice(4, 7), m.slice(8, 11)];

export function fromAxes([xAxis, yAxis, zAxis], position) {
  return [...xAxis, 0, ...yAxis, 0, ...zAxis, 0, ...position, 1];
}

/** The transform that applies `inner` first and `outer` after it. Neither may be a projection. */
export function compose(outer, inner) {
  const axes = axesOf(inner).map((axis) => transformDirection(outer, axis));
  return fromAxes(axes, transformPoint(outer, positionOf(inner)));
}

/** Undoes a transform that only turns and shifts. */
export function invertRigid(m) {
  const axes = axesOf(m);
  const transposed = [0, 1, 2].map((row) => axes.map((axis) => axis[row]));
  const position = axes.map((axis) => -dot(axis, positionOf(m)));
  return fromAxes(transposed, position);
}

/** Transforms the points `start…end` of a flat x, y, z array into `target`, which may be the same array. */
export function transformPositions(m, source, target, start, end) {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , shiftX, shiftY, shiftZ] = m;
  for (let at = 3 * start; at < 3 * end; at += 3) {
    const x = source[at];
    const y = source[at + 1];
    const z = source[at + 2];
    target[at] = xx * x + yx * y + zx * z + shiftX;
    target[at + 1] = xy * x + yy * y + zy * z + shiftY;
    target[at + 2] = xz * x + yz * y + zz * z + shiftZ;
  }
}
