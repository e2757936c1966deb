// Photos tell neither size nor gravity. Tracking knows both, so the cameras' positions in the model are laid on the
// tracked ones.
import { least, mean, median } from "d3-array";
import { fitSimilarity, mainSpreadsOf } from "../../geometry/fits/similarity.js";
import { transformPoint } from "../../geometry/transform.js";
import { distance } from "../../geometry/vector3.js";

const FEWEST_PAIRS = 8;
// Cameras on a spot give no scale, and cameras in a line no tilt. A quarter of a ring at arm's length spreads this far.
const LEAST_BREADTH_M = 0.04;
const MOST_MISFIT_PER_BREADTH = 0.04;
const LEAST_AGREEING_SHARE = 0.7;
const STRAY_MEDIANS = 2.5;
const NEVER_STRAY_M = 0.004;
// How far apart in the order of taking the three photos of a trial lie, as shares of all.
const TRIAL_STRIDES = [1 / 3, 1 / 5];

const missOf = (transform, { from, to }) => distance(transformPoint(transform, from), to);
const breadthOf = (pairs) => mainSpreadsOf(pairs.map((pair) => pair.to))[1];

/** A misplaced photo would pull a fit to all. So fits to three are tried, and the one that suits most picks the pairs. */
function* agreeingPairs(pairs) {
  const trials = [];
  for (const share of TRIAL_STRIDES) {
    const stride = Math.round(share * pairs.length);
    for (const first of pairs.keys()) {
      const transform = fitSimilarity([0, 1, 2].map((step) => pairs[(first + step * stride) % pairs.length]));
      const missesM = pairs.map((pair) => missOf(transform, pair));
      trials.push({ missesM, medianM: median(missesM) ?? Infinity });
      yield;
    }
  }
  const { missesM, medianM } = least(trials, (trial) => trial.medianM);
  return pairs.filter((_, index) => missesM[index] <= Math.max(NEVER_STRAY_M, STRAY_MEDIANS * medianM));
}

/**
 * Each pair is a camera's position `from` the model and `to` the world. Gives `{ toWorld, misfitM, agreeingCount }`,
 * or `{ scaleFault }`: "fewPlaced", "stoodStill" or "disagree".
 */
export function* fitTrueScale(pairs) {
  if (pairs.length < FEWEST_PAIRS) return { scaleFault: "fewPlaced" };
  if (breadthOf(pairs) < LEAST_BREADTH_M) return { scaleFault: "stoodStill" };

  const agreeing = yield* agreeingPairs(pairs);
  if (agreeing.length < LEAST_AGREEING_SHARE * pairs.length) return { scaleFault: "disagree" };
  const breadthM = breadthOf(agreeing);
  if (breadthM < LEAST_BREADTH_M) return { scaleFault: "stoodStill" };

  const toWorld = fitSimilarity(agreeing);
  const misfitM = Math.sqrt(mean(agreeing, (pair) => missOf(toWorld, pair) ** 2));
  const isClose = misfitM <= MOST_MISFIT_PER_BREADTH * breadthM;
  return isClose ? { toWorld, misfitM, agreeingCount: agreeing.length } : { scaleFault: "disagree" };
}
