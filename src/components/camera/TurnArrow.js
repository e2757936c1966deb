import { View } from "react-native";
import { colours } from "../../utils/theme.js";
import Icon from "../Icon.js";

/** A round arrow that shows which way to turn. It circles its parent's middle, `orbit` away, clockwise from up. */
export default function TurnArrow({ turnDeg, orbit, colour, ...props }) {
  return (
    <View
      className="absolute h-12 w-12 items-center justify-center rounded-full border-2 border-white"
      style={{ backgroundColor: colour, transform: [{ rotate: `${turnDeg}deg` }, { translateY: -orbit }] }}
      {...props}
    >
      <Icon name="arrow-up" size={28} colour={colours.white} />
    </View>
  );
}
