import { measureExcavation } from "../../../src/measuring/excavation/measureExcavation.js";
import { groundOf } from "../../../src/measuring/terrain/ground.js";
import { finishJob } from "../../../src/utils/jobs.js";

export function measure({ scan, layout, depthM, workingSpaceM, slopeHV }, openScan) {
  const ground = finishJob(groundOf(openScan(scan)));
  const excavation = finishJob(measureExcavation({ layout, depthM, workingSpaceM, slopeHV }, ground));
  return { answer: { ...(excavation.scanned ?? excavation.level), scannedShare: excavation.scannedShare } };
}
