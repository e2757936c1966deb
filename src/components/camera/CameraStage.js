import { useEffect, useEffectEvent, useState } from "react";
import Stage from "../stage/Stage.js";
import CameraScene from "./CameraScene.js";
import { useCameraPhase, useHeldCamera } from "./hooks.js";
import RelocalisingCard from "./RelocalisingCard.js";
import TrackingBadge from "./TrackingBadge.js";

/**
 * A Stage over the camera, which holds the capture's AR session with the options in `session`.
 * `onLost` is called when a saved capture's place is not found again, or the user stops looking for it.
 * The rest goes to CameraScene: `showMesh`, `shapes`, an `aim` for the reticle, `aimFrom`, `onPick` and `overlay`.
 */
export default function CameraStage({
  captureId,
  session,
  tipsKey,
  badge,
  legend,
  corner,
  onLost,
  children,
  ...scene
}) {
  useHeldCamera(captureId, session);
  const phase = useCameraPhase(captureId);
  const isLive = phase === "live";
  // The loupe is part of the scene, so the legend would lie over it.
  const [hasLoupe, setHasLoupe] = useState(false);

  const reportLost = useEffectEvent(() => onLost());
  useEffect(() => {
    if (phase === "lost") reportLost();
  }, [phase]);

  return (
    <Stage
      scene={<CameraScene isLive={isLive} onLoupe={setHasLoupe} {...scene} />}
      badge={<TrackingBadge>{badge}</TrackingBadge>}
      legend={isLive && !hasLoupe && legend}
      corner={isLive && corner}
      tipsKey={tipsKey}
    >
      {phase === "relocalising" && <RelocalisingCard captureId={captureId} onGiveUp={onLost} />}
      {isLive && children}
    </Stage>
  );
}
