import { createStore } from "zustand/vanilla";
import { canMeasure } from "../../ar/session.js";
import { compose, facingOf, invertRigid, positionOf } from "../../geometry/transform.js";
import { toPlan } from "../../geometry/vector2.js";
import { isOnTarget, ON_TARGET_M, wayTo } from "../../measuring/stakeout/guidance.js";
import { intoFrame, siteFrameOf } from "./siteFrame.js";

// An aim that trembles on the edge of the green must not buzz, so it has to leave by this much before the next tap.
const TAP_AGAIN_BEYOND_M = 1.5 * ON_TARGET_M;

// This near, the reticle knows the height of the ground at the target better than the scan does.
const NEAR_TARGET_M = 0.3;
const HEIGHT_WORTH_REDRAWING_M = 0.015;

/**
 * Follows the aim towards a place in the site's plan. `status` holds `{ way, isOnTarget, heightM }`. The way is null
 * while tracking is poor, and starts at the phone while the reticle rests on nothing. The height is the target's.
 */
export function createGuidance(app, captureId, aim, place) {
  const { ar, services } = app;
  const status = createStore(() => ({ way: null, isOnTarget: false, heightM: null }));
  let hasTapped = false;

  function heightBy(aimed, way) {
    const { heightM } = status.getState();
    if (!aimed || way.distanceM > NEAR_TARGET_M) return heightM;
    return heightM === null || Math.abs(aimed[1] - heightM) > HEIGHT_WORTH_REDRAWING_M ? aimed[1] : heightM;
  }

  function follow({ point }) {
    const frame = siteFrameOf(app, captureId);
    if (!place || !frame || !canMeasure(ar.status.getState())) return status.setState({ way: null, isOnTarget: false });

    const camera = compose(invertRigid(frame), ar.latestFrame().camera);
    const aimed = point && intoFrame(frame, point);
    const way = wayTo(place, toPlan(aimed ?? positionOf(camera)), facingOf(camera));
    const isThere = Boolean(aimed) && isOnTarget(way.distanceM);
    if (isThere && !hasTapped) services.haptics.tap();
    hasTapped = isThere || (hasTapped && way.distanceM < TAP_AGAIN_BEYOND_M);
    status.setState({ way, isOnTarget: isThere, heightM: heightBy(aimed, way) });
  }

  function start() {
    // An interrupted session sends no frames, and the last one must not leave the target green.
    const stops = [aim.status.subscribe(follow), ar.status.subscribe((now) => canMeasure(now) || follow({}))];
    return () => stops.forEach((stop) => stop());
  }

  return { status, start };
}
