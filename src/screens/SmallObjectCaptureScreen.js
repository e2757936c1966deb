import { useState } from "react";
import CameraStage from "../components/camera/CameraStage.js";
import FrameCounter from "../components/photos/FrameCounter.js";
import CannotBuildCard from "../components/smallObject/CannotBuildCard.js";
import ObjectFrame from "../components/smallObject/ObjectFrame.js";
import RingsMap from "../components/smallObject/RingsMap.js";
import RingsPanel from "../components/smallObject/RingsPanel.js";
import { useCoverage } from "../components/smallObject/useCoverage.js";
import { reportFailure } from "../state/failures.js";
import { useApp, useRecord } from "../state/hooks.js";
import { startProcessing } from "../state/processing.js";
import { requireEnoughPhotos } from "../state/smallObject/build.js";
import { Refusal } from "../utils/refusal.js";

export default function SmallObjectCaptureScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const record = useRecord(captureId);
  const frames = record.photoFrames;
  const coverage = useCoverage(frames);
  const canBuild = app.ar.canReconstruct();
  const [isWarning, setWarning] = useState(!canBuild && frames.length === 0);

  async function finish() {
    if (canBuild) requireEnoughPhotos(record);
    await startProcessing(app, captureId);
    navigation.popTo("SmallObject", { captureId });
  }

  function giveUp() {
    navigation.popTo("SmallObject", { captureId });
    reportFailure(app, new Refusal("smallObject.placeNotFound"));
  }

  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: false }}
      tipsKey="smallObject.tips"
      badge={<FrameCounter count={frames.length} />}
      legend={!isWarning && <RingsMap coverage={coverage} />}
      overlay={!isWarning && <ObjectFrame />}
      onLost={giveUp}
    >
      {isWarning ? (
        <CannotBuildCard onGoOn={() => setWarning(false)} />
      ) : (
        <RingsPanel captureId={captureId} frames={frames} coverage={coverage} onFinish={finish} />
      )}
    </CameraStage>
  );
}
