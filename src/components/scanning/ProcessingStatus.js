import { View } from "react-native";
import { useApp, useFormat, useProcessing, useRecord } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import AppText from "../AppText.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import ProgressBar from "../ProgressBar.js";
import { isWorthRetrying } from "./isWorthRetrying.js";

/** A capture's progress with Cancel while it is processed, and the reason with Retry once that has failed. */
export default function ProcessingStatus({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const { capture } = useRecord(captureId);
  const job = useProcessing(captureId);

  if (job) {
    return (
      <View className="gap-3">
        <AppText variant="strong">{t("captures.processing")}</AppText>
        <ProgressBar label={t("captures.processing")} fraction={job.progress} />
        <Button label={t("common.cancel")} tone="tinted" onPress={job.cancel} />
      </View>
    );
  }
  if (capture.status === "ready") return null;

  // On a full disk, even the reason for a failure may not have been saved.
  const failure = capture.failure ?? { key: "captures.cutOff" };
  return (
    <View className="gap-3">
      <Banner text={t(failure.key, failure.values)} />
      {isWorthRetrying(capture) && (
        <Button label={t("common.retry")} icon="refresh" onPress={() => startProcessing(app, captureId)} />
      )}
    </View>
  );
}
