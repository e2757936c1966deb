import { writeCsv } from "../../src/exports/csv.js";
import { createFormat } from "../../src/i18n/format.js";
import { amount } from "../../src/utils/units.js";

const WALLS = { columns: [{ heading: "Name" }, { heading: "Length", quantity: "length" }], rows: [["North", 4.125]] };

function csvOf(table, language = "en", unitSystem = "metric") {
  return writeCsv([{ title: "Walls", table }], createFormat({ language, unitSystem }));
}

const rowNamed = (name) => csvOf({ ...WALLS, rows: [[name, 1]] }).split("\r\n")[2];

test("English has a byte-order mark, commas, decimal dots and the unit in the heading", () => {
  expect(csvOf(WALLS)).toBe("\uFEFFWalls\r\nName,Length (m)\r\nNorth,4.125\r\n");
});

test.each(["sv", "ru"])("%s has semicolons and decimal commas", (language) => {
  expect(csvOf(WALLS, language)).toContain("North;4,125");
});

test("imperial lengths are plain numbers of feet", () => {
  expect(csvOf(WALLS, "en", "imperial")).toContain("Length (ft)\r\nNorth,13.533");
});

test("values of different quantities get a column for their unit", () => {
  const table = { columns: [{ heading: "Value" }], rows: [[amount("area", 2)], [amount("joinery", 0.9)]] };

  expect(csvOf(table)).toContain("Value,Unit\r\n2,m²\r\n900,mm");
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", " =1"])("the name %j is not a formula", (name) => {
  expect(rowNamed(name)).toBe(`'${name},1`);
});

test("a negative value stays a number", () => {
  expect(csvOf({ ...WALLS, rows: [["Pit", -2]] })).toContain("Pit,-2");
});

test("quotes, separators and line breaks stay inside their cell", () => {
  expect(rowNamed('6" pipe, long;\n=cold')).toBe('"6"" pipe, long;\n=cold",1');
});
