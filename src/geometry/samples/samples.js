// Ways to choose samples of a surface. A choice is a Uint32Array of sample indices, and never holds a broken sample.
import { sum } from "d3-array";
import { inChunks } from "../../utils/jobs.js";
import { boundsOfScan } from "../mesh.js";
import { emptySurface } from "./surface.js";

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

/** Turns indices into `samples` back into the samples themselves. */
export function* itemsAt(samples, indices) {
  const items = new Uint32Array(indices.length);
  yield* inChunks(indices.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) items[index] = samples[indices[index]];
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

/** A surface of the chosen samples alone. Its sample i is `samples[i]` of the whole. */
export function* partOfSurface({ positions, normals, weights }, samples) {
  const count = samples.length;
  const part = emptySurface(count);
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      part.weights[index] = weights[sample];
      for (let from = 3 * sample, to = 3 * index; to < 3 * index + 3; from++, to++) {
        part.positions[to] = positions[from];
        part.normals[to] = normals[from];
      }
    }
  });
  return part;
}

export function* boundsOfSamples(surface, samples) {
  return yield* boundsOfScan(yield* partOfSurface(surface, samples));
}
