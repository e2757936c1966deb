import { distance2, toPlan } from "../../geometry/vector2.js";
import { spansOf } from "../../measuring/stakeout/comparison.js";
import { guidedTargetOf, isMarked, layoutOf, nextTargetAfter } from "../../measuring/stakeout/layouts.js";
import { isAtMost } from "../../utils/limits.js";
import { editCapture } from "../records.js";
import { intoFrame, requireSiteFrame } from "./siteFrame.js";
import { beginVisit } from "./visit.js";

// A tap can shake the aim out of the green. Farther off than this, it is more likely a slip of the thumb.
const SURELY_MEANT_WITHIN_M = 0.05;

const DOUBLE_TAP = { withinS: 1, withinM: 0.1 };

/** What marking a target at an aimed point of the session would give. Null for the second tap of a double tap. */
export function proposeMark(app, captureId, target, aimedPoint) {
  const frame = requireSiteFrame(app, captureId);
  const seenAt = intoFrame(frame, aimedPoint);
  const markedPos = toPlan(seenAt);
  const { timeS } = app.ar.latestFrame();
  const { lastMark } = app.siteVisit.getState();
  const isSoon = lastMark && timeS - lastMark.timeS < DOUBLE_TAP.withinS;
  if (isSoon && distance2(markedPos, lastMark.markedPos) < DOUBLE_TAP.withinM) return null;

  const errorM = distance2(markedPos, target.designPos);
  return { target, frame, seenAt, markedPos, errorM, timeS, isFarOff: !isAtMost(errorM, SURELY_MEANT_WITHIN_M) };
}

/** A peg that is set anew is no longer where it was taped to. */
function tapingWithout(layout, lines, { number }) {
  const kept = spansOf(layout, lines).filter((span) => span.tapedM !== null && !span.numbers.includes(number));
  return Object.fromEntries(kept.map((span) => [span.name, span.tapedM]));
}

/** Saves a proposed mark, and guides on to the next target. */
export async function markTarget(app, captureId, mark) {
  const { target, seenAt, markedPos, errorM } = mark;
  beginVisit(app, captureId);
  await editCapture(app, captureId, (change, record) => {
    const layout = layoutOf(record, target.layoutId);
    if (guidedTargetOf(layout)?.id !== target.id) return;
    change.update("stakeTargets", target.id, {
      state: "marked",
      markedPos,
      markedHeightM: seenAt[1],
      errorM,
      driftM: null,
    });
    change.update("layouts", layout.id, { tapedM: tapingWithout(layout, record.referenceLines, target) });
    const next = nextTargetAfter(layout, target);
    if (next) change.update("stakeTargets", next.id, { state: "guiding" });
  });
  const others = app.siteVisit.getState().markedSinceCheck.filter((earlier) => earlier.target.id !== target.id);
  app.siteVisit.setState({ lastMark: mark, markedSinceCheck: [...others, mark] });
  app.services.haptics.success();
}

function switchTarget(change, layout, targetId) {
  const left = guidedTargetOf(layout);
  if (left) change.update("stakeTargets", left.id, { state: isMarked(left) ? "marked" : "pending" });
  if (targetId) change.update("stakeTargets", targetId, { state: "guiding" });
}

/** Guides to any target. One that is marked keeps its mark until it gets a new one. */
export function guideTo(app, captureId, target) {
  return editCapture(app, captureId, (change, record) =>
    switchTarget(change, layoutOf(record, target.layoutId), target.id),
  );
}

/** Goes on to the next unmarked target. After the last, none is guided to. */
export function skipTarget(app, captureId, target) {
  return editCapture(app, captureId, (change, record) => {
    const layout = layoutOf(record, target.layoutId);
    switchTarget(change, layout, nextTargetAfter(layout, target)?.id);
  });
}
