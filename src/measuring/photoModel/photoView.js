// What one photo sees of a mesh, and how well.
import { forwardOf, positionOf } from "../../geometry/transform.js";
import { length } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { drawFaces, SIGHT, sightOfFace, startDrawing } from "./depthMap.js";
import { projectionOf } from "./photo.js";
import { eachTile } from "./tiles.js";

const FARTHEST_M = 15;
// Seen more askew than 81°, a few pixels would be smeared over a long strip.
const LEAST_FACING_COSINE = 0.15;
// Poses and meshes are a centimetre or two off, so the rim of a thing in front may spill onto a partly hidden tile.
const PARTLY_HIDDEN_SHARE = 0.3;
const TILES_PER_CHUNK = 8000;

/** The planes round what a photo can show, each `[x, y, z, offset]` with its normal pointing inwards. */
function boundsOfView(projection) {
  const [across, down, depth] = [0, 1, 2].map((row) => [0, 4, 8, 12].map((column) => projection[column + row]));
  const minus = (a, b) => a.map((value, index) => value - b[index]);
  const sides = [across, minus(depth, across), down, minus(depth, down), minus([0, 0, 0, FARTHEST_M], depth)];
  return sides.map((side) => side.map((value) => value / length(side)));
}

function* tilesInView({ count, centres, radiiM }, projection) {
  const sides = boundsOfView(projection);
  const inView = [];
  yield* inChunks(count, TILES_PER_CHUNK, (start, end) => {
    for (let tile = start; tile < end; tile++) {
      const x = centres[3 * tile];
      const y = centres[3 * tile + 1];
      const z = centres[3 * tile + 2];
      let isInside = true;
      for (let index = 0; isInside && index < sides.length; index++) {
        const side = sides[index];
        isInside = side[0] * x + side[1] * y + side[2] * z + side[3] >= -radiiM[tile];
      }
      if (isInside) inView.push(tile);
    }
  });
  return inView;
}

/** Higher for a tile that is near, faces the camera and lies in the middle of the picture. 0 if it is of no use. */
function gradeOf({ centres, normals }, tile, eye, forward) {
  const at = 3 * tile;
  const dx = centres[at] - eye[0];
  const dy = centres[at + 1] - eye[1];
  const dz = centres[at + 2] - eye[2];
  const distanceM = Math.sqrt(dx * dx + dy * dy + dz * dz);
  const facing = -(dx * normals[at] + dy * normals[at + 1] + dz * normals[at + 2]) / distanceM;
  const centred = (dx * forward[0] + dy * forward[1] + dz * forward[2]) / distanceM;
  return facing >= LEAST_FACING_COSINE && centred > 0 ? (facing * centred) / distanceM : 0;
}

/** The tiles that a photo sees some of, each `{ tile, grade, faces }` with the faces that it sees whole. */
export function* viewOfPhoto(photo, tiles, depthMap) {
  const projection = projectionOf(photo);
  const { members } = tiles.faces;
  const inView = yield* tilesInView(tiles, projection);
  startDrawing(depthMap, projection);
  yield* eachTile(tiles, inView, (tile, start, end) => drawFaces(depthMap, members, start, end));

  const [eye, forward] = [positionOf(photo.camera), forwardOf(photo.camera)];
  const seenTiles = [];
  yield* eachTile(tiles, inView, (tile, start, end) => {
    const grade = gradeOf(tiles, tile, eye, forward);
    if (grade === 0) return;
    const faces = [];
    let isPartlyHidden = false;
    for (let index = start; index < end; index++) {
      const sight = sightOfFace(depthMap, members[index]);
      if (sight === SIGHT.seen) faces.push(members[index]);
      else if (sight === SIGHT.hidden) isPartlyHidden = true;
    }
    if (faces.length > 0) seenTiles.push({ tile, faces, grade: isPartlyHidden ? PARTLY_HIDDEN_SHARE * grade : grade });
  });
  return seenTiles;
}
