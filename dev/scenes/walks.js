// A walk is a list of poses. A pose is `{ at, towards }`: where the phone is, and the point that it aims at.
import { range } from "d3-array";
import { toRadians } from "../../src/geometry/angles.js";
import { add, distance, moveAlong, subtract } from "../../src/geometry/vector3.js";

export const HAND_HEIGHT_M = 1.4;

const POSES_PER_TURN = 12;
const POSES_PER_CIRCLE = 36;
const PITCHES_DEG = [-55, 0, 55];
const STRIDE_M = 0.25;
const SWEEP_STRIDE_M = 1;
const LANE_M = 1.5;
const AHEAD_M = 1.5;

/** The direction that is turned `headingRad` to the left from −z, and raised by `pitchRad`. */
export function directionOf(headingRad, pitchRad) {
  const level = Math.cos(pitchRad);
  return [-Math.sin(headingRad) * level, Math.sin(pitchRad), -Math.cos(headingRad) * level];
}

const fullTurn = (count) => range(count).map((index) => (2 * Math.PI * index) / count);

/** Turns on the spot three times: for the floor, the walls and the ceiling. */
export function lookAround(at) {
  return PITCHES_DEG.flatMap((pitchDeg) =>
    fullTurn(POSES_PER_TURN).map((heading) => ({ at, towards: add(at, directionOf(heading, toRadians(pitchDeg))) })),
  );
}

/** Goes once round the level ellipse about `centre`, aiming at one point. */
export function circle({ centre, radiiM: [alongX, alongZ], towards }) {
  return fullTurn(POSES_PER_CIRCLE).map((angle) => ({
    at: add(centre, [alongX * Math.sin(angle), 0, -alongZ * Math.cos(angle)]),
    towards,
  }));
}

function strides(from, to) {
  const count = Math.ceil(Math.max(distance(from.at, to.at), distance(from.towards, to.towards)) / STRIDE_M);
  const partWay = (key, stride) => moveAlong(from[key], subtract(to[key], from[key]), stride / count);
  return range(1, count + 1).map((stride) => ({ at: partWay("at", stride), towards: partWay("towards", stride) }));
}

/** Moves smoothly through the poses. */
export function through(poses) {
  return poses.flatMap((pose, index) => (index === 0 ? [pose] : strides(poses[index - 1], pose)));
}

/** Goes to and fro over a plan rectangle as if mowing it, aiming at the ground ahead. */
export function sweep({ min, max, heightAt }) {
  return range(min[1], max[1] + LANE_M / 2, LANE_M).flatMap((z, lane) => {
    const [fromX, toX, way] = lane % 2 === 0 ? [min[0], max[0], 1] : [max[0], min[0], -1];
    return range(fromX - way * AHEAD_M, toX, way * SWEEP_STRIDE_M).map((x) => ({
      at: [x, heightAt(x, z) + HAND_HEIGHT_M, z],
      towards: [x + way * AHEAD_M, heightAt(x, z), z],
    }));
  });
}
