import { minIndex } from "d3-array";
import { cone, groundScan } from "../../../dev/sheetScans.js";
import { itemValue } from "../../../src/exports/measurements/itemShapes.js";
import { surveyAmounts } from "../../../src/exports/surveys/surveyAmounts.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { distance, pointAt } from "../../../src/geometry/vector3.js";
import { itemsOf } from "../../../src/measuring/tools/items.js";
import { changeCapture, deleteCapture } from "../../../src/state/captures.js";
import { shareCapture } from "../../../src/state/exporting/sharing.js";
import { loadMap } from "../../../src/state/viewer/analyses.js";
import { addCutFill, pickCommonPoint, pickedPoints } from "../../../src/state/viewer/cutFill.js";
import { finishJob, runJob } from "../../../src/utils/jobs.js";
import { addScan } from "../../support/scannedApp.js";
import { appWithCapture, english, launchApp } from "../../support/testApp.js";

const GROUND = { sizeM: 5, edgeM: 0.1, noiseM: 0.001 };
const PIT = { centre: [0.5, 0], radiusM: 1, heightM: -0.6 };
const PIT_M3 = (Math.PI * 0.6) / 3;
const PIT_BOTTOM = [0.5, -0.6, 0];
const TO_LATER = turnAndShift(2, [3, -1, 5]);
const PEGS = [
  [-2, 0, -2],
  [2, 0, -2],
  [0, 0, 2],
];

async function scanTwice() {
  const context = await appWithCapture("measure");
  const dug = finishJob(transformScan(TO_LATER, groundScan({ ...GROUND, heightAt: cone(PIT), seed: 2 })));
  return {
    ...context,
    earlier: await addScan(context.app, groundScan(GROUND)),
    later: await addScan(context.app, dug),
  };
}

async function compare({ app, earlier, later }, keeper) {
  const pair = { captureId: keeper.id, otherId: keeper === earlier ? later.id : earlier.id };
  for (const peg of PEGS) {
    await pickCommonPoint(app, pair, "earlier", peg);
    await pickCommonPoint(app, pair, "later", transformPoint(TO_LATER, peg));
  }
  await addCutFill(app, pair, { earlier: await earlier.model(), later: await later.model() }, runJob);
  return keeper.record().measurements[0];
}

const deepestOf = ({ scan, values }) => pointAt(scan.positions, minIndex(values));

test.each(["earlier", "later"])("a dug pit is cut, also when compared from the %s scan", async (side) => {
  const context = await scanTwice();

  const { extras } = await compare(context, context[side]);

  expect(extras).toMatchObject({ cut: expect.closeTo(PIT_M3, 1), fill: expect.closeTo(0) });
});

test("a dug pit's one figure is named as a cut", async () => {
  const context = await scanTwice();

  await compare(context, context.later);

  expect(itemValue(itemsOf(context.later.record())[0], english)).toMatch(/^net cut 0\.6\d\sm³$/);
});

test("the earlier scan's map shows the pit in its place after the later scan is deleted and the app restarted", async () => {
  const context = await scanTwice();
  const measurement = await compare(context, context.earlier);

  await deleteCapture(context.app, context.later.id);
  const map = await loadMap(await launchApp(context), await context.earlier.model(), measurement);

  expect(distance(deepestOf(map), PIT_BOTTOM)).toBeLessThan(0.02);
});

test("deleting both scans of a cut/fill leaves no file", async () => {
  const context = await scanTwice();
  await compare(context, context.earlier);

  await deleteCapture(context.app, context.later.id);
  await deleteCapture(context.app, context.earlier.id);

  expect(await context.services.files.list()).toEqual([]);
});

test("Materials is told that a cut still has to be bulked", async () => {
  const context = await scanTwice();

  const { id } = await compare(context, context.later);

  expect(surveyAmounts(context.later.record(), english)).toMatchObject([
    { key: id, name: "1. Cut", needsBulking: true },
  ]);
});

test("the other scan's name stays text in the report", async () => {
  const context = await scanTwice();
  await changeCapture(context.app, context.earlier.id, { name: "<b>$& May</b>" });
  await compare(context, context.later);

  await shareCapture(context.app, context.later.id, "pdf", english);

  expect(context.shared[0].text).toContain("From “&lt;b&gt;$&amp; May&lt;/b&gt;”");
});

test("a tap beside a common point moves it", async () => {
  const { app, earlier, later } = await scanTwice();
  const pair = { captureId: later.id, otherId: earlier.id };

  for (const point of [...PEGS, [-1.9, 0, -2]]) await pickCommonPoint(app, pair, "earlier", point);

  expect(pickedPoints(later.record(), earlier.id).earlier).toEqual([[-1.9, 0, -2], PEGS[1], PEGS[2]]);
});
