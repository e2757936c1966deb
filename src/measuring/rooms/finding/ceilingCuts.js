// Chooses the straight line that best parts the spots of one ceiling from those of another.
import { greatest, max, sum } from "d3-array";
import { inFrontOfLine } from "../../../geometry/lines.js";
import { levelOfPlaneAt } from "../../../geometry/plane.js";
import { dot2, length2, perpendicular2, scale2 } from "../../../geometry/vector2.js";
import { pairsAmong } from "../../../utils/lists.js";
import { areSquare, SQUARE_COSINE } from "./stretches.js";

const STRIP_M = 0.02;
// A cut must set at least about this much ceiling right.
const LEAST_GAIN_M2 = 0.02;
const LEAST_STRAY_M2 = 0.12;
// Two planes that meet do so on one exact line, which is taken even if another parts the spots a little better.
const CREASE_PREFERENCE = 1.15;
// A slanting cut can lop much off round a box without following any of its sides.
const OBLIQUE_PREFERENCE = 0.7;
const CREASE_STRIP_M = 0.2;
const LEAST_CREASE_GRADIENT = 0.04;

/** The area that each plane has among the spots. */
export function areasByPlane(spots, planeCount) {
  const areas = new Float64Array(planeCount);
  for (let index = 0; index < spots.length; index++) areas[spots[index].plane] += spots[index].areaM2;
  return areas;
}

/** How much less mixed the planes are on two sides than in the whole, by Gini's measure. */
function gainOfParting(side, whole) {
  let [sideM2, wholeM2, sideSquares, restSquares, wholeSquares] = [0, 0, 0, 0, 0];
  for (let plane = 0; plane < whole.length; plane++) {
    sideM2 += side[plane];
    wholeM2 += whole[plane];
    sideSquares += side[plane] ** 2;
    restSquares += (whole[plane] - side[plane]) ** 2;
    wholeSquares += whole[plane] ** 2;
  }
  if (Math.min(sideM2, wholeM2 - sideM2) < LEAST_STRAY_M2) return 0;
  return sideSquares / sideM2 + restSquares / (wholeM2 - sideM2) - wholeSquares / wholeM2;
}

/** The spots in front of a line, and those behind it. */
export function partSpots(spots, { point, direction }) {
  const [x, z] = perpendicular2(direction);
  const offsetM = dot2(point, [x, z]);
  const sides = [[], []];
  spots.forEach((spot) => sides[x * spot.x + z * spot.z > offsetM ? 0 : 1].push(spot));
  return sides;
}

function bestCutAlong(direction, spots, whole) {
  const [x, z] = perpendicular2(direction);
  const strips = new Map();
  spots.forEach((spot) => {
    const strip = Math.floor((x * spot.x + z * spot.z) / STRIP_M);
    if (!strips.has(strip)) strips.set(strip, []);
    strips.get(strip).push(spot);
  });
  const order = [...strips.keys()].sort((a, b) => a - b);
  const behind = new Float64Array(whole.length);
  let best = { gainM2: 0 };
  for (let index = 0; index < order.length - 1; index++) {
    strips.get(order[index]).forEach((spot) => (behind[spot.plane] += spot.areaM2));
    const gainM2 = gainOfParting(behind, whole);
    const offsetM = ((order[index] + 1 + order[index + 1]) / 2) * STRIP_M;
    if (gainM2 > best.gainM2) best = { gainM2, point: scale2([x, z], offsetM), direction, isCrease: false };
  }
  return best;
}

/** The line in plan over which two planes are equally high, or null if they are nearly parallel. */
function creaseOf(first, second) {
  const gapAt = (point) => levelOfPlaneAt(first, point) - levelOfPlaneAt(second, point);
  const gapM = gapAt([0, 0]);
  const gradient = [gapAt([1, 0]) - gapM, gapAt([0, 1]) - gapM];
  const steepness = length2(gradient);
  if (steepness < LEAST_CREASE_GRADIENT) return null;
  return {
    point: scale2(gradient, -gapM / steepness ** 2),
    direction: perpendicular2(scale2(gradient, 1 / steepness)),
  };
}

/** Along a crease, the plane that was found first takes a strip of the other. That must not count against the crease. */
function gainOfCrease(crease, spots, whole) {
  const parallel = bestCutAlong(crease.direction, spots, whole);
  if (parallel.point && Math.abs(inFrontOfLine(crease, parallel.point)) < CREASE_STRIP_M) return parallel.gainM2;
  return gainOfParting(areasByPlane(partSpots(spots, crease)[0], whole.length), whole);
}

/** The best line `{ point, direction, isCrease }` to cut along, or null if the spots are as good as one ceiling. */
export function* bestCut(spots, planes, directions) {
  const whole = areasByPlane(spots, planes.length);
  if (sum(whole) - max(whole) < LEAST_STRAY_M2) return null;

  const cuts = [];
  for (const direction of directions) {
    yield;
    const cut = bestCutAlong(direction, spots, whole);
    cuts.push(
      areSquare(directions[0], direction, SQUARE_COSINE) ? cut : { ...cut, gainM2: OBLIQUE_PREFERENCE * cut.gainM2 },
    );
  }
  const present = planes.filter((_, index) => whole[index] >= LEAST_STRAY_M2);
  const creases = pairsAmong(present).map(([earlier, later]) => creaseOf(later, earlier));
  for (const crease of creases.filter(Boolean)) {
    yield;
    cuts.push({ ...crease, gainM2: CREASE_PREFERENCE * gainOfCrease(crease, spots, whole), isCrease: true });
  }
  const best = greatest(cuts, (cut) => cut.gainM2);
  return best.gainM2 > LEAST_GAIN_M2 ? best : null;
}
