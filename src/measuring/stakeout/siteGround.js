import { median } from "d3-array";
import { frameAround, heightAt, isSeenAt, planBoundsOf } from "../../geometry/heightGrid/heightGrid.js";
import { heightGridOfScan } from "../../geometry/heightGrid/ofScan.js";
import { boundsOfScan, faceCountOf, joinMeshes, vertexCountOf } from "../../geometry/mesh.js";
import { keepFaces } from "../../geometry/scans/keepFaces.js";
import { pointAt } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { spreadIndices } from "../../utils/lists.js";

const GRID_SIZE = { finestCellM: 0.1, mostCells: 250_000 };
const FACES_PER_CHUNK = 5000;
const VERTICES_TO_COMPARE = 1000;
const LEAST_COMMON_VERTICES = 30;

/** A height grid that is quick to make, and good enough to draw on. Null for an empty scan. */
export function* roughGroundOf(scan) {
  const { min, max } = yield* boundsOfScan(scan);
  if (![...min, ...max].every(Number.isFinite)) return null;
  return yield* heightGridOfScan(scan, frameAround(planBoundsOf({ min, max }), GRID_SIZE), min[1]);
}

/** Whether a face looks upwards, and reaches over ground that has not been seen. */
function isNewGround({ positions, faces }, face, ground) {
  const a = 3 * faces[3 * face];
  const b = 3 * faces[3 * face + 1];
  const c = 3 * faces[3 * face + 2];
  const ax = positions[a];
  const az = positions[a + 2];
  const bx = positions[b];
  const bz = positions[b + 2];
  const cx = positions[c];
  const cz = positions[c + 2];
  const looksUp = (bz - az) * (cx - ax) > (bx - ax) * (cz - az);
  return looksUp && !isSeenAt(ground, (ax + bx + cx) / 3, (az + bz + cz) / 3);
}

/** An earlier `{ scan, ground }` with what a later scan adds. The earlier stays as it was, before any digging. */
export function* extendGround(earlier, laterScan) {
  const added = new Uint32Array(faceCountOf(laterScan));
  let count = 0;
  yield* inChunks(added.length, FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) if (isNewGround(laterScan, face, earlier.ground)) added[count++] = face;
  });
  return yield* joinMeshes([earlier.scan, yield* keepFaces(laterScan, added.subarray(0, count))]);
}

/** How much higher a scan lies than the ground where both were seen. It is 0 if they have too little in common. */
export function riseOverGround(scan, ground) {
  const rises = spreadIndices(vertexCountOf(scan), VERTICES_TO_COMPARE)
    .map((vertex) => pointAt(scan.positions, vertex))
    .filter(([x, , z]) => isSeenAt(ground, x, z))
    .map(([x, y, z]) => y - heightAt(ground, x, z));
  return rises.length < LEAST_COMMON_VERTICES ? 0 : median(rises);
}
