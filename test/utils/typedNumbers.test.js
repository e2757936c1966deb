import * as fc from "fast-check";
import { createFormat } from "../../src/i18n/format.js";
import { readTyped } from "../../src/utils/typedNumbers.js";

const LENGTH = { quantity: "length" };
const SIZE = { quantity: "length", above: 0, most: 100 };

const problemOf = (...args) => readTyped(...args).problem?.key;

test.each([
  ["3,5", 3.5],
  ["3.5", 3.5],
  [".5", 0.5],
  [",5", 0.5],
  ["3,", 3],
  ["  3,5 ", 3.5],
  ["350 cm", 3.5],
  ["3500mm", 3.5],
  ["3 500 mm", 3.5],
  ["3\u00A0500 мм", 3.5],
  ["3,5 м", 3.5],
  ["3,5 M.", 3.5],
  ["1,200", 1.2],
  ["2 ft", 0.6096],
])("metric takes %j as %d m", (text, metres) => {
  expect(readTyped(text, LENGTH, "metric").value).toBeCloseTo(metres, 9);
});

test.each([
  ["11.5", 3.5052],
  ["11,5", 3.5052],
  ["11' 5 3/4\"", 3.49885],
  ["11'-5¾\"", 3.49885],
  ["11' 5-3/4", 3.49885],
  ["11 ft 6 in", 3.5052],
  ["11 ft. 6 in.", 3.5052],
  ["11’ 6”", 3.5052],
  ["11‘6“", 3.5052],
  ["11'6''", 3.5052],
  ["11'6", 3.5052],
  ["11' .5\"", 3.3655],
  ["11'", 3.3528],
  ['138"', 3.5052],
  ['3/4"', 0.01905],
  ["3.5 m", 3.5],
])("imperial takes %j as %d m", (text, metres) => {
  expect(readTyped(text, LENGTH, "imperial").value).toBeCloseTo(metres, 9);
});

test.each([
  ["1,2,3", "twoDecimalSigns"],
  ["3x", "unknownUnit"],
  ["1e3", "exponent"],
  ["three", "notANumber"],
  ["-", "notANumber"],
  ["", "empty"],
  ["11 6", "twoNumbers"],
  ["11-6", "twoNumbers"],
  ["5 3/4", "feetOrInches"],
  ['53/4"', "badFraction"],
  ['1/0"', "badFraction"],
  ["3' 14\"", "tooManyInches"],
  ["1,200 mm", "thousandsOrDecimals"],
])("%j gets a message that names the cause: %s", (text, cause) => {
  expect(problemOf(text, LENGTH, "imperial")).toBe(`typing.${cause}`);
});

test("a bare number in a joinery field is millimetres", () => {
  expect(readTyped("900", { quantity: "joinery" }, "metric").value).toBeCloseTo(0.9, 9);
});

test("a bare volume in imperial is cubic yards", () => {
  expect(readTyped("1", { quantity: "volume" }, "imperial").value).toBeCloseTo(0.764555, 6);
});

test.each([
  ["0", "mustBeAbove"],
  ["-2", "mustBeAbove"],
  ["100,001", "mustBeAtMost"],
])("a size of %s is refused", (text, cause) => {
  expect(problemOf(text, SIZE, "metric")).toBe(`typing.${cause}`);
});

test("a size exactly on its limit is taken", () => {
  expect(readTyped("10000 cm", SIZE, "metric")).toEqual({ value: 100 });
});

test("an optional field that is empty has its stated value", () => {
  expect(readTyped(" ", { ...LENGTH, whenEmpty: 0 }, "metric")).toEqual({ value: 0 });
});

test("a count must be whole", () => {
  expect(problemOf("2.5", { quantity: "count" }, "metric")).toBe("typing.wholeNumber");
});

test("any length that the app shows in feet and inches can be typed back to within a sixteenth", () => {
  const { show } = createFormat({ language: "en", unitSystem: "imperial" });
  const typedBack = fc.property(fc.integer({ min: 0, max: 100_000 }), (millimetres) => {
    const { value } = readTyped(show("length", millimetres / 1000), LENGTH, "imperial");
    expect(Math.abs(1000 * value - millimetres)).toBeLessThan(1.59);
  });
  fc.assert(typedBack, { seed: 1 });
});

test("any text gives either a finite value or a problem", () => {
  const characters = fc.constantFrom(..."0123456789.,'\" /-¾emft");
  const isAnswered = fc.property(fc.string({ unit: characters }), (text) => {
    const { value, problem } = readTyped(text, LENGTH, "imperial");
    expect(Number.isFinite(value)).toBe(!problem);
  });
  fc.assert(isAnswered, { seed: 1, numRuns: 2000 });
});
