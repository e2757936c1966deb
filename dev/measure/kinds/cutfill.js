import { measureCutFill } from "../../../src/measuring/terrain/cutFill.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure({ scan, laterScan, commonPoints }, openScan) {
  const { differencesM, ...answer } = finishJob(measureCutFill(openScan(scan), openScan(laterScan), commonPoints));
  return { answer };
}
