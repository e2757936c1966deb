import { useMemo } from "react";
import { useStore } from "zustand";
import { groundPlacer } from "../../exports/stakeout/siteShapes.js";
import { frameOfAnchor } from "../../geometry/transform.js";
import { layoutsOf } from "../../measuring/stakeout/layouts.js";
import { useApp, useArStatus, useRecord } from "../../state/hooks.js";
import { liveAnchorOf } from "../../state/stakeout/siteFrame.js";

export const useVisit = (select) => useStore(useApp().siteVisit, select);

/** The transform from an anchor's frame to the session's, or null while the session does not have that anchor. */
export function useFrame(anchorId) {
  const anchor = useArStatus((status) => liveAnchorOf(status, anchorId));
  return useMemo(() => anchor && frameOfAnchor(anchor), [anchor]);
}

/** A record's stake-out tables. Unlike the record, they stay the same when the ground or the world map is saved. */
export function useSite(captureId) {
  const { referenceLines, controlPoints, layouts, stakeTargets } = useRecord(captureId);
  return useMemo(
    () => ({ referenceLines, controlPoints, layouts, stakeTargets }),
    [referenceLines, controlPoints, layouts, stakeTargets],
  );
}

export const useLayouts = (site) => useMemo(() => layoutsOf(site), [site]);

export function useGroundPlacer({ referenceLines }) {
  const ground = useVisit((visit) => visit.ground);
  return useMemo(() => groundPlacer(referenceLines, ground), [referenceLines, ground]);
}

/** An excavation that is started from the picker has its lines pinned and its layout typed on these screens too. */
export const useIsForDigging = (captureId) => useRecord(captureId).capture.type === "excavation";
