import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "../utils/mergeClasses.js";
import AppText from "./AppText.js";
import BackButton from "./BackButton.js";

const LEAST_BOTTOM_MARGIN = 12;

/**
 * A list or form screen. `tools` stand at the top right, and the `footer` under the thumb.
 * With `scrolls={false}` the children fill the page, for a list or a drawing that scrolls by itself.
 */
export default function Page({ title, isStart, tools, footer, scrolls = true, children }) {
  const insets = useSafeAreaInsets();
  const margins = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? Math.max(insets.bottom, LEAST_BOTTOM_MARGIN) : insets.bottom,
  };
  return (
    <View className="flex-1 bg-page" style={margins}>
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
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-4 pt-2"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <View className="w-full max-w-page flex-row gap-3 self-center px-4 pt-2">{footer}</View>}
    </View>
  );
}
