import { flat } from "../../../../dev/scenes/flat.js";
import { box } from "../../../../dev/scenes/shapes.js";
import { FACE_CLASS } from "../../../../src/geometry/mesh.js";
import { about, roomIn, scanOf, shellOf } from "../../../support/roomScans.js";

const WINDOW = { kind: "window", wall: 0, startM: 1, widthM: 1.2, sillM: 0.9, heightM: 1.1, revealM: 0.15 };
const DOOR = { kind: "door", wall: 0, startM: 2.45, widthM: 0.9, sillM: 0, heightM: 2.05, revealM: 0.07 };

const openingsOf = (openings, options) => roomIn(scanOf(shellOf({ openings }), options)).openings;

test("a window whose glass gives no echo has its size, sill and depth", () => {
  expect(openingsOf([WINDOW])).toMatchObject([
    {
      kind: "window",
      offsetM: about(1),
      widthM: about(1.2),
      heightM: about(1.1),
      sillM: about(0.9),
      depthM: about(0.15),
      inferred: false,
    },
  ]);
});

test("a closed door is found by its shallow recess", () => {
  expect(openingsOf([DOOR])).toMatchObject([
    { kind: "door", widthM: about(0.9), heightM: about(2.05), sillM: 0, depthM: about(0.07) },
  ]);
});

test("a pier of 25 cm keeps a door and a window apart", () => {
  expect(openingsOf([WINDOW, DOOR]).map((opening) => opening.kind)).toEqual(["window", "door"]);
});

test("an open doorway is as deep as the wall is thick", () => {
  const { openings } = roomIn(scanOf(flat().facets), [6.5, 1.4, -1.6]);

  expect(openings.filter((opening) => opening.kind === "door")).toMatchObject([
    { widthM: about(0.8), heightM: about(2.05), depthM: expect.closeTo(0.12, 1) },
  ]);
});

test("a patch that the sensor missed is not a window", () => {
  const isMissed = ([x, y, z]) => z < 0.1 && x > 1 && x < 2.2 && y > 0.9 && y < 2;

  expect(openingsOf([], { isMissed })).toEqual([]);
});

test("a missed patch beside a window does not widen it", () => {
  const isMissed = ([x, y, z]) => z < 0.1 && x > 2.1 && x < 2.9 && y > 1.2 && y < 1.7;

  expect(openingsOf([WINDOW], { isMissed })).toMatchObject([{ widthM: about(1.2) }]);
});

test("a door whose head was not scanned is marked as inferred", () => {
  expect(openingsOf([DOOR], { isMissed: ([, y]) => y > 1.6 })).toMatchObject([{ widthM: about(0.9), inferred: true }]);
});

test("a door whose foot is hidden is marked as inferred, since it may be a tall window", () => {
  const isMissed = ([x, y, z]) => x > 2 && y < 0.6 && z < 0.3;

  expect(openingsOf([DOOR], { isMissed })).toMatchObject([{ kind: "door", inferred: true }]);
});

test("a door that is flush with the wall is taken from the labels", () => {
  const labelAt = ([x, y, z]) => (z < 0.02 && x > 1 && x < 1.9 && y < 2.05 ? FACE_CLASS.door : FACE_CLASS.none);

  expect(openingsOf([], { labelAt })).toMatchObject([
    { kind: "door", widthM: expect.closeTo(0.9, 0.7), depthM: null, inferred: true },
  ]);
});

test("a wide doorway's lintel is no beam, though the scan does not join it to the wall", () => {
  const doorway = { ...DOOR, kind: "doorway", startM: 1.2, widthM: 1.6, revealM: 0.12 };
  const hall = [...box([0, -0.05, -1], [4, 0, -0.12]), ...box([0, 2.5, -1], [4, 2.8, -0.12])];
  const isMissed = ([x, y, z]) => Math.abs(z) < 0.02 && y > 1.7 && Math.abs(x - 2) > 0.8;

  const room = roomIn(scanOf([...shellOf({ openings: [doorway] }), ...hall], { isMissed }));

  expect(room.openings).toMatchObject([{ kind: "door", widthM: about(1.6) }]);
});
