import { openingName, openingSection, openingShapes } from "../../exports/elements/opening.js";
import { openingDrawing } from "../../exports/elements/openingDrawing.js";
import { meanPoint } from "../../geometry/vector3.js";
import { measureOpening } from "../../measuring/openings/measureOpening.js";
import { sketchSection } from "../elements/sketches.js";
import { dxfFile } from "../exporting/dxfFile.js";
import { assetOf, loadScan, RAW_SCAN } from "../scanning/scanFiles.js";
import { modelFiles } from "../viewer/models.js";

const drawingOf = (record, format) => openingDrawing(record.openings[0], format);

function summary({ openings: [found] }, format) {
  const sizes = [found.widthM, found.heightM].map((sizeM) => format.show("joinery", sizeM));
  return `${openingName(found, format)} · ${sizes.join(" × ")}`;
}

async function process(app, record, { run }) {
  const scan = await loadScan(app, record);
  const found = await run(measureOpening(scan, meanPoint(assetOf(record, RAW_SCAN).standpoints)));
  return (change) => change.insert("openings", found);
}

async function sections(_app, record, format, { withPictures }) {
  const sketch = withPictures ? [await sketchSection(drawingOf(record, format), record.openings, format, "half")] : [];
  return [openingSection(record.openings[0], format), ...sketch];
}

export const opening = {
  type: "element",
  subType: "opening",
  screenFor: (record) => (record.openings.length > 0 ? "Opening" : "ElementScan"),
  summary,
  process,
  sections,
  snapshotShapes: (record, format) => openingShapes(record.openings[0], format),
  files: () => ({ dxf: dxfFile(drawingOf), ...modelFiles(["ply"], loadScan) }),
};
