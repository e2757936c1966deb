// What makes a pick quick: `{ scan, bounds, order, levels }`. `order` lists the scan's faces, or its points, so that
// neighbours stand together. `levels[0]` has the box around each block of that list, as its least and its greatest
// corner, and each further level has the boxes around groups of those in the level before.
import { inChunks, stage } from "../../utils/jobs.js";
import { groupIndices } from "../groups.js";
import { boundsOfScan, faceCountOf, isMesh, vertexCountOf } from "../mesh.js";

export const BLOCK_SIZE = 64;
export const GROUP_SIZE = 8;

const CELL_BITS = 6;
const CELLS_PER_SIDE = 2 ** CELL_BITS;
const CELL_COUNT = CELLS_PER_SIDE ** 3;
const ROWS_PER_CHUNK = 15_000;
const BOXES_PER_CHUNK = 100;

// A number's bits, three places apart. Woven together, three of them number the cells along a Z-order curve.
const SPREAD_BITS = Uint32Array.from({ length: CELLS_PER_SIDE }, (_, value) => parseInt(value.toString(2), 8));

function* cellsOfVertices({ positions }, { min, max }) {
  const [minX, minY, minZ] = min;
  const cellsPerMetre = (CELLS_PER_SIDE - 1) / Math.max(max[0] - minX, max[1] - minY, max[2] - minZ);
  const cells = new Uint32Array(vertexCountOf({ positions }));
  yield* inChunks(cells.length, ROWS_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const x = SPREAD_BITS[((positions[3 * vertex] - minX) * cellsPerMetre) | 0];
      const y = SPREAD_BITS[((positions[3 * vertex + 1] - minY) * cellsPerMetre) | 0];
      const z = SPREAD_BITS[((positions[3 * vertex + 2] - minZ) * cellsPerMetre) | 0];
      cells[vertex] = x | (y << 1) | (z << 2);
    }
  });
  return cells;
}

/** The faces in order of the cell of their first corner, or the points in order of their own. */
function* orderByCell(scan, vertexCells) {
  if (!isMesh(scan)) return (yield* groupIndices(vertexCells, CELL_COUNT)).members;
  const { faces } = scan;
  const faceCells = new Uint32Array(faceCountOf(scan));
  yield* inChunks(faceCells.length, ROWS_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) faceCells[face] = vertexCells[faces[3 * face]];
  });
  return (yield* groupIndices(faceCells, CELL_COUNT)).members;
}

function boxOfBlock({ positions, faces }, order, block) {
  const cornerCount = faces ? 3 : 1;
  const end = Math.min(order.length, (block + 1) * BLOCK_SIZE);
  let minX = Infinity;
  let minY = Infinity;
  let minZ = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  let maxZ = -Infinity;
  for (let place = block * BLOCK_SIZE; place < end; place++) {
    const first = 3 * order[place];
    for (let corner = 0; corner < cornerCount; corner++) {
      const at = faces ? 3 * faces[first + corner] : first;
      const x = positions[at];
      const y = positions[at + 1];
      const z = positions[at + 2];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
      if (z < minZ) minZ = z;
      if (z > maxZ) maxZ = z;
    }
  }
  return [minX, minY, minZ, maxX, maxY, maxZ];
}

function boxOfGroup(boxes, group) {
  const members = boxes.subarray(6 * group * GROUP_SIZE, 6 * (group + 1) * GROUP_SIZE);
  const box = members.slice(0, 6);
  for (let at = 6; at < members.length; at += 6) {
    for (let axis = 0; axis < 3; axis++) {
      box[axis] = Math.min(box[axis], members[at + axis]);
      box[3 + axis] = Math.max(box[3 + axis], members[at + 3 + axis]);
    }
  }
  return box;
}

function* levelOf(count, boxAt) {
  const boxes = new Float32Array(6 * count);
  yield* inChunks(count, BOXES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) boxes.set(boxAt(index), 6 * index);
  });
  return boxes;
}

export function* pickIndexOf(scan) {
  const bounds = yield* stage(0, 0.1, boundsOfScan(scan));
  const cells = yield* stage(0.1, 0.25, cellsOfVertices(scan, bounds));
  const order = yield* stage(0.25, 0.5, orderByCell(scan, cells));
  const blocks = levelOf(Math.ceil(order.length / BLOCK_SIZE), (block) => boxOfBlock(scan, order, block));
  const levels = [yield* stage(0.5, 1, blocks)];
  while (levels.at(-1).length > 6 * GROUP_SIZE) {
    const boxes = levels.at(-1);
    levels.push(yield* levelOf(Math.ceil(boxes.length / 6 / GROUP_SIZE), (group) => boxOfGroup(boxes, group)));
  }
  return { scan, bounds, order, levels };
}
