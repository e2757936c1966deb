import { areaOf } from "../../../src/geometry/polygon.js";
import { closingSideAfter } from "../../../src/measuring/stakeout/outline.js";
import { design, expectPlaces, refusal } from "./sites.js";

const sidesOf = (lengthsM, anglesDeg) =>
  lengthsM.map((lengthM, index) => ({ lengthM, angleDeg: anglesDeg[index - 1] }));
const outline = (lengthsM, anglesDeg) => design("outline", { sides: sidesOf(lengthsM, anglesDeg) });

test("an L has 270° in its notch", () => {
  const { points } = outline([6, 3, 3, 3, 3, 6], [90, 90, 270, 90, 90]);

  expectPlaces([points[3]], [[3, 3]]);
  expect(areaOf(points)).toBeCloseTo(27);
});

test.each([0.009, 0.01])("an outline that misses closing by %d m is taken", (gapM) => {
  expect(outline([4, 3, 4, 3 + gapM], [90, 90, 90])).toMatchObject({ problem: null, points: { length: 4 } });
});

test("an outline that misses closing by 11 mm is refused, with the amount", () => {
  const { problem } = outline([4, 3, 4, 2.989], [90, 90, 90]);

  expect(problem).toMatchObject({ key: refusal("notClosed"), values: { gap: { value: expect.closeTo(0.011, 6) } } });
});

test("an outline that closes but crosses itself is refused", () => {
  const { problem } = outline([3, 3 * Math.SQRT2, 3, 3 * Math.SQRT2], [45, 315, 315]);

  expect(problem.key).toBe(refusal("crossesItself"));
});

test("outside angles are refused, since they would put the outline across line A", () => {
  expect(outline([4, 3, 4, 3], [270, 270, 270]).problem.key).toBe(refusal("outsideAngles"));
});

test("sides of 4 and 3 m at a right angle are closed by 5 m at 53.13°", () => {
  expect(closingSideAfter(sidesOf([4, 3], [90]))).toEqual({
    lengthM: expect.closeTo(5),
    angleDeg: expect.closeTo(53.13),
  });
});
