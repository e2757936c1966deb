import { stairDrawing } from "../../exports/elements/stairDrawing.js";
import { flightSection, stepShapes, stepsSection } from "../../exports/elements/stairs.js";
import { flightOf } from "../../measuring/stairs/flight.js";
import { measureStairs } from "../../measuring/stairs/measureStairs.js";
import { stepMeshOf } from "../../measuring/stairs/stepModel.js";
import { sketchSection } from "../elements/sketches.js";
import { dxfFile } from "../exporting/dxfFile.js";
import { loadScan } from "../scanning/scanFiles.js";
import { modelFiles } from "../viewer/models.js";

const drawingOf = (record, format) => stairDrawing(record.stairSteps, format);

export const loadStepModel = (_app, record) => stepMeshOf(record.stairSteps);

function summary({ stairSteps }, { t, show }) {
  const { meanRiseM, meanGoingM } = flightOf(stairSteps);
  return `${t("elements.stepCount", { count: stairSteps.length })} · ${show("joinery", meanRiseM)} × ${show("joinery", meanGoingM)}`;
}

export function storeStairs(change, { steps, isWhole }) {
  change.insert("stairs", { isWhole });
  steps.forEach((step, index) => change.insert("stairSteps", { ...step, index }));
}

async function process(app, record, { run }) {
  const found = await run(measureStairs(await loadScan(app, record)));
  return (change) => storeStairs(change, found);
}

async function sections(_app, record, format, { withPictures }) {
  const sketch = withPictures
    ? [await sketchSection(drawingOf(record, format), record.stairSteps, format, "whole")]
    : [];
  return [flightSection(record, format), stepsSection(record.stairSteps, format), ...sketch];
}

export const stairs = {
  type: "element",
  subType: "stairs",
  screenFor: (record) => (record.stairs.length > 0 ? "Stairs" : "ElementScan"),
  summary,
  process,
  sections,
  snapshotShapes: (record, format) => stepShapes(record.stairSteps, format),
  files: () => ({
    dxf: dxfFile(drawingOf),
    ...modelFiles(["obj", "usdz"], loadStepModel),
    ...modelFiles(["ply"], loadScan),
  }),
};
