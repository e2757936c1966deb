// prettier-ignore
import { areaOf, crossesItself, edgesOf, perimeterOf, pointsAlongRing, ringContains } from "../../src/geometry/polygon.js";
import { distance2 } from "../../src/geometry/vector2.js";

const ELL = [
  [0, 0],
  [6, 0],
  [6, 3],
  [3, 3],
  [3, 6],
  [0, 6],
];

test("6 × 6 m less a 3 × 3 m corner is 27 m², whichever way round it runs", () => {
  expect([areaOf(ELL), areaOf([...ELL].reverse())]).toEqual([27, 27]);
});

test("an L is as far round as the square that it fits in", () => {
  expect(perimeterOf(ELL)).toBe(24);
});

test("a point in the notch of an L lies outside it", () => {
  expect(ringContains(ELL, 4, 4)).toBe(false);
});

test("a point in line with an edge of the notch lies inside", () => {
  expect(ringContains(ELL, 1, 3)).toBe(true);
});

test("an L does not cross itself", () => {
  expect(crossesItself(ELL)).toBe(false);
});

test("a bow tie crosses itself", () => {
  // prettier-ignore
  expect(crossesItself([[0, 0], [1, 1], [1, 0], [0, 1]])).toBe(true);
});

test("24 points round 24 m lie a metre apart", () => {
  const gapsM = edgesOf(pointsAlongRing(ELL, 24)).map((edge) => distance2(...edge));

  expect(gapsM).toEqual(new Array(24).fill(expect.closeTo(1)));
});
