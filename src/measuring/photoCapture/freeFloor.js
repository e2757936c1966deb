// Free floor is a height grid whose `seen` cells are scanned, have headroom, and can be walked to from where the user
// stood. A seat or a table top has headroom too, but it is more than a step up.
import { quantile } from "d3-array";
import {
  cellAt,
  cellsAround,
  emptyGrid,
  frameAround,
  keepCells,
  planBoundsOf,
} from "../../geometry/heightGrid/heightGrid.js";
import { findRegions } from "../../geometry/heightGrid/regions.js";
import { inChunks } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";

const GRID = { finestCellM: 0.1, mostCells: 30_000 };
// Ground may slope by up to 40°.
const LEAST_UPWARDS = 0.77;
const HIGHEST_STEP_M = 0.22;
const HEADROOM_M = 1.6;
// The phone may be held over a bed, but the lowest tenth of what lies round it is the floor.
const UNDERFOOT = { radiusM: 1.5, lowestShare: 0.1, withinM: 0.05 };
const MOST_STANDPOINTS = 60;
const SAMPLES_PER_CHUNK = 10_000;

/** A job that calls `visit(cell, y, upwards)` for each sample over a frame. `upwards` is the y of its normal. */
export function eachSampleOver(frame, { count, positions, normals, weights }, visit) {
  return inChunks(count, SAMPLES_PER_CHUNK, (start, end) => {
    for (let sample = start; sample < end; sample++) {
      const cell = cellAt(frame, positions[3 * sample], positions[3 * sample + 2]);
      if (cell >= 0 && weights[sample] > 0) visit(cell, positions[3 * sample + 1], normals[3 * sample + 1]);
    }
  });
}

/** The lowest upward surface in each cell, seen where nothing stands on it or hangs low over it. */
function* openSurfaces(surface, bounds) {
  const grid = emptyGrid(frameAround(planBoundsOf(bounds), GRID));
  const { heights, seen } = grid;
  yield* eachSampleOver(grid, surface, (cell, y, upwards) => {
    if (upwards < LEAST_UPWARDS || y >= heights[cell]) return;
    heights[cell] = y;
    seen[cell] = 1;
  });
  yield* eachSampleOver(grid, surface, (cell, y) => {
    if (y > heights[cell] + HIGHEST_STEP_M && y < heights[cell] + HEADROOM_M) seen[cell] = 0;
  });
  return grid;
}

function cellsUnderfoot(grid, standpoint) {
  const { heights, seen } = grid;
  const below = cellsAround(grid, standpoint, UNDERFOOT.radiusM).filter(
    (cell) => seen[cell] && heights[cell] < standpoint[1],
  );
  const floorY = quantile(below, UNDERFOOT.lowestShare, (cell) => heights[cell]);
  return below.filter((cell) => Math.abs(heights[cell] - floorY) <= UNDERFOOT.withinM);
}

/** `standpoints` are places where the phone was during the scan. */
export function* findFreeFloor(surface, bounds, standpoints) {
  const grid = yield* openSurfaces(surface, bounds);
  const { regionOf } = yield* findRegions(grid, HIGHEST_STEP_M);
  const walkedRegions = new Set();
  for (const standpoint of thinOut(standpoints, MOST_STANDPOINTS)) {
    cellsUnderfoot(grid, standpoint).forEach((cell) => walkedRegions.add(regionOf[cell]));
    yield;
  }
  return yield* keepCells(grid, (cell) => walkedRegions.has(regionOf[cell]));
}

/** The point of the free floor that lies straight below or above this one, or null if there is none. */
export function freeFloorAt(floor, [x, , z]) {
  const cell = cellAt(floor, x, z);
  return floor.seen[cell] ? [x, floor.heights[cell], z] : null;
}

/** Whether a capture point may be placed here. */
export function isOnFreeFloor(floor, point) {
  const foot = freeFloorAt(floor, point);
  return foot !== null && Math.abs(point[1] - foot[1]) <= HIGHEST_STEP_M;
}
