import { boundsOfScan, FACE_CLASS, joinMeshes } from "../../src/geometry/mesh.js";
import { keepFaces } from "../../src/geometry/scans/keepFaces.js";
import { finishJob } from "../../src/utils/jobs.js";

const triangleAt = (x, classes = null) => ({
  positions: Float32Array.of(x, 0, 0, x, 0, 1, x + 1, 0, 0),
  faces: Uint32Array.of(0, 1, 2),
  classes,
});

test("a face that is kept from joined meshes is as it was, with its class", () => {
  const wall = triangleAt(5, Uint8Array.of(FACE_CLASS.wall));
  const both = finishJob(joinMeshes([triangleAt(0), wall]));

  expect(finishJob(keepFaces(both, [1]))).toEqual(wall);
});

test.each([NaN, Infinity, -1e9])("a vertex at %d is left out of the bounds", (broken) => {
  const positions = Float32Array.of(broken, broken, broken, 1, 2, 3, 4, 0, 5);

  expect(finishJob(boundsOfScan({ positions }))).toEqual({ min: [1, 0, 3], max: [4, 2, 5] });
});
