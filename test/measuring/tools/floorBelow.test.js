import { cross, range } from "d3-array";
import { FACE_CLASS } from "../../../src/geometry/mesh.js";
import { floorBelow } from "../../../src/measuring/tools/floorBelow.js";
import { finishJob } from "../../../src/utils/jobs.js";

const SPACING_M = 0.05;

/** The floor found under [0, heightM, 0], among level strips `{ y, fromX, toX, label }` that are 2 m wide. */
function floorAmong(strips, heightM = 2) {
  const samples = strips.flatMap(({ y, fromX = -1, toX = 1, label = "none" }) =>
    cross(range(fromX, toX, SPACING_M), range(-1, 1, SPACING_M), (x, z) => ({ position: [x, y, z], label })),
  );
  const surface = {
    count: samples.length,
    positions: samples.flatMap((sample) => sample.position),
    normals: samples.flatMap(() => [0, 1, 0]),
    weights: samples.map(() => SPACING_M ** 2),
    classes: samples.map((sample) => FACE_CLASS[sample.label]),
  };
  return finishJob(floorBelow([0, heightM, 0], surface));
}

test("a worktop with no label is not the floor", () => {
  expect(
    floorAmong([
      { y: 0.9, toX: 0.6 },
      { y: 0, fromX: 0.6, toX: 2 },
    ]),
  ).toBeCloseTo(0);
});

test("a table alone gives no floor", () => {
  expect(floorAmong([{ y: 0.7, label: "table" }])).toBeNull();
});

test("on a split level the floor is the one under the point", () => {
  const strips = [
    { y: 0.5, label: "floor" },
    { y: 0, fromX: 1, toX: 2, label: "floor" },
  ];

  expect(floorAmong(strips)).toBeCloseTo(0.5);
});

test("upstairs, the floor is the upper one", () => {
  expect(
    floorAmong(
      [
        { y: 0, label: "floor" },
        { y: 2.7, label: "floor" },
      ],
      3.5,
    ),
  ).toBeCloseTo(2.7);
});

test("downstairs, the floor above does not count", () => {
  expect(
    floorAmong([
      { y: 0, label: "floor" },
      { y: 2.7, label: "floor" },
    ]),
  ).toBeCloseTo(0);
});

test("with nothing scanned there is no floor", () => {
  expect(floorAmong([])).toBeNull();
});
