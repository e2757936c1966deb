import { addOpening, placeEdge, setSizes } from "../../../../src/measuring/rooms/corrections/correct.js";
import { openingBetween } from "../../../../src/measuring/rooms/corrections/openings.js";
import { asScanned } from "../../../../src/measuring/rooms/elements.js";
import { rectangularRoom, roomWithSlopedCeiling } from "../../../support/rooms.js";
import { refusalOf } from "./refusalOf.js";

const { closeTo } = expect;
const WINDOW = { wall: 0, offsetM: 2, widthM: 1.2, sillM: 0.9, heightM: 1.2 };
const room = asScanned(rectangularRoom({ doors: [{ offsetM: 0, widthM: 0.9 }], windows: [WINDOW] }));
const windowOf = (corrected) => corrected.openings[1];
const seenAt = (point) => ({ point, eye: [2, 1.4, 2] });

test("a wider window keeps its middle", () => {
  expect(windowOf(setSizes(room, "window-1", { widthM: 1.4 }))).toMatchObject({
    offsetM: closeTo(1.9),
    corrections: ["widthM"],
    scanned: { widthM: 1.2 },
  });
});

test("a wider window keeps a position that was typed earlier", () => {
  const placed = setSizes(room, "window-1", { offsetM: 2.1 });

  expect(windowOf(setSizes(placed, "window-1", { widthM: 1.4 })).offsetM).toBe(2.1);
});

test("a door in a corner widens away from it", () => {
  expect(setSizes(room, "door-1", { widthM: 1 }).openings[0]).toMatchObject({ offsetM: 0, widthM: 1 });
});

test.each([
  [{ offsetM: 3 }, "beyondWall window-1"],
  [{ heightM: 1.7 }, "aboveCeiling window-1"],
  [{ offsetM: 0.8 }, "intoNeighbour door-1"],
  [{ offsetM: 2.8, heightM: 1.6 }, null],
])("a window with %j gives the refusal %s", (sizes, refusal) => {
  expect(refusalOf(() => setSizes(room, "window-1", sizes))).toBe(refusal);
});

test("a door in a gable cannot be moved in under the slope", () => {
  const attic = asScanned(roomWithSlopedCeiling({ doors: [{ wall: 1, offsetM: 2 }] }));

  expect(refusalOf(() => setSizes(attic, "door-1", { offsetM: 1 }))).toBe("aboveCeiling door-1");
});

test("a door that the scan left a little outside its wall can still be corrected", () => {
  const overshot = asScanned(rectangularRoom({ doors: [{ offsetM: -0.01 }] }));

  expect(setSizes(overshot, "door-1", { heightM: 2 }).openings[0].heightM).toBe(2);
});

test.each([
  ["left", [1.9, 1.4, -0.1], { offsetM: closeTo(1.9), widthM: closeTo(1.3) }],
  ["right", [3.1, 1.4, 0], { offsetM: 2, widthM: closeTo(1.1) }],
  ["top", [2.5, 2.2, 0], { sillM: 0.9, heightM: closeTo(1.3) }],
  ["bottom", [2.5, 0.8, 0], { sillM: closeTo(0.8), heightM: closeTo(1.3) }],
])("placing the %s edge leaves the opposite one", (edge, point, sizes) => {
  expect(windowOf(placeEdge(room, "window-1", edge, seenAt(point)))).toMatchObject(sizes);
});

test("an aim that slips through the opening counts where it crossed the wall", () => {
  expect(windowOf(placeEdge(room, "window-1", "right", seenAt([4, 1.4, -2]))).widthM).toBeCloseTo(1);
});

test("an edge cannot be placed beyond the opposite one", () => {
  expect(refusalOf(() => placeEdge(room, "window-1", "left", seenAt([3.5, 1.4, 0])))).toBe("edgesCross");
});

test("a missed window is added to the wall where its corners were placed", () => {
  const between = openingBetween(room, "window", [seenAt([4, 2, 2]), seenAt([4, 1, 1.2])]);

  expect(addOpening(room, { id: "new", ...between }).openings[2]).toMatchObject({
    wallId: "wall-2",
    offsetM: closeTo(1.2),
    widthM: closeTo(0.8),
    sillM: 1,
    heightM: 1,
    scanned: null,
  });
});

test("a missed door stands on the floor", () => {
  const door = openingBetween(room, "door", [seenAt([4, 2.1, 2]), seenAt([4, 0.06, 1.2])]);

  expect(door).toMatchObject({ sillM: 0, heightM: 2.1 });
});
