import { segmentsMeet } from "../../geometry/lines.js";
import { coordinatesOfPlane, fitPlaneToPoints } from "../../geometry/plane.js";
import { areaOf, crossesItself, edgesOf } from "../../geometry/polygon.js";
import { toPlan } from "../../geometry/vector2.js";
import { pathLength } from "../../geometry/vector3.js";
import { Refusal } from "../../utils/refusal.js";

// Points that stray less than this from one line enclose nothing but the sensor's noise.
const LEAST_WIDTH_RMS_M = 0.003;

export const closedOutline = (points) => [...points, points[0]];

export function measureArea(points) {
  const plane = fitPlaneToPoints(points);
  if (plane.widthRmsM < LEAST_WIDTH_RMS_M) throw new Refusal("measure.areaInLine");
  const ring = points.map(coordinatesOfPlane(plane).toPlane);
  if (crossesItself(ring)) throw new Refusal("measure.outlineCrosses");
  return {
    value: areaOf(ring),
    extras: { area_plan: areaOf(points.map(toPlan)), perimeter: pathLength(closedOutline(points)) },
  };
}

/** Refuses a corner whose side crosses an earlier one. The closing side may still cross: more corners can follow. */
export function checkNewestSide(points) {
  if (points.length < 4) return;
  const ring = points.map(coordinatesOfPlane(fitPlaneToPoints(points)).toPlane);
  const sides = edgesOf(ring).slice(0, -1);
  const crosses = sides.slice(0, -2).some((side) => segmentsMeet(side, sides.at(-1)));
  if (crosses) throw new Refusal("measure.outlineCrosses");
}
