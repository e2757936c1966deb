import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat, useRecord } from "../../state/hooks.js";
import { addControlPoint } from "../../state/stakeout/setup.js";
import AppText from "../AppText.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";

/** Control points come before the lines, since no check can find drift that gathered before they were added. */
export default function ControlFirstPanel({ captureId, onSkip }) {
  const app = useApp();
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  const hasOne = useRecord(captureId).controlPoints.length > 0;
  const hint = t(hasOne ? "stakeout.control.secondHint" : "stakeout.control.firstHint");

  const actions = (
    <>
      <SideButton icon="play-skip-forward" label={t("stakeout.guide.skip")} onPress={onSkip} />
      <MainButton
        icon="add-circle"
        label={t("stakeout.control.add")}
        disabled={!isTracking}
        onPress={() => addControlPoint(app, captureId)}
      />
    </>
  );
  return (
    <ToolPanel hint={isTracking ? hint : t("ar.notTracking")} actions={actions}>
      <AppText variant="note" className="px-2 text-ink-soft">
        {t("stakeout.control.why")}
      </AppText>
    </ToolPanel>
  );
}
