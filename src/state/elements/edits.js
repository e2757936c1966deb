import { pitchDegOf } from "../../measuring/stairs/flight.js";
import { fieldsAfterTaping } from "../../measuring/tapedSizes.js";
import { editCapture } from "../records.js";

const TABLES_OF_A_SCAN = ["meshAssets", "openings", "stairs", "stairSteps", "snapshots"];

export function tapeOpening(app, captureId, sizes) {
  return editCapture(app, captureId, (change, { openings: [opening] }) => {
    change.update("openings", opening.id, fieldsAfterTaping(opening, sizes));
  });
}

export function setOpeningKind(app, captureId, kind) {
  return editCapture(app, captureId, (change, { openings: [opening] }) =>
    change.update("openings", opening.id, { kind }),
  );
}

export function tapeStep(app, captureId, index, sizes) {
  return editCapture(app, captureId, (change, { stairSteps }) => {
    const step = stairSteps[index];
    const fields = fieldsAfterTaping(step, sizes);
    change.update("stairSteps", step.id, { ...fields, pitchDeg: pitchDegOf({ ...step, ...fields }) });
  });
}

/** Throws an element's scan and its fit away, for a new scan in the same capture. */
export function startElementOver(app, captureId) {
  return editCapture(app, captureId, (change, record) => {
    for (const table of TABLES_OF_A_SCAN) change.removeAll(table, record[table]);
    change.update("captures", captureId, { status: "capturing", failure: null });
  });
}
