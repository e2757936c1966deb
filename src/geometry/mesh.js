// A mesh is `{ positions: Float32Array, faces: Uint32Array, classes: Uint8Array | null }`, with a class for each face.
// Dense points are `{ positions: Float32Array, normals: Float32Array }`. A scan is either.
// Faces and normals point into free space.
import { sum } from "d3-array";
import { inChunks } from "../utils/jobs.js";

/** ARKit's labels. They are often wrong, and a mesh may have none. */
export const FACE_CLASS = { none: 0, wall: 1, floor: 2, ceiling: 3, table: 4, seat: 5, window: 6, door: 7 };

/** No walk leads this far from where it began. A vertex any further off, or one that is not a number, is broken. */
export const FARTHEST_VERTEX_M = 5000;

const VERTICES_PER_CHUNK = 20_000;
const NUMBERS_PER_CHUNK = 60_000;

export const isMesh = (scan) => Boolean(scan.faces);
export const vertexCountOf = (scan) => scan.positions.length / 3;
export const faceCountOf = (mesh) => mesh.faces.length / 3;

function growBounds({ min, max }, positions, start, end) {
  for (let axis = 0; axis < 3; axis++) {
    let least = min[axis];
    let most = max[axis];
    for (let at = 3 * start + axis; at < 3 * end; at += 3) {
      const value = positions[at];
      if (value < least && value > -FARTHEST_VERTEX_M) least = value;
      if (value > most && value < FARTHEST_VERTEX_M) most = value;
    }
    min[axis] = least;
    max[axis] = most;
  }
}

/** The box `{ min, max }` around a scan. Broken coordinates are passed over. */
export function* boundsOfScan(scan) {
  const bounds = { min: [Infinity, Infinity, Infinity], max: [-Infinity, -Infinity, -Infinity] };
  yield* inChunks(vertexCountOf(scan), VERTICES_PER_CHUNK, (start, end) =>
    growBounds(bounds, scan.positions, start, end),
  );
  return bounds;
}

function copyNumbers(source, target) {
  return inChunks(source.length, NUMBERS_PER_CHUNK, (start, end) => target.set(source.subarray(start, end), start));
}

function copyShifted(indices, target, shift) {
  return inChunks(indices.length, NUMBERS_PER_CHUNK, (start, end) => {
    for (let at = start; at < end; at++) target[at] = indices[at] + shift;
  });
}

/** One mesh from several. Vertices that they share are not welded. */
export function* joinMeshes(meshes) {
  const faceCount = sum(meshes, faceCountOf);
  const positions = new Float32Array(3 * sum(meshes, vertexCountOf));
  const faces = new Uint32Array(3 * faceCount);
  const classes = meshes.some((mesh) => mesh.classes) ? new Uint8Array(faceCount) : null;

  let firstVertex = 0;
  let firstFace = 0;
  for (const mesh of meshes) {
    yield* copyNumbers(mesh.positions, positions.subarray(3 * firstVertex));
    yield* copyShifted(mesh.faces, faces.subarray(3 * firstFace), firstVertex);
    if (mesh.classes) classes.set(mesh.classes, firstFace);
    firstVertex += vertexCountOf(mesh);
    firstFace += faceCountOf(mesh);
  }
  return { positions, faces, classes };
}
