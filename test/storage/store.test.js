import { MIGRATIONS } from "../../src/storage/migrations.js";
import { prepareDatabase } from "../../src/storage/prepareDatabase.js";
import { createStore } from "../../src/storage/store.js";
import { createMemoryDatabase, createMemoryStorage } from "../support/memoryStorage.js";

const OWNER = { projectId: "villa", captureId: "hall" };
const DISTANCE = {
  number: 1,
  kind: "distance",
  points: [
    [0, 0, 0],
    [1, 0, 0],
  ],
  value: 1,
  extras: {},
};

async function storeWithCapture() {
  const storage = await createMemoryStorage();
  const store = createStore(storage);
  await store.open();
  await store.save(OWNER, (change) => {
    change.insert("projects", { id: "villa", name: "Villa", unitSystem: "metric" });
    change.insert("captures", { id: "hall", type: "measure", name: "Hall", status: "ready" });
  });
  return { ...storage, store };
}

async function saveThumbnail(store, content) {
  await store.save(OWNER, async (change) => {
    change.update("captures", "hall", { thumbnailPath: await change.writeFile("jpg", content) });
  });
  return (await store.readCapture("hall")).capture.thumbnailPath;
}

/** Opens a Store on a database file, beside a file that no row names. */
async function openFrom(bytes) {
  const storage = await createMemoryStorage();
  const database = await createMemoryDatabase(bytes.slice());
  await storage.files.write("projects/villa/scan.ply", "a scan");
  const refusal = await createStore({ ...storage, openDatabase: async () => database })
    .open()
    .catch((error) => error);
  return { key: refusal?.key, bytes: database.bytes(), paths: await storage.files.list() };
}

test("a row comes back as it was saved, with its capture's id", async () => {
  const { store } = await storeWithCapture();

  await store.save(OWNER, (change) => change.insert("measurements", DISTANCE));

  expect((await store.readCapture("hall")).measurements).toMatchObject([{ ...DISTANCE, captureId: "hall" }]);
});

test("a name with SQL in it stays a name", async () => {
  const { store } = await storeWithCapture();
  const name = `Robert'); DROP TABLE projects; -- "😀"`;

  await store.save(OWNER, (change) => change.update("projects", "villa", { name }));

  expect(await store.listProjects()).toMatchObject([{ name }]);
});

test("a change with one bad row saves neither its other rows nor its files", async () => {
  const { store, files } = await storeWithCapture();

  const saving = store.save(OWNER, async (change) => {
    change.update("captures", "hall", { thumbnailPath: await change.writeFile("jpg", "a picture") });
    change.insert("measurements", { ...DISTANCE, value: null });
  });

  await expect(saving).rejects.toMatchObject({ key: "storage.writeFailed" });
  expect((await store.readCapture("hall")).capture.thumbnailPath).toBeNull();
  expect(await files.list()).toEqual([]);
});

test("a replaced file is deleted", async () => {
  const { store, files } = await storeWithCapture();
  await saveThumbnail(store, "the first");

  const second = await saveThumbnail(store, "the second");

  expect(await files.list()).toEqual([second]);
});

test("a stored path is relative, and lies in its project's folder", async () => {
  const { store } = await storeWithCapture();

  expect(await saveThumbnail(store, "a picture")).toMatch(/^projects\/villa\/[\w-]+\.jpg$/);
});

test("a removed capture takes its rows and files with it", async () => {
  const { store, files } = await storeWithCapture();
  await store.save(OWNER, async (change) => {
    change.insert("exports", { format: "pdf", path: await change.writeNamedFile("Hall.pdf", "a report") });
  });

  await store.save(OWNER, (change) => change.remove("captures", "hall"));

  expect(await store.select("exports", "projectId", "villa")).toEqual([]);
  expect(await files.list()).toEqual([]);
});

test("a launch clears the files that no row uses, and only those", async () => {
  const { store, ...storage } = await storeWithCapture();
  const kept = await saveThumbnail(store, "a picture");
  await storage.files.write("projects/villa/half-written.ply", "half");

  await createStore(storage).open();

  expect(await storage.files.list()).toEqual([kept]);
});

test("a database from a newer version is refused, and left untouched with its files", async () => {
  const newer = await createMemoryDatabase();
  await newer.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = newer.bytes();

  expect(await openFrom(bytes)).toEqual({ key: "storage.fromNewerVersion", bytes, paths: ["projects/villa/scan.ply"] });
});

test("a damaged database is refused, and left untouched with its files", async () => {
  const { database } = await storeWithCapture();
  const bytes = database.bytes().fill(0xff, 4096, 12288);

  expect(await openFrom(bytes)).toEqual({ key: "storage.cannotOpen", bytes, paths: ["projects/villa/scan.ply"] });
});

test("a later migration runs on an earlier database, and its rows stay", async () => {
  const { store, database } = await storeWithCapture();

  await prepareDatabase(database, [...MIGRATIONS, "ALTER TABLE projects ADD COLUMN client TEXT DEFAULT 'none'"]);

  expect(await store.listProjects()).toMatchObject([{ name: "Villa", client: "none" }]);
});

test("a migration that fails half way changes nothing", async () => {
  const { store, database } = await storeWithCapture();

  const migrating = prepareDatabase(database, [...MIGRATIONS, "DELETE FROM projects; SELECT * FROM nowhere"]);

  await expect(migrating).rejects.toThrow("no such table");
  expect(await store.listProjects()).toHaveLength(1);
});
