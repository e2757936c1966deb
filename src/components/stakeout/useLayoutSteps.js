import { useNavigation } from "@react-navigation/native";
import { excavateLayout } from "../../state/excavation/start.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { guideTo } from "../../state/stakeout/targets.js";

/** The ways on from a layout. */
export function useLayoutSteps(captureId, layoutId) {
  const app = useApp();
  const format = useFormat();
  const navigation = useNavigation();
  return {
    compare: () => navigation.navigate("StakeoutComparison", { captureId, layoutId }, { pop: true }),
    async excavate() {
      navigation.navigate("Excavation", { captureId: await excavateLayout(app, captureId, layoutId, format) });
    },
    async guide(target) {
      await guideTo(app, captureId, target);
      navigation.navigate("StakeoutGuide", { captureId, layoutId }, { pop: true });
    },
  };
}
