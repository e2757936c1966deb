import { range, sum } from "d3-array";
import { surfaceOfDepth } from "../../../src/geometry/samples/depthFrame.js";
import { IDENTITY, turnAndShift } from "../../../src/geometry/transform.js";
import { distance, pointAt } from "../../../src/geometry/vector3.js";
import { finishJob } from "../../../src/utils/jobs.js";

const [WIDTH, HEIGHT] = [40, 30];

/** A frame in which a pixel is 1 cm wide at a depth of 2 m. */
function frameOf({ depthAt = () => 2, confidenceAt = () => 2, camera = IDENTITY }) {
  const columns = range(WIDTH * HEIGHT).map((pixel) => pixel % WIDTH);
  return {
    width: WIDTH,
    height: HEIGHT,
    depth: new Uint8Array(Float32Array.from(columns, depthAt).buffer),
    confidence: Uint8Array.from(columns, confidenceAt),
    camera,
    intrinsics: [2000, 2000, 200, 150],
    imageWidth: 400,
    imageHeight: 300,
  };
}

const surfaceFrom = (options) => finishJob(surfaceOfDepth(frameOf(options), { left: 0, top: 0, stride: 1 }));

test("the first pixel lies up and to the left of where the camera looks", () => {
  const { positions } = surfaceFrom({});

  expect(distance(pointAt(positions, 0), [-0.2, 0.15, -2])).toBeLessThan(1e-6);
});

test("points follow the camera into the world", () => {
  const { positions } = surfaceFrom({ camera: turnAndShift(Math.PI / 2, [5, 1, 0]) });

  expect(distance(pointAt(positions, 0), [3, 1.15, 0.2])).toBeLessThan(1e-6);
});

test("a wall at 45° has its own normal, towards the camera's side", () => {
  const { normals } = surfaceFrom({ depthAt: (column) => 2 / (1 - (column - 20) / 200) });

  expect(distance(pointAt(normals, 205), [Math.SQRT1_2, 0, Math.SQRT1_2])).toBeLessThan(0.001);
});

test("the weights add up to the area that was seen", () => {
  expect(sum(surfaceFrom({}).weights)).toBeCloseTo(0.4 * 0.3, 4);
});

test.each([0, 1])("pixels of confidence %i are left out", (confidence) => {
  expect(surfaceFrom({ confidenceAt: (column) => (column < 10 ? confidence : 2) }).count).toBe(30 * HEIGHT);
});

test.each([0, NaN, Infinity])("a depth of %f is left out, and does not spoil its neighbours", (depthM) => {
  const { count, normals } = surfaceFrom({ depthAt: (column) => (column === 10 ? depthM : 2) });

  expect(count).toBe(39 * HEIGHT);
  expect(sum(normals)).toBeCloseTo(count);
});

test("stray pixels between an edge and its background are dropped, and the edge is kept", () => {
  const { count, positions } = surfaceFrom({ depthAt: (column) => 2.5 + Math.sign(column - 20) / 2 });

  expect(count).toBe(39 * HEIGHT);
  expect(positions).not.toContain(-2.5);
});
