import { Cancelled } from "../utils/jobs.js";

/** A capture's record, whether its project is open or not. Null once it has been deleted. */
export async function readRecord(app, captureId) {
  return app.projects.getState().records[captureId] ?? app.store.readCapture(captureId);
}

/** Brings the screens up to date with what is stored. */
export async function refreshRecord(app, { projectId, captureId }, tables) {
  const fresh = await app.store.readCapture(captureId, tables);
  app.projects.setState(({ project, records }) => {
    if (project?.id !== projectId) return {};
    const { [captureId]: stale, ...others } = records;
    return { records: fresh ? { ...records, [captureId]: { ...stale, ...fresh } } : others };
  });
}

/**
 * The one way to change a capture. `edit(change, record)` gets the record as it is stored now, and all that it puts
 * in `change` (see storage/change.js) is saved together or not at all. Gives what `edit` returns.
 * Other edits wait meanwhile, so do long work first, and never call this from inside an edit.
 */
export function editCapture(app, captureId, edit) {
  return app.enqueueEdit(async () => {
    const record = await readRecord(app, captureId);
    if (!record) throw new Cancelled();
    const owner = { projectId: record.capture.projectId, captureId };
    const { result, changedTables } = await app.store.save(owner, (change) => edit(change, record));
    await refreshRecord(app, owner, changedTables);
    return result;
  });
}

/** Whether a capture holds nothing that a user has measured, scanned or typed. */
export function isEmptyRecord({ capture, snapshots, exports, ...tables }) {
  return !capture.draft && Object.values(tables).every((rows) => rows.length === 0);
}
