import { useEffect, useMemo } from "react";
import CameraStage from "../components/camera/CameraStage.js";
import { useAim, useFrameSample } from "../components/camera/hooks.js";
import AimRing from "../components/photos/AimRing.js";
import FrameCounter from "../components/photos/FrameCounter.js";
import { planShapes } from "../components/photos/planShapes.js";
import ShotHint from "../components/photos/ShotHint.js";
import ShutterPanel from "../components/photos/ShutterPanel.js";
import { useGuidance } from "../components/photos/useGuidance.js";
import { usePhotoPlan } from "../components/photos/usePhotoPlan.js";
import { positionOf } from "../geometry/transform.js";
import { reportFailure } from "../state/failures.js";
import { useApp, useArStatus, useFormat, useRecord } from "../state/hooks.js";
import { takeScanPhoto, toggleCapturePoint } from "../state/photos/photoCapture.js";
import { sourceOf } from "../state/photos/scanSources.js";
import { startProcessing } from "../state/processing.js";
import { Refusal } from "../utils/refusal.js";

export default function PhotoCaptureScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const { t } = useFormat();
  const record = useRecord(captureId);
  const frames = record.photoFrames;
  const aim = useAim({ snaps: false });
  const anchors = useArStatus((status) => status.anchors);

  const { plan, failure } = usePhotoPlan(record);
  const toWorld = useFrameSample(({ camera }) => sourceOf(record).toWorld(record, anchors, positionOf(camera)));
  const guide = useMemo(() => ({ plan, toWorld }), [plan, toWorld]);
  const next = useGuidance(guide, ({ shot, step }) => ({ shot, isThere: step !== "walk", isAimed: step === "shoot" }));
  const shapes = useMemo(() => planShapes(guide, next), [guide, next]);

  useEffect(() => {
    if (next?.isAimed) app.services.haptics.tap();
  }, [app, next?.isAimed]);

  async function build() {
    await startProcessing(app, captureId);
    navigation.goBack();
  }

  function giveUp() {
    navigation.goBack();
    reportFailure(app, new Refusal("photos.placeNotFound"));
  }

  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: false }}
      tipsKey="photos.tips"
      badge={
        <FrameCounter count={frames.length} detail={next && t("photos.suggested", { count: plan.shots.length })} />
      }
      shapes={shapes}
      aim={aim}
      overlay={<AimRing guide={guide} />}
      onPick={plan && ((point) => toggleCapturePoint(app, captureId, plan.survey, point))}
      onLost={giveUp}
    >
      <ShutterPanel
        hint={failure ? t(failure.key, failure.values) : <ShotHint guide={guide} frameCount={frames.length} />}
        frames={frames}
        isAimed={next?.isAimed}
        canBuild={frames.length > 0}
        onShoot={plan && (() => takeScanPhoto(app, record, plan.survey, plan.points))}
        onBuild={build}
      />
    </CameraStage>
  );
}
