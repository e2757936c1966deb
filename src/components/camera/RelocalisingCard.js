import { View } from "react-native";
import { useFormat, useRecord } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Glass from "../Glass.js";
import StoredPicture from "../StoredPicture.js";

export default function RelocalisingCard({ captureId, onGiveUp }) {
  const { t } = useFormat();
  const { viewpointPath } = useRecord(captureId).capture;
  return (
    <Glass className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        {viewpointPath && (
          <StoredPicture path={viewpointPath} aria-label={t("ar.savedView")} className="h-40 w-24 rounded-control" />
        )}
        <View className="flex-1 gap-1">
          <AppText variant="heading">{t("ar.moveSlowly")}</AppText>
          <AppText variant="note" className="text-ink-soft">
            {t("ar.findingPlace")}
          </AppText>
        </View>
      </View>
      <Button label={t("ar.stopLooking")} tone="tinted" onPress={onGiveUp} />
    </Glass>
  );
}
