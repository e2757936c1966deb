import ChoiceRow from "../ChoiceRow.js";
import SheetModal from "./SheetModal.js";

/** A sheet of `choices`, each with a ChoiceRow's props. Choosing one closes it. */
export default function MenuModal({ title, choices, onClose }) {
  function choose(choice) {
    onClose();
    return choice.onPress();
  }
  return (
    <SheetModal title={title} onClose={onClose}>
      {choices.map((choice, index) => (
        <ChoiceRow key={index} {...choice} onPress={() => choose(choice)} />
      ))}
    </SheetModal>
  );
}
