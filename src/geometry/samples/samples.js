// Ways to choose samples of a surface. A choice is a Uint32Array of sample indices, and never holds a broken sample.
import { sum } from "d3-array";
import { inChunks, stage } from "../../utils/jobs.js";
import { boundsOfScan } from "../mesh.js";

const SAMPLES_PER_CHUNK = 8000;

/** The numbers from 0 up to `count` that pass `isChosen(index)`. */
export function* indicesWhere(count, isChosen) {
  const chosen = new Uint32Array(count);
  let chosenCount = 0;
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) if (isChosen(index)) chosen[chosenCount++] = index;
  });
  return chosen.subarray(0, chosenCount);
}

/** The values of a typed array at these indices, in one of the same kind. */
export function* itemsAt(values, indices) {
  const items = new values.constructor(indices.length);
  yield* inChunks(indices.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) items[index] = values[indices[index]];
  });
  return items;
}

/** The samples that pass `isChosen(sample)`, out of `among` or else the whole surface. */
export function* samplesWhere({ count, weights }, isChosen, among) {
  const chosen = new Uint32Array(among ? among.length : count);
  let chosenCount = 0;
  yield* inChunks(chosen.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const sample = among ? among[index] : index;
      if (weights[sample] > 0 && isChosen(sample)) chosen[chosenCount++] = sample;
    }
  });
  return chosen.subarray(0, chosenCount);
}

export const allSamplesOf = (surface) => samplesWhere(surface, () => true);

/** The samples within `radiusM` of a point, out of `among` or else the whole surface. */
export function* samplesNear({ count, positions, weights }, [x, y, z], radiusM, among) {
  const chosen = new Uint32Array(among ? among.length : count);
  let chosenCount = 0;
  yield* inChunks(chosen.length, SAMPLES_PER_CHUNK, (start, end) => {
    const radiusSquared = radiusM * radiusM;
    for (let index = start; index < end; index++) {
      const sample = among ? among[index] : index;
      const dx = positions[3 * sample] - x;
      if (dx * dx > radiusSquared) continue;
      const dy = positions[3 * sample + 1] - y;
      const dz = positions[3 * sample + 2] - z;
      if (dx * dx + dy * dy + dz * dz <= radiusSquared && weights[sample] > 0) chosen[chosenCount++] = sample;
    }
  });
  return chosen.subarray(0, chosenCount);
}

export function joinSamples(...choices) {
  const samples = new Uint32Array(sum(choices, (choice) => choice.length));
  let filled = 0;
  for (const choice of choices) {
    samples.set(choice, filled);
    filled += choice.length;
  }
  return samples;
}

/** The positions or normals of the chosen samples, as a flat array of their own. */
export function* triplesAt(triples, samples) {
  const chosen = new Float32Array(3 * samples.length);
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const at = 3 * samples[index];
      chosen[3 * index] = triples[at];
      chosen[3 * index + 1] = triples[at + 1];
      chosen[3 * index + 2] = triples[at + 2];
    }
  });
  return chosen;
}

/** A surface of the chosen samples alone. Its sample i is `samples[i]` of the whole. */
export function* partOfSurface({ positions, normals, weights }, samples) {
  return {
    count: samples.length,
    positions: yield* stage(0, 0.4, triplesAt(positions, samples)),
    normals: yield* stage(0.4, 0.8, triplesAt(normals, samples)),
    weights: yield* stage(0.8, 1, itemsAt(weights, samples)),
    classes: null,
  };
}

export function* boundsOfSamples({ positions }, samples) {
  return yield* boundsOfScan({ positions: yield* triplesAt(positions, samples) });
}
