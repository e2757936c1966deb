import { cellAreaOf, eachCell } from "../../geometry/heightGrid/heightGrid.js";
import { groundAround, insideTopM, levelReachM, placeDig, shareInside } from "./dig.js";

const MOST_CELLS = 14_000;

/** The area of the dig's section from the bottom's edge out to `outsideM`, under ground that is `depthM` higher. */
function sectionAreaM2(outsideM, depthM, slopeHV) {
  if (outsideM <= 0) return outsideM * depthM;
  if (outsideM >= depthM * slopeHV) return (depthM * depthM * slopeHV) / 2;
  return outsideM * depthM - (outsideM * outsideM) / (2 * slopeHV);
}

// Taken across the whole cell, since a steep side can fall its full depth between two cell centres.
function meanCutInCellM(outsideM, depthM, slopeHV, cellM) {
  const outerM2 = sectionAreaM2(outsideM + cellM / 2, depthM, slopeHV);
  const innerM2 = sectionAreaM2(outsideM - cellM / 2, depthM, slopeHV);
  return (outerM2 - innerM2) / cellM;
}

function* tallyWholeDig(dig, site) {
  const tally = { cutM: 0, levelCutM: 0, cells: 0, seenCells: 0 };
  const { heights, offsets, seen, cellM } = site;
  yield* eachCell(site, (cell) => {
    const outsideM = offsets[cell] - dig.workingSpaceM;
    tally.levelCutM += meanCutInCellM(outsideM, dig.depthM, dig.slopeHV, cellM);
    if (insideTopM(dig, offsets[cell], heights[cell]) < -cellM / 2) return;
    tally.cutM += meanCutInCellM(outsideM, Math.max(0, heights[cell] - dig.bottomHeightM), dig.slopeHV, cellM);
    tally.cells++;
    tally.seenCells += seen[cell];
  });
  return tally;
}

function* tallyBottom(dig, site) {
  const tally = { depthM: 0, fillM: 0, cells: 0, leastM: Infinity, greatestM: 0 };
  yield* eachCell(site, (cell) => {
    const share = shareInside(site.offsets[cell] - dig.workingSpaceM, site.cellM);
    if (share === 0) return;
    const depthM = site.heights[cell] - dig.bottomHeightM;
    if (depthM > 0) tally.depthM += share * depthM;
    else tally.fillM -= share * depthM;
    if (depthM < tally.leastM) tally.leastM = depthM;
    if (depthM > tally.greatestM) tally.greatestM = depthM;
    tally.cells += share;
  });
  return tally;
}

/**
 * The figures of a dig in scanned ground. The cut is `levelCutM3` scaled by how the two compare on the same cells,
 * so that the error of counting in cells cancels, and level ground gives exactly the level cut.
 */
export function* scannedCut(design, ground, levelCutM3) {
  const dig = yield* placeDig(design, ground);
  const site = yield* groundAround(design.layout, ground, Math.max(dig.reachM, levelReachM(design)), MOST_CELLS);
  const whole = yield* tallyWholeDig(dig, site);
  const bottom = yield* tallyBottom(dig, site);
  return {
    cutM3: (levelCutM3 * whole.cutM) / whole.levelCutM,
    fillM3: bottom.fillM * cellAreaOf(site),
    leastDepthM: Math.max(0, bottom.leastM),
    meanDepthM: bottom.depthM / bottom.cells,
    greatestDepthM: bottom.greatestM,
    scannedShare: whole.seenCells / whole.cells,
  };
}
