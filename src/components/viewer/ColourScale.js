import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { RAMPS } from "../../utils/ramps.js";
import AppText from "../AppText.js";

/** What a ramp's colours stand for: a `quantity` that runs `from` one stored value `to` another. */
export default function ColourScale({ title, ramp, from, to, quantity = "length" }) {
  const { show } = useFormat();
  return (
    <View
      accessible
      className="min-h-touch w-[190px] max-w-full justify-center gap-0.5 rounded-2xl bg-ink/85 px-3 py-1"
    >
      <AppText variant="tiny" numberOfLines={1} className="text-center text-white">
        {title}
      </AppText>
      <View className="h-2 flex-row overflow-hidden rounded-full">
        {RAMPS[ramp].map((colour) => (
          <View key={colour} className="flex-1" style={{ backgroundColor: colour }} />
        ))}
      </View>
      <View className="flex-row justify-between">
        {[from, to].map((value, index) => (
          <AppText key={index} variant="tiny" className="text-white">
            {show(quantity, value)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
