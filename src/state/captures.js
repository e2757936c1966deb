import { unusedName } from "../utils/typedNames.js";
import { CAPTURE_KINDS, kindOf } from "./captureKinds/index.js";
import { keepDraftIfComplete } from "./measure/drafts.js";
import { editCapture, isEmptyRecord, showRecord } from "./records.js";

/** Adds a capture to the open project, and returns its id. `fill(change, captureId)` may give it its first rows. */
export function createCapture(app, kindName, { t }, fill) {
  return app.enqueueEdit(async () => {
    const { project, records } = app.projects.getState();
    const owner = { projectId: project.id, captureId: app.store.newId() };
    const { type, subType } = CAPTURE_KINDS[kindName];
    const takenNames = Object.values(records).map((record) => record.capture.name);
    const name = unusedName(t(`captures.kinds.${kindName}.baseName`), takenNames);
    const { changed } = await app.store.save(owner, async (change) => {
      change.insert("captures", { id: owner.captureId, type, subType, name, status: "capturing" });
      await fill?.(change, owner.captureId);
    });
    showRecord(app, owner, changed);
    return owner.captureId;
  });
}

export function changeCapture(app, captureId, fields) {
  return editCapture(app, captureId, (change) => change.update("captures", captureId, fields));
}

export async function deleteCapture(app, captureId) {
  await editCapture(app, captureId, (change) => change.remove("captures", captureId));
  app.jobs.getState()[captureId]?.cancel();
}

const failedAs = (key) => ({ status: "failed", failure: { key } });

/** The fields to change, if any. */
function restingStatus(app, record) {
  const { id, status } = record.capture;
  const kind = kindOf(record.capture);
  if (status === "ready") return null;
  if (status === "processing") return app.jobs.getState()[id] ? null : failedAs("captures.cutOff");
  // Also after a rebuild that failed: its message has been seen by now, and the earlier results still stand.
  if (!kind.process || kind.isComplete?.(app, record)) return { status: "ready", failure: null };
  return status === "capturing" ? failedAs("captures.unfinished") : null;
}

/** Puts a capture to rest when its screens have closed, or when the app quit with them open. */
export async function settleCapture(app, captureId) {
  await keepDraftIfComplete(app, captureId);
  await editCapture(app, captureId, (change, record) => {
    if (record.capture.status === "capturing" && isEmptyRecord(record)) return change.remove("captures", captureId);
    const fields = restingStatus(app, record);
    if (fields) change.update("captures", captureId, fields);
  });
}
