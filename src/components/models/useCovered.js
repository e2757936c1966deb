import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const TOP_BAR_HEIGHT = 56;
const SIDE_PANEL_WIDTH = 356;

/**
 * What a Stage's controls cover, as a Viewer takes it. `panelHeight` is the panel's usual height and not its measured
 * one, so that the model holds still under the finger while rows of the panel come and go.
 */
export function useCovered(panelHeight) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = insets.top + TOP_BAR_HEIGHT;
  return width > height
    ? { top, right: insets.right + SIDE_PANEL_WIDTH, bottom: insets.bottom }
    : { top, right: 0, bottom: insets.bottom + panelHeight };
}
