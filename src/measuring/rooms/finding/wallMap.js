// A wall's elevation in small cells, row after row from the floor up. It tells a hole in the wall from a hole in the
// scan: a cell is open only if it lies in the line of a reveal, or of something set back, both sideways and upright.
import { range } from "d3-array";
import { inChunks } from "../../../utils/jobs.js";
import { directionOfWall, wallLengthM } from "../room.js";
import { samplesWithin } from "./planView.js";
import { bandAround } from "./stretches.js";

export const WALL_CELL_M = 0.08;
/** A scanned wall wanders this far from its plane. */
export const WAVINESS_M = 0.032;

const DEEPEST_RECESS_M = 0.5;
const HIGHEST_OPENING_M = 4;
const TRIM_M = 0.06;
// Any deeper, and what looks like a reveal may be the floor or a wall of the next room.
const THINNEST_WALL_M = 0.11;
const TURNED_SINE = 0.3;
const FACING_COSINE = 0.85;
const FLAT_COSINE = 0.97;
const SAMPLES_PER_CHUNK = 6000;

// The ways in which a cell looks across an opening.
const [RIGHT, LEFT, UP, DOWN] = [1, 2, 4, 8];
const EVERY_WAY = RIGHT | LEFT | UP | DOWN;

function waysOf(facesRight, facesUp) {
  return (
    (facesRight > TURNED_SINE ? RIGHT : 0) |
    (facesRight < -TURNED_SINE ? LEFT : 0) |
    (facesUp > TURNED_SINE ? UP : 0) |
    (facesUp < -TURNED_SINE ? DOWN : 0)
  );
}

function addSamples({ surface, floorY }, wall, map, samples, start, end) {
  const { positions, normals, weights, classes } = surface;
  const { columns, rows, solidM2, ways, labels, setBack } = map;
  const [dx, dz] = directionOfWall(wall);
  const [startX, startZ] = wall.start;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    const at = 3 * sample;
    const x = positions[at] - startX;
    const z = positions[at + 2] - startZ;
    const depthM = dz * x - dx * z;
    const column = (dx * x + dz * z) / WALL_CELL_M;
    const row = ((positions[at + 1] - floorY) / WALL_CELL_M) | 0;
    if (depthM < -TRIM_M || column < 0 || column >= columns || row < 0 || row >= rows) continue;

    const cell = row * columns + (column | 0);
    const facesIn = dx * normals[at + 2] - dz * normals[at];
    if (facesIn < -TURNED_SINE) continue;
    if (classes) labels[cell] = classes[sample];
    if (depthM > WAVINESS_M || (depthM > 0 && facesIn < FLAT_COSINE)) setBack.push(sample);
    if (depthM <= WAVINESS_M) {
      if (facesIn > TURNED_SINE) solidM2[cell] += weights[sample] * facesIn;
    } else if (facesIn > FACING_COSINE) {
      solidM2[cell] -= (weights[sample] * facesIn) / 2;
      ways[cell] = EVERY_WAY;
    } else if (depthM < THINNEST_WALL_M) {
      ways[cell] |= waysOf(dx * normals[at] + dz * normals[at + 2], normals[at + 1]);
    }
  }
}

/** Passes `way` on from cell to cell along one row or column, as far as the next piece of wall. */
function sweep({ solidM2, ways }, way, first, step, count) {
  let carried = 0;
  for (let index = 0, cell = first; index < count; index++, cell += step) {
    if (solidM2[cell] <= 0) ways[cell] |= carried;
    carried = ways[cell] & way;
  }
}

/** Gives `{ columns, rows, solidM2, ways, labels }`, and `setBack`: the samples of reveals and of what lies in them. */
export function* mapWall(plan, wall) {
  const columns = Math.ceil(wallLengthM(wall) / WALL_CELL_M);
  const rows = HIGHEST_OPENING_M / WALL_CELL_M;
  const count = columns * rows;
  const map = {
    columns,
    rows,
    solidM2: new Float32Array(count),
    ways: new Uint8Array(count),
    labels: new Uint8Array(count),
    setBack: [],
  };
  const samples = yield* samplesWithin(plan, bandAround(wall, DEEPEST_RECESS_M, TRIM_M + WAVINESS_M));
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => addSamples(plan, wall, map, samples, start, end));

  for (const row of range(rows)) {
    sweep(map, RIGHT, row * columns, 1, columns);
    sweep(map, LEFT, (row + 1) * columns - 1, -1, columns);
  }
  yield;
  for (const column of range(columns)) {
    sweep(map, UP, column, columns, rows);
    sweep(map, DOWN, count - columns + column, -columns, rows);
  }
  return map;
}

export const isSolid = (map, cell) => map.solidM2[cell] > 0;

export const solidAreaM2 = (map) => map.solidM2.filter((areaM2) => areaM2 > 0).length * WALL_CELL_M ** 2;

export function isOpen({ solidM2, ways }, cell) {
  return solidM2[cell] <= 0 && (ways[cell] & (RIGHT | LEFT)) > 0 && (ways[cell] & (UP | DOWN)) > 0;
}
