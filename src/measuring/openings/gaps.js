// A gap is a pair of reveals that face each other just behind a wall's face, with no wall between them. A patch that
// the sensor missed has no reveals, and so is no gap.
import { cross as pairsOf } from "d3-array";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { areaBetween, coverOf, peaksOf, quantileOf, spreadAlong } from "../../geometry/samples/spread.js";
import { scale, UP } from "../../geometry/vector3.js";

/** Noise and a rounded edge spread a reveal this far to each side. */
export const REVEAL_REACH_M = 0.025;
/** A reveal's normals turn only part of the way near the wall's face, and a shallow one is all near it. */
export const LIP_COSINE = 0.55;
/** Coarser than any mesh, so that a stretch which was scanned has a sample in every step. */
export const COVER_STEP_M = 0.08;

const NARROWEST_M = 0.25;
const WIDEST_M = 5;
const LEAST_JAMB_M2 = 0.003;
const MOST_JAMBS = 8;
const SHORTEST_JAMB_M = 0.2;
const LEAST_JAMB_COVER = 0.5;
const STRAY_SHARE = 0.03;
const MOST_WALL_SHARE = 0.15;
const MEETING_M = 0.015;
const BESIDE_JAMB_M = 0.12;
const LEAST_WALL_COVER = 0.3;

/** The upright reveals on the left (−1) or right (1) of anything, largest first. */
function* findJambs(surface, wall, sign) {
  const samples = yield* samplesThatAre(surface, wall.lip, facing(scale(wall.right, -sign), LIP_COSINE));
  const peaks = peaksOf(yield* spreadAlong(surface, samples, wall.right), REVEAL_REACH_M, LEAST_JAMB_M2);
  const jambs = [];
  for (const { atM, areaM2 } of peaks.sort((a, b) => b.areaM2 - a.areaM2).slice(0, MOST_JAMBS)) {
    const onJamb = between(wall.right, atM - REVEAL_REACH_M, atM + REVEAL_REACH_M);
    const members = yield* samplesThatAre(surface, samples, onJamb);
    const heights = yield* spreadAlong(surface, members, UP);
    const [bottomM, topM] = [quantileOf(heights, STRAY_SHARE), quantileOf(heights, 1 - STRAY_SHARE)];
    if (coverOf(heights, bottomM, topM, COVER_STEP_M) < LEAST_JAMB_COVER) continue;

    const beside = between(scale(wall.right, sign), sign * atM, sign * atM + BESIDE_JAMB_M);
    const wallHeights = yield* spreadAlong(surface, yield* samplesThatAre(surface, wall.face, beside), UP);
    const hasWallBeside = coverOf(wallHeights, bottomM, topM, COVER_STEP_M) >= LEAST_WALL_COVER;
    const wallHeightM = hasWallBeside ? wallHeights.endM - wallHeights.startM : 0;
    const depths = yield* spreadAlong(surface, members, wall.out);
    const meetsFace = wall.faceM - quantileOf(depths, 1 - STRAY_SHARE) <= MEETING_M + depths.spacingM;
    jambs.push({ atM, areaM2, bottomM, topM, hasWallBeside, wallHeightM, meetsFace });
  }
  return jambs;
}

function* isClearBetween(surface, wall, left, right) {
  const bottomM = Math.max(left.bottomM, right.bottomM);
  const topM = Math.min(left.topM, right.topM);
  if (topM - bottomM < SHORTEST_JAMB_M) return false;

  const level = yield* samplesThatAre(surface, wall.face, between(UP, bottomM, topM));
  const face = yield* spreadAlong(surface, level, wall.right);
  const wallM2 = areaBetween(face, left.atM + REVEAL_REACH_M, right.atM - REVEAL_REACH_M);
  return wallM2 <= MOST_WALL_SHARE * (right.atM - left.atM) * (topM - bottomM);
}

/** Whether a third jamb of some size stands between two, as a pier does between two windows. */
function partsGap(jamb, left, right) {
  const sharedM = Math.min(jamb.topM, left.topM) - Math.max(jamb.bottomM, left.bottomM);
  const isLarge = sharedM >= (left.topM - left.bottomM) / 2 && jamb.areaM2 >= Math.min(left.areaM2, right.areaM2) / 2;
  return jamb.meetsFace && isLarge && jamb.atM > left.atM && jamb.atM < right.atM;
}

/** The gaps in a wall's lip, each `{ wall, left, right }`. */
export function* findGaps(surface, wall) {
  const lefts = yield* findJambs(surface, wall, -1);
  if (lefts.length === 0) return [];
  const rights = yield* findJambs(surface, wall, 1);
  const gaps = [];
  for (const [left, right] of pairsOf(lefts, rights)) {
    const widthM = right.atM - left.atM;
    if (widthM < NARROWEST_M || widthM > WIDEST_M) continue;
    if (![left, right].some((jamb) => jamb.hasWallBeside && jamb.meetsFace)) continue;
    if ([...lefts, ...rights].some((jamb) => partsGap(jamb, left, right))) continue;
    if (yield* isClearBetween(surface, wall, left, right)) gaps.push({ wall, left, right });
  }
  return gaps;
}
