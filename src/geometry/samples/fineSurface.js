// A sensor may merge a flat wall into triangles a metre wide. Work that maps a surface cell by cell needs samples
// all over them.
import { inChunks } from "../../utils/jobs.js";
import { isMesh } from "../mesh.js";
import { surfaceOf } from "./surface.js";

const LARGEST_WHOLE_FACE_M2 = 0.003;
const PIECE_M2 = 0.002;
// A face any larger comes from a stray vertex.
const LARGEST_FACE_M2 = 200;
const MOST_PIECES = 1_500_000;
const FACES_PER_CHUNK = 40_000;
const PIECES_PER_STEP = 8000;

function* findLargeFaces({ count, weights }) {
  const large = { faces: [], areaM2: 0 };
  yield* inChunks(count, FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      if (weights[face] <= LARGEST_WHOLE_FACE_M2) continue;
      if (weights[face] > LARGEST_FACE_M2) weights[face] = 0;
      large.faces.push(face);
      large.areaM2 += weights[face];
    }
  });
  return large;
}

function* copyWithRoomFor(surface, extraCount) {
  const copy = { count: surface.count, classes: null };
  for (const [name, stride] of Object.entries({ positions: 3, normals: 3, weights: 1, classes: 1 })) {
    const values = surface[name];
    if (!values) continue;
    copy[name] = new values.constructor(values.length + stride * extraCount);
    yield* inChunks(values.length, 20 * FACES_PER_CHUNK, (start, end) =>
      copy[name].set(values.subarray(start, end), start),
    );
  }
  return copy;
}

/** Cutting each side of a face into `parts` gives parts² like triangles. This samples one row of them. */
function addRowOfPieces({ positions: vertices, faces }, fine, face, parts, row) {
  const { positions, normals, weights, classes } = fine;
  const a = 3 * faces[3 * face];
  const b = 3 * faces[3 * face + 1];
  const c = 3 * faces[3 * face + 2];
  for (let piece = 0; piece < 2 * (parts - row) - 1; piece++) {
    const toCentre = (1 + (piece % 2)) / 3;
    const towardsB = ((piece >> 1) + toCentre) / parts;
    const towardsC = (row + toCentre) / parts;
    const sample = fine.count++;
    for (let axis = 0; axis < 3; axis++) {
      const from = vertices[a + axis];
      positions[3 * sample + axis] =
        from + towardsB * (vertices[b + axis] - from) + towardsC * (vertices[c + axis] - from);
      normals[3 * sample + axis] = normals[3 * face + axis];
    }
    weights[sample] = weights[face] / (parts * parts);
    if (classes) classes[sample] = classes[face];
  }
}

/** The surface of a scan, in which each large face has handed its weight to samples about 5 cm apart. */
export function* fineSurfaceOf(scan) {
  const surface = yield* surfaceOf(scan);
  if (!isMesh(scan)) return surface;
  const large = yield* findLargeFaces(surface);
  if (large.faces.length === 0) return surface;

  const pieceM2 = Math.max(PIECE_M2, large.areaM2 / MOST_PIECES);
  const partsOf = (face) => Math.ceil(Math.sqrt(surface.weights[face] / pieceM2));
  let pieceCount = 0;
  yield* inChunks(large.faces.length, PIECES_PER_STEP, (start, end) => {
    for (let index = start; index < end; index++) pieceCount += partsOf(large.faces[index]) ** 2;
  });

  const fine = yield* copyWithRoomFor(surface, pieceCount);
  let nextPause = fine.count;
  for (const face of large.faces) {
    const parts = partsOf(face);
    for (let row = 0; row < parts; row++) {
      addRowOfPieces(scan, fine, face, parts, row);
      if (fine.count < nextPause) continue;
      nextPause += PIECES_PER_STEP;
      yield;
    }
    fine.weights[face] = 0;
  }
  return fine;
}
