import { BlurView } from "expo-blur";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../../utils/mergeClasses.js";
import FormScrollView from "../forms/FormScrollView.js";
import Glass from "../Glass.js";

/**
 * A glass card over a dark blur: centred, or at the bottom as a sheet. A tap outside calls `onDismiss`.
 * A modal with fields has none, so that a stray tap only closes the keyboard and loses no typed text.
 */
export default function GlassModal({ isSheet, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-0 bg-ink/20" onAccessibilityEscape={onDismiss}>
      <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />
      <Pressable accessible={false} className="absolute inset-0" onPress={onDismiss ?? Keyboard.dismiss} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View
          pointerEvents="box-none"
          className={mergeClasses("flex-1 items-center p-3", isSheet ? "justify-end" : "justify-center")}
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        >
          <Glass className={mergeClasses("w-full shrink", isSheet ? "max-w-panel" : "max-w-dialog")}>
            <FormScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 p-4">
              {children}
            </FormScrollView>
          </Glass>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
