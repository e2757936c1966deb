import { range } from "d3-array";
import { View } from "react-native";
import { closingSideAfter, leadingSidesOf } from "../../measuring/stakeout/outline.js";
import { SIDE_COUNTS } from "../../measuring/stakeout/templates.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import OffsetsCard from "./OffsetsCard.js";
import { sideFieldsOf } from "./useLayoutForm.js";

function SideRow({ form, index, firstNumber }) {
  const { t } = useFormat();
  const { sides } = form.inputs;
  const names = sideFieldsOf(index);
  const corners = { from: firstNumber + index, to: firstNumber + ((index + 1) % sides.length) };

  const isClosing = index === sides.length - 1 && leadingSidesOf(sides).length >= index;
  const closing = isClosing ? closingSideAfter(sides.slice(0, -1)) : null;
  const closesAt = (quantity, value) => t("stakeout.form.closesAt", { value: amount(quantity, value) });

  return (
    <View className="flex-row gap-3">
      {names.angle ? (
        <NumberField
          {...form.field(names.angle)}
          label={t("stakeout.form.angleAt", corners)}
          hint={closing && closesAt("angle", closing.angleDeg)}
          className="flex-1"
        />
      ) : (
        <AppText variant="note" className="flex-1">
          {t("stakeout.form.firstSide")}
        </AppText>
      )}
      <NumberField
        {...form.field(names.length)}
        label={t("stakeout.form.side", corners)}
        hint={closing && closesAt("length", closing.lengthM)}
        className="flex-1"
      />
    </View>
  );
}

/** `firstNumber` is the number that the first corner will get. */
export default function OutlineFields({ form, firstNumber }) {
  const { t } = useFormat();
  const { sideCount } = form.choices;
  return (
    <>
      <Card>
        {range(sideCount).map((index) => (
          <SideRow key={index} form={form} index={index} firstNumber={firstNumber} />
        ))}
        <View className="flex-row gap-3">
          <Button
            label={t("stakeout.form.removeSide")}
            tone="tinted"
            disabled={sideCount === SIDE_COUNTS.least}
            onPress={() => form.choose({ sideCount: sideCount - 1 })}
            className="flex-1"
          />
          <Button
            label={t("stakeout.form.addSide")}
            tone="tinted"
            disabled={sideCount === SIDE_COUNTS.most}
            onPress={() => form.choose({ sideCount: sideCount + 1 })}
            className="flex-1"
          />
        </View>
      </Card>
      <OffsetsCard form={form} title={t("stakeout.form.firstCorner")} />
    </>
  );
}
