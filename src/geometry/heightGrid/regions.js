import { range } from "d3-array";
import { cellCountOf } from "./heightGrid.js";
import { markCells } from "./marks.js";

const STEPS_PER_CHUNK = 6000;

/**
 * Splits the seen cells into regions, within which one can walk from cell to cell in steps of at most `mostStepM`.
 * `regionOf` holds each cell's region, or -1. `cellCounts` holds the size of each region.
 */
export function* findRegions(grid, mostStepM) {
  const { columns, heights, seen } = grid;
  const cellCount = cellCountOf(grid);
  const regionOf = new Int32Array(cellCount).fill(-1);
  const cellCounts = [];
  const isFree = seen.slice();
  const waiting = new Uint32Array(cellCount);
  let waitingCount = 0;
  let region = -1;
  let nextStart = 0;

  function takeIfNear(cell, fromHeightM) {
    const stepM = heights[cell] - fromHeightM;
    if (stepM > mostStepM || stepM < -mostStepM) return;
    isFree[cell] = 0;
    regionOf[cell] = region;
    cellCounts[region]++;
    waiting[waitingCount++] = cell;
  }

  function spreadFrom(cell) {
    if (isFree[cell - columns]) takeIfNear(cell - columns, heights[cell]);
    if (isFree[cell + columns]) takeIfNear(cell + columns, heights[cell]);
    if (isFree[cell - 1] && cell % columns > 0) takeIfNear(cell - 1, heights[cell]);
    if (isFree[cell + 1] && (cell + 1) % columns > 0) takeIfNear(cell + 1, heights[cell]);
  }

  function startNextRegion() {
    nextStart = isFree.indexOf(1, nextStart);
    if (nextStart < 0) return;
    cellCounts[++region] = 0;
    takeIfNear(nextStart, heights[nextStart]);
  }

  function walkOneChunk() {
    for (let step = 0; step < STEPS_PER_CHUNK && nextStart >= 0; step++) {
      if (waitingCount > 0) spreadFrom(waiting[--waitingCount]);
      else startNextRegion();
    }
  }

  while (nextStart >= 0) {
    walkOneChunk();
    yield;
  }
  return { regionOf, cellCounts };
}

export const regionsOfMarks = (frame, marks) => findRegions({ ...frame, heights: marks, seen: marks }, 0);

/** The regions of the unseen cells. `isEnclosed` tells for each whether it stays clear of the grid's edge. */
export function* findHoles(grid) {
  const isUnseen = yield* markCells(grid, (cell) => !grid.seen[cell]);
  const { regionOf, cellCounts } = yield* regionsOfMarks(grid, isUnseen);
  const { columns, rows } = grid;
  const edgeCells = [
    ...range(columns).flatMap((column) => [column, (rows - 1) * columns + column]),
    ...range(rows).flatMap((row) => [row * columns, (row + 1) * columns - 1]),
  ];
  const open = new Set(edgeCells.map((cell) => regionOf[cell]));
  return { regionOf, cellCounts, isEnclosed: cellCounts.map((_count, hole) => !open.has(hole)) };
}
