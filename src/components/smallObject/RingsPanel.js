import { useEffect } from "react";
import { MOST_PHOTOS } from "../../measuring/photoModel/photo.js";
import { nextRingStep } from "../../measuring/smallObject/rings.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { takeFrame } from "../../state/photos/frames.js";
import { useFrameSample } from "../camera/hooks.js";
import ShutterPanel from "../photos/ShutterPanel.js";

/** The shutter, with the next step round the rings. It turns green, with a tap, where a photo is missing. */
export default function RingsPanel({ captureId, frames, coverage, onFinish }) {
  const app = useApp();
  const { t } = useFormat();
  const ringStep = useFrameSample(({ camera }) => nextRingStep(coverage, camera)) ?? "first";
  const step = frames.length < MOST_PHOTOS ? ringStep : "full";
  const isDue = step === "shoot";
  const missing = coverage.rings.flat().filter((hasPhoto) => !hasPhoto).length;

  useEffect(() => {
    if (isDue) app.services.haptics.tap();
  }, [app, isDue]);

  return (
    <ShutterPanel
      hint={t(`smallObject.steps.${step}`, { missing })}
      frames={frames}
      isAimed={isDue}
      canBuild={frames.length > 0}
      buildLabel={t(app.ar.canReconstruct() ? "photos.build" : "common.done")}
      onShoot={() => takeFrame(app, captureId)}
      onBuild={onFinish}
    />
  );
}
