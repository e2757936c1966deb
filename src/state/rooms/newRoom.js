// A scan has the role RAW_SCAN until it has become a room, and that room's own role from then on.
import { asScanned } from "../../measuring/rooms/elements.js";
import { measureRoom, measureRoomWithin } from "../../measuring/rooms/finding/measureRoom.js";
import { elementRowsOf, roomsOf } from "../../measuring/rooms/roomRows.js";
import { requireNewRoom, standpointInNewRoom } from "../../measuring/rooms/whichRoom.js";
import { createTranslator } from "../../i18n/translator.js";
import { unusedName } from "../../utils/typedNames.js";
import { editCapture } from "../records.js";
import { assetOf, loadScan, RAW_SCAN } from "../scanning/scanFiles.js";
import { roleOfRoom } from "./roomScans.js";

export const hasUnfinishedScan = (record) => Boolean(assetOf(record, RAW_SCAN));

function forgetOutline(change, record) {
  change.removeAll("tappedOutlines", record.tappedOutlines);
}

function addRoom(app, change, record, found, anchorPoint) {
  const baseName = createTranslator(app.settings.getState().language)("rooms.baseName");
  const name = unusedName(
    baseName,
    record.rooms.map((room) => room.name),
  );
  const roomIndex = (record.rooms.at(-1)?.roomIndex ?? -1) + 1;
  const id = change.insert("rooms", { roomIndex, name, floorY: found.floorY, anchorPoint });
  for (const row of elementRowsOf({ ...asScanned(found), id, roomIndex })) change.insert("roomElements", row);
  change.update("meshAssets", assetOf(record, RAW_SCAN).id, { role: roleOfRoom({ id }) });
  forgetOutline(change, record);
}

/** Finds the room in the unfinished scan, and gives the edit that adds it. The finished rooms are left as they are. */
export async function findNewRoom(app, record, { run }) {
  if (!hasUnfinishedScan(record)) return () => {};
  const rooms = roomsOf(record);
  const { standpoints } = assetOf(record, RAW_SCAN);
  const standpoint = standpointInNewRoom(rooms, standpoints);
  const scan = await loadScan(app, record);
  const [tapped] = record.tappedOutlines;
  const finding = tapped?.isClosed
    ? measureRoomWithin(scan, tapped.corners, standpoint)
    : measureRoom(scan, standpoint);
  const found = requireNewRoom(rooms, await run(finding));
  return (change, current) => addRoom(app, change, current, found, standpoints.at(-1));
}

export function discardUnfinishedScan(app, captureId) {
  return editCapture(app, captureId, (change, record) => {
    if (hasUnfinishedScan(record)) change.remove("meshAssets", assetOf(record, RAW_SCAN).id);
    forgetOutline(change, record);
    change.update("captures", captureId, { status: "ready", failure: null });
  });
}
