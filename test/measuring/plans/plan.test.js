import { areaOfShape } from "../../../src/geometry/shapes.js";
import { planOfRooms, twoRooms, withCorrectedOpening } from "../../support/plans.js";
import { rectangularRoom } from "../../support/rooms.js";

const doorWidthsOf = (plan) => plan.rooms.map((room) => room.openings[0].widthM);
const wallAreaOf = (rooms) => areaOfShape(planOfRooms(rooms).storeys[0].scannedWalls);
const fixtureAt = (position) => planOfRooms({ Hall: rectangularRoom() }, [{ position }]).rooms[0].fixtures[0];

test("a door that is seen from both sides is one door", () => {
  expect(planOfRooms(twoRooms()).openings).toHaveLength(1);
});

test.each([
  ["in a thick wall", { wallM: 0.5 }],
  ["where the rooms have drifted into each other", { wallM: -0.05 }],
  ["where its two sides are 15 cm out of line", { fromKitchen: { offsetM: 1.75 } }],
])("a door is still one door %s", (_title, differences) => {
  expect(planOfRooms(twoRooms(differences)).openings).toHaveLength(1);
});

test.each([
  ["that face each other across a corridor", { wallM: 1 }],
  ["next to each other in one wall", { fromKitchen: { offsetM: 0.5 } }],
])("two doors %s stay two", (_title, differences) => {
  expect(planOfRooms(twoRooms(differences)).openings.map(({ number }) => number)).toEqual([1, 2]);
});

test("a door's width, corrected on one side, holds on both", () => {
  const { Hall, Kitchen } = twoRooms();

  const plan = planOfRooms({ Hall, Kitchen: withCorrectedOpening(Kitchen, { widthM: 0.85 }) });

  expect(doorWidthsOf(plan)).toEqual([0.85, 0.85]);
});

test("the side of a door that was fully scanned gives its size", () => {
  const plan = planOfRooms(twoRooms({ fromHall: { widthM: 1, inferred: true } }));

  expect(doorWidthsOf(plan)).toEqual([0.9, 0.9]);
});

test("the wall between two rooms fills the gap, but for its door", () => {
  const aroundBothM2 = (8.4 + 0.24) * (3 + 0.24);

  expect(wallAreaOf(twoRooms({ wallM: 0.4 }))).toBeCloseTo(aroundBothM2 - 2 * 12 - 0.9 * 0.4);
});

test("an open side has no wall", () => {
  const closedM2 = wallAreaOf({ Hall: rectangularRoom() });

  expect(wallAreaOf({ Hall: rectangularRoom({ openWalls: [0] }) })).toBeCloseTo(closedM2 - 4 * 0.12);
});

test("a room upstairs lies on a storey of its own", () => {
  const upstairs = { ...rectangularRoom({ heightM: 5.2 }), floorY: 2.8 };

  const { storeys } = planOfRooms({ Attic: upstairs, Hall: rectangularRoom() });

  expect(storeys.map(({ rooms }) => rooms.map(({ name }) => name))).toEqual([["Hall"], ["Attic"]]);
});

test("a socket is measured from the nearer corner of its wall", () => {
  expect(fixtureAt([3.5, 0.3, 0.01])).toMatchObject({
    wallId: "wall-1",
    heightM: 0.3,
    corner: "right",
    fromCornerM: 0.5,
    fromWallM: null,
  });
});

test("a ceiling light also has its distance out from the nearest wall", () => {
  expect(fixtureAt([1.5, 2.5, 1])).toMatchObject({ wallId: "wall-1", fromCornerM: 1.5, fromWallM: 1 });
});
