import { View } from "react-native";
import { useApp, useFormat, useProcessing } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import { haveFramesChanged, requireEnoughPhotos } from "../../state/smallObject/build.js";
import Button from "../Button.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import MorePhotosButton from "./MorePhotosButton.js";

/** The viewer panel's row for bettering a model: more photos, Rebuild, and a rebuild's progress or failure. */
export default function RebuildRow({ record }) {
  const app = useApp();
  const { t } = useFormat();
  const { id: captureId, status } = record.capture;
  const isBuilding = Boolean(useProcessing(captureId));

  function rebuild() {
    requireEnoughPhotos(record);
    return startProcessing(app, captureId);
  }

  return (
    <>
      <ProcessingStatus captureId={captureId} />
      {!isBuilding && (
        <View className="flex-row gap-2">
          <MorePhotosButton captureId={captureId} className="min-h-touch shrink grow" />
          {status === "ready" && haveFramesChanged(record) && (
            <Button
              icon="refresh"
              label={t("photoModel.rebuild")}
              onPress={rebuild}
              className="min-h-touch shrink grow"
            />
          )}
        </View>
      )}
    </>
  );
}
