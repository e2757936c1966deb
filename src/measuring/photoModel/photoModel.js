// A photo model is a mesh whose `classes` hold, for each face, the index of its photo or `NO_PHOTO`.
// So it is stored like any scan, and no pixel is ever touched.
import { groupIndices, membersOf } from "../../geometry/groups.js";
import { keepFaces } from "../../geometry/scans/keepFaces.js";
import { transformPositions } from "../../geometry/transform.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { choosePhotos, NO_PHOTO } from "./choosePhotos.js";
import { flattenScan } from "./flattenScan.js";
import { projectionOf } from "./photo.js";

/** Raise this when models come out better, and those that were built earlier offer Rebuild. */
export const BUILDER_VERSION = 1;

const VERTICES_PER_CHUNK = 8000;

/** The photo model of a scanned mesh, which is left as it is. The phone was at `standpoint` during the scan. */
export function* makePhotoModel(scan, standpoint, photos) {
  const mesh = yield* stage(0, 0.35, flattenScan(scan, standpoint));
  return { ...mesh, classes: yield* stage(0.35, 1, choosePhotos(mesh, photos)) };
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
  const parts = [];
  for (const index of [...photos.keys(), NO_PHOTO]) {
    const members = membersOf(groups, index);
    if (members.length === 0) continue;
    const progress = 0.1 + (0.9 * groups.starts[index]) / model.classes.length;
    const mesh = yield* stage(progress, progress, keepFaces({ ...model, classes: null }, members));
    const photo = photos[index];
    const uvs = photo && (yield* stage(progress, progress, textureCoordinatesOf(mesh, photo)));
    parts.push(photo ? { ...mesh, uvs, photo } : mesh);
  }
  return parts;
}
