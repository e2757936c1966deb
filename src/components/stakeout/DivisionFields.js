import { View } from "react-native";
import { bayCountOf } from "../../measuring/stakeout/templates.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import Segments from "../Segments.js";
import LineChoice from "./LineChoice.js";
import OffsetsCard from "./OffsetsCard.js";

const WAYS_TO_DIVIDE = ["bays", "largestSpacingM"];

function Outcome({ inputs }) {
  const { t } = useFormat();
  const bays = bayCountOf(inputs);
  const spacing = amount("length", inputs.lengthM / bays);
  return <AppText variant="strong">{t("stakeout.form.divided", { count: bays + 1, spacing })}</AppText>;
}

export default function DivisionFields({ form }) {
  const { t } = useFormat();
  const { divideBy } = form.choices;
  return (
    <>
      <Card>
        <LineChoice form={form} />
        <Segments
          label={t("stakeout.templates.divide_line.name")}
          options={WAYS_TO_DIVIDE.map((value) => ({ value, label: t(`stakeout.form.divideBy.${value}`) }))}
          value={divideBy}
          onChange={(value) => form.choose({ divideBy: value })}
        />
        <View className="flex-row gap-3">
          <NumberField {...form.field("lengthM")} label={t("stakeout.form.length")} className="flex-1" />
          <NumberField {...form.field(divideBy)} label={t(`stakeout.form.${divideBy}`)} className="flex-1" />
        </View>
        {form.isValid && <Outcome inputs={form.inputs} />}
      </Card>
      <OffsetsCard form={form} title={t("stakeout.form.firstPoint")} />
    </>
  );
}
