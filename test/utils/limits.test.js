import { isAtMost, wholeUnitsFor } from "../../src/utils/limits.js";

test("an error of exactly 2 cm is within 2 cm", () => {
  expect(isAtMost(1.02 - 1, 0.02)).toBe(true);
});

test("an error of 2.01 cm is not", () => {
  expect(isAtMost(0.0201, 0.02)).toBe(false);
});

test("25 m³ bulked by 1.12 is four 7 m³ trucks", () => {
  expect(wholeUnitsFor(25 * 1.12, 7)).toBe(4);
});

test("50 m² plus 10 % is eleven 5 m² packs", () => {
  expect(wholeUnitsFor(50 * 1.1, 5)).toBe(11);
});

test("nothing takes no trucks", () => {
  expect(wholeUnitsFor(0, 7)).toBe(0);
});
