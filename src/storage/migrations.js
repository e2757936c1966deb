import { analysisTables } from "./schema/analysis.js";
import { elementTables } from "./schema/elements.js";
import { excavationTables } from "./schema/excavation.js";
import { materialTables } from "./schema/materials.js";
import { measurementTables } from "./schema/measurements.js";
import { photoTables } from "./schema/photos.js";
import { projectTables } from "./schema/projects.js";
import { roomTables } from "./schema/rooms.js";
import { scanTables } from "./schema/scans.js";
import { smallObjectTables } from "./schema/smallObject.js";
import { stakeoutTables } from "./schema/stakeout.js";

const VERSION_1 = [
  projectTables,
  measurementTables,
  scanTables,
  roomTables,
  materialTables,
  stakeoutTables,
  excavationTables,
  analysisTables,
  elementTables,
  photoTables,
  smallObjectTables,
].join("");

/** Entry n takes a database from version n to n + 1. A released entry never changes: add another. */
export const MIGRATIONS = [VERSION_1];
