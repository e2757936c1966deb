import { distinctOpeningsOf, findOpening } from "../../measuring/plans/sharedOpenings.js";
import { listOf } from "../../measuring/rooms/elements.js";

/** Walls and ceilings are numbered within their room. */
export const numberInRoom = (room, element) => room[listOf(element)].findIndex(({ id }) => id === element.id) + 1;

/** "Wall 2", "Open side 3", "Ceiling 1" or "Soffit 2". */
export function nameInRoom(room, element, { t }) {
  return `${t(`plans.kinds.${element.open ? "openSide" : element.kind}`)} ${numberInRoom(room, element)}`;
}

export const nameWithRoom = (room, element, format) => `${room.name} · ${nameInRoom(room, element, format)}`;

/** "D1" or "W2", for one of a capture's distinct openings. */
export const codeOfOpening = ({ kind, number }, { t }) => t(`plans.codes.${kind}`) + number;

/** What the plan calls any element of one of `rooms`, such as "Wall 2" or "Door D1". */
export function elementName(rooms, room, element, format) {
  if (listOf(element) !== "openings") return nameInRoom(room, element, format);
  const code = codeOfOpening(findOpening(distinctOpeningsOf(rooms), room, element), format);
  return `${format.t(`plans.kinds.${element.kind}`)} ${code}`;
}
