import { useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import FormScrollView from "../forms/FormScrollView.js";
import Glass from "../Glass.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

/** The floating panel. The `hint` and the row of `actions` under the thumb always show, and `children` fold away. */
export default function ToolPanel({ hint, actions, children }) {
  const { t } = useFormat();
  const [isFolded, setFolded] = useState(false);
  return (
    <Glass className="shrink px-2.5 pb-2.5">
      <View className="min-h-touch flex-row items-center pl-2">
        <AppText variant="label" className="flex-1 py-1.5 text-ink">
          {hint}
        </AppText>
        {children && (
          <Touchable
            label={t(isFolded ? "common.showTools" : "common.hideTools")}
            onPress={() => setFolded(!isFolded)}
            className="items-center justify-center"
          >
            <Icon name={isFolded ? "chevron-up" : "chevron-down"} colour={colours.ink.soft} />
          </Touchable>
        )}
      </View>
      {children && !isFolded && (
        <FormScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 pb-2">
          {children}
        </FormScrollView>
      )}
      <View className="flex-row gap-2">{actions}</View>
    </Glass>
  );
}
