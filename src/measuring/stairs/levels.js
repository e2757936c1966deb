// A level is a floor, tread or landing: `{ heightM, members, cells }`. Its cells are its footprint in plan.
import { descending } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { keyOfCell } from "../../geometry/cellKeys.js";
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { joinSamples } from "../../geometry/samples/samples.js";
import { inChunks, stage } from "../../utils/jobs.js";

const CELL_M = 0.08;

const PLANE_OPTIONS = { cellM: 0.08, toleranceM: 0.02, angleDeg: 25, leastAreaM2: 0.015 };
const LEVEL_COSINE = Math.cos(toRadians(15));
// Drift can bow a wide tread until it breaks into several planes. No rise is this low.
const SAME_HEIGHT_M = 0.055;
const LEAST_LEVEL_M2 = 0.03;
const MOST_PATCHES = 120;
// A gap in the scan of up to this many cells does not part a tread in two.
const GAP_CELLS = 6;
const SAMPLES_PER_CHUNK = 8000;

function* footprintOf({ positions }, members) {
  const cells = new Map();
  const min = [Infinity, Infinity];
  const max = [-Infinity, -Infinity];
  yield* inChunks(members.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const at = 3 * members[index];
      const column = Math.round(positions[at] / CELL_M);
      const row = Math.round(positions[at + 2] / CELL_M);
      const key = keyOfCell(column, 0, row);
      if (cells.has(key)) continue;
      cells.set(key, { key, point: [positions[at], positions[at + 1], positions[at + 2]] });
      [column, row].forEach((value, axis) => {
        min[axis] = Math.min(min[axis], value);
        max[axis] = Math.max(max[axis], value);
      });
    }
  });
  return { cells, min, max };
}

/** Whether the boxes round two footprints come within some cells of each other. */
export function areNear(first, second, cellCount) {
  const gapAlong = (axis) => Math.max(first.min[axis] - second.max[axis], second.min[axis] - first.max[axis]);
  return gapAlong(0) <= cellCount && gapAlong(1) <= cellCount;
}

function* joinPatches(surface, larger, smaller) {
  const members = joinSamples(larger.members, smaller.members);
  return { ...larger, members, areaM2: larger.areaM2 + smaller.areaM2, ...(yield* footprintOf(surface, members)) };
}

function* levelsOfPlanes(surface, planes) {
  const levels = [];
  for (const { centre, members, areaM2 } of planes) {
    const patch = { heightM: centre[1], members, areaM2, ...(yield* footprintOf(surface, members)) };
    const index = levels.findIndex(
      (level) => Math.abs(level.heightM - patch.heightM) <= SAME_HEIGHT_M && areNear(level, patch, GAP_CELLS),
    );
    if (index < 0) levels.push(patch);
    else levels[index] = yield* joinPatches(surface, levels[index], patch);
  }
  return levels;
}

/** The levels of a surface, from the highest down. */
export function* findLevels(surface) {
  const planes = yield* stage(0, 0.8, findPlanes(surface, PLANE_OPTIONS));
  const levelPlanes = planes.filter((plane) => plane.normal[1] >= LEVEL_COSINE).slice(0, MOST_PATCHES);
  const levels = yield* stage(0.8, 1, levelsOfPlanes(surface, levelPlanes));
  return levels.filter((level) => level.areaM2 >= LEAST_LEVEL_M2).sort((a, b) => descending(a.heightM, b.heightM));
}
