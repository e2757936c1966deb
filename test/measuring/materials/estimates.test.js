import { suggestedAmounts } from "../../../src/measuring/materials/amounts.js";
import { followAmounts, shoppingListOf, workOut } from "../../../src/measuring/materials/estimates.js";
import { startingInputs } from "../../../src/measuring/materials/materials.js";

const SETTINGS = { unitSystem: "metric", defaultWastePct: 10, truckCapacityM3: 10 };

function estimate(material, changes, settings = SETTINGS) {
  return workOut({ material, label: "", sources: [], ...startingInputs(material, settings), ...changes });
}

test("20 m² of paint plus 10 % is 22 m², and two coats at 12 m²/L take 3.67 L", () => {
  const { quantity, toBuy } = estimate("paint", { base: 20 });

  expect(quantity).toBeCloseTo(22);
  expect(toBuy.value).toBeCloseTo(3.67);
});

test.each([
  ["flooring", 12, 13.2, 6],
  ["skirting", 13.1, 14.41, 7],
  ["earthworks", 37.917, 37.917, 4],
])("with the usual inputs, %s for %s is %s, or %s whole units", (material, base, quantity, units) => {
  expect(estimate(material, { base })).toMatchObject({ quantity: expect.closeTo(quantity), toBuy: { value: units } });
});

test("50 m² plus 10 % is eleven 5 m² packs, not twelve", () => {
  expect(estimate("flooring", { base: 50, packM2: 5 }).toBuy.value).toBe(11);
});

test("an excess takes another pack only once it shows in the quantity", () => {
  expect(estimate("flooring", { base: 13.2003, wastePct: 0 }).toBuy.value).toBe(6);
  expect(estimate("flooring", { base: 13.21, wastePct: 0 }).toBuy.value).toBe(7);
});

test("25 m³ in the ground, bulked by 1.12, is four 7 m³ trucks", () => {
  const sources = [{ value: 25, needsBulking: true }];

  const { base, toBuy } = estimate("earthworks", { sources, bulkFactor: 1.12, truckCapacityM3: 7 });

  expect(base).toBeCloseTo(28);
  expect(toBuy.value).toBe(4);
});

test("a pile is never bulked again", () => {
  const sources = [{ value: 10 }, { value: 8, needsBulking: true }];

  expect(estimate("earthworks", { sources }).base).toBeCloseTo(20);
});

test("imperial skirting comes in lengths of 8 ft", () => {
  const eightyFeet = { base: 24.384, wastePct: 0 };

  expect(estimate("skirting", eightyFeet, { ...SETTINGS, unitSystem: "imperial" }).toBuy.value).toBe(10);
});

test("an estimate follows a corrected size", () => {
  const saved = estimate("flooring", { sources: [{ key: "floor", value: 12 }] });

  expect(followAmounts(saved, [{ key: "floor", value: 20 }]).toBuy.value).toBe(10);
});

test("a source that is gone keeps its saved size, and is marked", () => {
  const saved = estimate("flooring", { sources: [{ key: "floor", value: 12 }] });

  expect(followAmounts(saved, [])).toMatchObject({ base: 12, sources: [{ isGone: true }] });
});

test("a shopping list adds up one product, and keeps other products apart", () => {
  const list = shoppingListOf([
    estimate("flooring", { base: 12, label: "Oak" }),
    estimate("flooring", { base: 20, label: "oak" }),
    estimate("flooring", { base: 12, label: "Tile" }),
    estimate("flooring", { base: 10, label: "Oak", packM2: 1 }),
  ]);

  expect(list.map(({ toBuy }) => toBuy.value)).toEqual([16, 6, 11]);
});

test("a new estimate starts from the first group that suits its material", () => {
  const area = (key, group, material) => ({ key, group, quantity: "area", materials: [material] });
  const amounts = [area(1, "Floors", "flooring"), area(2, "Walls", "paint"), area(3, "Walls", "paint")];

  const suggested = suggestedAmounts("paint", [...amounts, area(4, "Ceilings", "paint")]);

  expect(suggested.map(({ key }) => key)).toEqual([2, 3]);
});
