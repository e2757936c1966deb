import { range } from "d3-array";
import { flat } from "../../../../dev/scenes/flat.js";
import { wall } from "../../../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../../../dev/scenes/sampling.js";
import { box, rectangle, transformShape } from "../../../../dev/scenes/shapes.js";
import { toDegrees } from "../../../../src/geometry/angles.js";
import { translation } from "../../../../src/geometry/transform.js";
import { dot2 } from "../../../../src/geometry/vector2.js";
import { directionOfWall, floorAreaM2, wallLengthM } from "../../../../src/measuring/rooms/room.js";
import { about, roomIn, scanOf, shellOf } from "../../../support/roomScans.js";

const lengthsOf = (walls) => walls.map(wallLengthM).sort((a, b) => a - b);
const FOUR_BY_THREE = [3, 3, 4, 4].map(about);

test("a 4 × 3 m room has its four walls", () => {
  expect(lengthsOf(roomIn(scanOf(shellOf())).walls)).toEqual(FOUR_BY_THREE);
});

test("a mesh with two triangles to a wall is measured too", () => {
  expect(lengthsOf(roomIn(meshOfShape(shellOf())).walls)).toEqual(FOUR_BY_THREE);
});

test("a corner of 87° stays 87°", () => {
  const { walls } = roomIn(
    scanOf(
      shellOf({
        outline: [
          [0, 0],
          [4, 0],
          [4, 3],
          [0.157, 3],
        ],
      }),
    ),
  );

  const turnsDeg = walls.map((side, index) =>
    toDegrees(Math.acos(dot2(directionOfWall(side), directionOfWall(walls.at(index - 1))))),
  );
  expect(180 - Math.max(...turnsDeg)).toBeCloseTo(87, 1);
});

test("a U-shaped room is found whole from inside one wing", () => {
  const outline = [
    [0, 0],
    [2, 0],
    [2, 2],
    [3.5, 2],
    [3.5, 0],
    [5, 0],
    [5, 4],
    [0, 4],
  ];

  expect(floorAreaM2(roomIn(scanOf(shellOf({ outline }))))).toBeCloseTo(17, 1);
});

test("a wardrobe that hides a corner is not a wall", () => {
  const wardrobe = box([2.5, 0, 2.4], [4, 2.1, 3]);
  const isMissed = ([x, y, z]) => x > 2.52 && z > 2.42 && y < 2.2;

  expect(lengthsOf(roomIn(scanOf([...shellOf(), ...wardrobe], { isMissed })).walls)).toEqual(FOUR_BY_THREE);
});

test("with no ceiling scanned, a wardrobe is told by the wall above it", () => {
  const wardrobe = box([2.8, 0, 2.4], [4, 2, 3]);
  const isMissed = ([x, y, z]) => y > 2.3 || (x > 2.82 && z > 2.42 && y < 2.05);

  expect(lengthsOf(roomIn(scanOf([...shellOf(), ...wardrobe], { isMissed })).walls)).toEqual(FOUR_BY_THREE);
});

test("two walls that run into a corner where nothing was scanned are inferred", () => {
  const room = roomIn(scanOf(shellOf(), { isMissed: ([x, , z]) => x + z > 5.8 }));

  expect(lengthsOf(room.walls.filter((side) => side.inferred))).toEqual([about(3), about(4)]);
});

test("a curtain from floor to ceiling is not a wall", () => {
  const foldAt = (x) => [x, 0.2 + 0.025 * Math.sin(25 * x)];
  const curtain = range(1, 3, 0.04).flatMap((x) =>
    wall({ left: foldAt(x), right: foldAt(x + 0.04), heightM: 2.5, openings: [] }),
  );
  const isMissed = ([x, , z]) => x > 1 && x < 3 && z < 0.16;

  expect(lengthsOf(roomIn(scanOf([...shellOf(), ...curtain], { isMissed })).walls)).toEqual(FOUR_BY_THREE);
});

test("a chimney breast is three walls", () => {
  const outline = [
    [0, 0],
    [1, 0],
    [1, 0.35],
    [2.2, 0.35],
    [2.2, 0],
    [4, 0],
    [4, 3],
    [0, 3],
  ];

  expect(lengthsOf(roomIn(scanOf(shellOf({ outline }))).walls)).toEqual([0.35, 0.35, 1, 1.2, 1.8, 3, 3, 4].map(about));
});

test("an unscanned wall is inferred from where the floor ends", () => {
  const room = roomIn(scanOf(shellOf(), { isMissed: ([x]) => x > 3.99 }));

  expect(lengthsOf(room.walls.filter((side) => side.inferred))).toEqual([about(3)]);
  expect(floorAreaM2(room)).toBeCloseTo(12, 0.5);
});

test("a 2 m gap in the wall to the next room is closed by an open side", () => {
  const stubs = [...box([0, 0, 3], [1, 2.5, 3.12]), ...box([3, 0, 3], [4, 2.5, 3.12])];
  const isMissed = ([x, , z]) => z > 3.01 && z < 3.11 && Math.abs(x - 2) > 1.01;

  const room = roomIn(scanOf([...shellOf({ outline: rectangle([0, 0], [4, 6]) }), ...stubs], { isMissed }));

  expect(lengthsOf(room.walls.filter((side) => side.open))).toEqual([expect.closeTo(2, 1)]);
  expect(floorAreaM2(room)).toBeCloseTo(12, 1);
});

test("each room of a flat is found apart from its neighbours", () => {
  const scan = scanOf(flat().facets);

  const areasM2 = [
    [2.5, 1.4, 2],
    [6.5, 1.4, 2],
    [6.5, 1.4, -1.6],
  ].map((standpoint) => floorAreaM2(roomIn(scan, standpoint)));

  expect(areasM2).toEqual([20, 13.75, 10.5].map((areaM2) => expect.closeTo(areaM2, 1)));
});

test("a doorway parts two rooms even if the phone was never raised", () => {
  const scan = scanOf(flat().facets, { isMissed: ([, y]) => y > 1.5 });

  expect(floorAreaM2(roomIn(scan, [6.5, 1.4, 2]))).toBeCloseTo(13.75, 1);
});

test("a larger storey above does not make furniture of the walls", () => {
  const upstairs = transformShape(translation([0, 2.8, 0]), shellOf({ outline: rectangle([-0.5, -0.5], [4.5, 3.5]) }));

  const room = roomIn(scanOf([...shellOf(), ...upstairs]));

  expect(lengthsOf(room.walls)).toEqual(FOUR_BY_THREE);
  expect(room.ceilings).toHaveLength(1);
});

test("a shallow alcove is part of the room, not a door", () => {
  const outline = [
    [0, 0],
    [1, 0],
    [1, -0.4],
    [2, -0.4],
    [2, 0],
    [4, 0],
    [4, 3],
    [0, 3],
  ];

  expect(floorAreaM2(roomIn(scanOf(shellOf({ outline }))))).toBeCloseTo(12.4, 1);
});

test("a corridor ends at the wall, not at the door that nearly fills it", () => {
  const door = { kind: "door", wall: 1, startM: 0.1, widthM: 0.9, sillM: 0, heightM: 2.05, revealM: 0.1 };
  const corridor = shellOf({ outline: rectangle([0, 0], [4, 1.1]), openings: [door] });

  expect(lengthsOf(roomIn(scanOf(corridor), [1, 1.4, 0.5]).walls)).toEqual([1.1, 1.1, 4, 4].map(about));
});

describe("when the phone was never raised,", () => {
  const isMissed = ([, y]) => y > 1.8;

  test("an open door does not make its wall slant", () => {
    const leaf = wall({ left: [0.05, 0.25], right: [0.95, 0.06], heightM: 2, openings: [] });
    const isHidden = (point) => isMissed(point) || (point[0] < 1 && point[2] < 0.03);
    const shape = [...shellOf({ outline: rectangle([0, 0], [2.2, 2]) }), ...leaf];

    expect(lengthsOf(roomIn(scanOf(shape, { isMissed: isHidden })).walls)).toEqual([2, 2, 2.2, 2.2].map(about));
  });

  test("a window's reveals do not cut a corridor in two", () => {
    const window = { kind: "window", wall: 0, startM: 2, widthM: 1, sillM: 0.6, heightM: 1.4, revealM: 0.25 };
    const corridor = shellOf({ outline: rectangle([0, 0], [5, 1.1]), openings: [window] });

    expect(floorAreaM2(roomIn(scanOf(corridor, { isMissed }), [1, 1.4, 0.5]))).toBeCloseTo(5.5, 1);
  });

  test("a tall chest in a corner is told by the wall that runs on behind it", () => {
    const chest = box([0, 0, 0], [2, 1.4, 0.5]);

    expect(lengthsOf(roomIn(scanOf([...shellOf(), ...chest], { isMissed })).walls)).toEqual(FOUR_BY_THREE);
  });
});

test("a blind in a window is not a wall, though the wall over and under it is hidden", () => {
  const window = { kind: "window", wall: 0, startM: 1.4, widthM: 1.2, sillM: 0.9, heightM: 1.5, revealM: 0.25 };
  const blind = box([1.4, 0.9, -0.25], [2.6, 2.4, -0.24]);
  const isMissed = ([x, , z]) => Math.abs(x - 2) < 0.59 && Math.abs(z) < 0.02;

  const room = roomIn(scanOf([...shellOf({ openings: [window] }), ...blind], { isMissed }));

  expect(lengthsOf(room.walls)).toEqual(FOUR_BY_THREE);
});
