import { measureVolume } from "../../../src/measuring/terrain/volume.js";
import { volumeMeasurement } from "../../../src/measuring/tools/analyses.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { terrainFiles } from "../terrainFiles.js";

export function measure(job, openScan) {
  const scan = openScan(job.scan);
  const answer = finishJob(measureVolume(scan, job.boundary, "fitted"));
  const measurement = volumeMeasurement(answer, job.boundary, "fitted");
  return { answer, exportFiles: (format) => terrainFiles(scan, measurement, format) };
}
