import { least } from "d3-array";
import { cellsAround, pointOfCell } from "../../geometry/heightGrid/heightGrid.js";
import { ringsAroundMarks } from "../../geometry/heightGrid/shapes.js";
import { areaOf } from "../../geometry/polygon.js";
import { simplifyLine } from "../../geometry/simplify.js";
import { distance2, fromPlan, toPlan } from "../../geometry/vector2.js";

const LEAST_AREA_M2 = 0.1;

/** Closed lines round the free floor, to draw over the camera. A hole's line runs the other way round. */
export function* outlinesOfFloor(floor) {
  function onFloor(corner) {
    const freeCells = cellsAround(floor, fromPlan(corner, 0), floor.cellM).filter((cell) => floor.seen[cell]);
    const nearest = least(freeCells, (cell) => distance2(toPlan(pointOfCell(floor, cell)), corner));
    return fromPlan(corner, floor.heights[nearest]);
  }

  const outlines = [];
  for (const ring of ringsAroundMarks(floor, floor.seen)) {
    yield;
    if (areaOf(ring) >= LEAST_AREA_M2) outlines.push(simplifyLine([...ring, ring[0]], floor.cellM).map(onFloor));
  }
  return outlines;
}
