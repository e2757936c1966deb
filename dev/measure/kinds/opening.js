import { measureOpening } from "../../../src/measuring/openings/measureOpening.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure(job, openScan) {
  return { answer: finishJob(measureOpening(openScan(job.scan), job.standpoint)) };
}
