import { View } from "react-native";
import AppText from "../AppText.js";
import ProgressBar from "../ProgressBar.js";

export default function ScanProgress({ label, fraction }) {
  return (
    <View className="gap-1 px-2 pb-1">
      <View className="flex-row justify-between gap-2" aria-hidden>
        <AppText variant="tiny" className="shrink">
          {label}
        </AppText>
        <AppText variant="tiny">{Math.round(100 * Math.min(1, fraction))} %</AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}
