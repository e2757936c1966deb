// Where two surfaces lie over each other, either may be the one to measure. A roof or a branch hangs over the real
// surface, and is open at its rim. A box or a pile with ground meshed under it is closed at its rim.
import { cellAt, cellCountOf, eachCell, keepCells } from "../../geometry/heightGrid/heightGrid.js";
import { widenMarks } from "../../geometry/heightGrid/marks.js";
import { findHoles, findRegions } from "../../geometry/heightGrid/regions.js";
import { inChunks, stage } from "../../utils/jobs.js";

const VERTICES_PER_CHUNK = 8000;

// Rubble stays one cover, and a branch is not one with the pile under it.
const MOST_STEP_IN_COVER_M = 0.5;

// A side has vertices this far over the ground, and they lie within reach of each other.
const FOOT = { fromM: 0.05, toM: 0.2, reachM: 0.08 };

// Sides as high as this are the walls of a shed.
const HEADROOM_M = 1.8;

// The share of a rim that is closed. A solid may have one side unseen.
const CLOSED_SHARE = { surelyHanging: 0.2, solid: 0.6, surelySolid: 0.9 };

/** Whether a height is nearer the upper of a cell's two surfaces. False where it has only one. */
export function isNearerUpper({ lower, upper }, cell, heightM) {
  return heightM > (lower.heights[cell] + upper.heights[cell]) / 2;
}

/** A 1 for each cell near which something rises from the `lower` surface. */
function* feetOn(lower, { positions }) {
  const isFoot = new Uint8Array(cellCountOf(lower));
  yield* inChunks(positions.length / 3, VERTICES_PER_CHUNK, (start, end) => {
    for (let at = 3 * start; at < 3 * end; at += 3) {
      const cell = cellAt(lower, positions[at], positions[at + 2]);
      const riseM = positions[at + 1] - lower.heights[cell];
      if (riseM >= FOOT.fromM && riseM <= FOOT.toM) isFoot[cell] = 1;
    }
  });
  return yield* widenMarks(lower, isFoot, Math.ceil(FOOT.reachM / lower.cellM));
}

/** For each region, the share of its rim that `vote(cell, beyond)` says true of. A vote of null is not counted. */
function* rimShares(frame, { regionOf, cellCounts }, vote) {
  const tallies = cellCounts.map(() => ({ ayes: 0, votes: 0 }));
  const neighbourSteps = [-1, 1, -frame.columns, frame.columns];
  yield* eachCell(frame, (cell) => {
    const region = regionOf[cell];
    if (region < 0) return;
    for (const step of neighbourSteps) {
      const isAye = regionOf[cell + step] === region ? null : vote(cell, cell + step);
      if (isAye !== null) tallies[region].votes++;
      if (isAye) tallies[region].ayes++;
    }
  });
  return tallies.map(({ ayes, votes }) => (votes > 0 ? ayes / votes : 0));
}

/** For each cell under a cover, which is a region of `upper`: how much of that cover's outer rim is closed. */
function* closedShares(scan, layers, gaps, upperCountsAt) {
  const { lower, upper } = layers;
  const isFoot = yield* feetOn(lower, scan);
  const covers = yield* findRegions(upper, MOST_STEP_IN_COVER_M);
  const shares = yield* rimShares(upper, covers, (cell, beyond) => {
    if (gaps.isEnclosed[gaps.regionOf[beyond]]) return null;
    const runsOn = isNearerUpper(layers, cell, lower.heights[beyond]);
    const hasSide = isFoot[cell] === 1 && upper.heights[cell] - lower.heights[cell] < HEADROOM_M;
    return upperCountsAt(cell) ?? (runsOn || hasSide);
  });
  return (cell) => shares[covers.regionOf[cell]];
}

/** A gap in a cover shows one surface only. Where that is the one which does not count, the other was not seen. */
function* withoutWrongGaps(surface, layers, gaps) {
  const wrongShares = yield* rimShares(surface, gaps, (cell, beyond) => {
    const showsUpper = isNearerUpper(layers, beyond, surface.heights[cell]);
    return surface.seen[cell] ? showsUpper !== isNearerUpper(layers, beyond, surface.heights[beyond]) : null;
  });
  const isWrong = wrongShares.map((share, gap) => gaps.isEnclosed[gap] && share > 0.5);
  return yield* keepCells(surface, (cell) => !isWrong[gaps.regionOf[cell]]);
}

/**
 * Chooses between the `layers` of heightLayersOfScan. Gives the height grid that counts as `surface`, and `isDoubtful`
 * marks the cells where the choice was close. `upperCountsAt(cell)` is true or false where the caller knows.
 */
export function* chooseSurface(scan, layers, upperCountsAt = () => null) {
  const { lower, upper } = layers;
  const isDoubtful = new Uint8Array(cellCountOf(lower));
  if (!upper.seen.includes(1)) return { surface: lower, isDoubtful };

  const gaps = yield* stage(0, 0.3, findHoles(upper));
  const closedShareAt = yield* stage(0.3, 0.7, closedShares(scan, layers, gaps, upperCountsAt));
  const chosen = { ...lower, heights: lower.heights.slice() };
  yield* eachCell(upper, (cell) => {
    if (!upper.seen[cell]) return;
    const share = closedShareAt(cell);
    if (share >= CLOSED_SHARE.solid) chosen.heights[cell] = upper.heights[cell];
    isDoubtful[cell] = share > CLOSED_SHARE.surelyHanging && share < CLOSED_SHARE.surelySolid;
  });
  return { surface: yield* withoutWrongGaps(chosen, layers, gaps), isDoubtful };
}
