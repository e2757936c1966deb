import { hasDrifted } from "../../measuring/stakeout/comparison.js";
import { isOnTarget } from "../../measuring/stakeout/guidance.js";
import { isMarked } from "../../measuring/stakeout/layouts.js";
import { amount } from "../../utils/units.js";

/** A target as a ChoiceRow takes it, with its error and the drift that was found after it. */
export function targetChoice(target, { t }) {
  const { number, errorM, driftM } = target;
  const name = t("stakeout.guide.point", { number });
  if (!isMarked(target))
    return { name, icon: "flag-outline", tone: "blue", explanation: t("stakeout.guide.notMarked") };

  const figures = { error: amount("joinery", errorM), drift: amount("joinery", driftM) };
  const explanation = t(driftM === null ? "stakeout.guide.markedUnchecked" : "stakeout.guide.markedChecked", figures);
  if (!isOnTarget(errorM) || hasDrifted(target)) return { name, icon: "warning", tone: "orange", explanation };
  return { name, icon: "flag", tone: driftM === null ? "blue" : "green", explanation };
}
