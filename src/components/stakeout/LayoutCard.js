import { View } from "react-native";
import { layoutName, progressOf } from "../../exports/stakeout/names.js";
import { guidedTargetOf, isMarked } from "../../measuring/stakeout/layouts.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { deleteLayout } from "../../state/stakeout/layouts.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import IconTile from "../IconTile.js";
import { useQuestions } from "../modals/useQuestions.js";
import RoundButton from "../RoundButton.js";
import { TEMPLATE_LOOKS } from "./templateLooks.js";
import { useLayoutSteps } from "./useLayoutSteps.js";

export default function LayoutCard({ captureId, layout }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const { askToDelete } = useQuestions();
  const steps = useLayoutSteps(captureId, layout.id);
  const name = layoutName(layout, format);
  const nextTarget = guidedTargetOf(layout) ?? layout.targets.find((target) => !isMarked(target));

  const remove = () => askToDelete(name, () => deleteLayout(app, captureId, layout.id), t("stakeout.deleteWarning"));

  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...TEMPLATE_LOOKS[layout.template]} />
        <View accessible className="flex-1">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="note">{progressOf(layout.targets, format)}</AppText>
        </View>
        <RoundButton icon="trash-outline" label={t("stakeout.deleteLayout", { name })} onPress={remove} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t("stakeout.comparison.open")} tone="tinted" onPress={steps.compare} className="grow" />
        {layout.isClosed && (
          <Button label={t("stakeout.excavate")} tone="tinted" onPress={steps.excavate} className="grow" />
        )}
        {nextTarget && (
          <Button label={t("stakeout.stakeOut")} onPress={() => steps.guide(nextTarget)} className="grow" />
        )}
      </View>
    </Card>
  );
}
