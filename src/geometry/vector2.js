// A point in a plane is a pair. In plan it is [x, z]: seen from above with x to the right, z runs down the page.
import { range } from "d3-array";

export const toPlan = (point) => [point[0], point[2]];
export const fromPlan = (point, heightM) => [point[0], heightM, point[1]];

export const add2 = (a, b) => [a[0] + b[0], a[1] + b[1]];
export const subtract2 = (a, b) => [a[0] - b[0], a[1] - b[1]];
export const scale2 = (a, factor) => [a[0] * factor, a[1] * factor];
export const dot2 = (a, b) => a[0] * b[0] + a[1] * b[1];
export const cross2 = (a, b) => a[0] * b[1] - a[1] * b[0];
export const length2 = (a) => Math.sqrt(dot2(a, a));
export const distance2 = (a, b) => length2(subtract2(a, b));
export const normalize2 = (a) => scale2(a, 1 / length2(a));
export const direction2 = (from, to) => normalize2(subtract2(to, from));
export const moveAlong2 = (point, direction, amount) => add2(point, scale2(direction, amount));
export const midpoint2 = (a, b) => scale2(add2(a, b), 0.5);
export const meanPoint2 = (points) => scale2(points.reduce(add2), 1 / points.length);

/** How far apart two points in space lie, seen from above. */
export const distanceInPlan = (a, b) => distance2(toPlan(a), toPlan(b));

/** A quarter turn from the first axis towards the second. */
export const perpendicular2 = (a) => [-a[1], a[0]];

export function rotate2(a, radians) {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return [a[0] * cos - a[1] * sin, a[0] * sin + a[1] * cos];
}

/** Evenly spaced directions, once round from the first axis. */
export const directionsAround = (count) => range(count).map((index) => rotate2([1, 0], (2 * Math.PI * index) / count));
