// The scan seen from above, in a frame of small cells. Heights are counted from `floorY`. For each cell:
//
//   overheadM    the highest surface that faces down, or 0 where none was seen
//   underfootM   the lowest surface that faces up, or Infinity
//   firstSample  the start of a chain of all its samples, which `nextSample` carries on
import { range } from "d3-array";
import { cellAt, cellCountOf, frameAround, planBoundsOf } from "../../../geometry/heightGrid/heightGrid.js";
import { boundsOf2 } from "../../../geometry/polygon.js";
import { direction2, distance2 } from "../../../geometry/vector2.js";
import { inChunks } from "../../../utils/jobs.js";
import { clamp } from "../../../utils/limits.js";

export const PLAN_CELL_M = 0.05;
/** A room reaches at most this far from the standpoint, along either axis. */
export const REACH_M = 20;

// What faces up within this height of the floor's level is floor.
const FLOOR_BAND_M = 0.12;
// Samples lie about a cell apart, so even a surface that was scanned whole leaves many cells empty.
const SEEN_SHARE = 0.4;
const MARGIN_M = 0.5;
const NO_SAMPLE = -1;
const FACES_UP = 0.8;
const FACES_DOWN = -0.4;
// Lower down, what faces down is the underside of a table.
const LEAST_OVERHEAD_M = 0.8;
const CELLS_PER_STEP = 16;
const SAMPLES_PER_CHUNK = 10_000;

function addSamples(plan, start, end) {
  const { surface, floorY, columns, rows, overheadM, underfootM, firstSample, nextSample } = plan;
  const { positions, normals, weights } = surface;
  const storeyM = plan.nextFloorY - FLOOR_BAND_M - floorY;
  const [originX, originZ] = plan.origin;
  for (let sample = start; sample < end; sample++) {
    const at = 3 * sample;
    const heightM = positions[at + 1] - floorY;
    const column = (positions[at] - originX) / PLAN_CELL_M;
    const row = (positions[at + 2] - originZ) / PLAN_CELL_M;
    if (weights[sample] === 0 || heightM < -FLOOR_BAND_M || heightM > storeyM) continue;
    if (column < 0 || column >= columns || row < 0 || row >= rows) continue;
    const cell = (row | 0) * columns + (column | 0);
    nextSample[sample] = firstSample[cell];
    firstSample[cell] = sample;
    const normalY = normals[at + 1];
    if (normalY > FACES_UP) {
      if (heightM < underfootM[cell]) underfootM[cell] = heightM;
    } else if (normalY < FACES_DOWN && heightM > LEAST_OVERHEAD_M && heightM > overheadM[cell]) {
      overheadM[cell] = heightM;
    }
  }
}

export function* planViewOf(surface, bounds, standpoint, { floorY, nextFloorY }) {
  const withinReach = (valueM, axis) => clamp(valueM, standpoint[axis] - REACH_M, standpoint[axis] + REACH_M);
  const min = bounds.min.map((leastM, axis) => withinReach(leastM - MARGIN_M, axis));
  const max = bounds.max.map((mostM, axis) => withinReach(mostM + MARGIN_M, axis));
  const frame = frameAround(planBoundsOf({ min, max }), { finestCellM: PLAN_CELL_M, mostCells: Infinity });
  const cellCount = cellCountOf(frame);
  const plan = {
    ...frame,
    surface,
    floorY,
    nextFloorY,
    overheadM: new Float32Array(cellCount),
    underfootM: new Float32Array(cellCount).fill(Infinity),
    firstSample: new Int32Array(cellCount).fill(NO_SAMPLE),
    nextSample: new Int32Array(surface.count),
  };
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => addSamples(plan, start, end));
  return plan;
}

export const isSeen = (plan, cell) => plan.overheadM[cell] > 0 || plan.underfootM[cell] < Infinity;

/** A thin loft floor can come out level with the ceiling under it, which is on this storey all the same. */
export const isOnStorey = (plan, [, y]) => y > plan.floorY && y < plan.nextFloorY + FLOOR_BAND_M;

/** The cells along a stretch `{ start, end }`, `inwardM` to the side where a wall has its room. */
export function cellsAlong(plan, { start, end }, inwardM, stepM = PLAN_CELL_M) {
  const [dx, dz] = direction2(start, end);
  const x = start[0] - dz * inwardM;
  const z = start[1] + dx * inwardM;
  return range(stepM / 2, distance2(start, end), stepM).map((alongM) => cellAt(plan, x + dx * alongM, z + dz * alongM));
}

/** The share of the cells along a stretch that pass `isCounted(cell)`. */
export function shareAlong(plan, stretch, inwardM, isCounted) {
  const cells = cellsAlong(plan, stretch, inwardM);
  return cells.filter(isCounted).length / Math.max(1, cells.length);
}

/** Whether something hangs between two heights along much of a stretch, `inwardM` in front of it. */
export function isOverheadAt(plan, stretch, inwardM, leastM, mostM = Infinity) {
  const isCounted = (cell) => plan.overheadM[cell] > Math.max(0, leastM) && plan.overheadM[cell] < mostM;
  return shareAlong(plan, stretch, inwardM, isCounted) > SEEN_SHARE;
}

/** Whether floor was seen along much of a stretch, `inwardM` in front of it. */
export function isFloorAt(plan, stretch, inwardM) {
  return shareAlong(plan, stretch, inwardM, (cell) => plan.underfootM[cell] < FLOOR_BAND_M) > SEEN_SHARE;
}

/** The columns that a convex ring covers at the middle of a row. */
function columnsCovered(plan, ring, row) {
  const z = plan.origin[1] + (row + 0.5) * PLAN_CELL_M;
  let [least, most] = [Infinity, -Infinity];
  ring.forEach((a, index) => {
    const b = ring[(index + 1) % ring.length];
    if (a[1] > z === b[1] > z) return;
    const column = (a[0] + ((b[0] - a[0]) * (z - a[1])) / (b[1] - a[1]) - plan.origin[0]) / PLAN_CELL_M;
    least = Math.min(least, column);
    most = Math.max(most, column);
  });
  return [Math.max(0, Math.round(least)), Math.min(plan.columns, Math.round(most))];
}

function takeRow({ columns, firstSample, nextSample }, row, first, last, samples) {
  for (let cell = row * columns + first; cell < row * columns + last; cell++) {
    for (let sample = firstSample[cell]; sample !== NO_SAMPLE; sample = nextSample[sample]) samples.push(sample);
  }
}

/** The samples of the cells whose centres lie in a convex ring. */
export function* samplesWithin(plan, ring) {
  const { min, max } = boundsOf2(ring);
  const rowAt = (z) => clamp(Math.round((z - plan.origin[1]) / PLAN_CELL_M), 0, plan.rows);
  const samples = [];
  let nextPause = 0;
  for (const row of range(rowAt(min[1]), rowAt(max[1]))) {
    const [first, last] = columnsCovered(plan, ring, row);
    for (let column = first; column < last; column += CELLS_PER_STEP) {
      takeRow(plan, row, column, Math.min(last, column + CELLS_PER_STEP), samples);
      if (samples.length < nextPause) continue;
      nextPause = samples.length + SAMPLES_PER_CHUNK;
      yield;
    }
  }
  return samples;
}
