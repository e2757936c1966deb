import { max } from "d3-array";
import { cone, groundScan, panelScan } from "../../../dev/sheetScans.js";
import { contoursOf } from "../../../src/measuring/terrain/contours.js";
import { finishJob } from "../../../src/utils/jobs.js";

const hill = cone({ radiusM: 2, heightM: 1 });
const contours = (options, unitSystem = "metric") =>
  finishJob(contoursOf(groundScan({ sizeM: 5, edgeM: 0.1, ...options }), unitSystem));

describe("a cone 1 m high and 2 m in radius", () => {
  const { intervalM, lines } = contours({ heightAt: hill });
  const halfWayUp = lines.find((line) => Math.abs(line.levelM - 0.5) < 1e-9);

  test("gets a line every 10 cm", () => {
    expect([intervalM, lines.length]).toEqual([0.1, 9]);
  });

  test("gets a line every 3 inches in an imperial project", () => {
    expect(contours({ heightAt: hill }, "imperial").intervalM).toBeCloseTo(0.0762, 6);
  });

  test("has a circle of 1 m half way up", () => {
    expect(max(halfWayUp.points, ([x, , z]) => Math.abs(Math.hypot(x, z) - 1))).toBeLessThan(0.01);
  });

  test("has closed lines", () => {
    expect(halfWayUp.points.at(-1)).toEqual(halfWayUp.points[0]);
  });

  test("has its labels on their lines", () => {
    const [x, y, z] = halfWayUp.label.position;

    expect([Math.hypot(x, z), y]).toEqual([expect.closeTo(1, 1), expect.closeTo(0.5)]);
  });
});

test("a line across a slope ends at the scan's edge, and does not run along it", () => {
  const points = contours({ heightAt: (x) => 0.2 * x }).lines.flatMap((line) => line.points);

  expect(max(points, ([x, y]) => Math.abs(y - 0.2 * x))).toBeLessThan(0.002);
});

test("lines stop at a large hole", () => {
  const { lines } = contours({ heightAt: hill, isSeen: ([x, , z]) => Math.hypot(x, z) > 1.1 });

  expect(max(lines, (line) => line.levelM)).toBeCloseTo(0.4);
});

test("a level, noisy floor has no lines", () => {
  expect(contours({ noiseM: 0.005 }).lines).toEqual([]);
});

test("a scan with no ground is refused", () => {
  expect(() => finishJob(contoursOf(panelScan([0, 0, 0], [1, 0, 0], [0, 1, 0]), "metric"))).toThrow("terrain.noGround");
});
