import { groundScan, joined, panelScan } from "../../../dev/sheetScans.js";
import { boxContains } from "../../../src/geometry/box.js";
import { boundsOfScan } from "../../../src/geometry/mesh.js";
import { squareBoxOf } from "../../../src/geometry/scans/squareBox.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { finishJob } from "../../../src/utils/jobs.js";

const NOISY = { noiseM: 0.002 };
const wallAndFloor = joined(groundScan({ sizeM: 4, ...NOISY }), panelScan([-2, 0, -2], [4, 0, 0], [0, 2, 0], NOISY));

function boxWhenTurned(transform) {
  const scan = finishJob(transformScan(transform, wallAndFloor));
  return finishJob(squareBoxOf(scan, finishJob(boundsOfScan(scan))));
}

test.each([0, 0.7, 2, -2.9])("the box faces as the wall does when that is turned %d radians", (radians) => {
  expect(boxWhenTurned(turnAndShift(radians, [5, 1, -3])).heading).toBeCloseTo(radians, 1);
});

test("a turned box holds the scan's corner, but not a point 30 cm past its edge", () => {
  const transform = turnAndShift(0.7, [5, 1, -3]);

  const holds = (point) => boxContains(boxWhenTurned(transform), transformPoint(transform, point));

  expect([holds([2, 0, 2]), holds([2.3, 0, 0])]).toEqual([true, false]);
});
