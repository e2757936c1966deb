import { groups, sum } from "d3-array";
import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

/** A capture's amounts, to tick one by one or a group at a time. */
export default function SourceList({ amounts, tickedKeys, onChange }) {
  const { show } = useFormat();

  function row(members, { name, group, isHeading }) {
    const keys = members.map((member) => member.key);
    const isTicked = keys.every((key) => tickedKeys.includes(key));
    const otherKeys = tickedKeys.filter((key) => !keys.includes(key));
    const total = sum(members, (member) => member.value);
    const size = show(members[0].quantity, total);
    return (
      <Touchable
        key={keys[0]}
        role="switch"
        aria-checked={isTicked}
        label={group ? `${group}: ${name}` : name}
        accessibilityHint={size}
        onPress={() => onChange(isTicked ? otherKeys : [...otherKeys, ...keys])}
        className={mergeClasses("flex-row items-center gap-2", group && "pl-6")}
      >
        <Icon
          name={isTicked ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          colour={isTicked ? colours.blue.deep : colours.ink.faint}
        />
        <AppText variant={isHeading ? "strong" : "body"} className="flex-1">
          {name}
        </AppText>
        <AppText variant={isHeading ? "strong" : "body"}>{size}</AppText>
      </Touchable>
    );
  }

  return groups(amounts, (amount) => amount.group).map(([group = "", members]) => (
    <View key={group}>
      {group !== "" && row(members, { name: group, isHeading: true })}
      {(group === "" || members.length > 1) && members.map((member) => row([member], member))}
    </View>
  ));
}
