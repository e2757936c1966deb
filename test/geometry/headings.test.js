import { toDegrees, toRadians } from "../../src/geometry/angles.js";
import { meanAngleOf } from "../../src/geometry/headings.js";

const meanDegOf = (anglesDeg, symmetry) => {
  const votes = anglesDeg.map((degrees) => ({ radians: toRadians(degrees), weight: 1 }));
  return toDegrees(meanAngleOf(votes, symmetry));
};

test("the mean of 350° and 20° is 5°", () => {
  expect(meanDegOf([350, 20], 1)).toBeCloseTo(5);
});

test("the walls of a room that is turned by 10° agree on it", () => {
  expect(meanDegOf([10, 100, 190, 280], 4)).toBeCloseTo(10);
});
