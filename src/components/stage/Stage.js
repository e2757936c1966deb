import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../../utils/mergeClasses.js";
import BackButton from "../BackButton.js";
import TipsButton from "../TipsButton.js";
import { useViewSize } from "../useViewSize.js";

const EDGE = 12;

/**
 * A full-screen `scene`, the camera or a model, with its controls floating over it. `children` is the panel at the
 * bottom, which moves to the right in landscape. `legend` stands at the top left, and `corner` under the "?".
 */
export default function Stage({ scene, legend, badge, corner, tipsKey, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [{ width, height }, onLayout] = useViewSize();
  const isLandscape = width > height;
  const margins = {
    marginTop: Math.max(insets.top, EDGE),
    marginBottom: Math.max(insets.bottom, EDGE),
    marginLeft: Math.max(insets.left, EDGE),
    marginRight: Math.max(insets.right, EDGE),
  };

  return (
    <View className="flex-1 overflow-hidden bg-ink" onLayout={onLayout}>
      {isFocused && <StatusBar style="light" />}
      <View className="absolute inset-0">{scene}</View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View pointerEvents="box-none" className="flex-1 gap-2" style={margins}>
          <View pointerEvents="box-none" className="flex-row items-start gap-2">
            <BackButton />
            <View pointerEvents="box-none" className="flex-1 items-end">
              {badge}
            </View>
            <TipsButton tipsKey={tipsKey} />
          </View>
          <View pointerEvents="box-none" className={mergeClasses("flex-1 gap-2", isLandscape && "flex-row")}>
            <View pointerEvents="box-none" className="flex-1 flex-row gap-2 overflow-hidden">
              <View pointerEvents="box-none" className="flex-1 items-start gap-2">
                {legend}
              </View>
              <View pointerEvents="box-none" className="items-end gap-2">
                {corner}
              </View>
            </View>
            <View
              pointerEvents="box-none"
              className={mergeClasses(
                "shrink justify-end gap-2",
                isLandscape ? "w-[340px]" : "w-full max-w-panel self-center",
              )}
            >
              {children}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
