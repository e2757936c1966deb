import { quantileOf, spreadAlong } from "../../geometry/spread.js";

const STRAY_SHARE = 0.002;
const ENOUGH_SAMPLES = 5000;

/** An even choice of the samples, large enough to tell their extent. */
export function thinned(samples) {
  const stride = Math.ceil(samples.length / ENOUGH_SAMPLES);
  if (stride <= 1) return samples;
  return new Uint32Array(Math.floor(samples.length / stride)).map((_, index) => samples[index * stride]);
}

/** The stretch along a direction that holds all of the samples but strays. */
export function* extentAlong(surface, samples, direction) {
  const spread = yield* spreadAlong(surface, thinned(samples), direction);
  return [quantileOf(spread, STRAY_SHARE), quantileOf(spread, 1 - STRAY_SHARE)];
}
