import { range } from "d3-array";
import { faceCountOf } from "../../src/geometry/mesh.js";
import { compose, invertRigid, positionOf, translation } from "../../src/geometry/transform.js";
import { distance, dot, normalize, pointAt } from "../../src/geometry/vector3.js";
import { areaVectorOf } from "../scenes/shapes.js";
import { partOfMesh } from "./blocks.js";
import { depthPicture, isInView, LIDAR_RANGE_M, verticesInView } from "./depthPicture.js";
import { PHOTO_LENS, resizeLens } from "./optics.js";

const SIGHT_LENS = resizeLens(PHOTO_LENS, 128);
// The mesh is noisy, so a face in plain sight may lie this far behind the exact surface: along the ray, and square to it.
const DEPTH_SLACK_M = 0.03;
const COVER_SLACK_M = 0.015;

/** Whether the face is turned to the eye, and one of the pixels shows it or something beyond its plane. */
function isUncovered(corners, pixels, depths) {
  const { width, height, focal } = SIGHT_LENS;
  const normal = normalize(areaVectorOf(corners));
  const planeM = dot(normal, corners[0]);
  const rayOf = (pixel) => [
    ((pixel % width) - width / 2) / focal,
    (height / 2 - Math.floor(pixel / width)) / focal,
    -1,
  ];
  return planeM < 0 && pixels.some((pixel) => depths[pixel] * dot(normal, rayOf(pixel)) - planeM <= COVER_SLACK_M);
}

function isInSight(depths, vertices, faces, face) {
  const { width, height, focal } = SIGHT_LENS;
  const a = faces[3 * face];
  const b = faces[3 * face + 1];
  const c = faces[3 * face + 2];
  const centreOn = (axis) => (vertices[3 * a + axis] + vertices[3 * b + axis] + vertices[3 * c + axis]) / 3;
  const depth = -centreOn(2);
  if (depth <= 0 || depth > LIDAR_RANGE_M) return false;
  const column = Math.floor(width / 2 + (focal * centreOn(0)) / depth);
  const row = Math.floor(height / 2 - (focal * centreOn(1)) / depth);
  if (column < 0 || column >= width - 1 || row < 0 || row >= height - 1) return false;

  // A slanting surface lies between the depths of the four pixels around the face.
  const first = row * width + column;
  const around = [first, first + 1, first + width, first + width + 1];
  const reaching = around.filter((pixel) => depth <= depths[pixel] + DEPTH_SLACK_M);
  if (reaching.length === 0) return false;
  const corners = [a, b, c].map((vertex) => pointAt(vertices, vertex));
  return isUncovered(corners, reaching, depths);
}

/** The part of a world's mesh that one session has seen. A `frame` takes the scene into the session's coordinates. */
export function createLiveMesh(world) {
  const entries = world.meshBlocks().map((block, index) => ({
    id: `block-${index}`,
    block,
    revision: 0,
    transform: null,
    seen: [],
    unseen: range(faceCountOf(block)),
  }));
  const seenEntries = () => entries.filter((entry) => entry.revision > 0);

  function revise(entry, frame) {
    entry.revision += 1;
    entry.transform = compose(frame, translation(entry.block.centre));
  }

  function revealFaces(entry, view, depths) {
    const vertices = verticesInView(entry.block, view);
    const stillUnseen = [];
    for (const face of entry.unseen) {
      if (isInSight(depths, vertices, entry.block.faces, face)) entry.seen.push(face);
      else stillUnseen.push(face);
    }
    entry.unseen = stillUnseen;
  }

  return {
    reveal(chip, frame) {
      const view = invertRigid(chip);
      const depths = depthPicture(world.exactBlocks, chip, SIGHT_LENS);
      const isNear = ({ centre, radiusM }) => distance(centre, positionOf(chip)) - radiusM < LIDAR_RANGE_M;
      for (const entry of entries) {
        const unseenCount = entry.unseen.length;
        if (unseenCount === 0 || !isNear(entry.block) || !isInView(entry.block, view, SIGHT_LENS)) continue;
        revealFaces(entry, view, depths);
        if (entry.unseen.length < unseenCount) revise(entry, frame);
      }
    },

    moveTo: (frame) => seenEntries().forEach((entry) => revise(entry, frame)),

    list: () => seenEntries().map(({ id, revision, transform }) => ({ id, revision, transform })),

    /** A block's seen faces as a mesh about its own centre, with its revision and transform. */
    read(id) {
      const entry = seenEntries().find((candidate) => candidate.id === id);
      if (!entry) return null;
      const { positions, faces, classes } = partOfMesh(entry.block, entry.seen);
      const local = positions.map((value, at) => value - entry.block.centre[at % 3]);
      return { revision: entry.revision, transform: entry.transform, positions: local, faces, classes };
    },
  };
}
