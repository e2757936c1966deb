import * as fc from "fast-check";
import { angleBetweenDeg, toRadians } from "../../../../src/geometry/angles.js";
import { fromPlan, rotate2 } from "../../../../src/geometry/vector2.js";
import { soffitEdgesOf } from "../../../../src/measuring/rooms/ceilings.js";
import { deleteElement, placeEdge, setKind, setSizes } from "../../../../src/measuring/rooms/corrections/correct.js";
import { markersMovedBy } from "../../../../src/measuring/rooms/corrections/markers.js";
import { asScanned } from "../../../../src/measuring/rooms/elements.js";
import {
  centreOfOpening,
  directionOfWall,
  floorAreaM2,
  outlineOf,
  wallLengthM,
} from "../../../../src/measuring/rooms/room.js";
import { lShapedRoom, rectangle, rectangularRoom, roomWithOutline, roomWithSoffit } from "../../../support/rooms.js";
import { refusalOf } from "./refusalOf.js";

const near = (values) => values.map((value) => (Array.isArray(value) ? near(value) : expect.closeTo(value, 5)));
const lengthsOf = (room) => room.walls.map(wallLengthM);
const turnDeg = (wall, other) => angleBetweenDeg(...[wall, other].map((each) => fromPlan(directionOfWall(each), 0)));

/** Corners written as "0,0 4,0 4,3". */
const roomThrough = (corners, options) =>
  asScanned(
    roomWithOutline(
      corners.split(" ").map((corner) => corner.split(",").map(Number)),
      options,
    ),
  );

const setLength = (room, number, lengthM) => setSizes(room, `wall-${number}`, { lengthM });
const room = asScanned(rectangularRoom());

test("a longer wall slides the next wall along", () => {
  expect(outlineOf(setLength(room, 1, 4.1))).toEqual(near(rectangle([0, 0], 4.1, 3)));
});

test("a corrected wall keeps its scanned length", () => {
  expect(setLength(room, 1, 4.1).walls[0]).toMatchObject({ corrections: ["lengthM"], scanned: { lengthM: 4 } });
});

test("87° stays 87°", () => {
  const skewed = roomThrough(`0,0 4,0 ${4 - 3 / Math.tan(toRadians(87))},3 0,3`);

  const { walls } = setLength(skewed, 1, 4.2);

  expect(180 - turnDeg(walls[0], walls[1])).toBeCloseTo(87, 6);
});

test("a length that was corrected earlier holds, and a free wall gives way", () => {
  const held = setLength(asScanned(lShapedRoom()), 3, 3);

  expect(lengthsOf(setLength(held, 1, 6.2))).toEqual(near([6.2, 3, 3, 2, 3.2, 5]));
});

test("a length that cannot agree with an earlier one is refused, with that wall named", () => {
  expect(refusalOf(() => setLength(setLength(room, 1, 4), 3, 4.2))).toBe("conflict wall-1");
});

test("all four walls can be taped, although tape and scan differ by some millimetres", () => {
  const scanned = roomThrough("0,0 4.006,0.003 3.998,3.004 -0.002,2.995");
  const taped = [4.01, 2.99, 4.005, 3];

  const corrected = taped.reduce((soFar, lengthM, index) => setLength(soFar, index + 1, lengthM), scanned);

  expect(lengthsOf(corrected)).toEqual(near(taped));
});

test("in any order and at any heading, each taped length ends up as typed", () => {
  const tapings = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 1 });
  const errorsMm = fc.array(fc.integer({ min: -6, max: 6 }), { minLength: 12, maxLength: 12 });
  const trueRoom = lShapedRoom();

  fc.assert(
    fc.property(tapings, errorsMm, fc.integer({ min: 0, max: 359 }), (order, errors, headingDeg) => {
      const corners = outlineOf(trueRoom).map(([x, z], index) =>
        rotate2([x + errors[2 * index] / 1000, z + errors[2 * index + 1] / 1000], toRadians(headingDeg)),
      );
      const tape = (soFar, index) => setLength(soFar, index + 1, lengthsOf(trueRoom)[index]);
      const corrected = order.reduce(tape, asScanned(roomWithOutline(corners)));
      for (const index of order) expect(lengthsOf(corrected)[index]).toBeCloseTo(lengthsOf(trueRoom)[index], 5);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("a wall that runs on as an open side takes its length from that side", () => {
  const halfOpen = roomThrough("0,0 2,0 4,0 4,3 0,3", { openWalls: [1] });

  expect(lengthsOf(setLength(halfOpen, 1, 2.5))).toEqual(near([2.5, 1.5, 3, 4, 3]));
});

test("a length that would swallow another wall is refused", () => {
  expect(refusalOf(() => setLength(asScanned(lShapedRoom()), 1, 2.9))).toBe("vanishes wall-3");
});

test("a window in the opposite wall stays where it was seen", () => {
  const corrected = setLength(asScanned(rectangularRoom({ windows: [{ offsetM: 0.6, widthM: 1.2 }] })), 1, 4.3);

  expect(centreOfOpening(corrected, corrected.openings[0])).toEqual(near([2.8, 3]));
});

test("a wall too short for its door is refused, with the door named", () => {
  const withDoor = asScanned(rectangularRoom({ doors: [{ offsetM: 3, widthM: 0.9 }] }));

  expect(refusalOf(() => setLength(withDoor, 1, 3.8))).toBe("beyondWall door-1");
});

test("a soffit along a wall grows with it", () => {
  const [edge] = soffitEdgesOf(setLength(asScanned(roomWithSoffit()), 1, 4.2));

  expect(edge.lengthM).toBeCloseTo(4.2, 3);
});

test("a socket follows the wall that it sits on, and no other", () => {
  const markers = [
    { id: "on the moved wall", position: [4, 0.3, 1] },
    { id: "on the longer wall", position: [2, 0.3, 0] },
  ];

  expect(markersMovedBy({ ...room, markers }, setLength(room, 1, 4.2))).toEqual([
    { id: "on the moved wall", position: near([4.2, 0.3, 1]) },
  ]);
});

test("placing a wall's left end moves the wall on the left", () => {
  const corrected = placeEdge(room, "wall-1", "left", { point: [-0.2, 1, 0] });

  expect(outlineOf(corrected)).toEqual(near(rectangle([-0.2, 0], 4.2, 3)));
});

test("placing a wall's face moves the whole wall, which is then no longer inferred", () => {
  const corrected = placeEdge(asScanned(rectangularRoom({ inferredWalls: [0] })), "wall-1", "face", {
    point: [1, 2.3, -0.6],
  });

  expect(outlineOf(corrected)).toEqual(near(rectangle([0, -0.6], 4, 3.6)));
  expect(corrected.walls[0].inferred).toBe(false);
});

test.each([
  ["a cut corner", "0,0 3,0 4,1 4,3 0,3", 2],
  ["the front of a wardrobe in a corner", "0,0 3,0 3,0.6 4,0.6 4,3 0,3", 3],
  ["the side of a wardrobe in a corner", "0,0 3,0 3,0.6 4,0.6 4,3 0,3", 2],
  ["the front of a wardrobe along a wall", "0,0 1.5,0 1.5,0.6 2.5,0.6 2.5,0 4,0 4,3 0,3", 3],
  ["the back of a niche", "0,0 1.5,0 1.5,-0.3 2.5,-0.3 2.5,0 4,0 4,3 0,3", 3],
])("deleting %s leaves the plain room", (_, corners, number) => {
  const corrected = deleteElement(roomThrough(corners), `wall-${number}`);

  expect(corrected.walls).toHaveLength(4);
  expect(floorAreaM2(corrected)).toBeCloseTo(12);
});

test("the doors on both sides of a deleted wardrobe stay in their places", () => {
  const doors = [0, 4].map((wall) => ({ wall, offsetM: 0.3, widthM: 0.8 }));
  const corrected = deleteElement(roomThrough("0,0 1.5,0 1.5,0.6 2.5,0.6 2.5,0 4,0 4,3 0,3", { doors }), "wall-3");

  expect(corrected.openings.map((door) => centreOfOpening(corrected, door)[0])).toEqual(near([0.7, 3.2]));
});

test("a soffit runs on over the place of a deleted wardrobe", () => {
  const withWardrobe = roomThrough("0,0 3,0 3,0.4 4,0.4 4,3 0,3");
  const ring = outlineOf(roomThrough("0,0 3,0 3,0.4 4,0.4 4,0.6 0,0.6"));
  const ceilings = [...withWardrobe.ceilings, { ...roomWithSoffit().ceilings[1], ring }];

  const [edge] = soffitEdgesOf(deleteElement(asScanned({ ...withWardrobe, ceilings }), "wall-3"));

  expect(edge.lengthM).toBeCloseTo(4);
});

test("a wall that the room cannot close without is not deleted", () => {
  expect(refusalOf(() => deleteElement(room, "wall-1"))).toBe("wallNeeded");
});

test("a wall can be made an open side", () => {
  expect(setKind(room, "wall-2", "openSide").walls[1].open).toBe(true);
});

test("a wall with a door in it cannot be made an open side", () => {
  expect(refusalOf(() => setKind(asScanned(rectangularRoom({ doors: [{}] })), "wall-1", "openSide"))).toBe(
    "holdsOpening door-1",
  );
});
