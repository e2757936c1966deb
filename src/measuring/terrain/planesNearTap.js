import { greatest } from "d3-array";
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { partOfSurface, samplesNear } from "../../geometry/samples/samples.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { stage } from "../../utils/jobs.js";

export const ON_PLANE_M = 0.04;

const BESIDE_TAP_M = 0.2;

/**
 * The part of a scan within `reachM` of a tap: its `surface`, the scan's own index of each of its `samples`,
 * its `planes`, and the one of them that was `tapped`, if any.
 */
export function* planesNearTap(scan, tap, reachM) {
  const whole = yield* stage(0, 0.4, surfaceOf(scan));
  const samples = yield* stage(0.4, 0.45, samplesNear(whole, tap, reachM));
  const surface = yield* stage(0.45, 0.5, partOfSurface(whole, samples));
  const planes = yield* stage(0.5, 1, findPlanes(surface));

  const touched = [];
  for (const plane of planes.filter((candidate) => Math.abs(heightAbovePlane(tap, candidate)) <= ON_PLANE_M)) {
    const beside = yield* samplesNear(surface, tap, BESIDE_TAP_M, plane.members);
    if (beside.length > 0) touched.push({ plane, count: beside.length });
  }
  return { surface, samples, planes, tapped: greatest(touched, ({ count }) => count)?.plane };
}
