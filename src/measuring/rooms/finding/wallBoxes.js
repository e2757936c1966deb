// A box is a rectangle on a wall: `{ leftM, rightM, bottomM, topM }`.
import { extent, max, range, sum } from "d3-array";
import { groupIndices, membersOf } from "../../../geometry/groups.js";
import { markCells } from "../../../geometry/heightGrid/marks.js";
import { regionsOfMarks } from "../../../geometry/heightGrid/regions.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { isSolid, WALL_CELL_M } from "./wallMap.js";

const LEAST_CELLS = 9;
// A row or column with less than this share of the fullest one is a ragged edge.
const LEAST_FILL = 0.4;

function filledSpan(indices) {
  const counts = new Uint16Array(max(indices) + 1);
  indices.forEach((index) => counts[index]++);
  const leastCount = LEAST_FILL * max(counts);
  const [first, last] = extent(range(counts.length).filter((index) => counts[index] >= leastCount));
  return [first * WALL_CELL_M, (last + 1) * WALL_CELL_M];
}

/** The box round each patch of cells that pass `isWanted(cell)`. */
export function* boxesAround(map, isWanted) {
  const { regionOf, cellCounts } = yield* regionsOfMarks(map, yield* markCells(map, isWanted));
  const patches = yield* groupIndices(regionOf, cellCounts.length);
  const large = range(cellCounts.length).filter((patch) => cellCounts[patch] >= LEAST_CELLS);
  return yield* mapInSteps(large, (patch) => {
    const cells = membersOf(patches, patch);
    const [leftM, rightM] = filledSpan(cells.map((cell) => cell % map.columns));
    const [bottomM, topM] = filledSpan(cells.map((cell) => Math.floor(cell / map.columns)));
    return { leftM, rightM, bottomM, topM };
  });
}

/** The share of a box's cells that pass `isCounted(cell)`. */
export function shareOfBox({ columns }, { leftM, rightM, bottomM, topM }, isCounted) {
  const between = (fromM, toM) => range(Math.round(fromM / WALL_CELL_M), Math.round(toM / WALL_CELL_M));
  const [boxRows, boxColumns] = [between(bottomM, topM), between(leftM, rightM)];
  const counts = boxRows.map((row) => boxColumns.filter((column) => isCounted(row * columns + column)).length);
  return sum(counts) / Math.max(1, boxRows.length * boxColumns.length);
}

/** A box with one edge moved outwards until it meets wall. The edge stays if there is none. */
export function widenToWall(map, box, edge) {
  const [opposite, stepM, limitM] = {
    leftM: ["rightM", -WALL_CELL_M, 0],
    rightM: ["leftM", WALL_CELL_M, map.columns * WALL_CELL_M],
    bottomM: ["topM", -WALL_CELL_M, 0],
    topM: ["bottomM", WALL_CELL_M, map.rows * WALL_CELL_M],
  }[edge];
  const meetsWall = (atM) =>
    shareOfBox(map, { ...box, [opposite]: atM, [edge]: atM + stepM }, (cell) => isSolid(map, cell)) > LEAST_FILL;
  return { ...box, [edge]: range(box[edge], limitM - stepM / 2, stepM).find(meetsWall) ?? box[edge] };
}
