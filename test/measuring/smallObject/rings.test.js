import { range } from "d3-array";
import { directionOf } from "../../../dev/scenes/walks.js";
import { chipOf } from "../../../dev/sensor/optics.js";
import { toRadians } from "../../../src/geometry/angles.js";
import { compose, turnAndShift } from "../../../src/geometry/transform.js";
import { moveAlong } from "../../../src/geometry/vector3.js";
import { coverageOf, nextRingStep } from "../../../src/measuring/smallObject/rings.js";

const OBJECT = [1, 0.8, 2];

function cameraAt(headingDeg, tiltDeg, towards = OBJECT) {
  return chipOf({ at: moveAlong(OBJECT, directionOf(toRadians(headingDeg + 7), toRadians(tiltDeg)), 0.5), towards });
}

const LOW_RING = range(0, 360, 15).map((headingDeg) => cameraAt(headingDeg, 20));
const HIGH_RING = range(0, 360, 22.5).map((headingDeg) => cameraAt(headingDeg, 50));

const countsOf = (cameras) => coverageOf(cameras).rings.map((ring) => ring.filter(Boolean).length);

test("photos from the same side fill one sector", () => {
  expect(countsOf([cameraAt(0, 20), cameraAt(3, 25), cameraAt(-3, 15)])).toEqual([1, 0]);
});

test("a photo of something else fills none", () => {
  expect(countsOf([...LOW_RING.slice(0, 6), cameraAt(90, 20, [1, 0, 5])])).toEqual([6, 0]);
});

test("a jump in tracking leaves the rings as they were", () => {
  const cameras = [...LOW_RING.slice(0, 9), ...HIGH_RING.slice(3, 7)];
  const jumped = cameras.map((camera) => compose(turnAndShift(0.4, [0.3, 0, 0.1]), camera));

  expect(coverageOf(jumped).rings).toEqual(coverageOf(cameras).rings);
});

test.each([
  ["first", "before any photo", [], cameraAt(0, 20)],
  ["walk", "where there is a photo", LOW_RING.slice(0, 2), cameraAt(15, 20)],
  ["shoot", "15° further on", LOW_RING.slice(0, 2), cameraAt(30, 20)],
  ["aim", "with the object out of the middle", LOW_RING.slice(0, 6), cameraAt(90, 20, [1, 0, 5])],
  ["raise", "once the low ring is full", LOW_RING, cameraAt(0, 20)],
  ["lower", "once the high ring is full", HIGH_RING, cameraAt(0, 50)],
  ["lower", "straight over the object", LOW_RING, cameraAt(0, 85)],
  ["done", "once both are", [...LOW_RING, ...HIGH_RING], cameraAt(0, 20)],
])("the next step is %s %s", (step, _, cameras, camera) => {
  expect(nextRingStep(coverageOf(cameras), camera)).toBe(step);
});
