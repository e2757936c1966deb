import { createStore } from "zustand/vanilla";
import { fillInMesh } from "../../geometry/fillInMesh.js";
import { vertexCountOf } from "../../geometry/mesh.js";
import { runJob } from "../../utils/jobs.js";
import { createQueue } from "../../utils/queue.js";
import { Refusal } from "../../utils/refusal.js";
import { inBackground } from "../failures.js";
import { editCapture, readRecord } from "../records.js";
import { loadScan, prepareScanEdit, RAW_SCAN } from "./scanFiles.js";

// Saving a large scan takes some seconds, and no more than 30 s of scanning may ever be unsaved.
const CHECKPOINT_EVERY_S = 20;
// Whoever backs out sooner than this opened the wrong mode, and wants no failed capture for it.
// After that the scan is saved at once, since a capture with nothing in it gets no world map.
const GLANCE_S = 4;

/**
 * One scan for a capture, saved as it grows. `mode` is "mesh" or "points". The other options go to `startMeshScan`.
 * `status` holds `{ count, limit, stoppedBy }`, where `stoppedBy` is "heat" or "limit" once it has stopped by itself.
 * `peek()` gives the scan so far, once something has been gathered.
 */
export function createScanRun(app, captureId, { mode, ...gatherOptions }) {
  const status = createStore(() => ({ count: 0, limit: Infinity, stoppedBy: null }));
  const inTurn = createQueue();
  let scanning = null;
  let stops = [];
  let hasUnsaved = false;
  let checkpointTimeS;
  let isGlance = true;
  let earlierScan;

  /** A new session has no mesh, so a scan that goes on in a lasting frame takes over what was saved before it. */
  async function withEarlierScan(scan) {
    if (!gatherOptions.frameOf) return scan;
    if (earlierScan === undefined)
      earlierScan = await loadScan(app, await readRecord(app, captureId)).catch(() => null);
    return earlierScan ? runJob(fillInMesh(scan, earlierScan)) : scan;
  }

  async function writeScan() {
    if (!hasUnsaved) return;
    hasUnsaved = false;
    try {
      const { scan, ...places } = await scanning.read();
      if (vertexCountOf(scan) === 0) return;
      const storeScan = await prepareScanEdit(await withEarlierScan(scan), { role: RAW_SCAN, ...places });
      await editCapture(app, captureId, async (change, record) => {
        await storeScan(change, record);
        change.update("captures", captureId, { status: "capturing", failure: null });
      });
    } catch (error) {
      hasUnsaved = true;
      throw error;
    }
  }
  const save = () => inTurn(writeScan);

  function stopGathering() {
    stops.forEach((stopOne) => stopOne());
    stops = [];
  }

  function stop() {
    stopGathering();
    return save();
  }

  /** Stops, and saves no more. What earlier checkpoints saved is the caller's to delete. */
  function abandon() {
    stopGathering();
    return inTurn(() => {
      hasUnsaved = false;
    });
  }

  function stopBy(stoppedBy) {
    status.setState({ stoppedBy });
    inBackground(app, stop());
  }

  function onProgress({ count, limit }) {
    hasUnsaved = count > 0;
    status.setState({ count, limit });
    if (count >= limit) stopBy("limit");
  }

  function onFrame({ timeS }) {
    if (app.ar.status.getState().tracking.thermal === "critical") return stopBy("heat");
    checkpointTimeS ??= timeS;
    if (timeS - checkpointTimeS < (isGlance ? GLANCE_S : CHECKPOINT_EVERY_S)) return;
    isGlance = false;
    checkpointTimeS = timeS;
    inBackground(app, save());
  }

  // The system may end an interrupted app without another word.
  function onTracking({ reason }) {
    if (reason === "interrupted") inBackground(app, save());
  }

  function start() {
    scanning = app.ar.startMeshScan(mode, gatherOptions);
    const { on } = app.ar;
    stops = [scanning.stop, on("meshProgress", onProgress), on("frame", onFrame), on("trackingState", onTracking)];
  }

  /** Stops, with all that was seen saved. It can be called again if the saving fails. */
  async function finish() {
    if (stops.length > 0) await scanning.catchUp();
    if (status.getState().count === 0) throw new Refusal("scanning.nothingScanned");
    await stop();
  }

  return { status, start, peek: () => scanning.read(), leave: () => (isGlance ? abandon() : stop()), abandon, finish };
}
