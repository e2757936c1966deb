import { planFrame } from "../../../src/exports/drawings/drawing.js";

const near = (point) => point.map((value) => expect.closeTo(value));

// Someone who looks along -z has +x on their right.
test("what lies ahead and to the right on the ground is up and to the right in a plan", () => {
  expect(planFrame()([1, -2])).toEqual(near([1, 2]));
});

test("a turned plan is not mirrored", () => {
  const toDrawing = planFrame([5, 5], [0, 1]);

  expect(toDrawing([7, 6])).toEqual(near([1, 2]));
});
