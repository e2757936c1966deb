import { createDensePoints } from "../../src/measuring/densePoints/createDensePoints.js";
import { finishJob } from "../../src/utils/jobs.js";
import { createSimulator } from "../sensor/createSimulator.js";
import { chipOf } from "../sensor/optics.js";

/** The depth frame that the simulated sensor gives of a shape from each pose, in the shape's own coordinates. */
export async function depthFramesOf(shape, poses, { seed = 1, noiseM = 0.005 } = {}) {
  const phone = createSimulator({ scene: { facets: shape, start: poses[0] }, seed, noise: { depthM: noiseM } });
  await phone.sensor.startSession({});
  phone.tick();
  const frames = [];
  for (const pose of poses) {
    phone.standAt(pose.at);
    phone.lookAt(pose.towards);
    frames.push({ ...(await phone.sensor.readDepth()), camera: chipOf(pose) });
  }
  return frames;
}

/** The dense points that a walk gathers of a shape. Unlike `pointsOfShape`, they hold only what the camera saw. */
export async function pointsOfWalk(shape, poses) {
  const densePoints = createDensePoints();
  for (const frame of await depthFramesOf(shape, poses)) finishJob(densePoints.addFrame(frame));
  return finishJob(densePoints.readPoints());
}
