// Between a capture's rows and its rooms.
import { sizesOfCeiling } from "./ceilings.js";
import { elementsOf, listOf } from "./elements.js";
import { sizesOfWall } from "./wallProfile.js";
import { roomNearest } from "./whichRoom.js";

function wallColumns(room, wall) {
  const { lengthM, minHeightM, maxHeightM, areaM2 } = sizesOfWall(room, wall);
  const placement = { start: wall.start, end: wall.end, open: wall.open };
  return { placement, widthM: lengthM, heightM: maxHeightM, minHeightM, maxHeightM, trueAreaM2: areaM2 };
}

function openingColumns(_room, { wallId, offsetM, widthM, heightM, sillM, depthM }) {
  return { placement: { offsetM }, wallId, widthM, heightM, sillM, depthM };
}

function ceilingColumns(room, ceiling) {
  const { planAreaM2, ...sizes } = sizesOfCeiling(room, ceiling);
  return { placement: { ring: ceiling.ring, plane: ceiling.plane }, heightM: sizes.maxHeightM, ...sizes };
}

const COLUMNS = { walls: wallColumns, openings: openingColumns, ceilings: ceilingColumns };

export function elementRowsOf(room) {
  return elementsOf(room).map((element) => {
    const { id, kind, inferred, accepted, corrections, scanned } = element;
    return {
      id: `${room.id}/${id}`,
      roomId: room.id,
      roomIndex: room.roomIndex,
      idInRoom: id,
      kind,
      inferred,
      accepted,
      corrected: corrections.length > 0 || scanned === null,
      corrections,
      scanned,
      ...COLUMNS[listOf(element)](room, element),
    };
  });
}

function elementOfRow(row) {
  const { idInRoom, kind, placement, inferred, accepted, corrections, scanned } = row;
  const element = { id: idInRoom, kind, ...placement, inferred, accepted, corrections, scanned };
  if (listOf(row) !== "openings") return element;
  const { wallId, widthM, heightM, sillM, depthM } = row;
  return { ...element, wallId, widthM, heightM, sillM, depthM };
}

function roomOfRow({ id, roomIndex, name, floorY, anchorPoint }, elementRows) {
  const room = { id, roomIndex, name, floorY, anchorPoint, walls: [], openings: [], ceilings: [] };
  for (const row of elementRows) if (row.roomId === id) room[listOf(row)].push(elementOfRow(row));
  return room;
}

/**
 * A capture's rooms, as room.js and elements.js describe them, in the order they were scanned.
 * Each also has its `id`, `roomIndex`, `name`, `anchorPoint`, and the rows of its `markers`.
 */
export function roomsOf({ rooms: roomRows, roomElements, markers }) {
  const rooms = roomRows.map((row) => ({ ...roomOfRow(row, roomElements), markers: [] }));
  for (const marker of markers) roomNearest(rooms, marker.position)?.markers.push(marker);
  return rooms;
}
