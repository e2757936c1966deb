import { mean } from "d3-array";
import { cellAt } from "../../geometry/heightGrid/heightGrid.js";
import { heightLayersOfScan } from "../../geometry/heightGrid/ofScan.js";
import { stage } from "../../utils/jobs.js";
import { chooseSurface, isNearerUpper } from "./overlaps.js";

const DEEPER_THAN_ANY_PIT_M = 100;

/** The lowest surface and the next. For an outline on a table or a deck they start there, not on the ground below. */
function* layersAround(scan, frame, boundary, heightM) {
  const fromBottom = yield* heightLayersOfScan(scan, frame, heightM - DEEPER_THAN_ANY_PIT_M);
  const isOnDeck = boundary.some(([x, y, z]) => isNearerUpper(fromBottom, cellAt(frame, x, z), y));
  return isOnDeck ? yield* heightLayersOfScan(scan, frame, heightM) : fromBottom;
}

/** What chooseSurface gives, for a tapped `boundary` whose cells are marked `isInside`. */
export function* surfaceToMeasure(scan, frame, boundary, isInside) {
  const heightM = mean(boundary, (point) => point[1]);
  const layers = yield* stage(0, 0.7, layersAround(scan, frame, boundary, heightM));
  // Outside the outline, the surface that was tapped is the one that counts.
  const upperCountsAt = (cell) => (isInside[cell] ? null : isNearerUpper(layers, cell, heightM));
  return yield* stage(0.7, 1, chooseSurface(scan, layers, upperCountsAt));
}
