import { useFormat } from "../state/hooks.js";
import TipsModal from "./modals/TipsModal.js";
import { useModal } from "./modals/useModal.js";
import RoundButton from "./RoundButton.js";

export default function TipsButton({ tipsKey }) {
  const { t } = useFormat();
  const showModal = useModal();
  return <RoundButton icon="help" label={t("common.tips")} onPress={() => showModal(TipsModal, { tipsKey })} />;
}
