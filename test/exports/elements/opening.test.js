import { writeCsv } from "../../../src/exports/csv.js";
import { writeDxf } from "../../../src/exports/drawings/dxf/writeDxf.js";
import { openingSection, openingShapes } from "../../../src/exports/elements/opening.js";
import { openingDrawing } from "../../../src/exports/elements/openingDrawing.js";
import { createFormat } from "../../../src/i18n/format.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { objectsOfDxf, pointsOfEntity } from "../../support/drawings.js";

const METRIC = createFormat({ language: "en", unitSystem: "metric" });

const WINDOW = {
  kind: "window",
  widthM: 1.2,
  heightM: 1.1,
  sillM: 0.9,
  revealM: 0.15,
  corners: [
    [0, 0.9, 0],
    [1.2, 0.9, 0],
    [1.2, 2, 0],
    [0, 2, 0],
  ],
  normal: [0, 0, 1],
  scanned: {},
};

const csvOf = (opening) => writeCsv([openingSection(opening, METRIC)], METRIC);

function dimensionsOf(opening) {
  const items = openingDrawing(opening, METRIC).layers.flatMap((layer) => layer.items);
  return items.filter(({ type }) => type === "dimension").map(({ text }) => text.replace(/\smm/, ""));
}

test("the DXF has a window at true size, at its height over the floor", () => {
  const dxf = finishJob(writeDxf(openingDrawing(WINDOW, METRIC), METRIC));

  expect(pointsOfEntity(objectsOfDxf(dxf).find(({ layer }) => layer === "OPENING"))).toEqual([
    [0, 900],
    [1200, 900],
    [1200, 2000],
    [0, 2000],
  ]);
});

test("the sketch has no dimension for a size that was not seen", () => {
  expect(dimensionsOf({ ...WINDOW, sillM: null, revealM: null })).toEqual(["1100", "1200"]);
});

test("the sketch has a star at the taped size, and only there", () => {
  const taped = { ...WINDOW, widthM: 1.185, scanned: { widthM: 1.2 } };

  expect(dimensionsOf(taped)).toEqual(["1100", "900", "1185*", "150"]);
});

test("the camera's picture has no label for a size that was not seen", () => {
  const labels = openingShapes({ ...WINDOW, sillM: null }, METRIC).flatMap((shape) => shape.labels ?? []);

  expect(labels.map(({ text }) => text.split(" ")[0])).toEqual(["W", "H", "Reveal"]);
});

test("the table says how to scan a size that was not seen, and has no number for it", () => {
  expect(csvOf({ ...WINDOW, revealM: null })).toContain('Reveal depth,,"Not seen. Scan into the reveal');
});

test("a door has a threshold in place of a sill", () => {
  expect(csvOf({ ...WINDOW, kind: "door", sillM: 0.02 })).toContain("Threshold height,20,");
});
