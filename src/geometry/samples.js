// Ways to choose samples of a surface. A choice is a Uint32Array of sample indices, and never holds a broken sample.
import { inChunks } from "../utils/jobs.js";

const SAMPLES_PER_CHUNK = 8000;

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

/** The samples within `radiusM` of a point. */
export function* samplesNear({ count, positions, weights }, [x, y, z], radiusM) {
  const chosen = new Uint32Array(count);
  let chosenCount = 0;
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => {
    const radiusSquared = radiusM * radiusM;
    for (let sample = start; sample < end; sample++) {
      const dx = positions[3 * sample] - x;
      if (dx * dx > radiusSquared) continue;
      const dy = positions[3 * sample + 1] - y;
      const dz = positions[3 * sample + 2] - z;
      if (dx * dx + dy * dy + dz * dz <= radiusSquared && weights[sample] > 0) chosen[chosenCount++] = sample;
    }
  });
  return chosen.subarray(0, chosenCount);
}
