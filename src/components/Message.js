import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import AppText from "./AppText.js";
import IconTile from "./IconTile.js";

/** An icon, a title and what to do next: for empty and failed states, and at the top of a modal. */
export default function Message({ icon, tone, title, text, className }) {
  return (
    <View className={mergeClasses("grow items-center justify-center gap-3 p-6", className)}>
      <IconTile icon={icon} tone={tone} large />
      <AppText variant="heading" role="heading" className="max-w-full text-center">
        {title}
      </AppText>
      {text && <AppText className="max-w-full text-center">{text}</AppText>}
    </View>
  );
}
