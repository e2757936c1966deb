// Space cut into cubic cells, each of which sums the samples that fell in it. Cells are found through bricks of
// 8 × 8 × 8, since a Map with an entry for every cell would stall the screen each time that it grew.
import { POINT_SPACING_M } from "../../geometry/samples/surface.js";

/** Cells are numbered from 1, so that a new brick is empty. */
export const NO_CELL = 0;

/** A cell's sums lie side by side: its weight, then its weighted position and its weighted normal. */
export const SUMS_PER_CELL = 7;
export const POSITION = 1;
export const NORMAL = 4;

const CELLS_PER_BRICK = 8 ** 3;
// A scanned surface fills about a hundred cells of a brick. Scattered samples run out of bricks before cells.
const LEAST_MEAN_CELLS_IN_BRICK = 64;

/** Empty cells, of which at most `mostCells` will be used, all within `radiusM` of `centre`. */
export function createCells({ centre, radiusM, mostCells }) {
  return {
    middle: centre.map((valueM) => valueM / POINT_SPACING_M - 0.5),
    radiusSquared: (radiusM / POINT_SPACING_M) ** 2,
    count: 0,
    mostCells,
    isFull: false,
    bricks: new Map(),
    sums: new Float32Array(SUMS_PER_CELL * (mostCells + 1)),
  };
}

// A coordinate's lowest three bits place the cell in its brick, and the rest name the brick. Keys stay small
// integers, which a Map finds fastest, by repeating after 82 m.
const brickKeyOf = (x, y, z) => ((y >> 3) * 1024 + (z >> 3)) * 1024 + (x >> 3);
const slotOf = (x, y, z) => ((y & 7) << 6) | ((z & 7) << 3) | (x & 7);

/** The cell at whole-numbered coordinates, or `NO_CELL`. */
export function cellAt({ bricks }, x, y, z) {
  return bricks.get(brickKeyOf(x, y, z))?.[slotOf(x, y, z)] ?? NO_CELL;
}

function openBrick(bricks, key) {
  const brick = new Uint32Array(CELLS_PER_BRICK);
  bricks.set(key, brick);
  return brick;
}

function openCell(cells, knownBrick, x, y, z) {
  const { bricks, mostCells, middle } = cells;
  const dx = x - middle[0];
  const dy = y - middle[1];
  const dz = z - middle[2];
  if (dx * dx + dy * dy + dz * dz > cells.radiusSquared) return NO_CELL;

  cells.isFull = cells.count === mostCells || bricks.size * LEAST_MEAN_CELLS_IN_BRICK >= mostCells;
  if (cells.isFull) return NO_CELL;

  const brick = knownBrick ?? openBrick(bricks, brickKeyOf(x, y, z));
  brick[slotOf(x, y, z)] = ++cells.count;
  return cells.count;
}

/** Adds the samples `start…end` of a depth frame's surface. Once the cells are full, only those in use take any. */
export function addToCells(cells, { positions, normals, weights }, start, end) {
  const { sums, bricks } = cells;
  const floor = Math.floor;
  const cellM = POINT_SPACING_M;
  let brick;
  let lastBrickKey;
  for (let sample = start; sample < end; sample++) {
    const at = 3 * sample;
    const xM = positions[at];
    const yM = positions[at + 1];
    const zM = positions[at + 2];
    const x = floor(xM / cellM);
    const y = floor(yM / cellM);
    const z = floor(zM / cellM);
    const brickKey = brickKeyOf(x, y, z);
    // Most pixels fall in the same brick as the one before.
    if (brickKey !== lastBrickKey || !brick) brick = bricks.get(brickKey);
    lastBrickKey = brickKey;
    const cell = brick?.[slotOf(x, y, z)] || openCell(cells, brick, x, y, z);
    if (cell === NO_CELL) continue;

    // A pixel that covers little surface saw it from near and straight on, and deserves more trust.
    const trust = 1 / weights[sample];
    const to = SUMS_PER_CELL * cell;
    const position = to + POSITION;
    const normal = to + NORMAL;
    sums[to] += trust;
    sums[position] += trust * xM;
    sums[position + 1] += trust * yM;
    sums[position + 2] += trust * zM;
    sums[normal] += trust * normals[at];
    sums[normal + 1] += trust * normals[at + 1];
    sums[normal + 2] += trust * normals[at + 2];
  }
}
