import { ActivityIndicator, View } from "react-native";
import { excavateOwnLayout } from "../../state/excavation/start.js";
import { useApp, useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import FailedAttempt from "./FailedAttempt.js";
import { useAttempt } from "./useAttempt.js";

/** Makes the excavation of a capture that has just had its layout typed, and shows that it is at work. */
export default function GroundReading({ captureId }) {
  const app = useApp();
  const { t } = useFormat();
  const attempt = useAttempt(captureId, () => excavateOwnLayout(app, captureId));
  if (attempt.failure) return <FailedAttempt attempt={attempt} />;
  return (
    <View className="grow items-center justify-center gap-3">
      <ActivityIndicator />
      <AppText>{t("excavation.ground.reading")}</AppText>
    </View>
  );
}
