// All that a stake-out stores is in its site frame, which one anchor ties to the AR session. A jump in tracking moves
// that anchor, and a correction or pinning the lines again replaces it. None of them changes a stored place.
import { frameOfAnchor, invertRigid, positionOf, transformPoint, translation } from "../../geometry/transform.js";
import { toPlan } from "../../geometry/vector2.js";
import { Refusal } from "../../utils/refusal.js";
import { requireTracking } from "../camera.js";
import { readRecord } from "../records.js";

// Plane detection would flatten the ground.
export const SITE_SESSION = { mesh: true };

export const siteAnchorId = (captureId) => `site:${captureId}`;

export const hasSite = (record) => record.referenceLines.length > 0 || record.controlPoints.length > 0;

export const intoFrame = (frame, sessionPoint) => transformPoint(invertRigid(frame), sessionPoint);

/** Until a session has found its place, its anchors lie nowhere in particular. */
export const liveAnchorOf = (status, anchorId) => (status.phase === "live" && status.anchors[anchorId]) || null;

export function frameOf({ ar }, anchorId) {
  const anchor = liveAnchorOf(ar.status.getState(), anchorId);
  return anchor && frameOfAnchor(anchor);
}

export const siteFrameOf = (app, captureId) => frameOf(app, siteAnchorId(captureId));

export function requireSiteFrame(app, captureId) {
  requireTracking(app);
  const frame = siteFrameOf(app, captureId);
  if (!frame) throw new Refusal("ar.notTracking");
  return frame;
}

/** Where the phone is in the site's plan, or null while that is not known. */
export function standpointOf(app, captureId) {
  const frame = siteFrameOf(app, captureId);
  const camera = app.ar.latestFrame()?.camera;
  return frame && camera ? toPlan(intoFrame(frame, positionOf(camera))) : null;
}

export function anchorHere(app, anchorId) {
  requireTracking(app);
  return app.ar.addAnchor(anchorId, translation(positionOf(app.ar.latestFrame().camera)));
}

/** Gives a capture that has pinned nothing its site frame. */
export async function foundSite(app, captureId) {
  if (siteFrameOf(app, captureId)) return;
  if (hasSite(await readRecord(app, captureId))) throw new Refusal("ar.notTracking");
  await anchorHere(app, siteAnchorId(captureId));
}
