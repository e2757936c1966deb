import { range } from "d3-array";
import * as fc from "fast-check";
import { pairsAmong, splitIntoRuns, thinOut } from "../../src/utils/lists.js";

test("thinning keeps as many different items as were asked for, or all that there are", () => {
  const size = fc.integer({ min: 1, max: 300 });
  const property = fc.property(size, size, (length, count) => {
    const kept = thinOut(range(length), count).filter(Number.isInteger);

    expect(new Set(kept).size).toBe(Math.min(length, count));
  });
  fc.assert(property, { seed: 1 });
});

test("thinning a grid to one cell a row does not follow a column", () => {
  const columns = thinOut(range(100 * 100), 100).map((cell) => cell % 100);

  expect(new Set(columns).size).toBeGreaterThan(50);
});

test("three items make three pairs", () => {
  expect(pairsAmong(["a", "b", "c"]).map((pair) => pair.join(""))).toEqual(["ab", "ac", "bc"]);
});

test("a run ends at the first item that is too far from its start", () => {
  expect(splitIntoRuns([1, 2, 3, 4], (first, item) => item - first <= 2)).toEqual([[1, 2, 3], [4]]);
});
