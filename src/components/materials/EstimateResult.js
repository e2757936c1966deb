import { View } from "react-native";
import { purchaseText } from "../../exports/materials/estimateTexts.js";
import { MATERIALS } from "../../measuring/materials/materials.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import FactRow from "../FactRow.js";

/** The quantity of a worked-out estimate, and what to buy. */
export default function EstimateResult({ estimate }) {
  const format = useFormat();
  const { t, show } = format;
  const { material, base, wastePct, quantity, toBuy } = estimate;
  const { measuredAs } = MATERIALS[material];
  const sum = t("materials.withWaste", { base: amount(measuredAs, base), waste: amount("percent", wastePct) });

  return (
    <View className="gap-2">
      <FactRow name={sum} value={show(measuredAs, quantity)} />
      <View accessible className="flex-row items-center gap-3 border-t border-line pt-2">
        <AppText variant="figure">{show(toBuy.quantity, toBuy.value)}</AppText>
        <AppText className="flex-1 leading-5">{purchaseText(estimate, format)}</AppText>
      </View>
    </View>
  );
}
