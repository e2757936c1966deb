// An excavation is a design (see measureExcavation.js) with a `bulkFactor`, a `truckCapacityM3` and `prefersLevel`.
import { haulFor, measureExcavation } from "./measureExcavation.js";

export const DESIGN_SIZES = ["depthM", "workingSpaceM", "slopeHV"];
export const BASES = ["level", "scanned"];

const NO_FIGURES = {
  basis: null,
  level: null,
  scanned: null,
  scannedShare: null,
  bottomAreaM2: null,
  cutM3: null,
  looseM3: null,
  fillM3: null,
  truckloads: null,
};

/**
 * What `measureExcavation` gives, with the `basis` that counts, "level" or "scanned", and the `cutM3`, `fillM3`,
 * `looseM3` and `truckloads` on that basis. All are null while a size is missing.
 */
export function* figuresOf(excavation, ground) {
  if (DESIGN_SIZES.some((name) => excavation[name] === null)) return NO_FIGURES;
  const measured = yield* measureExcavation(excavation, ground);
  const basis = measured.scanned && !excavation.prefersLevel ? "scanned" : "level";
  const { cutM3, fillM3 } = measured[basis];
  return { ...measured, basis, cutM3, fillM3, ...haulFor(cutM3, excavation) };
}

export const hasFigures = (excavation) => Boolean(excavation?.basis);
