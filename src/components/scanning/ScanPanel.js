import { canMeasure } from "../../ar/session.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import MainButton from "../stage/MainButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import ScanProgress from "./ScanProgress.js";

// From this share of its largest size, a scan says that it will soon stop by itself.
const NEARLY_FULL = 0.8;

/**
 * The panel of a `run` from useScanRun. `onFinished` is called once the whole scan is saved. `progress` is
 * `{ label, fraction }`, where there is any to tell. `before` and `after` stand beside the Finish button.
 */
export default function ScanPanel({ run, hint, progress, before, after, onFinished, children }) {
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  const size = { label: t("scanning.nearLimit"), fraction: run.count / run.limit };
  const shown = size.fraction >= NEARLY_FULL ? size : progress;
  const runningHint = isTracking ? hint : t("ar.notTracking");

  async function finish() {
    await run.finish();
    await onFinished();
  }

  const actions = (
    <>
      {before}
      <MainButton icon="checkmark-circle" label={t("scanning.finish")} onPress={finish} />
      {after}
    </>
  );

  return (
    <ToolPanel hint={run.stoppedBy ? t(`scanning.stoppedBy.${run.stoppedBy}`) : runningHint} actions={actions}>
      {shown && <ScanProgress {...shown} />}
      {children}
    </ToolPanel>
  );
}
