import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat, useRecord } from "../../state/hooks.js";
import { takeSitePicture } from "../../state/stakeout/sitePicture.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";

export default function FinishingActions({ captureId, onCompare }) {
  const app = useApp();
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  const hasPicture = useRecord(captureId).snapshots.length > 0;
  return (
    <>
      <SideButton
        icon={hasPicture ? "camera" : "camera-outline"}
        label={t(hasPicture ? "stakeout.guide.retake" : "stakeout.guide.picture")}
        disabled={!isTracking}
        onPress={() => takeSitePicture(app, captureId).then(() => app.services.haptics.tap())}
      />
      <MainButton icon="list" label={t("stakeout.comparison.open")} onPress={onCompare} />
    </>
  );
}
