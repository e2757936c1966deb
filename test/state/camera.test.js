import { distance } from "../../src/geometry/vector3.js";
import { itemsOf } from "../../src/measuring/tools/items.js";
import { createCameraSpace } from "../../src/state/measure/cameraSpace.js";
import { addToDraft } from "../../src/state/measure/drafts.js";
import { appWithCapture, openCamera, tick } from "../support/testApp.js";

const SOCKET = [1.5, 0.3, 0];

const phaseOf = ({ app }) => app.ar.status.getState().phase;

function markSocket({ app, captureId, simulator }) {
  return addToDraft(app, captureId, createCameraSpace(app), { tool: "socket", point: simulator.toSession(SOCKET) });
}

async function closedCaptureWithSocket() {
  const context = await appWithCapture("measure");
  const close = await openCamera(context);
  await markSocket(context);
  await close();
  return context;
}

test("a screen that takes over from another carries on in the same frame", async () => {
  const context = await appWithCapture("measure");
  const closeFirst = await openCamera(context);
  const before = context.simulator.toSession(SOCKET);

  await Promise.all([closeFirst(), openCamera(context)]);

  expect(context.simulator.toSession(SOCKET)).toEqual(before);
});

test("the session stops when its last screen closes", async () => {
  expect(phaseOf(await closedCaptureWithSocket())).toBe("off");
});

test("a reopened capture's points lie on their real marks", async () => {
  const context = await closedCaptureWithSocket();

  await openCamera(context);
  await tick(context, 10);

  const [socket] = await createCameraSpace(context.app).locate(itemsOf(context.record()));
  expect(distance(context.simulator.toScene(socket.points[0]), SOCKET)).toBeLessThan(0.001);
});

test("a session that never found its place leaves the saved world map alone", async () => {
  const context = await closedCaptureWithSocket();
  const { worldMapPath } = context.record().capture;
  context.simulator.setFaults({ relocalisingFails: true });

  const close = await openCamera(context);
  await tick(context, 10);
  await close();

  expect(await context.services.files.list()).toContain(worldMapPath);
});

test("a capture whose world map is gone is lost, and not measured on in a new frame", async () => {
  const context = await closedCaptureWithSocket();
  await context.services.files.remove(context.record().capture.worldMapPath);

  await openCamera(context);

  expect(phaseOf(context)).toBe("lost");
});

test("the world map is saved within 15 s of a point, with the screen still open", async () => {
  const context = await appWithCapture("measure");
  await openCamera(context);

  await markSocket(context);
  await tick(context, 15 * 30);

  expect(context.record().capture.worldMapPath).toEqual(expect.any(String));
});
