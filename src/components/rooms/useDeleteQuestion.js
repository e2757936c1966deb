import { deleteElement } from "../../measuring/rooms/corrections/correct.js";
import { useFormat } from "../../state/hooks.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";

export function useDeleteQuestion(name, element, correct) {
  const { t } = useFormat();
  const showModal = useModal();
  return () =>
    showModal(ConfirmModal, {
      title: t("common.deleteNamed", { name }),
      text: element.kind === "wall" ? t("rooms.deleteWallWarning") : null,
      onConfirm: () => correct((room) => deleteElement(room, element.id)),
    });
}
