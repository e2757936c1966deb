// Fills holes with a thin plate under tension. It carries the slopes around a hole into it, so the unseen top of a
// pile comes out rounded and not cut off. Each grid starts from the filled grid of half its fineness.
import { inChunks } from "../../utils/jobs.js";
import { cellCountOf, eachCell, halveGrid, heightAt, xOfColumn, zOfRow } from "./heightGrid.js";

// A slope fades out over about this distance into a hole.
const SLOPE_REACH_M = 1;

// Moving each cell past where it would rest settles the plate in fewer sweeps.
const OVERSHOOT = 1.5;
const MOST_SWEEPS = 40;

// Large holes take their shape from the coarser grids, and need few sweeps on the fine ones.
const MOST_UPDATES_PER_GRID = 30_000;
const UPDATES_PER_CHUNK = 4000;

function relaxCells({ cellM, columns, rows, heights }, cells, start, end) {
  const tension = (cellM / SLOPE_REACH_M) ** 2;
  for (let index = start; index < end; index++) {
    const cell = cells[index];
    const column = cell % columns;
    const row = (cell - column) / columns;
    const up = row > 0 ? cell - columns : cell;
    const down = row < rows - 1 ? cell + columns : cell;
    const left = column > 0 ? cell - 1 : cell;
    const right = column < columns - 1 ? cell + 1 : cell;
    const beside = heights[up] + heights[down] + heights[left] + heights[right];

    const isAtEdge = column < 2 || row < 2 || column >= columns - 2 || row >= rows - 2;
    if (isAtEdge) {
      heights[cell] = beside / 4;
      continue;
    }
    const diagonal = heights[up - 1] + heights[up + 1] + heights[down - 1] + heights[down + 1];
    const twoAway = heights[up - columns] + heights[down + columns] + heights[left - 1] + heights[right + 1];
    const restingM = ((8 + tension) * beside - 2 * diagonal - twoAway) / (20 + 4 * tension);
    heights[cell] += OVERSHOOT * (restingM - heights[cell]);
  }
}

/** Gives each cell that lacks a height the one in `coarse`, and returns the unseen cells. */
function* startUnseenFrom(coarse, grid) {
  const unseen = new Uint32Array(cellCountOf(grid));
  let count = 0;
  yield* eachCell(grid, (cell, column, row) => {
    if (grid.seen[cell]) return;
    unseen[count++] = cell;
    if (!Number.isNaN(grid.heights[cell])) return;
    grid.heights[cell] = heightAt(coarse, xOfColumn(grid, column), zOfRow(grid, row));
  });
  return unseen.subarray(0, count);
}

/** A copy with a height in every cell, unless none was seen. `seen` still tells the scanned cells from the filled. */
export function* fillHoles(grid) {
  if (cellCountOf(grid) === 1) return grid;
  const coarse = yield* fillHoles(yield* halveGrid(grid));
  const filled = { ...grid, heights: grid.heights.slice() };
  const unseen = yield* startUnseenFrom(coarse, filled);
  const sweeps = Math.min(MOST_SWEEPS, Math.floor(MOST_UPDATES_PER_GRID / unseen.length));
  for (let sweep = 0; sweep < sweeps; sweep++) {
    yield* inChunks(unseen.length, UPDATES_PER_CHUNK, (start, end) => relaxCells(filled, unseen, start, end));
  }
  return filled;
}
