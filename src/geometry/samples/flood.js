// Finds what hangs together, by sorting samples into cubes and spreading from cube to touching cube.
// It goes by position alone, so it serves dense points, and meshes whose blocks share no vertices.
import { inChunks, stage } from "../../utils/jobs.js";
import { keyOfCell, NEARBY_CELLS } from "../cellKeys.js";

const SAMPLES_PER_CHUNK = 4000;
const CUBES_PER_CHUNK = 500;
const NONE = -1;

/** Each cube holds a chain of entries in `samples`: `firstIn` gives its first, and `next` the one after. */
function* sortIntoCubes({ positions }, samples, [seedX, seedY, seedZ], cubeM) {
  const cubes = { firstIn: new Map(), next: new Int32Array(samples.length), seedKey: null };
  const { firstIn, next } = cubes;
  let nearestSquared = Infinity;
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let entry = start; entry < end; entry++) {
      const at = 3 * samples[entry];
      const x = (positions[at] - seedX) / cubeM;
      const y = (positions[at + 1] - seedY) / cubeM;
      const z = (positions[at + 2] - seedZ) / cubeM;
      const squared = x * x + y * y + z * z;
      const key = keyOfCell(x, y, z);
      next[entry] = firstIn.get(key) ?? NONE;
      firstIn.set(key, entry);
      if (squared < nearestSquared) {
        nearestSquared = squared;
        cubes.seedKey = key;
      }
    }
  });
  return cubes;
}

function* spread({ firstIn, next, seedKey }, samples) {
  const flooded = new Uint32Array(samples.length);
  const waitingKeys = [];
  let floodedCount = 0;

  function takeCube(key) {
    for (let entry = firstIn.get(key); entry !== NONE; entry = next[entry]) flooded[floodedCount++] = samples[entry];
    firstIn.delete(key);
    waitingKeys.push(key);
  }

  function spreadOneChunk() {
    for (let visited = 0; visited < CUBES_PER_CHUNK && waitingKeys.length > 0; visited++) {
      const key = waitingKeys.pop();
      for (let index = 0; index < NEARBY_CELLS.length; index++) {
        const neighbour = key + NEARBY_CELLS[index];
        if (firstIn.has(neighbour)) takeCube(neighbour);
      }
    }
  }

  if (seedKey !== null) takeCube(seedKey);
  while (waitingKeys.length > 0) {
    spreadOneChunk();
    yield floodedCount / samples.length;
  }
  return flooded.subarray(0, floodedCount);
}

/**
 * Those of `samples` (indices into the surface) that hang together with the one nearest the point `seed`.
 * A gap narrower than `gapM` is always crossed, and one over twice as wide along an axis never is.
 */
export function* floodFrom(surface, samples, seed, gapM) {
  const cubes = yield* stage(0, 0.6, sortIntoCubes(surface, samples, seed, gapM));
  return yield* stage(0.6, 1, spread(cubes, samples));
}
