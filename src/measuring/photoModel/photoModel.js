// A photo model is a mesh whose `classes` hold, for each face, the index of its photo or `NO_PHOTO`.
// So it is stored like any scan, and no pixel is ever touched.
import { groupIndices, membersOf } from "../../geometry/groups.js";
import { vertexCountOf } from "../../geometry/mesh.js";
import { transformPositions } from "../../geometry/transform.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { choosePhotos, NO_PHOTO } from "./choosePhotos.js";
import { flattenScan } from "./flattenScan.js";
import { projectionOf } from "./photo.js";

/** Raise this when models come out better, and those that were built earlier offer Rebuild. */
export const BUILDER_VERSION = 1;

const FACES_PER_CHUNK = 5000;
const VERTICES_PER_CHUNK = 8000;

/** The photo model of a scanned mesh, which is left as it is. The phone was at `standpoint` during the scan. */
export function* makePhotoModel(scan, standpoint, photos) {
  const mesh = yield* stage(0, 0.35, flattenScan(scan, standpoint));
  return { ...mesh, classes: yield* stage(0.35, 1, choosePhotos(mesh, photos)) };
}

/** The faces in `members` as a mesh of their own. `numbering` is shared, and remembers each vertex's latest copy. */
function* cutOut(model, members, numbering) {
  const { copyOf } = numbering;
  const first = numbering.next;
  const positions = new Float32Array(3 * Math.min(3 * members.length, vertexCountOf(model)));
  const faces = new Uint32Array(3 * members.length);

  function copyVertex(vertex) {
    const to = 3 * (numbering.next - first);
    for (let axis = 0; axis < 3; axis++) positions[to + axis] = model.positions[3 * vertex + axis];
    copyOf[vertex] = numbering.next++;
  }

  yield* inChunks(members.length, FACES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      for (let corner = 0; corner < 3; corner++) {
        const vertex = model.faces[3 * members[index] + corner];
        if (copyOf[vertex] < first) copyVertex(vertex);
        faces[3 * index + corner] = copyOf[vertex] - first;
      }
    }
  });
  return { positions: positions.slice(0, 3 * (numbering.next - first)), faces };
}

function* textureCoordinatesOf({ positions }, photo) {
  const projection = projectionOf(photo);
  const projected = new Float32Array(positions.length);
  const uvs = new Float32Array((2 * positions.length) / 3);
  yield* inChunks(positions.length / 3, VERTICES_PER_CHUNK, (start, end) => {
    transformPositions(projection, positions, projected, start, end);
    for (let vertex = start; vertex < end; vertex++) {
      const depthM = projected[3 * vertex + 2];
      uvs[2 * vertex] = projected[3 * vertex] / depthM;
      uvs[2 * vertex + 1] = 1 - projected[3 * vertex + 1] / depthM;
    }
  });
  return uvs;
}

/**
 * A model as meshes to draw or export: `{ positions, faces, uvs, photo }` for each photo in use, with `uvs` counted from
 * the picture's bottom left. Faces with no photo, or whose photo is gone from the list, come with neither.
 */
export function* partsOfModel(model, photos) {
  const groups = yield* stage(0, 0.1, groupIndices(model.classes, NO_PHOTO + 1));
  const numbering = { next: 1, copyOf: new Uint32Array(vertexCountOf(model)) };
  const parts = [];
  for (const index of [...photos.keys(), NO_PHOTO]) {
    const members = membersOf(groups, index);
    if (members.length === 0) continue;
    const progress = 0.1 + (0.9 * groups.starts[index]) / model.classes.length;
    const mesh = yield* stage(progress, progress, cutOut(model, members, numbering));
    const photo = photos[index];
    const uvs = photo && (yield* stage(progress, progress, textureCoordinatesOf(mesh, photo)));
    parts.push(photo ? { ...mesh, uvs, photo } : mesh);
  }
  return parts;
}
