// A wall is `{ out, right, faceM }`: level axes for someone who faces it, and where its face lies along `out`.
// It holds the samples `near` it, and those of its `face`.
import { angleBetweenDeg, toRadians } from "../../geometry/angles.js";
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { cross, dot, normalize, UP } from "../../geometry/vector3.js";

/** How far behind its face the samples near a wall reach. */
export const NEAR_DEPTH_M = 0.18;

const PLANE_OPTIONS = { cellM: 0.08, toleranceM: 0.015, leastAreaM2: 0.1 };
const UPRIGHT_SINE = Math.sin(toRadians(10));
const NEAREST_WALL_M = 0.15;
const FARTHEST_WALL_M = 3.5;
const MOST_WALLS = 24;
const FACE_REACH_M = 0.02;
// An architrave stands this proud of the wall.
const TRIM_M = 0.035;
// The sensor rounds a narrow face so much that its plane is askew. It takes its direction from a broad one beside it.
const BROAD_RMS_M = 0.07;
const MOST_SKEW_DEG = 20;

const isInRange = (distanceM) => distanceM >= NEAREST_WALL_M && distanceM <= FARTHEST_WALL_M;

function straighten(plane, broadPlanes) {
  if (broadPlanes.includes(plane)) return plane;
  const guide = broadPlanes.find((broad) => angleBetweenDeg(broad.normal, plane.normal) <= MOST_SKEW_DEG);
  return { ...plane, normal: (guide ?? plane).normal };
}

/** The upright planes that have the standpoint in front of them. */
export function* planesFacing(surface, standpoint) {
  const planes = yield* findPlanes(surface, PLANE_OPTIONS);
  const walls = planes
    .filter((plane) => Math.abs(plane.normal[1]) <= UPRIGHT_SINE)
    .filter((plane) => isInRange(heightAbovePlane(standpoint, plane)))
    .slice(0, MOST_WALLS);
  const broadWalls = walls.filter((plane) => plane.widthRmsM >= BROAD_RMS_M);
  return walls.map((plane) => straighten(plane, broadWalls));
}

export function* wallIn(surface, samples, { normal, centre }) {
  const out = normalize([normal[0], 0, normal[2]]);
  const faceM = dot(centre, out);
  const behindBy = (depthM, proudM) => between(out, faceM - depthM, faceM + proudM);
  const near = yield* samplesThatAre(surface, samples, behindBy(NEAR_DEPTH_M, TRIM_M));
  const face = yield* samplesThatAre(surface, near, behindBy(FACE_REACH_M, TRIM_M), facing(out));
  return { out, right: cross(UP, out), faceM, near, face };
}

/** Adds the wall's `lip`: the samples just behind its face, where reveals start. */
export function* withLip(surface, wall, depthM) {
  return {
    ...wall,
    lip: yield* samplesThatAre(surface, wall.near, between(wall.out, wall.faceM - depthM, wall.faceM)),
  };
}
