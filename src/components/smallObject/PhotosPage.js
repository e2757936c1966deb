import { shareCapture } from "../../state/exporting/sharing.js";
import { useApp, useFormat, useProcessing } from "../../state/hooks.js";
import Button from "../Button.js";
import Card from "../Card.js";
import Message from "../Message.js";
import Page from "../Page.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import MorePhotosButton from "./MorePhotosButton.js";

/** A small object with no model: that is being built, or has failed, or cannot be built on this device. */
export default function PhotosPage({ record: { capture, photoFrames } }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const isBuilding = Boolean(useProcessing(capture.id));
  const adviceKey = isBuilding ? "smallObject.building" : "smallObject.notBuilt";

  const actions = (
    <>
      <MorePhotosButton captureId={capture.id} className="flex-1" />
      <Button
        icon="share-outline"
        label={t("smallObject.sharePhotos")}
        tone={capture.status === "ready" ? "primary" : "tinted"}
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
        text={t(app.ar.canReconstruct() ? adviceKey : "smallObject.buildElsewhere")}
      />
      {capture.status !== "ready" && (
        <Card>
          <ProcessingStatus captureId={capture.id} />
        </Card>
      )}
    </Page>
  );
}
