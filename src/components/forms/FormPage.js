import { View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import Banner from "../Banner.js";
import Page from "../Page.js";
import FormScrollView from "./FormScrollView.js";

/**
 * A Page whose fields scroll between two parts that stay in view above the keyboard: the `outcome` of what is typed,
 * and the text of any `problem` with the form as a whole.
 */
export default function FormPage({ outcome, outcomeClassName, problem, children, ...pageProps }) {
  return (
    <Page {...pageProps} scrolls={false} hasFields>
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
