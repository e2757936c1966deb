import { max } from "d3-array";
import { boxScan, cone, groundScan, joined, panelScan } from "../../../dev/sheetScans.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { distance2, toPlan } from "../../../src/geometry/vector2.js";
import { measureSite } from "../../../src/measuring/terrain/site.js";
import { finishJob } from "../../../src/utils/jobs.js";

const NOISY = { noiseM: 0.003 };
const PLACING = turnAndShift(0.5, [2, -1.4, 1]);

function measure(...meshes) {
  const turned = finishJob(transformScan(PLACING, joined(...meshes)));
  return finishJob(measureSite(turned, "metric"));
}

const ofKind = (site, kind) => site.planes.filter((plane) => plane.kind === kind);

function step(index) {
  const [frontZ, footY] = [0.6 - 0.3 * index, 0.16 * index];
  const riser = panelScan([-0.6, footY, frontZ], [1.2, 0, 0], [0, 0.16, 0], NOISY);
  return joined(riser, panelScan([-0.6, footY + 0.16, frontZ], [1.2, 0, 0], [0, 0, -0.3], NOISY));
}

describe("a 3 × 2 m terrace 48 cm up, with two steps, a house wall and a mound", () => {
  const isBuiltOn = ([x, , z]) => z < -2 || (Math.abs(x) < 1.5 && z < 0) || (Math.abs(x) < 0.6 && z < 0.6);
  const mound = cone({ centre: [2, 2], radiusM: 1, heightM: 0.4 });
  const site = measure(
    groundScan({ sizeM: 6, heightAt: mound, isSeen: (point) => !isBuiltOn(point), ...NOISY }),
    boxScan([-1.5, 0, -2], [3, 0.48, 2], { isSeen: ([, y, z]) => z > -1.98 || y > 0.46, ...NOISY }),
    panelScan([-3, 0, -2], [6, 0, 0], [0, 2.2, 0], NOISY),
    step(0),
    step(1),
  );

  test("the terrace's height is within 1 cm", () => {
    expect(ofKind(site, "terrace").map((terrace) => terrace.heightM)).toEqual([expect.closeTo(0.48)]);
  });

  test("each step's rise is within 1 cm", () => {
    expect(ofKind(site, "step").map((tread) => tread.heightM)).toEqual([expect.closeTo(0.16), expect.closeTo(0.16)]);
  });

  test("levels count from the lowest ground", () => {
    expect(ofKind(site, "step").map((tread) => tread.levelM)).toEqual([expect.closeTo(0.16), expect.closeTo(0.32)]);
  });

  test("the terrace is a clean rectangle of its own size", () => {
    const [{ outline, lengthM, widthM }] = ofKind(site, "terrace");

    expect([outline.length, lengthM, widthM]).toEqual([4, expect.closeTo(3, 1), expect.closeTo(2, 1)]);
  });

  test("the house wall has its length and height", () => {
    expect(ofKind(site, "wall").at(-1)).toMatchObject({
      lengthM: expect.closeTo(6, 1),
      heightM: expect.closeTo(2.2, 1),
    });
  });

  test("only the mound has contours", () => {
    const moundInPlan = toPlan(transformPoint(PLACING, [2, 0, 2]));
    const points = site.contours.lines.flatMap((line) => line.points);

    expect(max(points, (point) => distance2(toPlan(point), moundInPlan))).toBeLessThan(1);
  });
});

test("an L-shaped terrace keeps its six corners and its 12 m²", () => {
  const isOnTerrace = (x, z) => Math.max(Math.abs(x), Math.abs(z)) < 2.01 && (x < 0.01 || z < 0.01);

  const site = measure(groundScan({ sizeM: 6, heightAt: (x, z) => (isOnTerrace(x, z) ? 0.3 : 0), ...NOISY }));

  const [{ outline, areaM2 }] = ofKind(site, "terrace");
  expect([outline.length, areaM2]).toEqual([6, expect.closeTo(12, 0)]);
});

test("the treads of an open stair rise from each other, not from the ground that shows under them", () => {
  const treads = [1, 2, 3].map((index) => panelScan([0, 0.18 * index, -0.3 * index], [1.2, 0, 0], [0, 0, -0.3], NOISY));

  const steps = ofKind(measure(groundScan({ sizeM: 4, ...NOISY }), ...treads), "step");

  expect(steps.map((tread) => tread.heightM)).toEqual(treads.map(() => expect.closeTo(0.18)));
});

test("a ramp of 1 in 8 slopes 7.1°", () => {
  const heightAt = (x, z) => (Math.abs(z) < 0.6 && x > -1 ? (x + 1) / 8 : 0);

  const ramps = ofKind(measure(groundScan({ sizeM: 5, heightAt, ...NOISY })), "ramp");

  expect(ramps.map((ramp) => ramp.slopeDeg)).toEqual([expect.closeTo(7.1, 1)]);
});

test("a ramp that is wider than it is long has its length up the slope, and its rise as its height", () => {
  const ramp = panelScan([-2, 0, 0], [4, 0, 0], [0, 0.3, -1.2], NOISY);
  const isSeen = ([x, , z]) => Math.abs(x) > 2 || z > 0 || z < -1.2;

  const ramps = ofKind(measure(groundScan({ sizeM: 6, isSeen, ...NOISY }), ramp), "ramp");

  expect(ramps).toMatchObject([
    { lengthM: expect.closeTo(1.24, 1), widthM: expect.closeTo(4, 1), heightM: expect.closeTo(0.3, 1) },
  ]);
});

test("a rolling lawn has nothing built on it", () => {
  const heightAt = (x, z) => 0.3 * Math.sin(x) * Math.cos(0.8 * z);

  expect(measure(groundScan({ sizeM: 6, heightAt, ...NOISY })).planes).toEqual([]);
});

test("the side of a low heap is not a ramp", () => {
  const heightAt = cone({ radiusM: 2, heightM: 0.65 });

  expect(measure(groundScan({ sizeM: 5, heightAt, ...NOISY })).planes).toEqual([]);
});
