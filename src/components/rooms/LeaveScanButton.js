import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { discardUnfinishedScan } from "../../state/rooms/newRoom.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import SideButton from "../stage/SideButton.js";
import { useShowPlan } from "./hooks.js";

/** Gives up a later room, with its `run` if it is still being scanned, and shows the plan of the finished ones. */
export default function LeaveScanButton({ captureId, run }) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();
  const showPlan = useShowPlan(captureId);
  if (useRecord(captureId).rooms.length === 0) return null;

  async function discard() {
    await run?.abandon();
    await discardUnfinishedScan(app, captureId);
    showPlan();
  }
  const ask = () => showModal(ConfirmModal, { ...t("scanning.discardQuestion"), onConfirm: discard });
  return <SideButton icon="close" label={t("rooms.skip")} onPress={ask} />;
}
