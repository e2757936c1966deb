import { max, range } from "d3-array";
import { vertexCountOf } from "../../../src/geometry/mesh.js";
import { distance, pointAt } from "../../../src/geometry/vector3.js";
import { loadScan } from "../../../src/state/scanning/scanFiles.js";
import { createScanRun } from "../../../src/state/scanning/scanRun.js";
import { appWithCapture, launchApp, openCamera, tick } from "../../support/testApp.js";
import { until } from "../../support/until.js";

const FRAMES_A_SECOND = 30;
const ON_BARE_WALL = [1.5, 1.2, 0];

async function startScan(optionsFor = () => ({ mode: "mesh" })) {
  const context = await appWithCapture("room", { meshEdgeM: 0.2 });
  await openCamera(context);
  const run = createScanRun(context.app, context.captureId, optionsFor(context.simulator));
  run.start();
  await tick(context);
  await until(() => run.status.getState().count > 0);

  async function savedPoints() {
    const scan = await loadScan(context.app, context.record());
    return range(vertexCountOf(scan)).map((index) => context.simulator.toScene(pointAt(scan.positions, index)));
  }
  const whenSaved = () => until(() => context.record().meshAssets.length > 0);
  return { ...context, run, savedPoints, whenSaved };
}

const patchOfWall = (simulator) => ({ mode: "points", centre: simulator.toSession(ON_BARE_WALL), radiusM: 0.3 });

async function gatherFrames(context, count) {
  let gathered = 0;
  const stopCounting = context.app.ar.on("meshProgress", () => gathered++);
  await until(
    () => gathered >= count,
    () => tick(context),
  );
  stopCounting();
}

test("finishing saves what was seen up to the last moment", async () => {
  const context = await startScan();
  context.simulator.lookAt([1.5, 1.8, 3]);
  await tick(context);

  await context.run.finish();

  expect(max(await context.savedPoints(), (point) => point[2])).toBeCloseTo(3, 1);
});

test("a running scan is saved within 30 seconds, and is there after a crash", async () => {
  const context = await startScan();

  await tick(context, 25 * FRAMES_A_SECOND);
  await context.whenSaved();

  const restarted = await launchApp(context);
  const scan = await loadScan(restarted, await restarted.store.readCapture(context.captureId));
  expect(vertexCountOf(scan)).toBeGreaterThan(100);
});

test("an interruption saves the scan, which goes on afterwards in the same file", async () => {
  const context = await startScan();
  context.simulator.setFaults({ interrupted: true });
  await tick(context);
  await context.whenSaved();
  const [before] = context.record().meshAssets;

  context.simulator.setFaults({ interrupted: false });
  context.simulator.lookAt([1.5, 1.8, 3]);
  await tick(context, 10);
  await context.run.finish();

  expect(context.record().meshAssets).toHaveLength(1);
  expect(context.record().meshAssets[0].vertexCount).toBeGreaterThan(before.vertexCount);
});

test("an overheating phone saves the scan and stops it", async () => {
  const context = await startScan();

  context.simulator.setFaults({ thermal: "critical" });
  await tick(context);
  await context.whenSaved();

  expect(context.run.status.getState().stoppedBy).toBe("heat");
});

test.each([
  ["mesh", { mostTriangles: 100 }],
  ["points", { mostCells: 20_000 }],
])("a %s scan stops at its limit", async (mode, limit) => {
  const context = await startScan(() => ({ mode, ...limit }));

  await until(
    () => context.run.status.getState().stoppedBy,
    () => tick(context),
  );

  expect(context.run.status.getState().stoppedBy).toBe("limit");
});

test("a scan that has seen nothing cannot be finished", async () => {
  const context = await appWithCapture("room", { meshEdgeM: 0.2 });
  context.simulator.setFaults({ trackingLost: true });
  await openCamera(context);
  const run = createScanRun(context.app, context.captureId, { mode: "mesh" });
  run.start();

  await expect(run.finish()).rejects.toMatchObject({ key: "scanning.nothingScanned" });
});

test("a finish that could not be saved can be tried again", async () => {
  const context = await startScan();
  jest.spyOn(context.services.files, "write").mockRejectedValueOnce(new Error("The disk is full"));
  await expect(context.run.finish()).rejects.toMatchObject({ key: "storage.writeFailed" });

  await context.run.finish();

  expect(context.record().meshAssets).toHaveLength(1);
});

test("an abandoned scan is not saved when its screen goes", async () => {
  const context = await startScan();
  await tick(context, 5 * FRAMES_A_SECOND);

  await context.run.abandon();
  const { meshAssets } = context.record();
  await context.run.leave();

  expect(context.record().meshAssets).toEqual(meshAssets);
});

test.each([
  [1, "nothing", 0],
  [5, "it", 1],
])("leaving a scan after %d s saves %s", async (seconds, _, scanCount) => {
  const context = await startScan();
  await tick(context, seconds * FRAMES_A_SECOND);

  await context.run.leave();

  expect(context.record().meshAssets).toHaveLength(scanCount);
});

test("standpoints from before a jump in tracking stay where the phone stood", async () => {
  const context = await startScan();
  context.simulator.jumpPose();
  await tick(context);

  await context.run.finish();

  const [first] = context.record().meshAssets[0].standpoints;
  expect(distance(context.simulator.toScene(first), context.simulator.state().pose.at)).toBeLessThan(0.001);
});

test("dense points keep within their radius", async () => {
  const context = await startScan(patchOfWall);
  await gatherFrames(context, 6);

  await context.run.finish();

  expect(max(await context.savedPoints(), (point) => distance(point, ON_BARE_WALL))).toBeCloseTo(0.3, 1);
});

test("dense points from before and after a jump in tracking lie on one wall", async () => {
  const context = await startScan(patchOfWall);
  await gatherFrames(context, 6);

  context.simulator.jumpPose();
  await gatherFrames(context, 6);
  await context.run.finish();

  expect(max(await context.savedPoints(), (point) => Math.abs(point[2]))).toBeLessThan(0.02);
});
