// A facet is the mean of the samples that share a cubic cell and face roughly the same way. Averaging steadies noisy
// normals, and cells give neighbours to points and to meshes whose blocks are not welded.
import { inChunks } from "../utils/jobs.js";

// Wide enough for noise, and narrow enough to keep a tread apart from its riser.
const SAME_SIDE_COSINE = 0.7;
const CELLS_ACROSS = 4096;
// Added before truncating, so that negative positions round down too.
const FAR_CELLS = 2 ** 20;
const SAMPLES_PER_CHUNK = 5000;

export const NO_FACET = -1;

const keyOfCell = (x, y, z) => (y * CELLS_ACROSS + z) * CELLS_ACROSS + x;
const STEPS = [-1, 0, 1];

/** What to add to a cell's key to reach itself and each of the 26 cells round it. */
export const NEARBY_CELLS = STEPS.flatMap((x) => STEPS.flatMap((y) => STEPS.map((z) => keyOfCell(x, y, z))));

function addSamples(surface, facets, cellM, start, end) {
  const { positions, normals, weights } = surface;
  const { positions: positionSums, normals: normalSums, weights: areas, firstInCell, nextInCell, ofSample } = facets;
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
    // This is keyOfCell written out, to spare the loop four calls.
    const layer = ((y / cellM + FAR_CELLS) | 0) - FAR_CELLS;
    const row = ((z / cellM + FAR_CELLS) | 0) - FAR_CELLS;
    const key = (layer * CELLS_ACROSS + row) * CELLS_ACROSS + ((x / cellM + FAR_CELLS) | 0);
    const first = firstInCell.get(key) ?? NO_FACET;

    let facet = first;
    let to = 3 * facet;
    while (facet !== NO_FACET) {
      const agreement = nx * normalSums[to] + ny * normalSums[to + 1] + nz * normalSums[to + 2];
      if (agreement > SAME_SIDE_COSINE * areas[facet]) break;
      facet = nextInCell[facet];
      to = 3 * facet;
    }
    if (facet === NO_FACET) {
      facet = facets.count++;
      to = 3 * facet;
      facets.cellKeys[facet] = key;
      nextInCell[facet] = first;
      firstInCell.set(key, facet);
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
 * where all of a facet's samples face the same way. A cell's facets are chained by `firstInCell` and `nextInCell`.
 */
export function* facetsOf(surface, cellM) {
  const most = surface.count;
  const facets = {
    count: 0,
    positions: new Float32Array(3 * most),
    normals: new Float32Array(3 * most),
    weights: new Float32Array(most),
    ofSample: new Int32Array(most),
    cellKeys: [],
    firstInCell: new Map(),
    nextInCell: new Int32Array(most),
    smoothness: new Float32Array(most),
  };
  yield* inChunks(most, SAMPLES_PER_CHUNK, (start, end) => addSamples(surface, facets, cellM, start, end));
  yield* inChunks(facets.count, SAMPLES_PER_CHUNK, (start, end) => turnSumsIntoMeans(facets, start, end));
  return facets;
}
