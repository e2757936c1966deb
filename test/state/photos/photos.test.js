import { unzipSync } from "fflate";
import { positionOf } from "../../../src/geometry/transform.js";
import { distance } from "../../../src/geometry/vector3.js";
import { hasResults } from "../../../src/state/captureKinds/index.js";
import { shareCapture } from "../../../src/state/exporting/sharing.js";
import { deleteFrame } from "../../../src/state/photos/frames.js";
import { loadPhotoSurvey, takeScanPhoto, toggleCapturePoint } from "../../../src/state/photos/photoCapture.js";
import { hasPhotoModel, loadPhotoParts, needsRebuild } from "../../../src/state/photos/photoModel.js";
import { startProcessing } from "../../../src/state/processing.js";
import { editCapture } from "../../../src/state/records.js";
import { createScanRun } from "../../../src/state/scanning/scanRun.js";
import { pause } from "../../../src/utils/jobs.js";
import { appWithCapture, english, launchApp, openCamera, tick } from "../../support/testApp.js";
import { until } from "../../support/until.js";

const STANDPOINT = [1.2, 1.4, 1.2];

async function processCapture({ app, captureId }) {
  await startProcessing(app, captureId);
  await until(() => !app.jobs.getState()[captureId]);
}

/** A processed scan with its camera still open. `standpointInScan` is where the phone now is. */
async function scannedSite() {
  const context = await appWithCapture("site", { meshEdgeM: 0.14 });
  const { app, captureId, simulator, record } = context;
  const closeCamera = await openCamera(context);
  const run = createScanRun(app, captureId, { mode: "mesh" });
  run.start();
  await simulator.walk(() => pause(0));
  await run.finish();
  await processCapture(context);
  const survey = await loadPhotoSurvey(app, record());
  simulator.standAt(STANDPOINT);

  async function shoot(towards = [1.5, 1.4, 0]) {
    simulator.lookAt(towards);
    await tick(context);
    await takeScanPhoto(app, record(), survey, []);
  }
  return { ...context, closeCamera, survey, shoot, standpointInScan: simulator.toSession(STANDPOINT) };
}

async function builtModel() {
  const context = await scannedSite();
  await context.shoot();
  await context.shoot([2, 1.4, 3]);
  await processCapture(context);
  return context;
}

function worstPoseErrorM({ record, standpointInScan }) {
  return Math.max(...record().photoFrames.map(({ camera }) => distance(positionOf(camera), standpointInScan)));
}

describe("frames", () => {
  test("those from before and after a jump in tracking stay with the scan", async () => {
    const context = await scannedSite();
    await context.shoot();
    context.simulator.jumpPose();
    await context.shoot();

    expect(worstPoseErrorM(context)).toBeCloseTo(0, 3);
  });

  test("one that is being written during a jump stays with the scan", async () => {
    const context = await scannedSite();
    const { sensor } = context.services;
    sensor.capturePhoto = (...uris) =>
      context.simulator.sensor.capturePhoto(...uris).finally(context.simulator.jumpPose);
    await context.shoot();

    expect(worstPoseErrorM(context)).toBeCloseTo(0, 3);
  });

  test("one from a later visit stays with the scan", async () => {
    const context = await scannedSite();
    context.simulator.jumpPose();
    await context.closeCamera();
    await openCamera(context);
    await tick(context, 10);
    await context.shoot();

    expect(worstPoseErrorM(context)).toBeCloseTo(0, 3);
  });

  test("none is taken from over the sofa", async () => {
    const context = await scannedSite();
    context.simulator.standAt([2, 1.4, 2.4]);

    await expect(context.shoot()).rejects.toThrow("photos.standOnFreeFloor");
  });

  test("none is taken while tracking is lost", async () => {
    const context = await scannedSite();
    context.simulator.setFaults({ trackingLost: true });

    await expect(context.shoot()).rejects.toThrow("ar.notTracking");
  });

  test("one that cannot be saved leaves no row and no file", async () => {
    const context = await scannedSite();
    const { files } = context.services;
    const { move } = files;
    const before = await files.list();
    files.move = jest.fn(move).mockImplementationOnce(move).mockRejectedValueOnce(new Error("The disk is full"));

    await expect(context.shoot()).rejects.toThrow("storage.writeFailed");
    expect(context.record().photoFrames).toEqual([]);
    expect(await files.list()).toEqual(before);
  });
});

test("a second tap on a capture point removes it", async () => {
  const { app, captureId, simulator, survey, record } = await scannedSite();
  for (const x of [1, 2, 1.1]) await toggleCapturePoint(app, captureId, survey, simulator.toSession([x, 0, 0.8]));

  expect(record().photoPoints.map(({ position }) => simulator.toScene(position)[0])).toEqual([expect.closeTo(2)]);
});

describe("building", () => {
  test("it ends with modelDone", async () => {
    const context = await scannedSite();
    const onDone = jest.fn();
    context.app.ar.on("modelDone", onDone);
    await context.shoot();
    await processCapture(context);

    expect(onDone).toHaveBeenCalledTimes(1);
  });

  test("a cancelled rebuild keeps the earlier model", async () => {
    const { app, captureId, record } = await builtModel();
    await startProcessing(app, captureId);
    app.jobs.getState()[captureId].cancel();
    await until(() => record().capture.status === "failed");

    expect(hasPhotoModel(record())).toBe(true);
  });

  test("after the app has quit in the middle, the capture still opens and Retry needs no new photos", async () => {
    const context = await scannedSite();
    const { captureId, services } = context;
    await context.shoot();
    services.files.read = jest.fn(services.files.read).mockReturnValueOnce(new Promise(() => {}));
    await startProcessing(context.app, captureId);

    const app = await launchApp(context);
    const cutOff = await app.store.readCapture(captureId);
    await processCapture({ app, captureId });

    expect([cutOff.capture.status, hasResults(cutOff)]).toEqual(["failed", true]);
    expect(hasPhotoModel(await app.store.readCapture(captureId))).toBe(true);
  });
});

describe("Rebuild", () => {
  test("a fresh model does not offer it", async () => {
    expect(needsRebuild((await builtModel()).record())).toBe(false);
  });

  test("a model from an older builder offers it", async () => {
    const { app, captureId, record } = await builtModel();
    const [{ id }] = record().photoModels;
    await editCapture(app, captureId, (change) => change.update("photoModels", id, { builderVersion: 0 }));

    expect(needsRebuild(record())).toBe(true);
  });

  test("a model whose frame was deleted offers it, and shows its other frames meanwhile", async () => {
    const { app, captureId, record } = await builtModel();
    const [deleted, kept] = record().photoFrames;
    await deleteFrame(app, captureId, deleted.id);

    expect(needsRebuild(record())).toBe(true);
    expect((await loadPhotoParts(app, record())).flatMap((part) => part.photo?.id ?? [])).toEqual([kept.id]);
  });
});

test.each(["photoUsdz", "photoObj"])("the export %s holds a picture for each frame", async (formatName) => {
  const { app, captureId, shared } = await builtModel();
  await shareCapture(app, captureId, formatName, english);

  expect(Object.keys(unzipSync(shared[0].bytes)).filter((name) => name.endsWith(".jpg"))).toHaveLength(2);
});
