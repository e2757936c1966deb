import { ceilingAreaM2, skirtingLengthM, wallAreaM2 } from "../../../src/measuring/materials/roomSurfaces.js";
import { rectangularRoom, roomWithSlopedCeiling } from "../../support/rooms.js";

test.each([
  ["stops at a door", { doors: [{ widthM: 0.9 }] }, 13.1],
  ["runs on under a window", { windows: [{}] }, 14],
  ["stops at a window that reaches the floor", { windows: [{ widthM: 1.2, sillM: 0.02 }] }, 12.8],
  ["does not cross an open side", { openWalls: [1] }, 11],
  ["is not taken off twice where two doors overlap", { doors: [{ offsetM: 0.5 }, { offsetM: 1 }] }, 12.6],
])("skirting around 4 × 3 m %s", (_title, features, lengthM) => {
  expect(skirtingLengthM(rectangularRoom(features))).toBeCloseTo(lengthM);
});

test("the walls to paint are less their doors and windows", () => {
  const room = rectangularRoom({ doors: [{ widthM: 1, heightM: 2 }], windows: [{ widthM: 1, heightM: 1 }] });

  expect(wallAreaM2(room)).toBeCloseTo(14 * 2.5 - 3);
});

test("a sloped ceiling is painted along its slope", () => {
  const attic = roomWithSlopedCeiling({ widthM: 4, depthM: 3, heightM: 2.5, kneeM: 1, runM: 2 });

  expect(ceilingAreaM2(attic)).toBeCloseTo(4 * 2.5 + 4 * 1);
});
