import { useFormat } from "../../state/hooks.js";
import { useQuestions } from "../modals/useQuestions.js";

/** The two choices that end the menu of a project or a capture. */
export function useRenameAndDelete({ name, warning, onRename, onDelete }) {
  const { t } = useFormat();
  const { askToRename, askToDelete } = useQuestions();
  return [
    { icon: "pencil", tone: "violet", name: t("common.rename"), onPress: () => askToRename(name, onRename) },
    {
      icon: "trash-outline",
      tone: "red",
      name: t("common.delete"),
      onPress: () => askToDelete(name, onDelete, warning),
    },
  ];
}
