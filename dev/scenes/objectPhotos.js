import { transformScan } from "../../src/geometry/scans/transformScan.js";
import { compose, translation } from "../../src/geometry/transform.js";
import { finishJob } from "../../src/utils/jobs.js";
import { seededRandom } from "../seededRandom.js";
import { arbitraryFrame } from "../sensor/photogrammetry.js";
import { photoOf } from "./photos.js";

/** The `{ mesh, frames }` that photogrammetry leaves of photos from these poses. Tracking is off by `trackingNoiseM`. */
export function builtFromPhotos(trueMesh, poses, { seed = 1, trackingNoiseM = 0 } = {}) {
  const random = seededRandom(seed);
  const { toModel, poseInModel } = arbitraryFrame(random);
  const frames = poses.map(photoOf).map((photo, index) => ({
    ...photo,
    id: `frame ${index}`,
    camera: compose(translation([0, 1, 2].map(() => random.noise(trackingNoiseM))), photo.camera),
    modelCamera: poseInModel(photo.camera),
  }));
  return { mesh: finishJob(transformScan(toModel, trueMesh)), frames };
}
