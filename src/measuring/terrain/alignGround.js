// Tapped common points are a centimetre or two off, and one centimetre over 100 m² is a cubic metre.
// So the fit is finished on the ground that did not change.
import { median } from "d3-array";
import { solveWeighted, spreadOf, trustIn } from "../../geometry/fits/robustFit.js";
import { cellAreaOf, heightAt, pointOfCell, seenCellsOf } from "../../geometry/heightGrid/heightGrid.js";
import { compose, transformPoint, translation, turnAndShift } from "../../geometry/transform.js";
import { distanceInPlan } from "../../geometry/vector2.js";
import { meanPoint, scale, subtract } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";

const MOST_PROBES = 1500;
const PROBES_PER_CHUNK = 500;
const ROUNDS = 8;

const TAP_ERROR_M = 0.02;

// Ground that differs by more than the taps can be off has changed.
const MOST_UNCHANGED_GAP_M = 0.05;

// A scan's errors are waves, not speckle: this much ground counts as one independent measurement.
const INDEPENDENT_AREA_M2 = 0.1;

const NEAR_COMMON_POINT_M = 0.75;
const LEAST_UNCHANGED_PROBES = 12;
const LEAST_NOISE_M = 0.002;

// Taken where no unchanged ground shows the real noise.
const USUAL_NOISE_M = 0.01;

/** How a point at `arm` from the pivot moves along x, y and z with each unknown: three shifts and a turn. */
const motionsOf = (arm) => [
  [1, 0, 0, arm[2]],
  [0, 1, 0, 0],
  [0, 0, 1, -arm[0]],
];

function groundEquation(point, earlier, pivot) {
  const x = point[0];
  const z = point[2];
  const stepM = earlier.cellM;
  const riseX = (heightAt(earlier, x + stepM, z) - heightAt(earlier, x - stepM, z)) / (2 * stepM);
  const riseZ = (heightAt(earlier, x, z + stepM) - heightAt(earlier, x, z - stepM)) / (2 * stepM);
  const terms = [-riseX, 1, -riseZ, riseZ * (x - pivot[0]) - riseX * (z - pivot[2])];
  return { terms, value: Number.isNaN(riseX + riseZ) ? NaN : heightAt(earlier, x, z) - point[1] };
}

/** An equation for each probe that lands on, or close to, the earlier ground. */
function* unchangedGroundEquations(probes, transform, earlier, pivot) {
  const equations = [];
  yield* inChunks(probes.length, PROBES_PER_CHUNK, (start, end) => {
    for (const probe of probes.slice(start, end)) {
      const equation = groundEquation(transformPoint(transform, probe), earlier, pivot);
      if (Math.abs(equation.value) < MOST_UNCHANGED_GAP_M) equations.push(equation);
    }
  });
  return equations;
}

function commonPointEquations(commonPoints, transform, pivot) {
  return commonPoints.flatMap(({ earlier, later }) => {
    const moved = transformPoint(transform, later);
    return motionsOf(subtract(moved, pivot)).map((terms, axis) => ({ terms, value: earlier[axis] - moved[axis] }));
  });
}

/** A first lift and noise. Ground beside the common points is the likeliest to be unchanged, so it is asked first. */
function* firstGuess(probes, commonPoints, transform, earlier, pivot) {
  const nearProbes = [];
  for (const { later } of commonPoints) {
    nearProbes.push(...probes.filter((probe) => distanceInPlan(probe, later) < NEAR_COMMON_POINT_M));
    yield;
  }
  for (const asked of [nearProbes, probes]) {
    const gapsM = (yield* unchangedGroundEquations(asked, transform, earlier, pivot)).map(({ value }) => value);
    if (gapsM.length < LEAST_UNCHANGED_PROBES) continue;
    const liftM = median(gapsM);
    return { liftM, noiseM: Math.max(LEAST_NOISE_M, spreadOf(gapsM.map((gapM) => gapM - liftM))) };
  }
  return null;
}

/**
 * Improves `roughTransform`, which carries the `later` ground onto the `earlier`. Gives `{ transform, noiseM, isRefined }`,
 * where `noiseM` is the standard deviation of the gap between them on unchanged ground.
 */
export function* alignGround({ earlier, later, commonPoints, roughTransform }) {
  const laterCells = yield* seenCellsOf(later);
  const probes = thinOut(laterCells, MOST_PROBES).map((cell) => pointOfCell(later, cell));
  const probeWorth = Math.min(1, (laterCells.length * cellAreaOf(later)) / probes.length / INDEPENDENT_AREA_M2);
  const pivot = meanPoint(commonPoints.map((pair) => pair.earlier));
  const guess = yield* firstGuess(probes, commonPoints, roughTransform, earlier, pivot);
  if (!guess) return { transform: roughTransform, noiseM: USUAL_NOISE_M, isRefined: false };

  let transform = compose(translation([0, guess.liftM, 0]), roughTransform);
  let { noiseM } = guess;
  for (let round = 0; round < ROUNDS; round++) {
    const onGround = yield* unchangedGroundEquations(probes, transform, earlier, pivot);
    const onPoints = commonPointEquations(commonPoints, transform, pivot);
    const weights = [
      ...onGround.map(({ value }) => (trustIn(value, noiseM) * probeWorth) / noiseM ** 2),
      ...onPoints.map(() => 1 / TAP_ERROR_M ** 2),
    ];
    const [x, y, z, turn] = solveWeighted([...onGround, ...onPoints], weights);
    const fromPivot = compose(translation(scale(pivot, -1)), transform);
    transform = compose(turnAndShift(turn, [pivot[0] + x, pivot[1] + y, pivot[2] + z]), fromPivot);
    yield;
    const trustedGapsM = onGround.map(({ value }) => value).filter((gapM) => trustIn(gapM, noiseM) > 0);
    noiseM = Math.max(LEAST_NOISE_M, spreadOf(trustedGapsM));
  }
  return { transform, noiseM, isRefined: true };
}
