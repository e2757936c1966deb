import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import Message from "../Message.js";
import GlassModal from "./GlassModal.js";

export default function NoticeModal({ message, onClose }) {
  const { t } = useFormat();
  return (
    <GlassModal onDismiss={onClose}>
      <Message
        icon="alert-circle"
        tone="orange"
        title={t("common.notDone")}
        text={t(message.key, message.values)}
        className="p-2"
      />
      <Button label={t("common.ok")} onPress={onClose} />
    </GlassModal>
  );
}
