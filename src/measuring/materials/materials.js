import { wholeUnitsFor } from "../../utils/limits.js";
import { amount, UNIT_SIZES } from "../../utils/units.js";
import { DEFAULT_BULK_FACTOR } from "../excavation/measureExcavation.js";

// A scanned floor that reads 13.20 m² may be 13.2003, and must not take a seventh pack of 2.2 m². This is half of the
// last digit that is shown, in m or m². Trucks are counted exactly, as an excavation counts them.
const UNSHOWN_EXCESS = 0.005;

const inLitres = (quantity, { coats, coverageM2PerL }) => amount("liquid", (quantity * coats) / coverageM2PerL);
const soldBy = (sizeName, ignoredExcess) => ({
  sizeName,
  inputs: [sizeName],
  toBuy: (quantity, estimate) =>
    amount("count", Math.max(1, wholeUnitsFor(quantity - ignoredExcess, estimate[sizeName]))),
});

/**
 * Each material has the quantity that it is `measuredAs`, the names of its own `inputs`, and `toBuy(quantity, estimate)`.
 * One that comes in whole units has the `sizeName` of the input that says how large they are.
 */
export const MATERIALS = {
  paint: { measuredAs: "area", inputs: ["coats", "coverageM2PerL"], toBuy: inLitres },
  flooring: { measuredAs: "area", ...soldBy("packM2", UNSHOWN_EXCESS) },
  skirting: { measuredAs: "length", ...soldBy("pieceM", UNSHOWN_EXCESS) },
  earthworks: { measuredAs: "volume", ...soldBy("truckCapacityM3", 0) },
  pipe: { measuredAs: "length", ...soldBy("pieceM", UNSHOWN_EXCESS) },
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
