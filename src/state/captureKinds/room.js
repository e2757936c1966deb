import { sum } from "d3-array";
import { roomAmounts } from "../../exports/rooms/roomAmounts.js";
import { roomFiles, roomSections } from "../../exports/rooms/roomDocuments.js";
import { floorAreaM2 } from "../../measuring/rooms/room.js";
import { roomsOf } from "../../measuring/rooms/roomRows.js";
import { withPhotoModel } from "../photos/photoModel.js";
import { discardUnfinishedScan, findNewRoom, hasUnfinishedScan } from "../rooms/newRoom.js";

const hasRooms = (record) => record.rooms.length > 0;

function summary(record, { t, show }) {
  if (!hasRooms(record)) return t("plans.empty.title");
  return `${t("rooms.count", { count: record.rooms.length })} · ${show("area", sum(roomsOf(record), floorAreaM2))}`;
}

export const room = withPhotoModel({
  type: "room",
  screenFor: (record) => (hasRooms(record) ? "Plan" : "Room"),
  summary,
  process: findNewRoom,
  hasResults: hasRooms,
  hasUnfinishedScan,
  resumeScreen: "Room",
  discardUnfinished: discardUnfinishedScan,
  sections: roomSections,
  files: roomFiles,
  amounts: roomAmounts,
});
