import { useEffect, useMemo } from "react";
import { moveShapes } from "../../exports/measurements/moveShapes.js";
import { inBackground } from "../../state/failures.js";
import { useApp, useArStatus } from "../../state/hooks.js";
import { startProvisionalSession } from "../../state/stakeout/resuming.js";
import { hasSite, SITE_SESSION, siteAnchorId } from "../../state/stakeout/siteFrame.js";
import { beginVisit } from "../../state/stakeout/visit.js";
import CameraStage from "../camera/CameraStage.js";
import HoldStill from "./HoldStill.js";
import { useFrame, useSite } from "./hooks.js";
import LostCard from "./LostCard.js";
import NewPinsPanel from "./NewPinsPanel.js";
import PinGap from "./PinGap.js";

/**
 * A CameraStage whose `shapes` are in the site frame. While the site has not been found, it shows the ways to find it
 * in place of the screen's own parts. `newPins` comes from useNewPins.
 */
export default function SiteStage({ captureId, aim, newPins, shapes, overlay, children, ...parts }) {
  const app = useApp();
  const site = useSite(captureId);
  const frame = useFrame(siteAnchorId(captureId));
  const isProvisional = useArStatus((status) => status.isProvisional);
  const shapesInSession = useMemo(() => (frame ? moveShapes(shapes, frame) : []), [shapes, frame]);
  useEffect(() => {
    if (frame) beginVisit(app, captureId);
  }, [app, captureId, frame]);

  const onLost = () => inBackground(app, startProvisionalSession(app, captureId));
  const stage = { captureId, aim, onLost, session: SITE_SESSION };
  const isLost = isProvisional || (hasSite(site) && !frame);

  const withHoldStill = (own) => (
    <>
      {own}
      <HoldStill />
    </>
  );

  if (!isLost) {
    return (
      <CameraStage {...stage} {...parts} shapes={shapesInSession} overlay={withHoldStill(overlay)}>
        {children}
      </CameraStage>
    );
  }
  return (
    <CameraStage
      {...stage}
      tipsKey="stakeout.resume.tips"
      shapes={newPins.shapes}
      overlay={withHoldStill(<PinGap aim={aim} lines={newPins.lines ?? []} frame={newPins.frame} />)}
    >
      {newPins.lines ? (
        <NewPinsPanel savedLines={site.referenceLines} newPins={newPins} />
      ) : (
        <LostCard captureId={captureId} onPinAgain={newPins.begin} />
      )}
    </CameraStage>
  );
}
