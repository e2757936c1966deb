import { canMeasure } from "../../ar/session.js";
import { turnOfLinesDeg } from "../../measuring/stakeout/referenceLines.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import Banner from "../Banner.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import PinningPanel from "./PinningPanel.js";

export default function NewPinsPanel({ savedLines, newPins: { lines, match, pin, undo, turnAround, accept } }) {
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  if (!match) {
    const whereAIs = t(turnOfLinesDeg(savedLines) > 0 ? "stakeout.resume.aIsRight" : "stakeout.resume.aIsLeft");
    return (
      <PinningPanel
        lines={lines}
        hintsKey="stakeout.resume.hints"
        advice={lines.length === 0 && whereAIs}
        onPin={pin}
        onUndo={undo}
        canUndo
      />
    );
  }

  const actions = (
    <>
      <SideButton icon="arrow-undo" label={t("common.undo")} onPress={undo} />
      <MainButton label={t("stakeout.resume.accept")} disabled={!isTracking} onPress={accept} />
      <SideButton icon="sync" label={t("stakeout.resume.turn")} onPress={turnAround} />
    </>
  );
  return (
    <ToolPanel hint={t("stakeout.resume.isItRight")} actions={actions}>
      {!match.isConvincing && <Banner text={t("stakeout.resume.doubtful")} />}
    </ToolPanel>
  );
}
