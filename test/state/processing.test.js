import { deleteCapture } from "../../src/state/captures.js";
import { startProcessing } from "../../src/state/processing.js";
import { editCapture } from "../../src/state/records.js";
import { prepareScanEdit, RAW_SCAN } from "../../src/state/scanning/scanFiles.js";
import { scanOf, shellOf, STANDPOINT } from "../support/roomScans.js";
import { appWithCapture, launchApp } from "../support/testApp.js";
import { until } from "../support/until.js";

const scan = scanOf(shellOf());

async function appWithScannedRoom() {
  const context = await appWithCapture("room");
  await editCapture(
    context.app,
    context.captureId,
    await prepareScanEdit(scan, { role: RAW_SCAN, standpoints: [STANDPOINT] }),
  );
  return context;
}

const whenOver = ({ app, captureId }) => until(() => !app.jobs.getState()[captureId]);

test("processing ends with the result saved and the capture ready", async () => {
  const context = await appWithScannedRoom();

  await startProcessing(context.app, context.captureId);
  await whenOver(context);

  expect(context.record()).toMatchObject({ capture: { status: "ready" }, rooms: [{ name: "Room 1" }] });
});

test("a double tap processes once", async () => {
  const context = await appWithScannedRoom();

  await Promise.all([1, 2].map(() => startProcessing(context.app, context.captureId)));
  await whenOver(context);

  expect(context.record().rooms).toHaveLength(1);
});

test("cancelling keeps the scan and saves no result", async () => {
  const context = await appWithScannedRoom();
  await startProcessing(context.app, context.captureId);

  context.app.jobs.getState()[context.captureId].cancel();
  await whenOver(context);

  expect(context.record()).toMatchObject({
    capture: { status: "failed", failure: { key: "captures.cancelled" } },
    meshAssets: [{ role: RAW_SCAN }],
    rooms: [],
  });
});

test("processing that the app quit in has failed at the next launch, and Retry needs no new scan", async () => {
  const context = await appWithScannedRoom();
  const { captureId } = context;
  jest.spyOn(context.services.files, "read").mockReturnValueOnce(new Promise(() => {}));
  await startProcessing(context.app, captureId);

  const app = await launchApp(context);
  expect((await app.store.readCapture(captureId)).capture.status).toBe("failed");

  await startProcessing(app, captureId);
  await whenOver({ app, captureId });
  expect((await app.store.readCapture(captureId)).rooms).toHaveLength(1);
});

test("a capture can be deleted while it is processed", async () => {
  const context = await appWithScannedRoom();
  await startProcessing(context.app, context.captureId);

  await deleteCapture(context.app, context.captureId);
  await whenOver(context);

  expect(await context.services.files.list()).toEqual([]);
  expect(context.app.notice.getState().message).toBeNull();
});
