import { inChunks } from "../../utils/jobs.js";
import { vertexCountOf } from "../mesh.js";

const FACES_PER_CHUNK = 8000;

/** A new mesh of the faces whose indices are in `kept`, with only the vertices that they use. */
export function* keepFaces(mesh, kept) {
  const { positions: oldPositions, faces: oldFaces, classes: oldClasses } = mesh;
  const positions = new Float32Array(Math.min(oldPositions.length, 9 * kept.length));
  const faces = new Uint32Array(3 * kept.length);
  const classes = oldClasses ? new Uint8Array(kept.length) : null;
  const newIndexOf = new Int32Array(vertexCountOf(mesh)).fill(-1);
  let vertexCount = 0;
  yield* inChunks(kept.length, FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      if (classes) classes[face] = oldClasses[kept[face]];
      for (let from = 3 * kept[face], to = 3 * face; to < 3 * face + 3; from++, to++) {
        const vertex = oldFaces[from];
        if (newIndexOf[vertex] < 0) {
          positions[3 * vertexCount] = oldPositions[3 * vertex];
          positions[3 * vertexCount + 1] = oldPositions[3 * vertex + 1];
          positions[3 * vertexCount + 2] = oldPositions[3 * vertex + 2];
          newIndexOf[vertex] = vertexCount++;
        }
        faces[to] = newIndexOf[vertex];
      }
    }
  });
  return { positions: positions.slice(0, 3 * vertexCount), faces, classes };
}
