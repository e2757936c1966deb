import { difference, group, range } from "d3-array";
import { v4 as uuid } from "uuid";
import { createQueue } from "../utils/queue.js";
import { orRefuse } from "../utils/orRefuse.js";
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

/** The rows and files of every project. A change is saved whole or not at all. */
export function createStore({ openDatabase, files, randomBytes }) {
  // One connection, one call at a time: a query that ran during a transaction would become part of it.
  const enqueue = createQueue();
  const newId = () => uuid({ random: randomBytes(16) });
  let database;
  let rows;
  // The tables whose rows make up a capture's record.
  let recordTables;

  // A file that cannot be deleted now is a stray, and goes at the next launch.
  const discard = (paths) => Promise.allSettled(paths.map((path) => files.remove(entryOf(path))));

  async function clearStrays() {
    const entriesInUse = new Set((await rows.allPaths()).map(entryOf));
    const strays = (await files.list()).filter((path) => !entriesInUse.has(entryOf(path)));
    await discard([...strays, SCRATCH_FOLDER]);
  }

  async function open() {
    database ??= await openDatabase();
    await prepareDatabase(database);
    rows = await openRows(database);
    recordTables = rows.tablesWithColumn("captureId").filter((table) => table !== "exports");
    // Strays only take up room, and must not keep the projects from opening.
    await clearStrays().catch(console.error);
  }

  async function readCapture(captureId, tables) {
    const [capture] = await rows.select("captures", "id", captureId);
    if (!capture) return null;
    const record = { capture };
    for (const table of tables) record[table] = await rows.select(table, "captureId", captureId);
    return record;
  }

  async function readCapturesOf(projectId) {
    const captures = await rows.selectInProject("captures", projectId);
    const records = Object.fromEntries(captures.map((capture) => [capture.id, { capture }]));
    for (const table of recordTables) {
      const byCapture = group(await rows.selectInProject(table, projectId), (row) => row.captureId);
      for (const { id } of captures) records[id][table] = byCapture.get(id) ?? [];
    }
    return records;
  }

  /** Returns the paths that no row uses afterwards. */
  async function applyEdits(projectId, edits, newPaths) {
    const earlierPaths = edits.some((edit) => edit.freesFiles) ? await rows.pathsInProject(projectId) : [];
    for (const edit of edits) await edit.apply();
    const candidates = [...earlierPaths, ...newPaths];
    return candidates.length === 0 ? [] : [...difference(candidates, await rows.pathsInProject(projectId))];
  }

  /** The rows are read back before the commit, so that a change is never saved without the screens learning of it. */
  async function applyAndReadBack({ projectId, captureId }, edits, newPaths) {
    const isChanged = (table) =>
      edits.some((edit) => edit.table === table || (!edit.isUpdate && rows.refersTo(table, edit.table)));
    return {
      freedPaths: await applyEdits(projectId, edits, newPaths),
      changed: captureId ? await readCapture(captureId, recordTables.filter(isChanged)) : null,
    };
  }

  async function save(owner, build) {
    const { change, edits, newPaths } = createChange({ owner, rows, files, newId });
    let unusedPaths = newPaths;
    try {
      const result = await build(change);
      if (edits.length === 0) return { result, changed: {} };
      change.update("projects", owner.projectId, { updatedAt: change.time });
      const commit = () => inTransaction(database, () => applyAndReadBack(owner, edits, newPaths));
      const { freedPaths, changed } = await enqueue(commit);
      unusedPaths = freedPaths;
      return { result, changed };
    } finally {
      await discard(unusedPaths);
    }
  }

  async function deleteProject(projectId) {
    await rows.remove("projects", projectId);
    await discard([projectFolder(projectId)]);
  }

  /** Lends `work` some `{ path, uri }` for the sensor to write at. What no change has adopted by its end is deleted. */
  async function withScratchFiles(count, work) {
    const paths = range(count).map(() => `${SCRATCH_FOLDER}/${newId()}`);
    await orRefuse("storage.writeFailed", () => files.makeFolder(SCRATCH_FOLDER));
    try {
      return await work(...paths.map((path) => ({ path, uri: files.uriOf(path) })));
    } finally {
      await discard(paths);
    }
  }

  const readFile = (path) => orRefuse("storage.fileMissing", () => files.read(path));

  async function readFloats(path, count) {
    const bytes = await readFile(path);
    if (bytes.length !== Float32Array.BYTES_PER_ELEMENT * count) throw new Refusal("storage.scanDamaged");
    return new Float32Array(new Uint8Array(bytes).buffer);
  }

  const read = (work) => orRefuse("storage.readFailed", () => enqueue(work));
  const write = (work) => orRefuse("storage.writeFailed", () => enqueue(work));

  return {
    newId,
    withScratchFiles,
    open: () => orRefuse("storage.cannotOpen", open),
    isLowOnSpace: () => files.freeBytes() < LOW_STORAGE_BYTES,

    listProjects: () => read(() => database.getAllAsync(PROJECT_CARDS_QUERY, [])),
    select: (table, column, value) => read(() => rows.select(table, column, value)),
    /** A capture's record: `{ capture }` and its rows under each table's name. Null if it is gone. */
    readCapture: (captureId) => read(() => readCapture(captureId, recordTables)),
    /** The records of a project's captures, by id, from the oldest to the newest. */
    readCapturesOf: (projectId) => read(() => readCapturesOf(projectId)),
    readFile,
    readFloats,
    readFileAsBase64: (path) => orRefuse("storage.fileMissing", () => files.readBase64(path)),

    /**
     * Commits what `build(change)` collects. Gives its `result`, and the `changed` parts of the capture's record,
     * which are null if the capture is gone.
     */
    save: (owner, build) => orRefuse("storage.writeFailed", () => save(owner, build)),
    deleteProject: (projectId) => write(() => deleteProject(projectId)),
    setUnitSystemOfAllProjects: (unitSystem) =>
      write(() => database.runAsync("UPDATE projects SET unitSystem = ?", [unitSystem])),
  };
}
