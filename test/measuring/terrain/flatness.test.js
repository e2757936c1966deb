import { asPoints, boxScan, groundScan, joined, panelScan, pipeScan } from "../../../dev/sheetScans.js";
import { vertexCountOf } from "../../../src/geometry/mesh.js";
import { distance } from "../../../src/geometry/vector3.js";
import { measureFlatness } from "../../../src/measuring/terrain/flatness.js";
import { finishJob } from "../../../src/utils/jobs.js";

const NOISY = { noiseM: 0.002 };

const measure = (scan, tap) => finishJob(measureFlatness(scan, tap));
const floor = (heightAt, options) => groundScan({ sizeM: 4, heightAt, ...NOISY, ...options });
const measureFloor = (heightAt, options) => measure(floor(heightAt, options), [-1, heightAt(-1, -1), -1]);

/** A round hollow at x = 0.5, z = 0.5. */
function dip(depthM, widthM) {
  return (x, z) => -depthM * Math.cos(Math.PI * Math.min(0.5, Math.hypot(x - 0.5, z - 0.5) / widthM)) ** 2;
}

test.each([0.5, 1, 2])("a 10 mm dip %d m across reads 10 ± 3 mm under 2 mm of noise", (widthM) => {
  expect(Math.abs(measureFloor(dip(0.01, widthM)).worstGap.gapM - 0.01)).toBeLessThan(0.003);
});

test("a 10 mm hump reads as much as a dip", () => {
  expect(Math.abs(measureFloor(dip(-0.01, 1)).worstGap.gapM - 0.01)).toBeLessThan(0.003);
});

test("the worst gap is shown where the dip is", () => {
  expect(distance(measureFloor(dip(0.01, 1)).worstGap.position, [0.5, -0.01, 0.5])).toBeLessThan(0.15);
});

describe("a flat floor that falls 2 %", () => {
  const result = measureFloor((x) => 0.02 * x);

  test("reads flat", () => {
    expect(result).toMatchObject({ kind: "floor", isFlat: true, bowM: expect.closeTo(0) });
  });

  test("shows its tilt", () => {
    expect(result.tiltPercent).toBeCloseTo(2, 1);
  });

  test("shows the scan's 2 mm of noise", () => {
    expect(result.noiseM).toBeCloseTo(0.002, 3);
  });
});

test("a floor that sags 20 mm over 4 m leaves 5 mm under a 2 m straightedge", () => {
  const result = measureFloor((x) => 0.005 * x * x, { noiseM: 0 });

  expect(result).toMatchObject({ bowM: expect.closeTo(0.02), worstGap: { gapM: expect.closeTo(0.005, 3) } });
});

test("a wall that leans 25 mm in 2.5 m is 1 % out of plumb", () => {
  const wall = panelScan([0, 0, 0], [3, 0, 0], [0, 2.5, 0.025], NOISY);

  expect(measure(wall, [1, 1, 0.01])).toMatchObject({ kind: "wall", tiltPercent: expect.closeTo(1, 1) });
});

test("a ceiling is judged from dense points too", () => {
  const ceiling = asPoints(panelScan([0, 2.4, 0], [2, 0, 0], [0, 0, 2], { ...NOISY, edgeM: 0.02 }));

  expect(measure(ceiling, [1, 2.4, 1])).toMatchObject({ kind: "ceiling", isFlat: true });
});

describe("a flat floor with a box and a 4 cm board on it", () => {
  const things = joined(boxScan([0, 0.1, 0], [0.5, 0.5, 0.5], NOISY), boxScan([1, 0, -1], [0.6, 0.04, 0.6], NOISY));
  const isSeen = ([x, , z]) => Math.abs(x - 1.3) > 0.3 || Math.abs(z + 0.7) > 0.3;
  const result = measure(joined(things, floor(undefined, { isSeen })), [-1, 0, -1]);

  test("reads flat", () => {
    expect(result.isFlat).toBe(true);
  });

  test("leaves them out of the map", () => {
    expect(result.deviationsM.subarray(0, vertexCountOf(things)).every(Number.isNaN)).toBe(true);
  });
});

test("a tap on a pipe is refused", () => {
  const pipe = pipeScan({ start: [0, 0, 0], end: [2, 0, 0], diameterM: 0.3 });

  expect(() => measure(pipe, [1, 0.15, 0])).toThrow("terrain.noFlatSurface");
});
