import { Cancelled } from "../utils/jobs.js";

async function storedRecord(app, captureId) {
  const record = app.projects.getState().records[captureId] ?? (await app.store.readCapture(captureId));
  if (!record) throw new Cancelled();
  return record;
}

/**
 * A capture's record with every earlier edit in it, whether its project is open or not. Once the capture has been
 * deleted, this and `editCapture` reject with `Cancelled`, which quietly ends the work that was left for it.
 */
export const readRecord = (app, captureId) => app.enqueueEdit(() => storedRecord(app, captureId));

/** Hands the screens the `changed` parts of a record, or null for a capture that is gone. */
export function showRecord(app, { projectId, captureId }, changed) {
  const { project, records } = app.projects.getState();
  if (project?.id !== projectId) return;
  const { [captureId]: earlier, ...others } = records;
  app.projects.setState({ records: changed ? { ...records, [captureId]: { ...earlier, ...changed } } : others });
}

/**
 * The one way to change a capture. `edit(change, record)` gets the record as it is stored now, and all that it puts
 * in `change` (see storage/change.js) is saved together or not at all. Gives what `edit` returns.
 * Other edits wait meanwhile, so do long work first, and call neither this nor `readRecord` from inside an edit.
 */
export function editCapture(app, captureId, edit) {
  return app.enqueueEdit(async () => {
    const record = await storedRecord(app, captureId);
    const owner = { projectId: record.capture.projectId, captureId };
    const { result, changed } = await app.store.save(owner, (change) => edit(change, record));
    showRecord(app, owner, changed);
    return result;
  });
}

/** Whether a capture holds nothing that a user has measured, scanned or typed. */
export function isEmptyRecord({ capture, snapshots, ...tables }) {
  return !capture.draft && Object.values(tables).every((rows) => rows.length === 0);
}
