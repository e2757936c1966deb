import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Card from "../Card.js";
import OffsetField from "./OffsetField.js";

export default function OffsetsCard({ form, title }) {
  const { t } = useFormat();
  return (
    <Card title={title}>
      <View className="flex-row gap-3">
        <OffsetField form={form} name="fromAM" label={t("stakeout.form.fromLine", { name: "A" })} />
        <OffsetField form={form} name="fromBM" label={t("stakeout.form.fromLine", { name: "B" })} />
      </View>
    </Card>
  );
}
