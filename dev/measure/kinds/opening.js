import { measureOpening } from "../../../src/measuring/openings/measureOpening.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { sharedFiles, withRawScan } from "../sharedFiles.js";

export function measure(job, openScan) {
  const scan = openScan(job.scan);
  const answer = finishJob(measureOpening(scan, job.standpoint));
  const edit = withRawScan(scan, (change) => change.insert("openings", answer));
  return { answer, exportFiles: (format) => sharedFiles("opening", edit, format) };
}
