// Places the four edges of a gap.
import { max, min } from "d3-array";
import { freeEndOf } from "../../geometry/samples/boundary.js";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { coverOf, medianOf, peaksOf, spreadAlong } from "../../geometry/samples/spread.js";
import { scale, UP } from "../../geometry/vector3.js";
import { COVER_STEP_M, LIP_COSINE, REVEAL_REACH_M } from "./gaps.js";

const SQUARE_COSINE = 0.93;
const ROUNDED_LIP_M = 0.035;
const LEAST_SQUARE_M2 = 0.005;
// Deeper in come door stops and frames, and a splayed reveal narrows.
const MEASURED_DEPTH_M = 0.12;
const LEAST_LEDGE_M2 = 0.002;
const LEAST_COVER = 0.4;
// How far from the ends of the jambs, as they were seen, the head or sill may lie.
const BEFORE_JAMB_END_M = 0.1;
const LEDGE_BEYOND_JAMB_END_M = 0.5;
const WALL_BEYOND_JAMB_END_M = 0.2;
// Scattered strays can span a gap too, but amount to a thinner strip than this.
const LEAST_WALL_STRIP_M = 0.04;
// Deeper than the top of a frame.
const LEAST_LINTEL_M = 0.1;

/** Moves a rough edge on to the flat of its reveal, since a rounded lip lies outside it. `outwards` leaves the gap. */
function* settleOnReveal(surface, wall, outwards, roughM, alongEdge) {
  const samples = yield* samplesThatAre(
    surface,
    wall.near,
    between(outwards, roughM - ROUNDED_LIP_M, roughM + REVEAL_REACH_M),
    between(wall.out, wall.faceM - MEASURED_DEPTH_M, wall.faceM),
    alongEdge,
    facing(scale(outwards, -1), SQUARE_COSINE),
  );
  const reveal = yield* spreadAlong(surface, samples, outwards);
  return reveal.areaM2 >= LEAST_SQUARE_M2 ? medianOf(reveal) : roughM;
}

function* spansGap(surface, { wall, left, right }, samples) {
  return coverOf(yield* spreadAlong(surface, samples, wall.right), left.atM, right.atM, COVER_STEP_M) >= LEAST_COVER;
}

function* isWalledAcross(surface, gap, face, stripM = LEAST_WALL_STRIP_M) {
  const { areaM2 } = yield* spreadAlong(surface, face, UP);
  return areaM2 >= stripM * (gap.right.atM - gap.left.atM) && (yield* spansGap(surface, gap, face));
}

/** The height of the sill (−1) or head (1), or null if it was not seen. */
function* levelEdgeOf(surface, gap, sign) {
  const { wall, left, right } = gap;
  const outwards = scale(UP, sign);
  const endOf = (jamb) => (sign > 0 ? jamb.topM : -jamb.bottomM);
  const firstEndM = min([left, right], endOf);
  // A side wall that serves as a jamb runs up to the ceiling, wherever the opening ends.
  const lastEndM = max(
    [left, right].filter((jamb) => sign < 0 || jamb.hasWallBeside),
    endOf,
  );
  const inGap = between(wall.right, left.atM + REVEAL_REACH_M, right.atM - REVEAL_REACH_M);
  const fromJambEnd = between(outwards, firstEndM - BEFORE_JAMB_END_M, lastEndM + LEDGE_BEYOND_JAMB_END_M);

  const ledges = yield* samplesThatAre(surface, wall.lip, inGap, fromJambEnd, facing(scale(outwards, -1), LIP_COSINE));
  for (const { atM } of peaksOf(yield* spreadAlong(surface, ledges, outwards), REVEAL_REACH_M, LEAST_LEDGE_M2)) {
    const ledge = yield* samplesThatAre(surface, ledges, between(outwards, atM - REVEAL_REACH_M, atM + REVEAL_REACH_M));
    const before = between(outwards, firstEndM, atM - 2 * REVEAL_REACH_M);
    if (yield* isWalledAcross(surface, gap, yield* samplesThatAre(surface, wall.face, inGap, before))) break;
    if (yield* spansGap(surface, gap, ledge)) {
      return sign * (yield* settleOnReveal(surface, wall, outwards, atM, inGap));
    }
  }

  // A sill above eye level is out of sight, but the wall's face still stops there.
  const atJambEnd = between(outwards, lastEndM - BEFORE_JAMB_END_M, lastEndM + WALL_BEYOND_JAMB_END_M);
  const face = yield* samplesThatAre(surface, wall.face, atJambEnd, inGap);
  if (!(yield* isWalledAcross(surface, gap, face))) return null;
  return -sign * freeEndOf(yield* spreadAlong(surface, face, scale(outwards, -1)));
}

/**
 * Gives `{ leftM, rightM, bottomM, topM, hasSill, hasHead, hasLintel }`. Where the sill or head was not seen, the
 * opening ends where its jambs do. A ceiling can be a head, but only wall over the opening is a lintel.
 */
export function* edgesOfGap(surface, gap) {
  const { wall, left, right } = gap;
  const sillM = yield* levelEdgeOf(surface, gap, -1);
  const headM = yield* levelEdgeOf(surface, gap, 1);
  const bottomM = sillM ?? Math.min(left.bottomM, right.bottomM);
  const topM = headM ?? Math.min(left.topM, right.topM);
  const overhead = yield* samplesThatAre(
    surface,
    wall.face,
    between(UP, topM, Infinity),
    between(wall.right, left.atM, right.atM),
  );
  const alongJamb = between(UP, bottomM, topM);
  return {
    leftM: -(yield* settleOnReveal(surface, wall, scale(wall.right, -1), -left.atM, alongJamb)),
    rightM: yield* settleOnReveal(surface, wall, wall.right, right.atM, alongJamb),
    bottomM,
    topM,
    hasSill: sillM !== null,
    hasHead: headM !== null,
    hasLintel: yield* isWalledAcross(surface, gap, overhead, LEAST_LINTEL_M),
  };
}
