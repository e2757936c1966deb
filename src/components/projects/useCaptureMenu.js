import { useNavigation } from "@react-navigation/native";
import { hasResults } from "../../state/captureKinds/index.js";
import { changeCapture, deleteCapture } from "../../state/captures.js";
import { useApp, useFormat } from "../../state/hooks.js";
import ExportModal from "../exporting/ExportModal.js";
import { MATERIALS_LOOK } from "../materials/materialLooks.js";
import MenuModal from "../modals/MenuModal.js";
import { useModal } from "../modals/useModal.js";
import { useRenameAndDelete } from "./useRenameAndDelete.js";

/** Gives the function that opens a capture's menu. */
export function useCaptureMenu(record) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const showModal = useModal();
  const { id: captureId, name } = record.capture;
  const open = (screenName) => navigation.navigate(screenName, { captureId });

  const forResults = [
    { icon: "share-outline", name: t("exporting.export"), onPress: () => showModal(ExportModal, { captureId }) },
    { icon: "list", tone: "cyan", name: t("captures.results"), onPress: () => open("Results") },
    { ...MATERIALS_LOOK, name: t("materials.title"), onPress: () => open("Materials") },
  ];
  const renameAndDelete = useRenameAndDelete({
    name,
    warning: t("captures.deleteWarning"),
    onRename: (newName) => changeCapture(app, captureId, { name: newName }),
    onDelete: () => deleteCapture(app, captureId),
  });
  const choices = [...(hasResults(record) ? forResults : []), ...renameAndDelete];
  return () => showModal(MenuModal, { title: name, choices });
}
