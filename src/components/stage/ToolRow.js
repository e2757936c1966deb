import { ScrollView, View } from "react-native";
import ToolButton from "./ToolButton.js";

/** A choice between `tools`, each `{ name, icon, label, tone }`. It scrolls where they do not all fit. */
export default function ToolRow({ tools, activeName, onChoose }) {
  return (
    <View className="overflow-hidden rounded-2xl bg-ink/10">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow p-1"
      >
        {tools.map(({ name, ...tool }) => (
          <ToolButton key={name} {...tool} isActive={name === activeName} onPress={() => onChoose(name)} />
        ))}
      </ScrollView>
    </View>
  );
}
