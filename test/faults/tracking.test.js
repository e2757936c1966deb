// Tracking is lost, jumps or starts in a new frame, or the sensor refuses a call.
import { CONTROL_PLACES, PIN_PLACES } from "../../dev/drift/simulateDrift.js";
import { invertRigid } from "../../src/geometry/transform.js";
import { distance } from "../../src/geometry/vector3.js";
import { itemsOf } from "../../src/measuring/tools/items.js";
import { createAim } from "../../src/state/aim.js";
import { createCameraSpace } from "../../src/state/measure/cameraSpace.js";
import { addToDraft, undoPoint } from "../../src/state/measure/drafts.js";
import { takeFrame } from "../../src/state/photos/frames.js";
import { planToWorld } from "../../src/state/rooms/planFrame.js";
import { createScanRun } from "../../src/state/scanning/scanRun.js";
import { checkControlPoint, correctSite } from "../../src/state/stakeout/checks.js";
import { pinLineAgain } from "../../src/state/stakeout/resuming.js";
import { addControlPoint, pinLine } from "../../src/state/stakeout/setup.js";
import { takeSitePicture } from "../../src/state/stakeout/sitePicture.js";
import { proposeMark } from "../../src/state/stakeout/targets.js";
import { Refusal } from "../../src/utils/refusal.js";
import { appWithCapture, openCamera, tick } from "../support/testApp.js";
import { storedBy } from "./disk.js";
import { EMPTIED, FINISHED, PHOTOGRAPHED, PINNED, SCANNED, sight, startSession, workOut } from "./samples.js";

const FRAMES_A_SECOND = 30;
const SOCKET = [1.2, 0.3, 0];

const scanAs = (options) => async (context) => {
  const run = createScanRun(context.app, context.captureId, options);
  run.start();
  await tick(context, 3);
  await run.finish();
};

async function placesInScene({ app, simulator, record }) {
  const items = await createCameraSpace(app).locate(itemsOf(record()));
  return items.map(({ points }) => simulator.toScene(points[0]));
}

describe.each(["trackingLost", "interrupted"])("with the fault %s", (fault) => {
  test.each([
    ["a tapped point", FINISHED.measure, ({ app }) => createAim(app, { snaps: true }).pointAt([0.5, 0.5])],
    ["a point at the reticle", FINISHED.measure, async ({ app }) => createAim(app, { snaps: true }).point()],
    ...["room", "terrain", "site"].map((kind) => [`a scan (${kind})`, SCANNED[kind], scanAs({ mode: "mesh" })]),
    ...["opening", "stairs", "furniture"].map((kind) => [
      `a scan (${kind})`,
      SCANNED[kind],
      scanAs({ mode: "points" }),
    ]),
    ["a photo", PHOTOGRAPHED.smallObject, ({ app, captureId }) => takeFrame(app, captureId)],
    ["a pin", PINNED.excavation, (context) => sight(context, PIN_PLACES[0], pinLine)],
    ["a line that is pinned again", PINNED.stakeout, ({ app, captureId }) => pinLineAgain(app, captureId, [])],
    ["a control point", PINNED.stakeout, (context) => sight(context, CONTROL_PLACES[1], addControlPoint)],
    ["a check", PINNED.stakeout, (context) => sight(context, CONTROL_PLACES[0], checkControlPoint)],
    ["a correction", PINNED.stakeout, ({ app, captureId }) => correctSite(app, captureId)],
    ["a site's picture", PINNED.stakeout, ({ app, captureId }) => takeSitePicture(app, captureId)],
    [
      "a mark",
      FINISHED.stakeout,
      async ({ app, captureId, record }) => proposeMark(app, captureId, record().stakeTargets[0], SOCKET),
    ],
  ])("%s is refused, and nothing changes", async (_, open, act) => {
    const context = await open();
    await startSession(context, { mesh: true });
    const before = await storedBy(context.app);

    context.simulator.setFaults({ [fault]: true });
    await tick(context);

    await expect(act(context)).rejects.toThrow(/ar.notTracking|scanning.nothingScanned/);
    expect(await storedBy(context.app)).toEqual(before);
  });
});

test("a marker stays on its mark when tracking jumps while its floor is being found", async () => {
  const context = await appWithCapture("measure", { meshEdgeM: 0.4 });
  const { app, captureId, services, simulator } = context;
  await openCamera(context);
  services.sensor.listMesh = () => simulator.sensor.listMesh().finally(simulator.jumpPose);

  await addToDraft(app, captureId, createCameraSpace(app), { tool: "socket", point: simulator.toSession(SOCKET) });

  expect(distance((await placesInScene(context))[0], SOCKET)).toBeLessThan(0.001);
});

test("a measurement still follows jumps after an Undo that could not be saved", async () => {
  const context = await FINISHED.measure();
  const { app, captureId, services, simulator } = context;
  await startSession(context);
  const [, before] = await placesInScene(context);
  jest.spyOn(services.database, "runAsync").mockRejectedValueOnce(new Error("The disk is full"));
  await expect(undoPoint(app, captureId, createCameraSpace(app))).rejects.toThrow("storage.writeFailed");

  simulator.jumpPose();

  expect(distance((await placesInScene(context))[1], before)).toBeLessThan(0.001);
});

test("an emptied capture forgets its world map, since it starts over in a new frame", async () => {
  const context = await EMPTIED();

  await openCamera(context);

  expect(context.record().capture.worldMapPath).toBeNull();
});

test("a scan that is left after five seconds can be found again", async () => {
  const context = await appWithCapture("room", { meshEdgeM: 0.4 });
  const closeCamera = await openCamera(context);
  const run = createScanRun(context.app, context.captureId, { mode: "mesh" });
  run.start();
  await tick(context, 5 * FRAMES_A_SECOND);

  // React lets go of a screen's camera before it stops the scan inside.
  await closeCamera().then(run.leave);

  expect(context.record().capture.worldMapPath).toEqual(expect.any(String));
});

test("going on with a room's scan in a new session keeps the walls that were scanned before", async () => {
  const context = await SCANNED.room();
  context.simulator.standAt([1.2, 0.5, 1]);
  context.simulator.lookAt([1.2, 0, 0.9]);
  await startSession(context, { mesh: true });

  await scanAs({ mode: "mesh", frameOf: (anchors, nearby) => invertRigid(planToWorld([], anchors, nearby)) })(context);
  await workOut(context);

  expect(context.record().roomElements.filter(({ kind, inferred }) => kind === "wall" && !inferred)).toHaveLength(4);
});

test("a sensor that keeps refusing is reported once, so that its message can be closed", async () => {
  const context = await appWithCapture("stairs", { meshEdgeM: 0.4 });
  const onNotice = jest.fn();
  await openCamera(context);
  context.app.ar.on("failure", onNotice);
  context.services.sensor.readDepth = () => Promise.reject(new Refusal("ar.notTracking"));

  createScanRun(context.app, context.captureId, { mode: "points" }).start();
  await tick(context, FRAMES_A_SECOND);

  expect(onNotice).toHaveBeenCalledTimes(1);
});
