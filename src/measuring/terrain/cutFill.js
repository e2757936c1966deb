import {
  cellAreaOf,
  eachCell,
  emptyGrid,
  heightAt,
  smoothGrid,
  xOfColumn,
  zOfRow,
} from "../../geometry/heightGrid/heightGrid.js";
import { markCells, widenMarks } from "../../geometry/heightGrid/marks.js";
import { findRegions } from "../../geometry/heightGrid/regions.js";
import { valuesAtVertices } from "../../geometry/heightGrid/shapes.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { alignGround } from "./alignGround.js";
import { fitCommonPoints } from "./commonPoints.js";
import { bridgeSmallHoles, seenGroundOf } from "./ground.js";

const LEAST_SHARED_GROUND_M2 = 0.5;

// In multiples of the noise. A patch is outlined at the first, and has changed if as a whole it is over the second.
const OUTLINE_IN_NOISES = 2;
const CHANGE_IN_NOISES = 3.5;
const SMALLEST_CHANGE_M2 = 0.04;

// The thin toe of a change is lost in the noise, so this many cells around it count too.
const TOE_CELLS = 3;

function* smoothGroundOf(scan) {
  const ground = yield* stage(0, 0.9, seenGroundOf(scan));
  if (!ground) throw new Refusal("terrain.noSharedGround");
  return yield* stage(0.9, 1, smoothGrid(ground));
}

/** How far the later ground lies over the earlier, in the later one's cells, where both were seen. */
function* risesBetween(earlier, later, transform) {
  const [xx, , xz, , , , , , zx, , zz, , shiftX, shiftY, shiftZ] = transform;
  const rises = emptyGrid(later);
  yield* eachCell(later, (cell, column, row) => {
    if (!later.seen[cell]) return;
    const x = xOfColumn(later, column);
    const z = zOfRow(later, row);
    const earlierM = heightAt(earlier, xx * x + zx * z + shiftX, xz * x + zz * z + shiftZ);
    rises.heights[cell] = later.heights[cell] + shiftY - earlierM;
    rises.seen[cell] = !Number.isNaN(earlierM);
  });
  return rises;
}

/** A 1 for each cell of a patch that has risen or sunk by more than noise can explain. */
function* changedCells(rises, noiseM) {
  const signs = emptyGrid(rises);
  yield* eachCell(rises, (cell) => {
    signs.heights[cell] = rises.heights[cell] > 0 ? 1 : -1;
    signs.seen[cell] = Math.abs(rises.heights[cell]) > OUTLINE_IN_NOISES * noiseM;
  });
  const { regionOf, cellCounts } = yield* findRegions(signs, 0);

  const squares = new Float64Array(cellCounts.length);
  yield* eachCell(rises, (cell) => {
    if (signs.seen[cell]) squares[regionOf[cell]] += rises.heights[cell] * rises.heights[cell];
  });
  const hasChanged = cellCounts.map((count, region) => {
    const rmsM = Math.sqrt(squares[region] / count);
    return count * cellAreaOf(rises) >= SMALLEST_CHANGE_M2 && rmsM > CHANGE_IN_NOISES * noiseM;
  });
  return yield* markCells(rises, (cell) => signs.seen[cell] && hasChanged[regionOf[cell]]);
}

/** A copy in which every rise that is only noise is 0. */
function* withoutNoise(rises, noiseM) {
  const isCounted = yield* widenMarks(rises, yield* changedCells(rises, noiseM), TOE_CELLS);
  const heights = rises.heights.slice();
  yield* eachCell(rises, (cell) => {
    if (!isCounted[cell] && !Number.isNaN(heights[cell])) heights[cell] = 0;
  });
  return { ...rises, heights };
}

function* sumChanges(changes) {
  const tally = { cutM: 0, fillM: 0, seenCells: 0, changedCells: 0, seenChangedCells: 0 };
  yield* eachCell(changes, (cell) => {
    const riseM = changes.heights[cell];
    tally.seenCells += changes.seen[cell];
    if (riseM === 0 || Number.isNaN(riseM)) return;
    if (riseM > 0) tally.fillM += riseM;
    else tally.cutM -= riseM;
    tally.changedCells++;
    tally.seenChangedCells += changes.seen[cell];
  });
  const areaM2 = cellAreaOf(changes);
  return {
    cutM3: tally.cutM * areaM2,
    fillM3: tally.fillM * areaM2,
    netM3: (tally.fillM - tally.cutM) * areaM2,
    comparedAreaM2: tally.seenCells * areaM2,
    scannedShare: tally.changedCells > 0 ? tally.seenChangedCells / tally.changedCells : 1,
  };
}

/**
 * What was dug and what was added between two scans. `commonPoints` is a list of `{ earlier, later }`. Gives:
 * - `cutM3`, `fillM3`, and `netM3`, which is positive where more was added
 * - `comparedAreaM2`, which both scans saw, and `scannedShare` of the changed ground: the rest is bridged holes
 * - `skippedAreaM2`: holes in either scan that were too large to bridge, where nothing is counted
 * - `residualM` and `residualsM`: how far the common points disagree, as an RMS and one by one
 * - `noiseM` on unchanged ground. Where there was none, `isRefined` is false and the fit rests on the points alone
 * - `transform`, from the later scan to the earlier
 * - `differencesM`: for each vertex of the later scan, positive for fill, 0 if unchanged and NaN if not compared
 */
export function* measureCutFill(earlierScan, laterScan, commonPoints) {
  const { transform: roughTransform, residualsM, rmsM } = fitCommonPoints(commonPoints);
  const earlier = yield* stage(0, 0.3, smoothGroundOf(earlierScan));
  const later = yield* stage(0.3, 0.6, smoothGroundOf(laterScan));
  const alignment = yield* stage(0.6, 0.7, alignGround({ earlier, later, commonPoints, roughTransform }));
  const seenRises = yield* stage(0.7, 0.75, risesBetween(earlier, later, alignment.transform));
  const rises = yield* stage(0.75, 0.85, bridgeSmallHoles(seenRises));
  const changes = yield* stage(0.85, 0.9, withoutNoise(rises, alignment.noiseM));
  const volumes = yield* stage(0.9, 0.95, sumChanges(changes));
  if (volumes.comparedAreaM2 < LEAST_SHARED_GROUND_M2) throw new Refusal("terrain.noSharedGround");
  const differencesM = yield* stage(0.95, 1, valuesAtVertices(laterScan, later, changes));
  return { ...volumes, ...alignment, skippedAreaM2: rises.unbridgedAreaM2, residualM: rmsM, residualsM, differencesM };
}
