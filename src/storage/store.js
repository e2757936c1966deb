import { v4 as uuid } from "uuid";
import { Cancelled } from "../utils/jobs.js";
import { createQueue } from "../utils/queue.js";
import { Refusal } from "../utils/refusal.js";
import { createChange } from "./change.js";
import { entryOf, projectFolder, SCRATCH_FOLDER } from "./paths.js";
import { inTransaction, prepareDatabase } from "./prepareDatabase.js";
import { openRows } from "./rows.js";

const LOW_STORAGE_BYTES = 500e6;

const PROJECT_CARDS_QUERY = `
  SELECT projects.*,
    (SELECT count(*) FROM captures WHERE projectId = projects.id) AS captureCount,
    (SELECT thumbnailPath FROM captures WHERE projectId = projects.id AND thumbnailPath IS NOT NULL
      ORDER BY rowid DESC LIMIT 1) AS thumbnailPath
  FROM projects ORDER BY updatedAt DESC, rowid DESC`;

async function orRefuse(key, work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal || error instanceof Cancelled) throw error;
    throw new Refusal(key, {}, { cause: error });
  }
}

/** The rows and files of every project. A change is saved whole or not at all. */
export function createStore({ openDatabase, files, randomBytes }) {
  // One connection, one call at a time: a query that ran during a transaction would become part of it.
  const enqueue = createQueue();
  const newId = () => uuid({ random: randomBytes(16) });
  let database;
  let rows;

  // A file that cannot be deleted now is a stray, and goes at the next launch.
  const discard = (paths) => Promise.allSettled(paths.map((path) => files.remove(entryOf(path))));

  async function open() {
    database ??= await openDatabase();
    await prepareDatabase(database);
    rows = await openRows(database);
    const entriesInUse = new Set([...(await rows.pathsInUse())].map(entryOf));
    const strays = (await files.list()).filter((path) => !entriesInUse.has(entryOf(path)));
    await discard([...strays, SCRATCH_FOLDER]);
  }

  /** Returns the paths that no row uses afterwards. */
  async function applyEdits(edits, newPaths) {
    const earlierPaths = edits.some((edit) => edit.freesFiles) ? await rows.pathsInUse() : [];
    for (const edit of edits) await edit.apply();
    const candidates = [...earlierPaths, ...newPaths];
    if (candidates.length === 0) return [];
    const inUse = await rows.pathsInUse();
    return candidates.filter((path) => !inUse.has(path));
  }

  async function save(owner, build) {
    const { change, edits, newPaths } = createChange({ owner, rows, files, newId });
    let unusedPaths = newPaths;
    try {
      const result = await build(change);
      if (edits.length > 0) change.update("projects", owner.projectId, { updatedAt: change.time });
      unusedPaths = await enqueue(() => inTransaction(database, () => applyEdits(edits, newPaths)));
      const isChanged = (table) => edits.some((edit) => edit.table === table || edit.cascades);
      return { result, changedTables: rows.tablesWithColumn("captureId").filter(isChanged) };
    } finally {
      await discard(unusedPaths);
    }
  }

  async function readCapture(captureId, tables = rows.tablesWithColumn("captureId")) {
    const [capture] = await rows.select("captures", "id", captureId);
    if (!capture) return null;
    const record = { capture };
    for (const table of tables) record[table] = await rows.select(table, "captureId", captureId);
    return record;
  }

  async function deleteProject(projectId) {
    await rows.remove("projects", projectId);
    await discard([projectFolder(projectId)]);
  }

  /** Lends `use({ path, uri })` a place for the sensor to write in. What no change has adopted by its end is deleted. */
  async function withScratchFile(use) {
    const path = `${SCRATCH_FOLDER}/${newId()}`;
    await orRefuse("storage.writeFailed", () => files.makeFolder(SCRATCH_FOLDER));
    try {
      return await use({ path, uri: files.uriOf(path) });
    } finally {
      await discard([path]);
    }
  }

  const read = (work) => orRefuse("storage.readFailed", () => enqueue(work));
  const write = (work) => orRefuse("storage.writeFailed", () => enqueue(work));

  return {
    newId,
    withScratchFile,
    open: () => orRefuse("storage.cannotOpen", open),
    isLowOnSpace: () => files.freeBytes() < LOW_STORAGE_BYTES,

    listProjects: () => read(() => database.getAllAsync(PROJECT_CARDS_QUERY, [])),
    select: (table, column, value) => read(() => rows.select(table, column, value)),
    /** A capture's record: `{ capture }` and its rows under each table's name. Null if it is gone. */
    readCapture: (captureId, tables) => read(() => readCapture(captureId, tables)),
    readFile: (path) => orRefuse("storage.fileMissing", () => files.read(path)),
    readFileAsBase64: (path) => orRefuse("storage.fileMissing", () => files.readBase64(path)),

    /** Commits what `build(change)` collects. Gives its `result`, and the capture's `changedTables`. */
    save: (owner, build) => orRefuse("storage.writeFailed", () => save(owner, build)),
    deleteProject: (projectId) => write(() => deleteProject(projectId)),
    setUnitSystemOfAllProjects: (unitSystem) =>
      write(() => database.runAsync("UPDATE projects SET unitSystem = ?", [unitSystem])),
  };
}
