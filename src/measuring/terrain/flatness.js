// The scan is turned so that the tapped surface lies flat. A wall or a ceiling is then a height grid like any ground.
import { mode } from "d3-array";
import { angleBetweenDeg, toRadians } from "../../geometry/angles.js";
import { spreadOf } from "../../geometry/fits/robustFit.js";
import {
  cellAreaOf,
  cellsAround,
  eachCell,
  emptyGrid,
  frameAround,
  heightAt,
  keepCells,
  pointOfCell,
  seenCellsOf,
  smoothGrid,
  xOfColumn,
  zOfRow,
} from "../../geometry/heightGrid/heightGrid.js";
import { markCells, widenMarks } from "../../geometry/heightGrid/marks.js";
import { heightGridOfScan } from "../../geometry/heightGrid/ofScan.js";
import { findRegions } from "../../geometry/heightGrid/regions.js";
import { valuesAtVertices } from "../../geometry/heightGrid/shapes.js";
import { boundsOfScan } from "../../geometry/mesh.js";
import { fitPlaneToPoints, layFlat, projectOntoPlane } from "../../geometry/plane.js";
import { indicesWhere } from "../../geometry/samples/samples.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { invertRigid, transformDirection, transformPoint } from "../../geometry/transform.js";
import { toPlan } from "../../geometry/vector2.js";
import { pointAt, scale, UP } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { clamp } from "../../utils/limits.js";
import { thinOut } from "../../utils/lists.js";
import { Refusal } from "../../utils/refusal.js";
import { planesNearTap } from "./planesNearTap.js";
import { worstGapOn } from "./straightedge.js";

const PLANE_REACH_M = 1;
const SURFACE_REACH_M = 10;
const GRID_SIZE = { finestCellM: 0.05, mostCells: 80_000 };
const SMALLEST_SURFACE_M2 = 0.2;
const BESIDE_TAP_M = 0.3;
const POINTS_FOR_FIT = 1500;

// Anything steeper is the rounded start of a corner, a skirting board or a thing on the surface.
const STEEPEST_UNEVENNESS = 0.12;
const CLEARANCE_CELLS = 2;

// The worst of thousands of gaps on a truly flat surface comes to at most this many times the noise.
const GAP_FROM_NOISE = 2.5;
const FINEST_GAP_M = 0.002;

function* gridOfFlatScan(flatScan) {
  const { min, max } = yield* stage(0, 0.1, boundsOfScan(flatScan));
  const withinReach = (corner) => toPlan(corner).map((valueM) => clamp(valueM, -SURFACE_REACH_M, SURFACE_REACH_M));
  const frame = frameAround({ min: withinReach(min), max: withinReach(max) }, GRID_SIZE);
  return yield* stage(0.1, 1, heightGridOfScan(flatScan, frame, 0));
}

/** The cells that hang together with the tap, at the origin, without a steep place between. */
function* tappedSurfaceIn(grid) {
  const { columns, cellM } = grid;
  const { heights } = yield* smoothGrid(grid);
  const mostRiseM = 2 * cellM * STEEPEST_UNEVENNESS;
  const isSteep = yield* markCells(grid, (cell) => {
    const acrossM = heights[cell + 1] - heights[cell - 1];
    const downM = heights[cell + columns] - heights[cell - columns];
    return acrossM * acrossM + downM * downM > mostRiseM * mostRiseM;
  });
  const isNearSteep = yield* widenMarks(grid, isSteep, CLEARANCE_CELLS);
  const isAtEdge = yield* widenMarks(grid, yield* markCells(grid, (cell) => !grid.seen[cell]), 1);
  const gentle = yield* keepCells(grid, (cell) => !isNearSteep[cell] && !isAtEdge[cell]);
  const { regionOf } = yield* findRegions(gentle, Infinity);
  const besideTap = cellsAround(grid, [0, 0, 0], BESIDE_TAP_M).map((cell) => regionOf[cell]);
  const tapped = mode(besideTap.filter((region) => region >= 0));
  return yield* keepCells(gentle, (cell) => regionOf[cell] === tapped);
}

function* deviationsFrom({ normal, centre }, surface) {
  const deviations = { ...emptyGrid(surface), lowestM: 0, highestM: 0 };
  const [riseX, riseZ] = toPlan(scale(normal, -1 / normal[1]));
  yield* eachCell(surface, (cell, column, row) => {
    if (!surface.seen[cell]) return;
    const tiltM = riseX * (xOfColumn(surface, column) - centre[0]) + riseZ * (zOfRow(surface, row) - centre[2]);
    const deviationM = surface.heights[cell] - centre[1] - tiltM;
    deviations.heights[cell] = deviationM;
    if (deviationM < deviations.lowestM) deviations.lowestM = deviationM;
    if (deviationM > deviations.highestM) deviations.highestM = deviationM;
  });
  return deviations;
}

/** How far the scan's own vertices scatter around the smoothed surface. */
function* noiseAround(surface, flatScan, deviationsM) {
  const onSurface = yield* indicesWhere(deviationsM.length, (vertex) => !Number.isNaN(deviationsM[vertex]));
  const points = thinOut(onSurface, POINTS_FOR_FIT).map((vertex) => pointAt(flatScan.positions, vertex));
  return spreadOf(points.map((point) => point[1] - heightAt(surface, point[0], point[2])));
}

function tiltOf(normal) {
  const fromUpDeg = angleBetweenDeg(normal, UP);
  const quarterTurns = Math.round(fromUpDeg / 90);
  const tiltDeg = Math.abs(fromUpDeg - 90 * quarterTurns);
  return { kind: ["floor", "wall", "ceiling"][quarterTurns], tiltDeg, tiltPercent: 100 * Math.tan(toRadians(tiltDeg)) };
}

function* smoothSurfaceIn(flatScan) {
  const grid = yield* stage(0, 0.7, gridOfFlatScan(flatScan));
  const tapped = yield* stage(0.7, 0.9, tappedSurfaceIn(grid));
  return yield* smoothGrid(yield* smoothGrid(tapped));
}

/**
 * How flat the wall, floor or ceiling at the point `tap` is. Gives:
 * - `kind` ("wall", "floor" or "ceiling") and the `areaM2` that was judged
 * - `tiltDeg` and `tiltPercent` of its best-fit plane, from plumb or level
 * - `lowestM` and `highestM` from that plane, positive into the room, and `bowM` from the one to the other
 * - `worstGap` under a 2 m straightedge: `{ gapM, position, ends }`
 * - `noiseM` of the scan, and `isFlat`: whether noise alone could explain the worst gap
 * - `deviationsM` from the plane, for each vertex of the scan, and NaN off the surface
 */
export function* measureFlatness(scan, tap) {
  const { tapped } = yield* stage(0, 0.25, planesNearTap(scan, tap, PLANE_REACH_M));
  if (!tapped) throw new Refusal("terrain.noFlatSurface");
  const toFlat = layFlat({ normal: tapped.normal, centre: projectOntoPlane(tap, tapped) });
  const flatScan = yield* stage(0.25, 0.3, transformScan(toFlat, scan));
  const surface = yield* stage(0.3, 0.8, smoothSurfaceIn(flatScan));
  const cells = yield* stage(0.8, 0.8, seenCellsOf(surface));
  const areaM2 = cells.length * cellAreaOf(surface);
  if (areaM2 < SMALLEST_SURFACE_M2) throw new Refusal("terrain.noFlatSurface");

  const plane = fitPlaneToPoints(thinOut(cells, POINTS_FOR_FIT).map((cell) => pointOfCell(surface, cell)));
  const deviations = yield* stage(0.8, 0.85, deviationsFrom(plane, surface));
  const { gapM, position, ends } = yield* stage(0.85, 0.95, worstGapOn(surface, cells));
  const deviationsM = yield* stage(0.95, 1, valuesAtVertices(flatScan, surface, deviations));
  const noiseM = yield* noiseAround(surface, flatScan, deviationsM);

  const toWorld = invertRigid(toFlat);
  const inWorld = (point) => transformPoint(toWorld, point);
  const { lowestM, highestM } = deviations;
  return {
    ...tiltOf(transformDirection(toWorld, scale(plane.normal, Math.sign(plane.normal[1])))),
    areaM2,
    lowestM,
    highestM,
    bowM: highestM - lowestM,
    worstGap: { gapM, position: inWorld(position), ends: ends.map(inWorld) },
    noiseM,
    isFlat: gapM <= Math.max(FINEST_GAP_M, GAP_FROM_NOISE * noiseM),
    deviationsM,
  };
}
