import { shareCapture } from "../../state/exporting/sharing.js";
import { useApp, useFormat, useProcessing } from "../../state/hooks.js";
import Button from "../Button.js";
import Card from "../Card.js";
import Message from "../Message.js";
import Page from "../Page.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import { useMorePhotos } from "./useMorePhotos.js";

/** A small object with no model: that is being built, or has failed, or cannot be built on this device. */
export default function PhotosPage({ record: { capture, photoFrames } }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const morePhotos = useMorePhotos(capture.id);
  const canBuild = app.ar.canReconstruct();
  const isBuilding = Boolean(useProcessing(capture.id)) && canBuild;

  const actions = (
    <>
      <Button {...morePhotos} tone="tinted" className="flex-1" />
      <Button
        icon="share-outline"
        label={t("smallObject.sharePhotos")}
        tone={canBuild ? "tinted" : "primary"}
        disabled={photoFrames.length === 0}
        onPress={() => shareCapture(app, capture.id, "photos", format)}
        className="flex-1"
      />
    </>
  );

  return (
    <Page title={capture.name} footer={!isBuilding && actions}>
      <Message
        icon="images-outline"
        title={t("smallObject.photosSaved", { count: photoFrames.length })}
        text={canBuild ? isBuilding && t("smallObject.building") : t("smallObject.buildElsewhere")}
      />
      {canBuild && capture.status !== "ready" && (
        <Card>
          <ProcessingStatus captureId={capture.id} />
        </Card>
      )}
    </Page>
  );
}
