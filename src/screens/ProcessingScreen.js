import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import Button from "../components/Button.js";
import Card from "../components/Card.js";
import Message from "../components/Message.js";
import ConfirmModal from "../components/modals/ConfirmModal.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import { CAPTURE_LOOKS } from "../components/projects/captureLooks.js";
import { useStartCapture } from "../components/projects/useStartCapture.js";
import ProcessingStatus from "../components/scanning/ProcessingStatus.js";
import { hasResults, kindNameOf, kindOf } from "../state/captureKinds/index.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";

/** A capture that is being processed or has failed. It gives way to the result as soon as that is ready. */
export default function ProcessingScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();
  const isFocused = useIsFocused();
  const startCapture = useStartCapture();
  const record = useRecord(captureId);
  const { capture } = record;
  const kindName = kindNameOf(capture);
  const { screenFor, resumeScreen, discardUnfinished } = kindOf(capture);
  const resultScreen = screenFor(record);
  const hasFailed = capture.status === "failed";
  const canDiscard = hasFailed && Boolean(discardUnfinished) && hasResults(record);

  useEffect(() => {
    if (isFocused && capture.status === "ready") navigation.replace(resultScreen, { captureId });
  }, [isFocused, capture.status, navigation, resultScreen, captureId]);

  const askToDiscard = () =>
    showModal(ConfirmModal, { ...t("scanning.discardQuestion"), onConfirm: () => discardUnfinished(app, captureId) });

  return (
    <Page title={capture.name}>
      <Message
        {...CAPTURE_LOOKS[kindName]}
        title={t(hasFailed ? "captures.failedTitle" : "captures.workingTitle")}
        text={t(hasFailed ? "captures.failed" : "captures.working")}
      />
      <Card>
        <ProcessingStatus captureId={captureId} />
        {hasResults(record) && (
          <Button
            label={t("captures.openSoFar")}
            tone="tinted"
            onPress={() => navigation.replace(resultScreen, { captureId })}
          />
        )}
        {hasFailed && resumeScreen && (
          <Button
            label={t("scanning.resume")}
            tone="tinted"
            onPress={() => navigation.replace(resumeScreen, { captureId })}
          />
        )}
        {canDiscard && <Button label={t("scanning.discard")} tone="quietDanger" onPress={askToDiscard} />}
        {hasFailed && !canDiscard && (
          <Button label={t("captures.scanAgain")} tone="quiet" onPress={() => startCapture(kindName)} />
        )}
      </Card>
    </Page>
  );
}
