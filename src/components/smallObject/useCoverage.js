import { useMemo } from "react";
import { coverageOf } from "../../measuring/smallObject/rings.js";
import { useArStatus } from "../../state/hooks.js";

/** What the frames cover, from where their anchors lie now. */
export function useCoverage(frames) {
  const anchors = useArStatus((status) => status.anchors);
  return useMemo(() => coverageOf(frames.map(({ id, camera }) => anchors[id] ?? camera)), [frames, anchors]);
}
