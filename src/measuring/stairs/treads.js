// Measures each tread behind its nosing: its height, its depth and its two sides.
import { sort } from "d3-array";
import { boundaryOf, firstBreakIn, freeEndOf } from "../../geometry/samples/boundary.js";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { medianOf, spreadAlong } from "../../geometry/samples/spread.js";
import { scale, UP } from "../../geometry/vector3.js";
import { clamp } from "../../utils/limits.js";
import { spanOf, straightRunsOf } from "./nosings.js";
import { rightOf } from "./stepAxes.js";

// A level is a landing if it is deeper than this, and also much deeper than the stair's shallower treads.
const SHALLOWEST_LANDING_M = 0.5;
const LANDING_IN_TREADS = 1.7;
const SHALLOWER_SHARE = 0.25;

// A floor or landing is measured where the foot comes down, since further off it may slope.
const FOOT_LENGTH_M = 0.3;
const SIDE_REACH_M = 0.3;
const BREAK_M = 0.08;
const LEAST_WALL_M2 = 0.006;
const WALL_WINDOW_M = [-0.04, 0.08];
const SAME_SIDE_M = 0.02;
const CLUTTER_M = 0.1;
const NEIGHBOURS = 5;

/** The depth beyond which a level is a landing, in a stair whose levels have these depths. */
export function deepestTreadOf(depthsM) {
  const usualM = sort(depthsM)[Math.floor(SHALLOWER_SHARE * depthsM.length)];
  return Math.max(SHALLOWEST_LANDING_M, LANDING_IN_TREADS * usualM);
}

/** The height of a level within a foot's length of the nosing, and how far it reaches from there in a direction. */
function* levelAt(surface, step, level, sign) {
  const away = scale(step.direction, sign);
  const startM = sign * step.frontM;
  const inLine = yield* samplesThatAre(surface, level.members, between(rightOf(step.direction), ...spanOf(step)));
  const trodden = yield* samplesThatAre(surface, inLine, between(away, startM, startM + FOOT_LENGTH_M));
  return {
    heightM: trodden.length > 0 ? medianOf(yield* spreadAlong(surface, trodden, UP)) : level.heightM,
    depthM: freeEndOf(yield* spreadAlong(surface, inLine, away)) - startM,
  };
}

/** Leaves out what lies at a tread's height beyond its end: a shelf, or its own image in a mirror. */
function* upToFirstBreak(surface, samples, outwards) {
  const spread = yield* spreadAlong(surface, samples, outwards);
  const breakM = firstBreakIn(spread, medianOf(spread), BREAK_M);
  return yield* samplesThatAre(surface, samples, between(outwards, -Infinity, breakM + BREAK_M));
}

/** How far a tread reaches to its left (−1) or right (1): to a wall or string that stands on it, or to its own end. */
function* sideOf(surface, step, sign) {
  const outwards = scale(rightOf(step.direction), sign);
  const [leftM, rightM] = spanOf(step);
  const behindNosing = between(step.direction, step.frontM, step.frontM + Math.min(step.depthM, FOOT_LENGTH_M));
  const nearSpan = between(rightOf(step.direction), leftM - SIDE_REACH_M, rightM + SIDE_REACH_M);
  const level = yield* samplesThatAre(surface, step.upper.members, behindNosing, nearSpan);
  const tread = yield* upToFirstBreak(surface, level, outwards);
  const end = yield* boundaryOf(surface, outwards, tread, yield* samplesThatAre(surface, step.under, behindNosing));
  if (!end) return { atM: sign > 0 ? rightM : -leftM, isFace: false };

  const atTheEnd = between(outwards, ...WALL_WINDOW_M.map((offsetM) => end.endM + offsetM));
  const wallSamples = yield* samplesThatAre(surface, step.over, behindNosing, atTheEnd, facing(scale(outwards, -1)));
  const wall = yield* spreadAlong(surface, wallSamples, outwards);
  const endsAtWall = wall.areaM2 >= LEAST_WALL_M2 && !(end.isFace && end.atM < medianOf(wall));
  return endsAtWall ? { atM: medianOf(wall), isFace: true, isWall: true } : end;
}

/**
 * A step takes a side from its neighbours in two cases: its own stops short at a gap in the scan or at
 * something left on the tread, or it is a landing that spreads beyond the flight.
 */
function settleSide(run, index, side) {
  const own = run[index].sides[side];
  const first = clamp(index - (NEIGHBOURS - 1) / 2, 0, Math.max(0, run.length - NEIGHBOURS));
  const treads = run.slice(first, first + NEIGHBOURS).filter((step) => !step.isLanding);
  const withFaces = treads.filter((step) => step.sides[side].isFace);
  const reachesM = sort((withFaces.length > 0 ? withFaces : treads).map((step) => step.sides[side].atM));
  // Of two in the middle, the wider counts: a gap only ever makes a tread narrower.
  const usualM = reachesM[Math.floor(reachesM.length / 2)] ?? own.atM;

  const stopsShort = own.isFace ? own.isWall && own.atM < usualM - CLUTTER_M : own.atM < usualM;
  const spreads = run[index].isLanding && own.atM > usualM + SAME_SIDE_M;
  return { atM: stopsShort || spreads ? usualM : own.atM, isSeen: !stopsShort || own.atM >= usualM - SAME_SIDE_M };
}

/** Adds `heightM`, `riseM`, `depthM`, `isLanding`, `startsFlight`, and `sides`: left and right `{ atM, isSeen }`. */
export function* measureTreads(surface, fittedSteps) {
  const steps = [];
  for (const fitted of fittedSteps) {
    const below = yield* levelAt(surface, fitted, fitted.lower, -1);
    const { heightM, depthM } = yield* levelAt(surface, fitted, fitted.upper, 1);
    const step = { ...fitted, heightM, depthM, riseM: heightM - below.heightM, depthBelowM: below.depthM };
    steps.push({ ...step, sides: [yield* sideOf(surface, step, -1), yield* sideOf(surface, step, 1)] });
  }
  const deepestM = deepestTreadOf(steps.map((step) => step.depthM));
  const marked = steps.map((step) => ({
    ...step,
    isLanding: step.depthM > deepestM,
    startsFlight: step.depthBelowM > deepestM,
  }));
  return straightRunsOf(marked).flatMap((run) =>
    run.map((step, index) => ({ ...step, sides: [0, 1].map((side) => settleSide(run, index, side)) })),
  );
}
