import { BOX_SIZES, boxSection, boxShapes } from "../../exports/elements/furniture.js";
import { boxFacing } from "../../measuring/furniture/front.js";
import { measureFurniture } from "../../measuring/furniture/measureFurniture.js";
import { assetOf, loadScan, prepareScanEdit, RAW_SCAN } from "../scanning/scanFiles.js";
import { modelFiles } from "../viewer/models.js";

/** The role of the piece's own points, without the floor and its neighbours. */
const PIECE = "piece";

export const loadPiece = (app, record) => loadScan(app, record, PIECE);

export async function preparePieceEdit({ box, points }) {
  const storePoints = await prepareScanEdit(points, { role: PIECE });
  return async (change, record) => {
    await storePoints(change, record);
    change.insert("furnitureBoxes", box);
  };
}

async function process(app, record, { run }) {
  const scan = await loadScan(app, record);
  const { centre, standpoints } = assetOf(record, RAW_SCAN);
  const { box, points } = await run(measureFurniture(scan, centre));
  return preparePieceEdit({ box: boxFacing(box, standpoints[0]), points });
}

export const furniture = {
  type: "scan",
  subType: "furniture",
  screenFor: (record) => (record.furnitureBoxes.length > 0 ? "Furniture" : "FurnitureScan"),
  summary: ({ furnitureBoxes: [box] }, { show }) => BOX_SIZES.map((name) => show("joinery", box[name])).join(" × "),
  process,
  sections: (_app, record, format) => [boxSection(record.furnitureBoxes[0], format)],
  snapshotShapes: (record, format) => boxShapes(record.furnitureBoxes[0], format),
  files: () => modelFiles(["ply"], loadPiece),
};
