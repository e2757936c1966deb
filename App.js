import "./global.css";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import CrashGuard from "./src/components/CrashGuard.js";
import FormatProvider from "./src/components/FormatProvider.js";
import Launch from "./src/components/Launch.js";
import Navigator from "./src/screens/Navigator.js";
import { createApp } from "./src/state/createApp.js";
import { AppContext } from "./src/state/hooks.js";

export default function App({ services }) {
  const [app] = useState(() => createApp(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <FormatProvider>
            <StatusBar style="dark" />
            <Launch>
              <CrashGuard>
                <Navigator />
              </CrashGuard>
            </Launch>
          </FormatProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
