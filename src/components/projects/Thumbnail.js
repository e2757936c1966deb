import { View } from "react-native";
import { colours, tintOf } from "../../utils/theme.js";
import Icon from "../Icon.js";
import StoredPicture from "../StoredPicture.js";

/** A stored picture, over an icon that shows where there is none. */
export default function Thumbnail({ path, icon, tone }) {
  return (
    <View
      className="h-16 w-16 items-center justify-center overflow-hidden rounded-control"
      style={{ backgroundColor: tintOf(colours[tone].DEFAULT) }}
    >
      <Icon name={icon} size={28} colour={colours[tone].deep} />
      {path && <StoredPicture path={path} className="absolute inset-0" />}
    </View>
  );
}
