import { max, range } from "d3-array";
import { line } from "../../../src/exports/drawings/drawing.js";
import { writeDxf } from "../../../src/exports/drawings/dxf/writeDxf.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { objectsOfDxf, pointsOfEntity } from "../../support/drawings.js";
import { drawingOf, imperial, metric, slab } from "./samples.js";

const dxfOf = (drawing, format = metric, rowsBelow) => finishJob(writeDxf(drawing, format, rowsBelow));
const entitiesOfType = (dxf, type) => objectsOfDxf(dxf).filter((entity) => entity.type === type);
const headerValue = (dxf, name) => dxf.split(`${name}\r\n`)[1].split("\r\n")[1];
const written = (name) => entitiesOfType(dxfOf(slab({ name })), "TEXT")[0][1][0];

test("a metric file is in millimetres, and says so", () => {
  const dxf = dxfOf(slab());

  expect(pointsOfEntity(entitiesOfType(dxf, "LWPOLYLINE")[0])).toContainEqual([4000, 3000]);
  expect([headerValue(dxf, "$INSUNITS"), headerValue(dxf, "$MEASUREMENT")]).toEqual(["4", "1"]);
});

test("an imperial file is in inches, and says so", () => {
  const dxf = dxfOf(slab({ widthM: 3.048, depthM: 2.54 }), imperial);

  expect(pointsOfEntity(entitiesOfType(dxf, "LWPOLYLINE")[0])).toContainEqual([120, 100]);
  expect([headerValue(dxf, "$INSUNITS"), headerValue(dxf, "$MEASUREMENT")]).toEqual(["1", "0"]);
});

test("a dimension is one that CAD can measure", () => {
  expect(entitiesOfType(dxfOf(slab()), "DIMENSION")).toMatchObject([{ 13: ["4000"], 14: ["0"], 42: ["4000"] }]);
});

test("every object has a handle of its own, below the header's next free one", () => {
  const dxf = dxfOf(slab(), metric, [[slab()]]);

  const handles = ["TABLES", "BLOCKS", "ENTITIES", "OBJECTS"]
    .flatMap((section) => objectsOfDxf(dxf, section))
    .flatMap((object) => object[5] ?? object[105] ?? [])
    .map((handle) => parseInt(handle, 16));

  expect(new Set(handles).size).toBe(handles.length);
  expect(max(handles)).toBeLessThan(parseInt(headerValue(dxf, "$HANDSEED"), 16));
});

test("further drawings lie side by side below the main one", () => {
  const dxf = dxfOf(slab(), metric, [[slab(), slab()]]);

  const [, first, second] = entitiesOfType(dxf, "LWPOLYLINE").map(pointsOfEntity);

  expect(first[2][1]).toBeLessThan(0);
  expect(second[0][0]).toBeGreaterThan(first[2][0]);
  expect(second[0][1]).toBe(first[0][1]);
});

test("a long contour keeps every vertex", () => {
  const contour = line(range(1234).map((index) => [index, index % 2]));

  const [polyline] = entitiesOfType(dxfOf(drawingOf([contour])), "LWPOLYLINE");

  expect(pointsOfEntity(polyline)).toHaveLength(1234);
});

test.each(["Kök Кухня", "50 % {done}", "A\\B", `=1+1 "x" <y>`])("%s is written as it is", (name) => {
  expect(written(name)).toBe(name);
});

test("eighths are spelt out", () => {
  expect(written(`3' 3⅜" and ½"`)).toBe(`3' 3 3/8" and 1/2"`);
});

test("a line break in a name cannot start a tag", () => {
  expect(written("Hall\r\n0\r\nEOF")).toBe("Hall  0  EOF");
});

test.each(["%%d", "%%u", "%<", "\\U+0041", "\\P"])("the control code %s reads the same but is no code", (code) => {
  expect(written(code)).not.toContain(code);
  expect(written(code).replace(/\u200B/g, "")).toBe(code);
});

test("a caret is escaped as DXF asks", () => {
  expect(written("^J")).toBe("^ J");
});
