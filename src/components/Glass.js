import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import { shadows } from "../utils/theme.js";

/** Frosted glass, white enough to read over any picture. */
export default function Glass({ className, children }) {
  return (
    <View className={mergeClasses("rounded-panel", className)} style={shadows.floating}>
      <View className="absolute inset-0 overflow-hidden rounded-panel">
        <BlurView intensity={45} tint="light" style={StyleSheet.absoluteFill} />
        <View className="absolute inset-0 rounded-panel border border-white/35 bg-white/80" />
      </View>
      {children}
    </View>
  );
}
