import { surfaceOfDepth } from "../../geometry/samples/depthFrame.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { addToCells, createCells } from "./cells.js";
import { pointsOfCells } from "./pointsOfCells.js";
import { withoutGhosts } from "./withoutGhosts.js";

// Enough for 60 m² of surface or more, in at most 120 MB.
const MOST_CELLS = 2_000_000;
// Beyond this, depth is too noisy for joinery.
const FARTHEST_M = 3.5;
const SAMPLES_PER_CHUNK = 2500;

/**
 * Gathers depth frames into points about 1 cm apart, within `radiusM` of `centre` if those are given.
 *
 * - `addFrame(depthFrame)` is a job. Skip the frames that come while one is running.
 * - `readPoints()` is a job that gives `{ positions, normals }`. Gathering can go on during it and after it.
 * - `size()` gives `{ count, limit }`, in cells. At the limit, frames refine what is there and add no new surface.
 */
export function createDensePoints({ centre = [0, 0, 0], radiusM = Infinity, mostCells = MOST_CELLS } = {}) {
  const cells = createCells({ centre, radiusM, mostCells });
  let frameCount = 0;

  function* addQuarter(depthFrame, left, top) {
    const surface = yield* surfaceOfDepth(depthFrame, { left, top, stride: 2, farthestM: FARTHEST_M });
    yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => addToCells(cells, surface, start, end));
  }

  // Neighbouring pixels share their errors, so half each of two frames tells more than the whole of one. The frames
  // take turns to give the black and the white squares of a chessboard.
  function* addFrame(depthFrame) {
    const left = frameCount++ % 2;
    yield* addQuarter(depthFrame, left, 0);
    yield* addQuarter(depthFrame, 1 - left, 1);
  }

  function* readPoints() {
    const points = yield* stage(0, 0.8, pointsOfCells(cells));
    return yield* stage(0.8, 1, withoutGhosts(points));
  }

  return {
    addFrame,
    readPoints,
    size: () => ({ count: cells.count, limit: cells.isFull ? cells.count : mostCells }),
  };
}
