import { useNavigation } from "@react-navigation/native";
import { useApp } from "../../state/hooks.js";
import { guideTo } from "../../state/stakeout/targets.js";

/** The ways on from a layout. */
export function useLayoutSteps(captureId, layoutId) {
  const app = useApp();
  const navigation = useNavigation();
  return {
    compare: () => navigation.navigate("StakeoutComparison", { captureId, layoutId }, { pop: true }),
    async guide(target) {
      await guideTo(app, captureId, target);
      navigation.navigate("StakeoutGuide", { captureId, layoutId }, { pop: true });
    },
  };
}
