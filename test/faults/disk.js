// A device's disk: copies of it, what it holds, and faults in it.
import { openProject } from "../../src/state/projects.js";
import { isPathColumn } from "../../src/storage/rows.js";
import { createMemoryDatabase } from "../support/memoryStorage.js";
import { launchApp } from "../support/testApp.js";
import { createTestDevice } from "../support/testDevice.js";

const DISK_CALLS = {
  database: ["execAsync", "runAsync", "getAllAsync"],
  files: ["write", "move", "remove", "makeFolder"],
  keyValues: ["setItem"],
};
const TIME_COLUMNS = ["createdAt", "updatedAt", "rebuiltAt"];

export function copyDisk({ services, simulator, projectId, captureId }, databaseBytes = services.database.bytes()) {
  return {
    databaseBytes,
    files: new Map(services.files.contents),
    scene: simulator.state().scene,
    projectId,
    captureId,
  };
}

/** Launches the app on another device with this disk, and opens its project. */
export async function startFromDisk({ databaseBytes, files, scene, projectId, captureId }) {
  const device = await createTestDevice({ scene, meshEdgeM: 0.4, noise: { hitM: 0 } });
  const database = await createMemoryDatabase(databaseBytes.slice());
  Object.assign(device.services, { database, openDatabase: async () => database });
  files.forEach((bytes, path) => device.services.files.contents.set(path, bytes));

  const app = await launchApp(device);
  await openProject(app, projectId);
  return { ...device, app, projectId, captureId, record: () => app.projects.getState().records[captureId] };
}

/** All `rows` but for their ids and times, each file's size, and the files that are `missing` for a row or are `strays`. */
export async function storedBy({ store, services }) {
  const projects = [];
  for (const project of await store.listProjects()) {
    const exports = await store.select("exports", "projectId", project.id);
    projects.push({ project, exports, records: await store.readCapturesOf(project.id) });
  }
  const namedPaths = [];
  const rows = JSON.stringify(
    projects,
    (name, value) => {
      if (isPathColumn(name) && value) namedPaths.push(value);
      if (typeof value === "number") return Number(value.toFixed(3));
      return TIME_COLUMNS.includes(name) || name === "failure" ? undefined : value;
    },
    1,
  );
  const { contents } = services.files;
  return {
    rows: rows.replace(/[0-9a-f-]{36}/g, "an id"),
    sizes: namedPaths.map((path) => contents.get(path)?.length),
    missing: namedPaths.filter((path) => !contents.has(path)),
    strays: [...contents.keys()].filter((path) => !namedPaths.includes(path)),
  };
}

export const storedAfterRestart = async (device) => storedBy(await launchApp(device));

/** Passes each call to the disk through `around(call, proceed)`, where `call` is `{ name, args }`. Returns `stop`. */
export function interceptDisk({ services }, around) {
  const stops = Object.entries(DISK_CALLS).flatMap(([serviceName, names]) =>
    names.map((name) => {
      const service = services[serviceName];
      const real = service[name];
      service[name] = async (...args) => around({ name, args }, (changedArgs = args) => real(...changedArgs));
      return () => (service[name] = real);
    }),
  );
  return () => stops.forEach((stop) => stop());
}

export const firstHalfOf = (content) => content.slice(0, content.length / 2);

/** Fails a call as a disk would: a file that was being written is left with half of its content. */
export async function fail({ name, args: [path, content] }, proceed) {
  if (name === "write") await proceed([path, firstHalfOf(content)]);
  throw new Error("The disk failed");
}
