import { strFromU8, unzipSync } from "fflate";
import { SCENES } from "../../../dev/scenes/index.js";
import { toyHouseFrontPng } from "../../../dev/sensor/pictures.js";
import { readObj } from "../../../src/exports/models/readObj.js";
import { readPly } from "../../../src/exports/models/readPly.js";
import { boundsOfScan } from "../../../src/geometry/mesh.js";
import { subtract } from "../../../src/geometry/vector3.js";
import { createCapture, deleteCapture } from "../../../src/state/captures.js";
import { shareCapture } from "../../../src/state/exporting/sharing.js";
import { takeFrame } from "../../../src/state/photos/frames.js";
import { startProcessing } from "../../../src/state/processing.js";
import { finishJob, pause } from "../../../src/utils/jobs.js";
import { goRoundObject } from "../../support/smallObject.js";
import { appWithCapture, english, openCamera, tick } from "../../support/testApp.js";
import { until } from "../../support/until.js";
import { withinMm } from "../../support/withinMm.js";

const TRUE_BOX = { widthM: withinMm(0.5, 0.2), depthM: withinMm(0.5, 0.12), heightM: withinMm(0.5, 0.18) };

async function photograph(context, beforeShot) {
  const closeCamera = await openCamera(context);
  await goRoundObject(context, 12, async (index) => {
    beforeShot?.(index);
    await tick(context);
    await takeFrame(context.app, context.captureId);
  });
  await closeCamera();
  return context;
}

const newObject = () => appWithCapture("smallObject", { scene: SCENES.smallObject(), meshEdgeM: 0.5 });
const photographed = async () => photograph(await newObject());

const jobOf = ({ app, captureId }) => app.jobs.getState()[captureId];
const tickUntil = (context, isDone) => until(isDone, () => tick(context));
const buildEnds = (context) => tickUntil(context, () => !jobOf(context));
const scratchFiles = async ({ services }) => (await services.files.list()).filter((path) => path.startsWith("scratch"));

async function buildHalfway(context) {
  await startProcessing(context.app, context.captureId);
  await tickUntil(context, () => jobOf(context).progress > 0.4);
  return context;
}

async function build(context) {
  await startProcessing(context.app, context.captureId);
  await buildEnds(context);
  return context;
}

/** From now on, the system places none of the photos. */
function losePoses({ services: { sensor } }) {
  const { addListener } = sensor;
  sensor.addListener = (name, listener) => addListener(name, (event) => listener({ ...event, poses: [] }));
}

async function share({ app, captureId, shared }, formatName) {
  await shareCapture(app, captureId, formatName, english);
  return shared.at(-1);
}

test("the model has its true size although tracking jumped between two photos", async () => {
  const context = await newObject();
  await photograph(context, (index) => index === 6 && context.simulator.jumpPose());

  await build(context);

  expect(context.record().objectModels).toMatchObject([{ box: TRUE_BOX, agreeingCount: 12 }]);
});

test("a finished build sends modelDone", async () => {
  const context = await photographed();
  const listener = jest.fn();
  context.app.ar.on("modelDone", listener);

  await build(context);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a cancelled build can be retried from the saved photos", async () => {
  const context = await buildHalfway(await photographed());
  jobOf(context).cancel();
  await until(() => !jobOf(context));
  expect(context.record().capture.failure.key).toBe("captures.cancelled");

  await build(context);

  expect(context.record().objectModels).toMatchObject([{ box: TRUE_BOX }]);
});

test.each([
  ["ends well", () => {}],
  ["fails", ({ simulator }) => simulator.setFaults({ buildFails: true })],
  ["is cancelled", (context) => jobOf(context).cancel()],
  ["loses its capture", ({ app, captureId }) => deleteCapture(app, captureId)],
])("a build that %s leaves no scratch file", async (_, intervene) => {
  const context = await buildHalfway(await photographed());

  await intervene(context);
  await buildEnds(context);

  expect(await scratchFiles(context)).toEqual([]);
});

test("two objects are built one after the other", async () => {
  const first = await photographed();
  const second = await photograph({ ...first, captureId: await createCapture(first.app, "smallObject", english) });

  await Promise.all([build(first), build(second)]);

  const records = Object.values(first.app.projects.getState().records);
  expect(records.map((record) => record.objectModels.length)).toEqual([1, 1]);
});

test("a build gives way to the camera, and goes on once that is off", async () => {
  const context = await buildHalfway(await photographed());
  const outcomes = [];
  context.services.sensor.addListener("onBuildDone", ({ outcome }) => outcomes.push(outcome));

  const closeCamera = await openCamera({ ...context, captureId: await createCapture(context.app, "measure", english) });
  await until(() => outcomes.length > 0);
  await pause(200);
  await tick(context, 40);
  expect(outcomes).toEqual(["cancelled"]);
  await closeCamera();
  await buildEnds(context);

  expect(context.record().capture.status).toBe("ready");
});

test("a rebuild with no true scale does not replace a model that has one", async () => {
  const context = await build(await photographed());
  losePoses(context);

  await build(context);

  expect(context.record()).toMatchObject({
    capture: { failure: { key: "smallObject.earlierKept" } },
    objectModels: [{ box: TRUE_BOX }],
  });
});

describe("the files of a model", () => {
  let context;
  beforeAll(async () => {
    context = await build(await photographed());
  });

  test.each([
    ["ply", readPly],
    ["photoObj", (bytes) => readObj(unzipSync(bytes)["model.obj"])],
  ])("%s is in metres, with Y up", async (formatName, read) => {
    const { min, max } = finishJob(boundsOfScan(finishJob(read((await share(context, formatName)).bytes))));

    expect(subtract(max, min)).toEqual([TRUE_BOX.widthM, TRUE_BOX.heightM, TRUE_BOX.depthM]);
  });

  test("the USDZ has the texture", async () => {
    expect(unzipSync((await share(context, "photoUsdz")).bytes)["part1.png"]).toEqual(toyHouseFrontPng());
  });

  test("the zip of photos says where each was taken", async () => {
    const { "positions.csv": positions, ...photos } = unzipSync((await share(context, "photos")).bytes);

    expect(strFromU8(positions).match(/^photo-\d+\.jpg(?=(,-?[\d.]+){3}$)/gm)).toEqual(Object.keys(photos));
  });
});

describe("a model with no true scale", () => {
  let context;
  beforeAll(async () => {
    context = await photographed();
    losePoses(context);
    await build(context);
  });

  test.each(["photoUsdz", "photoObj", "ply"])("says so in the name of its %s", async (formatName) => {
    expect((await share(context, formatName)).name).toMatch(/^Villa - Object 1 - Not to scale\./);
  });

  test.each(["pdf", "csv"])("has the reason in its %s, and no size", async (formatName) => {
    const { text } = await share(context, formatName);

    expect(text).toContain("Too few photos could be placed");
    expect(text).not.toContain("Width");
  });
});
