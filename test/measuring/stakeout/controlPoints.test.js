import { transformPoint, translation, turnAndShift } from "../../../src/geometry/transform.js";
import { distance } from "../../../src/geometry/vector3.js";
import {
  controlPointAt,
  correctionFrom,
  deviationOf,
  requireRoomForControlPoint,
  sightingsToFit,
} from "../../../src/measuring/stakeout/controlPoints.js";
import { refusal } from "./sites.js";

const NAIL = { id: "nail", number: 1, position: [1, 0, 1] };
const CROSS = { id: "cross", number: 2, position: [5, 0, 4] };
const CORNER = [2, 0, 6];

const seen = (controlPoint, drift) => ({ controlPoint, seenAt: transformPoint(drift, controlPoint.position) });
const missAt = (point, correction, drift) => distance(transformPoint(correction, point), transformPoint(drift, point));

test("a deviation is taken in plan", () => {
  expect(deviationOf(seen(NAIL, translation([0.03, 0.2, 0.04])))).toBeCloseTo(0.05);
});

test("one point corrects a shift", () => {
  const drift = translation([0.05, 0.01, -0.02]);

  expect(missAt(CORNER, correctionFrom([seen(NAIL, drift)]), drift)).toBeCloseTo(0, 9);
});

test("two points correct a shift and a turn", () => {
  const drift = turnAndShift(0.02, [0.05, 0.01, -0.02]);

  expect(missAt(CORNER, correctionFrom([seen(NAIL, drift), seen(CROSS, drift)]), drift)).toBeCloseTo(0, 9);
});

test("where drift has grown between two checks, the later point is the one that is met", () => {
  const [before, after] = [0.04, 0.09].map((x) => translation([x, 0, 0]));

  expect(missAt(CROSS.position, correctionFrom([seen(NAIL, before), seen(CROSS, after)]), after)).toBeCloseTo(0, 9);
});

test.each([
  [5, 2],
  [15, 1],
])("after a walk of %d m between points 5 m apart, a correction rests on %d", (walkedM, count) => {
  expect(sightingsToFit([{ controlPoint: NAIL, walkedM: 0 }], { controlPoint: CROSS, walkedM })).toHaveLength(count);
});

test("a check means the nearest control point", () => {
  expect(controlPointAt([NAIL, CROSS], [5.3, 0, 4])).toBe(CROSS);
});

test("a check of bare ground is refused, not taken for metres of drift", () => {
  expect(() => controlPointAt([NAIL, CROSS], CORNER)).toThrow(refusal("noControlHere"));
});

test("a control point within 2 m of another is refused", () => {
  expect(() => requireRoomForControlPoint([NAIL], [2.9, 0, 1])).toThrow(refusal("controlTooClose"));
});
