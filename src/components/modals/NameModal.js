import { useState } from "react";
import { useFormat } from "../../state/hooks.js";
import { LONGEST_NAME, readName } from "../../utils/typedNames.js";
import AppText from "../AppText.js";
import FormButtons from "../forms/FormButtons.js";
import TextField from "../forms/TextField.js";
import { useAction } from "../useAction.js";
import GlassModal from "./GlassModal.js";

/** Asks for a name or a label. If saving it fails, the modal stays, with what was typed. */
export default function NameModal({ title, initialName = "", mayBeEmpty, submitLabel, onSubmit, onClose }) {
  const { t } = useFormat();
  const [text, setText] = useState(initialName);
  const { name, isTooLong } = readName(text);
  const isValid = !isTooLong && (mayBeEmpty || name !== "");

  const [submit] = useAction(async () => {
    if (!isValid) return;
    await onSubmit(name);
    onClose();
  });

  return (
    <GlassModal>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <TextField
        label={t("common.name")}
        value={text}
        onChangeText={setText}
        problem={isTooLong ? t("typing.nameTooLong", { limit: LONGEST_NAME }) : null}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
      />
      <FormButtons isValid={isValid} saveLabel={submitLabel} onCancel={onClose} onSave={submit} />
    </GlassModal>
  );
}
