// The cells in plan that part one room from the next: walls, and the doorways between them.
import { cross, median } from "d3-array";
import { cellCountOf } from "../../../geometry/heightGrid/heightGrid.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { distanceToWall, lineOfWall, wallLengthM } from "../room.js";
import { PAST_WALL_M, ROUNDED_EDGE_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { cellsAlong, isFloorAt, PLAN_CELL_M, shareAlong } from "./planView.js";
import { isNarrow } from "./runs.js";
import { liesOn, stretchOfLine } from "./stretches.js";

// Just over a cell, so that nothing slips through a slanting barrier.
const THICKNESS_M = 0.06;
const FINE_STEP_M = PLAN_CELL_M / 2;
const WIDEST_PASSAGE_M = 3;
const LEAST_LINTEL_DROP_M = 0.08;
const WALL_END_M = 0.4;
const UNBROKEN_SHARE = 0.85;

function block(plan, barriers, stretch) {
  for (const behindM of [0, THICKNESS_M / 2, THICKNESS_M]) {
    for (const cell of cellsAlong(plan, stretch, -behindM, FINE_STEP_M)) barriers[cell] = 1;
  }
}

/** The stretch that carries a face's line on past one of its ends, `way` −1 or 1. */
function beyond({ face, way }, fromM, toM) {
  const lengthM = wallLengthM(face);
  return way > 0
    ? stretchOfLine(lineOfWall(face), lengthM + fromM, lengthM + toM)
    : stretchOfLine(lineOfWall(face), -toM, -fromM);
}

function gapToNextBarrierM(plan, barriers, end) {
  const clearM = ROUNDED_EDGE_M + 2 * PLAN_CELL_M;
  const cells = cellsAlong(plan, beyond(end, clearM, WIDEST_PASSAGE_M), -THICKNESS_M / 2, FINE_STEP_M);
  const steps = (end.way > 0 ? cells : cells.reverse()).findIndex((cell) => barriers[cell]);
  return steps < 0 ? null : clearM + steps * FINE_STEP_M;
}

/** Whether the ceiling was seen to run across a gap with no lintel below it. */
function hasCeilingAcross(plan, gap) {
  const overheadAt = (inwardM) => median(cellsAlong(plan, gap, inwardM), (cell) => plan.overheadM[cell]);
  const frontM = overheadAt(PAST_WALL_M / 2);
  // An alcove ends before the next room would begin.
  const behindM = overheadAt(-PAST_WALL_M) || frontM;
  return frontM > 0 && overheadAt(-THICKNESS_M) > Math.min(frontM, behindM) - LEAST_LINTEL_DROP_M;
}

/** A wing or a bay has a wall that leads away from the gap's edge. Another room is wider than the way into it. */
function leadsToAnotherRoom(plan, barriers, end, widthM) {
  const blockedShare = (stretch, behindM) => shareAlong(plan, stretch, -behindM, (cell) => barriers[cell]);
  const widensBehind =
    isFloorAt(plan, beyond(end, -WALL_END_M, -ROUNDED_EDGE_M), -PAST_WALL_M) &&
    blockedShare(beyond(end, -WALL_END_M, widthM / 2), PAST_WALL_M) === 0;
  const resumesAfter = blockedShare(beyond(end, widthM, widthM + WALL_END_M), THICKNESS_M / 2) > UNBROKEN_SHARE;
  return end.face.kind === "wall" && widensBehind && (resumesAfter || wallLengthM(end.face) > widthM);
}

function doorwayAt(plan, barriers, end) {
  const widthM = gapToNextBarrierM(plan, barriers, end);
  if (widthM === null) return null;
  const gap = beyond(end, 0, widthM + PLAN_CELL_M);
  const isDoor = widthM <= WIDEST_DOOR_M && !hasCeilingAcross(plan, gap);
  return isDoor || leadsToAnotherRoom(plan, barriers, end, widthM) ? gap : null;
}

/** Most narrow faces are reveals or cupboards' sides. A pier has another face in line, or an open door beside it. */
function couldFlankDoor(face, faces) {
  const line = lineOfWall(face);
  const showsDoorway = (other) =>
    other.kind === "leaf" ? distanceToWall(other, face.start) < WIDEST_DOOR_M : other !== face && liesOn(line, other);
  return face.kind !== "leaf" && (!isNarrow(face) || faces.some(showsDoorway));
}

/** A flag for each cell of the plan. */
export function* barriersOf(plan, faces) {
  const barriers = new Uint8Array(cellCountOf(plan));
  const solidFaces = faces.filter((face) => face.kind !== "doubtful");
  const intoCorners = (face) => stretchOfLine(lineOfWall(face), -ROUNDED_EDGE_M, wallLengthM(face) + ROUNDED_EDGE_M);
  yield* mapInSteps(solidFaces, (face) => block(plan, barriers, intoCorners(face)));

  const arePiers = yield* mapInSteps(solidFaces, (face) => couldFlankDoor(face, solidFaces));
  const piers = solidFaces.filter((_, index) => arePiers[index]);
  const ends = cross(piers, [-1, 1], (face, way) => ({ face, way }));
  const doorways = yield* mapInSteps(ends, (end) => doorwayAt(plan, barriers, end));
  yield* mapInSteps(doorways.filter(Boolean), (doorway) => block(plan, barriers, doorway));
  return barriers;
}
