import { createEvents } from "../utils/events.js";
import { buildPhotoModel } from "./buildPhotoModel.js";
import { exportMesh } from "./exportMesh.js";
import { readMesh } from "./readMesh.js";
import { createReconstruction } from "./reconstruction.js";
import { startMeshScan } from "./scanning.js";
import { createSession } from "./session.js";
import { createSnapping } from "./snapping.js";

/**
 * The JavaScript half of depth-ar, over the Swift sensor or the simulated one.
 * `on` hears frame, trackingState, anchorAdded, anchorsMoved, meshProgress, modelDone and failure.
 */
export function createDepthAr(sensor) {
  const events = createEvents();
  const session = { ...events, ...createSession(sensor, events) };

  return {
    ...session,
    ...createSnapping(sensor, session),
    ...createReconstruction(sensor, session),
    isDepthSupported: () => sensor.isDepthSupported(),
    hitTest: (x, y) => sensor.hitTest(x, y),
    snapshot: (uri) => sensor.snapshot(uri),
    capturePhoto: (uri, smallUri) => sensor.capturePhoto(uri, smallUri),
    saveWorldMap: (uri) => sensor.saveWorldMap(uri),
    startMeshScan: (mode, options) => startMeshScan(sensor, session, mode, options),
    readMesh: (options) => readMesh(sensor, options),
    buildPhotoModel: (frames, options) => buildPhotoModel(session, frames, options),
    exportMesh,
  };
}
