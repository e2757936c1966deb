import { surfaceOf } from "../../geometry/samples/surface.js";
import { weldMesh } from "../../geometry/scans/weld.js";
import { dot } from "../../geometry/vector3.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { findBuiltPlanes } from "./builtPlanes.js";
import { claimVertices, NO_PLANE } from "./claimVertices.js";
import { splitLongFaces } from "./splitLongFaces.js";
import { straightenCorners } from "./straightenCorners.js";

const VERTICES_PER_CHUNK = 10_000;

function pressOntoPlanes({ positions }, planes, planeOf) {
  const offsetsM = planes.map(({ normal, centre }) => dot(normal, centre));
  return inChunks(planeOf.length, VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const plane = planeOf[vertex];
      if (plane === NO_PLANE) continue;
      const normal = planes[plane].normal;
      const at = 3 * vertex;
      const heightM =
        normal[0] * positions[at] + normal[1] * positions[at + 1] + normal[2] * positions[at + 2] - offsetsM[plane];
      positions[at] -= heightM * normal[0];
      positions[at + 1] -= heightM * normal[1];
      positions[at + 2] -= heightM * normal[2];
    }
  });
}

/**
 * A copy of a mesh with flat walls, floors, ceilings and countertops, and straight corners between them. All else keeps
 * its scanned shape. It is welded first and vertices only move, so no crack can open. The phone was at `standpoint`.
 */
export function* flattenScan(scan, standpoint) {
  const mesh = yield* stage(0.05, 0.2, weldMesh(yield* stage(0, 0.05, splitLongFaces(scan))));
  const planes = yield* stage(0.3, 0.7, findBuiltPlanes(yield* stage(0.2, 0.3, surfaceOf(mesh)), standpoint));
  const planeOf = yield* stage(0.7, 0.9, claimVertices(mesh, planes));
  yield* stage(0.9, 0.95, pressOntoPlanes(mesh, planes, planeOf));
  yield* stage(0.95, 1, straightenCorners(mesh, planes, planeOf));
  return mesh;
}
