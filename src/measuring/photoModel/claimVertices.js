// The plane finder stops short of the corners, which the sensor has rounded. So each plane spreads on from vertex to
// vertex. What two planes reach is a corner between them, and what only one reaches is the foot of something else.
import { groupIndices } from "../../geometry/groups.js";
import { vertexCountOf } from "../../geometry/mesh.js";
import { dot } from "../../geometry/vector3.js";
import { inChunks, stage } from "../../utils/jobs.js";

export const NO_PLANE = -1;

// How far a rounded corner strays from its planes, and how wide it is.
const CORNER_HEIGHT_M = 0.06;
const CORNER_WIDTH_M = 0.25;
// A vertex this near a plane that it hangs together with is only a wave in the scan.
const WAVE_M = 0.025;

const FACES_PER_CHUNK = 6000;
const SPREADS_PER_CHUNK = 2000;
const VERTICES_PER_CHUNK = 30_000;

function heightOver({ normal, offsetM }, positions, vertex) {
  const at = 3 * vertex;
  return Math.abs(normal[0] * positions[at] + normal[1] * positions[at + 1] + normal[2] * positions[at + 2] - offsetM);
}

/** Lets a plane reach a vertex that lies `wayM` beyond its patches, unless that is too far from it. */
function reach(claims, plane, vertex, wayM) {
  const heightM = heightOver(plane, claims.mesh.positions, vertex);
  if (heightM > CORNER_HEIGHT_M || wayM > CORNER_WIDTH_M) return;
  const isFirstClaim = claims.planeOf[vertex] === NO_PLANE;
  if (!isFirstClaim || wayM === 0 || heightM <= WAVE_M) claims.isFirm[vertex] = 1;
  if (isFirstClaim || heightM < claims.heightsM[vertex]) {
    claims.planeOf[vertex] = plane.index;
    claims.heightsM[vertex] = heightM;
  }
  claims.lastReachedBy[vertex] = plane.index;
  claims.waysM[vertex] = wayM;
  claims.queue[claims.queued++] = vertex;
}

function reachFaces(claims, plane, members, start, end) {
  const { mesh, lastReachedBy } = claims;
  const { faces } = mesh;
  for (let index = start; index < end; index++) {
    for (let at = 3 * members[index], last = at + 2; at <= last; at++) {
      if (lastReachedBy[faces[at]] !== plane.index) reach(claims, plane, faces[at], 0);
    }
  }
}

function reachNeighbour(claims, plane, from, to) {
  const { positions } = claims.mesh;
  const dx = positions[3 * to] - positions[3 * from];
  const dy = positions[3 * to + 1] - positions[3 * from + 1];
  const dz = positions[3 * to + 2] - positions[3 * from + 2];
  reach(claims, plane, to, claims.waysM[from] + Math.sqrt(dx * dx + dy * dy + dz * dz));
}

function spreadFromQueue(claims, plane, start, end) {
  const { mesh, corners, queue, lastReachedBy } = claims;
  const { faces } = mesh;
  const { starts, members } = corners;
  const planeIndex = plane.index;
  for (let index = start; index < end; index++) {
    const vertex = queue[index];
    for (let entry = starts[vertex]; entry < starts[vertex + 1]; entry++) {
      const corner = members[entry];
      const neighbour = faces[corner % 3 === 2 ? corner - 2 : corner + 1];
      if (lastReachedBy[neighbour] !== planeIndex) reachNeighbour(claims, plane, vertex, neighbour);
    }
  }
}

function* spreadPlane(claims, { normal, centre, members }, index) {
  const plane = { index, normal, offsetM: dot(normal, centre) };
  claims.queued = 0;
  yield* inChunks(members.length, FACES_PER_CHUNK, (start, end) => reachFaces(claims, plane, members, start, end));
  let spread = 0;
  while (spread < claims.queued) {
    const end = Math.min(claims.queued, spread + SPREADS_PER_CHUNK);
    spreadFromQueue(claims, plane, spread, end);
    spread = end;
    yield;
  }
}

/** For each vertex of a welded mesh, the index of the plane that it belongs on, or `NO_PLANE`. */
export function* claimVertices(mesh, planes) {
  const count = vertexCountOf(mesh);
  const claims = {
    mesh,
    corners: yield* stage(0, 0.3, groupIndices(mesh.faces, count)),
    planeOf: new Int16Array(count).fill(NO_PLANE),
    heightsM: new Float32Array(count),
    isFirm: new Uint8Array(count),
    lastReachedBy: new Int16Array(count).fill(NO_PLANE),
    waysM: new Float32Array(count),
    queue: new Uint32Array(count),
    queued: 0,
  };
  for (const [index, plane] of planes.entries()) yield* stage(0.3, 0.3, spreadPlane(claims, plane, index));

  const { planeOf, isFirm } = claims;
  yield* inChunks(count, VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) if (!isFirm[vertex]) planeOf[vertex] = NO_PLANE;
  });
  return planeOf;
}
