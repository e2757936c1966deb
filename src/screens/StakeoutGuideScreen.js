import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAim } from "../components/camera/hooks.js";
import AccuracyBadge from "../components/stakeout/AccuracyBadge.js";
import GuideArrow from "../components/stakeout/GuideArrow.js";
import GuidePanel from "../components/stakeout/GuidePanel.js";
import GuideReadout from "../components/stakeout/GuideReadout.js";
import { useGroundPlacer, useLayouts, useSite } from "../components/stakeout/hooks.js";
import SiteStage from "../components/stakeout/SiteStage.js";
import { useNewPins } from "../components/stakeout/useNewPins.js";
import { guideShapes, referenceShapes } from "../exports/stakeout/siteShapes.js";
import { guidedTargetOf } from "../measuring/stakeout/layouts.js";
import { useApp, useFormat } from "../state/hooks.js";
import { createGuidance } from "../state/stakeout/guidance.js";

export default function StakeoutGuideScreen({ route }) {
  const { captureId, layoutId } = route.params;
  const app = useApp();
  const format = useFormat();
  const isFocused = useIsFocused();
  const aim = useAim({ snaps: false });
  const newPins = useNewPins(captureId);
  const site = useSite(captureId);
  const layout = useLayouts(site).find(({ id }) => id === layoutId);
  const target = guidedTargetOf(layout);
  const onGround = useGroundPlacer(site);

  const guidance = useMemo(() => createGuidance(app, captureId, aim, target?.designPos), [app, captureId, aim, target]);
  useEffect(() => (isFocused ? guidance.start() : undefined), [guidance, isFocused]);
  const isOnTarget = useStore(guidance.status, (status) => status.isOnTarget);
  const heightM = useStore(guidance.status, (status) => status.heightM);

  const shapes = useMemo(
    () => [...referenceShapes(site, format), ...guideShapes(layout, onGround, { isOnTarget, heightM })],
    [site, layout, onGround, isOnTarget, heightM, format],
  );

  return (
    <SiteStage
      captureId={captureId}
      aim={aim}
      newPins={newPins}
      shapes={shapes}
      tipsKey="stakeout.guide.tips"
      badge={<AccuracyBadge site={site} target={target} />}
      legend={target && <GuideReadout key={target.id} guidance={guidance} target={target} />}
      overlay={target && <GuideArrow guidance={guidance} />}
    >
      <GuidePanel
        captureId={captureId}
        layout={layout}
        aim={aim}
        isOnTarget={isOnTarget}
        onPinAgain={newPins.askToBegin}
      />
    </SiteStage>
  );
}
