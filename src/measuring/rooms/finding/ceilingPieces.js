// Cuts a room's plan along straight lines until each piece lies under one ceiling plane.
import { greatestIndex, leastIndex, min, sort, sum } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { distanceAlongLine, inFrontOfLine } from "../../../geometry/lines.js";
import { levelOfPlaneAt } from "../../../geometry/plane.js";
import { samplesWhere } from "../../../geometry/samples/samples.js";
import { overlapOfShapes } from "../../../geometry/shapes.js";
import { cross2, midpoint2, moveAlong2, perpendicular2 } from "../../../geometry/vector2.js";
import { directionOfWall, lineOfWall, wallLengthM } from "../room.js";
import { areasByPlane, bestCut, partSpots } from "./ceilingCuts.js";
import { REACH_M, samplesWithin } from "./planView.js";
import { steepestPart } from "./reveals.js";
import { areSquare, bandAround, SQUARE_COSINE, stretchOfLine } from "./stretches.js";
import { placesOf } from "./wallView.js";

const PARALLEL_SINE = Math.sin(toRadians(1.5));
const MOST_DIRECTIONS = 6;
const MOST_CUTS_DEEP = 8;
const OVERSHOOT_M = 0.01;
const BESIDE_CUT_M = 0.3;
const MOST_PLACES = 2500;
const TURNED_SINE = 0.3;
// A step's side counts as seen if it shows this much height, on average, across the room.
const LEAST_RISER_M = 0.008;
const LAST_SPOT_TO_EDGE_M = 0.04;
const IN_LINE_WITH_WALL_M = 0.05;

/** Ceilings are built along the walls and square to them. The first two are those that most of the walls follow. */
export function directionsOf(walls) {
  const squareTo = (wall) =>
    walls.filter((other) => areSquare(directionOfWall(wall), directionOfWall(other), SQUARE_COSINE));
  const squareLengthM = (wall) => sum(squareTo(wall), wallLengthM);
  const directions = [];
  for (const wall of sort(walls, squareLengthM, wallLengthM).reverse()) {
    const direction = directionOfWall(wall);
    const isNew = directions.every((known) => Math.abs(cross2(known, direction)) > PARALLEL_SINE);
    if (isNew) directions.push(direction, perpendicular2(direction));
  }
  return directions.slice(0, MOST_DIRECTIONS);
}

function stretchAcross(shape, line) {
  const alongsM = shape.flat().map((corner) => distanceAlongLine(line, corner));
  return stretchOfLine(line, Math.min(...alongsM) - OVERSHOOT_M, Math.max(...alongsM) + OVERSHOOT_M);
}

const shifted = (line, inFrontM) => ({
  ...line,
  point: moveAlong2(line.point, perpendicular2(line.direction), inFrontM),
});

/** The planes that a cut parts: the one in front of it, and the one behind. */
function planesBeside(cut, spots, planes) {
  const [inFront, behind] = partSpots(spots, cut);
  const frontAreas = areasByPlane(partSpots(inFront, shifted(cut, BESIDE_CUT_M))[1], planes.length);
  const backAreas = areasByPlane(partSpots(behind, shifted(cut, -BESIDE_CUT_M))[0], planes.length);
  const leads = frontAreas.map((areaM2, plane) => areaM2 - backAreas[plane]);
  return [planes[greatestIndex(leads)], planes[leastIndex(leads)]];
}

/** Moves a cut onto the upright side of the step. */
function* settleOnStep({ plan, planes }, shape, spots, cut) {
  const stretch = stretchAcross(shape, cut);
  const middle = midpoint2(stretch.start, stretch.end);
  const [frontM, backM] = planesBeside(cut, spots, planes).map((plane) => levelOfPlaneAt(plane, middle) - plan.floorY);
  const way = Math.sign(frontM - backM);
  const { positions } = plan.surface;
  const [middleY, reachM] = [plan.floorY + (frontM + backM) / 2, Math.abs(frontM - backM) / 3];
  const isHalfwayUp = (sample) => Math.abs(positions[3 * sample + 1] - middleY) < reachM;
  const nearCut = yield* samplesWithin(plan, bandAround(stretch, BESIDE_CUT_M, BESIDE_CUT_M));
  const samples = yield* samplesWhere(plan.surface, isHalfwayUp, nearCut);
  const marks = (yield* placesOf(plan, stretch, samples, MOST_PLACES))
    .filter((place) => way * place.facesIn > TURNED_SINE)
    .map((place) => ({ atM: place.inFrontM, turn: way * place.facesIn, areaM2: place.areaM2 }));
  yield;
  const isRiserSeen = sum(marks, (mark) => mark.areaM2) > LEAST_RISER_M * wallLengthM(stretch);
  if (isRiserSeen) return shifted(cut, steepestPart(marks));

  // Seen from its low side, a step hides a strip of the higher ceiling. It lies where the lower one ends.
  const lowSpots = partSpots(spots, cut)[way > 0 ? 1 : 0];
  const gapM = min(lowSpots, (spot) => Math.abs(inFrontOfLine(cut, [spot.x, spot.z])));
  return shifted(cut, -way * Math.max(0, gapM - LAST_SPOT_TO_EDGE_M));
}

/** A step that carries on the line of a wall is put exactly on it, so that no sliver is left along that wall. */
function alignWithWall(cut, walls) {
  const wall = walls.find(({ start, end }) =>
    [start, end].every((point) => Math.abs(inFrontOfLine(cut, point)) < IN_LINE_WITH_WALL_M),
  );
  return wall && Math.abs(cross2(directionOfWall(wall), cut.direction)) < PARALLEL_SINE ? lineOfWall(wall) : cut;
}

/** Gives pieces `{ shape, plane }`, with the index of the plane. `scene` is `{ plan, planes, walls, directions }`. */
export function* cutIntoPieces(scene, shape, spots, depth = 0) {
  if (shape.length === 0) return [];
  const rough = depth < MOST_CUTS_DEEP && (yield* bestCut(spots, scene.planes, scene.directions));
  if (!rough) return [{ shape, plane: greatestIndex(areasByPlane(spots, scene.planes.length)) }];

  const cut = rough.isCrease ? rough : alignWithWall(yield* settleOnStep(scene, shape, spots, rough), scene.walls);
  const stretch = stretchAcross(shape, cut);
  const halves = [bandAround(stretch, 0, 4 * REACH_M), bandAround(stretch, 4 * REACH_M, 0)];
  const pieces = [];
  for (const [side, sideSpots] of partSpots(spots, cut).entries()) {
    pieces.push(...(yield* cutIntoPieces(scene, overlapOfShapes(shape, [halves[side]]), sideSpots, depth + 1)));
  }
  return pieces;
}
