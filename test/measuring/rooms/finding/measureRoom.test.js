import * as fc from "fast-check";
import { flat } from "../../../../dev/scenes/flat.js";
import { box } from "../../../../dev/scenes/shapes.js";
import { transformScan } from "../../../../src/geometry/scans/transformScan.js";
import { transformPoint, turnAndShift } from "../../../../src/geometry/transform.js";
import { fromPlan } from "../../../../src/geometry/vector2.js";
import { sizesOfCeiling, soffitEdgesOf } from "../../../../src/measuring/rooms/ceilings.js";
import { measureRoomWithin } from "../../../../src/measuring/rooms/finding/measureRoom.js";
import { floorAreaM2, wallLengthM } from "../../../../src/measuring/rooms/room.js";
import { finishJob } from "../../../../src/utils/jobs.js";
import { about, roomIn, scanOf, shellOf, STANDPOINT } from "../../../support/roomScans.js";

function sizesOf(room) {
  const sizesM = [
    room.walls.map(wallLengthM),
    room.openings.flatMap(({ widthM, heightM, sillM }) => [widthM, heightM, sillM]),
    room.ceilings.map((ceiling) => sizesOfCeiling(room, ceiling).minHeightM),
  ];
  return sizesM.flatMap((group) => group.sort((a, b) => a - b));
}

describe("a room with a doorway, a window, a soffit and a slope", () => {
  const scan = scanOf(flat().facets, { isMissed: ([x]) => x > 6 });
  const sameSizes = sizesOf(roomIn(scan)).map(about);
  const between = (least, most) => fc.integer({ min: 1000 * least, max: 1000 * most }).map((value) => value / 1000);

  test("has a step at the soffit, and none where the slope meets the level ceiling", () => {
    expect(soffitEdgesOf(roomIn(scan)).map((edge) => edge.stepM)).toEqual([about(0.3)]);
  });

  test("keeps its sizes when the scan is turned and moved", () => {
    const shifts = fc.tuple(between(-50, 50), between(-3, 3), between(-50, 50));
    const property = fc.property(between(0, 6.283), shifts, (radians, shift) => {
      const move = turnAndShift(radians, shift);

      expect(sizesOf(roomIn(finishJob(transformScan(move, scan)), transformPoint(move, STANDPOINT)))).toEqual(
        sameSizes,
      );
    });
    fc.assert(property, { seed: 3, numRuns: 10, unbiased: true });
  });

  test("keeps its sizes wherever in it the phone was", () => {
    const property = fc.property(fc.tuple(between(0.2, 4.8), between(0.8, 1.8), between(0.2, 3.8)), (standpoint) => {
      expect(sizesOf(roomIn(scan, standpoint))).toEqual(sameSizes);
    });
    fc.assert(property, { seed: 4, numRuns: 8, unbiased: true });
  });
});

describe("a faulty scan", () => {
  const measuring = (isMissed) => () => roomIn(scanOf(shellOf(), { isMissed }));

  test("is refused when it is empty", () => {
    expect(() => roomIn(scanOf([]))).toThrow("roomFinding.nothingScanned");
  });

  test("is refused when it shows a floor alone", () => {
    expect(measuring(([, y]) => y > 0.02)).toThrow("roomFinding.noWalls");
  });

  test("is refused when it shows no floor", () => {
    expect(measuring(([, y]) => y < 0.5)).toThrow("roomFinding.noFloor");
  });

  test("is refused when a table is the lowest thing that it shows", () => {
    const scan = scanOf([...shellOf(), ...box([1, 0, 1], [3, 0.75, 2])], { isMissed: ([, y]) => y < 0.3 });

    expect(() => roomIn(scan)).toThrow("roomFinding.noFloor");
  });

  test("is refused when it shows one wall of four", () => {
    expect(measuring(([, y, z]) => y > 0.02 && z > 0.02)).toThrow("roomFinding.noOutline");
  });

  test.each([NaN, Infinity, 1e9])("is measured although some vertices are at %d", (value) => {
    const scan = scanOf(shellOf());
    for (let index = 0; index < scan.positions.length; index += 100) scan.positions[index] = value;

    expect(floorAreaM2(roomIn(scan))).toBeCloseTo(12, 1);
  });
});

describe("tapped corners", () => {
  const roomWithin = (scan, corners) =>
    finishJob(
      measureRoomWithin(
        scan,
        corners.map((corner) => fromPlan(corner, 0)),
        STANDPOINT,
      ),
    );
  const [first, second, third, fourth] = [
    [0.04, 0.05],
    [0.03, 2.96],
    [4, 3],
    [3.95, 0.02],
  ];

  test("settle on the scanned walls", () => {
    expect(floorAreaM2(roomWithin(scanOf(shellOf()), [first, second, third, fourth]))).toBeCloseTo(12, 1);
  });

  test("give inferred walls where nothing was scanned", () => {
    const noWalls = scanOf(shellOf(), { isMissed: ([, y]) => y > 0.02 && y < 2.48 });

    expect(roomWithin(noWalls, [first, second, third, fourth]).walls.filter((wall) => wall.inferred)).toHaveLength(4);
  });

  test("are refused when nothing shows how high the room is", () => {
    const floorAlone = scanOf(shellOf(), { isMissed: ([, y]) => y > 0.02 });

    expect(() => roomWithin(floorAlone, [first, second, third])).toThrow("roomFinding.noHeight");
  });

  test("are refused when their outline crosses itself", () => {
    expect(() => roomWithin(scanOf([]), [first, third, second, fourth])).toThrow("roomFinding.badCorners");
  });

  test("count once where the same corner was tapped twice", () => {
    expect(roomWithin(scanOf(shellOf()), [first, second, second, third, fourth, first]).walls).toHaveLength(4);
  });
});
