import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import { colours, tintOf } from "../utils/theme.js";
import Icon from "./Icon.js";

/** An icon on a tint of its `tone`: a rounded square in rows, or a `large` circle above a title. */
export default function IconTile({ icon, tone = "blue", large }) {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center",
        large ? "h-16 w-16 rounded-full" : "h-12 w-12 rounded-control",
      )}
      style={{ backgroundColor: tintOf(colours[tone].DEFAULT) }}
    >
      <Icon name={icon} size={large ? 32 : 26} colour={colours[tone].deep} />
    </View>
  );
}
