import { useNavigation } from "@react-navigation/native";
import { hasResults, kindNameOf, kindOf } from "../../state/captureKinds/index.js";
import { useApp, useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import { useStartCapture } from "../projects/useStartCapture.js";
import { isWorthRetrying } from "./isWorthRetrying.js";

/** What can be done about a failed scan apart from retrying: go on with it, and delete it or start another. */
export default function WaysOn({ record }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const showModal = useModal();
  const startCapture = useStartCapture();
  const { capture } = record;
  const { resumeScreen, hasUnfinishedScan, discardUnfinished } = kindOf(capture);
  // Then it is only a photo model that has failed.
  if (hasResults(record) && hasUnfinishedScan && !hasUnfinishedScan(record)) return null;

  const askToDiscard = () =>
    showModal(ConfirmModal, { ...t("scanning.discardQuestion"), onConfirm: () => discardUnfinished(app, capture.id) });

  return (
    <>
      {resumeScreen && (
        <Button
          label={t("scanning.resume")}
          tone={isWorthRetrying(capture) ? "tinted" : "primary"}
          onPress={() => navigation.replace(resumeScreen, { captureId: capture.id })}
        />
      )}
      {discardUnfinished && hasResults(record) ? (
        <Button label={t("scanning.discard")} tone="quietDanger" onPress={askToDiscard} />
      ) : (
        <Button label={t("captures.scanAgain")} tone="quiet" onPress={() => startCapture(kindNameOf(capture))} />
      )}
    </>
  );
}
