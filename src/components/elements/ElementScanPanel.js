import { useEffect, useState } from "react";
import { startTrialFits } from "../../state/elements/trialFits.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import ScanPanel from "../scanning/ScanPanel.js";
import { useScanRun } from "../scanning/useScanRun.js";
import FoundSizes from "./FoundSizes.js";

const SIZES_TO_FIND = {
  opening: ["widthM", "heightM", "sillM", "revealM"],
  stairs: ["stepCount", "totalRiseM", "widthM"],
};

function useTrialSizes(subType, { count, peek, stoppedBy }) {
  const app = useApp();
  const [sizes, setSizes] = useState({});
  const isGrowing = count > 0 && !stoppedBy;
  useEffect(
    () => (isGrowing ? startTrialFits(app, subType, peek, setSizes) : undefined),
    [app, subType, peek, isGrowing],
  );
  return sizes;
}

/** Gathers an element's points, shows the sizes found so far, and asks for the first one that is missing. */
export default function ElementScanPanel({ capture: { id, subType } }) {
  const app = useApp();
  const { t } = useFormat();
  const run = useScanRun(id, { mode: "points" });
  const sizes = useTrialSizes(subType, run);
  const names = SIZES_TO_FIND[subType];
  const missing = names.filter((name) => !Number.isFinite(sizes[name]));

  return (
    <ScanPanel
      run={run}
      hint={t(missing.length > 0 ? `elements.scanHints.${subType}.${missing[0]}` : "elements.allFound")}
      onFinished={() => startProcessing(app, id)}
    >
      <FoundSizes names={names} sizes={sizes} />
    </ScanPanel>
  );
}
