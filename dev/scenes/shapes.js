// A shape is a list of facets. A facet is a flat convex polygon, `{ corners, colour, faceClass }`, whose corners run
// anticlockwise seen from free space. A `look` is the `{ colour, faceClass }` that a shape gives its facets.
import { cross as pairsOf, pairs, range } from "d3-array";
import { edgesOf } from "../../src/geometry/polygon.js";
import { transformPoint } from "../../src/geometry/transform.js";
import { add2, fromPlan, rotate2 } from "../../src/geometry/vector2.js";
import { cross, dot, meanPoint, midpoint, moveAlong, normalize, subtract, UP } from "../../src/geometry/vector3.js";

const CYLINDER_SIDES = 48;

export const areaVectorOf = ([a, b, c]) => cross(subtract(b, a), subtract(c, a));

/** A facet whose free side is the one that `direction` points to. */
export function facing(direction, corners, look) {
  return { ...look, corners: dot(areaVectorOf(corners), direction) > 0 ? corners : [...corners].reverse() };
}

export function transformShape(transform, shape) {
  return shape.map((facet) => ({ ...facet, corners: facet.corners.map((point) => transformPoint(transform, point)) }));
}

const facingAwayFrom = (centre, corners, look) => facing(subtract(meanPoint(corners), centre), corners, look);

/** The convex solid between two polygons whose corners pair up. */
export function solidBetween(first, second, look) {
  const centre = meanPoint([...first, ...second]);
  const sides = edgesOf(range(first.length)).map(([from, to]) => [first[from], first[to], second[to], second[from]]);
  return [first, second, ...sides].map((corners) => facingAwayFrom(centre, corners, look));
}

function prism(ring, bottomM, topM, look) {
  const ringAt = (heightM) => ring.map((corner) => fromPlan(corner, heightM));
  return solidBetween(ringAt(bottomM), ringAt(topM), look);
}

export function rectangle([left, near], [right, far]) {
  return [
    [left, near],
    [right, near],
    [right, far],
    [left, far],
  ];
}

export function box(min, max, look) {
  return prism(rectangle([min[0], min[2]], [max[0], max[2]]), min[1], max[1], look);
}

/** An upright cylinder that stands on the point `foot`. */
export function cylinder({ foot: [x, y, z], diameterM, heightM }, look) {
  const cornerAt = (side) => add2([x, z], rotate2([diameterM / 2, 0], (2 * Math.PI * side) / CYLINDER_SIDES));
  return prism(range(CYLINDER_SIDES).map(cornerAt), y, y + heightM, look);
}

/** Two triangles for each cell of a grid, whose corners `cornerAt(u, v)` places. */
function gridTriangles(us, vs, cornerAt) {
  return pairsOf(pairs(us), pairs(vs)).flatMap(([[u0, u1], [v0, v1]]) => [
    [cornerAt(u0, v0), cornerAt(u1, v0), cornerAt(u1, v1)],
    [cornerAt(u0, v0), cornerAt(u1, v1), cornerAt(u0, v1)],
  ]);
}

export function roundedBox(min, max, radiusM, look) {
  const insetsM = [0, radiusM / 2, radiusM];
  const linesAlong = (axis) => [...insetsM.map((m) => min[axis] + m), ...insetsM.map((m) => max[axis] - m).reverse()];
  const rounded = (point) => {
    const core = point.map((value, axis) => Math.min(max[axis] - radiusM, Math.max(min[axis] + radiusM, value)));
    return moveAlong(core, normalize(subtract(point, core)), radiusM);
  };
  const sideTriangles = ([axis, corner]) =>
    gridTriangles(linesAlong((axis + 1) % 3), linesAlong((axis + 2) % 3), (u, v) =>
      rounded([0, 1, 2].map((index) => [corner[axis], u, v][(index + 3 - axis) % 3])),
    );
  return pairsOf([0, 1, 2], [min, max])
    .flatMap(sideTriangles)
    .map((corners) => facingAwayFrom(midpoint(min, max), corners, look));
}

/** Ground over the plan rectangle from `min` to `max`, which follows `heightAt(x, z)` at every `cellM`. */
export function ground({ min, max, cellM, heightAt }, look) {
  const linesAlong = (axis) => range(min[axis], max[axis] + cellM / 2, cellM);
  const triangles = gridTriangles(linesAlong(0), linesAlong(1), (x, z) => [x, heightAt(x, z), z]);
  return triangles.map((corners) => facing(UP, corners, look));
}
