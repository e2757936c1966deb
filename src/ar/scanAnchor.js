import { compose, translation } from "../geometry/transform.js";
import { scale } from "../geometry/vector3.js";
import { Cancelled } from "../utils/jobs.js";

export const SCAN_ANCHOR = "scan";

// In metres and in radians. A smaller move is lost in the sensor's noise.
const LEAST_JUMP = 0.001;

/**
 * Pins the world where a scan begins, and gives `takeBearing()`. A bearing says how things lie at one moment:
 * all `anchors`, the `shift` by which tracking has moved the world since the pin, and whether it `hasJumped()` again.
 */
export async function pinScan(session, position) {
  await session.addAnchor(SCAN_ANCHOR, translation(position));

  return async function takeBearing() {
    const anchors = await session.readAnchors();
    const anchor = anchors[SCAN_ANCHOR];
    // Another session has started, in a frame that is not this scan's.
    if (!anchor) throw new Cancelled();
    return {
      anchors,
      shift: compose(anchor, translation(scale(position, -1))),
      async hasJumped() {
        const anchorNow = (await session.readAnchors())[SCAN_ANCHOR];
        return !anchor.every((value, index) => Math.abs(value - anchorNow?.[index]) < LEAST_JUMP);
      },
    };
  };
}
