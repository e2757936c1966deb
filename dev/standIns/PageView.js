import { useEffect, useRef } from "react";
import { View } from "react-native";

const PAGE_START = `<!DOCTYPE html>
<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>`;
const FRAME_STYLE = { position: "absolute", width: "100%", height: "100%", border: 0, background: "white" };

export default function PageView({ html, onMessage, style }) {
  const frameRef = useRef(null);

  useEffect(() => {
    function forward({ source, data }) {
      if (source === frameRef.current?.contentWindow) onMessage?.(data);
    }
    window.addEventListener("message", forward);
    return () => window.removeEventListener("message", forward);
  }, [onMessage]);

  // Each page gets a new frame: Chromium leaves one blank for good if its page changes while the first is loading.
  return (
    <View style={[{ flex: 1, overflow: "hidden" }, style]}>
      <iframe
        key={html}
        ref={frameRef}
        title="Page"
        sandbox="allow-scripts"
        srcDoc={PAGE_START + html}
        style={FRAME_STYLE}
      />
    </View>
  );
}
