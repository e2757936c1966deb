import { growRing } from "../../geometry/offset.js";
import { areaOfShape } from "../../geometry/shapes.js";

// A layer is split in two while that changes its volume by more than this share.
const LAYER_TOLERANCE = 2e-5;
const MOST_SPLITS = 5;

/** The area of the dig at `riseM` above its bottom. */
export function areaAtRise({ layout, workingSpaceM, slopeHV }, riseM) {
  return areaOfShape(growRing(layout, workingSpaceM + slopeHV * riseM));
}

function layerBetween(design, lower, upper) {
  const riseM = (lower.riseM + upper.riseM) / 2;
  const middle = { riseM, areaM2: areaAtRise(design, riseM) };
  const volumeM3 = ((upper.riseM - lower.riseM) / 6) * (lower.areaM2 + 4 * middle.areaM2 + upper.areaM2);
  return { lower, middle, upper, volumeM3 };
}

// The prismoidal formula is exact until the growing outline runs into itself, as it does in a notch.
function* volumeInLayers(design, { lower, middle, upper, volumeM3 }, splitsLeft) {
  if (splitsLeft === 0) return volumeM3;
  const below = layerBetween(design, lower, middle);
  const above = layerBetween(design, middle, upper);
  yield;
  if (Math.abs(below.volumeM3 + above.volumeM3 - volumeM3) <= LAYER_TOLERANCE * volumeM3) return volumeM3;
  const belowM3 = yield* volumeInLayers(design, below, splitsLeft - 1);
  const aboveM3 = yield* volumeInLayers(design, above, splitsLeft - 1);
  return belowM3 + aboveM3;
}

/** The cut in level ground, in m³, by the prismoidal formula. */
export function levelCut(design) {
  const [bottom, top] = [0, design.depthM].map((riseM) => ({ riseM, areaM2: areaAtRise(design, riseM) }));
  return volumeInLayers(design, layerBetween(design, bottom, top), MOST_SPLITS);
}
