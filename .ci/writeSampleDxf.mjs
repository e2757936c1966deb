// node .ci/writeSampleDxf.mjs metric|imperial
// Prints the DXF of a small flat, for checkDxf.py.
import { roomDxf } from "../src/exports/rooms/roomDocuments.js";
import { createFormat } from "../src/i18n/format.js";
import { finishJob } from "../src/utils/jobs.js";
import { recordOfRooms } from "../test/support/plans.js";
import { lShapedRoom, roomWithSoffit } from "../test/support/rooms.js";

const rooms = {
  "Kök Кухня": lShapedRoom({ widthM: 4, depthM: 3.5, notchWidthM: 1, notchDepthM: 1.5, doors: [{ wall: 1 }] }),
  "5%%d ^J \\U+0041": roomWithSoffit({ origin: [4.12, 0], windows: [{}], inferredWalls: [1] }),
};
const markers = [
  { category: "socket", position: [0.5, 0.3, 0] },
  { category: "light", position: [1, 2.5, 2.8] },
];
const format = createFormat({ language: "ru", unitSystem: process.argv[2] });
process.stdout.write(finishJob(roomDxf(recordOfRooms(rooms, markers), format)));
