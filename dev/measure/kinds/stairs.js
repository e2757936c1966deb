import { measureStairs } from "../../../src/measuring/stairs/measureStairs.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure(job, openScan) {
  return { answer: finishJob(measureStairs(openScan(job.scan))) };
}
