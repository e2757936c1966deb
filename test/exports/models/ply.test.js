import { readPly } from "../../../src/exports/models/readPly.js";
import { writePly } from "../../../src/exports/models/writePly.js";
import { finishJob } from "../../../src/utils/jobs.js";

const TRIANGLE = {
  positions: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 0, -1),
  faces: Uint32Array.of(0, 1, 2),
  classes: Uint8Array.of(2),
};

const bytesOf = (scan) => finishJob(writePly(scan));
const scanOf = (bytes) => finishJob(readPly(bytes));

test("a mesh comes back with its faces and their classes", () => {
  expect(scanOf(bytesOf(TRIANGLE))).toEqual(TRIANGLE);
});

test("25,000 points come back with their normals", () => {
  const positions = Float32Array.from({ length: 75_000 }, (_, index) => index);
  const points = { positions, normals: positions.map(Math.sin) };

  expect(scanOf(bytesOf(points))).toEqual(points);
});

test("a file that is one byte short is refused as damaged", () => {
  expect(() => scanOf(bytesOf(TRIANGLE).slice(0, -1))).toThrow("storage.scanDamaged");
});
