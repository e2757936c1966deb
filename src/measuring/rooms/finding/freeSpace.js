// The cells in plan that surely belong to the room: those that can be reached from the standpoint, over scanned floor
// or under scanned ceiling, without passing a wall or a doorway.
import { least, median, range } from "d3-array";
import { cellAt, cellCountOf, xOfColumn, zOfRow } from "../../../geometry/heightGrid.js";
import { distance2, moveAlong2, rotate2 } from "../../../geometry/vector2.js";
import { WIDEST_DOOR_M } from "./faces.js";
import { cellsAlong, PLAN_CELL_M, shareAlong, showsFloor } from "./planView.js";
import { lineOf, stretchOfLine } from "./stretches.js";
import { thinned } from "./thinning.js";

// Faces stop short of their rounded corners.
const OVERSHOOT_M = 0.12;
const FINE_STEP_M = PLAN_CELL_M / 2;
const WIDEST_PASSAGE_M = 3;
const LEAST_LINTEL_DROP_M = 0.08;
const PAST_WALL_M = 0.6;
const SIGHT_LINES = 360;
const SIGHT_M = 6;
const ARM_REACH_M = 1;
const MOST_POINTS = 1000;
const CELLS_PER_STEP = 4000;

function block(plan, barriers, stretch) {
  for (const inwardM of [0, -0.03, -0.06]) {
    for (const cell of cellsAlong(plan, stretch, inwardM, FINE_STEP_M)) barriers[cell] = 1;
  }
}

/** Whether the ceiling was seen to run across a gap with no lintel below it. */
function hasCeilingAcross(plan, gap) {
  const [frontM, aboveM, behindM] = [0.3, -0.06, -0.5].map((inwardM) =>
    median(cellsAlong(plan, gap, inwardM), (cell) => plan.overheadM[cell]),
  );
  return frontM > 0 && behindM > 0 && aboveM > Math.min(frontM, behindM) - LEAST_LINTEL_DROP_M;
}

/** The gap from one end of a face, `way` −1 or 1 along it, to the next barrier, if that gap parts two rooms. */
function doorwayBeyond(plan, barriers, face, way) {
  const line = lineOf(face);
  const endM = way > 0 ? distance2(face.start, face.end) : 0;
  const beyond = (fromM, toM) => stretchOfLine(line, ...[endM + way * fromM, endM + way * toM].sort((a, b) => a - b));
  const clearM = OVERSHOOT_M + 2 * PLAN_CELL_M;
  const cells = cellsAlong(plan, beyond(clearM, WIDEST_PASSAGE_M), -0.03, FINE_STEP_M);
  const steps = (way > 0 ? cells : cells.reverse()).findIndex((cell) => barriers[cell]);
  if (steps < 0) return null;

  const widthM = clearM + steps * FINE_STEP_M;
  const gap = beyond(0, widthM + PLAN_CELL_M);
  const blockedShare = (stretch, inwardM) => shareAlong(plan, stretch, inwardM, (cell) => barriers[cell]);
  // A wing or a bay has a wall that leads away from the gap's edge. Another room is wider than the way into it.
  const widensBehind =
    shareAlong(plan, beyond(-0.4, -0.15), -PAST_WALL_M, (cell) => showsFloor(plan, cell)) > 0.5 &&
    blockedShare(beyond(-0.4, widthM / 2), -PAST_WALL_M) === 0;
  const isInWall =
    distance2(face.start, face.end) > widthM || blockedShare(beyond(widthM, widthM + 0.45), -0.03) > 0.85;
  if (widensBehind && isInWall && face.kind === "wall") return gap;
  return widthM <= WIDEST_DOOR_M && !hasCeilingAcross(plan, gap) ? gap : null;
}

function* barriersOf(plan, faces) {
  const barriers = new Uint8Array(cellCountOf(plan));
  const solidFaces = faces.filter((face) => face.kind !== "doubtful");
  for (const face of solidFaces) {
    block(plan, barriers, stretchOfLine(lineOf(face), -OVERSHOOT_M, distance2(face.start, face.end) + OVERSHOOT_M));
    yield;
  }
  const doorways = [];
  for (const face of solidFaces) {
    doorways.push(doorwayBeyond(plan, barriers, face, -1), doorwayBeyond(plan, barriers, face, 1));
    yield;
  }
  for (const doorway of doorways.filter(Boolean)) {
    block(plan, barriers, doorway);
    yield;
  }
  return barriers;
}

/** Nobody scans the floor that they stand on, so the space between the phone and each wall in sight counts as seen. */
function* cellsInSight(plan, barriers, start) {
  const lines = [];
  for (const index of range(SIGHT_LINES)) {
    const end = moveAlong2(start, rotate2([1, 0], (2 * Math.PI * index) / SIGHT_LINES), SIGHT_M);
    const cells = cellsAlong(plan, { start, end }, 0);
    const hit = cells.findIndex((cell) => barriers[cell]);
    lines.push(
      cells.slice(0, hit < 0 ? ARM_REACH_M / PLAN_CELL_M : hit).filter((cell) => hit >= 0 || isSeen(plan, cell)),
    );
    yield;
  }
  return lines;
}

const isSeen = (plan, cell) => plan.overheadM[cell] > 0 || plan.underfootM[cell] < Infinity;

function spread({ columns, overheadM, underfootM }, barriers, { isFree, cells }, start, end) {
  const steps = [1, -1, columns, -columns];
  for (let index = start; index < end; index++) {
    for (let way = 0; way < steps.length; way++) {
      let cell = cells[index] + steps[way];
      if (isFree[cell] !== 0 || barriers[cell]) continue;
      // Samples lie about a cell apart, so one empty cell is stepped over.
      if (overheadM[cell] === 0 && underfootM[cell] === Infinity) {
        const skipped = cell;
        cell += steps[way];
        if (barriers[cell] !== 0 || (overheadM[cell] === 0 && underfootM[cell] === Infinity)) continue;
        isFree[skipped] = 1;
        if (isFree[cell]) continue;
      }
      isFree[cell] = 1;
      cells.push(cell);
    }
  }
}

/** The standpoint, or a spot near it if it lies in a doorway or against a wall. */
function clearSpotNear(plan, barriers, standpoint) {
  const around = (point, radiusM) =>
    range(16).map((index) => moveAlong2(point, rotate2([1, 0], (Math.PI * index) / 8), radiusM));
  const spots = [standpoint, ...around(standpoint, 0.15), ...around(standpoint, 0.3)];
  const rankOf = (spot) =>
    barriers[cellAt(plan, ...spot)] ? 2 : Number(spot !== standpoint && !isSeen(plan, cellAt(plan, ...spot)));
  return least(spots, rankOf);
}

/** Gives `{ isFree, centre, points }`: a flag for each cell, a point that is surely inside, and points all over. */
export function* findFreeSpace(plan, faces, standpoint) {
  const barriers = yield* barriersOf(plan, faces);
  const centre = clearSpotNear(plan, barriers, standpoint);
  const space = { isFree: new Uint8Array(cellCountOf(plan)), cells: [] };
  for (const cells of yield* cellsInSight(plan, barriers, centre)) {
    for (const cell of cells) {
      if (space.isFree[cell] === 0) space.cells.push(cell);
      space.isFree[cell] = 1;
    }
    yield;
  }
  for (let visited = 0; visited < space.cells.length;) {
    const end = Math.min(space.cells.length, visited + CELLS_PER_STEP);
    spread(plan, barriers, space, visited, end);
    visited = end;
    yield;
  }
  const points = thinned(space.cells, MOST_POINTS).map((cell) => [
    xOfColumn(plan, cell % plan.columns),
    zOfRow(plan, Math.floor(cell / plan.columns)),
  ]);
  return { isFree: space.isFree, centre, points, barriers };
}
