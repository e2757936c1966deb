import { boxFacing, headingOfFront } from "../../../src/measuring/furniture/front.js";

const ringAt = (y) => [
  [0, y, 1],
  [2, y, 1],
  [2, y, 0],
  [0, y, 0],
];
const FACING_Z = { corners: [...ringAt(0), ...ringAt(0.8)] };

test("a box keeps its front where the user stood before it", () => {
  expect(headingOfFront(boxFacing(FACING_Z, [5, 1.4, 2]))).toBeCloseTo(0);
});

test("a box turns round where the user stood behind it", () => {
  expect(headingOfFront(boxFacing(FACING_Z, [5, 1.4, -1]))).toBeCloseTo(Math.PI);
});
