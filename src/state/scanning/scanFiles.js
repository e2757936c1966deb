import { SCAN_ANCHOR } from "../../ar/scanAnchor.js";
import { readPly } from "../../exports/models/readPly.js";
import { writePly } from "../../exports/models/writePly.js";
import { isMesh, vertexCountOf } from "../../geometry/mesh.js";
import { compose, invertRigid } from "../../geometry/transform.js";
import { runJob } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";

/** The role of a scan as the sensor gave it. */
export const RAW_SCAN = "scan";

export const assetOf = (record, role) => record.meshAssets.find((asset) => asset.role === role);

/** Encodes a scan, and gives the edit `(change, record)` that stores it in place of any with the same role. */
export async function prepareScanEdit(scan, fields) {
  const bytes = await runJob(writePly(scan));
  const description = { format: isMesh(scan) ? "ply" : "points", vertexCount: vertexCountOf(scan), ...fields };
  return async (change, record) => {
    const row = { ...description, path: await change.writeFile("ply", bytes) };
    const earlier = assetOf(record, fields.role);
    if (earlier) change.update("meshAssets", earlier.id, row);
    else change.insert("meshAssets", row);
  };
}

export const readScanFile = async (app, path) => runJob(readPly(await app.store.readFile(path)));

export async function loadScan(app, record, role = RAW_SCAN) {
  const asset = assetOf(record, role);
  if (!asset) throw new Refusal("scanning.nothingScanned");
  return readScanFile(app, asset.path);
}

/** The transform from a capture's latest scan to the session as it lies now. Null without the scan's anchor. */
export function scanToWorld(asset, anchors) {
  return asset.anchor && anchors[SCAN_ANCHOR] ? compose(anchors[SCAN_ANCHOR], invertRigid(asset.anchor)) : null;
}
