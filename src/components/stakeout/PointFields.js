import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import LineChoice from "./LineChoice.js";
import OffsetField from "./OffsetField.js";

export default function PointFields({ form }) {
  const { t } = useFormat();
  return (
    <Card>
      <LineChoice form={form} />
      <View className="flex-row gap-3">
        <NumberField {...form.field("alongM")} label={t("stakeout.form.fromCrossing")} className="flex-1" />
        <OffsetField form={form} name="offsetM" label={t("stakeout.form.fromLine", { name: form.choices.lineName })} />
      </View>
    </Card>
  );
}
