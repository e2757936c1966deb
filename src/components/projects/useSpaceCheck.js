import { useApp, useFormat } from "../../state/hooks.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";

/** Gives `afterSpaceCheck(start)`, which warns first if the device is nearly full. */
export function useSpaceCheck() {
  const { store } = useApp();
  const { t } = useFormat();
  const showModal = useModal();

  return function afterSpaceCheck(start) {
    if (!store.isLowOnSpace()) return start();
    showModal(ConfirmModal, {
      title: t("storage.lowTitle"),
      text: t("storage.low"),
      confirmLabel: t("storage.startAnyway"),
      onConfirm: start,
    });
  };
}
