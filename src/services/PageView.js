import { useState } from "react";
import { WebView } from "react-native-webview";

const NO_NETWORK_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

// A policy binds only what follows it, so it goes first. The page's own doctype is then ignored.
const PAGE_START = `<!DOCTYPE html><meta http-equiv="Content-Security-Policy" content="${NO_NETWORK_POLICY}">`;

// The web view hands any address outside its whitelist to Safari. So all are let through, and refused afterwards.
const EVERY_ORIGIN = ["*"];
const isOwnPage = (request) => request.url === "about:blank";

/** Shows a page of our own, which can reach no network and lead nowhere. */
export default function PageView({ html, onMessage, style }) {
  // iOS ends a web view's process when memory is short, which leaves it blank until it is made anew.
  const [restarts, setRestarts] = useState(0);

  return (
    <WebView
      key={restarts}
      source={{ html: PAGE_START + html }}
      containerStyle={style}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={(event) => onMessage?.(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => setRestarts(restarts + 1)}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      incognito
    />
  );
}
