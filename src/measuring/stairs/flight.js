// What a stair's steps add up to. It is all worked out from `riseM` and `goingM`, so it follows corrected values.
import { greatest, max, mean, median, min, sum } from "d3-array";
import { toDegrees } from "../../geometry/angles.js";
import { isAtLeast, isAtMost } from "../../utils/limits.js";

/** The common limit on how much the rises of one stair may differ: ⅜ in. */
export const RISE_SPREAD_LIMIT_M = 0.0095;

// How far a scan can be out on the difference between two rises.
const SPREAD_DOUBT_M = 0.004;
const FEWEST_TO_HAVE_AN_ODD_ONE = 3;
const ODD_BY_M = { riseM: RISE_SPREAD_LIMIT_M, goingM: 0.015 };

export function pitchDegOf({ riseM, goingM }) {
  return goingM === null ? null : toDegrees(Math.atan2(riseM, goingM));
}

function verdictOn(spreadM) {
  if (isAtMost(spreadM, RISE_SPREAD_LIMIT_M - SPREAD_DOUBT_M)) return "within";
  return isAtLeast(spreadM, RISE_SPREAD_LIMIT_M + SPREAD_DOUBT_M) ? "outside" : "tooClose";
}

function oddStepIn(steps, field) {
  const usualM = median(steps, (step) => step[field]);
  const differences = steps.flatMap((step, index) =>
    step[field] === null ? [] : [{ index, field, differenceM: step[field] - usualM }],
  );
  if (differences.length < FEWEST_TO_HAVE_AN_ODD_ONE) return null;
  const oddest = greatest(differences, ({ differenceM }) => Math.abs(differenceM));
  return isAtMost(Math.abs(oddest.differenceM), ODD_BY_M[field]) ? null : oddest;
}

/**
 * `totalRunM` sums the goings, and so leaves out landings. `spreadVerdict` is "within", "outside" or "tooClose".
 * `oddStep` is null or `{ index, field, differenceM }`: the step whose "riseM", or else "goingM", is furthest from the
 * usual one.
 */
export function flightOf(steps) {
  const risesM = steps.map((step) => step.riseM);
  const meanRiseM = mean(risesM);
  const meanGoingM = mean(steps, (step) => step.goingM);
  const riseSpreadM = max(risesM) - min(risesM);
  return {
    totalRiseM: sum(risesM),
    totalRunM: sum(steps, (step) => step.goingM),
    meanRiseM,
    meanGoingM,
    pitchDeg: pitchDegOf({ riseM: meanRiseM, goingM: meanGoingM }),
    twoRisesPlusGoingM: 2 * meanRiseM + meanGoingM,
    riseSpreadM,
    spreadVerdict: verdictOn(riseSpreadM),
    oddStep: oddStepIn(steps, "riseM") ?? oddStepIn(steps, "goingM"),
  };
}
