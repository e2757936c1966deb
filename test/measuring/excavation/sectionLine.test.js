import { ringContains } from "../../../src/geometry/polygon.js";
import { direction2 } from "../../../src/geometry/vector2.js";
import {
  sectionLineAcross,
  sectionPointsOfTaps,
  startingSectionPoints,
} from "../../../src/measuring/excavation/sectionLine.js";
import { NOTCHED, SLAB } from "./digs.js";

const near = (point) => point.map((value) => expect.closeTo(value));
const tap = (...taps) => sectionPointsOfTaps(taps, SLAB.layout);

test("the first section runs lengthwise through the middle of a slab", () => {
  const [start, end] = sectionLineAcross(startingSectionPoints(SLAB.layout), [SLAB.layout]);

  expect([start[1], end[1]]).toEqual(near([0, 0]));
});

test("the first section of a U starts inside it, and not in its notch", () => {
  const [middle] = startingSectionPoints(NOTCHED);

  expect(ringContains(NOTCHED, ...middle)).toBe(true);
});

test("two taps inside the dig give a section right across it", () => {
  const [start, end] = sectionLineAcross(tap([-0.5, 1], [0.5, 1]), [SLAB.layout]);

  expect(start[0]).toBeLessThan(-2);
  expect(end[0]).toBeGreaterThan(2);
});

test("taps 3° off a side give a section along it, from the first tap to the second", () => {
  expect(direction2(...tap([0.1, 2], [-0.1, -2]))).toEqual(near([0, -1]));
});

test("a diagonal section stays diagonal", () => {
  expect(direction2(...tap([-2, -1.5], [2, 1.5]))).toEqual(near([0.8, 0.6]));
});

test("a line that passes the layout by is refused", () => {
  expect(() => tap([-3, 2], [3, 2])).toThrow("excavation.section.misses");
});

test("a double tap is refused", () => {
  expect(() => tap([1, 1], [1, 1])).toThrow("excavation.section.tooClose");
});
