import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import SlopeField from "./SlopeField.js";

export default function DesignFields({ form }) {
  const { t } = useFormat();
  const propsOf = (name) => ({ ...form.field(name), label: t(`excavation.inputs.${name}`) });
  return (
    <Card>
      <NumberField {...propsOf("depthM")} hint={t("excavation.toTheBottom")} />
      <View className="flex-row gap-3">
        <NumberField {...propsOf("workingSpaceM")} hint={t("excavation.onEverySide")} className="flex-1" />
        <SlopeField {...propsOf("slopeHV")} className="flex-1" />
      </View>
      <View className="flex-row gap-3">
        <NumberField {...propsOf("bulkFactor")} className="flex-1" />
        <NumberField {...propsOf("truckCapacityM3")} className="flex-1" />
      </View>
    </Card>
  );
}
