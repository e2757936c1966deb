import { deleteElement } from "../../measuring/rooms/corrections/correct.js";
import { useFormat } from "../../state/hooks.js";
import { useQuestions } from "../modals/useQuestions.js";

export function useDeleteQuestion(name, element, correct) {
  const { t } = useFormat();
  const { askToDelete } = useQuestions();
  const warning = element.kind === "wall" ? t("rooms.deleteWallWarning") : null;
  return () => askToDelete(name, () => correct((room) => deleteElement(room, element.id)), warning);
}
