import { createCameraSpace } from "../../../src/state/measure/cameraSpace.js";
import { finishDraft, addToDraft, undoPoint } from "../../../src/state/measure/drafts.js";
import { appWithCapture, launchApp, openCamera, tick } from "../../support/testApp.js";

async function startMeasuring() {
  const context = await appWithCapture("measure");
  await openCamera(context);
  const { app, captureId, simulator } = context;
  const space = createCameraSpace(app);
  return {
    ...context,
    async place(tool, ...points) {
      for (const point of points) await addToDraft(app, captureId, space, { tool, point: simulator.toSession(point) });
    },
    finish: () => finishDraft(app, captureId, space),
    undo: () => undoPoint(app, captureId, space),
  };
}

const afterRestart = async (context) => (await launchApp(context)).store.readCapture(context.captureId);

test("a jump in tracking between two points does not change their distance", async () => {
  const context = await startMeasuring();
  await context.place("distance", [1, 1, 0]);

  context.simulator.jumpPose();
  await context.place("distance", [3, 1, 0]);
  await context.finish();

  expect(context.record().measurements[0].value).toBeCloseTo(2, 4);
});

test("a saved measurement is the same after its anchors have moved and the app has restarted", async () => {
  const context = await startMeasuring();
  await context.place("distance", [1, 1, 0], [3, 1, 0]);
  await context.finish();
  const saved = context.record().measurements;

  context.simulator.jumpPose();
  await tick(context);

  expect((await afterRestart(context)).measurements).toEqual(saved);
});

test("a chain is kept if the app quits before Done", async () => {
  const context = await startMeasuring();

  await context.place("distance", [1, 1, 0], [3, 1, 0]);

  expect((await afterRestart(context)).measurements).toMatchObject([{ value: expect.closeTo(2) }]);
});

test("two corners of an area are kept to be carried on with if the app quits", async () => {
  const context = await startMeasuring();

  await context.place("area_surface", [1, 1, 0], [3, 1, 0]);

  expect((await afterRestart(context)).capture.draft.points).toHaveLength(2);
});

test("Undo after Done takes back only the last point", async () => {
  const { place, finish, undo, record } = await startMeasuring();
  await place("distance", [1, 1, 0], [2, 1, 0], [2, 2, 0]);
  await finish();

  await undo();
  await finish();

  expect(record().measurements).toMatchObject([{ number: 1, value: expect.closeTo(1) }]);
});

test("a circle's refused third point leaves its first two", async () => {
  const { place, record } = await startMeasuring();

  await expect(place("circle", [1, 1, 0], [2, 1, 0], [3, 1, 0])).rejects.toThrow("measure.circleInLine");

  expect(record().capture.draft.points).toHaveLength(2);
});

test("a double tap marks one socket", async () => {
  const { place, record } = await startMeasuring();

  await Promise.all([place("socket", [1.5, 0.3, 0]), place("socket", [1.502, 0.3, 0])]);

  expect(record().markers).toHaveLength(1);
});

test("a marker has its height above the floor", async () => {
  const { place, record } = await startMeasuring();

  await place("socket", [1.5, 0.3, 0]);

  expect(record().markers[0].heightM).toBeCloseTo(0.3);
});

test("a pipe is as long as its run of points", async () => {
  const { place, finish, record } = await startMeasuring();

  await place("pipe", [1, 0.2, 0], [2, 0.2, 0], [2, 1.7, 0]);
  await finish();

  expect(record().markers).toMatchObject([{ category: "pipe", lengthM: expect.closeTo(2.5) }]);
});
