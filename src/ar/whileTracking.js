import { canMeasure } from "./session.js";

const SLOWER_WHEN_HOT = 3;

/**
 * Runs an async task again and again while tracking is good, `restS` apart, and less often on a hot phone.
 * A run never starts before the last has ended, so frames are skipped sooner than queued. Returns `stop`.
 * A task that keeps failing is reported once, or its message would come back faster than the user can close it.
 */
export function repeatWhileTracking({ on, emit, status }, restS, task) {
  let isRunning = false;
  let isFailing = false;
  let restingSinceS = -Infinity;

  return on("frame", async (frame) => {
    const current = status.getState();
    const isHot = ["serious", "critical"].includes(current.tracking.thermal);
    if (isRunning) restingSinceS = frame.timeS;
    const hasRested = frame.timeS - restingSinceS >= restS * (isHot ? SLOWER_WHEN_HOT : 1);
    if (isRunning || !hasRested || !canMeasure(current)) return;

    isRunning = true;
    restingSinceS = frame.timeS;
    try {
      await task(frame);
      isFailing = false;
    } catch (error) {
      if (!isFailing) emit("failure", error);
      isFailing = true;
    } finally {
      isRunning = false;
    }
  });
}
