import { doubtfulMarksOf, spansOf } from "../../../src/measuring/stakeout/comparison.js";
import { layoutsOf } from "../../../src/measuring/stakeout/layouts.js";
import { siteWith } from "./sites.js";

const SLAB = { lengthM: 4, widthM: 3, fromAM: 2, fromBM: 1 };

function valuesByName(field, site) {
  return Object.fromEntries(spansOf(layoutsOf(site)[0], site.referenceLines).map((span) => [span.name, span[field]]));
}

test("a rectangle is compared by its sides, its diagonals and its first corner's offsets", () => {
  const designed = valuesByName("designedM", siteWith("rect_offsets", SLAB));

  expect(designed).toEqual({
    "1–2": 4,
    "2–3": 3,
    "3–4": 4,
    "4–1": 3,
    "1–3": 5,
    "2–4": 5,
    "1–A": 2,
    "1–B": expect.closeTo(1),
  });
});

test("a row of posts on line A is compared by its bays and its whole length", () => {
  const site = siteWith("divide_line", { lineName: "A", lengthM: 6, bays: 2 });

  expect(valuesByName("designedM", site)).toEqual({ "1–2": 3, "2–3": 3, "1–3": 6 });
});

test("a side is as long as its two marks make it, and has no marked length with only one", () => {
  const site = siteWith("rect_offsets", SLAB, { marks: [{ markedPos: [1.01, 2] }, { markedPos: [4.995, 2] }] });

  expect(valuesByName("markedM", site)).toMatchObject({ "1–2": expect.closeTo(3.985, 6), "2–3": null });
});

test("a mark is in doubt when over 2 cm of drift was found after it, or none was looked for", () => {
  const marks = [0.02, 0.021, null].map((driftM) => ({ markedPos: [0, 0], driftM }));

  const doubts = doubtfulMarksOf(layoutsOf(siteWith("rect_offsets", SLAB, { marks }))[0]);

  expect(doubts).toMatchObject({ drifted: [{ number: 2 }], unchecked: [{ number: 3 }] });
});
