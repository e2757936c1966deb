import { Refusal } from "../../utils/refusal.js";
import { createFramedSpace } from "../measure/framedSpace.js";
import { takeSnapshot } from "../measure/snapshots.js";
import { requireSiteFrame } from "./siteFrame.js";

/** Keeps the present view for the report, in the site frame, so that it stays right after any correction. */
export function takeSitePicture(app, captureId) {
  const space = createFramedSpace(app, () => requireSiteFrame(app, captureId));
  async function writePicture(file) {
    const view = await space.writePicture(file);
    if (!view) throw new Refusal("photos.notTaken");
    return view;
  }
  return takeSnapshot(app, captureId, { ...space, writePicture });
}
