import { min, pairs } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { allSamplesOf } from "../../geometry/samples/samples.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { moveAlong } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { longestClimb } from "./climb.js";
import { pitchDegOf } from "./flight.js";
import { findLevels } from "./levels.js";
import { fitNosings } from "./nosings.js";
import { goingBetween, rightOf } from "./stepAxes.js";
import { deepestTreadOf, measureTreads } from "./treads.js";

const FEWEST_STEPS = 2;
const SHORTEST_GOING_M = 0.14;
const LONGEST_GOING_M = 1;
const SHARPEST_WINDER_DEG = 60;

const noStair = () => new Refusal("elementFinding.noStair");

function placeNosing({ direction, frontM, heightM, sides: [left, right], ...rest }) {
  const ahead = moveAlong([0, heightM, 0], direction, frontM);
  return {
    ...rest,
    direction,
    middle: moveAlong(ahead, rightOf(direction), (right.atM - left.atM) / 2),
    widthM: left.atM + right.atM,
    isWidthSeen: left.isSeen && right.isSeen,
  };
}

/** The going of each step, or null where it ends on a landing. */
function goingsOf(steps) {
  const lengthsM = pairs(steps, (step, next) =>
    angleBetweenDeg(step.direction, next.direction) <= SHARPEST_WINDER_DEG ? goingBetween(step, next) : Infinity,
  );
  if (min(lengthsM) < SHORTEST_GOING_M || min(lengthsM) > LONGEST_GOING_M) throw noStair();
  const longestM = Math.min(LONGEST_GOING_M, deepestTreadOf(lengthsM));
  return [...lengthsM.map((lengthM) => (lengthM <= longestM ? lengthM : null)), null];
}

/**
 * Finds the longest stair in a scan, and gives `{ steps, isWhole }`. `isWhole` is false if the scan stops on a tread at
 * either end. The steps, from the bottom, are `{ riseM, goingM, widthM, pitchDeg, landingM, isWidthSeen, middle,
 * direction }`. One that ends on a landing has that landing's depth, and null for its going and pitch.
 * `isWidthSeen` is false where a side was taken from the neighbouring steps. stepAxes.js describes the last two.
 */
export function* measureStairs(scan) {
  const surface = yield* stage(0, 0.05, surfaceOf(scan));
  const samples = yield* stage(0.05, 0.1, allSamplesOf(surface));
  const levels = yield* stage(0.1, 0.5, findLevels(surface));
  const climb = yield* stage(0.5, 0.55, longestClimb(levels));
  if (climb.length < FEWEST_STEPS) throw noStair();

  const fitted = yield* stage(0.55, 0.8, fitNosings(surface, samples, climb));
  if (fitted.some((step) => step.frontM === null)) throw noStair();
  const placed = (yield* stage(0.8, 0.95, measureTreads(surface, fitted))).map(placeNosing);

  const steps = goingsOf(placed).map((goingM, index) => {
    const { riseM, widthM, depthM, isWidthSeen, middle, direction } = placed[index];
    const landingM = goingM === null ? depthM : null;
    return { riseM, goingM, widthM, pitchDeg: pitchDegOf({ riseM, goingM }), landingM, isWidthSeen, middle, direction };
  });
  return { steps, isWhole: placed[0].startsFlight && placed.at(-1).isLanding };
}
