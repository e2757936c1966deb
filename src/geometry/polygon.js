// A ring is a list of corners in a plane. Its first corner is not repeated at the end.
import { extent, min, range, sum } from "d3-array";
import { distanceToSegment, segmentsMeet } from "./lines.js";
import { cross2, distance2, moveAlong2, subtract2 } from "./vector2.js";

export const edgesOf = (ring) => ring.map((corner, index) => [corner, ring[(index + 1) % ring.length]]);

/** Positive where the inside lies on the `perpendicular2` side of each edge. */
export const signedAreaOf = (ring) => sum(edgesOf(ring), ([a, b]) => cross2(a, b)) / 2;
export const areaOf = (ring) => Math.abs(signedAreaOf(ring));
export const perimeterOf = (ring) => sum(edgesOf(ring), ([a, b]) => distance2(a, b));
export const distanceToRing = (point, ring) => min(edgesOf(ring), (edge) => distanceToSegment(point, edge));

export function boundsOf2(points) {
  const [minX, maxX] = extent(points, (point) => point[0]);
  const [minY, maxY] = extent(points, (point) => point[1]);
  return { min: [minX, minY], max: [maxX, maxY] };
}

/** Takes the point as two numbers, so that a hot loop can ask without making an array. */
export function ringContains(ring, x, y) {
  let inside = false;
  let a = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const b = ring[index];
    const spansRow = a[1] > y !== b[1] > y;
    if (spansRow && x < a[0] + ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1])) inside = !inside;
    a = b;
  }
  return inside;
}

export function crossesItself(ring) {
  const edges = edgesOf(ring);
  return edges.some((edge, index) => {
    const laterNonNeighbours = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return laterNonNeighbours.some((other) => segmentsMeet(edge, other));
  });
}

/** About `count` points spread evenly around a ring, its corners among them. */
export function pointsAlongRing(ring, count) {
  const spacingM = perimeterOf(ring) / count;
  return edgesOf(ring).flatMap(([start, end]) => {
    const steps = Math.ceil(distance2(start, end) / spacingM);
    return range(steps).map((step) => moveAlong2(start, subtract2(end, start), step / steps));
  });
}
