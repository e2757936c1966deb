import { inChunks, stage } from "../../utils/jobs.js";
import { faceCountOf, FARTHEST_VERTEX_M, vertexCountOf } from "../mesh.js";

// Each block brings its copy of a border vertex through a transform of its own, so the copies differ a little.
const SAME_WITHIN_M = 0.0005;
const CELL_M = 0.012;
const VERTICES_PER_CHUNK = 3000;
const FACES_PER_CHUNK = 15_000;
const NONE = -1;

// The cells are hashed into a typed array, since a Map of a million vertices stalls the thread each time it grows.
const bucketOf = (x, y, z, bucketCount) =>
  ((Math.imul(x, 73856093) ^ Math.imul(y, 19349663) ^ Math.imul(z, 83492791)) >>> 2) % bucketCount;

function twinInBucket({ positions, firstIn, next }, bucket, x, y, z) {
  for (let vertex = firstIn[bucket]; vertex !== NONE; vertex = next[vertex]) {
    const dx = positions[3 * vertex] - x;
    const dy = positions[3 * vertex + 1] - y;
    const dz = positions[3 * vertex + 2] - z;
    if (dx * dx + dy * dy + dz * dz <= SAME_WITHIN_M * SAME_WITHIN_M) return vertex;
  }
  return NONE;
}

/** The kept vertex at this place. If there is none yet, one is added. */
function vertexAt(kept, x, y, z) {
  const { positions, firstIn, next } = kept;
  const floor = Math.floor;
  for (let cellX = floor((x - SAME_WITHIN_M) / CELL_M); cellX <= (x + SAME_WITHIN_M) / CELL_M; cellX++) {
    for (let cellY = floor((y - SAME_WITHIN_M) / CELL_M); cellY <= (y + SAME_WITHIN_M) / CELL_M; cellY++) {
      for (let cellZ = floor((z - SAME_WITHIN_M) / CELL_M); cellZ <= (z + SAME_WITHIN_M) / CELL_M; cellZ++) {
        const twin = twinInBucket(kept, bucketOf(cellX, cellY, cellZ, firstIn.length), x, y, z);
        if (twin !== NONE) return twin;
      }
    }
  }
  const vertex = kept.count++;
  const bucket = bucketOf(floor(x / CELL_M), floor(y / CELL_M), floor(z / CELL_M), firstIn.length);
  positions[3 * vertex] = x;
  positions[3 * vertex + 1] = y;
  positions[3 * vertex + 2] = z;
  next[vertex] = firstIn[bucket];
  firstIn[bucket] = vertex;
  return vertex;
}

function* weldVertices(mesh) {
  const count = vertexCountOf(mesh);
  const { positions } = mesh;
  const firstIn = new Int32Array(count + 1).fill(NONE);
  const kept = { count: 0, positions: new Float32Array(3 * count), firstIn, next: new Int32Array(count) };
  const keptAs = new Int32Array(count);
  yield* inChunks(count, VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const x = positions[3 * vertex];
      const y = positions[3 * vertex + 1];
      const z = positions[3 * vertex + 2];
      keptAs[vertex] = x * x + y * y + z * z < FARTHEST_VERTEX_M * FARTHEST_VERTEX_M ? vertexAt(kept, x, y, z) : NONE;
    }
  });
  return { positions: kept.positions.subarray(0, 3 * kept.count), keptAs };
}

/** A copy with one vertex for each place, and no classes. Faces that collapse or have a broken corner are left out. */
export function* weldMesh(mesh) {
  const { positions, keptAs } = yield* stage(0, 0.8, weldVertices(mesh));
  const source = mesh.faces;
  const faces = new Uint32Array(source.length);
  let filled = 0;
  yield* inChunks(faceCountOf(mesh), FACES_PER_CHUNK, (start, end) => {
    for (let at = 3 * start; at < 3 * end; at += 3) {
      const a = keptAs[source[at]];
      const b = keptAs[source[at + 1]];
      const c = keptAs[source[at + 2]];
      if (a === NONE || b === NONE || c === NONE || a === b || b === c || c === a) continue;
      faces[filled++] = a;
      faces[filled++] = b;
      faces[filled++] = c;
    }
  });
  return { positions, faces: faces.subarray(0, filled), classes: null };
}
