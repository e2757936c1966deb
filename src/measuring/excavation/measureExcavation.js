// A design is `{ layout, depthM, workingSpaceM, slopeHV }`. The layout is a ring in plan, and the slope is horizontal
// over vertical. The ground is what `groundOf(scan)` gives: make it once, and keep it while the design changes.
import { toDegrees } from "../../geometry/angles.js";
import { areaOf, crossesItself } from "../../geometry/polygon.js";
import { isAtLeast, wholeUnitsFor } from "../../utils/limits.js";
import { Refusal } from "../../utils/refusal.js";
import { areaAtRise, levelCut } from "./levelCut.js";
import { scannedCut } from "./scannedCut.js";

export const DEFAULT_BULK_FACTOR = 1.25;
export const ENOUGH_GROUND_SHARE = 0.7;

const SMALLEST_LAYOUT_M2 = 1e-4;
const LITRES_PER_M3 = 1000;

/** 1 : 1 is 45°, and 0 : 1 is a vertical side. */
export const slopeDegOf = (slopeHV) => toDegrees(Math.atan2(1, slopeHV));

export function haulFor(cutM3, { bulkFactor, truckCapacityM3 }) {
  // Growing a turned layout rounds its coordinates, and the spoonful that this adds must not order a truck.
  const looseM3 = Math.round(cutM3 * bulkFactor * LITRES_PER_M3) / LITRES_PER_M3;
  return { looseM3, truckloads: wholeUnitsFor(looseM3, truckCapacityM3) };
}

/**
 * Gives `{ bottomAreaM2, level, scanned, scannedShare }`. `level` and `scanned` are each
 * `{ cutM3, fillM3, leastDepthM, meanDepthM, greatestDepthM }`, with the depths taken over the bottom.
 * `scannedShare` is how much of the ground to be dug was seen, from 0 to 1. `scanned` is null if that is not enough.
 * `ground` may be null.
 */
export function* measureExcavation(design, ground) {
  const { layout, depthM } = design;
  if (crossesItself(layout) || areaOf(layout) < SMALLEST_LAYOUT_M2) throw new Refusal("terrain.layoutHasNoArea");

  const cutM3 = yield* levelCut(design);
  const { scannedShare, ...scanned } = ground ? yield* scannedCut(design, ground, cutM3) : { scannedShare: 0 };
  return {
    bottomAreaM2: areaAtRise(design, 0),
    level: { cutM3, fillM3: 0, leastDepthM: depthM, meanDepthM: depthM, greatestDepthM: depthM },
    scanned: isAtLeast(scannedShare, ENOUGH_GROUND_SHARE) ? scanned : null,
    scannedShare,
  };
}
