import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat } from "../../state/hooks.js";
import { markTarget, proposeMark, skipTarget } from "../../state/stakeout/targets.js";
import { amount } from "../../utils/units.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";

export default function MarkingActions({ captureId, aim, target, isOnTarget }) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();
  const isTracking = useArStatus(canMeasure);

  function mark() {
    const proposed = proposeMark(app, captureId, target, aim.point());
    if (!proposed) return;
    if (!proposed.isFarOff) return markTarget(app, captureId, proposed);
    showModal(ConfirmModal, {
      title: t("stakeout.guide.farOffTitle", { error: amount("length", proposed.errorM), number: target.number }),
      text: t("stakeout.guide.farOff"),
      confirmLabel: t("stakeout.guide.markAnyway"),
      onConfirm: () => markTarget(app, captureId, proposed),
    });
  }

  return (
    <>
      <SideButton
        icon="play-skip-forward"
        label={t("stakeout.guide.skip")}
        onPress={() => skipTarget(app, captureId, target)}
      />
      <MainButton
        icon="flag"
        label={t("stakeout.guide.mark")}
        tone={isOnTarget ? "success" : "primary"}
        disabled={!isTracking}
        onPress={mark}
      />
    </>
  );
}
