import { useState } from "react";
import { FlatList, View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

function Entry({ entry: { number, colour, name, value, onPress } }) {
  return (
    <Touchable label={`${number}. ${name}, ${value}`} onPress={onPress} className="flex-row items-center gap-2 px-3">
      <View className="h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />
      <AppText variant="note" numberOfLines={1} className="shrink text-white">
        {number}. {name}
      </AppText>
      <AppText variant="label" className="ml-auto text-white">
        {value}
      </AppText>
    </Touchable>
  );
}

/** The dark list at the top left. Folded, it shows only its first `foldedCount` entries, to keep the view clear. */
export default function Legend({ title, entries, foldedCount = 1 }) {
  const [isOpen, setOpen] = useState(false);
  if (entries.length === 0) return null;
  return (
    <View className={mergeClasses("max-h-[242px] max-w-full shrink rounded-2xl bg-ink/85", isOpen && "w-[260px]")}>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center justify-between gap-2 px-3"
      >
        <AppText variant="label" className="text-white">
          {title} · {entries.length}
        </AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={16} colour={colours.white} />
      </Touchable>
      <FlatList
        data={isOpen ? entries : entries.slice(0, foldedCount)}
        keyExtractor={(entry) => String(entry.number)}
        renderItem={({ item }) => <Entry entry={item} />}
        indicatorStyle="white"
        className="grow-0"
      />
    </View>
  );
}
