import { createStore } from "zustand/vanilla";
import { canMeasure } from "../ar/session.js";
import { distance, meanPoint } from "../geometry/vector3.js";
import { Refusal } from "../utils/refusal.js";
import { requireTracking } from "./camera.js";
import { inBackground } from "./failures.js";

const NO_AIM = { point: null, snap: null };

// One hit is one noisy depth sample. The last few are averaged, except those that the aim has moved away from.
const STEADYING_HITS = 5;
const STEADY_WITHIN_M = 0.02;

/**
 * What the user is aiming at: the middle of the view, or the loupe's focus while there is one.
 * `status` holds `{ point, snap }` and changes with every frame, so components select only `snap` from it.
 */
export function createAim(app, { snaps }) {
  const { ar, services } = app;
  const status = createStore(() => NO_AIM);
  let snapping = null;
  let focus = null;
  let recentHits = [];

  function steadied(hit) {
    const nearby = recentHits.filter((earlier) => distance(earlier, hit) < STEADY_WITHIN_M);
    recentHits = [...nearby, hit].slice(-STEADYING_HITS);
    return meanPoint(recentHits);
  }

  function aimAt(hit) {
    if (!hit || !canMeasure(ar.status.getState())) return status.setState(NO_AIM);
    const point = steadied(hit);
    const aim = snapping?.snap(point) ?? { point, snap: null };
    if (aim.snap && aim.snap !== status.getState().snap) services.haptics.tap();
    status.setState(aim);
  }

  function onFrame(frame) {
    if (focus) inBackground(app, ar.hitTest(...focus).then(aimAt));
    else aimAt(frame.hit);
  }

  function start() {
    snapping = snaps ? ar.startSnapping() : null;
    const stopFollowing = ar.on("frame", onFrame);
    return () => {
      stopFollowing();
      snapping?.stop();
    };
  }

  function requirePoint(point) {
    requireTracking(app);
    if (!point) throw new Refusal("ar.noSurface");
    return point;
  }

  return {
    status,
    start,
    focusOn(place) {
      focus = place;
    },
    /** The point that is shown as aimed at. */
    point: () => requirePoint(status.getState().point),
    /** The point under a tapped place of the screen. */
    async pointAt(place) {
      const hit = requirePoint(await ar.hitTest(...place));
      return snaps ? (await ar.snapPoint(hit)).point : hit;
    },
  };
}
