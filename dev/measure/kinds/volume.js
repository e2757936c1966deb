import { measureVolume } from "../../../src/measuring/terrain/volume.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure({ scan, boundary }, openScan) {
  return { answer: finishJob(measureVolume(openScan(scan), boundary)) };
}
