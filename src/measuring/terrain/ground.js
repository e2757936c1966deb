// Tells the ground from what stands on it. Piles, pits, banks and terraces are ground. A wall, a car or a person is
// cut off from the ground by steep sides, and is tall for its width.
import { max, quantile, sum } from "d3-array";
import { fillHoles } from "../../geometry/heightGrid/fill.js";
import {
  cellAreaOf,
  eachCell,
  frameAround,
  halveGrid,
  heightAt,
  keepCells,
  planBoundsOf,
  xOfColumn,
  zOfRow,
} from "../../geometry/heightGrid/heightGrid.js";
import { heightLayersOfScan } from "../../geometry/heightGrid/ofScan.js";
import { findHoles, findRegions } from "../../geometry/heightGrid/regions.js";
import { boundsOfScan, vertexCountOf } from "../../geometry/mesh.js";
import { stage } from "../../utils/jobs.js";
import { spreadIndices } from "../../utils/lists.js";
import { chooseSurface } from "./overlaps.js";

const GRID_SIZE = { finestCellM: 0.05, mostCells: 100_000 };

const PROBE_COUNT = 1000;
const STRAY_SHARE = 0.01;

// Rise over run of 60°, which is steeper than soil lies.
const STEEPEST_GROUND = 1.75;

// Larger than a van seen from above.
const SURELY_GROUND_M2 = 15;

const SMALL_HOLE_M2 = 1.5;
const KERB_HEIGHT_M = 0.15;
const TALLEST_GROUND_PER_WIDTH = 0.25;

/** For each doubtful region: how many cell sides its rim has, and how far its lowest part rises over `sureGround`. */
function* measureDoubtfulRegions(grid, regionOf, isSure, sureGround) {
  const shapes = isSure.map(() => ({ rimSides: 0, riseM: Infinity }));
  const neighbourSteps = [-1, 1, -grid.columns, grid.columns];
  yield* eachCell(grid, (cell, column, row) => {
    const region = regionOf[cell];
    if (region < 0 || isSure[region]) return;
    const shape = shapes[region];
    const groundM = heightAt(sureGround, xOfColumn(grid, column), zOfRow(grid, row));
    shape.riseM = Math.min(shape.riseM, grid.heights[cell] - groundM);
    for (const step of neighbourSteps) if (regionOf[cell + step] !== region) shape.rimSides++;
  });
  return shapes;
}

export function* withoutStandingThings(grid) {
  const { regionOf, cellCounts } = yield* findRegions(grid, STEEPEST_GROUND * grid.cellM);
  const sureCellCount = Math.min(SURELY_GROUND_M2 / cellAreaOf(grid), max(cellCounts));
  const isSure = cellCounts.map((count) => count >= sureCellCount);
  if (isSure.every(Boolean)) return grid;

  const sureCells = yield* keepCells(grid, (cell) => isSure[regionOf[cell]]);
  const sureGround = yield* fillHoles(yield* halveGrid(sureCells));
  const shapes = yield* measureDoubtfulRegions(grid, regionOf, isSure, sureGround);
  const isGround = shapes.map(({ rimSides, riseM }, region) => {
    const widthM = (4 * cellCounts[region] * grid.cellM) / rimSides;
    return isSure[region] || riseM <= Math.max(KERB_HEIGHT_M, TALLEST_GROUND_PER_WIDTH * widthM);
  });
  return yield* keepCells(grid, (cell) => isGround[regionOf[cell]]);
}

/** A speck far off would make the cells huge, so the box reaches at most its own width past the bulk of the scan. */
function* boundsWithoutStrays(scan) {
  const bounds = yield* boundsOfScan(scan);
  const probes = spreadIndices(vertexCountOf(scan), PROBE_COUNT);
  for (const axis of [0, 2]) {
    const valuesM = probes.map((vertex) => scan.positions[3 * vertex + axis]);
    const [fromM, toM] = [STRAY_SHARE, 1 - STRAY_SHARE].map((share) => quantile(valuesM, share));
    bounds.min[axis] = Math.max(bounds.min[axis], fromM - (toM - fromM));
    bounds.max[axis] = Math.min(bounds.max[axis], toM + (toM - fromM));
  }
  return bounds;
}

/** The lowest things that face upwards in a scan, and the next, as heightLayersOfScan gives them. Null if there are none. */
export function* lowestLayersOf(scan) {
  const bounds = yield* stage(0, 0.1, boundsWithoutStrays(scan));
  if (![...bounds.min, ...bounds.max].every(Number.isFinite)) return null;
  const frame = frameAround(planBoundsOf(bounds), GRID_SIZE);
  const layers = yield* stage(0.1, 1, heightLayersOfScan(scan, frame, bounds.min[1]));
  return layers.lower.seen.includes(1) ? layers : null;
}

/** The height grid of the bare ground in a scan, with holes where it was not seen. Null if the scan shows none. */
export function* seenGroundOf(scan) {
  const layers = yield* stage(0, 0.6, lowestLayersOf(scan));
  if (!layers) return null;
  const { surface, isDoubtful } = yield* stage(0.6, 0.8, chooseSurface(scan, layers));
  const sure = yield* stage(
    0.8,
    0.8,
    keepCells(surface, (cell) => !isDoubtful[cell]),
  );
  return sure.seen.includes(1) ? yield* stage(0.8, 1, withoutStandingThings(sure)) : null;
}

/** The same with its holes filled in, as an excavation needs it. */
export function* groundOf(scan) {
  const seenGround = yield* stage(0, 0.85, seenGroundOf(scan));
  return seenGround && (yield* stage(0.85, 1, fillHoles(seenGround)));
}

/** A copy with heights in the small holes that every scan has. Larger ones, of `unbridgedAreaM2` in all, stay empty. */
export function* bridgeSmallHoles(grid) {
  const { regionOf, cellCounts, isEnclosed } = yield* findHoles(grid);
  const isSmall = cellCounts.map((count, hole) => isEnclosed[hole] && count * cellAreaOf(grid) <= SMALL_HOLE_M2);
  const bridged = yield* fillHoles(grid);
  yield* eachCell(grid, (cell) => {
    if (!grid.seen[cell] && !isSmall[regionOf[cell]]) bridged.heights[cell] = NaN;
  });
  const unbridgedCells = sum(cellCounts.filter((_count, hole) => isEnclosed[hole] && !isSmall[hole]));
  return { ...bridged, unbridgedAreaM2: unbridgedCells * cellAreaOf(grid) };
}
