// A point or direction in space is [x, y, z], in metres with Y up. Hot loops work on typed arrays instead.
import { median } from "d3-array";

export const UP = [0, 1, 0];

export const add = (a, b) => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a, b) => [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
export const length = (a) => Math.sqrt(dot(a, a));
export const distance = (a, b) => length(subtract(a, b));
export const normalize = (a) => scale(a, 1 / length(a));
export const moveAlong = (point, direction, amount) => add(point, scale(direction, amount));
export const midpoint = (a, b) => scale(add(a, b), 0.5);
export const meanPoint = (points) => scale(points.reduce(add), 1 / points.length);

/** The median along each axis, which strays cannot pull. */
export const medianPoint = (points) => [0, 1, 2].map((axis) => median(points, (point) => point[axis]));

/** The point at `index` of a flat x, y, z array. */
export const pointAt = (triples, index) => [triples[3 * index], triples[3 * index + 1], triples[3 * index + 2]];

export function pathLength(points) {
  return points.slice(1).reduce((total, point, index) => total + distance(points[index], point), 0);
}
