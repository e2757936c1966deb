import { useApp, useFormat } from "../../state/hooks.js";
import { deleteRoom, renameRoom } from "../../state/rooms/editRooms.js";
import { useQuestions } from "../modals/useQuestions.js";

export function useRoomQuestions(captureId, room) {
  const app = useApp();
  const { t } = useFormat();
  const { askToRename, askToDelete } = useQuestions();

  return {
    askForName: () => askToRename(room.name, (name) => renameRoom(app, captureId, room.id, name)),
    askToDelete: (onDeleted) =>
      askToDelete(room.name, () => deleteRoom(app, captureId, room.id).then(onDeleted), t("rooms.deleteWarning")),
  };
}
