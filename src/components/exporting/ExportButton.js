import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import { useModal } from "../modals/useModal.js";
import ExportModal from "./ExportModal.js";

export default function ExportButton({ captureId, ...props }) {
  const { t } = useFormat();
  const showModal = useModal();
  return (
    <Button
      icon="share-outline"
      label={t("exporting.export")}
      onPress={() => showModal(ExportModal, { captureId })}
      {...props}
    />
  );
}
