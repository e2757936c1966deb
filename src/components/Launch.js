import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { messageOf } from "../state/failures.js";
import { useApp, useFormat } from "../state/hooks.js";
import { launch } from "../state/launch.js";
import FailedPage from "./FailedPage.js";

/** Shows its children once the fonts are loaded and the projects are open, or says why they cannot be. */
export default function Launch({ children }) {
  const app = useApp();
  const { t } = useFormat();
  const [hasFonts, fontError] = useFonts({ Inter_500Medium, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font });
  const [outcome, setOutcome] = useState(null);

  const start = useCallback(
    () =>
      launch(app).then(
        () => setOutcome({ failure: null }),
        (error) => setOutcome({ failure: messageOf(error) }),
      ),
    [app],
  );
  useEffect(() => {
    start();
  }, [start]);

  const isReady = Boolean(outcome && (hasFonts || fontError));
  useEffect(() => {
    if (isReady) app.services.splash.hide();
  }, [app, isReady]);

  if (!isReady) return <View className="flex-1 bg-page" />;
  if (!outcome.failure) return children;
  return <FailedPage title={t("storage.cannotOpenTitle")} message={outcome.failure} onRetry={start} />;
}
