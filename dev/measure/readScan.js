import { readFileSync } from "node:fs";
import { readPly } from "../../src/exports/models/readPly.js";
import { finishJob } from "../../src/utils/jobs.js";

export function readScan(path) {
  return finishJob(readPly(readFileSync(path)));
}
