import { canMeasure } from "../../ar/session.js";
import { positionOf } from "../../geometry/transform.js";
import { averagePin } from "../../measuring/stakeout/averagePin.js";
import { Cancelled } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { requireTracking } from "../camera.js";
import { frameOf, intoFrame } from "./siteFrame.js";

// The tap itself shakes the phone, so the first few frames are passed over. In all a pin takes 0.8 s.
const SHAKEN_FRAMES = 4;
export const FRAMES_PER_PIN = 24;

/** Each frame's `{ hit, standpoint }`, taken into the anchor's frame as it comes, so that a jump midway does no harm. */
function watchFrames(app, anchorId) {
  const { ar } = app;
  const views = [];
  let stops;
  return new Promise((resolve, reject) => {
    function onFrame({ hit, camera }) {
      const frame = frameOf(app, anchorId);
      if (!frame) return reject(new Cancelled());
      views.push({ hit: hit && intoFrame(frame, hit), standpoint: intoFrame(frame, positionOf(camera)) });
      if (views.length === FRAMES_PER_PIN) resolve(views.slice(SHAKEN_FRAMES));
    }
    function onStatus(status) {
      if (!canMeasure(status)) reject(status.phase === "off" ? new Cancelled() : new Refusal("ar.notTracking"));
    }
    stops = [ar.on("frame", onFrame), ar.status.subscribe(onStatus)];
  }).finally(() => stops.forEach((stop) => stop()));
}

/** Averages what the reticle rests on into a pin, in an anchor's frame. Raw hits are used, so the RMS is not flattered. */
export async function takePin(app, anchorId) {
  requireTracking(app);
  const { siteVisit } = app;
  if (siteVisit.getState().isAveraging) throw new Cancelled();
  siteVisit.setState({ isAveraging: true });
  const views = await watchFrames(app, anchorId).finally(() => siteVisit.setState({ isAveraging: false }));
  const hits = views.map((view) => view.hit).filter(Boolean);
  const pin = { ...averagePin(hits), standpoint: views.at(-1).standpoint };
  app.services.haptics.tap();
  return pin;
}
