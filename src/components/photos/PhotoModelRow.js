import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useApp, useFormat, useProcessing, useRecord } from "../../state/hooks.js";
import { needsRebuild } from "../../state/photos/photoModel.js";
import { startProcessing } from "../../state/processing.js";
import AppText from "../AppText.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import ProgressBar from "../ProgressBar.js";
import { useSpaceCheck } from "../projects/useSpaceCheck.js";

/** The viewer panel's row for the photo model: take photos, rebuild, and the progress or failure of a build. */
export default function PhotoModelRow({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const afterSpaceCheck = useSpaceCheck();
  const record = useRecord(captureId);
  const job = useProcessing(captureId);

  if (job) {
    const label = t(record.photoFrames.length > 0 ? "photoModel.building" : "captures.processing");
    return (
      <View key="progress" className="flex-row items-center gap-3 pl-2">
        <View className="flex-1 gap-1">
          <AppText variant="tiny">{label}</AppText>
          <ProgressBar label={label} fraction={job.progress} />
        </View>
        <Button label={t("common.cancel")} tone="tinted" onPress={job.cancel} className="min-h-touch" />
      </View>
    );
  }

  const { failure } = record.capture;
  return (
    <>
      {failure && <Banner text={t(failure.key, failure.values)} />}
      <View className="flex-row gap-2">
        <Button
          icon="camera"
          label={t("photoModel.takePhotos")}
          tone="tinted"
          onPress={() => afterSpaceCheck(() => navigation.navigate("PhotoCapture", { captureId }))}
          className="min-h-touch shrink grow"
        />
        {(failure || needsRebuild(record)) && (
          <Button
            icon="refresh"
            label={t(failure ? "common.retry" : "photoModel.rebuild")}
            onPress={() => startProcessing(app, captureId)}
            className="min-h-touch shrink grow"
          />
        )}
      </View>
    </>
  );
}
