import { View } from "react-native";
import AppText from "./AppText.js";

export default function FactRow({ name, value }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <AppText variant="note" className="max-w-full text-ink-soft">
        {name}
      </AppText>
      <AppText variant="strong" className="max-w-full grow text-right">
        {value}
      </AppText>
    </View>
  );
}
