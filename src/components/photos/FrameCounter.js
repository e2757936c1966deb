import { MOST_PHOTOS } from "../../measuring/photoModel/photo.js";
import { useFormat } from "../../state/hooks.js";
import StatusBadge from "../stage/StatusBadge.js";

export default function FrameCounter({ count, detail }) {
  const { t } = useFormat();
  const text = t("photos.counter", { taken: count, most: MOST_PHOTOS });
  return <StatusBadge tone={count < MOST_PHOTOS ? "blue" : "orange"} icon="images" text={text} detail={detail} />;
}
