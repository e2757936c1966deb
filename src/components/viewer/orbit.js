// An orbit is where the viewer's eye is: `{ target, distanceM, heading, pitch }`, with the angles in radians.
// A frame is the part of the view that no control covers, `{ x, y, width, height }`. The target lies in its middle.
import { max } from "d3-array";
import { PerspectiveCamera } from "three";
import { toDegrees } from "../../geometry/angles.js";
import { cornersOfBox } from "../../geometry/box.js";
import { distance, dot, meanPoint, moveAlong, normalize, scale, subtract } from "../../geometry/vector3.js";
import { clamp } from "../../utils/limits.js";

export const SLANTING = 0.65;
export const STRAIGHT_DOWN = Math.PI / 2;

const FOCAL_LENGTH_PER_SIDE = 1.8;
const RADIANS_PER_POINT = 0.008;
const NEAREST_M = 0.05;
const FARTHEST_M = 500;
const NEAR_PLANE_SHARE = 0.02;

const focalLengthOf = (frame) => FOCAL_LENGTH_PER_SIDE * Math.min(frame.width, frame.height);

function axesOf({ heading, pitch }) {
  const [sin, cos] = [Math.sin(heading), Math.cos(heading)];
  return {
    right: [cos, 0, -sin],
    up: [-sin * Math.sin(pitch), Math.cos(pitch), -cos * Math.sin(pitch)],
    back: [sin * Math.cos(pitch), Math.sin(pitch), cos * Math.cos(pitch)],
  };
}

const eyeOf = (orbit) => moveAlong(orbit.target, axesOf(orbit).back, orbit.distanceM);

/** The orbit at these angles that shows all of `bounds` in the frame. */
export function orbitAround(bounds, frame, angles) {
  const corners = cornersOfBox(bounds);
  const target = meanPoint(corners);
  const { right, up, back } = axesOf(angles);
  const distanceM = max(corners, (corner) => {
    const offset = subtract(corner, target);
    const metresPerPoint = Math.max(
      Math.abs(dot(offset, right)) / frame.width,
      Math.abs(dot(offset, up)) / frame.height,
    );
    return dot(offset, back) + 2 * metresPerPoint * focalLengthOf(frame);
  });
  return { target, distanceM: Math.max(NEAREST_M, distanceM), ...angles };
}

export function turned(orbit, [dragX, dragY]) {
  const pitch = clamp(orbit.pitch + dragY * RADIANS_PER_POINT, -STRAIGHT_DOWN, STRAIGHT_DOWN);
  return { ...orbit, heading: orbit.heading - dragX * RADIANS_PER_POINT, pitch };
}

/** What lies as far away as the target follows the fingers. */
export function panned(orbit, frame, [dragX, dragY]) {
  const { right, up } = axesOf(orbit);
  const metresPerPoint = orbit.distanceM / focalLengthOf(frame);
  const sideways = moveAlong(orbit.target, right, -dragX * metresPerPoint);
  return { ...orbit, target: moveAlong(sideways, up, dragY * metresPerPoint) };
}

export function zoomed(orbit, factor) {
  return { ...orbit, distanceM: clamp(orbit.distanceM / factor, NEAREST_M, FARTHEST_M) };
}

/** With `point` as the target, as far from the eye as it was. */
export function centredOn(orbit, point) {
  return { ...orbit, target: point, distanceM: distance(eyeOf(orbit), point) };
}

export const middleOf = (frame) => [frame.x + frame.width / 2, frame.y + frame.height / 2];

/** The ray from the eye through a place in the view. */
export function rayThrough(orbit, frame, [x, y]) {
  const { right, up, back } = axesOf(orbit);
  const [middleX, middleY] = middleOf(frame);
  const ahead = scale(back, -focalLengthOf(frame));
  return {
    origin: eyeOf(orbit),
    direction: normalize(moveAlong(moveAlong(ahead, right, x - middleX), up, middleY - y)),
  };
}

/** The camera that draws `area` of the view, which is given as a frame is, with all of `bounds` within its reach. */
export function cameraOf(orbit, frame, area, bounds) {
  const eye = eyeOf(orbit);
  const fieldDeg = toDegrees(2 * Math.atan(frame.height / 2 / focalLengthOf(frame)));
  const farM = 2 * max(cornersOfBox(bounds), (corner) => distance(eye, corner));
  const camera = new PerspectiveCamera(fieldDeg, 1, NEAR_PLANE_SHARE * orbit.distanceM, farM);
  camera.setViewOffset(frame.width, frame.height, area.x - frame.x, area.y - frame.y, area.width, area.height);
  camera.position.fromArray(eye);
  camera.rotation.set(-orbit.pitch, orbit.heading, 0, "YXZ");
  camera.updateMatrixWorld();
  return camera;
}

export const viewProjectionOf = (camera) =>
  camera.projectionMatrix.clone().multiply(camera.matrixWorldInverse).toArray();
