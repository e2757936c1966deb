import { useNavigation } from "@react-navigation/native";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import ScanPanel from "../scanning/ScanPanel.js";
import { useScanRun } from "../scanning/useScanRun.js";

/** Scans a terrain or a site, until Finish hands the scan on to be processed. */
export default function MeshScanPanel({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const { subType } = useRecord(captureId).capture;
  const run = useScanRun(captureId, { mode: "mesh" });
  const size = { thousands: Math.round(run.count / 1e3), millions: run.limit / 1e6 };
  const progress = run.count > 0 ? { label: t("models.scanSize", size), fraction: run.count / run.limit } : null;

  async function process() {
    await startProcessing(app, captureId);
    navigation.replace("Processing", { captureId });
  }
  return <ScanPanel run={run} hint={t(`models.scanHints.${subType}`)} progress={progress} onFinished={process} />;
}
