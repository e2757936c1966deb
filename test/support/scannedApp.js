import { createCapture } from "../../src/state/captures.js";
import { editCapture } from "../../src/state/records.js";
import { prepareScanEdit, RAW_SCAN } from "../../src/state/scanning/scanFiles.js";
import { openModel } from "../../src/state/viewer/models.js";
import { pause } from "../../src/utils/jobs.js";
import { english } from "./testApp.js";

/** Adds a capture with this scan to the open project. Gives its `id`, and its `record()` and `model()` as they are now. */
export async function addScan(app, scan, kindName = "terrain") {
  // Captures are put in order by their time.
  await pause(2);
  const id = await createCapture(app, kindName, english);
  await editCapture(app, id, await prepareScanEdit(scan, { role: RAW_SCAN }));
  const record = () => app.projects.getState().records[id];
  return { id, record, model: () => openModel(app, record()) };
}
