import { measureFurniture } from "../../../src/measuring/furniture/measureFurniture.js";
import { preparePieceEdit } from "../../../src/state/captureKinds/furniture.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { sharedFiles } from "../sharedFiles.js";

export function measure(job, openScan) {
  const piece = finishJob(measureFurniture(openScan(job.scan), job.picked));
  return {
    answer: piece.box,
    exportFiles: async (format) => sharedFiles("furniture", await preparePieceEdit(piece), format),
  };
}
