import { View } from "react-native";
import { BOX_SIZES } from "../../exports/elements/furniture.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import FigureRow from "../FigureRow.js";

/** W × D × H of a piece of furniture. */
export default function BoxSizes({ box }) {
  const { t, show } = useFormat();
  const textOf = (name) => (box.unseen.includes(name) ? "≈" : "") + show("joinery", box[name]);
  return (
    <View className="rounded-2xl bg-white">
      <FigureRow figures={BOX_SIZES.map((name) => [t(`elements.sizes.${name}`), textOf(name)])} />
      {box.unseen.length > 0 && (
        <AppText variant="tiny" className="px-3 pb-1.5 font-body">
          ≈ {t("furniture.sideUnseen")}
        </AppText>
      )}
    </View>
  );
}
