import { plusOrMinus } from "../../exports/stakeout/names.js";
import { accuracyOf, warningsFor } from "../../measuring/stakeout/accuracy.js";
import { useFormat } from "../../state/hooks.js";
import { isCheckDue, isDriftChecked } from "../../state/stakeout/visit.js";
import StatusBadge from "../stage/StatusBadge.js";
import { useVisit } from "./hooks.js";

/** The estimate is green only while a recent check stands behind it, and no warning holds. */
export default function AccuracyBadge({ site, target }) {
  const format = useFormat();
  const { t } = format;
  const accuracy = accuracyOf(site);
  const isChecked = useVisit(isDriftChecked) && accuracy.driftM !== null;
  const isDue = useVisit(isCheckDue);
  const estimate = plusOrMinus(accuracy.estimateM, format);
  const isSound = isChecked && !isDue && warningsFor(site, target ? [target.designPos] : []).length === 0;
  const request = site.controlPoints.length > 0 ? "stakeout.accuracy.checkDue" : "stakeout.accuracy.noControl";

  return (
    <StatusBadge
      tone={isSound ? "green" : "orange"}
      icon={isSound ? "checkmark-circle" : "warning"}
      text={isChecked ? estimate : t("stakeout.accuracy.unchecked", { estimate })}
      detail={isDue ? t(request) : null}
    />
  );
}
