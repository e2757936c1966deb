// An amount is a size of a capture that an estimate can start from:
//
//   key            stays the same when the size is corrected, and is unique in the capture
//   name           in the user's language
//   quantity       "area", "length" or "volume"
//   value
//
// It may also have:
//
//   group          a heading that it shares with others, such as "Walls". A group is ticked with one tap
//   materials      the names of those that it is for. Otherwise it is for all that are measured as its quantity
//   needsBulking   for a volume that still lies in the ground. A pile is loose already
//   isInferred     it rests on surface that was not scanned
//   inputs         what a new estimate starts with in place of the usual, such as an excavation's truck capacity
import { MATERIALS } from "./materials.js";

export function materialsFor({ quantity, materials }) {
  return materials ?? Object.keys(MATERIALS).filter((name) => MATERIALS[name].measuredAs === quantity);
}

export const amountsFor = (material, amounts) => amounts.filter((amount) => materialsFor(amount).includes(material));

/** What a new estimate starts from: the first amount that suits the material, with the rest of its group. */
export function suggestedAmounts(material, amounts) {
  const suitable = amountsFor(material, amounts);
  return suitable.filter(({ group }, index) => index === 0 || (group && group === suitable[0].group));
}
