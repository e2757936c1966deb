// Tells the room's planes from those of the piece.
import { least } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { axesOfPlane, heightAbovePlane } from "../../geometry/plane.js";
import { quantileOf, spreadAlong } from "../../geometry/spread.js";
import { UP } from "../../geometry/vector3.js";

const LEVEL_COSINE = Math.cos(toRadians(10));
const UPRIGHT_SINE = Math.sin(toRadians(10));
const LEAST_FLOOR_M2 = 0.2;
const LEAST_BACKDROP_M2 = 0.1;
const MOST_BACKDROPS = 12;
const LOWEST_CEILING_M = 2;
const SAME_FLOOR_M = 0.05;
const IN_FRONT_M = 0.03;
const STRAY_SHARE = 0.002;
// A wall runs on past the piece, to the side or upwards. A backrest or a headboard does not.
const WALL_BEYOND_SIDE_M = 0.25;
const WALL_BEYOND_TOP_M = 0.3;

export const isUpright = (plane) => Math.abs(plane.normal[1]) <= UPRIGHT_SINE;

/** The largest of the lowest level planes, or undefined. */
export function floorAmong(planes) {
  const levels = planes.filter((plane) => plane.normal[1] >= LEVEL_COSINE && plane.areaM2 >= LEAST_FLOOR_M2);
  const lowest = least(levels, (plane) => plane.centre[1]);
  return levels.find((plane) => plane.centre[1] - lowest.centre[1] <= SAME_FLOOR_M);
}

export function ceilingAmong(planes, floor) {
  return planes.find(
    (plane) => plane.normal[1] <= -LEVEL_COSINE && plane.centre[1] - floor.centre[1] >= LOWEST_CEILING_M,
  );
}

/** The stretch along a direction that holds all of the samples but strays. */
export function* extentAlong(surface, samples, direction) {
  const spread = yield* spreadAlong(surface, samples, direction);
  return [quantileOf(spread, STRAY_SHARE), quantileOf(spread, 1 - STRAY_SHARE)];
}

/** Adds where an upright plane lies: from `leftM` to `rightM` along its own `right`, and up to `topM`. */
export function* withOutline(surface, plane) {
  const [right] = axesOfPlane(plane);
  const [leftM, rightM] = yield* extentAlong(surface, plane.members, right);
  const [, topM] = yield* extentAlong(surface, plane.members, UP);
  return { ...plane, right, leftM, rightM, topM };
}

/** The upright planes that face the picked point. Walls are among them, with neighbours' sides and a sofa's backrest. */
export function* backdropsAmong(surface, planes, picked) {
  const facingPicked = planes.filter(
    (plane) => isUpright(plane) && plane.areaM2 >= LEAST_BACKDROP_M2 && heightAbovePlane(picked, plane) >= IN_FRONT_M,
  );
  const backdrops = [];
  for (const plane of facingPicked.slice(0, MOST_BACKDROPS)) backdrops.push(yield* withOutline(surface, plane));
  return backdrops;
}

/** The backdrops that reach well beyond `core`, which is the piece without any backdrop. */
export function* wallsAmong(surface, backdrops, core) {
  const [, topM] = yield* extentAlong(surface, core, UP);
  const walls = [];
  for (const backdrop of backdrops) {
    const [leftM, rightM] = yield* extentAlong(surface, core, backdrop.right);
    const beyondSideM = Math.max(leftM - backdrop.leftM, backdrop.rightM - rightM);
    if (beyondSideM >= WALL_BEYOND_SIDE_M || backdrop.topM - topM >= WALL_BEYOND_TOP_M) walls.push(backdrop);
  }
  return walls;
}
