import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import OffsetsCard from "./OffsetsCard.js";

export default function RectangleFields({ form }) {
  const { t } = useFormat();
  return (
    <>
      <Card>
        <View className="flex-row gap-3">
          <NumberField {...form.field("lengthM")} label={t("stakeout.form.lengthAlongA")} className="flex-1" />
          <NumberField {...form.field("widthM")} label={t("stakeout.form.width")} className="flex-1" />
        </View>
      </Card>
      <OffsetsCard form={form} title={t("stakeout.form.firstCorner")} />
    </>
  );
}
