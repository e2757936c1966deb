// Sorts the upright planes into faces: the runs of runs.js, each with a `kind`.
//
//   wall       stands tall, and nothing shows that the room goes on behind it
//   lintel     hangs over a doorway, or over furniture that hides the wall's foot
//   doubtful   too low or too folded to tell: a half-scanned wall, a sofa's back, a curtain
//   leaf       a door that stands open: it hides a wall, and blocks the way as that would
//
// Furniture with ceiling above it is left out, and so are blinds and the sides of soffits and beams.
import { greatest } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { distanceAlongLine, inFrontOfLine } from "../../../geometry/lines.js";
import { dot2, midpoint2 } from "../../../geometry/vector2.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { directionOfWall, distanceToWall, lineOfWall, wallLengthM } from "../room.js";
import { HIGHEST_DOOR_M, PAST_WALL_M, ROUNDED_EDGE_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { isOnStorey, isOverheadAt } from "./planView.js";
import { isNarrow, runsOfPlane } from "./runs.js";
import { areSquare, liesOn, quarterTurnsOf, SAME_LINE_M, SQUARE_COSINE, stretchOfLine } from "./stretches.js";

const UPRIGHT_NORMAL_Y = Math.sin(toRadians(12));
const LEAST_WALL_TOP_M = 1.1;
const LEAST_WALL_SPAN_M = 0.5;
const NARROWEST_SOFFIT_M = 0.25;
const SLIVER_M = 0.25;
const NEARLY_SQUARE_COSINE = Math.cos(toRadians(25));
const NEIGHBOURING_M = 0.45;
const LONGEST_FURNITURE_M = 1.3;
const NARROWEST_ROOM_M = 0.75;
const LOWEST_SILL_M = 0.3;
const WIDEST_LEAF_M = 1.1;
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

const kindOfHanging = (plan, run) => (isSideOfSoffit(plan, run) ? null : "lintel");

function meetsCeiling(plan, run) {
  return isOverheadAt(plan, run, ROUNDED_EDGE_M, run.topM - ROUNDED_EDGE_M, run.topM + 3 * ROUNDED_EDGE_M);
}

function kindOfStanding(plan, run) {
  const { topM, bottomM, isFolded } = run;
  const isTall = topM > LEAST_WALL_TOP_M && topM - bottomM > LEAST_WALL_SPAN_M;
  return (isTall || meetsCeiling(plan, run)) && !isFolded ? "wall" : "doubtful";
}

/** The face turned square to the large face that bears most on it. */
function squared(face, flatFaces) {
  const point = midpoint2(face.start, face.end);
  const bearingOf = (other) => other.areaM2 / (NEIGHBOURING_M + distanceToWall(other, point)) ** 2;
  const turns = quarterTurnsOf(directionOfWall(greatest(flatFaces, bearingOf) ?? face));
  const direction = greatest(turns, (turn) => dot2(turn, directionOfWall(face)));
  return { ...face, ...stretchOfLine({ point, direction }, -wallLengthM(face) / 2, wallLengthM(face) / 2) };
}

const faceAlike = (face, other) => dot2(directionOfWall(face), directionOfWall(other)) > NEARLY_SQUARE_COSINE;

function comesWithin(reachM, face, other) {
  return [face.start, face.end].some((point) => distanceToWall(other, point) < reachM);
}

/** A narrow face is a short wall, one fold of a curtain, or only a rounded corner, which gives null. */
function judgeNarrow(face, { flat, folded }) {
  const turned = squared(face, flat);
  const kind = folded.some((curtain) => comesWithin(SLIVER_M, face, curtain)) ? "doubtful" : face.kind;
  if (faceAlike(turned, face)) return { ...turned, kind };
  return wallLengthM(face) < SLIVER_M || kind === "doubtful" ? null : face;
}

/** A curtain stands in for its wall, unless the wall itself shows beside it. */
function judgeCurtain(face, { flat }) {
  const curtain = squared(face, flat);
  const isItsWall = (wall) =>
    wall.kind === "wall" &&
    comesWithin(CURTAIN_TO_WALL_M, curtain, wall) &&
    faceAlike(wall, curtain) &&
    inFrontOfLine(lineOfWall(wall), curtain.start) > SAME_LINE_M;
  return flat.some(isItsWall) ? null : curtain;
}

/** Where no ceiling was scanned, furniture still shows by a wall that is seen above it or runs on behind it. */
function standsBefore(face, other) {
  const showsAbove = other.kind === "lintel" && !other.isWholePlane && other.topM > face.topM + ROUNDED_EDGE_M / 2;
  const runsPast =
    face.kind === "wall" &&
    other.kind === "wall" &&
    other.topM > face.topM &&
    wallLengthM(other) > wallLengthM(face) + NEIGHBOURING_M;
  if (!showsAbove && !runsPast) return false;

  const line = lineOfWall(face);
  const depthM = -inFrontOfLine(line, other.start);
  const overlapM =
    Math.min(wallLengthM(face), distanceAlongLine(line, other.end)) - Math.max(0, distanceAlongLine(line, other.start));
  const deepestM = showsAbove ? LONGEST_FURNITURE_M : NARROWEST_ROOM_M;
  return depthM > ROUNDED_EDGE_M && depthM < deepestM && overlapM > MOSTLY * wallLengthM(face);
}

/** A beam is longer than a door is wide and has ceiling behind it. Unlike a lintel, it does not rest on two piers. */
function isBeam(plan, face, { standing }) {
  if (!face.hangs || !face.isWholePlane || wallLengthM(face) <= WIDEST_DOOR_M) return false;
  const isPier = (other) => faceAlike(other, face) && comesWithin(SAME_LINE_M, other, face);
  return standing.filter(isPier).length < 2 && isOverheadAt(plan, face, -PAST_WALL_M, 0);
}

/** An open door stands a little askew to the walls, and is not seen to reach the ceiling. */
function isLikeDoorLeaf(plan, face, { flat }) {
  const isDoorSized = (run) => wallLengthM(run) < WIDEST_LEAF_M && run.topM < HIGHEST_DOOR_M;
  if (face.kind !== "wall" || !face.isWholePlane || !isDoorSized(face) || meetsCeiling(plan, face)) return false;
  const walls = flat.filter((other) => !isDoorSized(other));
  const isSquareToWall = (cosine) =>
    walls.some((wall) => areSquare(directionOfWall(wall), directionOfWall(face), cosine));
  return isSquareToWall(NEARLY_SQUARE_COSINE) && !isSquareToWall(SQUARE_COSINE);
}

/** A blind or a pane lies just behind two walls that flank it, and that reach both lower and higher. */
function fillsWindow(face, { flat }) {
  const flanks = (end) => (wall) =>
    wall.bottomM < face.bottomM - LOWEST_SILL_M &&
    wall.topM > face.topM + ROUNDED_EDGE_M / 2 &&
    distanceToWall(wall, end) < NEIGHBOURING_M &&
    faceAlike(wall, face) &&
    inFrontOfLine(lineOfWall(wall), end) < -SAME_LINE_M;
  return !face.hangs && flat.some(flanks(face.start)) && flat.some(flanks(face.end));
}

function judgeByNeighbours(plan, face, neighbours) {
  if (isBeam(plan, face, neighbours) || fillsWindow(face, neighbours)) return null;
  const hasWallBehind = !face.hangs && neighbours.flat.some((other) => standsBefore(face, other));
  if (hasWallBehind && !isOverheadAt(plan, face, ROUNDED_EDGE_M, 0, face.topM + ROUNDED_EDGE_M)) return null;
  if (face.isFolded) return judgeCurtain(face, neighbours);
  if (isNarrow(face)) return judgeNarrow(face, neighbours);
  if (isLikeDoorLeaf(plan, face, neighbours)) return { ...face, kind: "leaf" };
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
    standing: found.filter((face) => face.kind === "wall").slice(0, MOST_GUIDES),
    folded: found.filter((face) => face.isFolded).slice(0, MOST_GUIDES),
  };
  const faces = yield* mapInSteps(found, (face) => judgeByNeighbours(plan, face, neighbours));
  return faces.filter(Boolean);
}
