import { View } from "react-native";
import { canMeasure } from "../../ar/session.js";
import { progressOf } from "../../exports/stakeout/names.js";
import { warningsFor } from "../../measuring/stakeout/accuracy.js";
import { doubtfulMarksOf } from "../../measuring/stakeout/comparison.js";
import { guidedTargetOf } from "../../measuring/stakeout/layouts.js";
import { useApp, useArStatus, useFormat, useRecord } from "../../state/hooks.js";
import { guideTo } from "../../state/stakeout/targets.js";
import AppText from "../AppText.js";
import MenuModal from "../modals/MenuModal.js";
import { useModal } from "../modals/useModal.js";
import ToolButton from "../stage/ToolButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import AddControlButton from "./AddControlButton.js";
import CheckButton from "./CheckButton.js";
import FinishingActions from "./FinishingActions.js";
import MarkingActions from "./MarkingActions.js";
import { targetChoice } from "./targetChoice.js";
import { useLayoutSteps } from "./useLayoutSteps.js";

/** A warning takes the place of the progress, since a taller panel would hide the arrow on a small phone. */
function hintFor(record, layout, format) {
  const target = guidedTargetOf(layout);
  const progress = progressOf(layout.targets, format);
  const needsCheck = record.controlPoints.length > 0 && doubtfulMarksOf(layout).unchecked.length > 0;
  if (!target) return needsCheck ? format.t("stakeout.guide.lastCheck", { progress }) : progress;

  const warnings = warningsFor(record, [target.designPos]);
  if (warnings.length === 0) return progress;
  return (
    <AppText variant="label" className="text-orange-deep">
      {warnings.map(({ key, values }) => format.t(key, values)).join(" ")}
    </AppText>
  );
}

export default function GuidePanel({ captureId, layout, aim, isOnTarget, onPinAgain }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const isTracking = useArStatus(canMeasure);
  const record = useRecord(captureId);
  const { compare } = useLayoutSteps(captureId, layout.id);
  const hasControl = record.controlPoints.length > 0;
  const target = guidedTargetOf(layout);

  const chooseTarget = () =>
    showModal(MenuModal, {
      title: t("stakeout.guide.points"),
      choices: layout.targets.map((each) => ({
        ...targetChoice(each, format),
        onPress: () => guideTo(app, captureId, each),
      })),
    });

  const actions = target ? (
    <MarkingActions captureId={captureId} aim={aim} target={target} isOnTarget={isOnTarget} />
  ) : (
    <FinishingActions captureId={captureId} onCompare={compare} />
  );

  return (
    <ToolPanel hint={isTracking ? hintFor(record, layout, format) : t("ar.notTracking")} actions={actions}>
      <View className="flex-row gap-1 px-1 pt-1">
        {hasControl ? <CheckButton captureId={captureId} /> : <AddControlButton captureId={captureId} />}
        <ToolButton icon="flag-outline" label={t("stakeout.guide.points")} onPress={chooseTarget} />
        {target && <ToolButton icon="list" label={t("stakeout.comparison.open")} onPress={compare} />}
        <ToolButton icon="pin-outline" label={t("stakeout.resume.pinAgainShort")} onPress={onPinAgain} />
      </View>
    </ToolPanel>
  );
}
