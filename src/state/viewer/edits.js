import { writePly } from "../../exports/models/writePly.js";
import { withoutObject } from "../../measuring/terrain/removeObject.js";
import { Cancelled } from "../../utils/jobs.js";
import { editCapture } from "../records.js";
import { currentScanPath } from "./models.js";

/** Saves the model without a `selection` from selectObject. The scan that it had before is kept. */
export async function removeObject(app, captureId, { scan, path }, selection, run) {
  const mesh = await run(withoutObject(scan, selection));
  const bytes = await run(writePly(mesh));
  await editCapture(app, captureId, async (change, record) => {
    // Another removal has been made or undone since this model was opened.
    if (currentScanPath(record) !== path) throw new Cancelled();
    change.insert("removals", { path: await change.writeFile("ply", bytes), patchFaceCount: mesh.patchFaceCount });
  });
}

export function undoRemoval(app, captureId) {
  return editCapture(app, captureId, (change, { removals }) => {
    if (removals.length > 0) change.remove("removals", removals.at(-1).id);
  });
}

/** With null for a `box`, the whole model shows again. */
export function saveClipBox(app, captureId, box) {
  return editCapture(app, captureId, (change, { clipBoxes }) => {
    change.removeAll("clipBoxes", clipBoxes);
    if (box) change.insert("clipBoxes", { box });
  });
}
