import { sizesOfCeiling, soffitEdgesOf } from "../../../src/measuring/rooms/ceilings.js";
import { asScanned } from "../../../src/measuring/rooms/elements.js";
import { measureRoom } from "../../../src/measuring/rooms/finding/measureRoom.js";
import { centreOfOpening, floorAreaM2, outlineOf } from "../../../src/measuring/rooms/room.js";
import { elementRowsOf } from "../../../src/measuring/rooms/roomRows.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { sharedFiles } from "../sharedFiles.js";

function insertRoom(change, found, { name, standpoint }, { t }) {
  const row = { roomIndex: 0, name: name ?? t("plans.columns.room"), floorY: found.floorY, anchorPoint: standpoint };
  const room = { ...asScanned(found), ...row, id: change.insert("rooms", row) };
  for (const elementRow of elementRowsOf(room)) change.insert("roomElements", elementRow);
}

export function measure(job, openScan) {
  const room = finishJob(measureRoom(openScan(job.scan), job.standpoint));
  const answer = {
    outline: outlineOf(room),
    floorAreaM2: floorAreaM2(room),
    openings: room.openings.map((opening) => ({ ...opening, centre: centreOfOpening(room, opening) })),
    ceilings: room.ceilings.map((ceiling) => ({ kind: ceiling.kind, ...sizesOfCeiling(room, ceiling) })),
    ceilingStepsM: soffitEdgesOf(room)
      .map((edge) => edge.stepM)
      .sort((a, b) => a - b),
  };
  return {
    answer,
    exportFiles: (format) => sharedFiles("room", (change) => insertRoom(change, room, job, format), format),
  };
}
