import { makePhotoModel } from "../measuring/photoModel/photoModel.js";
import { runJob } from "../utils/jobs.js";

/**
 * Lays posed frames on a straightened copy of `scan`, without holding up the screen. Gives the model, and also sends it
 * with `modelDone`. The phone was at `standpoint` during the scan.
 */
export async function buildPhotoModel({ emit }, frames, { scan, standpoint, onProgress, signal }) {
  const model = await runJob(makePhotoModel(scan, standpoint, frames), { onProgress, signal });
  emit("modelDone", { model });
  return model;
}
