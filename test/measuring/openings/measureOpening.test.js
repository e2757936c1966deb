import { cross, pairs } from "d3-array";
import { pointsOfWalk } from "../../../dev/scenes/depthFrames.js";
import { table } from "../../../dev/scenes/furniture.js";
import { room, ROOM } from "../../../dev/scenes/room.js";
import { emptyRoom, wall } from "../../../dev/scenes/roomShapes.js";
import { meshOfShape, pointsOfShape } from "../../../dev/scenes/sampling.js";
import { areaVectorOf, box, facing, rectangle, transformShape } from "../../../dev/scenes/shapes.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { distance, UP } from "../../../src/geometry/vector3.js";
import { measureOpening } from "../../../src/measuring/openings/measureOpening.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { withinMm } from "../../support/withinMm.js";

const WINDOW = { kind: "window", startM: 0.5, widthM: 1.1, sillM: 0.85, heightM: 1.2, revealM: 0.18 };
const DOORWAY = { kind: "doorway", startM: 0.6, widthM: 0.8, sillM: 0, heightM: 2.05, revealM: 0.14 };
const STANDPOINT = [1, 1.4, 1.5];
const PLACING = turnAndShift(0.7, [3, -1.3, -2]);

const levelAt = (heightM) => [
  facing(
    UP,
    rectangle([0, 0], [3, 0.6]).map((corner) => fromPlan(corner, heightM)),
  ),
];
const FLOOR = levelAt(0);
const FLOOR_BEYOND = transformShape(turnAndShift(0, [0, 0, -0.6]), FLOOR);
const wallWith = (...openings) => wall({ left: [0, 0], right: [3, 0], heightM: 2.4, openings });

function measure(shape, standpoint = STANDPOINT) {
  const mesh = meshOfShape(transformShape(PLACING, shape), { edgeM: 0.035, noiseM: 0.002 });
  return finishJob(measureOpening(mesh, transformPoint(PLACING, standpoint)));
}

function sizesOf({ widthM, heightM, sillM, revealM }) {
  return {
    widthM: withinMm(3, widthM),
    heightM: withinMm(3, heightM),
    sillM: withinMm(3, sillM),
    revealM: withinMm(8, revealM),
  };
}

test.each([
  ["window", [2.4, 1.4, 1.3]],
  ["door", [1.4, 1.4, 2]],
])("a walk in front of a %s gives its sizes", async (kind, standpoint) => {
  const { facets, walks } = room();
  const points = await pointsOfWalk(facets, walks[kind]);

  expect(finishJob(measureOpening(points, standpoint))).toMatchObject({ kind, ...sizesOf(ROOM[kind]) });
});

test("an open doorway's reveal runs to the wall's far face", () => {
  expect(measure([...FLOOR, ...wallWith(DOORWAY)])).toMatchObject({ kind: "door", ...sizesOf(DOORWAY) });
});

test("a leaf that stands open does not deepen the reveal", () => {
  const leaf = box([0.56, 0, -0.7], [0.6, 2.05, -0.14]);

  expect(measure([...FLOOR, ...wallWith(DOORWAY), ...leaf]).revealM).toEqual(withinMm(8, 0.14));
});

test("a door in a corner is measured from the side wall", () => {
  const sideWall = wall({ left: [0, 1], right: [0, 0], heightM: 2.4, openings: [] });

  expect(measure([...FLOOR, ...sideWall, ...wallWith({ ...DOORWAY, startM: 0.001 })], [0.5, 1.4, 1.2])).toMatchObject(
    sizesOf(DOORWAY),
  );
});

test("a radiator under a window changes nothing", () => {
  const radiator = box([0.6, 0.12, 0.02], [1.5, 0.72, 0.12]);

  expect(measure([...FLOOR, ...wallWith(WINDOW), ...radiator])).toMatchObject(sizesOf(WINDOW));
});

test("the corners lie in the wall's face, anticlockwise from the bottom left", () => {
  const { corners } = measure([...FLOOR, ...wallWith(WINDOW)]);

  rectangle([0.5, 0.85], [1.6, 2.05]).forEach(([x, y], index) => {
    expect(distance(corners[index], transformPoint(PLACING, [x, y, 0]))).toBeLessThan(0.005);
  });
});

test("of two windows, the one that the user faces is measured", () => {
  const shape = [...FLOOR, ...wallWith(WINDOW, { ...WINDOW, startM: 1.75, widthM: 0.7 })];

  expect(measure(shape, [2.1, 1.4, 1.5]).widthM).toEqual(withinMm(3, 0.7));
});

test("a window between two wardrobes is measured, not the alcove", () => {
  const wardrobes = [...box([-0.4, 0, 0], [0.3, 2.2, 0.55]), ...box([1.8, 0, 0], [2.5, 2.2, 0.55])];

  expect(measure([...FLOOR, ...wallWith(WINDOW), ...wardrobes])).toMatchObject(sizesOf(WINDOW));
});

test("without the floor there is no sill height", () => {
  expect(measure(wallWith(WINDOW))).toMatchObject({ ...sizesOf(WINDOW), kind: "window", sillM: null });
});

test("a desk under a window is not the floor", () => {
  expect(measure([...levelAt(0.72), ...wallWith(WINDOW)]).sillM).toBeNull();
});

test("a doorway whose head was not scanned has a width but no height", () => {
  const piers = [...box([0, 0, -0.14], [0.6, 1.3, 0]), ...box([1.4, 0, -0.14], [2, 1.3, 0])];

  expect(measure([...FLOOR, ...FLOOR_BEYOND, ...piers])).toMatchObject({ widthM: withinMm(3, 0.8), heightM: null });
});

test("a doorway whose two sides were seen to different depths has no reveal", () => {
  const piers = [...box([0, 0, -0.1], [0.6, 2, 0]), ...box([1.4, 0, -0.25], [2, 2, 0])];
  const seenFaces = piers.filter(({ corners }) => areaVectorOf(corners)[2] >= 0);

  expect(measure([...FLOOR, ...FLOOR_BEYOND, ...seenFaces]).revealM).toBeNull();
});

test("a bare wall is refused", () => {
  expect(() => measure([...FLOOR, ...wallWith()])).toThrow("elementFinding.noOpening");
});

test("the gaps between furniture and walls are not doors", () => {
  const bareRoom = emptyRoom({ outline: rectangle([0, 0], [4, 3]), heightM: 2.5, openings: [] });
  const furniture = [...table(ROOM.table), ...box(ROOM.wardrobe.min, ROOM.wardrobe.max)];
  const mesh = meshOfShape([...bareRoom, ...furniture], { edgeM: 0.06 });

  expect(() => finishJob(measureOpening(mesh, [2, 1.4, 0.4]))).toThrow("elementFinding.noOpening");
});

test("a patch that the sensor missed is not a window", () => {
  const holedWall = wallWith(WINDOW).filter(({ corners }) => corners.every(([, , z]) => z === 0));
  const points = pointsOfShape([...FLOOR, ...holedWall], { spacingM: 0.012, noiseM: 0.004 });

  expect(() => finishJob(measureOpening(points, STANDPOINT))).toThrow("elementFinding.noOpening");
});

test("an empty floor is refused", () => {
  expect(() => measure(FLOOR)).toThrow("elementFinding.noWall");
});

test("a half-scanned doorway is refused, though a whole one shows through it", () => {
  const doorBeyond = transformShape(turnAndShift(0, [0, 0, -1.2]), [...FLOOR, ...wallWith(DOORWAY)]);
  const leftPier = box([0, 0, -0.14], [0.6, 2, 0]);

  expect(() => measure([...FLOOR, ...leftPier, ...doorBeyond])).toThrow("elementFinding.noOpening");
});

test("rounded edges do not shorten the reveal of a doorway that was seen from one side", () => {
  const leftSide = [
    [0, 0],
    [0.57, 0],
    [0.6, -0.03],
    [0.6, -0.17],
  ];
  const rightSide = leftSide.map(([x, z]) => [2 - x, z]).reverse();
  const piers = [leftSide, rightSide].flatMap((side) =>
    pairs(side).flatMap(([left, right]) => wall({ left, right, heightM: 2, openings: [] })),
  );

  expect(measure([...FLOOR, ...FLOOR_BEYOND, ...piers]).revealM).toEqual(withinMm(15, 0.2));
});

test("dense points reach the far edge of an open doorway, so nothing is added to its reveal", async () => {
  const poses = cross([0.2, 1.8], [0.3, 1.8], (x, y) => ({ at: [x, 1.3, 1.2], towards: [1, y, 0] }));
  const points = await pointsOfWalk([...FLOOR, ...wallWith(DOORWAY)], poses);

  expect(finishJob(measureOpening(points, STANDPOINT)).revealM).toEqual(withinMm(10, DOORWAY.revealM));
});
