import { wholeUnitsFor } from "../../utils/limits.js";
import { amount, UNIT_SIZES } from "../../utils/units.js";
import { DEFAULT_BULK_FACTOR } from "../excavation/measureExcavation.js";

const inLitres = (quantity, { coats, coverageM2PerL }) => amount("liquid", (quantity * coats) / coverageM2PerL);
const soldBy = (sizeName) => ({
  sizeName,
  inputs: [sizeName],
  toBuy: (quantity, estimate) => amount("count", wholeUnitsFor(quantity, estimate[sizeName])),
});

/**
 * Each material has the quantity that it is `measuredAs`, the names of its own `inputs`, and `toBuy(quantity, estimate)`.
 * One that comes in whole units has the `sizeName` of the input that says how large they are.
 */
export const MATERIALS = {
  paint: { measuredAs: "area", inputs: ["coats", "coverageM2PerL"], toBuy: inLitres },
  flooring: { measuredAs: "area", ...soldBy("packM2") },
  skirting: { measuredAs: "length", ...soldBy("pieceM") },
  earthworks: { measuredAs: "volume", ...soldBy("truckCapacityM3") },
  pipe: { measuredAs: "length", ...soldBy("pieceM") },
};

// What shops commonly stock where each system is used.
const USUAL_INPUTS = {
  metric: {
    paint: { coats: 2, coverageM2PerL: 12 },
    flooring: { packM2: 2.2 },
    skirting: { pieceM: 2.4 },
    pipe: { pieceM: 3 },
  },
  imperial: {
    paint: { coats: 2, coverageM2PerL: 400 * UNIT_SIZES.ft2PerGallon },
    flooring: { packM2: 20 * UNIT_SIZES.ft2 },
    skirting: { pieceM: 8 * UNIT_SIZES.ft },
    pipe: { pieceM: 10 * UNIT_SIZES.ft },
  },
};

export function startingInputs(material, { unitSystem, defaultWastePct, truckCapacityM3 }) {
  // With no waste, earthworks gives the same truckloads as the excavation that it starts from.
  if (material === "earthworks") return { wastePct: 0, truckCapacityM3, bulkFactor: DEFAULT_BULK_FACTOR };
  return { wastePct: defaultWastePct, ...USUAL_INPUTS[unitSystem][material] };
}
