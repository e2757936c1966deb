import { range } from "d3-array";
import { inChunks, mapJobs, stage } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";
import { groupIndices, membersOf } from "../groups.js";
import { facetsOf, NO_FACET } from "../samples/facets.js";
import { dot } from "../vector3.js";
import { fitPlaneToSamples } from "./planeFit.js";
import { growRegions, NO_REGION } from "./planeRegions.js";

// This many average 5 mm of noise down to a twentieth of a millimetre.
const SAMPLES_FOR_FIT = 10_000;
const SAMPLES_PER_CHUNK = 10_000;

/** For each sample, the region of its facet if it lies within the tolerance of that region's plane. */
function* regionsOfSamples({ count, positions }, { ofSample }, { planes, regionOf }, toleranceM) {
  const labels = new Int32Array(count).fill(NO_REGION);
  const equations = planes.map(({ normal, centre }) => normal.concat(dot(normal, centre)));
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => {
    for (let sample = start; sample < end; sample++) {
      const facet = ofSample[sample];
      if (facet === NO_FACET) continue;
      const region = regionOf[facet];
      if (region === NO_REGION) continue;
      const plane = equations[region];
      const at = 3 * sample;
      const heightM = plane[0] * positions[at] + plane[1] * positions[at + 1] + plane[2] * positions[at + 2] - plane[3];
      if (heightM <= toleranceM && heightM >= -toleranceM) labels[sample] = region;
    }
  });
  return labels;
}

function* planeOf(surface, members) {
  const fitted = members.length > SAMPLES_FOR_FIT ? thinOut(members, SAMPLES_FOR_FIT) : members;
  const plane = yield* fitPlaneToSamples(surface, fitted);
  return plane && { ...plane, areaM2: (plane.areaM2 * members.length) / fitted.length, members };
}

function* fitEach(surface, labels, regionCount) {
  const groups = yield* stage(0, 0, groupIndices(labels, regionCount));
  const planes = yield* mapJobs(range(regionCount), (region) => planeOf(surface, membersOf(groups, region)));
  return planes.filter(Boolean);
}

/**
 * The flat, connected patches of a surface, largest first: `{ normal, centre, areaM2, rmsM, widthRmsM, members }`.
 * Normals point into free space. `members` holds sample indices in rising order, and no sample is in two patches.
 * `areaM2` sums the samples, so noise swells it by a few per cent. The defaults suit the sensor's mesh:
 *
 * - `cellM`: samples are averaged over cells of this size, and a gap of one or two cells parts two patches.
 *   Take two or three times the samples' spacing.
 * - `toleranceM`: how far a member may lie from its plane.
 * - `angleDeg`: how far the mean normal in a cell may lean from the plane's.
 * - `leastAreaM2`: smaller patches are left out.
 */
export function* findPlanes(surface, { cellM = 0.12, toleranceM = 0.03, angleDeg = 20, leastAreaM2 = 0.15 } = {}) {
  const facets = yield* stage(0, 0.4, facetsOf(surface, cellM));
  const regions = yield* stage(0.4, 0.7, growRegions(facets, { cellM, toleranceM, angleDeg, leastAreaM2 }));
  const labels = yield* stage(0.7, 0.8, regionsOfSamples(surface, facets, regions, toleranceM));
  const planes = yield* stage(0.8, 1, fitEach(surface, labels, regions.planes.length));
  return planes.filter((plane) => plane.areaM2 >= leastAreaM2).sort((a, b) => b.areaM2 - a.areaM2);
}
