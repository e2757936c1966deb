// A frame is `{ origin, cellM, columns, rows }`: square cells in plan, row after row, from the corner `origin`.
// A height grid is a frame with `heights`, a Float32Array of the height at each cell's centre or NaN,
// and `seen`, a Uint8Array that is 1 where the height was scanned and 0 where it is missing or filled in.
import { inChunks } from "../../utils/jobs.js";
import { indicesWhere } from "../samples/samples.js";
import { subtract2, toPlan } from "../vector2.js";

const CELLS_PER_CHUNK = 3000;

// Room for a cell's neighbours on every side of the bounds.
const MARGIN_CELLS = 2;

export const cellCountOf = (frame) => frame.columns * frame.rows;
export const cellAreaOf = (frame) => frame.cellM ** 2;
export const xOfColumn = (frame, column) => frame.origin[0] + (column + 0.5) * frame.cellM;
export const zOfRow = (frame, row) => frame.origin[1] + (row + 0.5) * frame.cellM;

export const planBoundsOf = ({ min, max }) => ({ min: toPlan(min), max: toPlan(max) });

/** A frame over the plan bounds `{ min, max }` and `beyondM` more, as fine as it can be with about `mostCells` cells. */
export function frameAround({ min, max }, { finestCellM, mostCells }, beyondM = 0) {
  const [widthM, depthM] = subtract2(max, min).map((sideM) => sideM + 2 * beyondM);
  const forAreaM = Math.sqrt((widthM * depthM) / mostCells);
  const forMarginM = (2 * MARGIN_CELLS * (widthM + depthM)) / mostCells;
  const cellM = Math.max(finestCellM, forAreaM, forMarginM);
  return {
    origin: min.map((least) => least - beyondM - MARGIN_CELLS * cellM),
    cellM,
    columns: Math.ceil(widthM / cellM) + 2 * MARGIN_CELLS,
    rows: Math.ceil(depthM / cellM) + 2 * MARGIN_CELLS,
  };
}

export function emptyGrid({ origin, cellM, columns, rows }) {
  const heights = new Float32Array(columns * rows).fill(NaN);
  return { origin, cellM, columns, rows, heights, seen: new Uint8Array(columns * rows) };
}

/** A job that calls `visit(cell, column, row)` for every cell. */
export function eachCell({ columns, rows }, visit, cellsPerChunk = CELLS_PER_CHUNK) {
  return inChunks(columns * rows, cellsPerChunk, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const column = cell % columns;
      visit(cell, column, (cell - column) / columns);
    }
  });
}

/** The cell that holds a point, or -1 outside the frame. */
export function cellAt({ origin, cellM, columns, rows }, x, z) {
  const column = (x - origin[0]) / cellM;
  const row = (z - origin[1]) / cellM;
  return column >= 0 && column < columns && row >= 0 && row < rows ? (row | 0) * columns + (column | 0) : -1;
}

/** The cells of a frame in the square that reaches `reachM` from a point. */
export function cellsAround(frame, [x, , z], reachM) {
  const steps = Math.round(reachM / frame.cellM);
  const cells = [];
  for (let down = -steps; down <= steps; down++) {
    for (let across = -steps; across <= steps; across++) {
      cells.push(cellAt(frame, x + across * frame.cellM, z + down * frame.cellM));
    }
  }
  return cells.filter((cell) => cell >= 0);
}

export const isSeenAt = (grid, x, z) => grid.seen[cellAt(grid, x, z)] === 1;

/** The height between cell centres. Beside a hole it is the nearest cell's, and the grid's edge runs on for ever. */
export function heightAt({ origin, cellM, columns, rows, heights }, x, z) {
  let across = (x - origin[0]) / cellM - 0.5;
  let down = (z - origin[1]) / cellM - 0.5;
  if (across < 0) across = 0;
  if (across > columns - 1) across = columns - 1;
  if (down < 0) down = 0;
  if (down > rows - 1) down = rows - 1;

  const column = across | 0;
  const row = down | 0;
  const toRight = across > column ? 1 : 0;
  const near = row * columns + column;
  const far = down > row ? near + columns : near;
  const nearM = heights[near] + (across - column) * (heights[near + toRight] - heights[near]);
  const farM = heights[far] + (across - column) * (heights[far + toRight] - heights[far]);
  const heightM = nearM + (down - row) * (farM - nearM);
  return Number.isNaN(heightM) ? heights[((down + 0.5) | 0) * columns + ((across + 0.5) | 0)] : heightM;
}

/** A grid of cells twice as wide, each the mean of the heights in it, and seen where most of it was. */
export function* halveGrid(grid) {
  const { origin, cellM, columns, rows, heights, seen } = grid;
  const half = emptyGrid({ origin, cellM: 2 * cellM, columns: Math.ceil(columns / 2), rows: Math.ceil(rows / 2) });
  yield* eachCell(half, (halfCell, halfColumn, halfRow) => {
    let totalM = 0;
    let count = 0;
    let seenCount = 0;
    for (let row = 2 * halfRow; row < 2 * halfRow + 2 && row < rows; row++) {
      for (let column = 2 * halfColumn; column < 2 * halfColumn + 2 && column < columns; column++) {
        const cell = row * columns + column;
        if (Number.isNaN(heights[cell])) continue;
        totalM += heights[cell];
        seenCount += seen[cell];
        count++;
      }
    }
    half.heights[halfCell] = totalM / count;
    half.seen[halfCell] = seenCount > 2;
  });
  return half;
}

/** Averages each seen cell with its two neighbours `stride` cells away, where both were seen. */
function* blurAlong(grid, stride) {
  const { columns, heights, seen } = grid;
  const blurred = heights.slice();
  yield* inChunks(heights.length, 4 * CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      const endsRow = (cell + 1) % columns < 2;
      if (endsRow || !seen[cell] || !seen[cell - stride] || !seen[cell + stride]) continue;
      blurred[cell] = (heights[cell - stride] + heights[cell] + heights[cell + stride]) / 3;
    }
  });
  return { ...grid, heights: blurred };
}

/** A copy averaged over 3 × 3 cells. A slope keeps its heights right up to a hole. */
export function* smoothGrid(grid) {
  return yield* blurAlong(yield* blurAlong(grid, 1), grid.columns);
}

/** A copy with only the seen cells that pass `isKept(cell)`. */
export function* keepCells(grid, isKept) {
  const kept = emptyGrid(grid);
  yield* inChunks(cellCountOf(grid), CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (!grid.seen[cell] || !isKept(cell)) continue;
      kept.heights[cell] = grid.heights[cell];
      kept.seen[cell] = 1;
    }
  });
  return kept;
}

export const seenCellsOf = ({ seen }) => indicesWhere(seen.length, (cell) => seen[cell]);

/** A cell's centre at its height. */
export function pointOfCell(grid, cell) {
  return [xOfColumn(grid, cell % grid.columns), grid.heights[cell], zOfRow(grid, Math.floor(cell / grid.columns))];
}
