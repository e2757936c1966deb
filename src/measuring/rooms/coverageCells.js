// A running room scan seen from above. Each cell has the lowest level surface in it, the highest one overhead, and the
// foot and top of whatever is upright.
import { keyOfCell } from "../../geometry/cellKeys.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { inChunks } from "../../utils/jobs.js";

export const COVERAGE_CELL_M = 0.2;

const SAMPLES_PER_CHUNK = 5000;
const CELLS_PER_CHUNK = 2000;
const LEVEL_NORMAL_Y = 0.85;
const OVERHEAD_NORMAL_Y = -0.5;
const UPRIGHT_NORMAL_Y = 0.3;

export const keyAt = (x, z) => keyOfCell(x / COVERAGE_CELL_M, 0, z / COVERAGE_CELL_M);
const middleOfCellM = (placeM) => (Math.floor(placeM / COVERAGE_CELL_M) + 0.5) * COVERAGE_CELL_M;

function emptyCell(x, z) {
  return {
    key: keyAt(x, z),
    centre: [middleOfCellM(x), middleOfCellM(z)],
    levelY: Infinity,
    overheadY: -Infinity,
    uprightTopY: -Infinity,
    uprightFootY: Infinity,
  };
}

function addSamples(cells, { positions, normals, weights }, start, end) {
  for (let sample = start; sample < end; sample++) {
    if (weights[sample] === 0) continue;
    const x = positions[3 * sample];
    const z = positions[3 * sample + 2];
    const key = keyAt(x, z);
    if (!cells.has(key)) cells.set(key, emptyCell(x, z));
    const cell = cells.get(key);
    const y = positions[3 * sample + 1];
    const normalY = normals[3 * sample + 1];
    if (normalY > LEVEL_NORMAL_Y && y < cell.levelY) cell.levelY = y;
    if (normalY < OVERHEAD_NORMAL_Y && y > cell.overheadY) cell.overheadY = y;
    if (normalY > UPRIGHT_NORMAL_Y || normalY < -UPRIGHT_NORMAL_Y) continue;
    if (y > cell.uprightTopY) cell.uprightTopY = y;
    if (y < cell.uprightFootY) cell.uprightFootY = y;
  }
}

/** What one block of mesh, in the scan's frame, shows of each cell in plan. */
export function* coverageOfBlock(mesh) {
  const surface = yield* surfaceOf(mesh);
  const cells = new Map();
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => addSamples(cells, surface, start, end));
  return [...cells.values()];
}

/** The cells of all the blocks, by `keyAt`. */
export function* mergeBlocks(blocks) {
  const cells = new Map();
  const merge = (cell) => {
    const known = cells.get(cell.key) ?? cell;
    cells.set(cell.key, {
      centre: cell.centre,
      levelY: Math.min(known.levelY, cell.levelY),
      overheadY: Math.max(known.overheadY, cell.overheadY),
      uprightTopY: Math.max(known.uprightTopY, cell.uprightTopY),
      uprightFootY: Math.min(known.uprightFootY, cell.uprightFootY),
    });
  };
  for (const block of blocks) {
    yield* inChunks(block.length, CELLS_PER_CHUNK, (start, end) => block.slice(start, end).forEach(merge));
  }
  return cells;
}
