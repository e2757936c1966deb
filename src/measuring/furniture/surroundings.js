// Tells the room's planes from those of the piece.
import { least, sort } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { axesOfPlane, heightAbovePlane } from "../../geometry/plane.js";
import { between, facing, samplesThatAre, samplesThatAreNot } from "../../geometry/samples/slabs.js";
import { extentAlong } from "../../geometry/samples/spread.js";
import { distance, dot, UP } from "../../geometry/vector3.js";
import { mapJobs } from "../../utils/jobs.js";

const ALIGNED_COSINE = Math.cos(toRadians(10));
const UPRIGHT_SINE = Math.sin(toRadians(10));
const LEAST_FLOOR_M2 = 0.2;
const LEAST_BACKDROP_M2 = 0.1;
const MOST_BACKDROPS = 12;
const LOWEST_CEILING_M = 2;
const SAME_FLOOR_M = 0.05;
const IN_FRONT_M = 0.03;
const BEHIND_M = 0.05;
const MOST_SHARE_BELOW_FLOOR = 0.25;
// A tall face is a wall unless sides run back from it, as they do from a wardrobe's front.
const LOWEST_WALL_M = 1.4;
const LEAST_SHARE_OF_SIDES = 0.15;
// A wall runs on past the piece, to the side or upwards. A backrest or a headboard does not.
const WALL_BEYOND_SIDE_M = 0.25;
const WALL_BEYOND_TOP_M = 0.3;
// Wider than the side of a bookcase, which also rises past the last shelf that was seen.
const NARROWEST_WALL_M = 0.7;
// A chimney breast also stands before a wall, but is as high.
const WALL_OVER_HEADBOARD_M = 0.2;
const HIGHEST_BACKREST_M = 1.25;

const isUpright = (plane) => Math.abs(plane.normal[1]) <= UPRIGHT_SINE;
const behind = ({ normal, centre }) => between(normal, -Infinity, dot(centre, normal) - BEHIND_M);

/** The largest of the lowest level planes. Null if there is none, or if much lies below it, as under a seat. */
export function* findFloor(surface, samples, planes) {
  const levels = planes.filter((plane) => plane.normal[1] >= ALIGNED_COSINE && plane.areaM2 >= LEAST_FLOOR_M2);
  const lowest = least(levels, (plane) => plane.centre[1]);
  const floor = levels.find((plane) => plane.centre[1] - lowest.centre[1] <= SAME_FLOOR_M);
  if (!floor) return null;
  const below = yield* samplesThatAre(surface, samples, behind(floor));
  return below.length <= MOST_SHARE_BELOW_FLOOR * floor.members.length ? floor : null;
}

export function ceilingAmong(planes, floor) {
  return planes.find(
    (plane) => plane.normal[1] <= -ALIGNED_COSINE && plane.centre[1] - floor.centre[1] >= LOWEST_CEILING_M,
  );
}

/** Adds where an upright plane lies: from `leftM` to `rightM` along its own `right`, and from `bottomM` to `topM`. */
function* withOutline(surface, plane) {
  const [right] = axesOfPlane(plane);
  const [leftM, rightM] = yield* extentAlong(surface, plane.members, right);
  const [bottomM, topM] = yield* extentAlong(surface, plane.members, UP);
  return { ...plane, right, leftM, rightM, bottomM, topM };
}

export function* isOnWall(surface, piece, planes, picked) {
  const throughPicked = (plane) => isUpright(plane) && Math.abs(heightAbovePlane(picked, plane)) < IN_FRONT_M;
  for (const plane of planes.filter(throughPicked)) {
    const { right, leftM, rightM, bottomM, topM } = yield* withOutline(surface, plane);
    if (topM - bottomM < LOWEST_WALL_M || dot(picked, right) < leftM || dot(picked, right) > rightM) continue;
    const sides = yield* samplesThatAreNot(
      surface,
      yield* samplesThatAre(surface, piece, behind(plane)),
      facing(plane.normal),
    );
    return sides.length < LEAST_SHARE_OF_SIDES * plane.members.length;
  }
  return false;
}

/** The upright planes that face the picked point: walls, neighbours' sides, and perhaps a backrest. */
export function* backdropsAmong(surface, planes, picked) {
  const facingPicked = planes.filter(
    (plane) => isUpright(plane) && plane.areaM2 >= LEAST_BACKDROP_M2 && heightAbovePlane(picked, plane) >= IN_FRONT_M,
  );
  const mostLoomingFirst = sort(facingPicked, (plane) => distance(plane.centre, picked) ** 2 / plane.areaM2);
  return yield* mapJobs(mostLoomingFirst.slice(0, MOST_BACKDROPS), (plane) => withOutline(surface, plane));
}

export function isWallSized({ leftM, rightM, topM }, floor) {
  return rightM - leftM >= NARROWEST_WALL_M && topM - floor.centre[1] >= HIGHEST_BACKREST_M;
}

const standsBefore = (face, wall) =>
  dot(face.normal, wall.normal) >= ALIGNED_COSINE && heightAbovePlane(face.centre, wall) >= BEHIND_M;

/** The backdrops that reach well beyond `core`, which is the piece without any backdrop. */
export function* wallsAmong(surface, backdrops, core) {
  const wideWalls = [];
  for (const backdrop of backdrops) {
    const [leftM, rightM] = yield* extentAlong(surface, core, backdrop.right);
    if (Math.max(leftM - backdrop.leftM, backdrop.rightM - rightM) >= WALL_BEYOND_SIDE_M) wideWalls.push(backdrop);
  }

  const [, topM] = yield* extentAlong(surface, core, UP);
  const risesPast = (face) => face.topM - topM >= WALL_BEYOND_TOP_M && face.rightM - face.leftM >= NARROWEST_WALL_M;
  const isHeadboard = (face) =>
    wideWalls.some((wall) => standsBefore(face, wall) && wall.topM - face.topM >= WALL_OVER_HEADBOARD_M);
  return backdrops.filter((face) => wideWalls.includes(face) || (risesPast(face) && !isHeadboard(face)));
}
