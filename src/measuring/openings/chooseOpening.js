// Picks, from the gaps in every wall, the opening that the user faces.
import { least } from "d3-array";
import { between, samplesThatAre } from "../../geometry/samples/slabs.js";
import { extentAlong } from "../../geometry/samples/spread.js";
import { dot, UP } from "../../geometry/vector3.js";
import { mapJobs } from "../../utils/jobs.js";
import { edgesOfGap } from "./edges.js";
import { findGaps } from "./gaps.js";
import { NEAR_DEPTH_M, wallIn, withLip } from "./walls.js";

// The user stands in front of the opening, or at most this far to its side for each metre from the wall.
const MOST_ASIDE_PER_M = 0.5;
// Reveals are looked for deeper in only where none are found near the face: one side of a door may be set back.
const LIP_DEPTHS_M = [0.07, NEAR_DEPTH_M];
// Clutter is full of gaps. One without two plain jambs must be tall, and if seen only in part, be like a door too.
const PLAIN_JAMB_DEPTH_M = 0.025;
const TALL_M = 0.6;
const NARROWEST_DOOR_M = 0.5;
const WIDEST_DOOR_M = 1.1;
// Higher than a table or a worktop.
const LOWEST_DOOR_WALL_M = 1;

// What a flaw counts for against an opening, as metres of distance from the user.
// An edge outweighs a wardrobe's depth, so that a window wins over the alcove that it lies in.
const UNSEEN_EDGE_COST_M = 0.8;
const SET_BACK_JAMB_COST_M = 0.2;
const ASIDE_COST = 2;

// A wall screens off an opening if it stands this far before it, is in sight, and is higher than a worktop.
const DEEPEST_WARDROBE_M = 0.75;
const PARALLEL_COSINE = 0.95;
const SIGHT_M = 0.7;
const BELOW_HAND_M = 0.3;

const isPlain = (jamb) => jamb.hasWallBeside && jamb.areaM2 >= PLAIN_JAMB_DEPTH_M * (jamb.topM - jamb.bottomM);

function isCredible({ left, right }, { leftM, rightM, bottomM, topM, hasSill, hasHead, hasLintel }) {
  const widthM = rightM - leftM;
  const isTall = topM - bottomM >= TALL_M;
  const isAsWideAsDoor = widthM >= NARROWEST_DOOR_M && widthM <= WIDEST_DOOR_M;
  const isInWall = Math.max(left.wallHeightM, right.wallHeightM) >= LOWEST_DOOR_WALL_M;
  const hasPlainJambs = isPlain(left) && isPlain(right);
  if (hasSill && hasHead && hasLintel) return hasPlainJambs || isTall;
  return (hasSill || hasLintel) && (hasPlainJambs || (isTall && isAsWideAsDoor && isInWall));
}

const distanceTo = (wall, point) => dot(point, wall.out) - wall.faceM;
const countFalse = (...facts) => facts.filter((holds) => !holds).length;

function* openingsInLip(surface, wall, standpoint) {
  const openings = [];
  for (const gap of yield* findGaps(surface, wall)) {
    const { left, right } = gap;
    const alongM = dot(standpoint, wall.right);
    const asideM = Math.max(0, left.atM - alongM, alongM - right.atM);
    const distanceM = distanceTo(wall, standpoint);
    if (asideM > MOST_ASIDE_PER_M * distanceM) continue;

    const edges = yield* edgesOfGap(surface, gap);
    const flawsM =
      UNSEEN_EDGE_COST_M * countFalse(edges.hasSill, edges.hasHead && edges.hasLintel) +
      SET_BACK_JAMB_COST_M * countFalse(left.meetsFace, right.meetsFace);
    if (isCredible(gap, edges)) openings.push({ wall, edges, costM: distanceM + ASIDE_COST * asideM + flawsM });
  }
  return openings;
}

function* openingsIn(surface, wall, standpoint) {
  for (const depthM of LIP_DEPTHS_M) {
    const openings = yield* openingsInLip(surface, yield* withLip(surface, wall, depthM), standpoint);
    if (openings.length > 0) return openings;
  }
  return [];
}

/** Whether an opening is seen past the edge of a nearer wall. The user then faces a doorway that was half scanned. */
function* screensOff(surface, wall, opening, standpoint) {
  const aheadM = distanceTo(opening.wall, standpoint) - distanceTo(wall, standpoint);
  if (aheadM < DEEPEST_WARDROBE_M || dot(wall.out, opening.wall.out) < PARALLEL_COSINE) return false;
  const alongM = dot(standpoint, wall.right);
  const inSight = yield* samplesThatAre(surface, wall.face, between(wall.right, alongM - SIGHT_M, alongM + SIGHT_M));
  const [bottomM, topM] = yield* extentAlong(surface, inSight, UP);
  return topM - bottomM >= TALL_M && topM > standpoint[1] - BELOW_HAND_M;
}

/** Gives `{ wall, edges }`, or undefined if the user faces no opening in any of the planes. */
export function* chooseOpening(surface, samples, planes, standpoint) {
  const walls = yield* mapJobs(planes, (plane) => wallIn(surface, samples, plane));
  const openings = yield* mapJobs(walls, (wall) => openingsIn(surface, wall, standpoint));
  const best = least(openings.flat(), (opening) => opening.costM);
  if (!best) return undefined;
  const screens = yield* mapJobs(walls, (wall) => screensOff(surface, wall, best, standpoint));
  return screens.includes(true) ? undefined : best;
}
