import { writePly } from "../../../src/exports/models/writePly.js";
import { flattenScan } from "../../../src/measuring/photoModel/flattenScan.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure(job, openScan) {
  const mesh = finishJob(flattenScan(openScan(job.scan), job.standpoint));
  return { answer: {}, exportFiles: () => ({ "photoModel.ply": finishJob(writePly(mesh)) }) };
}
