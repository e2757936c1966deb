import { MOST_PHOTOS } from "../../measuring/photoModel/photo.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import { useGuidance } from "./useGuidance.js";

/** The next thing to do, as bare text. */
export default function ShotHint({ guide, frameCount }) {
  const { t } = useFormat();
  const hint = useGuidance(guide, ({ step, distanceM }) =>
    t(`photos.steps.${step}`, { distance: amount("length", distanceM) }),
  );
  if (frameCount >= MOST_PHOTOS) return t("photos.steps.full");
  return hint ?? t(guide.plan?.shots.length === 0 ? "photos.steps.done" : "photos.steps.planning");
}
