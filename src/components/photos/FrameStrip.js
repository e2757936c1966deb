import { FlatList } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { useModal } from "../modals/useModal.js";
import Touchable from "../Touchable.js";
import FrameModal from "./FrameModal.js";
import FramePicture from "./FramePicture.js";

const THUMBNAIL_SIZE = 52;

/** The frames so far, newest first. A tap shows one larger, and offers to delete it. */
export default function FrameStrip({ frames }) {
  const { t } = useFormat();
  const showModal = useModal();

  function renderFrame({ item: frame, index }) {
    const title = t("photos.frame", { number: frames.length - index });
    return (
      <Touchable
        label={title}
        onPress={() => showModal(FrameModal, { frame, title })}
        className="overflow-hidden rounded-control bg-ink/10"
      >
        <FramePicture frame={frame} size={THUMBNAIL_SIZE} />
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={[...frames].reverse()}
      renderItem={renderFrame}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2"
    />
  );
}
