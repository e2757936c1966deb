import { elementName } from "../../exports/rooms/elementNames.js";
import { markersMovedBy } from "../../measuring/rooms/corrections/markers.js";
import { neighboursChangedBy } from "../../measuring/rooms/corrections/otherSides.js";
import { findElement } from "../../measuring/rooms/elements.js";
import { elementRowsOf, roomsOf } from "../../measuring/rooms/roomRows.js";
import { Refusal } from "../../utils/refusal.js";
import { editCapture } from "../records.js";
import { assetOf } from "../scanning/scanFiles.js";
import { roleOfRoom } from "./roomScans.js";

/** A refused correction knows only the id of the element in its way. The message calls it what the plan does. */
function withElementNamed(refusal, rooms, room, format) {
  const element = findElement(room, refusal.values.elementId);
  const name = element ? elementName(rooms, room, element, format) : format.t("rooms.newOpening");
  return new Refusal(refusal.key, { name });
}

function saveRooms(change, record, corrected) {
  for (const room of roomsOf(record)) {
    const changed = corrected.find(({ id }) => id === room.id);
    if (!changed) continue;
    // All rows are written anew, since their order is that of the walls.
    for (const row of record.roomElements) if (row.roomId === room.id) change.remove("roomElements", row.id);
    for (const row of elementRowsOf(changed)) change.insert("roomElements", row);
    for (const { id, position } of markersMovedBy(room, changed)) change.update("markers", id, { position });
  }
}

/** Saves `correct(room)`, which is made of measuring/rooms/corrections. Gives the changed rooms as they were before. */
export function correctRoom(app, captureId, roomId, format, correct) {
  return editCapture(app, captureId, (change, record) => {
    const rooms = roomsOf(record);
    const room = rooms.find(({ id }) => id === roomId);
    try {
      const corrected = correct(room);
      const changed = [corrected, ...neighboursChangedBy(rooms, room, corrected)];
      saveRooms(change, record, changed);
      return rooms.filter(({ id }) => changed.some((other) => other.id === id));
    } catch (error) {
      throw error instanceof Refusal ? withElementNamed(error, rooms, room, format) : error;
    }
  });
}

export function undoCorrection(app, captureId, earlierRooms) {
  return editCapture(app, captureId, (change, record) => saveRooms(change, record, earlierRooms));
}

export function renameRoom(app, captureId, roomId, name) {
  return editCapture(app, captureId, (change) => change.update("rooms", roomId, { name }));
}

/** Its scan and its markers go with it. */
export function deleteRoom(app, captureId, roomId) {
  return editCapture(app, captureId, (change, record) => {
    const room = roomsOf(record).find(({ id }) => id === roomId);
    if (!room) return;
    const scan = assetOf(record, roleOfRoom(room));
    if (scan) change.remove("meshAssets", scan.id);
    change.removeAll("markers", room.markers);
    change.remove("rooms", roomId);
  });
}
