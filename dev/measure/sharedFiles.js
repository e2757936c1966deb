import { CAPTURE_KINDS } from "../../src/state/captureKinds/index.js";
import { filesOf } from "../../src/state/exporting/sharing.js";
import { prepareScanEdit, RAW_SCAN } from "../../src/state/scanning/scanFiles.js";
import { createStore } from "../../src/storage/store.js";
import { runJob } from "../../src/utils/jobs.js";
import { createMemoryStorage } from "../../test/support/memoryStorage.js";

const OWNER = { projectId: "project", captureId: "capture" };

/** An edit that stores the capture's raw scan, and then does `edit`. */
export function withRawScan(scan, edit) {
  return async (change, record) => {
    const storeScan = await prepareScanEdit(scan, { role: RAW_SCAN });
    await storeScan(change, record);
    await edit(change, record);
  };
}

/**
 * Every file that the app would share for a capture, by name, with the report as HTML. The capture is kept in memory,
 * and gets its rows and files from `edit(change, record)`, as in `editCapture`.
 */
export async function sharedFiles(kindName, edit, format) {
  const store = createStore(await createMemoryStorage());
  const app = { store, services: { printToPdf: async (html) => html } };
  const { type, subType } = CAPTURE_KINDS[kindName];
  const project = { id: OWNER.projectId, name: format.t("projects.baseName"), unitSystem: format.unitSystem };
  const name = format.t(`captures.kinds.${kindName}.baseName`);

  await store.open();
  await store.save(OWNER, (change) => {
    change.insert("projects", project);
    change.insert("captures", { id: OWNER.captureId, type, subType, name, status: "ready" });
  });
  await store.save(OWNER, async (change) => edit(change, await store.readCapture(OWNER.captureId)));
  const record = await store.readCapture(OWNER.captureId);

  const files = {};
  for (const [formatName, { extension, write }] of Object.entries(filesOf(project, record))) {
    const stem = formatName === extension ? kindName : formatName;
    files[formatName === "pdf" ? "report.html" : `${stem}.${extension}`] = await write(app, record, format, runJob);
  }
  return files;
}
