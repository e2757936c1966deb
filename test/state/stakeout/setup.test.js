import { PIN_PLACES, SLAB, TRUE_CORNERS } from "../../../dev/drift/simulateDrift.js";
import { pinsOf } from "../../../src/measuring/stakeout/referenceLines.js";
import { isEmptyRecord } from "../../../src/state/records.js";
import { loadGround } from "../../../src/state/stakeout/ground.js";
import { addControlPoint, pinLine, undoPin } from "../../../src/state/stakeout/setup.js";
import { FRAMES_PER_PIN } from "../../../src/state/stakeout/takePin.js";
import { expectPlaces } from "../../measuring/stakeout/sites.js";
import { tick } from "../../support/testApp.js";
import { inYard, shownCorners, withSlab } from "./yard.js";

/** Pins a place, with `happen` called when half the samples are in. */
async function pinWhile(site, place, happen) {
  site.worker.lookAt(place);
  const outcome = Promise.allSettled([pinLine(site.app, site.captureId)]);
  await tick(site, FRAMES_PER_PIN / 2);
  happen();
  await tick(site, FRAMES_PER_PIN);
  return (await outcome)[0];
}

test("a slab that is typed from the yard's kerbs lies on its true corners", async () => {
  expectPlaces(shownCorners(await withSlab()), TRUE_CORNERS, 0.001);
});

test("a pose jump in the middle of every pin does not move the slab", async () => {
  const site = await inYard();

  for (const place of PIN_PLACES) await pinWhile(site, place, site.simulator.jumpPose);
  await site.worker.layOut("rect_offsets", SLAB);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.001);
});

test("a pin during which tracking is lost is refused", async () => {
  const site = await inYard();

  const { reason } = await pinWhile(site, PIN_PLACES[0], () => site.simulator.setFaults({ trackingLost: true }));

  expect(reason.key).toBe("ar.notTracking");
  expect(site.record().referenceLines).toEqual([]);
});

test("a second tap while a pin is being averaged takes no second one", async () => {
  const { worker, record } = await inYard();

  await worker.sight(PIN_PLACES[0], (...site) => Promise.allSettled([pinLine(...site), addControlPoint(...site)]));

  expect(record()).toMatchObject({ referenceLines: [{ end: null }], controlPoints: [] });
});

test("a line stores its sample count and RMS", async () => {
  const { record } = await withSlab();

  expect(record().referenceLines[0]).toMatchObject({ name: "A", sampleCount: 20, rmsM: expect.closeTo(0, 6) });
});

test("with its only pin undone, a capture is empty again", async () => {
  const { app, captureId, worker, record } = await inYard();
  await worker.sight(PIN_PLACES[0], pinLine);
  await loadGround(app, captureId);

  await undoPin(app, captureId);

  expect(isEmptyRecord(record())).toBe(true);
});

test("a pin that a layout rests on cannot be undone", async () => {
  const { app, captureId, record } = await withSlab();

  await undoPin(app, captureId);

  expect(pinsOf(record().referenceLines)).toHaveLength(4);
});
