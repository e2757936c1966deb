import { View } from "react-native";
import { outerSizesText } from "../../exports/smallObject/objectSections.js";
import { useApp, useFormat, useProcessing } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import { haveFramesChanged, requireEnoughPhotos } from "../../state/smallObject/build.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import ToolButton from "../stage/ToolButton.js";
import { useMorePhotos } from "./useMorePhotos.js";

/** A small object's rows in the viewer's panel: its W × D × H, and the means to better the model. */
export default function ObjectRows({ record }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const { id: captureId, status } = record.capture;
  const [{ box }] = record.objectModels;
  const morePhotos = useMorePhotos(captureId);
  const isBuilding = Boolean(useProcessing(captureId));

  function rebuild() {
    requireEnoughPhotos(record);
    return startProcessing(app, captureId);
  }

  return (
    <>
      <View className="flex-row gap-1">
        <View accessible className="flex-1 justify-center rounded-control bg-white px-2.5 py-0.5">
          {box && <AppText variant="tiny">{t("smallObject.outerSizes")}</AppText>}
          <AppText variant="strong">{box ? outerSizesText(box, format) : t("smallObject.notToScale")}</AppText>
        </View>
        <ToolButton {...morePhotos} disabled={isBuilding} className="grow-0" />
      </View>
      <ProcessingStatus captureId={captureId} />
      {status === "ready" && haveFramesChanged(record) && (
        <Button icon="refresh" label={t("photoModel.rebuild")} onPress={rebuild} className="min-h-touch" />
      )}
    </>
  );
}
