import { boundsOfScan, faceCountOf } from "../../src/geometry/mesh.js";
import { distance, midpoint } from "../../src/geometry/vector3.js";
import { finishJob } from "../../src/utils/jobs.js";

const CUBES_PER_AXIS = 4096;

function facesByCube(mesh, sizeM) {
  const { positions, faces } = mesh;
  const cubes = new Map();
  for (let face = 0; face < faceCountOf(mesh); face++) {
    let key = 0;
    for (let axis = 0; axis < 3; axis++) {
      let total = 0;
      for (let corner = 0; corner < 3; corner++) total += positions[3 * faces[3 * face + corner] + axis];
      key = key * CUBES_PER_AXIS + Math.round(total / 3 / sizeM);
    }
    if (!Number.isFinite(key)) continue;
    if (!cubes.has(key)) cubes.set(key, []);
    cubes.get(key).push(face);
  }
  return [...cubes.values()];
}

/** The listed faces as a mesh of their own, with only the vertices that they use. */
export function partOfMesh(mesh, chosenFaces) {
  const renumbered = new Map();
  const positions = [];
  const faces = new Uint32Array(3 * chosenFaces.length);
  for (let at = 0; at < faces.length; at++) {
    const vertex = mesh.faces[3 * chosenFaces[Math.floor(at / 3)] + (at % 3)];
    if (!renumbered.has(vertex)) {
      renumbered.set(vertex, renumbered.size);
      positions.push(mesh.positions[3 * vertex], mesh.positions[3 * vertex + 1], mesh.positions[3 * vertex + 2]);
    }
    faces[at] = renumbered.get(vertex);
  }
  const classes = mesh.classes && new Uint8Array(chosenFaces.map((face) => mesh.classes[face]));
  return { positions: new Float32Array(positions), faces, classes };
}

/** Splits a mesh into cubes that repeat their border vertices. Each is a mesh within `radiusM` of its `centre`. */
export function splitIntoBlocks(mesh, sizeM) {
  return facesByCube(mesh, sizeM).map((faces) => {
    const part = partOfMesh(mesh, faces);
    const { min, max } = finishJob(boundsOfScan(part));
    return { ...part, centre: midpoint(min, max), radiusM: distance(min, max) / 2 };
  });
}
