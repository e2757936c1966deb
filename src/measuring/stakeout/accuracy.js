import { max } from "d3-array";
import { isAtMost } from "../../utils/limits.js";
import { amount } from "../../utils/units.js";
import { distanceToStretches } from "./referenceLines.js";

const FARTHEST_FROM_LINES_M = 6;
const POOREST_ESTIMATE_M = 0.05;

/** `driftM` is the largest deviation that a control point last showed, and null until one has been checked. */
export function accuracyOf({ referenceLines, controlPoints }) {
  const pinRmsM = max(referenceLines, (line) => line.rmsM);
  const driftM = max(controlPoints, (point) => point.lastDeviationM) ?? null;
  return { pinRmsM, driftM, estimateM: Math.hypot(pinRmsM, driftM ?? 0) };
}

const isFarFromLines = (lines, place) => !isAtMost(distanceToStretches(lines, place), FARTHEST_FROM_LINES_M);
const isPoor = ({ estimateM }) => !isAtMost(estimateM, POOREST_ESTIMATE_M);

/** The `{ key, values }` of each warning that holds for staking out these places. */
export function warningsFor(record, places) {
  const warnings = [];
  if (places.some((place) => isFarFromLines(record.referenceLines, place))) {
    const key = places.length === 1 ? "stakeout.warnings.far" : "stakeout.warnings.someFar";
    warnings.push({ key, values: { limit: amount("length", FARTHEST_FROM_LINES_M) } });
  }
  if (isPoor(accuracyOf(record))) {
    warnings.push({ key: "stakeout.warnings.poor", values: { limit: amount("joinery", POOREST_ESTIMATE_M) } });
  }
  return warnings;
}
