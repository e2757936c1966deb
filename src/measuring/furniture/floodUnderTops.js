// Furniture lies under its own tops. A curtain or a rough wall that touches it has no top, and so can be left out.
import { keyOfCell, planStepsWithin } from "../../geometry/cellKeys.js";
import { facetsOf } from "../../geometry/samples/facets.js";
import { floodFrom } from "../../geometry/samples/flood.js";
import { partOfSurface, samplesNear, samplesWhere } from "../../geometry/samples/samples.js";
import { facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { pointAt, UP } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";

const TOP_COSINE = 0.6;
const TOP_CELL_M = 0.04;
const LEAST_TOP_IN_CELL_M2 = 0.0004;
const LEAST_TOPS_M2 = 0.08;
// A backrest leans, so the top that it lies under can be some way off.
const HEIGHT_CELL_M = 0.15;
const OVER_TOP_M = 0.04;
const PICK_REACH_M = 0.06;
// The upper sides of a tall bookcase have no seen top either, but they stay over its shelves.
const MOST_SHARE_ASTRAY = 0.25;

const TOPS_PER_CHUNK = 1000;
const NEARBY_KEYS = planStepsWithin(1).map((step) => step.key);

/** A function of x and z that gives the height of the highest top within a cell or so, or undefined. */
function* highestNear(facets, tops, cellM) {
  const keyAt = (x, z) => keyOfCell(x / cellM, 0, z / cellM);
  const heights = new Map();
  yield* inChunks(tops.length, TOPS_PER_CHUNK, (start, end) => {
    for (const top of tops.subarray(start, end)) {
      const [x, y, z] = pointAt(facets.positions, top);
      const key = keyAt(x, z);
      for (const step of NEARBY_KEYS) if (!(heights.get(key + step) >= y)) heights.set(key + step, y);
    }
  });
  return (x, z) => heights.get(keyAt(x, z));
}

/** The samples that lie under a top. If hardly any stray from the tops' footprint, that is all of them. */
function* underTops(surface, samples, overSkirting) {
  const { positions } = surface;
  const upwards = yield* samplesThatAre(surface, samples, facing(UP, TOP_COSINE), overSkirting);
  const facets = yield* facetsOf(yield* partOfSurface(surface, upwards), TOP_CELL_M);
  const tops = yield* samplesWhere(facets, (facet) => facets.weights[facet] >= LEAST_TOP_IN_CELL_M2);
  if (tops.length * TOP_CELL_M ** 2 < LEAST_TOPS_M2) return samples;

  const footprintAt = yield* highestNear(facets, tops, TOP_CELL_M);
  const heightAt = yield* highestNear(facets, tops, HEIGHT_CELL_M);
  const isInFootprint = (sample) => footprintAt(positions[3 * sample], positions[3 * sample + 2]) !== undefined;
  const isLow = (sample) =>
    positions[3 * sample + 1] <= heightAt(positions[3 * sample], positions[3 * sample + 2]) + OVER_TOP_M;
  const inFootprint = yield* samplesWhere(surface, isInFootprint, samples);
  const covered = yield* samplesWhere(surface, isLow, inFootprint);
  const astrayCount = samples.length - inFootprint.length;
  return astrayCount > MOST_SHARE_ASTRAY * (samples.length - covered.length) ? covered : samples;
}

/** What hangs together with `picked`, without whatever spreads away from under the tops among it. */
export function* floodUnderTops(surface, samples, { picked, gapM, overSkirting }) {
  const flooded = yield* floodFrom(surface, samples, picked, gapM);
  const covered = yield* underTops(surface, flooded, overSkirting);
  if (covered === flooded) return flooded;

  // Where the pick has no top over it, as on a tall wardrobe, the tops tell nothing.
  const atPick = yield* samplesNear(surface, picked, PICK_REACH_M, covered);
  return atPick.length > 0 ? yield* floodFrom(surface, covered, picked, gapM) : flooded;
}
