import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { ADVISED_CONTROL_POINTS } from "../../measuring/stakeout/controlPoints.js";
import { arePinned } from "../../measuring/stakeout/referenceLines.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { canUndoPin, pinLine, undoPin } from "../../state/stakeout/setup.js";
import { isDriftChecked } from "../../state/stakeout/visit.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import UnitToggle from "../UnitToggle.js";
import AddControlButton from "./AddControlButton.js";
import CheckButton from "./CheckButton.js";
import ControlFirstPanel from "./ControlFirstPanel.js";
import { useSite, useVisit } from "./hooks.js";
import PinningPanel from "./PinningPanel.js";
import PinSteps from "./PinSteps.js";

export default function SetupPanel({ captureId, isForDigging, onPinAgain }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const site = useSite(captureId);
  const saveGround = useVisit((visit) => visit.saveGround);
  const isChecked = useVisit(isDriftChecked);
  const [skipsControl, setSkipsControl] = useState(isForDigging);
  const lines = site.referenceLines;
  const undo = () => undoPin(app, captureId);

  if (!skipsControl && lines.length === 0 && site.controlPoints.length < ADVISED_CONTROL_POINTS) {
    return <ControlFirstPanel captureId={captureId} onSkip={() => setSkipsControl(true)} />;
  }

  const tools = !isForDigging && (
    <View className="flex-row gap-1">
      <UnitToggle />
      <AddControlButton captureId={captureId} />
      <CheckButton captureId={captureId} />
    </View>
  );

  if (!arePinned(lines)) {
    const asksForCheck = Boolean(lines.at(-1)?.end) && site.controlPoints.length > 0 && !isChecked;
    return (
      <PinningPanel
        lines={lines}
        hintsKey="stakeout.setup.hints"
        advice={asksForCheck && t("stakeout.control.checkBetweenLines")}
        canUndo={canUndoPin(site)}
        onPin={() => pinLine(app, captureId)}
        onUndo={undo}
      >
        {tools}
      </PinningPanel>
    );
  }

  const hasLayout = site.layouts.length > 0;
  async function goOn() {
    await saveGround();
    if (hasLayout) navigation.goBack();
    else navigation.navigate("StakeoutTemplates", { captureId });
  }

  const actions = (
    <>
      <SideButton
        icon={hasLayout ? "pin-outline" : "arrow-undo"}
        label={t(hasLayout ? "stakeout.resume.pinAgainShort" : "common.undo")}
        onPress={hasLayout ? onPinAgain : undo}
      />
      <MainButton
        icon={hasLayout ? "checkmark" : "shapes-outline"}
        label={t(hasLayout ? "common.done" : "stakeout.chooseLayout")}
        onPress={goOn}
      />
    </>
  );
  return (
    <ToolPanel hint={t(isForDigging ? "stakeout.setup.scanGround" : "stakeout.setup.ready")} actions={actions}>
      <PinSteps lines={lines} />
      {tools}
    </ToolPanel>
  );
}
