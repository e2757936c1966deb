// Grows flat regions from facet to neighbouring facet, starting where the surface is smoothest.
import { inChunks, stage } from "../../utils/jobs.js";
import { toRadians } from "../angles.js";
import { NEARBY_CELLS } from "../cellKeys.js";
import { NO_FACET } from "../samples/facets.js";
import { length, pointAt } from "../vector3.js";
import { addToMoments, emptyMoments, steadyPlaneOf } from "./planeFit.js";

export const NO_REGION = -1;

// Seeds are tried in this order of smoothness. A rounded edge would start a plane that belongs to neither side.
const SMOOTHNESS_RANKS = [0.995, 0.98, 0.95, 0];
// A facet that barely reaches into its cell looks smooth only because it has few samples.
const LEAST_SEED_SHARE_OF_CELL = 0.5;
// A plane begun on the rounded side of a shallow step would straddle it. So a first round tries every few seeds, and
// takes only those with neighbours all round that face the same way.
const CALM_SEED_STRIDE = 6;
const LEAST_CALM_NEIGHBOURS = 8;
const CALM_SHARE_OF_ANGLE = 0.25;
const FIRST_REFIT_FACETS = 6;
const GROWTH_BETWEEN_REFITS = 1.6;
const FACETS_PER_STEP = 400;
const FACETS_PER_CHUNK = 8000;

function* seedsBestFirst({ count, weights, smoothness }, cellM) {
  const ranks = SMOOTHNESS_RANKS.map(() => []);
  const slivers = [];
  const leastAreaM2 = LEAST_SEED_SHARE_OF_CELL * cellM ** 2;
  yield* inChunks(count, FACETS_PER_CHUNK, (start, end) => {
    for (let facet = start; facet < end; facet++) {
      let rank = 0;
      while (smoothness[facet] < SMOOTHNESS_RANKS[rank]) rank++;
      (weights[facet] < leastAreaM2 ? slivers : ranks[rank]).push(facet);
    }
  });
  return [].concat(...ranks, slivers);
}

/** Lets the free facets that lie in the region's plane, next to `queue[start…end]`, join it. */
function takeNeighbours({ facets, regionOf, queue, toleranceM, leastCosine }, region, start, end) {
  const { positions, normals, cellKeys, firstInBucket, nextInBucket, bucketMask } = facets;
  const [nx, ny, nz] = region.plane.normal;
  const [x, y, z] = region.plane.centre;
  const offsetM = nx * x + ny * y + nz * z;
  const nearbyCount = NEARBY_CELLS.length;
  for (let index = start; index < end; index++) {
    const ownKey = cellKeys[queue[index]];
    for (let nearby = 0; nearby < nearbyCount; nearby++) {
      const key = ownKey + NEARBY_CELLS[nearby];
      for (let facet = firstInBucket[key & bucketMask]; facet !== NO_FACET; facet = nextInBucket[facet]) {
        if (regionOf[facet] !== NO_REGION || cellKeys[facet] !== key) continue;
        const at = 3 * facet;
        if (!(nx * normals[at] + ny * normals[at + 1] + nz * normals[at + 2] >= leastCosine)) continue;
        const heightM = nx * positions[at] + ny * positions[at + 1] + nz * positions[at + 2] - offsetM;
        if (heightM > toleranceM || heightM < -toleranceM) continue;
        regionOf[facet] = region.id;
        queue[region.size++] = facet;
      }
    }
  }
}

/** A region of a seed and its neighbours. A region's facets are the first `size` in the search's queue. */
function startRegion(search, seed, id) {
  const { facets, regionOf, queue } = search;
  const plane = { normal: pointAt(facets.normals, seed), centre: pointAt(facets.positions, seed) };
  const region = { id, size: 1, areaM2: 0, plane };
  regionOf[seed] = id;
  queue[0] = seed;
  takeNeighbours(search, region, 0, 1);
  return region;
}

function isCalm({ facets: { normals }, queue, calmCosine }, { size }) {
  const facing = [0, 0, 0];
  for (let index = 0; index < size; index++) {
    for (let axis = 0; axis < 3; axis++) facing[axis] += normals[3 * queue[index] + axis];
  }
  return size > LEAST_CALM_NEIGHBOURS && length(facing) > calmCosine * size;
}

function* growRegion(search, region) {
  const { cellM } = search;
  const moments = emptyMoments(region.plane.centre);
  let visited = 1;
  let fitted = 0;
  while (visited < region.size) {
    if (region.size >= Math.max(FIRST_REFIT_FACETS, GROWTH_BETWEEN_REFITS * fitted)) {
      region.plane = steadyPlaneOf(yield* addFacets(moments, search, fitted, region.size), cellM / 2);
      fitted = region.size;
    }
    const end = Math.min(region.size, visited + FACETS_PER_STEP);
    takeNeighbours(search, region, visited, end);
    visited = end;
    yield;
  }
  region.plane = steadyPlaneOf(yield* addFacets(moments, search, fitted, region.size), cellM / 2);
  region.areaM2 = moments.weight;
}

function* addFacets(moments, { facets, queue }, from, to) {
  for (let start = from; start < to; start += FACETS_PER_CHUNK) {
    addToMoments(moments, facets, queue, start, Math.min(to, start + FACETS_PER_CHUNK));
    yield;
  }
  return moments;
}

function markRegion({ queue }, { size }, marks, value) {
  for (let index = 0; index < size; index++) marks[queue[index]] = value;
}

function nextUntried({ hasBeenTried }, seeds, from, stride) {
  const end = Math.min(seeds.length - stride, from + FACETS_PER_CHUNK);
  let index = from;
  while (index < end && hasBeenTried[seeds[index]]) index += stride;
  return index;
}

function* growFromSeeds(search, seeds, stride, isGoodStart) {
  const { planes, regionOf, hasBeenTried, leastAreaM2 } = search;
  for (let index = 0; index < seeds.length; index += stride) {
    index = nextUntried(search, seeds, index, stride);
    yield index / seeds.length;
    if (hasBeenTried[seeds[index]]) continue;
    const region = startRegion(search, seeds[index], planes.length);
    if (isGoodStart(region)) {
      yield* growRegion(search, region);
      markRegion(search, region, hasBeenTried, 1);
    }
    if (region.areaM2 > leastAreaM2) planes.push(region.plane);
    else markRegion(search, region, regionOf, NO_REGION);
  }
}

/** Gives the rough `planes` of the regions, and `regionOf`: each facet's index among them, or `NO_REGION`. */
export function* growRegions(facets, { cellM, toleranceM, angleDeg, leastAreaM2 }) {
  const search = {
    facets,
    cellM,
    toleranceM,
    leastCosine: Math.cos(toRadians(angleDeg)),
    calmCosine: Math.cos(toRadians(CALM_SHARE_OF_ANGLE * angleDeg)),
    leastAreaM2,
    planes: [],
    regionOf: new Int32Array(facets.count).fill(NO_REGION),
    hasBeenTried: new Uint8Array(facets.count),
    queue: new Int32Array(facets.count),
  };
  const seeds = yield* stage(0, 0, seedsBestFirst(facets, cellM));
  const isCalmStart = (region) => isCalm(search, region);
  const hasNeighbours = (region) => region.size > 1;
  yield* stage(0, 0.7, growFromSeeds(search, seeds, CALM_SEED_STRIDE, isCalmStart));
  yield* stage(0.7, 1, growFromSeeds(search, seeds, 1, hasNeighbours));
  return { planes: search.planes, regionOf: search.regionOf };
}
