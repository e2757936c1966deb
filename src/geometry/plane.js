// A plane is `{ normal, centre }`: a unit normal, and a point on the plane.
import { EigenvalueDecomposition, Matrix } from "ml-matrix";
import { fromAxes, invertRigid } from "./transform.js";
import { cross, dot, length, meanPoint, moveAlong, normalize, scale, subtract, UP } from "./vector3.js";

// Below this sine of its tilt, a plane has no level direction of its own to speak of.
const LEVEL_SINE = 0.01;

export const heightAbovePlane = (point, plane) => dot(subtract(point, plane.centre), plane.normal);
export const projectOntoPlane = (point, plane) => moveAlong(point, plane.normal, -heightAbovePlane(point, plane));

/** The y of a plane that is not upright, over a point in plan. */
export function levelOfPlaneAt({ normal, centre }, [x, z]) {
  return centre[1] - (normal[0] * (x - centre[0]) + normal[2] * (z - centre[2])) / normal[1];
}

/** The axes of a 3 × 3 covariance, each `{ direction, spreadM }`, from the least spread to the most. */
export function principalAxes(covariance) {
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(covariance, { assumeSymmetric: true });
  return realEigenvalues.map((variance, index) => ({
    direction: eigenvectorMatrix.getColumn(index),
    spreadM: Math.sqrt(Math.max(0, variance)),
  }));
}

/** The best-fit plane of a few points. `widthRmsM` is how far they stray from a single line. */
export function fitPlaneToPoints(points) {
  const centre = meanPoint(points);
  const offsets = new Matrix(points.map((point) => subtract(point, centre)));
  const [thinnest, middle] = principalAxes(offsets.transpose().mmul(offsets).div(points.length));
  return { normal: thinnest.direction, centre, rmsM: thinnest.spreadM, widthRmsM: middle.spreadM };
}

/** Two axes in a plane. For someone who faces its front, the first runs level to the right and the second upwards. */
export function axesOfPlane({ normal }) {
  const level = cross(UP, normal);
  const right = normalize(length(level) > LEVEL_SINE ? level : cross(normal, [0, 0, 1]));
  return [right, cross(normal, right)];
}

/** Converts between points in space and pairs along a plane's axes, counted from its centre. */
export function coordinatesOfPlane(plane) {
  const [right, upwards] = axesOfPlane(plane);
  return {
    toPlane(point) {
      const offset = subtract(point, plane.centre);
      return [dot(offset, right), dot(offset, upwards)];
    },
    toSpace: ([along, up]) => moveAlong(moveAlong(plane.centre, right, along), upwards, up),
  };
}

/** The transform that lays a plane flat, so that a height grid can cover it: heights are then along its normal. */
export function layFlat(plane) {
  const [right, upwards] = axesOfPlane(plane);
  return invertRigid(fromAxes([right, plane.normal, scale(upwards, -1)], plane.centre));
}
