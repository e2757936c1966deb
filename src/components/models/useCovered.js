import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const LEAST_MARGIN = 12;
const TOP_BAR_HEIGHT = 56;
const SIDE_PANEL_WIDTH = 344;

/**
 * What a Stage's controls cover, as a Viewer takes it. `panelHeight` is the panel's usual height and not its measured
 * one, so that the model holds still under the finger while rows of the panel come and go.
 */
export function useCovered(panelHeight) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const margin = (side) => Math.max(insets[side], LEAST_MARGIN);
  const top = margin("top") + TOP_BAR_HEIGHT;
  return width > height
    ? { top, right: margin("right") + SIDE_PANEL_WIDTH, bottom: margin("bottom") }
    : { top, right: 0, bottom: margin("bottom") + panelHeight };
}
