// Closes the hole that an object leaves in each backdrop that it touches. The backdrop is laid flat as a height grid,
// and the hole is filled like any other, so the patch follows the surface around it.
import { cross, extent, transpose, zip } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { isNearBox } from "../../geometry/box.js";
import { fillHoles } from "../../geometry/heightGrid/fill.js";
import {
  cellAt,
  eachCell,
  frameAround,
  planBoundsOf,
  pointOfCell,
  smoothGrid,
} from "../../geometry/heightGrid/heightGrid.js";
import { cellsBetween, cellsUnder, markCells, widenMarks } from "../../geometry/heightGrid/marks.js";
import { heightGridOfScan } from "../../geometry/heightGrid/ofScan.js";
import { regionsOfMarks } from "../../geometry/heightGrid/regions.js";
import { meshOfGrid } from "../../geometry/heightGrid/shapes.js";
import { boundsOfScan, faceCountOf, vertexCountOf } from "../../geometry/mesh.js";
import { heightAbovePlane, layFlat, projectOntoPlane } from "../../geometry/plane.js";
import { indicesWhere, itemsAt, samplesWhere } from "../../geometry/samples/samples.js";
import { keepFaces } from "../../geometry/scans/keepFaces.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { invertRigid, transformPoint } from "../../geometry/transform.js";
import { pointAt, UP } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { formCorner } from "./backdrops.js";
import { ON_PLANE_M } from "./planesNearTap.js";

const GRID_SIZE = { finestCellM: 0.05, mostCells: 20_000 };

// The backdrop is read this far around the object, which is also as far as its shadow is closed.
const SURROUND_M = 0.8;

// The mesh rounds the foot of an object into its backdrop. That skirt goes with it.
const FOOT_HEIGHT_M = 0.12;
const SKIRT_CELLS = 2;

// A patch laps over the ragged rim of its hole, and reaches into a corner.
const OVERLAP_CELLS = 2;

// A face that leans more than about 25° is the foot of something else, and would bend the patch.
const LEAST_FACING_COSINE = 0.9;

const FLOOR = { mostSlopeDeg: 30, leastAreaM2: 0.5 };
const POINTS_PER_CHUNK = 1000;

/** Splits the samples on a backdrop into the object's `skirt`, and those that show the surface `around` it. */
function* skirtAndSurround({ surface, marks }, { bit, normal }, frame, isSkirt, flatPositions) {
  const { normals } = surface;
  const cellOf = (sample) => cellAt(frame, flatPositions[3 * sample], flatPositions[3 * sample + 2]);
  const facingOf = (at) => normals[at] * normal[0] + normals[at + 1] * normal[1] + normals[at + 2] * normal[2];
  const isAround = (sample) => !isSkirt[cellOf(sample)] && facingOf(3 * sample) > LEAST_FACING_COSINE;
  const inFrame = yield* samplesWhere(surface, (sample) => (marks[sample] & bit) !== 0 && cellOf(sample) >= 0);
  return {
    skirt: yield* samplesWhere(surface, (sample) => isSkirt[cellOf(sample)], inFrame),
    around: yield* samplesWhere(surface, isAround, inFrame),
  };
}

/**
 * Gives a test of whether a backdrop goes on as far as a point. It goes on up to the `walls` that it meets. A floor
 * goes on under an object even at the scan's edge, but a low wall does not go on behind a tall one.
 */
function extentTestOf({ normal, areaM2, box }, walls, clearanceM) {
  const isFloor = angleBetweenDeg(normal, UP) <= FLOOR.mostSlopeDeg && areaM2 >= FLOOR.leastAreaM2;
  const corners = cross(...zip(box.min, box.max));
  const reached = [...corners, ...cross(corners, walls, projectOntoPlane)];
  const [min, max] = transpose(transpose(reached).map((values) => extent(values)));
  return (point) =>
    walls.every((wall) => heightAbovePlane(point, wall) > clearanceM) &&
    (isFloor || isNearBox({ min, max }, ...point, ON_PLANE_M));
}

/** The cells to patch: the unseen ones behind the object, and the shadow that they run on into. */
function* cellsToPatch(grid, isBehindObject, isOnBackdrop) {
  const isClosed = grid.seen.slice();
  function closeIfOffBackdrop(cell) {
    if (!grid.seen[cell] && !isOnBackdrop(pointOfCell(grid, cell))) isClosed[cell] = 1;
  }
  yield* eachCell(grid, closeIfOffBackdrop, POINTS_PER_CHUNK);

  const isSurrounded = yield* cellsBetween(grid, isClosed);
  const isHole = yield* markCells(grid, (cell) => !isClosed[cell] && (isBehindObject[cell] || isSurrounded[cell]));
  const { regionOf } = yield* regionsOfMarks(grid, isHole);
  const ownHoles = new Set();
  yield* eachCell(grid, (cell) => {
    if (isBehindObject[cell] && isHole[cell]) ownHoles.add(regionOf[cell]);
  });
  return yield* widenMarks(grid, yield* markCells(grid, (cell) => ownHoles.has(regionOf[cell])), OVERLAP_CELLS);
}

function* meshOfCells(grid, isChosen) {
  const whole = yield* meshOfGrid(grid);
  const { faces } = whole;
  const isInside = (face) =>
    isChosen[faces[3 * face]] && isChosen[faces[3 * face + 1]] && isChosen[faces[3 * face + 2]];
  return yield* keepFaces(whole, yield* indicesWhere(faceCountOf(whole), isInside));
}

/** Pulls whatever of a patch runs on behind the `walls` back onto them, so that a floor and a wall meet in a corner. */
function stopAt(walls, patch) {
  return inChunks(vertexCountOf(patch), POINTS_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      for (const wall of walls) {
        const point = pointAt(patch.positions, vertex);
        if (heightAbovePlane(point, wall) < 0) patch.positions.set(projectOntoPlane(point, wall), 3 * vertex);
      }
    }
  });
}

/**
 * For one of the `touched` backdrops: the samples of the object's `skirt` on it, and the `patch` mesh for the hole.
 * `scene` is `{ mesh, surface, samples, marks }`, and `object` is the surface of the object alone.
 */
export function* patchBackdrop(scene, object, backdrop, touched) {
  const toFlat = layFlat(backdrop);
  const toWorld = invertRigid(toFlat);
  const flatObject = yield* transformScan(toFlat, { positions: object.positions });
  const flatScene = yield* transformScan(toFlat, { positions: scene.surface.positions });
  const frame = frameAround(planBoundsOf(yield* boundsOfScan(flatObject)), GRID_SIZE, SURROUND_M);
  const isSkirt = yield* widenMarks(frame, yield* cellsUnder(frame, flatObject.positions, FOOT_HEIGHT_M), SKIRT_CELLS);
  const isBehindObject = yield* widenMarks(frame, yield* cellsUnder(frame, flatObject.positions), SKIRT_CELLS);

  const { skirt, around } = yield* skirtAndSurround(scene, backdrop, frame, isSkirt, flatScene.positions);
  const surround = yield* keepFaces(scene.mesh, yield* itemsAt(scene.samples, around));
  const seen = yield* heightGridOfScan(yield* transformScan(toFlat, surround), frame, 0);
  const grid = yield* fillHoles(yield* smoothGrid(seen));

  const walls = touched.filter((other) => formCorner(backdrop, other));
  const isWithinExtent = extentTestOf(backdrop, walls, frame.cellM);
  const isOnBackdrop = (flatPoint) => !Number.isNaN(flatPoint[1]) && isWithinExtent(transformPoint(toWorld, flatPoint));
  const isPatched = yield* cellsToPatch(grid, isBehindObject, isOnBackdrop);
  const patch = yield* transformScan(toWorld, yield* meshOfCells(grid, isPatched));
  yield* stopAt(walls, patch);
  return { skirt, patch };
}
