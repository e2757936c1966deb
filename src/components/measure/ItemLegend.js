import { itemName, itemValue } from "../../exports/measurements/itemShapes.js";
import { useFormat } from "../../state/hooks.js";
import { colourOfNumber } from "../../utils/theme.js";
import { useModal } from "../modals/useModal.js";
import Legend from "../stage/Legend.js";
import ItemModal from "./ItemModal.js";

/** The measurements and markers, newest first. Each opens its details. */
export default function ItemLegend({ captureId, space, items, foldedCount, onShowMap }) {
  const format = useFormat();
  const showModal = useModal();
  const entries = items.map((item) => ({
    number: item.number,
    colour: colourOfNumber(item.number),
    name: itemName(item, format),
    value: itemValue(item, format),
    onPress: () => showModal(ItemModal, { captureId, space, itemId: item.id, onShowMap }),
  }));
  return <Legend title={format.t("measure.legend")} entries={entries.reverse()} foldedCount={foldedCount} />;
}
