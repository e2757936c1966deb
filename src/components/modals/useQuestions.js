import { useFormat } from "../../state/hooks.js";
import ConfirmModal from "./ConfirmModal.js";
import NameModal from "./NameModal.js";
import { useModal } from "./useModal.js";

/** The questions that are asked about anything with a name. */
export function useQuestions() {
  const { t } = useFormat();
  const showModal = useModal();
  return {
    askToRename: (name, onSubmit) => showModal(NameModal, { title: t("common.rename"), initialName: name, onSubmit }),
    askToDelete: (name, onConfirm, warning) =>
      showModal(ConfirmModal, { title: t("common.deleteNamed", { name }), text: warning, onConfirm }),
  };
}
