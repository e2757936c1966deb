import { sizesOfCeiling, soffitEdgesOf } from "../../../src/measuring/rooms/ceilings.js";
import { measureRoom } from "../../../src/measuring/rooms/finding/measureRoom.js";
import { centreOfOpening, floorAreaM2, outlineOf } from "../../../src/measuring/rooms/room.js";
import { finishJob } from "../../../src/utils/jobs.js";

export async function measure(job, openScan) {
  const room = finishJob(measureRoom(await openScan(job.scan), job.standpoint));
  const answer = {
    outline: outlineOf(room),
    floorAreaM2: floorAreaM2(room),
    openings: room.openings.map((opening) => ({ ...opening, centre: centreOfOpening(room, opening) })),
    ceilings: room.ceilings.map((ceiling) => ({ kind: ceiling.kind, ...sizesOfCeiling(room, ceiling) })),
    ceilingStepsM: soffitEdgesOf(room)
      .map((edge) => edge.stepM)
      .sort((a, b) => a - b),
  };
  return { answer, exportFiles: () => ({}) };
}
