import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../utils/mergeClasses.js";
import AppText from "./AppText.js";
import BackButton from "./BackButton.js";
import FormScrollView from "./forms/FormScrollView.js";

const LEAST_BOTTOM_MARGIN = 12;

/**
 * A list or form screen. `tools` stand at the top right, and the `footer` under the thumb.
 * With `scrolls={false}` the children fill the page, for a list or a drawing that scrolls by itself.
 * A page that `hasFields` ends above the keyboard, and its footer with it.
 */
export default function Page({ title, isStart, tools, footer, scrolls = true, hasFields = scrolls, children }) {
  const insets = useSafeAreaInsets();
  const margins = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? Math.max(insets.bottom, LEAST_BOTTOM_MARGIN) : insets.bottom,
  };
  return (
    <View className="flex-1 bg-page">
      <KeyboardAvoidingView
        enabled={hasFields}
        behavior="padding"
        keyboardVerticalOffset={LEAST_BOTTOM_MARGIN - margins.paddingBottom}
        style={StyleSheet.absoluteFill}
      >
        <View className="flex-1" style={margins}>
          <View className="w-full max-w-page flex-row items-center gap-2 self-center px-4 pb-2 pt-3">
            {!isStart && <BackButton />}
            <AppText
              variant={isStart ? "title" : "heading"}
              role="heading"
              numberOfLines={2}
              className={mergeClasses("min-w-0 flex-1", tools && !isStart && "text-lg leading-6")}
            >
              {title}
            </AppText>
            {tools}
          </View>
          {scrolls ? (
            <FormScrollView contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-4 pt-2">
              {children}
            </FormScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="w-full max-w-page flex-row gap-3 self-center px-4 pt-2">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
