// Meshes and dense points reach the fitting code in one form, the surface:
// `{ count, positions, normals, weights, classes }`. Sample i is face i of a mesh, or point i.
// A weight is the area that the sample stands for, in m². A broken sample has weight 0 and must be passed over.
import { inChunks } from "../../utils/jobs.js";
import { faceCountOf, isMesh, vertexCountOf } from "../mesh.js";

/** Dense points lie about this far apart. */
export const POINT_SPACING_M = 0.01;

const SAMPLES_PER_CHUNK = 8000;

export function emptySurface(count) {
  return {
    count,
    positions: new Float32Array(3 * count),
    normals: new Float32Array(3 * count),
    weights: new Float32Array(count),
    classes: null,
  };
}

function sampleFaces({ positions: vertices, faces }, { positions, normals, weights }, start, end) {
  for (let face = start; face < end; face++) {
    const at = 3 * face;
    const a = 3 * faces[at];
    const b = 3 * faces[at + 1];
    const c = 3 * faces[at + 2];
    const ax = vertices[a];
    const ay = vertices[a + 1];
    const az = vertices[a + 2];
    const abx = vertices[b] - ax;
    const aby = vertices[b + 1] - ay;
    const abz = vertices[b + 2] - az;
    const acx = vertices[c] - ax;
    const acy = vertices[c + 1] - ay;
    const acz = vertices[c + 2] - az;
    const nx = aby * acz - abz * acy;
    const ny = abz * acx - abx * acz;
    const nz = abx * acy - aby * acx;
    const twiceArea = Math.sqrt(nx * nx + ny * ny + nz * nz);
    if (!(twiceArea > 0 && twiceArea < Infinity)) continue;
    positions[at] = ax + (abx + acx) / 3;
    positions[at + 1] = ay + (aby + acy) / 3;
    positions[at + 2] = az + (abz + acz) / 3;
    normals[at] = nx / twiceArea;
    normals[at + 1] = ny / twiceArea;
    normals[at + 2] = nz / twiceArea;
    weights[face] = twiceArea / 2;
  }
}

function weighPoints({ positions, normals, weights }, start, end) {
  const areaM2 = POINT_SPACING_M ** 2;
  for (let point = start; point < end; point++) {
    const at = 3 * point;
    if (Number.isFinite(positions[at] + positions[at + 1] + positions[at + 2] + normals[at])) weights[point] = areaM2;
  }
}

function* surfaceOfMesh(mesh) {
  const count = faceCountOf(mesh);
  const surface = { ...emptySurface(count), classes: mesh.classes ?? null };
  yield;
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => sampleFaces(mesh, surface, start, end));
  return surface;
}

function* surfaceOfPoints(points) {
  const count = vertexCountOf(points);
  const { positions, normals } = points;
  const surface = { count, positions, normals, weights: new Float32Array(count), classes: null };
  yield* inChunks(count, SAMPLES_PER_CHUNK, (start, end) => weighPoints(surface, start, end));
  return surface;
}

export function surfaceOf(scan) {
  return isMesh(scan) ? surfaceOfMesh(scan) : surfaceOfPoints(scan);
}
