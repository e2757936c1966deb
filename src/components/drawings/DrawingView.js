import { useCallback } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { drawingPage } from "../../exports/drawings/page.js";
import { useServices } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { useJobResult } from "../useJobResult.js";
import { useViewSize } from "../useViewSize.js";

/**
 * A drawing, fitted into the view and zoomable. Memoise `drawing`: a new one loads the page again.
 * `onTap` gets `{ point, id }`: where in the drawing, and the id of the item there or null.
 */
export default function DrawingView({ drawing, onTap, className }) {
  const { PageView } = useServices();
  const [{ width, height }, onLayout] = useViewSize();
  const page = useJobResult(useCallback(() => drawingPage(drawing, { width, height }), [drawing, width, height]));

  return (
    <View onLayout={onLayout} className={mergeClasses("justify-center overflow-hidden bg-white", className)}>
      {page ? (
        <PageView html={page.html} onMessage={(text) => onTap?.(page.tapOf(text))} style={StyleSheet.absoluteFill} />
      ) : (
        <ActivityIndicator />
      )}
    </View>
  );
}
