import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat, useRecord, useSettings } from "../../state/hooks.js";
import { takeSnapshot } from "../../state/measure/snapshots.js";
import { changeSettings } from "../../state/settings.js";
import { saveWorldMap } from "../../state/worldMap.js";
import ExportModal from "../exporting/ExportModal.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolButton from "../stage/ToolButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import UnitToggle from "../UnitToggle.js";
import ToolChooser from "./ToolChooser.js";

const CAMERA_TOOLS = ["distance", "area_surface", "height", "circle"];

export default function MeasurePanel({ captureId, space, aim, measuring }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const showModal = useModal();
  const { capture } = useRecord(captureId);
  const snapping = useSettings((settings) => settings.snapping);
  const isTracking = useArStatus(canMeasure);
  const hasMeasured = measuring.items.length > 0 || measuring.canFinish;

  async function report() {
    if (measuring.canFinish) await measuring.finish();
    await takeSnapshot(app, captureId, space);
    showModal(ExportModal, { captureId });
  }

  async function save() {
    await measuring.finish();
    const isMapped = (await saveWorldMap(app, captureId)) || Boolean(capture.worldMapPath);
    if (isMapped || !hasMeasured) return navigation.goBack();
    showModal(ConfirmModal, {
      title: t("measure.unmappedTitle"),
      text: t("measure.unmapped"),
      confirmLabel: t("measure.leaveAnyway"),
      onConfirm: navigation.goBack,
    });
  }

  const actions = (
    <>
      <SideButton icon="arrow-undo" label={t("common.undo")} disabled={!measuring.canUndo} onPress={measuring.undo} />
      <MainButton
        icon="add-circle"
        label={t("measure.addPoint")}
        disabled={!isTracking}
        onPress={() => measuring.place(aim.point())}
      />
      <SideButton
        icon="checkmark"
        label={t("common.done")}
        isActive={measuring.canFinish}
        disabled={!measuring.canFinish}
        onPress={measuring.finish}
      />
    </>
  );

  return (
    <ToolPanel hint={isTracking ? measuring.hint : t("ar.notTracking")} actions={actions}>
      <ToolChooser names={CAMERA_TOOLS} tool={measuring.tool} onChoose={measuring.chooseTool} />
      <View className="flex-row gap-1">
        <UnitToggle />
        <ToolButton
          role="switch"
          aria-checked={snapping}
          icon={snapping ? "magnet" : "magnet-outline"}
          label={t("measure.snapping")}
          isActive={snapping}
          onPress={() => changeSettings(app, { snapping: !snapping })}
          className="ml-1"
        />
        <ToolButton icon="share-outline" label={t("exporting.report")} disabled={!hasMeasured} onPress={report} />
        <ToolButton icon="save-outline" label={t("common.save")} onPress={save} />
      </View>
    </ToolPanel>
  );
}
