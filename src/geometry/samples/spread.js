// A spread says how the area of some samples is spread along a direction. A face square to that direction shows as a
// peak, and its median places it without being drawn aside by strays.
import { bisectLeft, range } from "d3-array";
import { inChunks } from "../../utils/jobs.js";
import { clamp } from "../../utils/limits.js";
import { thinOut } from "../../utils/lists.js";

const FINEST_BIN_M = 0.0005;
const MOST_BINS = 4000;
const STRAY_SHARE = 0.002;
const SAMPLES_FOR_EXTENT = 5000;
const SAMPLES_PER_CHUNK = 15_000;

export function* spreadAlong({ positions, weights }, samples, [x, y, z]) {
  const offsets = new Float64Array(samples.length);
  let startM = Infinity;
  let endM = -Infinity;
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const at = 3 * samples[index];
      const offsetM = x * positions[at] + y * positions[at + 1] + z * positions[at + 2];
      offsets[index] = offsetM;
      if (offsetM < startM) startM = offsetM;
      if (offsetM > endM) endM = offsetM;
    }
  });
  if (samples.length === 0) startM = endM = 0;

  const binM = Math.max(FINEST_BIN_M, (endM - startM) / MOST_BINS);
  const areasBefore = new Float64Array(Math.floor((endM - startM) / binM) + 2);
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      areasBefore[1 + (((offsets[index] - startM) / binM) | 0)] += weights[samples[index]];
    }
  });
  for (let bin = 1; bin < areasBefore.length; bin++) areasBefore[bin] += areasBefore[bin - 1];
  const areaM2 = areasBefore[areasBefore.length - 1];
  return { startM, endM, binM, areasBefore, areaM2, spacingM: Math.sqrt(areaM2 / samples.length) || 0 };
}

function areaBefore({ startM, binM, areasBefore }, atM) {
  const place = clamp((atM - startM) / binM, 0, areasBefore.length - 1);
  const [before, after] = [areasBefore[Math.floor(place)], areasBefore[Math.ceil(place)]];
  return before + (after - before) * (place % 1);
}

export const areaBetween = (spread, fromM, toM) => areaBefore(spread, toM) - areaBefore(spread, fromM);

/** The place that has `share` of the area before it, counting only what lies from `fromM` to `toM`. */
export function quantileOf(spread, share, fromM = -Infinity, toM = Infinity) {
  const { startM, binM, areasBefore } = spread;
  const wantedM2 = areaBefore(spread, fromM) + share * areaBetween(spread, fromM, toM);
  const bin = bisectLeft(areasBefore, wantedM2, 1, areasBefore.length - 1) - 1;
  const shareOfBin = (wantedM2 - areasBefore[bin]) / (areasBefore[bin + 1] - areasBefore[bin]) || 0;
  return startM + binM * (bin + shareOfBin);
}

export const medianOf = (spread, fromM, toM) => quantileOf(spread, 0.5, fromM, toM);

/** The stretch along a direction that holds all of the samples but strays. */
export function* extentAlong(surface, samples, direction) {
  const enough = samples.length > SAMPLES_FOR_EXTENT ? thinOut(samples, SAMPLES_FOR_EXTENT) : samples;
  const spread = yield* spreadAlong(surface, enough, direction);
  return [quantileOf(spread, STRAY_SHARE), quantileOf(spread, 1 - STRAY_SHARE)];
}

/** The places `{ atM, areaM2 }` that have more area within `reachM` than any near them, in order along the spread. */
export function peaksOf(spread, reachM, leastAreaM2) {
  const places = range(spread.startM, spread.endM + reachM, reachM / 2);
  const areas = places.map((atM) => areaBetween(spread, atM - reachM, atM + reachM));
  const isPeak = (areaM2, index) =>
    areaM2 >= leastAreaM2 && [1, 2].every((step) => !(areas[index - step] >= areaM2 || areas[index + step] > areaM2));
  return places.flatMap((atM, index) =>
    isPeak(areas[index], index) ? [{ atM: medianOf(spread, atM - reachM, atM + reachM), areaM2: areas[index] }] : [],
  );
}

/** The share of a stretch that has samples along it, judged in steps of about `stepM`. */
export function coverOf(spread, fromM, toM, stepM) {
  const count = Math.max(1, Math.round((toM - fromM) / stepM));
  const startOf = (step) => fromM + ((toM - fromM) * step) / count;
  return range(count).filter((step) => areaBetween(spread, startOf(step), startOf(step + 1)) > 0).length / count;
}
