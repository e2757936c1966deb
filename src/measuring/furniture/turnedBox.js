// The upright box that fits a piece, turned so that it covers the least floor.
import { range } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { tightestHeadingDeg } from "../../geometry/headings.js";
import { boundaryOf } from "../../geometry/samples/boundary.js";
import { facing, samplesThatAreNot } from "../../geometry/samples/slabs.js";
import { extentAlong } from "../../geometry/samples/spread.js";
import { cross, scale, UP } from "../../geometry/vector3.js";
import { thinOut } from "../../utils/lists.js";

// Each search looks more finely round the best heading of the last.
const SEARCHES_DEG = [range(0, 90, 5), range(-4, 5), range(-0.8, 0.9, 0.2)];
const SAMPLES_FOR_HEADING = 5000;

function sidesAt(headingDeg) {
  const direction = [Math.cos(toRadians(headingDeg)), 0, Math.sin(toRadians(headingDeg))];
  return [direction, cross(direction, UP)];
}

function* coverAt(surface, samples, headingDeg) {
  let areaM2 = 1;
  for (const direction of sidesAt(headingDeg)) {
    const [fromM, toM] = yield* extentAlong(surface, samples, direction);
    areaM2 *= toM - fromM;
  }
  return areaM2;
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
  const samples = thinOut(piece, SAMPLES_FOR_HEADING);
  const headingDeg = yield* tightestHeadingDeg(SEARCHES_DEG, (triedDeg) => coverAt(surface, samples, triedDeg));
  const [first, second] = sidesAt(headingDeg);
  const spans = [yield* spanAlong(surface, piece, first), yield* spanAlong(surface, piece, second)];
  return spans.sort((a, b) => b.sizeM - a.sizeM);
}
