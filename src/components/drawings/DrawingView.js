import { useEffect, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { drawingPage } from "../../exports/drawings/page.js";
import { reportFailure } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import { runJob } from "../../utils/jobs.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { useViewSize } from "../useViewSize.js";

/**
 * A drawing, fitted into the view and zoomable. Memoise `drawing`: a new one loads the page again.
 * `onTap` gets `{ point, id }`: where in the drawing, and the id of the item there or null.
 */
export default function DrawingView({ drawing, onTap, className }) {
  const app = useApp();
  const { PageView } = app.services;
  const [{ width, height }, onLayout] = useViewSize();
  const [page, setPage] = useState(null);

  useEffect(() => {
    const stopper = new AbortController();
    runJob(drawingPage(drawing, { width, height }), { signal: stopper.signal }).then(setPage, (error) =>
      reportFailure(app, error),
    );
    return () => stopper.abort();
  }, [app, drawing, width, height]);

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
