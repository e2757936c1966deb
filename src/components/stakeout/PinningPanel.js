import { canMeasure } from "../../ar/session.js";
import { ADVISED_PIN_GAP_M, PIN_NAMES, pinsOf } from "../../measuring/stakeout/referenceLines.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import { useVisit } from "./hooks.js";
import PinSteps from "./PinSteps.js";

/** Leads through the four pins. `hintsKey` names the hint for each, and `advice` goes before it. */
export default function PinningPanel({ lines, hintsKey, advice, canUndo, onPin, onUndo, children }) {
  const { t } = useFormat();
  const isTracking = useArStatus(canMeasure);
  const isAveraging = useVisit((visit) => visit.isAveraging);
  const name = PIN_NAMES[pinsOf(lines).length];
  const hint = t(`${hintsKey}.${name}`, { gap: amount("length", ADVISED_PIN_GAP_M) });

  const actions = (
    <>
      <SideButton icon="arrow-undo" label={t("common.undo")} disabled={!canUndo || isAveraging} onPress={onUndo} />
      <MainButton icon="pin" label={t("stakeout.setup.pin", { name })} disabled={!isTracking} onPress={onPin} />
    </>
  );
  return (
    <ToolPanel hint={isTracking ? [advice, hint].filter(Boolean).join(" ") : t("ar.notTracking")} actions={actions}>
      <PinSteps lines={lines} />
      {children}
    </ToolPanel>
  );
}
