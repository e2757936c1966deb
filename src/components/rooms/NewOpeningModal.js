import { addOpening } from "../../measuring/rooms/corrections/correct.js";
import { useApp, useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import FormButtons from "../forms/FormButtons.js";
import GlassModal from "../modals/GlassModal.js";
import { allSizeNames } from "./elementSizes.js";
import SizeFields from "./SizeFields.js";
import { useSizesForm } from "./useSizesForm.js";

/** Adds a door or a window to a wall from typed sizes. */
export default function NewOpeningModal({ kind, wallId, correct, onClose }) {
  const { store } = useApp();
  const { t } = useFormat();
  const form = useSizesForm(allSizeNames({ kind }), kind === "door" ? { sillM: 0 } : {});
  const save = () =>
    correct((room) => addOpening(room, { id: store.newId(), kind, wallId, ...form.values })).then(onClose);

  return (
    <GlassModal>
      <AppText variant="heading" role="heading">
        {t(`rooms.addOpening.${kind}`)}
      </AppText>
      <SizeFields form={form} />
      <FormButtons isValid={form.isValid} onCancel={onClose} onSave={save} />
    </GlassModal>
  );
}
