// Noise spreads a surface over a stack of cells. The heaviest cell of each stack speaks for it with the stack's mean,
// so that the points lie in one layer and a point stands for about one cell's worth of surface.
import { POINT_SPACING_M } from "../../geometry/samples/surface.js";
import { inChunks } from "../../utils/jobs.js";
import { cellAt, NO_CELL, NORMAL, POSITION, SUMS_PER_CELL } from "./cells.js";

const STACK_STEPS = [-1, 1, -2, 2];
// Keeps the two faces of a thin board apart, and the two sides of an edge.
const SAME_SIDE_COSINE = 0.6;
const CELLS_PER_CHUNK = 1000;

function normalProduct(sums, first, second) {
  const a = first + NORMAL;
  const b = second + NORMAL;
  return sums[a] * sums[b] + sums[a + 1] * sums[b + 1] + sums[a + 2] * sums[b + 2];
}

function faceSameWay(sums, first, second) {
  const sizes = Math.sqrt(normalProduct(sums, first, first) * normalProduct(sums, second, second));
  return normalProduct(sums, first, second) > SAME_SIDE_COSINE * sizes;
}

/** The axis that lies nearest to the direction which starts at `numbers[at]`. */
export function nearestAxis(numbers, at) {
  const x = Math.abs(numbers[at]);
  const y = Math.abs(numbers[at + 1]);
  const z = Math.abs(numbers[at + 2]);
  if (y >= x && y >= z) return 1;
  return x >= z ? 0 : 2;
}

/** Sums a cell's stack into `total`. Gives false if the stack has a heavier cell. */
function sumStack(cells, cell, total) {
  const { sums } = cells;
  const at = SUMS_PER_CELL * cell;
  const weight = sums[at];
  const x = Math.floor(sums[at + POSITION] / weight / POINT_SPACING_M);
  const y = Math.floor(sums[at + POSITION + 1] / weight / POINT_SPACING_M);
  const z = Math.floor(sums[at + POSITION + 2] / weight / POINT_SPACING_M);
  const axis = nearestAxis(sums, at + NORMAL);

  for (let sum = 0; sum < SUMS_PER_CELL; sum++) total[sum] = sums[at + sum];
  for (let index = 0; index < STACK_STEPS.length; index++) {
    const step = STACK_STEPS[index];
    const other = cellAt(cells, axis === 0 ? x + step : x, axis === 1 ? y + step : y, axis === 2 ? z + step : z);
    const otherAt = SUMS_PER_CELL * other;
    if (other === NO_CELL || !faceSameWay(sums, at, otherAt)) continue;
    if (sums[otherAt] > weight) return false;
    for (let sum = 0; sum < SUMS_PER_CELL; sum++) total[sum] += sums[otherAt + sum];
  }
  return true;
}

/** Gives `{ count, positions, normals, trusts }`, where a trust is the weight of all that saw the point. */
export function* pointsOfCells(cells) {
  const positions = new Float32Array(3 * cells.count);
  const normals = new Float32Array(3 * cells.count);
  const trusts = new Float32Array(cells.count);
  const total = new Float64Array(SUMS_PER_CELL);
  let count = 0;
  yield* inChunks(cells.count, CELLS_PER_CHUNK, (start, end) => {
    for (let cell = start + 1; cell <= end; cell++) {
      if (!sumStack(cells, cell, total)) continue;
      const normalSize = Math.sqrt(normalProduct(total, 0, 0));
      for (let axis = 0; axis < 3; axis++) {
        positions[3 * count + axis] = total[POSITION + axis] / total[0];
        normals[3 * count + axis] = total[NORMAL + axis] / normalSize;
      }
      trusts[count++] = total[0];
    }
  });
  return { count, positions, normals, trusts };
}
