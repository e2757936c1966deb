// What a running room scan has seen so far, cheap enough to keep up with the mesh.
// Keep `coverageOfBlock` of each mesh block by the block's id, and hand them all to `summariseCoverage`.
import { greatest, mean, quantile, range } from "d3-array";
import { add2, directionsAround, normalize2 } from "../../geometry/vector2.js";
import { thinOut } from "../../utils/lists.js";
import { COVERAGE_CELL_M, keyAt, mergeBlocks } from "./coverageCells.js";
import { HIGHEST_DOOR_M } from "./finding/buildingSizes.js";

// A phone is held between these heights, so a table is too near it to be the floor, and a stairwell too far.
const LEAST_HOLD_M = 0.9;
const MOST_HOLD_M = 2.1;
const LOW_SHARE = 0.2;
const CELLS_FOR_FLOOR_LEVEL = 3000;
const FLOOR_BAND_M = 0.2;
const LEAST_CEILING_M = 1;
const LEAST_WALL_TOP_M = 1.5;
const LEAST_KNEE_WALL_M = 0.8;

const DIRECTIONS = directionsAround(72);
const SIGHT_M = 12;
// A gap of under 20° in the walls is passed over: the outline can be found across it.
const LEAST_GAP_DIRECTIONS = 4;
// Furniture hides much of a floor, so this share of it counts as all.
const ENOUGH = { floor: 0.5, ceiling: 0.7, walls: 0.95 };

function cellTests(cells, phoneY) {
  const levels = cells.map((cell) => cell.levelY).filter((y) => y > phoneY - MOST_HOLD_M && y < phoneY - LEAST_HOLD_M);
  const floorY = quantile(levels, LOW_SHARE) ?? phoneY - (LEAST_HOLD_M + MOST_HOLD_M) / 2;
  const isKneeWall = (cell) =>
    cell.uprightTopY > floorY + LEAST_KNEE_WALL_M && Math.abs(cell.overheadY - cell.uprightTopY) < 2 * COVERAGE_CELL_M;
  return {
    isFloor: (cell) => Math.abs(cell?.levelY - floorY) < FLOOR_BAND_M,
    isCeiling: (cell) => cell?.overheadY > floorY + LEAST_CEILING_M,
    // A door's lintel counts as wall, but a soffit's side hangs higher and does not.
    isWall: (cell) =>
      cell?.uprightFootY < floorY + HIGHEST_DOOR_M &&
      (cell.uprightTopY > floorY + LEAST_WALL_TOP_M || isKneeWall(cell)),
  };
}

/** The cells on the way from the phone to the first wall in a direction, and whether there is such a wall. */
function lookAlong(cells, [x, , z], [stepX, stepZ], isWall) {
  const passed = [];
  for (let reachM = 0; reachM < SIGHT_M; reachM += COVERAGE_CELL_M / 2) {
    const key = keyAt(x + reachM * stepX, z + reachM * stepZ);
    // A slanting wall is a staircase of cells, whose corners a single line could slip through.
    if (isWall(cells.get(key)) || isWall(cells.get(key + 1))) return { passed, meetsWall: true };
    passed.push(cells.get(key));
  }
  return { passed: passed.filter(Boolean), meetsWall: false };
}

function widestGap(looks) {
  const gapFrom = (first) => {
    const order = range(first, first + looks.length).map((index) => index % looks.length);
    const length = order.findIndex((index) => looks[index].meetsWall);
    return order.slice(0, length < 0 ? looks.length / 2 : length).map((index) => DIRECTIONS[index]);
  };
  return greatest(range(looks.length).map(gapFrom), (gap) => gap.length);
}

/**
 * Sums up the blocks for someone at `standpoint`: `{ floorCells, wallCells, progress, missing }`.
 * The cells are centres in plan. `missing` lists what to scan, the most pressing first: `{ kind: "floor" }`,
 * `{ kind: "wall", direction }` with the direction in plan, and `{ kind: "ceiling" }`.
 */
export function* summariseCoverage(blocks, standpoint) {
  const cells = yield* mergeBlocks(blocks);
  const allCells = [...cells.values()];
  const { isFloor, isCeiling, isWall } = cellTests(thinOut(allCells, CELLS_FOR_FLOOR_LEVEL), standpoint[1]);
  const looks = [];
  for (const direction of DIRECTIONS) {
    looks.push(lookAlong(cells, standpoint, direction, isWall));
    yield;
  }

  const passed = looks.flatMap((look) => look.passed);
  const shareDone = (items, isSeen, enough) => Math.min(1, (mean(items, (item) => Number(isSeen(item))) ?? 0) / enough);
  const floor = shareDone(passed, isFloor, ENOUGH.floor);
  const ceiling = shareDone(passed, isCeiling, ENOUGH.ceiling);
  const walls = shareDone(looks, (look) => look.meetsWall, ENOUGH.walls);
  const gap = widestGap(looks);
  yield;
  return {
    floorCells: allCells.filter(isFloor).map((cell) => cell.centre),
    wallCells: allCells.filter(isWall).map((cell) => cell.centre),
    // Until the walls are in, there is no telling how much floor and ceiling there is to see.
    progress: (walls * (2 + floor + ceiling)) / 4,
    missing: [
      floor < 1 && { kind: "floor" },
      gap.length >= LEAST_GAP_DIRECTIONS && { kind: "wall", direction: normalize2(gap.reduce(add2)) },
      ceiling < 1 && { kind: "ceiling" },
    ].filter(Boolean),
  };
}
