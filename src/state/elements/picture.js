import { createFramedSpace } from "../measure/framedSpace.js";
import { takeSnapshot } from "../measure/snapshots.js";
import { assetOf, RAW_SCAN, scanToWorld } from "../scanning/scanFiles.js";

/** Keeps the camera's picture for the report, in the scan's frame, where the fitted sizes lie. */
export function photographElement(app, record) {
  const toWorld = () => scanToWorld(assetOf(record, RAW_SCAN), app.ar.status.getState().anchors);
  return takeSnapshot(app, record.capture.id, createFramedSpace(app, toWorld));
}
