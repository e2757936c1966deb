import { range } from "d3-array";
import { edgesOf, perimeterOf } from "./polygon.js";
import { distance2, moveAlong2, subtract2 } from "./vector2.js";

/** About `count` points spread evenly around a ring, its corners among them. */
export function pointsAlongRing(ring, count) {
  const spacingM = perimeterOf(ring) / count;
  return edgesOf(ring).flatMap(([start, end]) => {
    const steps = Math.ceil(distance2(start, end) / spacingM);
    return range(steps).map((step) => moveAlong2(start, subtract2(end, start), step / steps));
  });
}
