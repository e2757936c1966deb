import { measurePipe } from "../../../src/measuring/terrain/pipe.js";
import { cylinderMeasurement } from "../../../src/measuring/tools/analyses.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { terrainFiles } from "../terrainFiles.js";

export function measure(job, openScan) {
  const scan = openScan(job.scan);
  const answer = finishJob(measurePipe(scan, job.picked));
  return { answer, exportFiles: (format) => terrainFiles(scan, cylinderMeasurement(answer, job.picked), format) };
}
