// Where a scanned thing ends. Its farthest sample would be noise, so the end is read from many.
import { between, facing, samplesThatAre } from "./slabs.js";
import { areaBetween, medianOf, quantileOf, spreadAlong } from "./spread.js";
import { POINT_SPACING_M } from "./surface.js";

const STRAY_SHARE = 0.005;
// Noise spills about this share of the samples in the last band of a surface over its edge.
const EDGE_BAND_M = 0.08;
const SPILT_SHARE = 0.015;
// A surface has broken off where it thins to this share of the fullest that it has been.
const BROKEN_SHARE = 0.2;
const STEPS_PER_BREAK = 5;

const LEAST_FACE_M2 = 0.0015;
// A face that lies further in than this is not what the thing ends in.
const DEEPEST_FACE_M = 0.025;
// A mesh's rounded edge can leave a face this far beyond the samples of the side that runs up to it.
const FARTHEST_FACE_M = 0.07;
// Noise makes a face about this thick. What lies behind, such as the riser under a nosing, is another face.
const FACE_THICKNESS_M = 0.018;
const OUTERMOST_SHARE = 0.97;

/** Where a surface that runs along the spread stops. */
export function freeEndOf(spread, roughEndM = quantileOf(spread, 1 - STRAY_SHARE)) {
  const lastSamplesM = quantileOf(spread, 1 - SPILT_SHARE, roughEndM - EDGE_BAND_M, roughEndM + EDGE_BAND_M / 2);
  // Dense points go right up to an edge. A mesh's samples are the middles of its faces, and stop short of it.
  return lastSamplesM + Math.max(0, spread.spacingM - POINT_SPACING_M) / 2;
}

/** Where a surface that starts at `fromM` first breaks off for `breakM` or more, to within a fraction of that. */
export function firstBreakIn(spread, fromM, breakM) {
  let fullestM2 = 0;
  for (let atM = fromM; atM < spread.endM; atM += breakM / STEPS_PER_BREAK) {
    const areaM2 = areaBetween(spread, atM, atM + breakM);
    if (areaM2 < BROKEN_SHARE * fullestM2) return atM;
    fullestM2 = Math.max(fullestM2, areaM2);
  }
  return spread.endM;
}

/**
 * How far `body` reaches in a direction: `{ atM, endM, isFace }`, or null if it has no samples. Its own samples stop at
 * `endM`. `atM` is the face that it ends in, if the samples `near` show one, and is otherwise the same.
 */
export function* boundaryOf(surface, direction, body, near) {
  if (body.length === 0) return null;
  const endM = freeEndOf(yield* spreadAlong(surface, body, direction));
  const atTheEnd = between(direction, endM - DEEPEST_FACE_M, endM + FARTHEST_FACE_M);
  const faceSamples = yield* samplesThatAre(surface, near, atTheEnd, facing(direction));
  const face = yield* spreadAlong(surface, faceSamples, direction);
  if (face.areaM2 < LEAST_FACE_M2) return { atM: endM, endM, isFace: false };
  return { atM: medianOf(face, quantileOf(face, OUTERMOST_SHARE) - FACE_THICKNESS_M), endM, isFace: true };
}
