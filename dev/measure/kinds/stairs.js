import { measureStairs } from "../../../src/measuring/stairs/measureStairs.js";
import { storeStairs } from "../../../src/state/captureKinds/stairs.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { sharedFiles, withRawScan } from "../sharedFiles.js";

export function measure(job, openScan) {
  const scan = openScan(job.scan);
  const answer = finishJob(measureStairs(scan));
  const edit = withRawScan(scan, (change) => storeStairs(change, answer));
  return { answer, exportFiles: (format) => sharedFiles("stairs", edit, format) };
}
