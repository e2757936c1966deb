// Chooses samples by where they lie and how they face. A slab is the space between two parallel planes.
import { inChunks } from "../../utils/jobs.js";

const SAMPLES_PER_CHUNK = 15_000;
// Within 37°: loose enough for noisy normals, and tight enough to leave out most of a rounded edge.
const USUAL_FACING_COSINE = 0.8;

/** Holds for samples whose position along `direction`, counted from the world's origin, is in the range. */
export const between = (direction, least, most) => ({ of: "positions", direction, least, most });

export const facing = (direction, least = USUAL_FACING_COSINE) => ({ of: "normals", direction, least, most: Infinity });

function keepMatches(triples, { direction: [x, y, z], least, most }, samples, kept, keptCount) {
  const { length } = samples;
  let count = keptCount;
  for (let index = 0; index < length; index++) {
    const at = 3 * samples[index];
    const value = x * triples[at] + y * triples[at + 1] + z * triples[at + 2];
    if (value >= least && value <= most) kept[count++] = samples[index];
  }
  return count;
}

/** Those of `among` that meet every condition. It is quickest with the strictest condition first. */
export function* samplesThatAre(surface, among, ...conditions) {
  const kept = new Uint32Array(among.length);
  let samples = among;
  for (const condition of conditions) {
    let count = 0;
    yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
      count = keepMatches(surface[condition.of], condition, samples.subarray(start, end), kept, count);
    });
    samples = kept.subarray(0, count);
  }
  return samples.slice();
}

/** Those of `among` that fail at least one of the conditions. */
export function* samplesThatAreNot(surface, among, ...conditions) {
  const matches = yield* samplesThatAre(surface, among, ...conditions);
  const matchCount = matches.length;
  if (matchCount === 0) return among;

  const rest = new Uint32Array(among.length - matchCount);
  // The matches come in the order of `among`, so one walk through both finds the rest.
  let passed = 0;
  yield* inChunks(among.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      if (passed < matchCount && among[index] === matches[passed]) passed++;
      else rest[index - passed] = among[index];
    }
  });
  return rest;
}
