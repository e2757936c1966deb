import { canMeasure } from "../../ar/session.js";
import { useApp, useArStatus, useFormat } from "../../state/hooks.js";
import { addControlPoint } from "../../state/stakeout/setup.js";
import ToolButton from "../stage/ToolButton.js";

export default function AddControlButton({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  return (
    <ToolButton
      icon="add-circle-outline"
      label={t("stakeout.control.add")}
      disabled={!isTracking}
      onPress={() => addControlPoint(app, captureId)}
    />
  );
}
