// Reveal depth runs from the wall's face to the frame, or to the wall's far face in an open doorway.
import { max, min } from "d3-array";
import { firstBreakIn, freeEndOf } from "../../geometry/samples/boundary.js";
import { joinSamples } from "../../geometry/samples/samples.js";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { coverOf, medianOf, peaksOf, spreadAlong } from "../../geometry/samples/spread.js";
import { scale, UP } from "../../geometry/vector3.js";
import { mapJobs } from "../../utils/jobs.js";
import { clamp } from "../../utils/limits.js";
import { COVER_STEP_M, LIP_COSINE, REVEAL_REACH_M } from "./gaps.js";

const DEEPEST_REVEAL_M = 0.9;
// A reveal that fades out sooner than this, with no frame, was seen only in part.
const THINNEST_WALL_M = 0.06;
// So were two that end at different depths, unless a door leaf explains it.
const NARROWEST_LEAF_M = 0.35;
const WALL_BAND_M = 0.3;
const FRAME_BAND_M = 0.07;
const FAR_FACE_BAND_M = 0.15;
const FACE_REACH_M = 0.015;
// A rounded lip amounts to a narrower strip than this, over both jambs.
const NARROWEST_FACE_M = 0.025;
const LEAST_FACE_COVER = 0.35;
// A rounded corner parts a face from the reveal that runs up to it by at most this.
const FACE_GAP_M = 0.06;
const BREAK_M = 0.05;
const FLAT_SINE = 0.1;
const MOST_ROUNDING_M = 0.04;

function revealAt(surface, wall, samples, atM, sign) {
  const onJamb = between(wall.right, atM - REVEAL_REACH_M, atM + REVEAL_REACH_M);
  return samplesThatAre(surface, samples, onJamb, facing(scale(wall.right, -sign), LIP_COSINE));
}

/** Where a reveal stops along `inwards`, or null if it runs on as a side wall does. */
function* endOfReveal(surface, wall, reveal) {
  const depths = yield* spreadAlong(surface, reveal, scale(wall.out, -1));
  const breakM = firstBreakIn(depths, -wall.faceM, BREAK_M);
  const hasEnd = reveal.length > 0 && wall.faceM + breakM < DEEPEST_REVEAL_M - BREAK_M;
  return hasEnd ? freeEndOf(depths, breakM) : null;
}

/** A mesh rounds as much off a reveal's far edge as off its near one, whose true place the wall's face gives. */
function* unroundedEnd(surface, { out }, reveal, faceM, endM) {
  const inwards = scale(out, -1);
  const upToEnd = between(inwards, -Infinity, endM + FACE_REACH_M);
  const flat = yield* samplesThatAre(surface, reveal, upToEnd, facing(out, -FLAT_SINE), facing(inwards, -FLAT_SINE));
  if (flat.length === 0) return endM;
  const roundingM = clamp(faceM - freeEndOf(yield* spreadAlong(surface, flat, out)), 0, MOST_ROUNDING_M);
  return Math.max(endM, freeEndOf(yield* spreadAlong(surface, flat, inwards)) + roundingM);
}

/** Of two ends that nearly agree, the deeper was seen better. One far deeper runs on along a door leaf or side wall. */
function sharedEnd(faceM, endsM) {
  const seenM = endsM.filter((endM) => endM !== null);
  const shallowestM = min(seenM.filter((endM) => faceM + endM >= THINNEST_WALL_M)) ?? Infinity;
  return max(seenM.filter((endM) => endM <= shallowestM + FACE_GAP_M));
}

/** The first face among `samples` that runs along much of the opening's height. */
function* firstFace(surface, samples, inwards, { bottomM, topM }) {
  const leastM2 = NARROWEST_FACE_M * (topM - bottomM);
  for (const { atM } of peaksOf(yield* spreadAlong(surface, samples, inwards), FACE_REACH_M, leastM2)) {
    const face = yield* samplesThatAre(surface, samples, between(inwards, atM - FACE_REACH_M, atM + FACE_REACH_M));
    if (coverOf(yield* spreadAlong(surface, face, UP), bottomM, topM, COVER_STEP_M) >= LEAST_FACE_COVER) return atM;
  }
  return null;
}

/** The samples in a band along each jamb: inside the opening if `widthM` is positive, and outside it if negative. */
function* alongJambs(surface, wall, samples, { leftM, rightM }, widthM) {
  const band = (aM, bM) => between(wall.right, Math.min(aM, bM), Math.max(aM, bM));
  const left = yield* samplesThatAre(surface, samples, band(leftM, leftM + widthM));
  const right = yield* samplesThatAre(surface, samples, band(rightM, rightM - widthM));
  return joinSamples(left, right);
}

/** Gives `{ faceM, revealM }`: where the wall's face lies beside the opening, and the depth, or null if not seen. */
export function* revealOf(surface, samples, { wall, edges }, isMesh) {
  const inwards = scale(wall.out, -1);
  const atItsHeight = between(UP, edges.bottomM, edges.topM);
  const behindFace = between(wall.out, wall.faceM - DEEPEST_REVEAL_M, wall.faceM);
  const level = yield* samplesThatAre(surface, samples, behindFace, atItsHeight);
  const levelFace = yield* samplesThatAre(surface, wall.face, atItsHeight);
  const beside = yield* alongJambs(surface, wall, levelFace, edges, -WALL_BAND_M);
  const faceM = beside.length > 0 ? medianOf(yield* spreadAlong(surface, beside, wall.out)) : wall.faceM;

  const reveals = [
    yield* revealAt(surface, wall, level, edges.leftM, -1),
    yield* revealAt(surface, wall, level, edges.rightM, 1),
  ];
  const endsM = yield* mapJobs(reveals, (reveal) => endOfReveal(surface, wall, reveal));
  const endM = sharedEnd(faceM, endsM);
  if (endM === undefined) return { faceM, revealM: null };

  const withinReveal = between(inwards, FACE_REACH_M - faceM, endM + FACE_GAP_M);
  const fronts = yield* samplesThatAre(surface, level, withinReveal, facing(wall.out));
  const atItsEnd = between(inwards, endM - FACE_GAP_M, endM + FACE_GAP_M);
  const backs = yield* samplesThatAre(surface, level, atItsEnd, facing(inwards));
  const frame = yield* alongJambs(surface, wall, fronts, edges, FRAME_BAND_M);
  const farFace = yield* alongJambs(surface, wall, backs, edges, -FAR_FACE_BAND_M);
  const backM =
    (yield* firstFace(surface, frame, inwards, edges)) ?? (yield* firstFace(surface, farFace, inwards, edges));
  if (backM !== null) return { faceM, revealM: faceM + backM };

  const bearsItOut = (otherM) =>
    otherM === null || Math.abs(otherM - endM) <= FACE_GAP_M || otherM - endM >= NARROWEST_LEAF_M;
  const isSure = faceM + endM >= THINNEST_WALL_M && endsM.every(bearsItOut);
  if (!isSure) return { faceM, revealM: null };
  if (!isMesh) return { faceM, revealM: faceM + endM };
  return { faceM, revealM: faceM + (yield* unroundedEnd(surface, wall, reveals[endsM.indexOf(endM)], faceM, endM)) };
}
