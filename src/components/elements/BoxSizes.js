import { View } from "react-native";
import { BOX_SIZES } from "../../exports/elements/furniture.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";

/** W × D × H of a piece of furniture. */
export default function BoxSizes({ box }) {
  const { t, show } = useFormat();
  return (
    <View className="rounded-2xl bg-white px-3 py-2">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {BOX_SIZES.map((name) => (
          <View key={name} accessible>
            <AppText variant="tiny">{t(`elements.sizes.${name}`)}</AppText>
            <AppText variant="heading">
              {box.unseen.includes(name) && "≈"}
              {show("joinery", box[name])}
            </AppText>
          </View>
        ))}
      </View>
      {box.unseen.length > 0 && (
        <AppText variant="tiny" className="font-body">
          ≈ {t("furniture.sideUnseen")}
        </AppText>
      )}
    </View>
  );
}
