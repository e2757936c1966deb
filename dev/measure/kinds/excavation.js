import { figuresOf } from "../../../src/measuring/excavation/figures.js";
import { DEFAULT_BULK_FACTOR } from "../../../src/measuring/excavation/measureExcavation.js";
import { groundOf } from "../../../src/measuring/terrain/ground.js";
import { writeGround } from "../../../src/state/excavation/groundFile.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { sharedFiles } from "../sharedFiles.js";

const HAULAGE = { bulkFactor: DEFAULT_BULK_FACTOR, truckCapacityM3: 10 };

export function measure({ scan, layout, depthM, workingSpaceM, slopeHV }, openScan) {
  const ground = finishJob(groundOf(openScan(scan)));
  const inputs = { layout, depthM, workingSpaceM, slopeHV, ...HAULAGE };
  const figures = finishJob(figuresOf(inputs, ground));

  async function insert(change) {
    change.insert("excavations", { ...inputs, ...figures, ...(ground && (await writeGround(change, ground))) });
  }
  return {
    answer: { ...figures[figures.basis], scannedShare: figures.scannedShare },
    exportFiles: (format) => sharedFiles("excavation", insert, format),
  };
}
