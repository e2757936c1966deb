// The tools that work on a whole scan. `run(job)` runs a job with the screen's progress bar and Cancel.
import { vertexCountOf } from "../../geometry/mesh.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { measureFlatness } from "../../measuring/terrain/flatness.js";
import { measurePipe } from "../../measuring/terrain/pipe.js";
import { measureVolume } from "../../measuring/terrain/volume.js";
import { cylinderMeasurement, flatnessMeasurement, volumeMeasurement } from "../../measuring/tools/analyses.js";
import { nextItemNumber } from "../../measuring/tools/items.js";
import { runJob } from "../../utils/jobs.js";
import { editCapture, readRecord } from "../records.js";
import { readScanFile } from "../scanning/scanFiles.js";

/** Part of an edit. A `map` is `{ values, scanPath }`: a value for each vertex of the scan in that file. */
export async function addAnalysis(change, record, measurement, map) {
  const row = { ...measurement, number: nextItemNumber(record) };
  if (map) {
    row.valuesPath = await change.writeFloats(map.values);
    row.scanPath = map.scanPath;
  }
  change.insert("measurements", row);
}

/** Measures the volume inside the draft, which stays if that is refused. */
export async function finishVolume(app, captureId, { scan }, baseKind, run) {
  const { draft } = (await readRecord(app, captureId)).capture;
  if (!draft) return;
  const volume = await run(measureVolume(scan, draft.points, baseKind));
  await editCapture(app, captureId, async (change, record) => {
    if (record.capture.draft?.id !== draft.id) return;
    change.update("captures", captureId, { draft: null });
    await addAnalysis(change, record, volumeMeasurement(volume, draft.points, baseKind));
  });
}

export async function addCylinder(app, captureId, { scan }, tap, run) {
  const pipe = await run(measurePipe(scan, tap));
  await editCapture(app, captureId, (change, record) => addAnalysis(change, record, cylinderMeasurement(pipe, tap)));
}

export async function addFlatness(app, captureId, { scan, path }, tap, run) {
  const flatness = await run(measureFlatness(scan, tap));
  const measurement = flatnessMeasurement(flatness, tap, scan);
  const map = { values: flatness.deviationsM, scanPath: path };
  await editCapture(app, captureId, (change, record) => addAnalysis(change, record, measurement, map));
}

/** A measurement's map as `{ scan, values, scale }`, in the coordinates of the open `model`. */
export async function loadMap(app, model, { id, scanPath, valuesPath, details }) {
  const stored = scanPath === model.path ? model.scan : await readScanFile(app, scanPath);
  return {
    scan: details.scanTransform ? await runJob(transformScan(details.scanTransform, stored)) : stored,
    values: await app.store.readFloats(valuesPath, vertexCountOf(stored)),
    scale: { ...details.scale, itemId: id },
  };
}
