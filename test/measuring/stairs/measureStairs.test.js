import { pointsOfWalk } from "../../../dev/scenes/depthFrames.js";
import { sofa } from "../../../dev/scenes/furniture.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { box, facing, ground, rectangle, transformShape } from "../../../dev/scenes/shapes.js";
import { stairs, STAIRS } from "../../../dev/scenes/stairs.js";
import { angleBetweenDeg } from "../../../src/geometry/angles.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { distance, UP } from "../../../src/geometry/vector3.js";
import { measureStairs } from "../../../src/measuring/stairs/measureStairs.js";
import { nosingOf } from "../../../src/measuring/stairs/stepAxes.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { withinMm } from "../../support/withinMm.js";

const WIDTH_M = 0.9;
const BOARD_M = 0.04;
const STEP = { riseM: 0.175, goingM: 0.25 };
const LANDING = { riseM: 0.175, goingM: null };
const FOUR_STEPS = [STEP, STEP, STEP, LANDING];
const PLACING = turnAndShift(2.1, [1, -1.4, 3]);

const level = (min, max, heightM) =>
  facing(
    UP,
    rectangle(min, max).map((corner) => fromPlan(corner, heightM)),
  );
const front = (bottomM, topM, z) =>
  facing(
    [0, 0, -1],
    rectangle([0, bottomM], [WIDTH_M, topM]).map((corner) => [...corner, z]),
  );
const FLOOR = level([-0.4, -0.8], [1.3, 0.6], 0);

/** The faces of a flight that climbs along +z from the origin. A landing is as deep as the flight is wide. */
function flight(steps, { nosingM = 0, isOpen = false } = {}) {
  let y = 0;
  let z = 0;
  return steps.flatMap(({ riseM, goingM }) => {
    const nosingZ = z;
    y += riseM;
    z += goingM ?? WIDTH_M;
    const board = [level([0, nosingZ], [WIDTH_M, z + nosingM], y), front(y - BOARD_M, y, nosingZ)];
    return isOpen ? board : [...board, front(y - riseM, y - BOARD_M, nosingZ + nosingM)];
  });
}

function measure(shape) {
  return finishJob(measureStairs(meshOfShape(transformShape(PLACING, shape), { edgeM: 0.03, noiseM: 0.002 })));
}

const sizesOf = (steps) =>
  steps.map(({ riseM, goingM }) => ({
    riseM: withinMm(3, riseM),
    goingM: goingM && withinMm(5, goingM),
    widthM: withinMm(12, WIDTH_M),
  }));

test("a walk up a stair with nosings gives every step", async () => {
  const { facets, walks } = stairs();
  const { steps } = finishJob(measureStairs(await pointsOfWalk(facets, walks.stairs)));

  expect(steps).toMatchObject(sizesOf([...new Array(STAIRS.stepCount - 1).fill(STAIRS), LANDING]));
});

test("each step keeps its own rise and going", () => {
  const uneven = [STEP, { riseM: 0.195, goingM: 0.25 }, { riseM: 0.17, goingM: 0.28 }, LANDING];

  expect(measure([FLOOR, ...flight(uneven)]).steps).toMatchObject(sizesOf(uneven));
});

test("175 on 250 is 35.0°, and the step on to a landing has no pitch", () => {
  const { steps } = measure([FLOOR, ...flight([STEP, LANDING])]);

  expect(steps.map((step) => step.pitchDeg)).toEqual([expect.closeTo(35, 0), null]);
});

test("a nosing lies where it was scanned, from left to right", () => {
  const [left, right] = nosingOf(measure([FLOOR, ...flight(FOUR_STEPS)]).steps[1]);

  expect(distance(left, transformPoint(PLACING, [WIDTH_M, 0.35, 0.25]))).toBeLessThan(0.01);
  expect(distance(right, transformPoint(PLACING, [0, 0.35, 0.25]))).toBeLessThan(0.01);
});

test("a landing halfway has no going, and the stair goes on above it", () => {
  const steps = [STEP, STEP, LANDING, STEP, LANDING];

  expect(measure([FLOOR, ...flight(steps)]).steps).toMatchObject(sizesOf(steps));
});

test("with open risers and treads that overlap, going runs from nosing to nosing", () => {
  const shape = [FLOOR, ...flight(FOUR_STEPS, { nosingM: 0.04, isOpen: true })];

  expect(measure(shape).steps).toMatchObject(sizesOf(FOUR_STEPS));
});

describe.each([
  ["quarter", 90, [WIDTH_M, 0.7, 0.75 + WIDTH_M], []],
  ["half", 180, [1.9, 0.7, 0.75], [level([WIDTH_M, 0.75], [1.9, 0.75 + WIDTH_M], 0.7)]],
])("a stair that makes a %s turn at a landing", (_, turnDeg, upperFoot, restOfLanding) => {
  const upperFlight = transformShape(turnAndShift((turnDeg * Math.PI) / 180, upperFoot), flight(FOUR_STEPS));
  const shape = [FLOOR, ...flight(FOUR_STEPS), ...restOfLanding, ...upperFlight];

  test("is measured in both flights", () => {
    expect(measure(shape).steps).toMatchObject(sizesOf([...FOUR_STEPS, ...FOUR_STEPS]));
  });

  test("keeps its turn", () => {
    const { steps } = measure(shape);

    expect(angleBetweenDeg(steps[0].direction, steps[7].direction)).toBeCloseTo(turnDeg, 0);
  });
});

test("a walled-in stair is as wide as the space between its walls", () => {
  const walls = [...box([-0.1, 0, -0.5], [0, 1.2, 1.6]), ...box([WIDTH_M, 0, -0.5], [1, 1.2, 1.6])];
  const { steps } = measure([FLOOR, ...flight(FOUR_STEPS), ...walls]);

  expect(steps.map((step) => step.widthM)).toEqual(new Array(4).fill(withinMm(2, WIDTH_M)));
});

test("the step on to a wide upper floor is as wide as the flight", () => {
  const besideStairwell = level([WIDTH_M, 0], [2, 1.65], 0.7);

  expect(measure([FLOOR, ...flight(FOUR_STEPS), besideStairwell]).steps).toMatchObject(sizesOf(FOUR_STEPS));
});

test("a mirror beside the stair does not widen it", () => {
  const reflection = [0, 1, 2].map((index) =>
    level([1.05, 0.25 * index], [1.6, 0.25 * (index + 1)], 0.175 * (index + 1)),
  );
  const { steps } = measure([FLOOR, ...flight(FOUR_STEPS), ...reflection]);

  expect(steps).toMatchObject(sizesOf(FOUR_STEPS));
});

test("a box on the top landing is not a step", () => {
  const parcel = box([0.3, 0.7, 1.1], [0.55, 0.88, 1.35]);

  expect(measure([FLOOR, ...flight(FOUR_STEPS), ...parcel]).steps).toHaveLength(4);
});

test.each([
  ["from floor to landing is whole", FOUR_STEPS, true],
  ["that stops on a tread is not whole", [STEP, STEP, STEP], false],
])("a scan %s", (_, steps, isWhole) => {
  expect(measure([FLOOR, ...flight(steps)]).isWhole).toBe(isWhole);
});

const slope = (heightAt) => ground({ min: [0, -1], max: [1.2, 3], cellM: 0.2, heightAt });

test.each([
  ["an empty floor", [FLOOR]],
  ["a bare wall", [FLOOR, front(0, 2, 0.6)]],
  ["a ramp with a landing halfway", slope((_, z) => 0.15 * (Math.min(1, Math.max(0, z)) + Math.max(0, z - 1.6)))],
  ["a steep ramp", slope((_, z) => 0.6 * Math.max(0, z))],
  ["a rack of shelves", [FLOOR, ...[0.2, 0.4, 0.6].map((heightM) => level([0, 0], [0.9, 0.3], heightM))]],
  ["a sofa", [FLOOR, ...sofa({ corner: [0, 0, 0], widthM: 1.8, depthM: 0.85, heightM: 0.8 })]],
])("%s is refused", (_, shape) => {
  expect(() => measure(shape)).toThrow("elementFinding.noStair");
});

test("a gap at the side of one of two treads narrows no step, and is pointed out", () => {
  const isSecondTread = ({ corners }) => corners.every(([, y]) => y === 2 * STEP.riseM);
  const rest = flight([STEP, STEP, LANDING]).filter((face) => !isSecondTread(face));
  const seenPart = level([0, 0.25], [0.6, 0.5], 2 * STEP.riseM);

  expect(measure([FLOOR, ...rest, seenPart]).steps).toMatchObject(
    [true, false, true].map((isWidthSeen) => ({ widthM: withinMm(15, WIDTH_M), isWidthSeen })),
  );
});
