// The very best photo for every face would make a patchwork. So photos take turns, the most useful first, and each takes
// all that is left of what it shows well enough. Seams then follow the borders of a few pictures.
import { range, sort } from "d3-array";
import { faceCountOf } from "../../geometry/mesh.js";
import { inChunks, mapJobs, stage } from "../../utils/jobs.js";
import { createDepthMap } from "./depthMap.js";
import { viewOfPhoto } from "./photoView.js";
import { tilesOf } from "./tiles.js";

export const NO_PHOTO = 255;

// Each round takes photos down to this share of a tile's best grade. The later ones fill what the better could not see.
const ROUNDS = [0.6, 0.3, 0];
const TILES_PER_CHUNK = 50;

function eachSeenTile(view, visit) {
  return inChunks(view.length, TILES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) visit(view[index]);
  });
}

function* bestGradesOf(views, tileCount) {
  const bestGrades = new Float64Array(tileCount);
  for (const view of views) {
    yield* eachSeenTile(view, ({ tile, grade }) => {
      if (grade > bestGrades[tile]) bestGrades[tile] = grade;
    });
  }
  return bestGrades;
}

function* mostUsefulFirst(views, { areasM2 }, bestGrades) {
  const wellSeenM2 = views.map(() => 0);
  for (const [photo, view] of views.entries()) {
    yield* eachSeenTile(view, ({ tile, grade }) => {
      if (grade >= ROUNDS[0] * bestGrades[tile]) wellSeenM2[photo] += areasM2[tile];
    });
  }
  return sort(range(views.length), (photo) => -wellSeenM2[photo]);
}

function takeFreeFaces(photoOfFace, faces, photo) {
  for (let index = 0; index < faces.length; index++) {
    if (photoOfFace[faces[index]] === NO_PHOTO) photoOfFace[faces[index]] = photo;
  }
}

function* shareOutFaces(views, tiles, faceCount) {
  const bestGrades = yield* bestGradesOf(views, tiles.count);
  const order = yield* mostUsefulFirst(views, tiles, bestGrades);
  const photoOfFace = new Uint8Array(faceCount).fill(NO_PHOTO);
  for (const [round, leastShare] of ROUNDS.entries()) {
    const earlierShare = ROUNDS[round - 1] ?? Infinity;
    for (const photo of order) {
      yield* eachSeenTile(views[photo], ({ tile, grade, faces }) => {
        const share = grade / bestGrades[tile];
        if (share >= leastShare && share < earlierShare) takeFreeFaces(photoOfFace, faces, photo);
      });
    }
  }
  return photoOfFace;
}

/** For each face, the index of a photo that sees the whole of it, or `NO_PHOTO`. */
export function* choosePhotos(mesh, photos) {
  const tiles = yield* stage(0, 0.15, tilesOf(mesh));
  const depthMap = createDepthMap(mesh);
  const viewing = mapJobs(photos, (photo) => viewOfPhoto(photo, tiles, depthMap));
  const views = yield* stage(0.15, 0.95, viewing);
  return yield* stage(0.95, 0.95, shareOutFaces(views, tiles, faceCountOf(mesh)));
}
