// A face takes a single photo, stretched evenly between its corners. That is only right for a small face,
// and a sensor may merge a flat wall into triangles a metre wide.
import { maxIndex, range } from "d3-array";
import { faceCountOf, joinMeshes } from "../../geometry/mesh.js";
import { distance, midpoint, pointAt } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";

const LONGEST_EDGE_M = 0.2;
// An edge any longer comes from a stray vertex.
const STRAY_EDGE_M = 20;
const MOST_PIECES = 400_000;
const FACES_PER_CHUNK = 6000;
const PIECES_PER_BATCH = 400;

function squaredLength(positions, from, to) {
  const dx = positions[3 * from] - positions[3 * to];
  const dy = positions[3 * from + 1] - positions[3 * to + 1];
  const dz = positions[3 * from + 2] - positions[3 * to + 2];
  return dx * dx + dy * dy + dz * dz;
}

function* findLongFaces(mesh) {
  const { positions, faces } = mesh;
  const longFaces = [];
  yield* inChunks(faceCountOf(mesh), FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      const a = faces[3 * face];
      const b = faces[3 * face + 1];
      const c = faces[3 * face + 2];
      const longest = Math.max(
        squaredLength(positions, a, b),
        squaredLength(positions, b, c),
        squaredLength(positions, c, a),
      );
      if (longest > LONGEST_EDGE_M * LONGEST_EDGE_M && longest < STRAY_EDGE_M * STRAY_EDGE_M) longFaces.push(face);
    }
  });
  return longFaces;
}

/** Halves the `waiting` triangles across their longest edges, and gives some that are small enough as a mesh. */
function takeBatchOfPieces(waiting) {
  const coordinates = [];
  while (waiting.length > 0 && coordinates.length < 9 * PIECES_PER_BATCH) {
    const corners = waiting.pop();
    const lengthsM = corners.map((corner, index) => distance(corner, corners[(index + 1) % 3]));
    const longest = maxIndex(lengthsM);
    const [a, b, c] = [0, 1, 2].map((step) => corners[(longest + step) % 3]);
    if (lengthsM[longest] > LONGEST_EDGE_M) waiting.push([a, midpoint(a, b), c], [midpoint(a, b), b, c]);
    else coordinates.push(...a, ...b, ...c);
  }
  return { positions: new Float32Array(coordinates), faces: new Uint32Array(range(coordinates.length / 3)) };
}

/**
 * A mesh in which each long face has collapsed and left small, unwelded ones in its place. An edge is halved by its
 * length alone, so both faces beside it are cut at the same points.
 */
export function* splitLongFaces(mesh) {
  const longFaces = yield* findLongFaces(mesh);
  if (longFaces.length === 0) return mesh;

  const faces = mesh.faces.slice();
  const batches = [];
  let pieceCount = 0;
  for (const face of longFaces) {
    if (pieceCount >= MOST_PIECES) break;
    const waiting = [[0, 1, 2].map((corner) => pointAt(mesh.positions, faces[3 * face + corner]))];
    faces.fill(0, 3 * face, 3 * face + 3);
    while (waiting.length > 0) {
      batches.push(takeBatchOfPieces(waiting));
      pieceCount += faceCountOf(batches.at(-1));
      yield;
    }
  }
  return yield* joinMeshes([{ positions: mesh.positions, faces }, ...batches]);
}
