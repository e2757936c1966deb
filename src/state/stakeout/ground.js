import { repeatWhileTracking } from "../../ar/whileTracking.js";
import { joinMeshes, vertexCountOf } from "../../geometry/mesh.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { invertRigid } from "../../geometry/transform.js";
import { extendGround, roughGroundOf } from "../../measuring/stakeout/siteGround.js";
import { runJob } from "../../utils/jobs.js";
import { inBackground } from "../failures.js";
import { editCapture, readRecord } from "../records.js";
import { assetOf, loadScan, prepareScanEdit } from "../scanning/scanFiles.js";
import { hasSite, siteFrameOf } from "./siteFrame.js";

/** The role of the mesh of the ground, which is in the site frame. */
export const GROUND = "ground";

const SAVE_EVERY_S = 20;

/** The stored `{ scan, ground }`. Null if there is none that can be read, since staking out can do without. */
export async function readStoredGround(app, record) {
  const scan = await loadScan(app, record, GROUND).catch(() => null);
  const ground = scan && (await runJob(roughGroundOf(scan)));
  return ground && { scan, ground };
}

/** Takes each block of the sensor's mesh into the site frame as it is seen, so no later correction can shift it. */
function gatherInSite(app, captureId) {
  const blocks = new Map();
  let isGathering = true;
  let revision = 0;

  async function onBlock(id, mesh) {
    if (!isGathering) return;
    if (mesh) blocks.set(id, await runJob(transformScan(invertRigid(siteFrameOf(app, captureId)), mesh)));
    else blocks.delete(id);
    revision++;
  }
  const scanning = app.ar.startMeshScan("mesh", { onBlock });
  const stopWatching = app.ar.on("meshProgress", ({ count, limit }) => {
    if (count >= limit || app.ar.status.getState().tracking.thermal === "critical") stop();
  });

  function stop() {
    isGathering = false;
    scanning.stop();
    stopWatching();
  }

  return {
    stop,
    catchUp: () => isGathering && scanning.catchUp(),
    revision: () => revision,
    read: () => runJob(joinMeshes([...blocks.values()])),
  };
}

/**
 * Adds what the sensor sees to a capture's ground, and saves it as it grows. `onGround` hears of its height grid.
 * Saves are camera steps, so one visit's last save comes before the next visit's first.
 */
export function keepGround(app, captureId, onGround) {
  const gathering = gatherInSite(app, captureId);
  let earlier;
  let savedRevision = 0;

  async function readEarlier() {
    earlier = await readStoredGround(app, await readRecord(app, captureId));
    if (earlier) onGround(earlier.ground);
  }

  async function write() {
    await gathering.catchUp();
    const revision = gathering.revision();
    if (revision === savedRevision) return;
    const seen = await gathering.read();
    const scan = earlier ? await runJob(extendGround(earlier, seen)) : seen;
    const hasGrown = vertexCountOf(scan) > (earlier ? vertexCountOf(earlier.scan) : 0);
    const storeScan = hasGrown && (await prepareScanEdit(scan, { role: GROUND }));
    const isKept = await editCapture(app, captureId, async (change, record) => {
      if (storeScan && hasSite(record)) await storeScan(change, record);
      return hasSite(record);
    });
    if (isKept) savedRevision = revision;
    onGround(await runJob(roughGroundOf(scan)));
  }

  const save = () => app.enqueueCameraStep(write);
  inBackground(app, app.enqueueCameraStep(readEarlier));
  const stopSaving = repeatWhileTracking(app.ar, SAVE_EVERY_S, save);

  function stop() {
    gathering.stop();
    stopSaving();
    inBackground(app, save());
  }
  return { save, stop };
}

/** The mesh of all the ground that a capture has seen up to this moment, in its site frame. Null if it has seen none. */
export async function loadGround(app, captureId) {
  const visit = app.siteVisit.getState();
  if (visit.captureId === captureId) await visit.saveGround();
  const record = await app.enqueueCameraStep(() => readRecord(app, captureId));
  return assetOf(record, GROUND) ? loadScan(app, record, GROUND) : null;
}
