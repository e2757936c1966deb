// The sensor smears edges that it sees from afar or in a quick turn, and still calls them confident. Such a ghost is
// seen far less than the true surface beside it, which faces the same way.
import { keyOfCell } from "../../geometry/cellKeys.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { nearestAxis } from "./pointsOfCells.js";

const BLOCK_M = 0.16;
const SIDES = 6;
const LEAST_SHARE_OF_BEST_TRUST = 0.06;
const POINTS_PER_CHUNK = 4000;

/** Points share a group if they lie in one block and face the same of its six sides. */
function groupOf(positions, normals, at) {
  const block = keyOfCell(positions[at] / BLOCK_M, positions[at + 1] / BLOCK_M, positions[at + 2] / BLOCK_M);
  const axis = nearestAxis(normals, at);
  const side = 2 * axis + (normals[at + axis] > 0 ? 1 : 0);
  return block * SIDES + side;
}

/** Moves the true points to the front of their arrays, and gives them as `{ positions, normals }`. */
export function* withoutGhosts({ count, positions, normals, trusts }) {
  const bestTrusts = new Map();
  let filled = 0;

  function noteBest(start, end) {
    for (let point = start; point < end; point++) {
      const group = groupOf(positions, normals, 3 * point);
      if (trusts[point] > (bestTrusts.get(group) ?? 0)) bestTrusts.set(group, trusts[point]);
    }
  }

  function keepTrue(start, end) {
    for (let point = start; point < end; point++) {
      const at = 3 * point;
      if (trusts[point] < LEAST_SHARE_OF_BEST_TRUST * bestTrusts.get(groupOf(positions, normals, at))) continue;
      for (let axis = 0; axis < 3; axis++) {
        positions[filled] = positions[at + axis];
        normals[filled++] = normals[at + axis];
      }
    }
  }

  yield* stage(0, 0.5, inChunks(count, POINTS_PER_CHUNK, noteBest));
  yield* stage(0.5, 1, inChunks(count, POINTS_PER_CHUNK, keepTrue));
  return { positions: positions.subarray(0, filled), normals: normals.subarray(0, filled) };
}
