// A model is a scan that is ready for the viewer: `{ scan, path, pickIndex, box, heightScale }`.
import { exportMesh } from "../../ar/exportMesh.js";
import { pickIndexOf } from "../../geometry/scans/pickIndex.js";
import { squareBoxOf } from "../../geometry/scans/squareBox.js";
import { runJob } from "../../utils/jobs.js";
import { assetOf, loadScan, RAW_SCAN, readScanFile } from "../scanning/scanFiles.js";

/** The file of a capture's scan as it is now, without the objects that have been removed. */
export const currentScanPath = (record) => (record.removals.at(-1) ?? assetOf(record, RAW_SCAN))?.path;

export async function loadCurrentScan(app, record) {
  const removal = record.removals.at(-1);
  if (!removal) return loadScan(app, record);
  return { ...(await readScanFile(app, removal.path)), patchFaceCount: removal.patchFaceCount };
}

/** `path` is the scan's file, where it has one of its own. */
export async function modelOfScan(scan, path = null) {
  const pickIndex = await runJob(pickIndexOf(scan));
  const { min, max } = pickIndex.bounds;
  const heightScale = { name: "height", ramp: "height", quantity: "length", from: min[1], to: max[1], zeroM: min[1] };
  return { scan, path, pickIndex, box: await runJob(squareBoxOf(scan, pickIndex.bounds)), heightScale };
}

export const openModel = async (app, record) =>
  modelOfScan(await loadCurrentScan(app, record), currentScanPath(record));

/** A kind's `files` for the `formats` of what `load(app, record)` gives, which is a scan. */
export function modelFiles(formats, load) {
  const fileOf = (format) => ({
    extension: format,
    write: async (app, record, _, run) => run(exportMesh(format, await load(app, record))),
  });
  return Object.fromEntries(formats.map((format) => [format, fileOf(format)]));
}
