import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useFormat } from "../../state/hooks.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";

/** Asks before a screen is left with typing that `isUnsaved`. Gives `allowLeaving`, to call once it has been saved. */
export function useLeaveQuestion(isUnsaved) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const showModal = useModal();
  const mayLeave = useRef(false);

  usePreventRemove(isUnsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) leave();
    else showModal(ConfirmModal, { ...t("common.unsaved"), onConfirm: leave });
  });

  return function allowLeaving() {
    mayLeave.current = true;
  };
}
