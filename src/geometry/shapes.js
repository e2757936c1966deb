// A shape is a list of rings that may hold several pieces: outer rings have a positive signed area, holes a negative.
import { differenceD, FillRule, intersectD, simplifyPathsD, unionD } from "clipper2-ts";
import { sum } from "d3-array";
import { areaOf, perimeterOf, signedAreaOf } from "./polygon.js";

const DECIMALS = 6;
// Rounding leaves hairlines where two edges ran together.
const HAIRLINE_M = 1e-4;

const toPaths = (shape) => shape.map((ring) => ring.map(([x, y]) => ({ x, y })));

function fromPaths(paths) {
  const rings = simplifyPathsD(paths, HAIRLINE_M).map((path) => path.map(({ x, y }) => [x, y]));
  return rings.filter((ring) => areaOf(ring) > HAIRLINE_M * perimeterOf(ring));
}

const combineBy = (operation) => (first, second) =>
  fromPaths(operation(toPaths(first), toPaths(second), FillRule.NonZero, DECIMALS));

export const overlapOfShapes = combineBy(intersectD);
export const subtractShape = combineBy(differenceD);
export const uniteShapes = combineBy(unionD);
export const areaOfShape = (shape) => sum(shape, signedAreaOf);
