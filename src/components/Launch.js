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
import Button from "./Button.js";
import Message from "./Message.js";
import Page from "./Page.js";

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

  if (!outcome || !(hasFonts || fontError)) return <View className="flex-1 bg-page" />;
  if (!outcome.failure) return children;
  return (
    <Page title="Tumstock" isStart footer={<Button label={t("common.retry")} onPress={start} className="flex-1" />}>
      <Message
        icon="alert-circle"
        tone="red"
        title={t("storage.cannotOpenTitle")}
        text={t(outcome.failure.key, outcome.failure.values)}
      />
    </Page>
  );
}
