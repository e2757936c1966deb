// A rough copy of the scan in blocks, for asking quickly whether one place can be seen from another.
// Each cell in plan keeps a column of blocks as the bits of one number.
import { cellCountOf } from "../../geometry/heightGrid/heightGrid.js";
import { distance } from "../../geometry/vector3.js";
import { eachSampleOver } from "./freeFloor.js";

const LAYERS = 30;
const THINNEST_LAYER_M = 0.1;

export function* obstaclesOf(surface, bounds, { origin, cellM, columns, rows }) {
  const frame = { origin, cellM, columns, rows };
  const bottomY = bounds.min[1];
  const layerM = Math.max(THINNEST_LAYER_M, (bounds.max[1] - bottomY) / LAYERS);
  const blocks = new Int32Array(cellCountOf(frame));
  yield* eachSampleOver(frame, surface, (cell, y) => {
    const layer = (y - bottomY) / layerM;
    if (layer >= 0 && layer <= LAYERS) blocks[cell] |= 1 << layer;
  });
  return { ...frame, bottomY, layerM, blocks };
}

export function isClearBetween({ origin, cellM, columns, bottomY, layerM, blocks }, from, to) {
  const steps = Math.ceil(distance(from, to) / cellM);
  const columnStep = (to[0] - from[0]) / cellM / steps;
  const layerStep = (to[1] - from[1]) / layerM / steps;
  const rowStep = (to[2] - from[2]) / cellM / steps;
  let column = (from[0] - origin[0]) / cellM;
  let layer = (from[1] - bottomY) / layerM;
  let row = (from[2] - origin[1]) / cellM;
  for (let step = 0; step < steps; step++) {
    column += columnStep;
    layer += layerStep;
    row += rowStep;
    if (blocks[(row | 0) * columns + (column | 0)] & (1 << layer)) return false;
  }
  return true;
}
