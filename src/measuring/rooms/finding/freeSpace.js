// The cells in plan that surely belong to the room: those that can be reached from the standpoint, over scanned floor
// or under scanned ceiling, without passing a wall or a doorway.
import { cellAt, cellCountOf, xOfColumn, zOfRow } from "../../../geometry/heightGrid/heightGrid.js";
import { directionsAround, moveAlong2 } from "../../../geometry/vector2.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { thinOut } from "../../../utils/lists.js";
import { barriersOf } from "./barriers.js";
import { cellsAlong, isSeen, PLAN_CELL_M } from "./planView.js";

const SIGHT_LINES = 360;
const SIGHT_M = 6;
const ARM_REACH_M = 1;
const SIDESTEP_M = 0.25;
const SIDESTEPS = 16;
const CELLS_PER_STEP = 4000;
const MOST_POINTS = 1000;

function pointsAround(centre, radiusM, count) {
  return directionsAround(count).map((direction) => moveAlong2(centre, direction, radiusM));
}

/** The standpoint, or a spot beside it if it lies in a doorway or against a wall. */
function clearSpotNear(plan, barriers, standpoint) {
  if (!barriers[cellAt(plan, ...standpoint)]) return standpoint;
  const isClear = (cell) => !barriers[cell] && isSeen(plan, cell);
  return pointsAround(standpoint, SIDESTEP_M, SIDESTEPS).find((spot) => isClear(cellAt(plan, ...spot))) ?? standpoint;
}

/** Nobody scans the floor that they stand on, so the space between the phone and a wall in sight counts as seen. */
function cellsInSight(plan, barriers, sightLine) {
  const cells = cellsAlong(plan, sightLine, 0);
  const hit = cells.findIndex((cell) => barriers[cell]);
  return hit >= 0
    ? cells.slice(0, hit)
    : cells.slice(0, ARM_REACH_M / PLAN_CELL_M).filter((cell) => isSeen(plan, cell));
}

function take({ isFree, cells }, cell) {
  if (isFree[cell] === 0) cells.push(cell);
  isFree[cell] = 1;
}

function spread(plan, barriers, space, start, end) {
  const { isFree, cells } = space;
  const steps = [1, -1, plan.columns, -plan.columns];
  for (let index = start; index < end; index++) {
    for (let way = 0; way < steps.length; way++) {
      const cell = cells[index] + steps[way];
      if (isFree[cell] !== 0 || barriers[cell]) continue;
      const next = cell + steps[way];
      if (isSeen(plan, cell)) {
        take(space, cell);
      } else if (!barriers[next] && isSeen(plan, next)) {
        // Samples lie about a cell apart, so one empty cell is stepped over.
        isFree[cell] = 1;
        take(space, next);
      }
    }
  }
}

/** Gives `{ isFree, centre, points }`: a flag for each cell, a point that is surely inside, and points all over. */
export function* findFreeSpace(plan, faces, standpoint) {
  const barriers = yield* barriersOf(plan, faces);
  const centre = clearSpotNear(plan, barriers, standpoint);
  const space = { isFree: new Uint8Array(cellCountOf(plan)), cells: [] };
  yield* mapInSteps(pointsAround(centre, SIGHT_M, SIGHT_LINES), (end) =>
    cellsInSight(plan, barriers, { start: centre, end }).forEach((cell) => take(space, cell)),
  );
  let visited = 0;
  while (visited < space.cells.length) {
    const end = Math.min(space.cells.length, visited + CELLS_PER_STEP);
    spread(plan, barriers, space, visited, end);
    visited = end;
    yield;
  }
  const centreOf = (cell) => [xOfColumn(plan, cell % plan.columns), zOfRow(plan, Math.floor(cell / plan.columns))];
  return { isFree: space.isFree, centre, points: thinOut(space.cells, MOST_POINTS).map(centreOf) };
}
