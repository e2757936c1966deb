import { max } from "d3-array";
import { toDegrees } from "../../geometry/angles.js";
import { fillHoles } from "../../geometry/heightGrid/fill.js";
import {
  cellAreaOf,
  eachCell,
  emptyGrid,
  frameAround,
  xOfColumn,
  zOfRow,
} from "../../geometry/heightGrid/heightGrid.js";
import { cellsInside } from "../../geometry/heightGrid/marks.js";
import { isMesh } from "../../geometry/mesh.js";
import { areaOf, boundsOf2, crossesItself } from "../../geometry/polygon.js";
import { toPlan } from "../../geometry/vector2.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";
import { baseHeightAt, fitBase, STRIP_OFFSETS_M } from "./volumeBase.js";
import { surfaceToMeasure } from "./volumeSurface.js";

const GRID_SIZE = { finestCellM: 0.02, mostCells: 50_000 };

// A point fills only the cell that it lies in, so finer cells would count as unseen.
const GRID_SIZE_FOR_POINTS = { ...GRID_SIZE, finestCellM: 0.04 };

const SMALLEST_OUTLINE_M2 = 0.01;
const LEAST_SCANNED_SHARE = 0.5;

/** Heights over the base. They are 0 outside the outline, so an unseen side is filled in down to the outline. */
function* heightsOverBase(grid, isInside, base) {
  const overBase = emptyGrid(grid);
  yield* eachCell(grid, (cell, column, row) => {
    overBase.seen[cell] = isInside[cell] ? grid.seen[cell] : 1;
    overBase.heights[cell] = isInside[cell]
      ? grid.heights[cell] - baseHeightAt(base, xOfColumn(grid, column), zOfRow(grid, row))
      : 0;
  });
  return yield* fillHoles(overBase);
}

/** `tilt` is added to each height: it is how far the fitted base lies over the one that was asked for. */
function* tallyCells(overBase, isInside, isDoubtful, tilt) {
  const tally = { aboveM: 0, belowM: 0, highestM: 0, cells: 0, seenCells: 0 };
  yield* eachCell(overBase, (cell, column, row) => {
    if (!isInside[cell]) return;
    const heightM = overBase.heights[cell] + baseHeightAt(tilt, xOfColumn(overBase, column), zOfRow(overBase, row));
    if (heightM > 0) tally.aboveM += heightM;
    else tally.belowM -= heightM;
    if (heightM > tally.highestM) tally.highestM = heightM;
    tally.cells++;
    if (overBase.seen[cell] && !isDoubtful[cell]) tally.seenCells++;
  });
  return tally;
}

/**
 * The volume inside `boundary`, a list of points tapped on the scan. `baseKind` is "fitted", for the plane of the
 * ground along the outline, or "level", for a level plane at that ground's mean height. Gives
 * `{ aboveM3, belowM3, netM3, planAreaM2, scannedShare, baseSlopeDeg, highestM }`.
 * `scannedShare` runs from 0 to 1, and `highestM` is over the base.
 */
export function* measureVolume(scan, boundary, baseKind = "fitted") {
  const ring = boundary.map(toPlan);
  const planAreaM2 = areaOf(ring);
  if (crossesItself(ring)) throw new Refusal("terrain.outlineCrossesItself");
  if (planAreaM2 < SMALLEST_OUTLINE_M2) throw new Refusal("terrain.outlineHasNoArea");

  const frame = frameAround(boundsOf2(ring), isMesh(scan) ? GRID_SIZE : GRID_SIZE_FOR_POINTS, max(STRIP_OFFSETS_M));
  const isInside = yield* stage(0, 0.05, cellsInside(frame, [ring]));
  const { surface: grid, isDoubtful } = yield* stage(0.05, 0.75, surfaceToMeasure(scan, frame, boundary, isInside));
  const fitted = yield* fitBase(boundary, grid);
  const base = baseKind === "level" ? { ...fitted, riseX: 0, riseZ: 0 } : fitted;
  const tilt = { ...fitted, heightM: 0, riseX: fitted.riseX - base.riseX, riseZ: fitted.riseZ - base.riseZ };
  const overFitted = yield* stage(0.75, 0.95, heightsOverBase(grid, isInside, fitted));
  const tally = yield* stage(0.95, 1, tallyCells(overFitted, isInside, isDoubtful, tilt));

  const { aboveM, belowM, highestM, cells, seenCells } = tally;
  const scannedShare = cells > 0 ? seenCells / cells : 0;
  if (scannedShare < LEAST_SCANNED_SHARE) {
    throw new Refusal("terrain.tooLittleScanned", { share: amount("percent", 100 * scannedShare) });
  }
  return {
    aboveM3: aboveM * cellAreaOf(grid),
    belowM3: belowM * cellAreaOf(grid),
    netM3: (aboveM - belowM) * cellAreaOf(grid),
    planAreaM2,
    scannedShare,
    baseSlopeDeg: toDegrees(Math.atan(Math.hypot(base.riseX, base.riseZ))),
    highestM,
  };
}
