import { View } from "react-native";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

/** A size that can be tapped to type another. */
export default function SizeRow({ name, value, remark, onPress }) {
  return (
    <Touchable label={`${name}, ${value}`} accessibilityHint={remark} onPress={onPress} className="justify-center py-1">
      <View className="flex-row items-center gap-2">
        <AppText className="flex-1">{name}</AppText>
        <AppText variant="heading">{value}</AppText>
        <Icon name="pencil" size={16} colour={colours.blue.deep} />
      </View>
      {remark !== "" && <AppText variant="note">{remark}</AppText>}
    </Touchable>
  );
}
