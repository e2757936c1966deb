import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import AppText from "./AppText.js";

const MOST_LARGE_FIGURES = 3;

/** A few `figures` side by side, each `[name, text]`. */
export default function FigureRow({ figures, className }) {
  return (
    <View
      className={mergeClasses("flex-row flex-wrap justify-between gap-x-2 rounded-2xl bg-white px-3 py-1.5", className)}
    >
      {figures.map(([name, text]) => (
        <View key={name} accessible aria-label={`${name} ${text}`}>
          <AppText variant="tiny">{name}</AppText>
          <AppText variant={figures.length > MOST_LARGE_FIGURES ? "strong" : "heading"}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}
