// The last `patchFaceCount` faces of a mesh close the holes of removed objects, and were never scanned.
import { inChunks } from "../../utils/jobs.js";

const ON_FACE_M = 0.002;
const FACES_PER_CHUNK = 10_000;

const patchCornersOf = ({ faces, patchFaceCount }) => (patchFaceCount ? faces.subarray(-3 * patchFaceCount) : []);

function isWithinFaceBounds(point, positions, corners, face) {
  for (let axis = 0; axis < 3; axis++) {
    const a = positions[3 * corners[3 * face] + axis];
    const b = positions[3 * corners[3 * face + 1] + axis];
    const c = positions[3 * corners[3 * face + 2] + axis];
    if (point[axis] < Math.min(a, b, c) - ON_FACE_M || point[axis] > Math.max(a, b, c) + ON_FACE_M) return false;
  }
  return true;
}

/** Whether any of the `points`, which were picked on the scan, lies on a patch. */
export function* restsOnPatch(scan, points) {
  const corners = patchCornersOf(scan);
  let isFound = false;
  for (const point of points) {
    yield* inChunks(corners.length / 3, FACES_PER_CHUNK, (start, end) => {
      for (let face = start; face < end; face++) isFound ||= isWithinFaceBounds(point, scan.positions, corners, face);
    });
  }
  return isFound;
}

/** Whether a map, with a value or NaN for each vertex, reaches onto a patch. */
export const coversPatch = (scan, values) => patchCornersOf(scan).some((vertex) => !Number.isNaN(values[vertex]));
