import { range, sum } from "d3-array";
import { boundsOfScan, faceCountOf } from "../../../src/geometry/mesh.js";
import { cross, dot, pointAt } from "../../../src/geometry/vector3.js";
import { sideProfileOf, stepMeshOf } from "../../../src/measuring/stairs/stepModel.js";
import { finishJob } from "../../../src/utils/jobs.js";

const TREAD = { riseM: 0.2, goingM: 0.25, widthM: 1, landingM: null };
const LANDING = { riseM: 0.2, goingM: null, widthM: 1, landingM: 1 };
// Two steps along +z, and after a quarter turn two along +x.
const STEPS = [
  { ...TREAD, middle: [0.5, 0.2, 0], direction: [0, 0, 1] },
  { ...LANDING, middle: [0.5, 0.4, 0.25], direction: [0, 0, 1] },
  { ...TREAD, middle: [1, 0.6, 0.75], direction: [1, 0, 0] },
  { ...LANDING, middle: [1.25, 0.8, 0.75], direction: [1, 0, 0] },
];

const close = (numbers) => numbers.map((number) => expect.closeTo(number, 5));
const boundsOf = (steps) => finishJob(boundsOfScan(stepMeshOf(steps)));

test("the model stands on the floor and turns with the stair", () => {
  expect(boundsOf(STEPS)).toEqual({ min: close([0, 0, 0]), max: close([1.65, 0.8, 1.25]) });
});

test("the model's blocks are closed, and face outwards", () => {
  const mesh = stepMeshOf(STEPS);
  const volumeM3 = sum(range(faceCountOf(mesh)), (face) => {
    const [a, b, c] = pointAt(mesh.faces, face).map((vertex) => pointAt(mesh.positions, vertex));
    return dot(a, cross(b, c)) / 6;
  });

  expect(volumeM3).toBeCloseTo(0.2 * (0.25 + 1 + 0.25 + 0.4), 5);
});

test("correcting the first step moves all that lies above it", () => {
  const corrected = [{ ...STEPS[0], riseM: 0.21, goingM: 0.3 }, ...STEPS.slice(1)];
  const { min, max } = boundsOf(corrected);

  expect([max[1] - min[1], max[2] - min[2]]).toEqual(close([0.81, 1.3]));
});

test("the side profile straightens the turn out", () => {
  expect(sideProfileOf(STEPS)[2]).toEqual({
    foot: close([1.25, 0.4]),
    nosing: close([1.25, 0.6]),
    back: close([1.5, 0.6]),
  });
});
