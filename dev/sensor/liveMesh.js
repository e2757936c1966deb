import { range } from "d3-array";
import { faceCountOf } from "../../src/geometry/mesh.js";
import { compose, invertRigid, positionOf, translation } from "../../src/geometry/transform.js";
import { distance } from "../../src/geometry/vector3.js";
import { partOfMesh } from "./blocks.js";
import { depthPicture, isInView, LIDAR_RANGE_M, verticesInView } from "./depthPicture.js";
import { PHOTO_LENS, resizeLens } from "./optics.js";

const SIGHT_LENS = resizeLens(PHOTO_LENS, 128);
// The mesh is noisy, so a face that is in plain sight may lie this far behind the exact surface.
const SIGHT_SLACK_M = 0.03;

function facesTheEye(v, a, b, c) {
  const volume =
    v[a] * (v[b + 1] * v[c + 2] - v[b + 2] * v[c + 1]) +
    v[a + 1] * (v[b + 2] * v[c] - v[b] * v[c + 2]) +
    v[a + 2] * (v[b] * v[c + 1] - v[b + 1] * v[c]);
  return volume < 0;
}

function isInSight(depths, vertices, faces, face) {
  const { width, height, focal } = SIGHT_LENS;
  const a = 3 * faces[3 * face];
  const b = 3 * faces[3 * face + 1];
  const c = 3 * faces[3 * face + 2];
  const depth = -(vertices[a + 2] + vertices[b + 2] + vertices[c + 2]) / 3;
  if (depth <= 0 || depth > LIDAR_RANGE_M) return false;
  const column = Math.floor(width / 2 + (focal * (vertices[a] + vertices[b] + vertices[c])) / (3 * depth));
  const row = Math.floor(height / 2 - (focal * (vertices[a + 1] + vertices[b + 1] + vertices[c + 1])) / (3 * depth));
  if (column < 0 || column >= width - 1 || row < 0 || row >= height - 1) return false;
  // A slanting surface lies between the depths of the four pixels around the face.
  const pixel = row * width + column;
  const farthest = Math.max(depths[pixel], depths[pixel + 1], depths[pixel + width], depths[pixel + width + 1]);
  return depth <= farthest + SIGHT_SLACK_M && facesTheEye(vertices, a, b, c);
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
