import { NO_SNAP_TARGETS, snapTo } from "../../../src/measuring/snapping/snapTo.js";

const CORNER = [1, 0, 0];
const TARGETS = { corners: [CORNER], seams: [[CORNER, [1, 1, 0]]] };

test("a point exactly 2 cm from a seam snaps square on to it", () => {
  expect(snapTo([1.02, 0.5, 0], TARGETS)).toEqual({ point: [1, 0.5, 0], snap: "seam" });
});

test("a point 21 mm from a seam stays", () => {
  expect(snapTo([1.021, 0.5, 0], TARGETS)).toEqual({ point: [1.021, 0.5, 0], snap: null });
});

test("a corner wins over a nearer seam", () => {
  expect(snapTo([1, 0.019, 0], TARGETS)).toEqual({ point: CORNER, snap: "corner" });
});

test("a seam does not go on beyond its end", () => {
  expect(snapTo([1, 1.03, 0], TARGETS).snap).toBeNull();
});

test("with no targets a point stays", () => {
  expect(snapTo([1, 2, 3], NO_SNAP_TARGETS)).toEqual({ point: [1, 2, 3], snap: null });
});
