import { controlPointName } from "../../exports/stakeout/names.js";
import { isOnTarget } from "../../measuring/stakeout/guidance.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { correctSite } from "../../state/stakeout/checks.js";
import { amount } from "../../utils/units.js";
import Button from "../Button.js";
import Message from "../Message.js";
import GlassModal from "../modals/GlassModal.js";

const SMALL_DRIFT = { icon: "checkmark-circle", tone: "green" };
const LARGE_DRIFT = { icon: "warning", tone: "orange" };

/** What a check found, and the offer to correct it. */
export default function CheckModal({ captureId, check, onClose }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const found = { name: controlPointName(check, format), deviation: amount("joinery", check.deviationM) };
  const { offer, action } = t(check.wouldTurn ? "stakeout.control.shiftAndTurn" : "stakeout.control.shift");

  return (
    <GlassModal isSheet onDismiss={onClose}>
      <Message
        {...(isOnTarget(check.deviationM) ? SMALL_DRIFT : LARGE_DRIFT)}
        title={t("stakeout.control.found", found)}
        text={offer}
        className="p-2"
      />
      <Button label={action} onPress={() => correctSite(app, captureId).finally(onClose)} />
      <Button label={t("stakeout.control.leave")} tone="quiet" onPress={onClose} />
    </GlassModal>
  );
}
