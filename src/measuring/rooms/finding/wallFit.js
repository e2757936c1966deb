// Settles each side of the outline on its wall's own samples, and finds the corners anew.
import { extent, greatest, group, mean, median, quantile, sum } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { crossingOfLines, distanceAlongLine, pointOnLine } from "../../../geometry/lines.js";
import { cross2, distance2, dot2, moveAlong2, normalize2, perpendicular2 } from "../../../geometry/vector2.js";
import { mapInSteps, mapJobs } from "../../../utils/jobs.js";
import { distanceToWall, lineOfWall, wallLengthM } from "../room.js";
import { HIGHEST_DOOR_M, LOWEST_DOOR_M, ROUNDED_EDGE_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { samplesWithin } from "./planView.js";
import { bandAround, quarterTurnsOf } from "./stretches.js";
import { placesOf } from "./wallView.js";

const BAND_M = 0.17;
const MOST_SAMPLES = 1200;
const LEAST_SAMPLES = 20;
const FACING_COSINE = 0.8;
// Whatever stands further off the wall than this has no say: a picture, a door leaf, a radiator.
const OUTLIER_M = 0.045;
const REFITS = 5;
const SLICE_M = 0.02;
const REACH_STEP_M = 0.15;
const STRAY_SHARE = 0.02;
const LEAST_LINTEL_M = 0.15;

// A wall is made square to a longer one only if the scan cannot tell the difference: its ends move by less than this.
const UNNOTICEABLE_M = 0.015;
const LEAST_GUIDE_M = 1.2;
const SHORT_WALL_M = 0.6;
const SHORT_WALL_SINE = Math.sin(toRadians(12));
const MOST_CORNER_SHIFT_M = 0.4;

/**
 * First fits: one to each layer of places at this slope. A door leaf or a bookcase may be larger than what shows of
 * the wall round it, so a layer's `worth` grows most with how far it spreads along and up the wall.
 */
function layersAt(slope, places) {
  const offsetOf = (place) => place.inFrontM - slope * place.alongM;
  const reachOf = (layer, axis) => new Set(layer.map((place) => Math.floor(place[axis] / REACH_STEP_M))).size;
  const slices = group(places, (place) => Math.round(offsetOf(place) / SLICE_M));
  return [...slices].map(([index, slice]) => {
    const layer = slice.concat(slices.get(index + 1) ?? []);
    const worth = reachOf(layer, "alongM") * reachOf(layer, "heightM") * Math.sqrt(sum(layer, (place) => place.areaM2));
    return { alongM: 0, inFrontM: mean(layer, offsetOf), slope, seenLengthM: 0, worth, places: layer };
  });
}

/** A door may fill nearly all of a short wall. If a layer is sized like one, this gives the lintel over it. */
function lintelOver(layer, places) {
  const [leftM, rightM] = extent(layer.places, (place) => place.alongM);
  const topM = quantile(layer.places, 1 - STRAY_SHARE, (place) => place.heightM);
  if (rightM - leftM > 2 * WIDEST_DOOR_M || topM < LOWEST_DOOR_M || topM > HIGHEST_DOOR_M) return null;
  const above = places.filter(({ alongM, heightM }) => heightM > topM && alongM > leftM && alongM < rightM);
  return sum(above, (place) => place.areaM2) > LEAST_LINTEL_M * (rightM - leftM) ? above : null;
}

function* bestLayerOf(places) {
  // The side's own direction may straddle two layers. The normals never do, but they are noisier.
  const slopeOfNormals = -median(places, (place) => place.facesRight / place.facesIn);
  const layers = yield* mapInSteps([0, slopeOfNormals], (slope) => layersAt(slope, places));
  return greatest(layers.flat(), (layer) => layer.worth);
}

/** One round of a straight-line fit of `inFrontM` to `alongM`, with Tukey's weights. */
function refit(places, fit) {
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < places.length; index++) {
    const place = places[index];
    const miss = (place.inFrontM - fit.inFrontM - fit.slope * (place.alongM - fit.alongM)) / OUTLIER_M;
    if (miss * miss >= 1) continue;
    const weight = place.areaM2 * (1 - miss * miss) * (1 - miss * miss);
    total += weight;
    sumX += weight * place.alongM;
    sumY += weight * place.inFrontM;
    sumXX += weight * place.alongM * place.alongM;
    sumXY += weight * place.alongM * place.inFrontM;
  }
  const [alongM, inFrontM] = [sumX / total, sumY / total];
  const variance = sumXX / total - alongM * alongM + UNNOTICEABLE_M ** 2;
  const slope = (sumXY / total - alongM * inFrontM) / variance;
  return total > 0 ? { alongM, inFrontM, slope, seenLengthM: Math.sqrt(12 * variance) } : fit;
}

/** Leaves out the rounded corners, and the stretches that an open door hides. */
function* placesOnWall(plan, side, leaves) {
  const lengthM = wallLengthM(side);
  const marginM = Math.min(ROUNDED_EDGE_M, lengthM / 3);
  const hiddenSpans = leaves
    .map(({ start, end }) => [start, end])
    .filter((ends) => ends.some((end) => distanceToWall(side, end) < BAND_M))
    .map((ends) => extent(ends, (end) => distanceAlongLine(lineOfWall(side), end)));
  const isHidden = ({ alongM, heightM }) =>
    heightM < HIGHEST_DOOR_M && hiddenSpans.some(([fromM, toM]) => alongM > fromM && alongM < toM);
  const samples = yield* samplesWithin(plan, bandAround(side, BAND_M, BAND_M));
  return (yield* placesOf(plan, side, samples, MOST_SAMPLES))
    .filter(({ facesIn, alongM }) => facesIn > FACING_COSINE && alongM > marginM && alongM < lengthM - marginM)
    .filter((place) => !isHidden(place));
}

function* fitLine(plan, side, leaves) {
  const line = lineOfWall(side);
  const places = yield* placesOnWall(plan, side, leaves);
  if (places.length < LEAST_SAMPLES) return { ...line, seenLengthM: 0 };

  const largest = yield* bestLayerOf(places);
  const lintel = lintelOver(largest, places);
  let fit = lintel ? yield* bestLayerOf(lintel) : largest;
  for (let round = 0; round < REFITS; round++) fit = refit(places, fit);
  const inward = perpendicular2(line.direction);
  return {
    point: moveAlong2(pointOnLine(line, fit.alongM), inward, fit.inFrontM),
    direction: normalize2(moveAlong2(line.direction, inward, fit.slope)),
    // A curtain shows roughly where its wall is, but not which way it runs.
    seenLengthM: side.faces.length > 0 && side.faces.every((face) => face.kind === "doubtful") ? 0 : fit.seenLengthM,
  };
}

function squareWhereInDoubt(lines) {
  const directions = [];
  for (const line of [...lines].sort((a, b) => b.seenLengthM - a.seenLengthM)) {
    const doubtSine = line.seenLengthM < SHORT_WALL_M ? SHORT_WALL_SINE : UNNOTICEABLE_M / (line.seenLengthM / 2);
    const square = directions.find(
      (known) => dot2(known, line.direction) > 0 && Math.abs(cross2(known, line.direction)) < doubtSine,
    );
    if (square) line.direction = square;
    else if (line.seenLengthM > LEAST_GUIDE_M) directions.push(...quarterTurnsOf(line.direction));
  }
}

export function* fitSides({ plan, faces }, sides) {
  const leaves = faces.filter((face) => face.kind === "leaf");
  const lines = yield* mapJobs(sides, (side) => fitLine(plan, side, leaves));
  squareWhereInDoubt(lines);
  const corners = sides.map(({ start }, index) => {
    const crossing = crossingOfLines(lines.at(index - 1), lines[index]);
    return crossing && distance2(crossing, start) < MOST_CORNER_SHIFT_M ? crossing : start;
  });
  return sides.map((side, index) => ({ ...side, start: corners[index], end: corners[(index + 1) % corners.length] }));
}
