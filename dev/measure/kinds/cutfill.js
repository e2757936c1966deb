import { measureCutFill } from "../../../src/measuring/terrain/cutFill.js";
import { cutFillMeasurement } from "../../../src/measuring/tools/analyses.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { terrainFiles } from "../terrainFiles.js";

export function measure(job, openScan) {
  const laterScan = openScan(job.laterScan);
  const cutFill = finishJob(measureCutFill(openScan(job.scan), laterScan, job.commonPoints));
  const points = job.commonPoints.map(({ later }) => later);
  const measurement = finishJob(cutFillMeasurement(cutFill, points, { earlier: job.scan, later: job.laterScan }));
  const { differencesM, ...answer } = cutFill;
  return { answer, exportFiles: (format) => terrainFiles(laterScan, measurement, format) };
}
