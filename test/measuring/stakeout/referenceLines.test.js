import { deviation, range } from "d3-array";
import { seededRandom } from "../../../dev/seededRandom.js";
import { angleOfLinesDeg, linesThrough, offsetFrom } from "../../../src/measuring/stakeout/referenceLines.js";
import { kerbPlaces, kerbs, linesAt, pinAt, refusal } from "./sites.js";

test("pins exactly 1 m apart make a line", () => {
  expect(linesAt(kerbPlaces(90, [0.4, 1.4]))).toHaveLength(2);
});

test("pins 0.99 m apart are refused", () => {
  expect(() => linesAt(kerbPlaces(90, [1, 5], [1, 1.99]))).toThrow(refusal("pinsTooClose"));
});

test.each([0, 20, 160, 180, -20])("lines at %d° are refused as nearly parallel", (angleDeg) => {
  expect(() => kerbs(angleDeg)).toThrow(refusal("nearlyParallel"));
});

test.each([21, 88, 159])("lines at %d° are taken, and show that angle", (angleDeg) => {
  expect(angleOfLinesDeg(kerbs(angleDeg))).toBeCloseTo(angleDeg);
});

test("kerbs at 88° show 88° also when one is pinned towards the corner", () => {
  expect(angleOfLinesDeg(linesAt(kerbPlaces(88, [5, 1])))).toBeCloseTo(88);
});

test.each([
  [1, 8],
  [3, 2],
])("from pins %d m apart, a pin's error has grown about %d times at 6 m", (gapM, times) => {
  const { noise } = seededRandom(1);
  const errorsM = range(2000).map(() => {
    const [line] = linesThrough([0, gapM].map((x) => pinAt([x, noise(0.005)])));
    return offsetFrom(line, [6, 0]);
  });

  expect(Math.round(deviation(errorsM) / 0.005)).toBe(times);
});
