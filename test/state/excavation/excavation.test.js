import { groundScan, rectangle } from "../../../dev/sheetScans.js";
import { areaOf } from "../../../src/geometry/polygon.js";
import { deleteCapture } from "../../../src/state/captures.js";
import { changeExcavation, excavationOf } from "../../../src/state/excavation/edits.js";
import { excavateLayout, takeGroundAgain } from "../../../src/state/excavation/start.js";
import { shareCapture } from "../../../src/state/exporting/sharing.js";
import { createModelSpace } from "../../../src/state/measure/modelSpace.js";
import { takeSnapshot } from "../../../src/state/measure/snapshots.js";
import { editCapture } from "../../../src/state/records.js";
import { prepareScanEdit } from "../../../src/state/scanning/scanFiles.js";
import { GROUND } from "../../../src/state/stakeout/ground.js";
import { objectsOfDxf, pointsOfEntity } from "../../support/drawings.js";
import { appWithCapture, english } from "../../support/testApp.js";

const SIZES = { depthM: 1, workingSpaceM: 0.5, slopeHV: 1 };
const LEVEL_CUT_M3 = 30.333;
const CUT_IN_SLOPE_M3 = 31.37;
const HALF_SEEN = { isSeen: ([x]) => x < 0 };

async function scanSlope({ app, captureId }, options) {
  const scan = groundScan({ sizeM: 10, edgeM: 0.25, heightAt: (x) => 0.1 * x, ...options });
  await editCapture(app, captureId, await prepareScanEdit(scan, { role: GROUND }));
}

function insertSlab(change) {
  const template = "rect_offsets";
  const layoutId = change.insert("layouts", { number: 1, template });
  rectangle(4, 3).forEach((designPos, index) => {
    change.insert("stakeTargets", { layoutId, number: index + 1, template, designPos, state: "pending" });
  });
  return layoutId;
}

/** The excavation of a stake-out's 4 × 3 m slab, in ground that rises 10 % along its length. */
async function digSlab(scanOptions) {
  const stakeout = await appWithCapture("stakeout");
  const { app, services, shared } = stakeout;
  await scanSlope(stakeout, scanOptions);
  const layoutId = await editCapture(app, stakeout.captureId, insertSlab);
  const captureId = await excavateLayout(app, stakeout.captureId, layoutId, english);
  const change = (fields) => changeExcavation(app, captureId, fields);
  await change(SIZES);

  const record = () => app.projects.getState().records[captureId];
  const share = (formatName) => shareCapture(app, captureId, formatName, english).then(() => shared.at(-1).text);
  return { app, services, stakeout, layoutId, captureId, change, share, record, row: () => excavationOf(record()) };
}

function writePicture({ app, captureId }) {
  const picture = { bytes: Uint8Array.of(1), width: 4, height: 3, viewProjection: Array(16).fill(0) };
  return takeSnapshot(
    app,
    captureId,
    createModelSpace(app, null, () => picture),
  );
}

test("the scanned ground counts where there is enough of it", async () => {
  const { row } = await digSlab();

  expect(row()).toMatchObject({ basis: "scanned", cutM3: expect.closeTo(CUT_IN_SLOPE_M3, 1) });
});

test("on Level, the prismoidal cut gives the loose volume", async () => {
  const { change, row } = await digSlab();

  await change({ prefersLevel: true });

  expect(row().looseM3).toBeCloseTo(37.917, 3);
});

test("half the ground is not enough to cut against", async () => {
  const { row } = await digSlab(HALF_SEEN);

  expect(row()).toMatchObject({ basis: "level", scanned: null, cutM3: expect.closeTo(LEVEL_CUT_M3) });
});

test("ground that is scanned later can be taken over", async () => {
  const { app, stakeout, captureId, row } = await digSlab(HALF_SEEN);
  await scanSlope(stakeout);

  await takeGroundAgain(app, captureId, stakeout.captureId);

  expect(row().cutM3).toBeCloseTo(CUT_IN_SLOPE_M3, 1);
});

test("deleting the stake-out leaves the excavation its layout and ground", async () => {
  const { app, stakeout, change, row } = await digSlab();

  await deleteCapture(app, stakeout.captureId);
  await change({ bulkFactor: 1 });

  expect(row().looseM3).toBeCloseTo(CUT_IN_SLOPE_M3, 1);
});

test("a layout has one excavation, however often it is asked for", async () => {
  const { app, stakeout, layoutId, captureId } = await digSlab();

  expect(await excavateLayout(app, stakeout.captureId, layoutId, english)).toBe(captureId);
});

test("of changes in quick succession, the last gives the figures", async () => {
  const { change, row } = await digSlab();

  await Promise.all([change({ depthM: 12 }), change({ slopeHV: 0 }), change({ depthM: 2 })]);

  expect(row().cutM3).toBeCloseTo(5 * 4 * 2, 1);
});

test("a picture of the dig goes when its depth changes", async () => {
  const dig = await digSlab();
  await writePicture(dig);

  await dig.change({ depthM: 2 });

  expect(dig.record().snapshots).toEqual([]);
});

test("a picture of the dig stays when only the truck changes", async () => {
  const dig = await digSlab();
  await writePicture(dig);

  await dig.change({ truckCapacityM3: 7 });

  expect(dig.record().snapshots).toHaveLength(1);
});

test("the CSV has both cuts, each under its own name", async () => {
  const { share } = await digSlab();

  expect(await share("csv")).toMatch(/level ground \(prismoidal\)",30\.333,m³\r\n.*scanned ground",31\.3\d*,m³/);
});

test("the DXF has the bottom at true size", async () => {
  const { share } = await digSlab();

  const bottom = objectsOfDxf(await share("dxf")).find(({ layer }) => layer === "BOTTOM_EDGE");

  expect(areaOf(pointsOfEntity(bottom))).toBeCloseTo(5000 * 4000, -2);
});

test("the report says that slopes are not judged", async () => {
  const { share } = await digSlab();

  expect(await share("pdf")).toContain("does not judge whether a slope is safe");
});

test("with its ground file lost, the report still has the saved figures", async () => {
  const { services, share, row } = await digSlab();

  await services.files.remove(row().groundPath);

  expect(await share("pdf")).toMatch(/scanned ground.*31\.3\d\sm³/);
});

test("with its ground file cut short, a changed excavation is one on level ground", async () => {
  const { services, change, row } = await digSlab();
  await services.files.write(row().groundPath, new Uint8Array(100));

  await change({ bulkFactor: 1.3 });

  expect(row()).toMatchObject({ basis: "level", scannedShare: 0 });
});
