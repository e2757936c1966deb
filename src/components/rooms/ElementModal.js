import { useState } from "react";
import { View } from "react-native";
import { elementName } from "../../exports/rooms/elementNames.js";
import { remarkOn } from "../../exports/rooms/provenance.js";
import { kindsFor, setKind, setSizes } from "../../measuring/rooms/corrections/correct.js";
import { findElement, sizesOfElement } from "../../measuring/rooms/elements.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import FormButtons from "../forms/FormButtons.js";
import GlassModal from "../modals/GlassModal.js";
import { useModal } from "../modals/useModal.js";
import RoundButton from "../RoundButton.js";
import Segments from "../Segments.js";
import ToolButton from "../stage/ToolButton.js";
import { ELEMENT_LOOKS } from "./elementLooks.js";
import { allSizeNames } from "./elementSizes.js";
import { useCorrect, useRooms } from "./hooks.js";
import NewOpeningModal from "./NewOpeningModal.js";
import SizeFields from "./SizeFields.js";
import { useDeleteQuestion } from "./useDeleteQuestion.js";
import { useSizesForm } from "./useSizesForm.js";

function ElementForm({ name, room, element, correct, onClose }) {
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const [kind, chooseKind] = useState(element.open ? "openSide" : element.kind);
  const form = useSizesForm(allSizeNames(element), sizesOfElement(room, element));
  const remark = remarkOn(room, element, format);

  const withForm = (saved) => setKind(setSizes(saved, element.id, form.typedSizes), element.id, kind);
  const save = (change) => correct(change).then(onClose);
  const askToDelete = useDeleteQuestion(name, element, save);
  const askForOpening = (openingKind) =>
    showModal(NewOpeningModal, {
      kind: openingKind,
      wallId: element.id,
      correct: (change) => save((saved) => change(withForm(saved))),
    });

  return (
    <GlassModal>
      <View className="flex-row items-center gap-3">
        <AppText variant="heading" role="heading" className="flex-1">
          {name}
        </AppText>
        <RoundButton icon="trash-outline" label={t("common.delete")} onPress={askToDelete} />
      </View>
      <Segments
        label={t("plans.columns.kind")}
        options={kindsFor(element).map((value) => ({ value, label: t(`plans.kinds.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      <SizeFields form={form} />
      {remark !== "" && <AppText variant="note">{remark}</AppText>}
      {kind === "wall" && (
        <View className="flex-row">
          {["door", "window"].map((openingKind) => (
            <ToolButton
              key={openingKind}
              icon={ELEMENT_LOOKS[openingKind].icon}
              label={t(`rooms.addOpening.${openingKind}`)}
              disabled={!form.isValid}
              onPress={() => askForOpening(openingKind)}
            />
          ))}
        </View>
      )}
      <FormButtons isValid={form.isValid} onCancel={onClose} onSave={() => save(withForm)} />
    </GlassModal>
  );
}

/** All that can be typed or chosen for one element, in the room or away from it. `onCorrected` is useCorrect's. */
export default function ElementModal({ captureId, roomId, elementId, onCorrected, onDone, onClose }) {
  const format = useFormat();
  const correct = useCorrect(captureId, roomId, onCorrected);
  const rooms = useRooms(captureId);
  const room = rooms.find(({ id }) => id === roomId);
  const element = findElement(room, elementId);
  if (!element) return null;

  function close() {
    onClose();
    onDone?.();
  }
  const name = elementName(rooms, room, element, format);
  return <ElementForm name={name} room={room} element={element} correct={correct} onClose={close} />;
}
