import { View } from "react-native";
import { canMeasure } from "../../ar/session.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import ProgressBar from "../ProgressBar.js";
import MainButton from "../stage/MainButton.js";
import ToolPanel from "../stage/ToolPanel.js";

/**
 * The panel of a `run` from useScanRun. `onFinished` is called once the whole scan is saved. `progress` is
 * `{ label, fraction }`, or else the scan's size is shown. `before` and `after` stand beside the Finish button.
 */
export default function ScanPanel({ run, hint, progress, before, after, onFinished, children }) {
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  const { label, fraction } = progress ?? { label: t("scanning.size"), fraction: run.count / run.limit };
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
      <View className="gap-1 px-2 pb-1">
        <View className="flex-row justify-between gap-2" aria-hidden>
          <AppText variant="tiny" className="shrink">
            {label}
          </AppText>
          <AppText variant="tiny">{Math.round(100 * Math.min(1, fraction))} %</AppText>
        </View>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      {children}
    </ToolPanel>
  );
}
