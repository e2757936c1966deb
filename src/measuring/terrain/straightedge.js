import { pointOfCell } from "../../geometry/heightGrid/heightGrid.js";
import { inChunks } from "../../utils/jobs.js";

export const STRAIGHTEDGE_M = 2;

const CELLS_PER_CHUNK = 800;
const MOST_CELLS_TRIED = 12_000;

// As [columns, rows]: along, across, and both diagonals.
// prettier-ignore
const DIRECTIONS = [[1, 0], [0, 1], [1, 1], [1, -1]];

// How far before and after a gap the edge may touch the surface, as shares of its length.
// prettier-ignore
const RESTS = [[0.06, 0.06], [0.125, 0.125], [0.25, 0.25], [0.375, 0.375], [0.5, 0.5], [0.15, 0.85], [0.85, 0.15]];

function placingsOn({ cellM, columns }) {
  return DIRECTIONS.flatMap(([across, down]) => {
    const stepsInEdge = STRAIGHTEDGE_M / (cellM * Math.hypot(across, down));
    return RESTS.map((shares) => {
      const [before, after] = shares.map((share) => Math.max(1, Math.round(share * stepsInEdge)));
      return {
        toStart: -before * (across + down * columns),
        toEnd: after * (across + down * columns),
        leastColumn: before * across,
        mostColumn: columns - 1 - after * across,
        endShare: before / (before + after),
      };
    });
  });
}

/**
 * The worst gap under a straightedge laid anywhere on the `cells` of a grid: `{ gapM, position, ends }`.
 * Over a hollow the edge rests on its `ends`. On a hump it rests at `position`, and stands `gapM` clear at both ends.
 */
export function* worstGapOn(grid, cells) {
  const { heights, columns } = grid;
  const placings = placingsOn(grid);
  const stride = Math.ceil(cells.length / MOST_CELLS_TRIED);
  let worst = { gapM: 0, cell: cells[0], toStart: 0, toEnd: 0 };

  function tryCell(cell) {
    const column = cell % columns;
    for (let index = 0; index < placings.length; index++) {
      const { toStart, toEnd, leastColumn, mostColumn, endShare } = placings[index];
      if (column < leastColumn || column > mostColumn) continue;
      const startM = heights[cell + toStart];
      const gapM = Math.abs(startM + endShare * (heights[cell + toEnd] - startM) - heights[cell]);
      if (gapM > worst.gapM) worst = { gapM, cell, toStart, toEnd };
    }
  }

  yield* inChunks(cells.length, stride * CELLS_PER_CHUNK, (start, end) => {
    for (let first = start; first < end; first += stride) tryCell(cells[first]);
  });
  const { gapM, cell, toStart, toEnd } = worst;
  return { gapM, position: pointOfCell(grid, cell), ends: [toStart, toEnd].map((to) => pointOfCell(grid, cell + to)) };
}
