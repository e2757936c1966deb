import { readFileSync, statSync } from "node:fs";
import { readPly } from "../../src/exports/models/readPly.js";
import { createDensePoints } from "../../src/measuring/densePoints/createDensePoints.js";
import { finishJob } from "../../src/utils/jobs.js";
import { readDepthFrame, readPoses } from "./strayRecording.js";

// About as often as a phone has time to take a frame in.
const FRAME_INTERVAL_S = 0.1;

function gatherRecording(folder, firstFrame, lastFrame) {
  const densePoints = createDensePoints();
  let dueS = -Infinity;
  for (const pose of readPoses(folder).slice(firstFrame, lastFrame + 1)) {
    if (pose.timeS < dueS) continue;
    dueS = pose.timeS + FRAME_INTERVAL_S;
    finishJob(densePoints.addFrame(readDepthFrame(folder, pose)));
    const { count, limit } = densePoints.size();
    if (count === limit) throw new Error(`The scan is full at frame ${pose.name}. Take fewer: FOLDER#FIRST-LAST.`);
  }
  return finishJob(densePoints.readPoints());
}

/** Reads a PLY file, or gathers dense points from a Stray Scanner folder. `walk#300-900` takes those frames of it. */
export function readScan(source) {
  const [, path, firstFrame = 0, lastFrame = Infinity] = source.match(/^(.*?)(?:#(\d+)-(\d+))?$/);
  if (statSync(path).isDirectory()) return gatherRecording(path, Number(firstFrame), Number(lastFrame));
  return finishJob(readPly(readFileSync(path)));
}
