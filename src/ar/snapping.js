import { findSnapTargets } from "../measuring/snapping/findSnapTargets.js";
import { NO_SNAP_TARGETS, snapTo } from "../measuring/snapping/snapTo.js";
import { runJob } from "../utils/jobs.js";
import { repeatWhileTracking } from "./whileTracking.js";

const FIT_REST_S = 0.25;

export function createSnapping(sensor, session) {
  async function targetsNear(point) {
    const depthFrame = await sensor.readDepth();
    return depthFrame ? runJob(findSnapTargets(depthFrame, point)) : NO_SNAP_TARGETS;
  }

  /** Fits the planes around a point afresh. Gives `{ point, snap }`, where `snap` is "corner", "seam" or null. */
  async function snapPoint(point) {
    return snapTo(point, await targetsNear(point));
  }

  /** For a moving aim: `snap(point)` answers at once, from a fit near the last point that is renewed as it moves. */
  function startSnapping() {
    let targets = NO_SNAP_TARGETS;
    let aimedAt = null;
    const stopFitting = repeatWhileTracking(session, FIT_REST_S, async (frame) => {
      const point = aimedAt ?? frame.hit;
      if (point) targets = await targetsNear(point);
    });
    // After a jump in tracking, the fitted planes lie where the walls used to be.
    const stopForgetting = session.on("anchorsMoved", () => {
      targets = NO_SNAP_TARGETS;
    });

    return {
      snap(point) {
        aimedAt = point;
        return snapTo(point, targets);
      },
      stop() {
        stopFitting();
        stopForgetting();
      },
    };
  }

  return { snapPoint, startSnapping };
}
