import { boundsOfScan } from "../../geometry/mesh.js";
import { squareBoxOf } from "../../geometry/scans/squareBox.js";
import { stage } from "../../utils/jobs.js";
import { contoursOf } from "./contours.js";
import { measureSite } from "./site.js";

function* planesAndContours(scan, subType, unitSystem) {
  try {
    if (subType === "site") return yield* measureSite(scan, unitSystem);
    return { planes: [], contours: yield* contoursOf(scan, unitSystem) };
  } catch (error) {
    // A scan of a wall or a ceiling has no ground, and can be viewed and measured all the same.
    if (error.key === "terrain.noGround") return { planes: [], contours: null };
    throw error;
  }
}

/**
 * What a "terrain" or "site" scan shows before anything is tapped: `{ planes, contours }` as measureSite gives them,
 * its `heightM` from the lowest point to the highest, and the `heading` that sets its plan square.
 */
export function* surveyScan(scan, subType, unitSystem) {
  const bounds = yield* stage(0, 0.03, boundsOfScan(scan));
  const { heading } = yield* squareBoxOf(scan, bounds);
  const found = yield* stage(0.03, 1, planesAndContours(scan, subType, unitSystem));
  return { heading, heightM: bounds.max[1] - bounds.min[1], planes: found.planes, contours: found.contours };
}
