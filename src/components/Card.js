import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import { shadows } from "../utils/theme.js";
import AppText from "./AppText.js";

export default function Card({ title, className, children }) {
  return (
    <View className={mergeClasses("gap-3 rounded-card bg-white p-4", className)} style={shadows.card}>
      {title && (
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
