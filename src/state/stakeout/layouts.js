import { layoutOf } from "../../measuring/stakeout/layouts.js";
import { TEMPLATES } from "../../measuring/stakeout/templates.js";
import { Refusal } from "../../utils/refusal.js";
import { editCapture } from "../records.js";
import { nextNumberIn } from "./setup.js";

/** Returns the new layout's id. The guide starts at its first target. */
export function createLayout(app, captureId, { template, inputs, quadrant }) {
  return editCapture(app, captureId, (change, record) => {
    const { points, problem } = TEMPLATES[template].design(inputs, quadrant);
    if (problem) throw new Refusal(problem.key, problem.values);

    const layoutId = change.insert("layouts", { number: nextNumberIn(record.layouts), template });
    const firstNumber = nextNumberIn(record.stakeTargets);
    points.forEach((designPos, index) => {
      const state = index === 0 ? "guiding" : "pending";
      change.insert("stakeTargets", { layoutId, number: firstNumber + index, template, designPos, state });
    });
    return layoutId;
  });
}

export function deleteLayout(app, captureId, layoutId) {
  return editCapture(app, captureId, (change) => change.remove("layouts", layoutId));
}

/** Records what a tape showed for a span, or forgets it when `lengthM` is null. */
export function tapeSpan(app, captureId, { layoutId, spanName, lengthM }) {
  return editCapture(app, captureId, (change, record) => {
    change.update("layouts", layoutId, { tapedM: { ...layoutOf(record, layoutId).tapedM, [spanName]: lengthM } });
  });
}
