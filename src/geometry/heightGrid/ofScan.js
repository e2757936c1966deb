import { inChunks } from "../../utils/jobs.js";
import { faceCountOf, isMesh, vertexCountOf } from "../mesh.js";
import { cellAt, cellCountOf, emptyGrid } from "./heightGrid.js";

const POINTS_PER_CHUNK = 8000;

// Faces looked at, plus cells tried. A large face tries many cells.
const WORK_PER_CHUNK = 8000;

// Heights closer than this are one surface seen twice, as where mesh blocks overlap.
const SAME_LAYER_M = 0.08;

// A centre on the edge between two faces must not be lost to rounding.
const EDGE_SLACK = 1e-6;

/**
 * Gives `add(cell, heightM)`, which keeps in each cell the mean of the layer nearest `nearHeightM`. A layer that loses
 * to a lower one goes to `addOver`.
 */
function layerKeeper(grid, nearHeightM, addOver) {
  const { heights, seen } = grid;
  const counts = new Uint32Array(cellCountOf(grid));
  return function add(cell, heightM) {
    if (seen[cell]) {
      const keptM = heights[cell];
      if (Math.abs(heightM - keptM) < SAME_LAYER_M) {
        heights[cell] += (heightM - keptM) / ++counts[cell];
        return;
      }
      if (Math.abs(heightM - nearHeightM) > Math.abs(keptM - nearHeightM)) {
        if (heightM > keptM) addOver?.(cell, heightM);
        return;
      }
      if (keptM > heightM) addOver?.(cell, keptM);
    }
    heights[cell] = heightM;
    counts[cell] = 1;
    seen[cell] = 1;
  };
}

/** Adds the height of upward faces at each cell centre under them. Returns the face to go on from. */
function addFaces({ positions, faces }, { origin, cellM, columns, rows }, add, firstFace, faceCount) {
  const firstX = origin[0] + cellM / 2;
  const firstZ = origin[1] + cellM / 2;
  const { ceil, floor, max, min } = Math;
  let face = firstFace;
  for (let work = 0; face < faceCount && work < WORK_PER_CHUNK; face++, work++) {
    const a = 3 * faces[3 * face];
    const b = 3 * faces[3 * face + 1];
    const c = 3 * faces[3 * face + 2];

    const ax = (positions[a] - firstX) / cellM;
    const bx = (positions[b] - firstX) / cellM;
    const cx = (positions[c] - firstX) / cellM;
    let firstColumn = ceil(min(ax, bx, cx));
    let lastColumn = floor(max(ax, bx, cx));
    if (firstColumn < 0) firstColumn = 0;
    if (lastColumn >= columns) lastColumn = columns - 1;
    if (firstColumn > lastColumn) continue;

    const az = (positions[a + 2] - firstZ) / cellM;
    const bz = (positions[b + 2] - firstZ) / cellM;
    const cz = (positions[c + 2] - firstZ) / cellM;
    let firstRow = ceil(min(az, bz, cz));
    let lastRow = floor(max(az, bz, cz));
    if (firstRow < 0) firstRow = 0;
    if (lastRow >= rows) lastRow = rows - 1;

    const upwardArea = (bz - az) * (cx - ax) - (bx - ax) * (cz - az);
    if (!(upwardArea > 0)) continue;

    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++, work++) {
        const towardB = ((row - az) * (cx - ax) - (column - ax) * (cz - az)) / upwardArea;
        const towardC = ((bz - az) * (column - ax) - (bx - ax) * (row - az)) / upwardArea;
        if (towardB < -EDGE_SLACK || towardC < -EDGE_SLACK || towardB + towardC > 1 + EDGE_SLACK) continue;
        const ay = positions[a + 1];
        const heightM = ay + towardB * (positions[b + 1] - ay) + towardC * (positions[c + 1] - ay);
        if (Number.isFinite(heightM)) add(row * columns + column, heightM);
      }
    }
  }
  return face;
}

function addPoints({ positions, normals }, frame, add, start, end) {
  for (let at = 3 * start; at < 3 * end; at += 3) {
    if (!(normals[at + 1] > 0) || !Number.isFinite(positions[at + 1])) continue;
    const cell = cellAt(frame, positions[at], positions[at + 2]);
    if (cell >= 0) add(cell, positions[at + 1]);
  }
}

function* addScan(scan, frame, add) {
  if (!isMesh(scan)) {
    yield* inChunks(vertexCountOf(scan), POINTS_PER_CHUNK, (start, end) => addPoints(scan, frame, add, start, end));
    return;
  }
  const scannedFaceCount = faceCountOf(scan) - (scan.patchFaceCount ?? 0);
  let face = 0;
  while (face < scannedFaceCount) {
    face = addFaces(scan, frame, add, face, scannedFaceCount);
    yield face / scannedFaceCount;
  }
}

/**
 * The height grid of what faces upwards in a scan. Where surfaces lie over each other, such as a branch over a pile
 * or a trailer's load over the road, the one nearest `nearHeightM` counts. A mesh's last `patchFaceCount` faces
 * close the holes of removed objects, and count as unseen.
 */
export function* heightGridOfScan(scan, frame, nearHeightM) {
  const grid = emptyGrid(frame);
  yield* addScan(scan, frame, layerKeeper(grid, nearHeightM));
  return grid;
}

/** The same grid as `lower`, and as `upper` the next surface over it, where there is one. */
export function* heightLayersOfScan(scan, frame, nearHeightM) {
  const [lower, upper] = [emptyGrid(frame), emptyGrid(frame)];
  yield* addScan(scan, frame, layerKeeper(lower, nearHeightM, layerKeeper(upper, nearHeightM)));
  return { lower, upper };
}
