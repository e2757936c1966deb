import { spanName } from "../../exports/stakeout/names.js";
import { TAPE_RULE } from "../../measuring/stakeout/comparison.js";
import { useFormat } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import FormButtons from "../forms/FormButtons.js";
import NumberField from "../forms/NumberField.js";
import { useNumberForm } from "../forms/useNumberForm.js";
import GlassModal from "../modals/GlassModal.js";

/** Asks what the tape showed. An empty field takes the value away. */
export default function TapeModal({ span, onSubmit, onClose }) {
  const format = useFormat();
  const { t } = format;
  const form = useNumberForm({ tapedM: TAPE_RULE }, span);
  return (
    <GlassModal>
      <AppText variant="heading" role="heading">
        {spanName(span, format)}
      </AppText>
      <NumberField
        {...form.field("tapedM")}
        label={t("stakeout.comparison.tapedLength")}
        hint={t("stakeout.comparison.designedAs", { length: amount("length", span.designedM) })}
        isLarge
        autoFocus
      />
      <FormButtons
        isValid={form.isValid}
        onCancel={onClose}
        onSave={() => onSubmit(form.values.tapedM).then(onClose)}
      />
    </GlassModal>
  );
}
