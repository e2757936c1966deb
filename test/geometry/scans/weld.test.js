import { faceCountOf, vertexCountOf } from "../../../src/geometry/mesh.js";
import { weldMesh } from "../../../src/geometry/scans/weld.js";
import { finishJob } from "../../../src/utils/jobs.js";

/** A square of two faces, of which the second has its own copies of the shared corners, moved by `offM`. */
function weldSquare(offM) {
  const positions = Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0, 1, 0, offM, 1, 1, 0, 0, 1, offM);
  return finishJob(weldMesh({ positions, faces: Uint32Array.of(0, 1, 2, 3, 4, 5) }));
}

test("copies of a vertex that differ by rounding become one", () => {
  expect(vertexCountOf(weldSquare(-0.00001))).toBe(4);
});

test("vertices 2 mm apart stay apart", () => {
  expect(vertexCountOf(weldSquare(0.002))).toBe(6);
});

test.each([NaN, Infinity])("a face with a corner at %s is left out", (offM) => {
  expect(faceCountOf(weldSquare(offM))).toBe(1);
});
