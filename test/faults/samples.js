// A project for each kind of capture, at several stages. Each is made once, and then restored from its disk.
import { range } from "d3-array";
import { createGroundworker } from "../../dev/drift/groundworker.js";
import { CONTROL_PLACES, PIN_PLACES, SLAB } from "../../dev/drift/simulateDrift.js";
import { SCENES } from "../../dev/scenes/index.js";
import { wall } from "../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../dev/scenes/sampling.js";
import { box, ground } from "../../dev/scenes/shapes.js";
import { boxScan, groundScan, joined, pipeScan } from "../../dev/sheetScans.js";
import { SCAN_ANCHOR } from "../../src/ar/scanAnchor.js";
import { IDENTITY } from "../../src/geometry/transform.js";
import { itemsOf } from "../../src/measuring/tools/items.js";
import { changeExcavation } from "../../src/state/excavation/edits.js";
import { excavateOwnLayout } from "../../src/state/excavation/start.js";
import { deleteEstimate, newEstimate, saveEstimate } from "../../src/state/materials/estimates.js";
import { createCameraSpace } from "../../src/state/measure/cameraSpace.js";
import { finishDraft, addToDraft } from "../../src/state/measure/drafts.js";
import { deleteItem } from "../../src/state/measure/items.js";
import { takeFrame } from "../../src/state/photos/frames.js";
import { startProcessing } from "../../src/state/processing.js";
import { editCapture } from "../../src/state/records.js";
import { prepareScanEdit, RAW_SCAN } from "../../src/state/scanning/scanFiles.js";
import { GROUND } from "../../src/state/stakeout/ground.js";
import { addControlPoint, pinLine } from "../../src/state/stakeout/setup.js";
import { saveWorldMap } from "../../src/state/worldMap.js";
import { pause } from "../../src/utils/jobs.js";
import { Refusal } from "../../src/utils/refusal.js";
import { shellOf } from "../support/roomScans.js";
import { goRoundObject } from "../support/smallObject.js";
import { appWithCapture, tick } from "../support/testApp.js";
import { until } from "../support/until.js";
import { copyDisk, startFromDisk } from "./disk.js";

const FRAMES_TO_RELOCALISE = 6;
const STANDPOINT = [1, 1.4, 1];
const WINDOW = { kind: "window", startM: 0.5, widthM: 0.8, sillM: 0.6, heightM: 0.8, revealM: 0.18 };

const FLOOR = ground({ min: [-0.5, 0], max: [1.5, 1.5], cellM: 0.5, heightAt: () => 0 });
const fineScanOf = (shape) => meshOfShape([...FLOOR, ...shape], { edgeM: 0.045, noiseM: 0.001 });
const isBesideBox = ([x, , z]) => Math.max(Math.abs(x), Math.abs(z)) > 0.39;
const boxAndPost = () =>
  joined(
    groundScan({ sizeM: 4, edgeM: 0.1, heightAt: (x, z) => 0.2 * Math.max(0, -1.2 - z), isSeen: isBesideBox }),
    boxScan([-0.4, 0, -0.4], [0.8, 0.6, 0.8], { edgeM: 0.1 }),
    pipeScan({ start: [-1.2, 0, 0], end: [-1.2, 1, 0], diameterM: 0.3, turns: 1, edgeM: 0.05 }),
  );

const SCANS = {
  room: () =>
    meshOfShape(
      shellOf({
        outline: [
          [0, 0],
          [2.5, 0],
          [2.5, 2],
          [0, 2],
        ],
      }),
      { edgeM: 0.14, noiseM: 0.001 },
    ),
  opening: () => fineScanOf(wall({ left: [-0.3, 0], right: [1.5, 0], heightM: 1.8, openings: [WINDOW] })),
  stairs: () => fineScanOf(range(3).flatMap((n) => box([0, 0.175 * n, -0.5], [0.9, 0.175 * (n + 1), 0.7 - 0.25 * n]))),
  furniture: () => fineScanOf(box([0, 0, 0.4], [0.8, 0.6, 0.9])),
  terrain: boxAndPost,
  site: boxAndPost,
};

/** Starts the AR session with none of a screen's background work, so that each run writes the same. */
export async function startSession({ app, services, simulator, record }, options = { mesh: false }) {
  const { worldMapPath } = record().capture;
  await (worldMapPath ? app.ar.relocalize(services.files.uriOf(worldMapPath), options) : app.ar.startSession(options));
  for (let frame = 0; frame < FRAMES_TO_RELOCALISE; frame++) simulator.tick();
}

/** Processes the capture to the end, and rejects with the reason if that fails. */
export async function workOut(context) {
  const { app, captureId, record } = context;
  await startProcessing(app, captureId);
  await until(
    () => !app.jobs.getState()[captureId],
    () => tick(context),
  );
  const { status, failure } = record().capture;
  if (status !== "ready") throw new Refusal(failure.key, failure.values);
}

export async function storeScan({ app, captureId }, scan, fields) {
  const places = { standpoints: [STANDPOINT], centre: [0.4, 0.6, 0.6], anchor: IDENTITY };
  await editCapture(app, captureId, await prepareScanEdit(scan, { role: RAW_SCAN, ...places, ...fields }));
}

export const sight = (context, place, action) => createGroundworker(context).sight(place, action);

/** Gives `open()`, which starts an app on a copy of what `work` has made of the `earlier` sample. */
function sample(earlier, work) {
  let making;
  async function make() {
    const context = await earlier();
    await work(context);
    await pause(0);
    await saveWorldMap(context.app, context.captureId);
    return copyDisk(context);
  }
  return async () => startFromDisk(await (making ??= make()));
}

const newCapture =
  (kindName, sceneName = "room") =>
  () =>
    appWithCapture(kindName, { scene: SCENES[sceneName]() });

async function measureWall(context) {
  const { app, captureId, simulator } = context;
  const space = createCameraSpace(app);
  const place = (tool, point) => addToDraft(app, captureId, space, { tool, point: simulator.toSession(point) });
  await startSession(context);
  await place("custom", [1.5, 0.5, 0]);
  for (const x of [1.3, 1.5, 1.7]) await place("distance", [x, 1, 0]);
  await finishDraft(app, captureId, space);
  await saveEstimate(app, captureId, { ...newEstimate(app, "paint", []), base: 20 });
}

async function deleteEverything({ app, captureId, record }) {
  for (const item of itemsOf(record())) await deleteItem(app, captureId, createCameraSpace(app), item);
  await deleteEstimate(app, captureId, record().materialEstimates[0].id);
}

const scanAs = (kindName) => async (context) => {
  await startSession(context);
  for (const id of [SCAN_ANCHOR, "plan"]) await context.app.ar.addAnchor(id, context.simulator.state().frame);
  await storeScan(context, SCANS[kindName]());
};

async function photographScan(context) {
  await startSession(context);
  await takeFrame(context.app, context.captureId, () => [...IDENTITY.slice(0, 12), ...STANDPOINT, 1]);
}

async function photographObject(context) {
  await startSession(context);
  await goRoundObject(context, 10, () => tick(context).then(() => takeFrame(context.app, context.captureId)));
}

async function pinKerbs(context) {
  await startSession(context);
  await sight(context, CONTROL_PLACES[0], addControlPoint);
  for (const place of PIN_PLACES) await sight(context, place, pinLine);
  await storeScan(context, groundScan({ sizeM: 4, edgeM: 0.25 }), { role: GROUND });
}

async function layOutSlab(context) {
  await startSession(context);
  await createGroundworker(context).layOut("rect_offsets", SLAB);
}

async function digSlab({ app, captureId }) {
  await excavateOwnLayout(app, captureId);
  await changeExcavation(app, captureId, { depthM: 1, workingSpaceM: 0.5, slopeHV: 1 });
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/** Scans that were left before they were worked out. */
export const SCANNED = mapValues(SCANS, (_, kindName) => sample(newCapture(kindName), scanAs(kindName)));
export const WORKED_OUT = mapValues(SCANNED, (scanned) => sample(scanned, workOut));

/** Photos of which no model has been built. */
export const PHOTOGRAPHED = {
  room: sample(WORKED_OUT.room, photographScan),
  site: sample(WORKED_OUT.site, photographScan),
  smallObject: sample(newCapture("smallObject", "smallObject"), photographObject),
};

export const PINNED = {
  stakeout: sample(newCapture("stakeout", "yard"), pinKerbs),
  excavation: sample(newCapture("excavation", "yard"), pinKerbs),
};
export const LAID_OUT = mapValues(PINNED, (pinned) => sample(pinned, layOutSlab));

export const FINISHED = {
  measure: sample(newCapture("measure"), measureWall),
  ...WORKED_OUT,
  ...mapValues(PHOTOGRAPHED, (photographed) => sample(photographed, workOut)),
  stakeout: LAID_OUT.stakeout,
  excavation: sample(LAID_OUT.excavation, digSlab),
};

export const EMPTIED = sample(FINISHED.measure, deleteEverything);
