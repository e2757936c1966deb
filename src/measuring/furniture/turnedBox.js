// The upright box that fits a piece, turned to line up with its sides.
import { toRadians } from "../../geometry/angles.js";
import { boundaryOf } from "../../geometry/boundary.js";
import { facing, samplesThatAreNot } from "../../geometry/slabs.js";
import { cross, scale, UP } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";

const STEEPEST_SIDE_SINE = 0.5;
// First every side votes. Then only those near the answer do, so that a cut corner or a cushion does not turn it.
const VOTING_ANGLES_DEG = [45, 20, 15];
const SAMPLES_PER_CHUNK = 6000;

/** The mean heading of the sides' normals, where headings a quarter turn apart count as one. */
function* meanHeading({ normals, weights }, samples, nearRad, withinDeg) {
  const leastCosine = Math.cos(4 * toRadians(withinDeg));
  let sines = 0;
  let cosines = 0;
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      if (Math.abs(normals[3 * sample + 1]) > STEEPEST_SIDE_SINE) continue;
      const angle = 4 * (Math.atan2(normals[3 * sample + 2], normals[3 * sample]) - nearRad);
      const cosine = Math.cos(angle);
      if (cosine < leastCosine) continue;
      sines += weights[sample] * Math.sin(angle);
      cosines += weights[sample] * cosine;
    }
  });
  return nearRad + Math.atan2(sines, cosines) / 4;
}

/** How far a piece reaches in a direction: `{ atM, isFace }`. */
export function* reachOf(surface, piece, direction) {
  const runningThatWay = yield* samplesThatAreNot(surface, piece, facing(direction));
  return yield* boundaryOf(surface, direction, runningThatWay.length > 0 ? runningThatWay : piece, piece);
}

function* spanAlong(surface, piece, direction) {
  const ahead = yield* reachOf(surface, piece, direction);
  const behind = yield* reachOf(surface, piece, scale(direction, -1));
  return {
    direction,
    sizeM: ahead.atM + behind.atM,
    middleM: (ahead.atM - behind.atM) / 2,
    isSeen: ahead.isFace && behind.isFace,
  };
}

/** The box's two level spans, the longer first: `{ direction, sizeM, middleM, isSeen }`. */
export function* spansOfPiece(surface, piece) {
  let headingRad = 0;
  for (const withinDeg of VOTING_ANGLES_DEG) headingRad = yield* meanHeading(surface, piece, headingRad, withinDeg);
  const direction = [Math.cos(headingRad), 0, Math.sin(headingRad)];
  const spans = [yield* spanAlong(surface, piece, direction), yield* spanAlong(surface, piece, cross(direction, UP))];
  return spans.sort((a, b) => b.sizeM - a.sizeM);
}
