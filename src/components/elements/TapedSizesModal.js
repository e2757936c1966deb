import { View } from "react-native";
import { isTaped } from "../../measuring/tapedSizes.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import NumberField from "../forms/NumberField.js";
import { useNumberForm } from "../forms/useNumberForm.js";
import GlassModal from "../modals/GlassModal.js";

/** Takes taped values for the sizes of `row` that `rules` names, and hands them to `onSave`. */
export default function TapedSizesModal({ title, row, rules, onSave, onClose }) {
  const { t } = useFormat();
  const form = useNumberForm(rules, row);
  const names = Object.keys(rules);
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
      {names.map((name) => (
        <NumberField
          key={name}
          label={t(`elements.sizes.${name}`)}
          hint={hintOf(name)}
          isLarge
          autoFocus={names.length === 1}
          {...form.field(name)}
        />
      ))}
      <View className="flex-row gap-3">
        <Button label={t("common.cancel")} tone="quiet" onPress={onClose} className="flex-1" />
        <Button
          label={t("common.save")}
          disabled={!form.isValid}
          onPress={() => save(form.values)}
          className="flex-1"
        />
      </View>
      {tapedNames.length > 0 && <Button label={t("elements.useScanned")} tone="tinted" onPress={restore} />}
    </GlassModal>
  );
}
