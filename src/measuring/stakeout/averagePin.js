import { mean, median } from "d3-array";
import { distanceInPlan } from "../../geometry/vector2.js";
import { distance, meanPoint, medianPoint } from "../../geometry/vector3.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";

const LEAST_SAMPLES = 5;

// A sample is a stray when it lies this many times as far from the middle as the typical one, and over a centimetre.
const STRAY_FACTOR = 3;
const NEVER_STRAY_M = 0.01;

// A hand shakes less than this. More is an aim that slid, or that fell now on an edge and now behind it.
const MOST_RMS_M = 0.03;

function withoutStrays(samples) {
  const middle = medianPoint(samples);
  const typicalM = median(samples, (sample) => distance(sample, middle));
  return samples.filter((sample) => distance(sample, middle) <= Math.max(NEVER_STRAY_M, STRAY_FACTOR * typicalM));
}

/** The `{ position, sampleCount, rmsM }` of many hits on one spot. The RMS is their scatter in plan. */
export function averagePin(samples) {
  const kept = withoutStrays(samples);
  if (kept.length < LEAST_SAMPLES) throw new Refusal("stakeout.refusals.tooFewSamples", { least: LEAST_SAMPLES });

  const position = meanPoint(kept);
  const rmsM = Math.sqrt(mean(kept, (sample) => distanceInPlan(sample, position) ** 2));
  if (rmsM > MOST_RMS_M) throw new Refusal("stakeout.refusals.unsteady", { rms: amount("joinery", rmsM) });
  return { position, sampleCount: kept.length, rmsM };
}
