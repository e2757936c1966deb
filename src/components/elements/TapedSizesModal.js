import { View } from "react-native";
import { nameOfSize } from "../../exports/elements/sizes.js";
import { isTaped } from "../../measuring/tapedSizes.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import FormButtons from "../forms/FormButtons.js";
import NumberField from "../forms/NumberField.js";
import { useNumberForm } from "../forms/useNumberForm.js";
import GlassModal from "../modals/GlassModal.js";

/** Takes taped values for the sizes of `row` that `rules` names, and hands them to `onSave`. */
export default function TapedSizesModal({ title, row, rules, onSave, onClose }) {
  const format = useFormat();
  const { t } = format;
  const form = useNumberForm(rules, row);
  const names = Object.keys(rules);
  const isOneSize = names.length === 1;
  const tapedNames = names.filter((name) => isTaped(row, name));

  const save = (sizes) => onSave(sizes).then(onClose);
  const restore = () => save(Object.fromEntries(tapedNames.map((name) => [name, null])));
  const hintOf = (name) =>
    isTaped(row, name) ? t("elements.scannedAs", { scanned: amount("joinery", row.scanned[name]) }) : undefined;

  return (
    <GlassModal>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        {names.map((name) => (
          <NumberField
            key={name}
            label={nameOfSize(row, name, format)}
            hint={hintOf(name)}
            isLarge={isOneSize}
            autoFocus={isOneSize}
            className="grow basis-2/5"
            {...form.field(name)}
          />
        ))}
      </View>
      <FormButtons isValid={form.isValid} onCancel={onClose} onSave={() => save(form.values)} />
      {tapedNames.length > 0 && <Button label={t("elements.useScanned")} tone="tinted" onPress={restore} />}
    </GlassModal>
  );
}
