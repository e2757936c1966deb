import { canMeasure } from "../../ar/session.js";
import { useArStatus, useServices, useSettings } from "../../state/hooks.js";
import { useAim } from "../camera/hooks.js";

/** Lets a point be picked by a tap or with the reticle. Gives the props of the `stage` and of its main `button`. */
export function usePicking(onPick) {
  const { haptics } = useServices();
  const aim = useAim({ snaps: useSettings((settings) => settings.snapping) });
  const isTracking = useArStatus(canMeasure);

  async function pick(point) {
    await onPick(point);
    haptics.tap();
  }

  return {
    stage: { aim, onPick: pick },
    button: { icon: "add-circle", disabled: !isTracking, onPress: () => pick(aim.point()) },
  };
}
