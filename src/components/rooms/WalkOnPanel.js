import { useEffect } from "react";
import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import ToolPanel from "../stage/ToolPanel.js";
import { useShowPlan } from "./hooks.js";
import { useWhereabouts } from "./useWhereabouts.js";

export default function WalkOnPanel({ captureId, onArrived }) {
  const { t } = useFormat();
  const showPlan = useShowPlan(captureId);
  const whereabouts = useWhereabouts(captureId);
  useEffect(() => {
    if (whereabouts && !whereabouts.room) onArrived();
  }, [whereabouts, onArrived]);

  return (
    <ToolPanel
      hint={t("rooms.walkOn")}
      actions={<Button icon="room" label={t("rooms.showPlan")} tone="tinted" onPress={showPlan} className="flex-1" />}
    />
  );
}
