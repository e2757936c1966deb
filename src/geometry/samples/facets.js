// A facet is the mean of the samples that share a cubic cell and face roughly the same way. Averaging steadies noisy
// normals, and cells give neighbours to points and to meshes whose blocks are not welded.
import { inChunks } from "../../utils/jobs.js";
import { keyOfCell } from "../cellKeys.js";
import { emptySurface } from "./surface.js";

// Wide enough for noise, and narrow enough to keep a tread apart from its riser.
const SAME_SIDE_COSINE = 0.7;
// A facet has about ten samples or more, so most buckets stay empty.
const SAMPLES_PER_BUCKET = 3;
const NUMBERS_PER_FACET = { positions: 3, normals: 3, weights: 1, smoothness: 1, nextInBucket: 1 };
const SAMPLES_PER_CHUNK = 5000;

export const NO_FACET = -1;

/** Room for a facet to every sample would take 70 MB for a large scan, and nearly all of it would stay unused. */
function makeRoom(facets, extraCount) {
  const neededCount = facets.count + extraCount;
  if (neededCount <= facets.weights.length) return;
  for (const [name, width] of Object.entries(NUMBERS_PER_FACET)) {
    const larger = new facets[name].constructor(2 * neededCount * width);
    larger.set(facets[name]);
    facets[name] = larger;
  }
}

function addSamples(surface, facets, cellM, start, end) {
  const { positions, normals, weights } = surface;
  const { positions: positionSums, normals: normalSums, weights: areas, ofSample } = facets;
  const { cellKeys, firstInBucket, nextInBucket, bucketMask } = facets;
  for (let sample = start; sample < end; sample++) {
    const weight = weights[sample];
    if (weight === 0) {
      ofSample[sample] = NO_FACET;
      continue;
    }
    const at = 3 * sample;
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    const nx = normals[at];
    const ny = normals[at + 1];
    const nz = normals[at + 2];
    const key = keyOfCell(x / cellM, y / cellM, z / cellM);
    const first = firstInBucket[key & bucketMask];

    let facet = first;
    let to = 3 * facet;
    while (facet !== NO_FACET) {
      const agreement = nx * normalSums[to] + ny * normalSums[to + 1] + nz * normalSums[to + 2];
      if (cellKeys[facet] === key && agreement > SAME_SIDE_COSINE * areas[facet]) break;
      facet = nextInBucket[facet];
      to = 3 * facet;
    }
    if (facet === NO_FACET) {
      facet = facets.count++;
      to = 3 * facet;
      cellKeys[facet] = key;
      nextInBucket[facet] = first;
      firstInBucket[key & bucketMask] = facet;
    }

    ofSample[sample] = facet;
    areas[facet] += weight;
    positionSums[to] += weight * x;
    positionSums[to + 1] += weight * y;
    positionSums[to + 2] += weight * z;
    normalSums[to] += weight * nx;
    normalSums[to + 1] += weight * ny;
    normalSums[to + 2] += weight * nz;
  }
}

function turnSumsIntoMeans({ positions, normals, weights, smoothness }, start, end) {
  for (let facet = start; facet < end; facet++) {
    const at = 3 * facet;
    const weight = weights[facet];
    const nx = normals[at];
    const ny = normals[at + 1];
    const nz = normals[at + 2];
    const size = Math.sqrt(nx * nx + ny * ny + nz * nz);
    smoothness[facet] = size / weight;
    positions[at] /= weight;
    positions[at + 1] /= weight;
    positions[at + 2] /= weight;
    normals[at] = nx / size;
    normals[at + 1] = ny / size;
    normals[at + 2] = nz / size;
  }
}

/**
 * The facets of a surface, themselves a coarser surface. `ofSample` names each sample's facet, and `smoothness` is 1
 * where all of a facet's samples face the same way. A cell's facets are in the chain that starts at
 * `firstInBucket[key & bucketMask]`. A Map would stall the screen each time that it grew.
 */
export function* facetsOf(surface, cellM) {
  const bucketCount = 2 ** Math.ceil(Math.log2(1 + surface.count / SAMPLES_PER_BUCKET));
  const facets = {
    ...emptySurface(0),
    smoothness: new Float32Array(0),
    ofSample: new Int32Array(surface.count),
    cellKeys: [],
    bucketMask: bucketCount - 1,
    firstInBucket: new Int32Array(bucketCount).fill(NO_FACET),
    nextInBucket: new Int32Array(0),
  };
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => {
    makeRoom(facets, end - start);
    addSamples(surface, facets, cellM, start, end);
  });
  yield* inChunks(facets.count, SAMPLES_PER_CHUNK, (start, end) => turnSumsIntoMeans(facets, start, end));
  return facets;
}
