import { boxScan, cone, groundScan, joined, panelScan, rectangle } from "../../../dev/sheetScans.js";
import { surveyAmounts } from "../../../src/exports/surveys/surveyAmounts.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { createFormat } from "../../../src/i18n/format.js";
import { selectObject } from "../../../src/measuring/terrain/removeObject.js";
import { shareCapture } from "../../../src/state/exporting/sharing.js";
import { addToDraft } from "../../../src/state/measure/drafts.js";
import { createModelSpace } from "../../../src/state/measure/modelSpace.js";
import { addFlatness, finishVolume, loadMap } from "../../../src/state/viewer/analyses.js";
import { removeObject, undoRemoval } from "../../../src/state/viewer/edits.js";
import { runJob } from "../../../src/utils/jobs.js";
import { addScan } from "../../support/scannedApp.js";
import { appWithCapture, english, launchApp } from "../../support/testApp.js";

const PILE = groundScan({ sizeM: 4, edgeM: 0.1, heightAt: cone({ radiusM: 1.3, heightM: 0.6 }) });
const isBesideBox = ([x, , z]) => Math.max(Math.abs(x), Math.abs(z)) > 0.39;
const BOX_ON_FLOOR = joined(groundScan({ sizeM: 3, isSeen: isBesideBox }), boxScan([-0.4, 0, -0.4], [0.8, 0.6, 0.8]));
const WALL = panelScan([0, 0, 0], [3, 0, 0], [0, 2, 0]);

async function openScan(scan) {
  const context = await appWithCapture("measure");
  return { ...context, ...(await addScan(context.app, scan)) };
}

async function outlinePile() {
  const context = await openScan(PILE);
  const space = createModelSpace(context.app, PILE, () => null);
  for (const corner of rectangle(3, 3)) {
    await addToDraft(context.app, context.id, space, { tool: "volume", point: fromPlan(corner, 0) });
  }
  const model = await context.model();
  return { ...context, finish: () => finishVolume(context.app, context.id, model, "fitted", runJob) };
}

async function removeBox({ app, id, model }) {
  const opened = await model();
  await removeObject(app, id, opened, await runJob(selectObject(opened.scan, [0, 0.6, 0])), runJob);
}

const checkFloor = async ({ app, id, model }) => addFlatness(app, id, await model(), [1, 0, 1], runJob);

async function exported({ app, id, shared }, formatName, format = english) {
  await shareCapture(app, id, formatName, format);
  return shared.at(-1).text;
}

test("Done twice at once saves one volume", async () => {
  const { finish, record } = await outlinePile();

  await Promise.all([finish(), finish()]);

  expect(record().measurements).toMatchObject([
    { kind: "volume", value: expect.closeTo((Math.PI * 1.3 ** 2 * 0.6) / 3, 1) },
  ]);
});

test("a pile is not bulked again", async () => {
  const { finish, record } = await outlinePile();

  await finish();

  expect(surveyAmounts(record(), english)).toMatchObject([{ name: "1. Above base", needsBulking: false }]);
});

test("a volume's outline is still there if the app quits before Done", async () => {
  const context = await outlinePile();

  const { capture } = await (await launchApp(context)).store.readCapture(context.id);

  expect(capture.draft.points).toHaveLength(4);
});

test("the CSV says that the flatness of a patched floor rests on the patch", async () => {
  const context = await openScan(BOX_ON_FLOOR);
  await checkFloor(context);
  await removeBox(context);
  await checkFloor(context);

  const lines = (await exported(context, "csv")).split("\r\n");

  expect(lines.filter((line) => line.includes("patched or not seen"))).toEqual([expect.stringMatching(/^2,/)]);
});

test("a heat map from before a removal is shown on the scan that it was made on", async () => {
  const context = await openScan(BOX_ON_FLOOR);
  await checkFloor(context);
  await removeBox(context);

  const map = await loadMap(context.app, await context.model(), context.record().measurements[0]);

  expect(map.scan.faces).toHaveLength(BOX_ON_FLOOR.faces.length);
});

test("an exported model leaves a removed object out", async () => {
  const context = await openScan(BOX_ON_FLOOR);
  const onLid = /^v \S+ 0\.6 /m;
  const before = await exported(context, "obj");

  await removeBox(context);

  expect([onLid.test(before), onLid.test(await exported(context, "obj"))]).toEqual([true, false]);
});

test("undoing a removal leaves only the original's file", async () => {
  const context = await openScan(BOX_ON_FLOOR);
  const before = await context.services.files.list();
  await removeBox(context);

  await undoRemoval(context.app, context.id);

  expect(await context.services.files.list()).toEqual(before);
});

test("in imperial, contours lie a round number of inches apart", async () => {
  const imperial = createFormat({ language: "en", unitSystem: "imperial" });

  expect(await exported(await openScan(PILE), "dxf", imperial)).toContain('Contours every 2"');
});

test("a bare wall has no plan to share, and says so", async () => {
  await expect(exported(await openScan(WALL), "dxf")).rejects.toThrow("models.nothingToDraw");
});
