import { inChunks, stage } from "../utils/jobs.js";
import { facetsOf, NO_FACET } from "./facets.js";
import { fitPlaneToSamples } from "./planeFit.js";
import { growRegions, NO_REGION } from "./planeRegions.js";
import { dot } from "./vector3.js";

const SAMPLES_PER_CHUNK = 10_000;

function labelSamples({ positions }, { ofSample }, regionOf, { equations, labels, sizes }, toleranceM, start, end) {
  for (let sample = start; sample < end; sample++) {
    const facet = ofSample[sample];
    if (facet === NO_FACET) continue;
    const region = regionOf[facet];
    if (region === NO_REGION) continue;
    const plane = equations[region];
    const at = 3 * sample;
    const heightM = plane[0] * positions[at] + plane[1] * positions[at + 1] + plane[2] * positions[at + 2] - plane[3];
    if (heightM > toleranceM || heightM < -toleranceM) continue;
    labels[sample] = region;
    sizes[region]++;
  }
}

/** For each region, the samples of its facets that lie within the tolerance of its plane. */
function* membersOfRegions(surface, facets, { planes, regionOf }, toleranceM) {
  const labels = new Int32Array(surface.count).fill(NO_REGION);
  const sizes = new Uint32Array(planes.length);
  const equations = planes.map(({ normal, centre }) => normal.concat(dot(normal, centre)));
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) =>
    labelSamples(surface, facets, regionOf, { equations, labels, sizes }, toleranceM, start, end),
  );

  const members = Array.from(sizes, (size) => new Uint32Array(size));
  const filled = new Uint32Array(planes.length);
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => {
    for (let sample = start; sample < end; sample++) {
      const region = labels[sample];
      if (region !== NO_REGION) members[region][filled[region]++] = sample;
    }
  });
  return members;
}

function* fitEach(surface, memberLists, leastAreaM2) {
  const planes = [];
  for (const members of memberLists) {
    const plane = yield* fitPlaneToSamples(surface, members);
    if (plane?.areaM2 >= leastAreaM2) planes.push({ ...plane, members });
  }
  return planes;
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
  const members = yield* stage(0.7, 0.85, membersOfRegions(surface, facets, regions, toleranceM));
  const planes = yield* stage(0.85, 1, fitEach(surface, members, leastAreaM2));
  return planes.sort((a, b) => b.areaM2 - a.areaM2);
}
