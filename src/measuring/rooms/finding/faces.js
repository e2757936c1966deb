// Sorts the upright planes into faces: the runs of runs.js, each with a `kind`.
//
//   wall       stands tall, and nothing shows that the room goes on behind it
//   lintel     hangs over a doorway, or over furniture that hides the wall's foot
//   doubtful   too low or too folded to tell: a half-scanned wall, a sofa's back, a curtain
//
// Furniture with ceiling above it is left out, and so are the sides of soffits and beams.
import { greatest } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { distanceAlongLine, inFrontOfLine } from "../../../geometry/lines.js";
import { dot2, midpoint2 } from "../../../geometry/vector2.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { directionOfWall, distanceToWall, lineOfWall, wallLengthM } from "../room.js";
import { HIGHEST_DOOR_M, PAST_WALL_M, ROUNDED_EDGE_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { isOnStorey, isOverheadAt } from "./planView.js";
import { isNarrow, runsOfPlane } from "./runs.js";
import { liesOn, quarterTurnsOf, SAME_LINE_M, stretchOfLine } from "./stretches.js";

const UPRIGHT_NORMAL_Y = Math.sin(toRadians(12));
const LEAST_WALL_TOP_M = 1.1;
const LEAST_WALL_SPAN_M = 0.5;
const NARROWEST_SOFFIT_M = 0.25;
const SLIVER_M = 0.25;
const NEARLY_SQUARE_COSINE = Math.cos(toRadians(25));
const NEIGHBOURING_M = 0.45;
const LONGEST_FURNITURE_M = 1.3;
const CURTAIN_TO_WALL_M = 0.5;
const MOSTLY = 0.7;
const MOST_GUIDES = 200;

/** Behind a lintel the ceiling rises again or is out of sight. Behind a soffit's side its underside runs on. */
function isSideOfSoffit(plan, run) {
  const [lowM, highM] = [run.bottomM - 2 * ROUNDED_EDGE_M, run.bottomM + ROUNDED_EDGE_M / 2];
  if (isOverheadAt(plan, run, -PAST_WALL_M, lowM, highM)) return true;
  const isAboveDoors = isOverheadAt(plan, run, -NARROWEST_SOFFIT_M, Math.max(lowM, HIGHEST_DOOR_M), highM);
  return isAboveDoors && !isOverheadAt(plan, run, -PAST_WALL_M, highM);
}

function kindOfHanging(plan, run) {
  const isBeam = run.isWholePlane && wallLengthM(run) > WIDEST_DOOR_M && isOverheadAt(plan, run, -PAST_WALL_M, 0);
  return isBeam || isSideOfSoffit(plan, run) ? null : "lintel";
}

function kindOfStanding(plan, run) {
  const { topM, bottomM, isFolded } = run;
  const meetsCeiling = isOverheadAt(plan, run, ROUNDED_EDGE_M, topM - ROUNDED_EDGE_M, topM + 3 * ROUNDED_EDGE_M);
  const isTall = topM > LEAST_WALL_TOP_M && topM - bottomM > LEAST_WALL_SPAN_M;
  return (isTall || meetsCeiling) && !isFolded ? "wall" : "doubtful";
}

/** The face turned square to the large face that bears most on it. */
function squared(face, flatFaces) {
  const point = midpoint2(face.start, face.end);
  const bearingOf = (other) => other.areaM2 / (NEIGHBOURING_M + distanceToWall(other, point)) ** 2;
  const turns = quarterTurnsOf(directionOfWall(greatest(flatFaces, bearingOf) ?? face));
  const direction = greatest(turns, (turn) => dot2(turn, directionOfWall(face)));
  return { ...face, ...stretchOfLine({ point, direction }, -wallLengthM(face) / 2, wallLengthM(face) / 2) };
}

function comesWithin(reachM, face, other) {
  return [face.start, face.end].some((point) => distanceToWall(other, point) < reachM);
}

/** A narrow face is a short wall, one fold of a curtain, or only a rounded corner, which gives null. */
function judgeNarrow(face, { flat, folded }) {
  const turned = squared(face, flat);
  const kind = folded.some((curtain) => comesWithin(SLIVER_M, face, curtain)) ? "doubtful" : face.kind;
  if (dot2(directionOfWall(turned), directionOfWall(face)) > NEARLY_SQUARE_COSINE) return { ...turned, kind };
  return wallLengthM(face) < SLIVER_M || kind === "doubtful" ? null : face;
}

/** A curtain stands in for its wall, unless the wall itself shows beside it. */
function judgeCurtain(face, { flat }) {
  const curtain = squared(face, flat);
  const isItsWall = (wall) =>
    wall.kind === "wall" &&
    comesWithin(CURTAIN_TO_WALL_M, curtain, wall) &&
    dot2(directionOfWall(wall), directionOfWall(curtain)) > NEARLY_SQUARE_COSINE &&
    inFrontOfLine(lineOfWall(wall), curtain.start) > SAME_LINE_M;
  return flat.some(isItsWall) ? null : curtain;
}

/** Where no ceiling was scanned, a wardrobe still shows by the strip of wall above and behind it. */
function standsBefore(face, other) {
  if (other.kind !== "lintel" || other.isWholePlane || other.topM < face.topM + ROUNDED_EDGE_M / 2) return false;
  const line = lineOfWall(face);
  const depthM = -inFrontOfLine(line, other.start);
  const overlapM =
    Math.min(wallLengthM(face), distanceAlongLine(line, other.end)) - Math.max(0, distanceAlongLine(line, other.start));
  return depthM > ROUNDED_EDGE_M && depthM < LONGEST_FURNITURE_M && overlapM > MOSTLY * wallLengthM(face);
}

function judgeByNeighbours(plan, face, neighbours) {
  const hasWallBehind = !face.hangs && neighbours.flat.some((other) => standsBefore(face, other));
  if (hasWallBehind && !isOverheadAt(plan, face, ROUNDED_EDGE_M, 0, face.topM + ROUNDED_EDGE_M)) return null;
  if (face.isFolded) return judgeCurtain(face, neighbours);
  if (isNarrow(face)) return judgeNarrow(face, neighbours);
  const carriesOn = (other) =>
    other.kind === "wall" && liesOn(lineOfWall(other), face) && comesWithin(WIDEST_DOOR_M, face, other);
  return face.kind === "doubtful" && neighbours.flat.some(carriesOn) ? { ...face, kind: "wall" } : face;
}

export function* findFaces(plan, planes) {
  const found = [];
  for (const plane of planes) {
    if (Math.abs(plane.normal[1]) > UPRIGHT_NORMAL_Y || !isOnStorey(plan, plane.centre)) continue;
    for (const run of yield* runsOfPlane(plan, plane)) {
      const kind = run.hangs ? kindOfHanging(plan, run) : kindOfStanding(plan, run);
      if (kind) found.push({ ...run, kind });
    }
  }
  const neighbours = {
    flat: found.filter((face) => !isNarrow(face) && !face.isFolded).slice(0, MOST_GUIDES),
    folded: found.filter((face) => face.isFolded).slice(0, MOST_GUIDES),
  };
  const faces = yield* mapInSteps(found, (face) => judgeByNeighbours(plan, face, neighbours));
  return faces.filter(Boolean);
}
