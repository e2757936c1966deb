import { range } from "d3-array";
import { depthFramesOf } from "../../../dev/scenes/depthFrames.js";
import { box, cylinder } from "../../../dev/scenes/shapes.js";
import { seededRandom } from "../../../dev/seededRandom.js";
import { add, distance, moveAlong, normalize } from "../../../src/geometry/vector3.js";
import { findSnapTargets } from "../../../src/measuring/snapping/findSnapTargets.js";
import { NO_SNAP_TARGETS, snapTo } from "../../../src/measuring/snapping/snapTo.js";
import { finishJob } from "../../../src/utils/jobs.js";

const SEEDS = range(8);
const FLOOR = box([-3, -1, -3], [5, 0, 5]);
const WALL = box([-3, 0, -1], [5, 3, 0]);
const ROOM_CORNER = [...FLOOR, ...WALL, ...box([-1, 0, 0], [0, 3, 5])];
const BOX_CORNER = box([-1, -1, -1], [0, 0, 0]);
const PILLAR_FOOT = [...FLOOR, ...box([-1, 0, -1], [0, 3, 0])];
const ORIGIN = [0, 0, 0];

/** Snaps a point that is seen with 5 mm of depth noise, from a direction that the seed picks. */
async function snapSeen(shape, point, { distanceM = 1, seed = 1 } = {}) {
  const { between } = seededRandom(seed);
  const at = moveAlong(point, normalize([between(0.5, 1), between(0.4, 1), between(0.5, 1)]), distanceM);
  const [frame] = await depthFramesOf(shape, [{ at, towards: point }], { seed, noiseM: 0.005 });
  return snapTo(point, finishJob(findSnapTargets(frame, point)));
}

describe.each([0.4, 1.5, 4])("from %f m", (distanceM) => {
  test.each([
    ["a room's corner", ROOM_CORNER, [0.009, 0, 0.012]],
    ["a box's corner", BOX_CORNER, [-0.009, 0, -0.012]],
    ["a pillar's foot", PILLAR_FOOT, [0.009, 0, 0.012]],
  ])("a point 1.5 cm from %s snaps to within 5 mm of it", async (_, shape, point) => {
    for (const seed of SEEDS) {
      const snapped = await snapSeen(shape, point, { distanceM, seed });

      expect(snapped.snap).toBe("corner");
      expect(distance(snapped.point, ORIGIN)).toBeLessThan(0.005);
    }
  });

  test("a point 3 cm from every seam stays where it is", async () => {
    const point = [0.03, 0, 0.03];
    for (const seed of SEEDS) {
      expect(await snapSeen(ROOM_CORNER, point, { distanceM, seed })).toEqual({ point, snap: null });
    }
  });

  test("a point beside the foot of a wall snaps to the seam", async () => {
    const snapped = await snapSeen(ROOM_CORNER, [2, 0.015, 0], { distanceM });

    expect(snapped.snap).toBe("seam");
    expect(distance(snapped.point, [2, 0, 0])).toBeLessThan(0.005);
  });
});

test("a table top that stops short of a wall makes no seam on it", async () => {
  const shape = [...WALL, ...box([-1, 0.7, 0.08], [1, 0.75, 0.8])];

  expect((await snapSeen(shape, [0, 0.755, 0])).snap).toBeNull();
});

test.each([0.15, 0.3, 0.6])("a round column %f m across has no seams", async (diameterM) => {
  const column = cylinder({ foot: [0, -1, 0], diameterM, heightM: 2 });
  const [frame] = await depthFramesOf(column, [{ at: [0, 0, 1.3], towards: ORIGIN }]);

  expect(finishJob(findSnapTargets(frame, [0, 0, diameterM / 2]))).toEqual(NO_SNAP_TARGETS);
});

test.each([
  ["behind the camera", [1, 1, 1]],
  ["outside the picture", [-9, -1, 7]],
])("a point %s has no targets", async (_, offset) => {
  const at = [1, 1, 1];
  const [frame] = await depthFramesOf(ROOM_CORNER, [{ at, towards: ORIGIN }]);

  expect(finishJob(findSnapTargets(frame, add(at, offset)))).toEqual(NO_SNAP_TARGETS);
});
