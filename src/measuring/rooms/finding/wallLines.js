// The lines along which a room's outline may run: `{ point, direction, faces }`.
// A line with no faces is a guess, there to close the outline where no wall was scanned.
import { cross, greatest, quantile, sum } from "d3-array";
import { distanceAlongLine, inFrontOfLine } from "../../../geometry/lines.js";
import { distance2, dot2, midpoint2, perpendicular2, scale2 } from "../../../geometry/vector2.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { directionOfWall, distanceToWall, inwardOf, lineOfWall, wallLengthM } from "../room.js";
import { CORNER_REACH_M } from "./buildingSizes.js";
import { PLAN_CELL_M, shareAlong } from "./planView.js";
import { liesOn, PARALLEL_COSINE, quarterTurnsOf, SAME_LINE_M, stretchOfLine } from "./stretches.js";

// The search takes time with the square of the number of lines.
const MOST_SEEN_LINES = 60;
const MOST_LOOSE_ENDS = 10;

// A face borders on the room if there is some free space at one of these distances in front of it.
const PROBES_M = [0.15, 0.5, 1];
const LEAST_FREE_SHARE = 0.1;

const DEEPEST_RETURN_M = 0.45;
const LEAST_WALL_M = 0.3;
const STRAY_SHARE = 0.002;
const DOUBTFUL_WORTH = 0.25;
const SAME_TOP_M = 0.15;

function bordersOn(plan, { isFree }, face) {
  return PROBES_M.some((inwardM) => shareAlong(plan, face, inwardM, (cell) => isFree[cell]) > LEAST_FREE_SHARE);
}

function* linesThrough(faces) {
  const lines = [];
  for (const face of faces) {
    const line = lines.find((known) => liesOn(known, face));
    if (line) line.faces.push(face);
    else if (lines.length < MOST_SEEN_LINES) lines.push({ ...lineOfWall(face), faces: [face] });
    yield;
  }
  return lines;
}

/** Where a wall steps in or out by a hand's breadth, the return between its parts is too rounded to show as a plane. */
function returnBetween(first, second) {
  if (distance2(first.end, second.start) > DEEPEST_RETURN_M + CORNER_REACH_M) return [];
  const line = lineOfWall(first);
  const stepM = inFrontOfLine(line, second.start);
  const isStep =
    dot2(line.direction, directionOfWall(second)) > PARALLEL_COSINE &&
    Math.abs(first.topM - second.topM) < SAME_TOP_M &&
    Math.abs(distanceAlongLine(line, second.start) - wallLengthM(first)) < CORNER_REACH_M &&
    Math.abs(stepM) > SAME_LINE_M &&
    Math.abs(stepM) < DEEPEST_RETURN_M;
  if (!isStep) return [];
  const across = { point: midpoint2(first.end, second.start), direction: inwardOf(first) };
  return [{ ...stretchOfLine(across, -stepM / 2, stepM / 2), kind: "wall", areaM2: 0 }];
}

/** Lines square across each end of a wall that meets no other face. */
function* linesAcrossLooseEnds(walls, faces) {
  const lines = [];
  for (const [wall, end] of cross(walls, ["start", "end"])) {
    const point = wall[end];
    const meets = (face) =>
      face !== wall &&
      face.kind !== "doubtful" &&
      dot2(directionOfWall(face), directionOfWall(wall)) > -PARALLEL_COSINE &&
      distanceToWall(face, point) < CORNER_REACH_M;
    if (lines.length >= 2 * MOST_LOOSE_ENDS) break;
    if (!faces.some(meets)) {
      lines.push(...[1, -1].map((way) => ({ point, direction: scale2(inwardOf(wall), way), faces: [] })));
    }
    yield;
  }
  return lines;
}

/** The four sides of the box round the free space, square to the main wall. */
function linesAroundSpace({ points }, mainDirection) {
  return quarterTurnsOf(mainDirection).map((direction) => {
    const inward = perpendicular2(direction);
    const offsetM = quantile(points, STRAY_SHARE, (point) => dot2(point, inward)) - PLAN_CELL_M / 2;
    return { point: scale2(inward, offsetM), direction, faces: [] };
  });
}

export function* findWallLines(plan, allFaces, space) {
  const borders = yield* mapInSteps(allFaces, (face) => bordersOn(plan, space, face));
  const faces = allFaces.filter((face, index) => borders[index] && face.kind !== "leaf");
  const worthOf = (face) => (face.kind === "doubtful" ? DOUBTFUL_WORTH * face.areaM2 : face.areaM2);
  faces.sort((a, b) => worthOf(b) - worthOf(a));
  const walls = faces.filter((face) => face.kind === "wall" && wallLengthM(face) > LEAST_WALL_M);
  if (walls.length === 0) return [];

  const wallParts = faces.filter((face) => walls.includes(face) || (face.kind !== "doubtful" && !face.isWholePlane));
  const returns = yield* mapInSteps(wallParts, (first) => wallParts.flatMap((second) => returnBetween(first, second)));
  const seenLines = yield* linesThrough([...faces, ...returns.flat()]);
  const mainLine = greatest(seenLines, (line) => sum(line.faces, worthOf));
  return [...seenLines, ...(yield* linesAcrossLooseEnds(walls, faces)), ...linesAroundSpace(space, mainLine.direction)];
}
