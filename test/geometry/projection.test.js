import { dotsPath, lineInView, placeInView } from "../../src/geometry/projection.js";

// A camera at the origin that looks along -z, and sees 90° each way.
const VIEW = { viewProjection: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, -1, 0, 0, -0.1, 0], width: 100, height: 100 };

test("a point up and to the right is drawn up and to the right", () => {
  expect(placeInView(VIEW, [1, 1, -2])).toEqual([75, 25]);
});

test("a point behind the camera is not drawn", () => {
  expect(dotsPath(VIEW, [[0, 0, 2]])).toBe("");
});

test("a line that passes to the right of the camera leaves the view on the right", () => {
  const [start, end] = lineInView(VIEW, [
    [1, 0, -2],
    [1, 0, 2],
  ]);

  expect(start).toEqual([75, 50]);
  expect(end[0]).toBeGreaterThan(100);
});

test("a ring that starts outside the view is still closed after the cut", () => {
  const places = lineInView(VIEW, [
    [9, 0, -1],
    [0, 0.5, -1],
    [0, -0.5, -1],
    [9, 0, -1],
  ]);

  expect(places.at(-1)).toEqual(places[0]);
});

test("a line with both ends outside the view is still drawn across it", () => {
  const [start, end] = lineInView(VIEW, [
    [-9, 0, -1],
    [9, 0, -1],
  ]);

  expect([start[0] < 0, end[0] > 100]).toEqual([true, true]);
});
