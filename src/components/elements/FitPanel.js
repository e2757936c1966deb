import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { kindOf, screenOf } from "../../state/captureKinds/index.js";
import { startElementOver } from "../../state/elements/edits.js";
import { photographElement } from "../../state/elements/picture.js";
import { useApp, useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Glass from "../Glass.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import { isWorthRetrying } from "../scanning/isWorthRetrying.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import UnitToggle from "../UnitToggle.js";

/** What came of an element's scan, while the camera is still on it: its progress, its failure, or the fit to check. */
export default function FitPanel({ record }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const showModal = useModal();
  const { id: captureId, status } = record.capture;
  const startOver = () => startElementOver(app, captureId);

  if (status !== "ready") {
    return (
      <Glass className="p-3">
        <ProcessingStatus captureId={captureId} />
        {status === "failed" && (
          <Button
            label={t("elements.scanAgain")}
            tone={isWorthRetrying(record.capture) ? "tinted" : "primary"}
            onPress={startOver}
            className="mt-3"
          />
        )}
      </Glass>
    );
  }

  const askToStartOver = () =>
    showModal(ConfirmModal, {
      ...t("elements.scanAgainQuestion"),
      confirmLabel: t("elements.scanAgain"),
      onConfirm: startOver,
    });

  async function accept() {
    await photographElement(app, record);
    navigation.replace(screenOf(record), { captureId });
  }

  const actions = (
    <>
      <SideButton icon="refresh" label={t("elements.scanAgain")} onPress={askToStartOver} />
      <MainButton icon="checkmark-circle" label={t("elements.keep")} onPress={accept} />
    </>
  );
  return (
    <ToolPanel hint={t("elements.checkHint")} actions={actions}>
      <View className="flex-row items-center gap-2 pl-2">
        <AppText variant="strong" className="flex-1">
          {kindOf(record.capture).summary(record, format)}
        </AppText>
        <UnitToggle />
      </View>
    </ToolPanel>
  );
}
