import { useApp, useFormat } from "../../state/hooks.js";
import { deleteRoom, renameRoom } from "../../state/rooms/editRooms.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import NameModal from "../modals/NameModal.js";
import { useModal } from "../modals/useModal.js";

export function useRoomQuestions(captureId, room) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();

  return {
    askForName: () =>
      showModal(NameModal, {
        title: t("common.rename"),
        initialName: room.name,
        onSubmit: (name) => renameRoom(app, captureId, room.id, name),
      }),
    askToDelete: (onDeleted) =>
      showModal(ConfirmModal, {
        title: t("common.deleteNamed", { name: room.name }),
        text: t("rooms.deleteWarning"),
        onConfirm: () => deleteRoom(app, captureId, room.id).then(onDeleted),
      }),
  };
}
