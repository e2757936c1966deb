import { bisectLeft, mean, sum } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { isNearBox } from "../../geometry/box.js";
import { faceCountOf, isMesh, joinMeshes, vertexCountOf } from "../../geometry/mesh.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { floodFrom } from "../../geometry/samples/flood.js";
import {
  boundsOfSamples,
  indicesWhere,
  partOfSurface,
  samplesNear,
  samplesWhere,
} from "../../geometry/samples/samples.js";
import { keepFaces } from "../../geometry/scans/keepFaces.js";
import { pointAt } from "../../geometry/vector3.js";
import { inChunks, mapJobs, stage } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";
import { findBackdrops, touchedBackdrops } from "./backdrops.js";
import { patchBackdrop } from "./holePatch.js";
import { ON_PLANE_M, planesNearTap } from "./planesNearTap.js";

const OBJECT_REACH_M = 3;
const SCENE_REACH_M = 3.3;

// Neighbouring faces' centres lie up to about twice the root of a face's area apart.
const GAP_PER_FACE_SIZE = 2;
const LEAST_GAP_M = 0.03;

// A plane that sticks out of the object's box by less than this is a part of it, as a shelf or a seat is.
const STICKING_OUT_M = 0.1;

// Behind the face of an object lies the rest of it, or a wall or floor. Behind those lies next to nothing.
const LARGE_FACE_M2 = 1;
const LEAST_SHARE_BEHIND = 0.15;
const PARALLEL_WITHIN_DEG = 20;

const PROBE_COUNT = 1000;
const FACES_PER_CHUNK = 15_000;

/** What hangs together with the tap once the backdrops are taken away, and the backdrops that proved real. */
function* floodObject({ surface, marks }, candidates, tap) {
  const faceAreaM2 = mean(thinOut(surface.weights, PROBE_COUNT));
  const gapM = Math.max(LEAST_GAP_M, GAP_PER_FACE_SIZE * Math.sqrt(faceAreaM2));
  const bits = sum(candidates, (backdrop) => backdrop.bit);
  const loose = yield* samplesWhere(surface, (sample) => (marks[sample] & bits) === 0);
  const members = yield* floodFrom(surface, loose, tap, gapM);

  const withinReach = yield* samplesNear(surface, tap, OBJECT_REACH_M, members);
  const isTooLarge = withinReach.length < members.length;
  const box = yield* boundsOfSamples(surface, members);
  const isInBox = (corner) => isNearBox(box, ...corner, STICKING_OUT_M);
  const backdrops = candidates.filter((backdrop) => !isInBox(backdrop.box.min) || !isInBox(backdrop.box.max));
  if (isTooLarge || backdrops.length === candidates.length) return { members, backdrops, isTooLarge };
  return yield* floodObject({ surface, marks }, backdrops, tap);
}

function isBareSurface(tapped, probes, backdrops) {
  if (!tapped || tapped.areaM2 < LARGE_FACE_M2) return false;
  const standsOut = backdrops.some(
    ({ normal, areaM2 }) => areaM2 >= LARGE_FACE_M2 && angleBetweenDeg(normal, tapped.normal) < PARALLEL_WITHIN_DEG,
  );
  return !standsOut && mean(probes, (probe) => heightAbovePlane(probe, tapped) < -ON_PLANE_M) < LEAST_SHARE_BEHIND;
}

/** Marks the faces of the scene's samples in `removed`, and their corners. */
function* markRemoved({ mesh, samples }, removed) {
  const isRemoved = new Uint8Array(faceCountOf(mesh));
  const highlight = new Float32Array(vertexCountOf(mesh)).fill(NaN);
  for (const members of removed) {
    yield* inChunks(members.length, FACES_PER_CHUNK, (start, end) => {
      for (let index = start; index < end; index++) {
        const face = samples[members[index]];
        isRemoved[face] = 1;
        for (let corner = 0; corner < 3; corner++) highlight[mesh.faces[3 * face + corner]] = 1;
      }
    });
  }
  return { isRemoved, highlight };
}

/**
 * The object at the point `tap` of a mesh: `{ isRemoved, highlight, patch }`. `isRemoved` has a 1 for each face that
 * will go, and `highlight` a 1 for each of their vertices and NaN for the rest. `patch` is the mesh for the hole.
 */
export function* selectObject(mesh, tap) {
  if (!isMesh(mesh)) throw new Refusal("terrain.removingNeedsMesh");
  const near = yield* stage(0, 0.5, planesNearTap(mesh, tap, SCENE_REACH_M));
  const { backdrops: candidates, marks } = yield* stage(0.5, 0.5, findBackdrops(near, tap));
  const scene = { mesh, surface: near.surface, samples: near.samples, marks };
  const { members, backdrops, isTooLarge } = yield* stage(0.6, 0.6, floodObject(scene, candidates, tap));
  const probes = thinOut(members, PROBE_COUNT).map((sample) => pointAt(scene.surface.positions, sample));
  const isObject = members.length > 0 && backdrops.length > 0 && !isBareSurface(near.tapped, probes, backdrops);
  if (!isObject) throw new Refusal("terrain.noObject");
  if (isTooLarge) throw new Refusal("terrain.objectTooLarge", { reach: amount("length", OBJECT_REACH_M) });

  const object = yield* stage(0.7, 0.7, partOfSurface(scene.surface, members));
  const touched = yield* stage(0.7, 0.7, touchedBackdrops(scene.surface, backdrops, probes));
  const patching = mapJobs(touched, (backdrop) => patchBackdrop(scene, object, backdrop, touched));
  const holes = yield* stage(0.8, 1, patching);
  const removed = yield* markRemoved(scene, [members, ...holes.map((hole) => hole.skirt)]);
  return { ...removed, patch: yield* joinMeshes(holes.map((hole) => hole.patch)) };
}

/**
 * A new mesh without the selected object and with its hole closed. Its last `patchFaceCount` faces are patches, from
 * this removal and earlier ones: keep that count with the mesh, so that the tools can tell them from scanned surface.
 */
export function* withoutObject(mesh, { isRemoved, patch }) {
  const isKept = (face) => !isRemoved[face];
  const keptFaces = yield* stage(0, 0.2, indicesWhere(faceCountOf(mesh), isKept));
  const kept = yield* stage(0.2, 0.8, keepFaces(mesh, keptFaces));
  const patched = yield* stage(0.8, 1, joinMeshes([kept, patch]));
  const scannedFaceCount = bisectLeft(keptFaces, faceCountOf(mesh) - (mesh.patchFaceCount ?? 0));
  return { ...patched, patchFaceCount: faceCountOf(patched) - scannedFaceCount };
}
