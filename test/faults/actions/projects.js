import { itemsOf } from "../../../src/measuring/tools/items.js";
import { changeCapture, createCapture, deleteCapture, settleCapture } from "../../../src/state/captures.js";
import { shareCapture, shareProjectReport, shareScreenshot } from "../../../src/state/exporting/sharing.js";
import { deleteEstimate, newEstimate, saveEstimate } from "../../../src/state/materials/estimates.js";
import { createCameraSpace } from "../../../src/state/measure/cameraSpace.js";
import { finishDraft, addToDraft, undoPoint } from "../../../src/state/measure/drafts.js";
import { deleteItem, labelItem } from "../../../src/state/measure/items.js";
import { takeSnapshot } from "../../../src/state/measure/snapshots.js";
import { changeProject, createProject, deleteProject } from "../../../src/state/projects.js";
import { changeSettings } from "../../../src/state/settings.js";
import { saveWorldMap } from "../../../src/state/worldMap.js";
import { english, openCamera } from "../../support/testApp.js";
import { EMPTIED, FINISHED } from "../samples.js";
import { blindSpace, call, draftOf, inCamera, on, PEGS, PICTURE } from "./parts.js";

export const PROJECT_ACTIONS = on(FINISHED.measure, {
  "creating a project": { act: ({ app }) => createProject(app, "Shed"), repeats: true },
  "renaming a project": { act: ({ app }) => changeProject(app, { name: "Shed" }) },
  "deleting a project": { act: ({ app, projectId }) => deleteProject(app, projectId) },
  "changing the units in Settings": { act: ({ app }) => changeSettings(app, { unitSystem: "imperial" }) },
  "creating a capture": { act: ({ app }) => createCapture(app, "room", english), repeats: true },
  "renaming a capture": { act: call(changeCapture, () => [{ name: "Hall" }]) },
  "deleting a capture": { act: call(deleteCapture) },
  "leaving a capture": { arrange: draftOf("distance"), act: call(settleCapture) },
  "sharing a capture again": {
    arrange: call(shareCapture, () => ["csv", english]),
    act: call(shareCapture, () => ["csv", english]),
  },
  "sharing a screenshot": { act: ({ app, record }) => shareScreenshot(app, record().capture, PICTURE.bytes) },
  "sharing a project's report": { act: ({ app }) => shareProjectReport(app, english) },
  "adding an estimate": {
    arrange: ({ app }) => newEstimate(app, "flooring", []),
    act: call(saveEstimate, (_, estimate) => [{ ...estimate, base: 12 }]),
  },
  "changing an estimate": { act: call(saveEstimate, (record) => [{ ...record.materialEstimates[0], base: 30 }]) },
  "deleting an estimate": { act: call(deleteEstimate, (record) => [record.materialEstimates[0].id]) },
});

export const MEASURING_ACTIONS = inCamera(FINISHED.measure, {
  "placing a point": {
    arrange: blindSpace,
    act: call(addToDraft, (_, space) => [space, { tool: "distance", point: PEGS[0] }]),
  },
  "placing a marker": {
    arrange: blindSpace,
    act: call(addToDraft, (_, space) => [space, { tool: "socket", point: PEGS[0] }]),
  },
  "finishing a measurement": { arrange: draftOf("distance"), act: call(finishDraft, (_, space) => [space]) },
  "undoing a point": { arrange: blindSpace, act: call(undoPoint, (_, space) => [space]), repeats: true },
  "labelling an item": { act: call(labelItem, (record) => [itemsOf(record)[0], "Oven"]) },
  "deleting an item": { arrange: blindSpace, act: call(deleteItem, (record, space) => [space, itemsOf(record)[0]]) },
  "taking the camera's picture": {
    act: ({ app, captureId }) => takeSnapshot(app, captureId, createCameraSpace(app)),
    isQuiet: true,
  },
  "saving the world map": { act: call(saveWorldMap), isQuiet: true },
});

export const CAMERA_ACTIONS = on(EMPTIED, { "starting over in a new frame": { act: openCamera, isQuiet: true } });
