// Space cut into cubic cells, each of which sums the samples that fell in it. Cells are found through bricks of
// 8 × 8 × 8, since a Map with an entry for every cell would stall the screen each time that it grew.
import { POINT_SPACING_M } from "../../geometry/surface.js";

/** Cells are numbered from 1, so that a new brick is empty. */
export const NO_CELL = 0;

/** A cell's sums lie side by side: its weight, then its weighted position and its weighted normal. */
export const SUMS_PER_CELL = 7;
export const POSITION = 1;
export const NORMAL = 4;

const BRICK_BITS = 3;
const WITHIN_BRICK = (1 << BRICK_BITS) - 1;
const CELLS_PER_BRICK = 1 << (3 * BRICK_BITS);
// Keys repeat after this many bricks, which is over a kilometre.
const BRICKS_ACROSS = 16_384;
// A scanned surface fills about a hundred cells of a brick. Scattered samples run out of bricks before cells.
const LEAST_MEAN_CELLS_IN_BRICK = 64;

export function createCells(mostCells) {
  return {
    count: 0,
    mostCells,
    isFull: false,
    bricks: new Map(),
    sums: new Float32Array(SUMS_PER_CELL * (mostCells + 1)),
  };
}

const brickKeyOf = (x, y, z) =>
  ((y >> BRICK_BITS) * BRICKS_ACROSS + (z >> BRICK_BITS)) * BRICKS_ACROSS + (x >> BRICK_BITS);
const slotOf = (x, y, z) =>
  ((((y & WITHIN_BRICK) << BRICK_BITS) | (z & WITHIN_BRICK)) << BRICK_BITS) | (x & WITHIN_BRICK);

/** The cell at whole-numbered coordinates, or `NO_CELL`. */
export function cellAt({ bricks }, x, y, z) {
  return bricks.get(brickKeyOf(x, y, z))?.[slotOf(x, y, z)] ?? NO_CELL;
}

function openCell(cells, x, y, z) {
  const { bricks, mostCells } = cells;
  cells.isFull = cells.count === mostCells || bricks.size * LEAST_MEAN_CELLS_IN_BRICK >= mostCells;
  if (cells.isFull) return NO_CELL;

  const key = brickKeyOf(x, y, z);
  if (!bricks.has(key)) bricks.set(key, new Uint32Array(CELLS_PER_BRICK));
  bricks.get(key)[slotOf(x, y, z)] = ++cells.count;
  return cells.count;
}

/** Adds `samples[start…end]` of a depth frame's surface. Once the cells are full, only those in use take any. */
export function addToCells(cells, { positions, normals, weights }, samples, start, end) {
  const { sums } = cells;
  const floor = Math.floor;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    const at = 3 * sample;
    const x = floor(positions[at] / POINT_SPACING_M);
    const y = floor(positions[at + 1] / POINT_SPACING_M);
    const z = floor(positions[at + 2] / POINT_SPACING_M);
    const cell = cellAt(cells, x, y, z) || openCell(cells, x, y, z);
    if (cell === NO_CELL) continue;

    // A pixel that covers little surface saw it from near and straight on, and deserves more trust.
    const trust = 1 / weights[sample];
    const to = SUMS_PER_CELL * cell;
    sums[to] += trust;
    for (let axis = 0; axis < 3; axis++) {
      sums[to + POSITION + axis] += trust * positions[at + axis];
      sums[to + NORMAL + axis] += trust * normals[at + axis];
    }
  }
}
