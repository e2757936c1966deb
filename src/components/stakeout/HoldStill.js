import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import StatusBadge from "../stage/StatusBadge.js";
import { useVisit } from "./hooks.js";

/** Shows under the reticle, where the eyes are, while a pin is being averaged. */
export default function HoldStill() {
  const { t } = useFormat();
  const isAveraging = useVisit((visit) => visit.isAveraging);
  if (!isAveraging) return null;
  return (
    <View className="absolute inset-x-0 top-1/2 mt-9 items-center">
      <StatusBadge tone="blue" icon="hand-left" text={t("stakeout.setup.holdStill")} />
    </View>
  );
}
