// A stair is the longest chain of levels in which each lies beside the last, one rise above it. It is found from the
// treads alone, so that open risers and turns need no cases of their own.
import { greatest, median, sum } from "d3-array";
import { planStepsWithin } from "../../geometry/cellKeys.js";
import { normalize } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { areNear } from "./levels.js";

const LOWEST_RISE_M = 0.06;
const HIGHEST_RISE_M = 0.3;
// From above, a nosing hides the back of the tread below it, so the two need not touch in plan.
const REACH_CELLS = 2;
const LEAST_CONTACT_CELLS = 5;
const WIDE_CONTACT_CELLS = 40;
const LEAST_SHARE_OF_USUAL_TREAD = 0.45;
// Shelves lie right over each other. Treads don't.
const MOST_COVERED_SHARE = 0.8;
const CELLS_PER_CHUNK = 300;

const NEARBY = planStepsWithin(REACH_CELLS);

const isRise = (heightM) => heightM >= LOWEST_RISE_M && heightM <= HIGHEST_RISE_M;

/** The points of each level that lie near the other, and the rough direction from the lower to the upper. */
function* contactOf(lower, upper) {
  const upperCells = [...upper.cells.values()];
  const below = new Set();
  const above = new Set();
  const towards = [0, 0, 0];
  let coveredCells = 0;
  yield* inChunks(upperCells.length, CELLS_PER_CHUNK, (start, end) => {
    for (const cell of upperCells.slice(start, end)) {
      if (lower.cells.has(cell.key)) coveredCells++;
      for (const nearby of NEARBY) {
        const lowerCell = lower.cells.get(cell.key - nearby.key);
        if (!lowerCell) continue;
        below.add(lowerCell.point);
        above.add(cell.point);
        towards[0] += nearby.x;
        towards[2] += nearby.z;
      }
    }
  });
  return { below: [...below], above: [...above], direction: normalize(towards), coveredCells };
}

function* stepBetween(lower, upper) {
  if (!isRise(upper.heightM - lower.heightM) || !areNear(lower, upper, REACH_CELLS)) return null;
  const { below, above, direction, coveredCells } = yield* contactOf(lower, upper);
  if (Math.min(below.length, above.length) < LEAST_CONTACT_CELLS) return null;
  if (coveredCells > MOST_COVERED_SHARE * lower.cells.size) return null;

  // Two parts of a ramp differ in their mean heights, but not where they meet.
  const heightOf = (points) => median(points, (point) => point[1]);
  return isRise(heightOf(above) - heightOf(below)) ? { lower, upper, below, above, direction } : null;
}

const contactCellsOf = (step) => Math.min(step.below.length, step.above.length, WIDE_CONTACT_CELLS);

// Squared, so that one step of full width beats a detour over a box that was left on the tread.
const strengthOf = (climb) => sum(climb, (step) => contactCellsOf(step) ** 2);

/** Leaves out small things at either end, such as a box on the top landing. */
function withoutClutter(climb) {
  const smallerLevelM2 = (step) => Math.min(step.lower.areaM2, step.upper.areaM2);
  const leastM2 = LEAST_SHARE_OF_USUAL_TREAD * median(climb, smallerLevelM2);
  const areSteps = climb.map((step) => smallerLevelM2(step) >= leastM2);
  return climb.slice(areSteps.indexOf(true), areSteps.lastIndexOf(true) + 1);
}

/** The longest climb over levels listed from the top. Each step is `{ lower, upper, below, above, direction }`. */
export function* longestClimb(levels) {
  const climbsFrom = new Map();
  for (const lower of levels) {
    const climbs = [[]];
    for (const [upper, onwards] of climbsFrom) {
      const step = yield* stepBetween(lower, upper);
      if (step) climbs.push([step, ...onwards]);
    }
    climbsFrom.set(lower, greatest(climbs, strengthOf));
  }
  const longest = greatest(climbsFrom.values(), (a, b) => a.length - b.length || strengthOf(a) - strengthOf(b));
  return withoutClutter(longest ?? []);
}
