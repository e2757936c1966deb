import { Refusal } from "../utils/refusal.js";
import { MIGRATIONS } from "./migrations.js";

export async function inTransaction(database, work) {
  await database.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await database.execAsync("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and a second rollback would hide the real error.
    await database.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

/** Brings a database up to date. One that is damaged or too new is refused before anything is written to it. */
export async function prepareDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: version }] = await database.getAllAsync("PRAGMA user_version", []);
  if (version > migrations.length) throw new Refusal("storage.fromNewerVersion");
  const [{ quick_check: health }] = await database.getAllAsync("PRAGMA quick_check(1)", []);
  if (health !== "ok") throw new Error(health);

  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  if (version === migrations.length) return;
  await inTransaction(database, async () => {
    for (const migration of migrations.slice(version)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
