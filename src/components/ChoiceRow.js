import { ActivityIndicator, View } from "react-native";
import { colours, shadows } from "../utils/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import IconTile from "./IconTile.js";
import Touchable from "./Touchable.js";

export default function ChoiceRow({ icon, tone, name, explanation, ...props }) {
  return (
    <Touchable
      label={name}
      accessibilityHint={explanation}
      className="flex-row items-center gap-3 rounded-card bg-white p-3"
      style={shadows.card}
      {...props}
    >
      {(isBusy) => (
        <>
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <AppText variant="strong">{name}</AppText>
            {explanation && <AppText variant="note">{explanation}</AppText>}
          </View>
          {isBusy ? <ActivityIndicator /> : <Icon name="chevron-forward" size={20} colour={colours.ink.faint} />}
        </>
      )}
    </Touchable>
  );
}
