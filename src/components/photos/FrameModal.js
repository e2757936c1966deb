import { View } from "react-native";
import { useApp, useFormat } from "../../state/hooks.js";
import { deleteFrame } from "../../state/photos/frames.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import GlassModal from "../modals/GlassModal.js";
import FramePicture from "./FramePicture.js";

const PICTURE_SIZE = 300;

export default function FrameModal({ frame, title, onClose }) {
  const app = useApp();
  const { t } = useFormat();

  async function remove() {
    await deleteFrame(app, frame.captureId, frame.id);
    onClose();
  }

  return (
    <GlassModal onDismiss={onClose}>
      <View className="items-center gap-3">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <FramePicture frame={frame} size={PICTURE_SIZE} resizeMode="contain" aria-label={title} />
      </View>
      <Button label={t("photos.delete")} icon="trash" tone="danger" onPress={remove} />
      <Button label={t("photos.keep")} tone="quiet" onPress={onClose} />
    </GlassModal>
  );
}
