import { TEMPLATES } from "./templates.js";

export const isMarked = (target) => target.markedPos !== null;

/** A record's layouts, each with its `targets` in order, their designed `points`, and whether it `isClosed`. */
export function layoutsOf({ layouts, stakeTargets }) {
  return layouts.map((layout) => {
    const targets = stakeTargets.filter((target) => target.layoutId === layout.id);
    const points = targets.map((target) => target.designPos);
    return { ...layout, targets, points, isClosed: TEMPLATES[layout.template].isClosed };
  });
}

export const layoutOf = (record, layoutId) => layoutsOf(record).find((layout) => layout.id === layoutId);

export const guidedTargetOf = (layout) => layout.targets.find((target) => target.state === "guiding");

/** The first unmarked target after this one, going round to those that were skipped. */
export function nextTargetAfter({ targets }, { number }) {
  const waiting = targets.filter((target) => !isMarked(target) && target.number !== number);
  return waiting.find((target) => target.number > number) ?? waiting[0];
}
