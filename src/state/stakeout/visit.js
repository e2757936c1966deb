// A visit lasts while an AR session knows where a capture's site is. `app.siteVisit` holds what is true only meanwhile.
import { canMeasure } from "../../ar/session.js";
import { positionOf } from "../../geometry/transform.js";
import { distance2, toPlan } from "../../geometry/vector2.js";
import { isAtLeast } from "../../utils/limits.js";
import { inBackground } from "../failures.js";
import { keepGround } from "./ground.js";
import { siteFrameOf } from "./siteFrame.js";

const CHECK_AFTER_M = 10;

// Shorter moves are the sway of a hand, which would add up to metres while the user stands still.
const STRIDE_M = 0.5;

const NO_VISIT = {
  captureId: null,
  // The height grid that layouts are drawn on.
  ground: null,
  saveGround: null,
  walkedM: 0,
  // How far the user had walked at the last check of a control point, and at the last pin of a line.
  checkedAtM: null,
  pinnedAtM: 0,
  sightings: [],
  markedSinceCheck: [],
  lastMark: null,
};

export const isDriftChecked = (visit) => Number.isFinite(visit.checkedAtM);
export const isCheckDue = (visit) => isAtLeast(visit.walkedM - (visit.checkedAtM ?? 0), CHECK_AFTER_M);

/** A control point that was added now would hide the drift so far, and make every later check look good. */
export const isTooLateForControl = (visit) =>
  isCheckDue(visit) && isAtLeast(visit.walkedM - visit.pinnedAtM, CHECK_AFTER_M);

function countWalking({ ar, siteVisit }) {
  let lastPlace;
  return ar.on("frame", ({ camera }) => {
    if (!canMeasure(ar.status.getState())) return;
    const place = toPlan(positionOf(camera));
    lastPlace ??= place;
    const movedM = distance2(lastPlace, place);
    if (movedM < STRIDE_M) return;
    lastPlace = place;
    siteVisit.setState(({ walkedM }) => ({ walkedM: walkedM + movedM }));
  });
}

// The system may end an interrupted app, and one that carries on has to find its place anew.
function watchInterruptions(app) {
  return app.ar.on("trackingState", ({ reason }) => {
    if (reason !== "interrupted") return;
    app.siteVisit.setState({ checkedAtM: null, sightings: [], markedSinceCheck: [] });
    inBackground(app, app.siteVisit.getState().saveGround());
  });
}

/** Begins the visit unless it has begun. It ends by itself, with the session. */
export function beginVisit(app, captureId) {
  const { ar, siteVisit } = app;
  const isVisiting = () => siteVisit.getState().captureId === captureId;
  if (isVisiting() || !siteFrameOf(app, captureId)) return;

  const keeping = keepGround(app, captureId, (ground) => isVisiting() && siteVisit.setState({ ground }));
  siteVisit.setState({ ...NO_VISIT, captureId, saveGround: keeping.save });
  const stops = [
    keeping.stop,
    countWalking(app),
    watchInterruptions(app),
    ar.status.subscribe(() => {
      if (siteFrameOf(app, captureId)) return;
      stops.forEach((stop) => stop());
      siteVisit.setState(NO_VISIT);
    }),
  ];
}
