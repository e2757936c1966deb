import { chipOf } from "../../dev/sensor/optics.js";
import { toRadians } from "../../src/geometry/angles.js";
import {
  compose,
  facingOf,
  frameOfAnchor,
  fromAxes,
  IDENTITY,
  invertRigid,
  transformPoint,
  translation,
  turnAndShift,
} from "../../src/geometry/transform.js";

const QUARTER_TURN = turnAndShift(Math.PI / 2, [0, 0, 0]);
const near = (numbers) => numbers.map((value) => expect.closeTo(value, 6));

test("a quarter turn takes east to north, which is along −z", () => {
  expect(transformPoint(QUARTER_TURN, [1, 0, 0])).toEqual(near([0, 0, -1]));
});

test("of two composed transforms, the inner is applied first", () => {
  expect(transformPoint(compose(QUARTER_TURN, translation([2, 0, 0])), [1, 0, 0])).toEqual(near([0, 0, -3]));
});

test("a camera's transform and its inverse cancel", () => {
  const camera = chipOf({ at: [1, 1.4, 2], towards: [4, 0, -3] });

  expect(compose(invertRigid(camera), camera)).toEqual(near(IDENTITY));
});

test("the frame of a tilted anchor is level", () => {
  const [cos, sin] = [Math.cos(0.02), Math.sin(0.02)];
  // prettier-ignore
  const tilted = fromAxes([[cos, sin, 0], [-sin, cos, 0], [0, 0, 1]], [1, 2, 3]);

  expect(frameOfAnchor(tilted)).toEqual(near(translation([1, 2, 3])));
});

test.each([-45, 0, 45, 89, 90, 91, 110])("forward stays east with the phone tipped %d° down", (pitchDeg) => {
  const level = chipOf({ at: [0, 1.4, 0], towards: [1, 1.4, 0] });
  // The camera's own y runs across the screen, so a turn about it tips the phone.
  const tipped = compose(level, turnAndShift(toRadians(-pitchDeg), [0, 0, 0]));

  expect(facingOf(tipped)).toEqual(near([1, 0]));
});
