// Finds which way something is turned about the vertical.
import { minIndex, sum } from "d3-array";
import { mapJobs } from "../utils/jobs.js";

/**
 * The mean of some `{ radians, weight }`. With a `symmetry` of 4, angles that differ by quarter turns count as the same,
 * as those of walls that stand square to each other should.
 */
export function meanAngleOf(votes, symmetry) {
  const total = (wave) => sum(votes, ({ radians, weight }) => weight * wave(symmetry * radians));
  return Math.atan2(total(Math.sin), total(Math.cos)) / symmetry;
}

/**
 * The heading in degrees at which the job `areaAt(headingDeg)` gives least. Each of `searchesDeg` is a list of turns
 * to try from the best heading so far.
 */
export function* tightestHeadingDeg(searchesDeg, areaAt) {
  let bestDeg = 0;
  for (const turnsDeg of searchesDeg) {
    const headingsDeg = turnsDeg.map((turnDeg) => bestDeg + turnDeg);
    bestDeg = headingsDeg[minIndex(yield* mapJobs(headingsDeg, areaAt))];
  }
  return bestDeg;
}
