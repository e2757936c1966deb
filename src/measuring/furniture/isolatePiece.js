// The piece is what hangs together with the picked point once the floor, the ceiling and the walls are taken away.
import { firstBreakIn } from "../../geometry/samples/boundary.js";
import { joinSamples } from "../../geometry/samples/samples.js";
import { between, facing, samplesThatAre, samplesThatAreNot } from "../../geometry/samples/slabs.js";
import { extentAlong, spreadAlong } from "../../geometry/samples/spread.js";
import { dot, scale, UP } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { floodUnderTops } from "./floodUnderTops.js";
import { backdropsAmong, ceilingAmong, isWallSized, wallsAmong } from "./surroundings.js";

/** What lies this near to the floor, a wall or the ceiling is taken away with it, as a skirting board must be. */
export const CLEARANCE_M = 0.035;

const HIGHEST_SKIRTING_M = 0.2;
const BEYOND_OUTLINE_M = 0.15;
const BEHIND_WALL_M = 0.1;
const JUST_BEHIND_M = 0.5;
const LOWEST_MIRROR_M = 0.5;
// Loose, to take the rounded seam between two walls as well.
const WALL_LIKE_COSINE = 0.5;
const TOUCHING_M = 0.02;
const LEAST_TOUCHING_SAMPLES = 10;

function onPlane({ normal, centre, right, leftM, rightM }, [fromM, toM] = [-BEHIND_WALL_M, CLEARANCE_M]) {
  const atM = dot(centre, normal);
  return [between(normal, atM + fromM, atM + toM), between(right, leftM - BEYOND_OUTLINE_M, rightM + BEYOND_OUTLINE_M)];
}

const inFrontOf = ({ normal, centre }, leastM, mostM = Infinity) =>
  between(normal, dot(centre, normal) + leastM, dot(centre, normal) + mostM);

/** What floats behind a face as large as a wall is the image in a mirror. A dresser's back stands on the floor. */
function* withoutReflections(surface, samples, backdrops, floor) {
  let rest = samples;
  for (const wall of backdrops.filter((backdrop) => isWallSized(backdrop, floor))) {
    const isBehind = onPlane(wall, [-Infinity, -BEHIND_WALL_M]);
    const behind = yield* samplesThatAre(surface, rest, ...isBehind);
    const feet = yield* samplesThatAre(
      surface,
      behind,
      inFrontOf(wall, -JUST_BEHIND_M),
      inFrontOf(floor, 0, LOWEST_MIRROR_M),
    );
    const floats = behind.length > 0 && feet.length < LEAST_TOUCHING_SAMPLES;
    if (floats) rest = yield* samplesThatAreNot(surface, rest, ...isBehind);
  }
  return rest;
}

/** The piece without any upright face that could be a wall. Its tops and outer sides still hold it together. */
function* coreOf(surface, samples, backdrops, search) {
  let rest = yield* samplesThatAre(surface, samples, search.overSkirting);
  for (const backdrop of backdrops) {
    rest = yield* samplesThatAreNot(surface, rest, ...onPlane(backdrop), facing(backdrop.normal, WALL_LIKE_COSINE));
  }
  return yield* floodUnderTops(surface, rest, search);
}

/** The last bit of a piece's top and sides, where they ran into the clearance of a wall. */
function* cutOffBy(surface, samples, wall, piece) {
  const touching = yield* samplesThatAre(surface, piece, inFrontOf(wall, CLEARANCE_M, CLEARANCE_M + TOUCHING_M));
  if (touching.length < LEAST_TOUCHING_SAMPLES) return new Uint32Array();

  const towardsWall = scale(wall.normal, -1);
  const cutOff = yield* samplesThatAre(
    surface,
    samples,
    inFrontOf(wall, 0, CLEARANCE_M),
    ...onPlane(wall),
    between(wall.right, ...(yield* extentAlong(surface, touching, wall.right))),
    between(UP, ...(yield* extentAlong(surface, touching, UP))),
    facing(towardsWall, -WALL_LIKE_COSINE),
  );

  // The wall's normals are bent along the piece's outline, so those samples must be told apart by the gap before them.
  const spread = yield* spreadAlong(surface, joinSamples(touching, cutOff), towardsWall);
  const endM = firstBreakIn(spread, spread.startM, spread.spacingM);
  return yield* samplesThatAre(surface, cutOff, between(towardsWall, -Infinity, endM + spread.spacingM / 2));
}

function* clearOfWalls(surface, samples, walls, search) {
  let rest = samples;
  const beforeEachCut = [];
  for (const wall of walls) {
    beforeEachCut.push(rest);
    rest = yield* samplesThatAreNot(surface, rest, ...onPlane(wall));
  }

  let piece = yield* floodUnderTops(surface, rest, search);
  const overSkirting = yield* samplesThatAre(surface, piece, search.overSkirting);
  for (const [index, wall] of walls.entries()) {
    piece = joinSamples(piece, yield* cutOffBy(surface, beforeEachCut[index], wall, overSkirting));
  }
  return piece;
}

/** The samples of the piece at `picked`. Parts nearer to each other than `gapM` hang together. */
export function* isolatePiece(surface, samples, { planes, floor, picked, gapM }) {
  const skirtingM = Math.min(HIGHEST_SKIRTING_M, (picked[1] - floor.centre[1]) / 2);
  const search = { picked, gapM, overSkirting: inFrontOf(floor, skirtingM) };
  const levels = [floor, ceilingAmong(planes, floor)].filter(Boolean);
  const clearOfLevels = levels.map((plane) => inFrontOf(plane, CLEARANCE_M));
  const offLevels = yield* stage(0, 0, samplesThatAre(surface, samples, ...clearOfLevels));
  const backdrops = yield* stage(0.1, 0.1, backdropsAmong(surface, planes, picked));
  const standing = yield* stage(0.1, 0.1, withoutReflections(surface, offLevels, backdrops, floor));
  const core = yield* stage(0.2, 0.3, coreOf(surface, standing, backdrops, search));
  const walls = yield* stage(0.5, 0.5, wallsAmong(surface, backdrops, core));
  return yield* stage(0.6, 0.8, clearOfWalls(surface, standing, walls, search));
}
