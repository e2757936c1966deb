import { useMemo } from "react";
import { useAim } from "../components/camera/hooks.js";
import StatusBadge from "../components/stage/StatusBadge.js";
import ControlLegend from "../components/stakeout/ControlLegend.js";
import { useFrame, useGroundPlacer, useIsForDigging, useLayouts, useSite } from "../components/stakeout/hooks.js";
import PinGap from "../components/stakeout/PinGap.js";
import SetupPanel from "../components/stakeout/SetupPanel.js";
import SiteStage from "../components/stakeout/SiteStage.js";
import { useNewPins } from "../components/stakeout/useNewPins.js";
import { layoutShape, referenceShapes } from "../exports/stakeout/siteShapes.js";
import { angleOfLinesDeg, arePinned } from "../measuring/stakeout/referenceLines.js";
import { useFormat } from "../state/hooks.js";
import { siteAnchorId } from "../state/stakeout/siteFrame.js";
import { amount } from "../utils/units.js";

function AngleBadge({ lines }) {
  const { t } = useFormat();
  const text = t("stakeout.setup.angle", { angle: amount("angle", angleOfLinesDeg(lines)) });
  return <StatusBadge tone="blue" icon="angle" text={text} />;
}

export default function StakeoutSetupScreen({ route }) {
  const { captureId, scansGround = false } = route.params;
  const format = useFormat();
  const aim = useAim({ snaps: false });
  const newPins = useNewPins(captureId);
  const site = useSite(captureId);
  const layouts = useLayouts(site);
  const onGround = useGroundPlacer(site);
  const frame = useFrame(siteAnchorId(captureId));
  const lines = site.referenceLines;
  const isForDigging = useIsForDigging(captureId) || scansGround;

  const shapes = useMemo(
    () => [...referenceShapes(site, format), ...layouts.map((layout) => layoutShape(layout, onGround))],
    [site, layouts, onGround, format],
  );

  return (
    <SiteStage
      captureId={captureId}
      aim={aim}
      newPins={newPins}
      shapes={shapes}
      showMesh={isForDigging && arePinned(lines)}
      tipsKey="stakeout.setup.tips"
      badge={arePinned(lines) ? <AngleBadge lines={lines} /> : null}
      legend={<ControlLegend captureId={captureId} />}
      overlay={<PinGap aim={aim} lines={lines} frame={frame} />}
    >
      <SetupPanel captureId={captureId} isForDigging={isForDigging} onPinAgain={newPins.askToBegin} />
    </SiteStage>
  );
}
