import { fitLevelTransform } from "../../../src/geometry/fits/levelFit.js";
import { transformDirection, transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { UP } from "../../../src/geometry/vector3.js";

const CORNERS = [
  [0, 0, 0],
  [4, 0, 0],
  [4, 0, 3],
  [0, 0, 3],
];

test("a turn about the vertical and a shift are found again", () => {
  const moved = CORNERS.map((corner) => transformPoint(turnAndShift(2.5, [7, -1, 3]), corner));

  const fit = fitLevelTransform(CORNERS, moved);

  expect(fit.turnRadians).toBeCloseTo(2.5, 9);
  expect(fit.rmsM).toBeCloseTo(0, 9);
});

test("one pair gives a shift and no turn", () => {
  const { transform } = fitLevelTransform([[1, 2, 3]], [[2, 2, 5]]);

  expect(transformPoint(transform, [10, 0, 0])).toEqual([11, 0, 2]);
});

test("a tilt between the lists is left as a residual, and up stays up", () => {
  const tilted = CORNERS.map(([x, , z]) => [x, 0.01 * x, z]);

  const fit = fitLevelTransform(CORNERS, tilted);

  expect(transformDirection(fit.transform, UP)).toEqual(UP);
  expect(fit.residualsM).toEqual(CORNERS.map(() => expect.closeTo(0.02, 9)));
});
