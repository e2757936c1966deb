import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat, useRecord } from "../../state/hooks.js";
import { checkControlPoint } from "../../state/stakeout/checks.js";
import { isCheckDue } from "../../state/stakeout/visit.js";
import { useModal } from "../modals/useModal.js";
import ToolButton from "../stage/ToolButton.js";
import CheckModal from "./CheckModal.js";
import { useVisit } from "./hooks.js";

/** Checks the control point under the reticle. It glows when a check is due. */
export default function CheckButton({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();
  const hasControl = useRecord(captureId).controlPoints.length > 0;
  const isTracking = useArStatus(canMeasure);
  const isDue = useVisit(isCheckDue);
  return (
    <ToolButton
      icon="locate"
      tone="orange"
      label={t("stakeout.control.check")}
      isActive={hasControl && isDue}
      disabled={!hasControl || !isTracking}
      onPress={async () => showModal(CheckModal, { captureId, check: await checkControlPoint(app, captureId) })}
    />
  );
}
