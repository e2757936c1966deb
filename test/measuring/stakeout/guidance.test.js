import { isOnTarget, wayTo } from "../../../src/measuring/stakeout/guidance.js";

const NORTH = [0, -1];

test("an error of exactly 2 cm is green", () => {
  expect(isOnTarget(wayTo([1.02, 0], [1, 0], NORTH).distanceM)).toBe(true);
});

test("an error of 21 mm is not green", () => {
  expect(isOnTarget(0.021)).toBe(false);
});

test("facing north, a target to the north-east is ahead and to the right", () => {
  expect(wayTo([3, -4], [0, 0], NORTH)).toMatchObject({ forwardM: 4, rightM: 3, distanceM: 5 });
});

test("a target behind and to the left has a bearing of −135°", () => {
  expect(wayTo([-1, 1], [0, 0], NORTH).bearingDeg).toBeCloseTo(-135);
});
