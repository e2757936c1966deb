// Once every vertex lies on its plane, the faces that span two planes still cut the corner off. Their vertices are
// moved onto the line or point where the planes meet, until each such face lies in one plane.
import { least, sum } from "d3-array";
import { faceCountOf } from "../../geometry/mesh.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { cross, distance, dot, length, moveAlong, normalize, pointAt } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { NO_PLANE } from "./claimVertices.js";

const LONGEST_MOVE_M = 0.15;
// Planes that meet at under 12° have no corner to speak of, and the place where they meet is uncertain.
const LEAST_SINE = 0.2;
const FACES_PER_CHUNK = 15_000;
const SPANNING_FACES_PER_CHUNK = 100;

function* findSpanningFaces(mesh, planeOf) {
  const { faces } = mesh;
  const spanning = [];
  yield* inChunks(faceCountOf(mesh), FACES_PER_CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      const a = planeOf[faces[3 * face]];
      const b = planeOf[faces[3 * face + 1]];
      const c = planeOf[faces[3 * face + 2]];
      if ((a !== b || b !== c) && a !== NO_PLANE && b !== NO_PLANE && c !== NO_PLANE) spanning.push(face);
    }
  });
  return spanning;
}

/** The nearest point of `target` that can be reached without leaving the planes in `held`. Null if there is none. */
function slideOnto(target, point, held) {
  if (held.length === 3) return null;
  const [first, second] = held.map((plane) => plane.normal);
  const way = cross(first, second ?? cross(target.normal, first));
  const approach = dot(way, target.normal) / length(way);
  if (!(Math.abs(approach) >= LEAST_SINE)) return null;
  return moveAlong(point, normalize(way), -heightAbovePlane(point, target) / approach);
}

/** The moves that bring all of a face's corners onto a plane, or null if one of them cannot get there. */
function movesOnto(plane, corners) {
  const moves = corners
    .filter(({ held }) => !held.includes(plane))
    .map((corner) => ({ corner, plane, to: slideOnto(plane, corner.point, corner.held) }));
  return moves.every(({ corner, to }) => to && distance(corner.point, to) <= LONGEST_MOVE_M) ? moves : null;
}

function shortestMoves(corners) {
  const planes = [...new Set(corners.flatMap((corner) => corner.held))];
  const choices = planes.map((plane) => movesOnto(plane, corners)).filter(Boolean);
  return least(choices, (moves) => sum(moves, ({ corner, to }) => distance(corner.point, to))) ?? [];
}

/** Changes the mesh's positions in place. `planeOf` names the plane that each vertex already lies on. */
export function* straightenCorners(mesh, planes, planeOf) {
  const { positions, faces } = mesh;
  const heldBy = new Map();
  const cornerAt = (vertex) => ({
    vertex,
    point: pointAt(positions, vertex),
    held: heldBy.get(vertex) ?? [planes[planeOf[vertex]]],
  });

  const spanning = yield* findSpanningFaces(mesh, planeOf);
  yield* inChunks(spanning.length, SPANNING_FACES_PER_CHUNK, (start, end) => {
    for (const face of spanning.slice(start, end)) {
      for (const { corner, plane, to } of shortestMoves(pointAt(faces, face).map(cornerAt))) {
        positions.set(to, 3 * corner.vertex);
        heldBy.set(corner.vertex, [...corner.held, plane]);
      }
    }
  });
}
