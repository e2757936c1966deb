import { itemName, itemValue } from "../../exports/measurements/itemShapes.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { createRoomSpace } from "../../state/rooms/roomSpace.js";
import ChoiceRow from "../ChoiceRow.js";
import ItemModal from "../measure/ItemModal.js";
import { TOOL_LOOKS } from "../measure/toolLooks.js";
import { useModal } from "../modals/useModal.js";

/** A room's sockets, switches and lights, to label or delete away from the room. */
export default function MarkerRows({ captureId, rooms, room }) {
  const app = useApp();
  const format = useFormat();
  const showModal = useModal();
  const open = (itemId) => showModal(ItemModal, { captureId, space: createRoomSpace(app, rooms, room), itemId });

  return itemsOf({ measurements: [], markers: room.markers }).map((item) => (
    <ChoiceRow
      key={item.id}
      {...TOOL_LOOKS[item.tool]}
      name={`${item.number}. ${itemName(item, format)}`}
      explanation={`${format.t(`measure.readings.${item.readings[0].name}`)} ${itemValue(item, format)}`}
      onPress={() => open(item.id)}
    />
  ));
}
