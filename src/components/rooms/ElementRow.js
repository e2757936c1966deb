import { elementName } from "../../exports/rooms/elementNames.js";
import { useFormat } from "../../state/hooks.js";
import ChoiceRow from "../ChoiceRow.js";
import { ELEMENT_LOOKS } from "./elementLooks.js";
import { sizesText } from "./elementSizes.js";

export default function ElementRow({ rooms, room, element, onPress }) {
  const format = useFormat();
  return (
    <ChoiceRow
      {...ELEMENT_LOOKS[element.kind]}
      name={elementName(rooms, room, element, format)}
      explanation={sizesText(room, element, format)}
      onPress={onPress}
    />
  );
}
