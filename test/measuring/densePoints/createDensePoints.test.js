import { deviation, max, mean, range } from "d3-array";
import { depthFramesOf } from "../../../dev/scenes/depthFrames.js";
import { box, transformShape } from "../../../dev/scenes/shapes.js";
import { translation } from "../../../src/geometry/transform.js";
import { length, pointAt } from "../../../src/geometry/vector3.js";
import { createDensePoints } from "../../../src/measuring/densePoints/createDensePoints.js";
import { finishJob } from "../../../src/utils/jobs.js";

const BOARD = box([-0.25, -0.25, -0.02], [0.25, 0.25, 0]);
const posesAt = (z) => range(8).map((index) => ({ at: [index / 50, 0, z], towards: [0, 0, 0] }));
const listOf = (triples) => range(triples.length / 3).map((index) => pointAt(triples, index));

async function gather(poses, options) {
  const densePoints = createDensePoints(options);
  for (const frame of await depthFramesOf(BOARD, poses, { noiseM: 0.005 })) finishJob(densePoints.addFrame(frame));
  const { positions, normals } = finishJob(densePoints.readPoints());
  const { count, limit } = densePoints.size();
  return { points: listOf(positions), normals: listOf(normals), isFull: count === limit };
}

test("a 50 × 50 cm board becomes one layer of about 2,500 points", async () => {
  const { points } = await gather(posesAt(1));

  expect(points.length / 2500).toBeGreaterThan(0.95);
  expect(points.length / 2500).toBeLessThan(1.15);
});

test("eight frames more than halve the depth noise", async () => {
  const { points } = await gather(posesAt(1));

  expect(deviation(points, ([, , z]) => z)).toBeLessThan(0.0025);
});

test("the two faces of a 20 mm board stay apart", async () => {
  const { points, normals } = await gather([...posesAt(1), ...posesAt(-1)]);
  const faceAt = (sign) => mean(points.filter((_, index) => sign * normals[index][2] > 0).map(([, , z]) => z));

  expect(faceAt(1) - faceAt(-1)).toBeCloseTo(0.02, 3);
});

test("few are left of the 500 points of a ghost that was seen once, from afar", async () => {
  const densePoints = createDensePoints();
  const ghost = transformShape(translation([0, 0, 0.05]), BOARD);
  const ghostFrames = await depthFramesOf(ghost, [{ at: [0, 0, 3], towards: [0, 0, 0] }]);
  for (const frame of [...ghostFrames, ...(await depthFramesOf(BOARD, posesAt(1)))])
    finishJob(densePoints.addFrame(frame));

  const ghostPoints = listOf(finishJob(densePoints.readPoints()).positions).filter(([, , z]) => z > 0.025);
  expect(ghostPoints.length).toBeLessThan(25);
});

test("only what lies within the radius is kept", async () => {
  const { points } = await gather(posesAt(1), { centre: [0, 0, 0], radiusM: 0.1 });

  expect(max(points, length)).toBeCloseTo(0.1, 2);
});

test("a scan with room to spare is not full", async () => {
  expect((await gather(posesAt(1))).isFull).toBe(false);
});

test("at its limit a scan stops growing, and says so", async () => {
  const { points, isFull } = await gather(posesAt(1), { mostCells: 1000 });

  expect(isFull).toBe(true);
  expect(points.length).toBeGreaterThan(0);
  expect(points.length).toBeLessThanOrEqual(1000);
});
