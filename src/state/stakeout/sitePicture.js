import { createFramedSpace } from "../measure/framedSpace.js";
import { takeSnapshot } from "../measure/snapshots.js";
import { requireSiteFrame } from "./siteFrame.js";

/** Keeps the present view for the report, in the site frame, so that it stays right after any correction. */
export function takeSitePicture(app, captureId) {
  const toWorld = () => requireSiteFrame(app, captureId);
  return takeSnapshot(app, captureId, createFramedSpace(app, toWorld));
}
