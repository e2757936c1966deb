// The user leaves, deletes or goes on while something is still at work.
import { translation } from "../../src/geometry/transform.js";
import { selectObject } from "../../src/measuring/terrain/removeObject.js";
import { changeCapture, deleteCapture, settleCapture } from "../../src/state/captures.js";
import { shareCapture } from "../../src/state/exporting/sharing.js";
import { createCameraSpace } from "../../src/state/measure/cameraSpace.js";
import { addToDraft } from "../../src/state/measure/drafts.js";
import { takeSnapshot } from "../../src/state/measure/snapshots.js";
import { takeFrame } from "../../src/state/photos/frames.js";
import { startProcessing } from "../../src/state/processing.js";
import { deleteProject } from "../../src/state/projects.js";
import { loadScan } from "../../src/state/scanning/scanFiles.js";
import { removeObject, undoRemoval } from "../../src/state/viewer/edits.js";
import { openModel } from "../../src/state/viewer/models.js";
import { transformScan } from "../../src/geometry/scans/transformScan.js";
import { Cancelled, finishJob, pause, runJob } from "../../src/utils/jobs.js";
import { appWithCapture, english, openCamera } from "../support/testApp.js";
import { until } from "../support/until.js";
import { FINISHED, PHOTOGRAPHED, SCANNED, startSession, storeScan, workOut } from "./samples.js";

/** Makes the next call of a service wait, and gives the function that lets it go on. */
function holdUp(service, name) {
  const real = service[name];
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  service[name] = jest.fn(real).mockImplementationOnce((...args) => held.then(() => real(...args)));
  return letGo;
}

test("a first marker is kept, with its world map, when the user leaves before it is saved", async () => {
  const context = await appWithCapture("measure", { meshEdgeM: 0.4 });
  const { app, captureId, record } = context;
  const closeCamera = await openCamera(context);
  const letGo = holdUp(context.services.sensor, "listMesh");
  const placing = addToDraft(app, captureId, createCameraSpace(app), { tool: "socket", point: [0, 0, 0] });

  const leaving = closeCamera().then(() => settleCapture(app, captureId));
  await pause(0).then(letGo);
  await Promise.all([placing, leaving]);

  expect(record()).toMatchObject({ markers: [{ category: "socket" }], capture: { worldMapPath: expect.any(String) } });
});

test("a room that is scanned while the photo model is being built is found afterwards", async () => {
  const context = await PHOTOGRAPHED.room();
  const { app, captureId, record } = context;
  const nextDoor = finishJob(
    transformScan(translation([3, 0, 0]), await loadScan(app, record(), record().meshAssets[0].role)),
  );
  const letGo = holdUp(context.services.files, "read");
  await startProcessing(app, captureId);
  await storeScan(context, nextDoor, { standpoints: [[4, 1.4, 1]] });
  await changeCapture(app, captureId, { status: "capturing" });

  await Promise.all([workOut(context), pause(0).then(letGo)]);

  expect([record().rooms.length, record().photoModels.length]).toEqual([2, 1]);
});

test("a project that is deleted while a scan is worked out leaves no file, no message and no lit screen", async () => {
  const { app, projectId, captureId, services } = await SCANNED.furniture();
  await startProcessing(app, captureId);

  await deleteProject(app, projectId);
  await until(() => services.keepAwake.stop.mock.calls.length > 0);

  expect([await services.files.list(), app.notice.getState().message]).toEqual([[], null]);
});

test.each([
  ["its picture", ({ app, captureId }) => takeSnapshot(app, captureId, createCameraSpace(app))],
  ["a photo", ({ app, captureId }) => takeFrame(app, captureId)],
  ["its report", ({ app, captureId }) => shareCapture(app, captureId, "pdf", english)],
])("deleting a capture quietly ends the making of %s", async (_, make) => {
  const context = await FINISHED.measure();
  await startSession(context);

  const [making] = await Promise.allSettled([make(context), deleteCapture(context.app, context.captureId)]);

  expect(making.reason).toBeInstanceOf(Cancelled);
  expect(await context.services.files.list()).toEqual([]);
});

test("a photo that is still being written when another session starts is dropped", async () => {
  const context = await PHOTOGRAPHED.room();
  const { app, captureId, services, simulator } = context;
  await startSession(context);
  services.sensor.capturePhoto = (...uris) =>
    simulator.sensor.capturePhoto(...uris).finally(() => app.ar.startSession({}));

  await expect(takeFrame(app, captureId)).rejects.toBeInstanceOf(Cancelled);
});

test("a removal does not bring back one that was undone while it was worked out", async () => {
  const { app, captureId, record } = await FINISHED.terrain();
  async function select(point) {
    const model = await openModel(app, record());
    return [model, await runJob(selectObject(model.scan, point)), runJob];
  }
  await removeObject(app, captureId, ...(await select([0, 0.6, 0])));
  const post = await select([-1.05, 0.5, 0]);

  await Promise.allSettled([removeObject(app, captureId, ...post), undoRemoval(app, captureId)]);

  expect(record().removals).toEqual([]);
});

test.each(Object.keys(PHOTOGRAPHED))(
  "a %s whose rebuild was cancelled is ready again once it is left",
  async (kind) => {
    const { app, captureId, record } = await FINISHED[kind]();
    await startProcessing(app, captureId);
    app.jobs.getState()[captureId].cancel();
    await until(() => record().capture.status === "failed");

    await settleCapture(app, captureId);

    expect(record().capture.status).toBe("ready");
  },
);

test("on a device that cannot build, a small object that is left is ready with its photos", async () => {
  const context = await appWithCapture("smallObject");
  context.simulator.setFaults({ noPhotogrammetry: true });
  await startSession(context);
  await takeFrame(context.app, context.captureId);

  await settleCapture(context.app, context.captureId);

  expect(context.record().capture.status).toBe("ready");
});
