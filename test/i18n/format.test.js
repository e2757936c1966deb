import { createFormat } from "../../src/i18n/format.js";
import { amount } from "../../src/utils/units.js";

const formatOf = (language, unitSystem = "metric") => createFormat({ language, unitSystem });
const withPlainSpaces = (text) => text.replace(/\s/g, " ");

test.each([
  ["length", 1, "3' 3⅜\""],
  ["length", 1.2185, "4' 0\""],
  ["length", 0.0095, '⅜"'],
  ["length", -0.0001, '0"'],
  ["joinery", 0.175, '6⅞"'],
  ["area", 20, "215.3 ft²"],
  ["volume", 10, "13.08 yd³"],
  ["liquid", 3.785411784, "1.00 gal"],
])("imperial shows the %s %d as %s", (quantity, value, text) => {
  expect(withPlainSpaces(formatOf("en", "imperial").show(quantity, value))).toBe(text);
});

test.each([
  ["en", "1.25 m"],
  ["sv", "1,25 m"],
  ["ru", "1,25 м"],
])("%s writes %s", (language, text) => {
  expect(withPlainSpaces(formatOf(language).show("length", 1.25))).toBe(text);
});

test("joinery is shown in millimetres", () => {
  expect(withPlainSpaces(formatOf("en").show("joinery", 0.9004))).toBe("900 mm");
});

test("nothing shows -0", () => {
  const { show, plain } = formatOf("en");

  expect([withPlainSpaces(show("volume", -0.0001)), plain("volume", -0.0001)]).toEqual(["0.00 m³", "0"]);
});

test("a missing value shows a dash, and no number", () => {
  expect(formatOf("en").show("length", null)).toBe("–");
});

test.each([
  [1, "1 замер"],
  [3, "3 замера"],
  [5, "5 замеров"],
  [11, "11 замеров"],
  [21, "21 замер"],
  [0, "0 замеров"],
])("Russian counts %d as %s", (count, text) => {
  expect(formatOf("ru").t("projects.captureCount", { count })).toBe(text);
});

test.each([
  ["en", "7 Mar 2027"],
  ["sv", "7 mars 2027"],
  ["ru", "7 мар. 2027 г."],
])("%s dates read %s", (language, text) => {
  expect(formatOf(language).date("2027-03-07T12:00:00")).toBe(text);
});

test("an amount in a message is in the user's units", () => {
  const { t } = formatOf("en", "imperial");

  expect(t("typing.mustBeAtMost", { limit: amount("length", 1) })).toBe("Must be at most 3'\u00A03⅜\".");
});

test("a name in a message stays as it was typed", () => {
  expect(formatOf("en").t("common.deleteNamed", { name: "%{name} $& {{x}}" })).toBe("Delete “%{name} $& {{x}}”?");
});
