import { keyOfCell, NEARBY_CELLS } from "../../src/geometry/cellKeys.js";

test("places in one cell share its key", () => {
  expect(keyOfCell(-0.1, 2.9, -7.5)).toBe(keyOfCell(-1, 2, -8));
});

test("places just to each side of zero are in different cells", () => {
  expect(keyOfCell(-0.1, 0, 0)).not.toBe(keyOfCell(0.1, 0, 0));
});

test("the cell across a corner is a nearby one", () => {
  expect(NEARBY_CELLS.map((step) => keyOfCell(0, 5, -3) + step)).toContain(keyOfCell(-1, 6, -4));
});
