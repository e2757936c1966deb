// Sets a design into the ground: how low its bottom lies, and how far out its sides run.
import { greatest, max } from "d3-array";
import {
  eachCell,
  emptyGrid,
  frameAround,
  heightAt,
  isSeenAt,
  xOfColumn,
  zOfRow,
} from "../../geometry/heightGrid/heightGrid.js";
import { growRing, mitredDistanceFrom } from "../../geometry/offset.js";
import { boundsOf2, edgesOf, pointsAlongRing } from "../../geometry/polygon.js";
import { turnAndShift } from "../../geometry/transform.js";
import { direction2, distance2, rotate2 } from "../../geometry/vector2.js";
import { clamp } from "../../utils/limits.js";

const FINEST_CELL_M = 0.01;
const CELLS_FOR_MEAN_LEVEL = 3000;
const CELL_CORNER_PAIRS_PER_CHUNK = 6000;

const POINTS_AROUND_TOP = 200;
const MOST_WIDENINGS = 30;

// The ground between the points that are tried may lie a little higher than at them.
const REACH_MARGIN_M = 0.15;

/** Ground that is level at `heightM`, for showing a dig where too little was scanned. */
export function levelGround(heightM) {
  return { origin: [0, 0], cellM: 1, columns: 1, rows: 1, heights: Float32Array.of(heightM), seen: Uint8Array.of(0) };
}

/** How far from the layout the top edge lies in level ground. */
export const levelReachM = ({ workingSpaceM, slopeHV, depthM }) => workingSpaceM + slopeHV * depthM;

export const alongLongestSide = (layout) => direction2(...greatest(edgesOf(layout), (edge) => distance2(...edge)));

/**
 * The ground out to `reachM` from the layout, as a height grid whose rows run along the layout's longest side.
 * `offsets` holds each cell's mitred distance from the layout, and `toWorld` turns the grid back into place.
 */
export function* groundAround(layout, ground, reachM, mostCells) {
  const [cos, sin] = alongLongestSide(layout);
  const turn = -Math.atan2(sin, cos);
  const turnedLayout = layout.map((corner) => rotate2(corner, turn));
  const bounds = boundsOf2(growRing(turnedLayout, reachM).flat());
  const grid = emptyGrid(frameAround(bounds, { finestCellM: FINEST_CELL_M, mostCells }));
  const offsets = new Float32Array(grid.heights.length);
  const offsetAt = mitredDistanceFrom(layout);

  function sampleCell(cell, column, row) {
    const along = xOfColumn(grid, column);
    const across = zOfRow(grid, row);
    const x = along * cos - across * sin;
    const z = along * sin + across * cos;
    grid.heights[cell] = heightAt(ground, x, z);
    grid.seen[cell] = isSeenAt(ground, x, z);
    offsets[cell] = offsetAt(x, z);
  }

  yield* eachCell(grid, sampleCell, Math.ceil(CELL_CORNER_PAIRS_PER_CHUNK / layout.length));
  return { ...grid, offsets, toWorld: turnAndShift(turn, [0, 0, 0]) };
}

/** The share of a cell that lies inside an outline, when its centre lies `outsideM` outside it. */
export const shareInside = (outsideM, cellM) => clamp(0.5 - outsideM / cellM, 0, 1);

function* meanLevelInside(layout, ground) {
  const site = yield* groundAround(layout, ground, 0, CELLS_FOR_MEAN_LEVEL);
  let totalM = 0;
  let cellCount = 0;
  yield* eachCell(site, (cell) => {
    const share = shareInside(site.offsets[cell], site.cellM);
    totalM += share * site.heights[cell];
    cellCount += share;
  });
  return totalM / cellCount;
}

/** Widens a ring around the layout until the sides have come out of the ground all along it. */
function* reachOfSides({ layout, workingSpaceM, slopeHV }, ground, bottomHeightM) {
  let reachM = workingSpaceM + REACH_MARGIN_M;
  for (let widening = 0; widening < MOST_WIDENINGS; widening++) {
    const points = growRing(layout, reachM).flatMap((ring) => pointsAlongRing(ring, POINTS_AROUND_TOP));
    const highestM = max(points, ([x, z]) => heightAt(ground, x, z));
    const neededM = workingSpaceM + slopeHV * (highestM - bottomHeightM) + REACH_MARGIN_M;
    if (neededM <= reachM) break;
    reachM = neededM + REACH_MARGIN_M;
    yield;
  }
  return reachM;
}

/** A dig is a design with its `groundHeightM` and `bottomHeightM`. Nothing is dug beyond `reachM` from the layout. */
export function* placeDig(design, ground) {
  const groundHeightM = yield* meanLevelInside(design.layout, ground);
  const bottomHeightM = groundHeightM - design.depthM;
  return { ...design, groundHeightM, bottomHeightM, reachM: yield* reachOfSides(design, ground, bottomHeightM) };
}

/** How far inside the top edge a place lies, at `offsetM` from the layout and with the ground at `groundM`. */
export function insideTopM({ workingSpaceM, slopeHV, bottomHeightM, reachM }, offsetM, groundM) {
  return Math.min(reachM, workingSpaceM + slopeHV * Math.max(0, groundM - bottomHeightM)) - offsetM;
}

/** The height at that place once the work is done. */
export function dugHeightM(dig, offsetM, groundM) {
  if (offsetM <= dig.workingSpaceM) return dig.bottomHeightM;
  if (insideTopM(dig, offsetM, groundM) <= 0) return groundM;
  return dig.bottomHeightM + (offsetM - dig.workingSpaceM) / dig.slopeHV;
}
