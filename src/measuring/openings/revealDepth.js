// Reveal depth runs from the wall's face to the frame, or to the wall's far face in an open doorway.
import { min } from "d3-array";
import { freeEndOf } from "../../geometry/boundary.js";
import { between, facing, joinSamples, samplesThatAre } from "../../geometry/slabs.js";
import { areaBetween, coverOf, medianOf, peaksOf, spreadAlong } from "../../geometry/spread.js";
import { scale, UP } from "../../geometry/vector3.js";
import { COVER_STEP_M, LIP_COSINE, REVEAL_REACH_M } from "./gaps.js";
import { DEEPEST_REVEAL_M } from "./walls.js";

const WALL_BAND_M = 0.3;
const FRAME_BAND_M = 0.07;
const FAR_FACE_BAND_M = 0.15;
const FACE_REACH_M = 0.015;
const LEAST_FACE_M2 = 0.004;
const LEAST_FACE_COVER = 0.35;
// A rounded corner parts a face from the reveal that runs up to it by at most this.
const FACE_GAP_M = 0.06;
// A reveal has ended where a step of its depth holds under this share of what the fullest step before it did.
const DEPTH_STEP_M = 0.05;
const ENDED_SHARE = 0.2;

/** Where the reveal of the jamb at `atM` stops along `inwards`, or null if it runs on as a side wall does. */
function* endOfReveal(surface, wall, samples, atM, sign) {
  const onJamb = between(wall.right, atM - REVEAL_REACH_M, atM + REVEAL_REACH_M);
  const reveal = yield* samplesThatAre(surface, samples, onJamb, facing(scale(wall.right, -sign), LIP_COSINE));
  const depths = yield* spreadAlong(surface, reveal, scale(wall.out, -1));
  let fullestM2 = 0;
  for (let depthM = 0; depthM < DEEPEST_REVEAL_M - DEPTH_STEP_M; depthM += DEPTH_STEP_M / 5) {
    const fromM = depthM - wall.faceM;
    const areaM2 = areaBetween(depths, fromM, fromM + DEPTH_STEP_M);
    if (areaM2 < ENDED_SHARE * fullestM2) return freeEndOf(depths, fromM);
    fullestM2 = Math.max(fullestM2, areaM2);
  }
  return null;
}

/** The first face among `samples` that runs along much of the opening's height. */
function* firstFace(surface, samples, inwards, { bottomM, topM }) {
  for (const { atM } of peaksOf(yield* spreadAlong(surface, samples, inwards), FACE_REACH_M, LEAST_FACE_M2)) {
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
export function* revealOf(surface, wall, edges) {
  const inwards = scale(wall.out, -1);
  const atItsHeight = between(UP, edges.bottomM, edges.topM);
  const level = yield* samplesThatAre(surface, wall.near, atItsHeight);
  const levelFace = yield* samplesThatAre(surface, wall.face, atItsHeight);
  const beside = yield* alongJambs(surface, wall, levelFace, edges, -WALL_BAND_M);
  const faceM = beside.length > 0 ? medianOf(yield* spreadAlong(surface, beside, wall.out)) : wall.faceM;

  // An open door leaf or a side wall draws one reveal out, so the shorter one counts.
  const endM = min([
    yield* endOfReveal(surface, wall, level, edges.leftM, -1),
    yield* endOfReveal(surface, wall, level, edges.rightM, 1),
  ]);
  if (endM === undefined) return { faceM, revealM: null };

  const withinReveal = between(inwards, FACE_REACH_M - faceM, endM + FACE_GAP_M);
  const fronts = yield* samplesThatAre(surface, level, withinReveal, facing(wall.out));
  const atItsEnd = between(inwards, endM - FACE_GAP_M, endM + FACE_GAP_M);
  const backs = yield* samplesThatAre(surface, level, atItsEnd, facing(inwards));
  const frame = yield* alongJambs(surface, wall, fronts, edges, FRAME_BAND_M);
  const farFace = yield* alongJambs(surface, wall, backs, edges, -FAR_FACE_BAND_M);
  const backM =
    (yield* firstFace(surface, frame, inwards, edges)) ?? (yield* firstFace(surface, farFace, inwards, edges));
  return { faceM, revealM: faceM + (backM ?? endM) };
}
