import { createCapture } from "../../../src/state/captures.js";
import { shareCapture, shareProjectReport } from "../../../src/state/exporting/sharing.js";
import { amountsOf, estimateRooms, newEstimate, saveEstimate } from "../../../src/state/materials/estimates.js";
import { editCapture } from "../../../src/state/records.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { appWithCapture, english } from "../../support/testApp.js";

const FLOOR = { id: "floor", number: 1, kind: "area_surface", points: [], value: 12, extras: { perimeter: 14 } };

async function withMeasuredFloor() {
  const context = await appWithCapture("measure");
  const { app, captureId, record } = context;
  await editCapture(app, captureId, (change) => change.insert("measurements", FLOOR));
  return { ...context, estimate: newEstimate(app, "flooring", finishJob(amountsOf(record(), english)).slice(0, 1)) };
}

async function withFlooringInTwoCaptures() {
  const context = await withMeasuredFloor();
  const { app, captureId, estimate } = context;
  await saveEstimate(app, captureId, estimate);
  const otherId = await createCapture(app, "measure", english);
  await saveEstimate(app, otherId, { ...newEstimate(app, "flooring", []), base: 20 });
  return context;
}

test("a measured area offers its surface and its perimeter", async () => {
  const { record } = await withMeasuredFloor();

  expect(finishJob(amountsOf(record(), english))).toMatchObject([
    { name: "1. Surface area", value: 12 },
    { name: "1. Perimeter", value: 14 },
  ]);
});

test("an earthworks estimate is stored with its quantity and truckloads", async () => {
  const { app, captureId, record } = await appWithCapture("measure");

  await saveEstimate(app, captureId, { ...newEstimate(app, "earthworks", []), base: 37.917 });

  expect(record().materialEstimates).toMatchObject([{ wastePct: 0, quantity: 37.917, truckloads: 4 }]);
});

test("an amount's own truck capacity goes before the one in Settings", async () => {
  const { app } = await appWithCapture("measure");

  expect(newEstimate(app, "earthworks", [{ value: 30, inputs: { truckCapacityM3: 7 } }]).truckCapacityM3).toBe(7);
});

test("saving twice at once gives one estimate", async () => {
  const { app, captureId, record, estimate } = await withMeasuredFloor();

  await Promise.all([saveEstimate(app, captureId, estimate), saveEstimate(app, captureId, estimate)]);

  expect(record().materialEstimates).toHaveLength(1);
});

test("paint, flooring and skirting are added only once", async () => {
  const { app, record } = await withMeasuredFloor();

  await Promise.all([estimateRooms(app, record(), english), estimateRooms(app, record(), english)]);

  expect(record().materialEstimates.map(({ material }) => material)).toEqual(["paint", "flooring", "skirting"]);
});

test("the CSV has an estimate's numbers with their units", async () => {
  const { app, captureId, estimate, shared } = await withMeasuredFloor();
  await saveEstimate(app, captureId, estimate);

  await shareCapture(app, captureId, "csv", english);

  expect(shared[0].text).toContain("Flooring,1. Surface area,12,m²,10,13.2,m²,6,");
});

test("the report says when an estimate's measurement has been deleted", async () => {
  const { app, captureId, estimate, shared } = await withMeasuredFloor();
  await saveEstimate(app, captureId, estimate);

  await editCapture(app, captureId, (change) => change.remove("measurements", FLOOR.id));
  await shareCapture(app, captureId, "pdf", english);

  expect(shared[0].text).toContain("No longer in the capture: 1. Surface area.");
});

test("a project's report adds up what to buy for all its captures", async () => {
  const { app, shared } = await withFlooringInTwoCaptures();

  await shareProjectReport(app, english);

  expect(shared[0].text).toMatch(/To buy for the whole project.*Measurement 1, Measurement 2.*>16</);
});

test("a capture's report holds no figures of other captures", async () => {
  const { app, captureId, shared } = await withFlooringInTwoCaptures();

  await shareCapture(app, captureId, "pdf", english);

  expect(shared[0].text).not.toContain("Measurement 2");
});
