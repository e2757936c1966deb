import { fieldsAfterTaping, rulesOfStep } from "../../src/measuring/tapedSizes.js";

const SCANNED = { widthM: 0.903, heightM: 2.1, scanned: {} };
const TAPED = { widthM: 0.9, heightM: 2.1, scanned: { widthM: 0.903 } };

test("a taped size keeps the scanned one, and an untouched size is not marked", () => {
  expect(fieldsAfterTaping(SCANNED, { widthM: 0.9, heightM: 2.1 })).toEqual(TAPED);
});

test("a size taped twice still keeps what was scanned", () => {
  expect(fieldsAfterTaping(TAPED, { widthM: 0.91 }).scanned).toEqual({ widthM: 0.903 });
});

test("an emptied size is the scanned one again", () => {
  expect(fieldsAfterTaping(TAPED, { widthM: null })).toEqual({ widthM: 0.903, scanned: {} });
});

test("a step that ends on a landing takes no going", () => {
  expect(Object.keys(rulesOfStep({ goingM: null }))).toEqual(["riseM", "widthM"]);
});
