import { View } from "react-native";
import { truckloadsText } from "../../exports/excavation/excavationSections.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import VolumePair from "./VolumePair.js";

/** What to dig and to haul. Without an `excavation`, it asks for the sizes. */
export default function MainFigures({ excavation }) {
  const format = useFormat();
  const { t } = format;
  const volumes = ["cutM3", "looseM3"].map((name) => [t(`excavation.figures.${name}`), excavation?.[name]]);
  return (
    <>
      <VolumePair volumes={volumes} isLarge />
      <View className="min-h-[56px] justify-center border-t border-line pt-1.5">
        {excavation ? (
          <>
            <AppText variant="heading" className="text-blue-deep">
              {truckloadsText(excavation, format)}
            </AppText>
            <AppText variant="note">{t(`excavation.bases.${excavation.basis}.counted`)}</AppText>
          </>
        ) : (
          <AppText variant="note">{t("excavation.fillIn")}</AppText>
        )}
      </View>
    </>
  );
}
