import { useState } from "react";
import { useWindowDimensions } from "react-native";

/** Gives `[{ width, height }, onLayout]`. Until the view has been laid out, the size is the window's. */
export function useViewSize() {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });

  function onLayout({ nativeEvent: { layout } }) {
    // A covered screen may be laid out with no size at all.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, onLayout];
}
