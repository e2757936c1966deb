import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";

// On an iPad the sheet is a popover. It points at the bottom of the screen, where the main actions are.
const ANCHOR_ABOVE_BOTTOM_PT = 80;

export function share(uri) {
  const { width, height } = Dimensions.get("window");
  return shareAsync(uri, { anchor: { x: width / 2, y: height - ANCHOR_ABOVE_BOTTOM_PT, width: 1, height: 1 } });
}
