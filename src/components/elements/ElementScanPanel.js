import { useApp, useFormat } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import ScanPanel from "../scanning/ScanPanel.js";
import { useScanRun } from "../scanning/useScanRun.js";

export default function ElementScanPanel({ capture }) {
  const app = useApp();
  const { t } = useFormat();
  const run = useScanRun(capture.id, { mode: "points" });
  return (
    <ScanPanel
      run={run}
      hint={t(`elements.scanHints.${capture.subType}`)}
      onFinished={() => startProcessing(app, capture.id)}
    />
  );
}
