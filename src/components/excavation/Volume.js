import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";

// Half of a small phone holds this many characters of a title.
const LONGEST_LARGE_TEXT = 9;

/** A named volume that shares its row with another. */
export default function Volume({ name, volumeM3, variant }) {
  const text = useFormat().show("volume", volumeM3);
  return (
    <View accessible className="flex-1 justify-between">
      <AppText variant="note" className="text-ink-soft">
        {name}
      </AppText>
      <AppText variant={text.length > LONGEST_LARGE_TEXT ? "heading" : variant}>{text}</AppText>
    </View>
  );
}
