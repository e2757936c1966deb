import { View } from "react-native";
import { estimateName, sourcesText } from "../../exports/materials/estimateTexts.js";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import Icon from "../Icon.js";
import IconTile from "../IconTile.js";
import Touchable from "../Touchable.js";
import EstimateCautions from "./EstimateCautions.js";
import EstimateResult from "./EstimateResult.js";
import { MATERIAL_LOOKS } from "./materialLooks.js";

export default function EstimateCard({ estimate, onOpen }) {
  const format = useFormat();
  const name = estimateName(estimate, format);
  const sources = sourcesText(estimate.sources, format);
  return (
    <Card className="gap-2 p-3">
      <Touchable
        label={format.t("materials.change", { name })}
        accessibilityHint={sources}
        onPress={onOpen}
        className="flex-row items-center gap-3"
      >
        <IconTile {...MATERIAL_LOOKS[estimate.material]} />
        <View className="flex-1">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="note" numberOfLines={3}>
            {sources}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} colour={colours.ink.faint} />
      </Touchable>
      <View className="px-1">
        <EstimateResult estimate={estimate} />
      </View>
      <EstimateCautions estimate={estimate} />
    </Card>
  );
}
