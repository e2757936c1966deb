import { View } from "react-native";
import { useStore } from "zustand";
import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import ProgressBar from "../ProgressBar.js";

/** A panel's row of actions while the `work` of useWork is going on. */
export default function WorkProgress({ work }) {
  const { t } = useFormat();
  const percent = useStore(work.status, (state) => state.percent);
  return (
    <>
      <View className="flex-1 justify-center px-2">
        <ProgressBar label={t("models.working")} fraction={percent / 100} />
      </View>
      <Button label={t("common.cancel")} tone="tinted" onPress={work.cancel} />
    </>
  );
}
