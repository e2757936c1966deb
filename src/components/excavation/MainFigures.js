import { View } from "react-native";
import { truckloadsText } from "../../exports/excavation/excavationSections.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Volume from "./Volume.js";

/** What to dig and to haul. Without an `excavation`, it asks for the sizes. */
export default function MainFigures({ excavation }) {
  const format = useFormat();
  const { t } = format;
  return (
    <>
      <View className="flex-row gap-3">
        <Volume name={t("excavation.figures.cutM3")} volumeM3={excavation?.cutM3} variant="title" />
        <Volume name={t("excavation.figures.looseM3")} volumeM3={excavation?.looseM3} variant="title" />
      </View>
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
