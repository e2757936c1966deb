import { keyOfCell } from "../../geometry/cellKeys.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { keepFaces } from "../../geometry/scans/keepFaces.js";
import { inChunks } from "../../utils/jobs.js";
import { roomNearest } from "./whichRoom.js";

const CELL_M = 0.2;
const FACES_PER_CHUNK = 200;

/**
 * A room's scan also holds what had been seen of the other `rooms`. This keeps the faces that have the room in front
 * of them, so that the two sides of a thin wall go each to its own.
 */
export function* ownFacesOf(room, mesh, rooms) {
  const { count, positions, normals } = yield* surfaceOf(mesh);
  const isOwnByCell = new Map();
  const kept = [];
  const cellInFront = (at) => Math.round(positions[at] / CELL_M + normals[at]);

  yield* inChunks(count, FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      const x = cellInFront(3 * face);
      const y = cellInFront(3 * face + 1);
      const z = cellInFront(3 * face + 2);
      const key = keyOfCell(x, y, z);
      if (!isOwnByCell.has(key)) {
        isOwnByCell.set(key, roomNearest(rooms, [x * CELL_M, y * CELL_M, z * CELL_M]) === room);
      }
      if (isOwnByCell.get(key)) kept.push(face);
    }
  });
  return yield* keepFaces(mesh, kept);
}
