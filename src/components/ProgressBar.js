import { View } from "react-native";
import { clamp } from "../utils/limits.js";

export default function ProgressBar({ label, fraction }) {
  const percent = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-ink/10"
    >
      <View className="h-full rounded-full bg-blue" style={{ width: `${percent}%` }} />
    </View>
  );
}
