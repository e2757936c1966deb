// A cylinder is `{ centre, axis, radiusM }`. It is fitted to a few hundred points, each `{ position, normal }`.
import { sum } from "d3-array";
import { Matrix } from "ml-matrix";
import { axesOfPlane, principalAxes } from "../plane.js";
import { dot, meanPoint, moveAlong, normalize, subtract } from "../vector3.js";
import { robustStep, spreadOf } from "./robustFit.js";

const ROUNDS = 6;
const LEAST_SPREAD_M = 0.0005;

/** A rough cylinder from the normals: they all lie square to the axis, and each point lies a radius along its own. */
export function guessCylinder(points) {
  const normals = new Matrix(points.map((point) => point.normal));
  const axis = principalAxes(normals.transpose().mmul(normals))[0].direction;
  const meanPosition = meanPoint(points.map((point) => point.position));
  const meanNormal = meanPoint(points.map((point) => point.normal));
  const offsets = points.map(({ position }) => {
    const offset = subtract(position, meanPosition);
    return moveAlong(offset, axis, -dot(offset, axis));
  });
  // Normals are far noisier than positions, so it is they that are fitted to the positions.
  const radiusM =
    sum(offsets, (offset) => dot(offset, offset)) / sum(offsets, (offset, index) => dot(offset, points[index].normal));
  return { centre: moveAlong(meanPosition, meanNormal, -radiusM), axis, radiusM };
}

/** Gives `placeOf(position)`: `{ alongM, outM, cos, sin }`, along the axis, out from the surface, and around it. */
export function placesOn({ centre, axis, radiusM }) {
  const [first, second] = axesOfPlane({ normal: axis });
  return function placeOf(position) {
    const offset = subtract(position, centre);
    const x = dot(offset, first);
    const y = dot(offset, second);
    const fromAxisM = Math.sqrt(x * x + y * y);
    return { alongM: dot(offset, axis), outM: fromAxisM - radiusM, cos: x / fromAxisM, sin: y / fromAxisM };
  };
}

function improve(cylinder, points) {
  const placeOf = placesOn(cylinder);
  const equations = points.map(({ position }) => {
    const { alongM, outM, cos, sin } = placeOf(position);
    return { terms: [cos, sin, alongM * cos, alongM * sin, 1], value: outM };
  });
  const spreadM = Math.max(LEAST_SPREAD_M, spreadOf(equations.map(({ value }) => value)));
  const [firstShiftM, secondShiftM, firstTilt, secondTilt, growthM] = robustStep(equations, spreadM);
  const [first, second] = axesOfPlane({ normal: cylinder.axis });
  return {
    centre: moveAlong(moveAlong(cylinder.centre, first, firstShiftM), second, secondShiftM),
    axis: normalize(moveAlong(moveAlong(cylinder.axis, first, firstTilt), second, secondTilt)),
    radiusM: cylinder.radiusM + growthM,
    spreadM,
  };
}

/** The cylinder near `guess` that best fits the positions, with `spreadM`: how far they stray from its surface. */
export function* refineCylinder(guess, points) {
  let cylinder = guess;
  for (let round = 0; round < ROUNDS; round++) {
    cylinder = improve(cylinder, points);
    yield;
  }
  return cylinder;
}
