// Fits the front edge of each step of a climb.
import { extent, greatest, median, range } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { boundaryOf } from "../../geometry/samples/boundary.js";
import { between, samplesThatAre } from "../../geometry/samples/slabs.js";
import { dot, medianPoint, moveAlong, normalize, scale, UP } from "../../geometry/vector3.js";
import { pairsAmong, splitIntoRuns } from "../../utils/lists.js";
import { rightOf } from "./stepAxes.js";

const STRIPS = 7;
const IN_LINE_M = 0.012;
// Walls, strings and newels stand at a nosing's ends.
const END_MARGIN_M = 0.05;
const SEARCH_REACH_M = 0.4;
// The upper part of a rise holds the nosing's face, even where a mesh rounds its edge.
const NOSING_SHARE_OF_RISE = 0.6;
const ABOVE_TREAD_M = 0.15;
// Nosings that differ by less than this are taken as parallel. Winders turn by 15° or more.
const PARALLEL_DEG = 7;

const areParallel = (step, other) => angleBetweenDeg(step.direction, other.direction) <= PARALLEL_DEG;

/** The stretch from left to right along which both of a step's levels are there. */
export function spanOf({ below, above, direction }) {
  const right = rightOf(direction);
  const [lower, upper] = [below, above].map((points) => extent(points, (point) => dot(point, right)));
  return [Math.max(lower[0], upper[0]), Math.min(lower[1], upper[1])];
}

/** Adds the samples that lie just under the height of the tread, and those just over it. */
function* withNearSamples(surface, samples, step) {
  const { heightM } = step.upper;
  const lowestM = heightM - NOSING_SHARE_OF_RISE * (heightM - step.lower.heightM);
  const near = yield* samplesThatAre(surface, samples, between(UP, lowestM, heightM + ABOVE_TREAD_M));
  return {
    ...step,
    under: yield* samplesThatAre(surface, near, between(UP, lowestM, heightM)),
    over: yield* samplesThatAre(surface, near, between(UP, heightM, Infinity)),
  };
}

/** Where the nosing lies along the step's direction, between two places along its width. */
function* frontOf(surface, { upper, under, above, direction }, leftM, rightM) {
  const contactM = median(above, (point) => dot(point, direction));
  const inStrip = between(rightOf(direction), leftM, rightM);
  const nearContact = between(direction, contactM - SEARCH_REACH_M, contactM + SEARCH_REACH_M);
  const tread = yield* samplesThatAre(surface, upper.members, inStrip, nearContact);
  const face = yield* samplesThatAre(surface, under, inStrip);
  const front = yield* boundaryOf(surface, scale(direction, -1), tread, face);
  return front && -front.atM;
}

/** The lines `{ alongM, frontM, slant }` through every two fronts. */
function linesThrough(fronts) {
  return pairsAmong(fronts).map(([left, right]) => ({
    ...left,
    slant: (right.frontM - left.frontM) / (right.alongM - left.alongM),
  }));
}

/** The slant of the line that most fronts lie on. A gap in the scan sets a front back, but never ahead. */
function slantOf(fronts) {
  const behindM = (line, front) => front.frontM - line.frontM - line.slant * (front.alongM - line.alongM);
  const onLine = (line) => fronts.filter((front) => Math.abs(behindM(line, front)) <= IN_LINE_M);
  const ahead = (line) => fronts.filter((front) => behindM(line, front) < -IN_LINE_M);
  const best = greatest(
    linesThrough(fronts),
    (line) => onLine(line).length - ahead(line).length - Math.abs(line.slant),
  );
  return best ? median(linesThrough(onLine(best)), (line) => line.slant) : 0;
}

function* squareToNosing(surface, step) {
  const [leftM, rightM] = spanOf(step);
  const stripM = (rightM - leftM - 2 * END_MARGIN_M) / STRIPS;
  const fronts = [];
  for (const strip of range(STRIPS)) {
    const alongM = leftM + END_MARGIN_M + strip * stripM;
    const frontM = yield* frontOf(surface, step, alongM, alongM + stripM);
    if (frontM !== null) fronts.push({ alongM, frontM });
  }
  return { ...step, direction: normalize(moveAlong(step.direction, rightOf(step.direction), -slantOf(fronts))) };
}

/** No stair has one skew step between two that are parallel: its nosing was badly seen. */
function withoutKink(step, index, steps) {
  const [below, above] = [steps[index - 1], steps[index + 1]];
  const isKink = below && above && areParallel(below, above) && !areParallel(below, step);
  return isKink ? { ...step, direction: below.direction } : step;
}

/** Splits steps into runs whose nosings are parallel. */
export const straightRunsOf = (steps) => splitIntoRuns(steps, areParallel);

function withSharedDirection(run) {
  const direction = normalize(medianPoint(run.map((step) => step.direction)));
  return run.map((step) => ({ ...step, direction }));
}

/** Gives each step its true `direction`, and `frontM`: where its nosing lies along that. */
export function* fitNosings(surface, samples, climb) {
  const squared = [];
  for (const [index, step] of climb.entries()) {
    // The floor runs round the first step, and under it if it is open, so their contact points nowhere.
    const { direction } = climb[Math.max(1, index)];
    const rough = yield* withNearSamples(surface, samples, { ...step, direction });
    squared.push(yield* squareToNosing(surface, yield* squareToNosing(surface, rough)));
  }

  const steps = [];
  for (const step of straightRunsOf(squared.map(withoutKink)).flatMap(withSharedDirection)) {
    const [leftM, rightM] = spanOf(step);
    steps.push({ ...step, frontM: yield* frontOf(surface, step, leftM + END_MARGIN_M, rightM - END_MARGIN_M) });
  }
  return steps;
}
