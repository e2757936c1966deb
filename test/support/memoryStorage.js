import { Buffer } from "node:buffer";
import { randomBytes } from "node:crypto";
import initSqlJs from "sql.js";

/** Real SQLite in memory, behind expo-sqlite's calls. `bytes()` gives the database's file. */
export async function createMemoryDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => void database.run(sql, params),
    async getAllAsync(sql, params) {
      const rows = [];
      database.each(sql, params, (row) => rows.push(row));
      return rows;
    },
    bytes: () => database.export(),
  };
}

/** The files service over a Map, which it shows as `contents`. */
export function createMemoryFiles(contents = new Map()) {
  async function read(path) {
    if (!contents.has(path)) throw new Error(`There is no file ${path}`);
    return contents.get(path);
  }
  const uriOf = (path) => `file:///${path}`;

  return {
    contents,
    write: async (path, content) => void contents.set(path, new Uint8Array(Buffer.from(content))),
    read,
    readBase64: async (path) => Buffer.from(await read(path)).toString("base64"),
    async move(from, to) {
      contents.set(to, await read(from));
      contents.delete(from);
    },
    async remove(path) {
      for (const stored of contents.keys())
        if (stored === path || stored.startsWith(`${path}/`)) contents.delete(stored);
    },
    makeFolder: async () => {},
    list: async () => [...contents.keys()],
    uriOf,
    pictureUriOf: uriOf,
    freeBytes: () => 64e9,
  };
}

/** The services that a Store needs, in memory. A second Store over the same ones is the app after a restart. */
export async function createMemoryStorage() {
  const database = await createMemoryDatabase();
  return {
    database,
    openDatabase: async () => database,
    files: createMemoryFiles(),
    randomBytes: (count) => new Uint8Array(randomBytes(count)),
  };
}
