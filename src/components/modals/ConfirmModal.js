import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import Message from "../Message.js";
import GlassModal from "./GlassModal.js";

const DELETION = { icon: "trash", tone: "red" };
const WARNING = { icon: "warning", tone: "orange" };

/** Asks before deleting. With a `confirmLabel`, it warns before something that is not a deletion. */
export default function ConfirmModal({ title, text, confirmLabel, onConfirm, onClose }) {
  const { t } = useFormat();
  async function confirm() {
    await onConfirm();
    onClose();
  }
  return (
    <GlassModal onDismiss={onClose}>
      <Message {...(confirmLabel ? WARNING : DELETION)} title={title} text={text} className="p-2" />
      <Button label={confirmLabel ?? t("common.delete")} tone={confirmLabel ? "primary" : "danger"} onPress={confirm} />
      <Button label={t("common.cancel")} tone="quiet" onPress={onClose} />
    </GlassModal>
  );
}
