import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";

// Half of a small phone holds this many characters of a title.
const LONGEST_TITLE = 8;

/** Two `volumes` side by side, each `[name, volumeM3]`. */
export default function VolumePair({ volumes, isLarge }) {
  const { show } = useFormat();
  const texts = volumes.map(([, volumeM3]) => show("volume", volumeM3));
  const largeSize = texts.every((text) => text.length <= LONGEST_TITLE) ? "text-3xl" : "text-2xl";
  return (
    <View className="flex-row gap-3">
      {volumes.map(([name], index) => (
        <View key={name} accessible className="flex-1 justify-between">
          <AppText variant="note" className="text-ink-soft">
            {name}
          </AppText>
          <AppText variant="title" className={isLarge ? largeSize : "text-xl"}>
            {texts[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
