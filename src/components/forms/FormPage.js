import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import Banner from "../Banner.js";
import Page from "../Page.js";
import FormScrollView from "./FormScrollView.js";
import { useIsCramped } from "./useIsCramped.js";

/**
 * A Page whose fields scroll between two parts that stay in view above the keyboard: the `outcome` of what is typed,
 * and the text of any `problem` with the form as a whole. On a phone, the footer gives way to the keyboard.
 */
export default function FormPage({ outcome, outcomeClassName, problem, footer, children, ...pageProps }) {
  const isCramped = useIsCramped();
  return (
    <Page {...pageProps} footer={!isCramped && footer} scrolls={false} hasFields>
      <View className="w-full max-w-page flex-1 self-center">
        <View className={mergeClasses("px-4 pb-2 pt-1", outcomeClassName)}>{outcome}</View>
        <FormScrollView contentContainerClassName="gap-3 px-4 pb-4 pt-1">{children}</FormScrollView>
        {problem && (
          <View role="alert" className="px-4 pt-2">
            <Banner tone="red" text={problem} />
          </View>
        )}
      </View>
    </Page>
  );
}
