import { extent } from "d3-array";
import { boundsOfScan } from "../../geometry/mesh.js";
import { facetsOf } from "../../geometry/samples/facets.js";
import { fineSurfaceOf } from "../../geometry/samples/fineSurface.js";
import { moveAlong, pointAt } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { spreadIndices } from "../../utils/lists.js";
import { Refusal } from "../../utils/refusal.js";
import { outlinesOfFloor } from "./floorOutline.js";
import { findFreeFloor } from "./freeFloor.js";
import { obstaclesOf } from "./sightLines.js";

// What lies further than this from the user's walk is a stray vertex or a reflection.
const SENSOR_REACH_M = 8;
const TARGET_SPACING_M = 0.3;
const MOST_TARGETS = 1200;
// A line of sight ends this far in front of its target, clear of the target's own block.
const STAND_OFF_M = 0.18;

const noFreeFloor = () => new Refusal("photos.noFreeFloor");

function* boundsWithinReach(scan, standpoints) {
  const { min, max } = yield* boundsOfScan(scan);
  const walked = [0, 1, 2].map((axis) => extent(standpoints, (point) => point[axis]));
  return {
    min: min.map((least, axis) => Math.max(least, walked[axis][0] - SENSOR_REACH_M)),
    max: max.map((most, axis) => Math.min(most, walked[axis][1] + SENSOR_REACH_M)),
  };
}

/** Spots all over the scan that the photos should cover. */
function* targetsOn(surface) {
  const { count, positions, normals, weights } = yield* facetsOf(surface, TARGET_SPACING_M);
  return spreadIndices(count, MOST_TARGETS).map((facet) => {
    const [point, normal] = [pointAt(positions, facet), pointAt(normals, facet)];
    return { point, normal, front: moveAlong(point, normal, STAND_OFF_M), areaM2: weights[facet] };
  });
}

/** What photo capture needs to know of a scan: `{ floor, outlines, obstacles, targets }`. */
export function* surveyForPhotos(scan, standpoints) {
  const surface = yield* stage(0, 0.3, fineSurfaceOf(scan));
  const bounds = yield* stage(0.3, 0.35, boundsWithinReach(scan, standpoints));
  if (bounds.min.some((least, axis) => least > bounds.max[axis])) throw noFreeFloor();
  const floor = yield* stage(0.35, 0.6, findFreeFloor(surface, bounds, standpoints));
  const outlines = yield* outlinesOfFloor(floor);
  if (outlines.length === 0) throw noFreeFloor();
  const obstacles = yield* stage(0.6, 0.7, obstaclesOf(surface, bounds, floor));
  return { floor, outlines, obstacles, targets: yield* stage(0.7, 1, targetsOn(surface)) };
}
