import { max, range } from "d3-array";
import { asPoints, boxScan, groundScan, joined, panelScan, rectangle } from "../../../dev/sheetScans.js";
import { frameAround } from "../../../src/geometry/heightGrid/heightGrid.js";
import { heightGridOfScan } from "../../../src/geometry/heightGrid/ofScan.js";
import { vertexCountOf } from "../../../src/geometry/mesh.js";
import { layFlat } from "../../../src/geometry/plane.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { pointAt, UP } from "../../../src/geometry/vector3.js";
import { selectObject, withoutObject } from "../../../src/measuring/terrain/removeObject.js";
import { measureVolume } from "../../../src/measuring/terrain/volume.js";
import { finishJob } from "../../../src/utils/jobs.js";

const NOISY = { noiseM: 0.001 };
const BOX = boxScan([-0.4, 0, -0.4], [0.8, 0.6, 0.8], NOISY);
const ON_BOX = [0, 0.6, 0];
const isBesideBox = ([x, , z]) => Math.max(Math.abs(x), Math.abs(z)) > 0.39;

const floor = (options) => groundScan({ sizeM: 3, isSeen: isBesideBox, ...NOISY, ...options });
const remove = (mesh, tap) => finishJob(withoutObject(mesh, finishJob(selectObject(mesh, tap))));
const verticesOf = (mesh) => range(vertexCountOf(mesh)).map((vertex) => pointAt(mesh.positions, vertex));

/** Whether the mesh shows no gap, looked at centimetre by centimetre, within `reachM` of the plane's centre. */
function isClosed({ positions, faces }, plane, reachM) {
  const flat = finishJob(transformScan(layFlat(plane), { positions, faces }));
  const frame = frameAround({ min: [0, 0], max: [0, 0] }, { finestCellM: 0.01, mostCells: 1e5 }, reachM - 0.03);
  return !finishJob(heightGridOfScan(flat, frame, 0)).seen.includes(0);
}

test("a bank that runs askew a metre from a box does not get a patch of its own in mid-air", () => {
  const heightAt = (x, z) => -0.2 * Math.max(0, (x + z) / Math.SQRT2 - 1.3);

  const { patch } = finishJob(selectObject(joined(floor({ sizeM: 5, heightAt }), BOX), ON_BOX));

  expect(max(verticesOf(patch), ([, y]) => Math.abs(y))).toBeLessThan(0.005);
});

describe("a box removed from a floor", () => {
  const scan = joined(floor(), BOX);
  const result = remove(scan, ON_BOX);

  test("leaves nothing over 5 mm from the floor's plane", () => {
    expect(max(verticesOf(result), ([, y]) => Math.abs(y))).toBeLessThan(0.005);
  });

  test("leaves the floor closed", () => {
    expect(isClosed(result, { normal: UP, centre: [0, 0, 0] }, 1)).toBe(true);
  });

  test("leaves the original scan as it was", () => {
    expect(scan).toEqual(joined(floor(), BOX));
  });

  test("was all highlighted beforehand", () => {
    const { highlight } = finishJob(selectObject(scan, [0.4, 0.3, 0]));

    expect(new Set(highlight.slice(-vertexCountOf(BOX)))).toEqual(new Set([1]));
  });

  test("leaves a patch of about 1 m² that a volume does not count as scanned", () => {
    const boundary = rectangle(2, 2).map((corner) => fromPlan(corner, 0));

    expect(finishJob(measureVolume(result, boundary)).scannedShare).toBeCloseTo(0.75, 1);
  });
});

describe("a box removed from against a wall", () => {
  const isBesideOrOver = ([x, y]) => Math.abs(x) > 0.39 || y > 0.59;
  const wall = panelScan([-1.5, 0, -0.4], [3, 0, 0], [0, 2, 0], { ...NOISY, isSeen: isBesideOrOver });
  const result = remove(
    joined(floor({ isSeen: (point) => point[2] > -0.41 && isBesideBox(point) }), wall, BOX),
    ON_BOX,
  );

  test("leaves only the floor and the wall, with neither running through the other", () => {
    expect(max(verticesOf(result), ([, y, z]) => Math.abs(Math.min(y, z + 0.4)))).toBeLessThan(0.005);
  });

  test("leaves the floor closed up to the wall", () => {
    expect(isClosed(result, { normal: UP, centre: [0, 0, 0.4] }, 0.79)).toBe(true);
  });

  test("leaves the wall closed down to the floor", () => {
    expect(isClosed(result, { normal: [0, 0, 1], centre: [0, 0.8, -0.4] }, 0.79)).toBe(true);
  });
});

test("a wall that was seen only above a bench is closed down to the floor", () => {
  const inFront = floor({ isSeen: ([, , z]) => z > 0.39 });
  const wallAbove = panelScan([-1.5, 0.6, -0.4], [3, 0, 0], [0, 1.4, 0], NOISY);

  const result = remove(joined(inFront, wallAbove, boxScan([-1.5, 0, -0.4], [3, 0.6, 0.8], NOISY)), ON_BOX);

  expect(isClosed(result, { normal: [0, 0, 1], centre: [0, 0.8, -0.4] }, 0.79)).toBe(true);
});

test("the patch follows rounded ground", () => {
  const mound = (x, z) => 0.02 - 0.06 * (x * x + z * z);

  const result = remove(joined(floor({ heightAt: mound }), BOX), ON_BOX);

  expect(max(verticesOf(result), ([x, y, z]) => Math.abs(y - mound(x, z)))).toBeLessThan(0.01);
});

test("the shadow behind a box is closed with its hole", () => {
  const isSeen = (point) => isBesideBox(point) && Math.hypot(point[0] - 0.5, point[2]) > 0.4;

  expect(isClosed(remove(joined(floor({ isSeen }), BOX), ON_BOX), { normal: UP, centre: [0, 0, 0] }, 1.2)).toBe(true);
});

test("a second box 30 cm away stays", () => {
  const result = remove(joined(floor(), BOX, boxScan([0.7, 0, 0], [0.3, 0.3, 0.3])), ON_BOX);

  expect(max(verticesOf(result), ([, y]) => y)).toBeCloseTo(0.3);
});

test("a parcel is lifted off the box that it stands on", () => {
  const result = remove(joined(floor(), BOX, boxScan([-0.1, 0.6, -0.1], [0.2, 0.2, 0.2])), [0, 0.8, 0]);

  expect(max(verticesOf(result), ([, y]) => y)).toBeCloseTo(0.6);
});

test("a tap on the floor itself is refused", () => {
  expect(() => remove(joined(floor(), BOX), [1, 0, 1])).toThrow("terrain.noObject");
});

test("something 8 m long is refused", () => {
  const scan = joined(floor({ sizeM: 9, edgeM: 0.1 }), boxScan([-4, 0, -0.2], [8, 0.6, 0.4], { edgeM: 0.1 }));

  expect(() => remove(scan, ON_BOX)).toThrow("terrain.objectTooLarge");
});

test("dense points are refused", () => {
  expect(() => remove(asPoints(BOX), ON_BOX)).toThrow("terrain.removingNeedsMesh");
});
