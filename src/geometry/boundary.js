// Where a scanned thing ends. Its farthest sample would be noise, so the end is read from many.
import { between, facing, samplesThatAre } from "./slabs.js";
import { medianOf, quantileOf, spreadAlong } from "./spread.js";

const STRAY_SHARE = 0.005;
const EDGE_BAND_M = 0.08;

const LEAST_FACE_M2 = 0.0015;
// A face that lies further in than this is not what the thing ends in.
const DEEPEST_FACE_M = 0.025;
// A mesh's rounded edge can leave a face this far beyond the samples of the side that runs up to it.
const FARTHEST_FACE_M = 0.07;
// Noise makes a face about this thick. What lies behind, such as the riser under a nosing, is another face.
const FACE_THICKNESS_M = 0.018;
const OUTERMOST_SHARE = 0.97;

/** Where a surface that runs along the spread stops: the place at which its area, growing evenly, would run out. */
export function freeEndOf(spread, roughEndM = quantileOf(spread, 1 - STRAY_SHARE)) {
  const band = [roughEndM - EDGE_BAND_M, roughEndM + EDGE_BAND_M / 2];
  return 2 * quantileOf(spread, 0.75, ...band) - medianOf(spread, ...band);
}

/**
 * How far `body` reaches in a direction: `{ atM, isFace }`. That is the face that it ends in, if one of the samples
 * `near` shows it, and otherwise where its own samples stop. Null if it has no samples.
 */
export function* boundaryOf(surface, direction, body, near = body) {
  if (body.length === 0) return null;
  const endM = freeEndOf(yield* spreadAlong(surface, body, direction));
  const atTheEnd = between(direction, endM - DEEPEST_FACE_M, endM + FARTHEST_FACE_M);
  const faceSamples = yield* samplesThatAre(surface, near, atTheEnd, facing(direction));
  const face = yield* spreadAlong(surface, faceSamples, direction);
  if (face.areaM2 < LEAST_FACE_M2) return { atM: endM, isFace: false };
  return { atM: medianOf(face, quantileOf(face, OUTERMOST_SHARE) - FACE_THICKNESS_M), isFace: true };
}
