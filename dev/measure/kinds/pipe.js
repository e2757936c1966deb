import { measurePipe } from "../../../src/measuring/terrain/pipe.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure({ scan, picked }, openScan) {
  return { answer: finishJob(measurePipe(openScan(scan), picked)) };
}
