import { isMarked } from "../../measuring/stakeout/layouts.js";
import { INCH_M } from "../../utils/units.js";

const SMALLEST_SHOWN_M = { metric: 0.001, imperial: INCH_M / 8 };

export const controlPointName = ({ number }, { t }) => t("stakeout.control.short", { number });
export const layoutName = ({ template, number }, { t }) => `${number}. ${t(`stakeout.templates.${template}.short`)}`;
export const spanName = ({ kind, name }, { t }) => t(`stakeout.spans.${kind}`, { name });

export function progressOf(targets, { t }) {
  return t("stakeout.progress", { marked: targets.filter(isMarked).length, total: targets.length });
}

/** An accuracy is never shown as ±0. */
export function plusOrMinus(lengthM, format) {
  return `±${format.show("joinery", Math.max(lengthM, SMALLEST_SHOWN_M[format.unitSystem]))}`;
}
