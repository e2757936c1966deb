// An eye is a transform with x to the right of its picture and y up, looking along −z. A lens is
// `{ width, height, focal }` in pixels, with its axis through the middle of the picture.
import { compose, fromAxes, invertRigid, positionOf, transformPoint } from "../../src/geometry/transform.js";
import { cross, length, normalize, subtract, UP } from "../../src/geometry/vector3.js";

export const PHOTO_LENS = { width: 1920, height: 1440, focal: 1450 };

const QUARTER_TURN_CLOCKWISE = [0, -1, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** The eye of the screen of a phone that is held upright. */
export function eyeOf({ at, towards }) {
  const back = normalize(subtract(at, towards));
  const level = cross(UP, back);
  const right = length(level) > 0 ? normalize(level) : [1, 0, 0];
  return fromAxes([right, cross(back, right), back], at);
}

/** The eye of the camera's chip, which lies on its side: x runs down the screen, and y to the right. */
export const chipOf = (pose) => compose(eyeOf(pose), QUARTER_TURN_CLOCKWISE);

export function resizeLens({ width, height, focal }, newWidth) {
  return { width: newWidth, height: Math.round((height * newWidth) / width), focal: (focal * newWidth) / width };
}

/** The lens of a view that the upright photo fills, with what sticks out cropped. */
export function lensOfView({ width, height }) {
  return { width, height, focal: PHOTO_LENS.focal * Math.max(width / PHOTO_LENS.height, height / PHOTO_LENS.width) };
}

/** The pose that aims through a place on the screen. */
export function aimThrough(pose, { width, height, focal }, [x, y]) {
  const ahead = [((x - 0.5) * width) / focal, ((0.5 - y) * height) / focal, -1];
  const eye = eyeOf(pose);
  return { at: positionOf(eye), towards: transformPoint(eye, ahead) };
}

export function screenPlaceOf(point, eye, { width, height, focal }) {
  const [x, y, z] = transformPoint(invertRigid(eye), point);
  return [0.5 - (x * focal) / (z * width), 0.5 + (y * focal) / (z * height)];
}

export function viewProjectionOf(eye, { width, height, focal }) {
  const nearM = 0.01;
  const view = invertRigid(eye);
  return [0, 4, 8, 12].flatMap((column) => {
    const [x, y, z, w] = view.slice(column, column + 4);
    return [(2 * focal * x) / width, (2 * focal * y) / height, -z - 2 * nearM * w, -z];
  });
}
