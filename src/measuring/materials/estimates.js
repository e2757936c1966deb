// An estimate is `{ material, label, sources, base, wastePct }` with its material's inputs. `sources` are the amounts
// that it adds up. Where there are none, `base` was typed.
import { groups, sum } from "d3-array";
import { amount } from "../../utils/units.js";
import { MATERIALS } from "./materials.js";

function baseOf({ sources, base, bulkFactor }) {
  if (sources.length === 0) return base;
  return sum(sources, ({ value, needsBulking }) => (needsBulking ? value * bulkFactor : value));
}

/** The estimate with its `base`, its `quantity` with waste, and the amount `toBuy`. */
export function workOut(estimate) {
  const base = baseOf(estimate);
  const quantity = base * (1 + estimate.wastePct / 100);
  return { ...estimate, base, quantity, toBuy: MATERIALS[estimate.material].toBuy(quantity, estimate) };
}

/** Works a saved estimate out from a capture's present amounts. A source that `isGone` keeps its saved size. */
export function followAmounts(estimate, amounts) {
  const present = (source) => amounts.find(({ key }) => key === source.key) ?? { ...source, isGone: true };
  return workOut({ ...estimate, sources: estimate.sources.map(present) });
}

function productOf(estimate) {
  const { material, label } = estimate;
  return JSON.stringify([material, label.toLowerCase(), estimate[MATERIALS[material].sizeName]]);
}

/** Adds up the estimates that have the same material, label and unit size, as `{ estimates, toBuy }`. */
export function shoppingListOf(allEstimates) {
  return groups(allEstimates, productOf).map(([, estimates]) => {
    const total = sum(estimates, (estimate) => estimate.toBuy.value);
    return { estimates, toBuy: amount(estimates[0].toBuy.quantity, total) };
  });
}
