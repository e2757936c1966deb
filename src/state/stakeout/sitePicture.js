import { range, sum } from "d3-array";
import { takeSnapshot } from "../measure/snapshots.js";
import { requireSiteFrame } from "./siteFrame.js";

/** A projection that takes points of `frame` in place of the session's. */
function projectionFrom(frame, viewProjection) {
  return range(4).flatMap((column) =>
    range(4).map((row) => sum(range(4), (inner) => viewProjection[4 * inner + row] * frame[4 * column + inner])),
  );
}

/** Keeps the present view for the report, in the site frame, so that it stays right after any correction. */
export function takeSitePicture(app, captureId) {
  async function takePicture(file) {
    const frame = requireSiteFrame(app, captureId);
    const view = await app.ar.snapshot(file.uri);
    return { ...view, viewProjection: projectionFrom(frame, view.viewProjection) };
  }
  return takeSnapshot(app, captureId, { takePicture, locate: async (items) => items });
}
