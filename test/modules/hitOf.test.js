import { hitOf } from "../../modules/depth-ar/hitOf.js";
import { IDENTITY, translation, turnAndShift } from "../../src/geometry/transform.js";

const near = (point) => point.map((value) => expect.closeTo(value, 4));

/** A probe at the middle of the picture, of a wall 2 m straight ahead. */
function probe(changes) {
  return {
    camera: IDENTITY,
    intrinsics: [1440, 1440, 960, 720],
    imageWidth: 1920,
    imageHeight: 1440,
    width: 256,
    height: 192,
    place: [0.5, 0.5],
    left: 127,
    top: 95,
    depthsM: [2, 2, 2, 2],
    confidences: [2, 2, 2, 2],
    ...changes,
  };
}

test("the middle of the picture lies straight ahead of the camera", () => {
  const turnedLeft = turnAndShift(Math.PI / 2, [5, 1.4, 3]);

  expect(hitOf(probe({ camera: turnedLeft }))).toEqual(near([3, 1.4, 3]));
});

test("a place up and to the right in the picture lies up and to the right in the world", () => {
  const hit = hitOf(probe({ place: [0.875, 0.25], left: 223, top: 47 }));

  expect(hit).toEqual(near([1, 0.5, -2]));
});

test("on a slanting surface, a place between pixels gets a depth between theirs", () => {
  const quarterWayDown = [0.5, 95.75 / 192];

  expect(hitOf(probe({ place: quarterWayDown, depthsM: [2.04, 2.04, 2, 2] }))[2]).toBeCloseTo(-2.03, 4);
});

test("at the edge of a pipe, the hit is on the pipe and not in the air behind it", () => {
  expect(hitOf(probe({ depthsM: [1, 1.1, 1, 1.1] }))).toEqual(near([0, 0, -1]));
});

test("a guessed pixel does not pull the hit off the surface", () => {
  expect(hitOf(probe({ depthsM: [1.96, 2, 2, 2], confidences: [0, 2, 2, 2] }))).toEqual(near([0, 0, -2]));
});

test("pixels without a depth are left out", () => {
  expect(hitOf(probe({ depthsM: [0, NaN, 2, 2] }))).toEqual(near([0, 0, -2]));
});

test("there is no hit where every pixel is a guess", () => {
  expect(hitOf(probe({ confidences: [0, 0, 0, 0] }))).toBeNull();
});

test("there is no hit when the frame came without a probe", () => {
  expect(hitOf(undefined)).toBeNull();
});

test("without LiDAR, the hit is ARKit's estimate", () => {
  expect(hitOf({ estimate: translation([1, 2, 3]) })).toEqual([1, 2, 3]);
});
