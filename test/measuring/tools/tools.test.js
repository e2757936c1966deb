import { takeoffOf } from "../../../src/measuring/tools/items.js";
import { TOOLS } from "../../../src/measuring/tools/tools.js";

const onFloor = (corners) => corners.map(([x, z]) => [x, 0, z]);
const ROOF = [
  [0, 0, 0],
  [2, 0, 0],
  [2, 3, 4],
  [0, 3, 4],
];

test("a chain's length is the sum of its stretches", () => {
  expect(
    TOOLS.distance.measure([
      [0, 0, 0],
      [3, 4, 0],
      [3, 4, 2],
    ]).value,
  ).toBeCloseTo(7);
});

test("a roof's surface area lies in its own plane", () => {
  expect(TOOLS.area_surface.measure(ROOF).value).toBeCloseTo(10);
});

test("a roof's plan area is seen from above", () => {
  expect(TOOLS.area_surface.measure(ROOF).extras.area_plan).toBeCloseTo(8);
});

test("a perimeter includes the closing side", () => {
  expect(TOOLS.area_surface.measure(ROOF).extras.perimeter).toBeCloseTo(14);
});

test("an L's area leaves out its notch", () => {
  const ell = onFloor([
    [0, 0],
    [6, 0],
    [6, 3],
    [3, 3],
    [3, 6],
    [0, 6],
  ]);

  expect(TOOLS.area_surface.measure(ell).value).toBeCloseTo(27);
});

test("an outline that crosses itself is refused", () => {
  const bowTie = onFloor([
    [0, 0],
    [2, 0],
    [0, 2],
    [2, 2],
  ]);

  expect(() => TOOLS.area_surface.measure(bowTie)).toThrow("measure.outlineCrosses");
});

test("a corner whose side crosses an earlier side is refused at once", () => {
  expect(() =>
    TOOLS.area_surface.check(
      onFloor([
        [0, 0],
        [2, 2],
        [2, 0],
        [0, 2],
      ]),
    ),
  ).toThrow("measure.outlineCrosses");
});

test("a half-drawn outline may have a closing side that crosses", () => {
  expect(() =>
    TOOLS.area_surface.check(
      onFloor([
        [6, 0],
        [6, 3],
        [3, 3],
        [3, 6],
      ]),
    ),
  ).not.toThrow();
});

test("three points on a tilted rim give its diameter", () => {
  const rim = [
    [1.5, 0, 0],
    [0, 0.9, 1.2],
    [-1.5, 0, 0],
  ];

  expect(TOOLS.circle.measure(rim).value).toBeCloseTo(3);
});

test("two points 2 cm apart and a third a metre off are refused as a circle", () => {
  // prettier-ignore
  const points = onFloor([[0, 0], [0.014, 0.014], [1, 0]]);

  expect(() => TOOLS.circle.measure(points)).toThrow("measure.circleInLine");
});

test.each([0, 0.005])("three points within %d m of a line are refused as a circle", (bowM) => {
  expect(() =>
    TOOLS.circle.measure(
      onFloor([
        [0, 0],
        [0.5, bowM],
        [1, 0],
      ]),
    ),
  ).toThrow("measure.circleInLine");
});

test("a rise of 1 in 10 is 5.71° and 10 %", () => {
  const slope = TOOLS.slope.measure([
    [0, 1, 0],
    [6, 0, 8],
  ]);

  expect(slope).toMatchObject({ value: expect.closeTo(5.71), extras: { grade: expect.closeTo(10) } });
});

test("an angle is taken at its second point", () => {
  expect(
    TOOLS.angle.measure([
      [1, 0, 0],
      [0, 0, 0],
      [1, 1, 0],
    ]).value,
  ).toBeCloseTo(45);
});

test("a takeoff counts each category, and adds up the pipes", () => {
  const markers = [{ category: "pipe", lengthM: 2 }, { category: "socket" }, { category: "pipe", lengthM: 1.5 }];

  expect(takeoffOf(markers)).toEqual([
    { category: "socket", count: 1, lengthM: null },
    { category: "pipe", count: 2, lengthM: 3.5 },
  ]);
});
