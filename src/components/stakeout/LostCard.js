import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { arePinned } from "../../measuring/stakeout/referenceLines.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { lookAgain, startOver } from "../../state/stakeout/resuming.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Glass from "../Glass.js";

export default function LostCard({ captureId, onPinAgain }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const { capture, referenceLines } = useRecord(captureId);
  const hasLines = arePinned(referenceLines);

  return (
    <Glass className="gap-2 p-3">
      <AppText variant="heading">{t("stakeout.resume.lostTitle")}</AppText>
      <AppText variant="note" className="text-ink-soft">
        {t(hasLines ? "stakeout.resume.lost" : "stakeout.resume.lostHalfway")}
      </AppText>
      <View className="flex-row gap-2">
        {hasLines && (
          <Button
            label={t("stakeout.resume.viewOnly")}
            tone="tinted"
            onPress={() => navigation.replace("Results", { captureId })}
            className="flex-1"
          />
        )}
        {capture.worldMapPath && (
          <Button label={t("ar.lookAgain")} tone="tinted" onPress={() => lookAgain(app, capture)} className="flex-1" />
        )}
      </View>
      {hasLines ? (
        <Button icon="pin" label={t("stakeout.resume.pinAgain")} onPress={onPinAgain} />
      ) : (
        <Button icon="refresh" label={t("stakeout.resume.startOver")} onPress={() => startOver(app, captureId)} />
      )}
    </Glass>
  );
}
