import { setSizes } from "../../../src/measuring/rooms/corrections/correct.js";
import { changeCapture } from "../../../src/state/captures.js";
import { setOpeningKind, startElementOver, tapeOpening, tapeStep } from "../../../src/state/elements/edits.js";
import { photographElement } from "../../../src/state/elements/picture.js";
import { estimateRooms } from "../../../src/state/materials/estimates.js";
import { deleteFrame, takeFrame } from "../../../src/state/photos/frames.js";
import { loadPhotoSurvey, toggleCapturePoint } from "../../../src/state/photos/photoCapture.js";
import { correctRoom, deleteRoom, renameRoom, undoCorrection } from "../../../src/state/rooms/editRooms.js";
import { discardUnfinishedScan } from "../../../src/state/rooms/newRoom.js";
import { addCorner, setOutlineClosed, undoCorner } from "../../../src/state/rooms/tappedOutline.js";
import { createScanRun } from "../../../src/state/scanning/scanRun.js";
import { english } from "../../support/testApp.js";
import { FINISHED, PHOTOGRAPHED, SCANNED, startSession, WORKED_OUT, workOut } from "../samples.js";
import { call, inCamera, on } from "./parts.js";

const markAsFailed = call(changeCapture, () => [{ status: "failed" }]);

const tapCorner = call(addCorner, () => [[1, 0, 1]]);

const lengthenWall = call(correctRoom, ({ rooms }) => [
  rooms[0].id,
  english,
  (room) => setSizes(room, room.walls[0].id, { lengthM: 2.6 }),
]);

async function startScan(context) {
  await startSession(context, { mesh: true });
  const run = createScanRun(context.app, context.captureId, { mode: "mesh" });
  run.start();
  return run;
}

export const SCANNING_ACTIONS = [
  ...on(SCANNED.terrain, { "finishing a scan": { arrange: startScan, act: (_, run) => run.finish() } }),
  ...Object.entries(SCANNED).flatMap(([kind, sample]) =>
    on(sample, { [`working out a scan (${kind})`]: { act: workOut } }),
  ),
  ...Object.entries(PHOTOGRAPHED).flatMap(([kind, sample]) =>
    on(sample, { [`building from photos (${kind})`]: { arrange: markAsFailed, act: workOut } }),
  ),
  ...inCamera(PHOTOGRAPHED.room, {
    "taking a photo": { act: call(takeFrame), repeats: true },
    "deleting a photo": { act: call(deleteFrame, (record) => [record.photoFrames[0].id]) },
    "placing a capture point": {
      arrange: async ({ app, record, simulator }) => [
        await loadPhotoSurvey(app, record()),
        simulator.toSession([1.2, 0, 1]),
      ],
      act: call(toggleCapturePoint, (_, surveyAndTap) => surveyAndTap),
      repeats: true,
    },
  }),
];

export const ROOM_ACTIONS = [
  ...inCamera(SCANNED.room, {
    "tapping a corner": { act: tapCorner },
    "undoing a corner": { arrange: tapCorner, act: call(undoCorner), repeats: true },
    "closing an outline": { arrange: tapCorner, act: call(setOutlineClosed, () => [true]) },
    "discarding a room's scan": { act: call(discardUnfinishedScan) },
  }),
  ...on(WORKED_OUT.room, {
    "correcting a wall": { act: lengthenWall },
    "undoing a correction": { arrange: lengthenWall, act: call(undoCorrection, (_, earlier) => [earlier]) },
    "renaming a room": { act: call(renameRoom, ({ rooms }) => [rooms[0].id, "Hall"]) },
    "deleting a room": { act: call(deleteRoom, ({ rooms }) => [rooms[0].id]) },
    "estimating rooms": { act: ({ app, record }) => estimateRooms(app, record(), english) },
  }),
];

export const ELEMENT_ACTIONS = [
  ...inCamera(FINISHED.opening, {
    "taping an opening": { act: call(tapeOpening, () => [{ widthM: 0.81 }]) },
    "calling an opening a door": { act: call(setOpeningKind, () => ["door"]) },
    "keeping an element's picture": { act: ({ app, record }) => photographElement(app, record()), isQuiet: true },
    "starting an element over": { act: call(startElementOver) },
  }),
  ...on(FINISHED.stairs, { "taping a step": { act: call(tapeStep, () => [0, { riseM: 0.18 }]) } }),
];
