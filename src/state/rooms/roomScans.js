import { joinMeshes } from "../../geometry/mesh.js";
import { ownFacesOf } from "../../measuring/rooms/ownFaces.js";
import { roomsOf } from "../../measuring/rooms/roomRows.js";
import { runJob } from "../../utils/jobs.js";
import { loadScan } from "../scanning/scanFiles.js";

export const roleOfRoom = ({ id }) => `room:${id}`;

/** The scans of all finished rooms as one mesh in the plan's frame, with no surface in it twice. */
export async function loadRoomScans(app, record) {
  const rooms = roomsOf(record);
  const parts = [];
  for (const room of rooms) {
    const scan = await loadScan(app, record, roleOfRoom(room));
    parts.push(rooms.length > 1 ? await runJob(ownFacesOf(room, scan, rooms)) : scan);
  }
  return runJob(joinMeshes(parts));
}
