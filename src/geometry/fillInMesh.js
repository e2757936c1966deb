import { inChunks } from "../utils/jobs.js";
import { faceCountOf, joinMeshes, vertexCountOf } from "./mesh.js";
import { keepFaces } from "./scans/keepFaces.js";

// About two of the sensor's edges, so that scanned surface leaves no cell empty.
const CELL_M = 0.1;
const CELLS_ACROSS = 8192;
const ITEMS_PER_CHUNK = 3000;

function cellOf(positions, vertex) {
  const x = Math.round(positions[3 * vertex] / CELL_M);
  const y = Math.round(positions[3 * vertex + 1] / CELL_M);
  const z = Math.round(positions[3 * vertex + 2] / CELL_M);
  return (y * CELLS_ACROSS + z) * CELLS_ACROSS + x;
}

/** A mesh, together with those faces of an `earlier` one that lie where it has nothing. */
export function* fillInMesh(mesh, earlier) {
  const takenCells = new Set();
  yield* inChunks(vertexCountOf(mesh), ITEMS_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) takenCells.add(cellOf(mesh.positions, vertex));
  });
  const kept = [];
  yield* inChunks(faceCountOf(earlier), ITEMS_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      if (!takenCells.has(cellOf(earlier.positions, earlier.faces[3 * face]))) kept.push(face);
    }
  });
  return yield* joinMeshes([mesh, yield* keepFaces(earlier, kept)]);
}
