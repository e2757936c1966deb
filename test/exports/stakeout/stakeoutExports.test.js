import { writeCsv } from "../../../src/exports/csv.js";
import { writeDxf } from "../../../src/exports/drawings/dxf/writeDxf.js";
import { drawingOfRecord } from "../../../src/exports/stakeout/siteDrawing.js";
import { stakeoutSections } from "../../../src/exports/stakeout/stakeoutSections.js";
import { createFormat } from "../../../src/i18n/format.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { expectPlaces, kerbPlaces, linesAt, siteWith } from "../../measuring/stakeout/sites.js";
import { objectsOfDxf, pointsOfEntity } from "../../support/drawings.js";

const SLAB = { lengthM: 4, widthM: 3, fromAM: 2, fromBM: 1 };
const MARKS = [
  { markedPos: [1.01, 2], errorM: 0.01, driftM: 0.06 },
  { markedPos: [5, 2], errorM: 0 },
];

const formatIn = (language) => createFormat({ language, unitSystem: "metric" });
const staked = siteWith("rect_offsets", SLAB, { marks: MARKS, tapedM: { "1–2": 4.025 } });
const csvIn = (language) => writeCsv(stakeoutSections(staked, formatIn(language)), formatIn(language));

function slabInDxf(site) {
  const dxf = finishJob(writeDxf(drawingOfRecord(site, formatIn("en")), formatIn("en")));
  return pointsOfEntity(objectsOfDxf(dxf).find((entity) => entity.layer === "LAYOUT"));
}

// Seen from above with B's kerb running up the page, A's runs to the left.
const SLAB_FROM_ABOVE_MM = [
  [-1000, 2000],
  [-5000, 2000],
  [-5000, 5000],
  [-1000, 5000],
];

test("the DXF has the layout at true size, from the lines' crossing, and not mirrored", () => {
  expectPlaces(slabInDxf(staked), SLAB_FROM_ABOVE_MM, 0.01);
});

test("the DXF is the same whichever way round the lines were pinned", () => {
  const lines = linesAt(kerbPlaces(90, [5, 1], [5, 1]));

  expectPlaces(slabInDxf(siteWith("rect_offsets", SLAB, { lines })), SLAB_FROM_ABOVE_MM, 0.01);
});

test("the CSV gives a point's offsets, its error and the drift found after it", () => {
  expect(csvIn("en")).toContain("\r\n1,2,1,10,60\r\n");
});

test("the Swedish CSV gives a side as designed, marked and taped, with the differences", () => {
  expect(csvIn("sv")).toContain("Sida 1–2;4;3,99;-10;4,025;25");
});

test("the report names the pegs that drift may have moved", () => {
  const [{ notes }] = stakeoutSections(staked, formatIn("en"));

  expect(notes.join(" ")).toMatch(/drift was found after these points were marked: 1\..*Drift is unchecked .*: 2\./);
});

test("the report does not pass unchecked drift off as zero", () => {
  expect(csvIn("en")).toContain("Drift at the control points,Not checked");
});
