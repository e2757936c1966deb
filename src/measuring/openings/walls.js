// A wall is `{ out, right, faceM }`: level axes for someone who faces it, and where its face lies along `out`.
// It holds the samples `near` it, those of its `face`, and its `lip`: those just behind the face, where reveals start.
import { toRadians } from "../../geometry/angles.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { findPlanes } from "../../geometry/planeFinder.js";
import { between, facing, samplesThatAre } from "../../geometry/slabs.js";
import { cross, dot, normalize, UP } from "../../geometry/vector3.js";

export const DEEPEST_REVEAL_M = 0.9;

const PLANE_OPTIONS = { cellM: 0.08, toleranceM: 0.015, leastAreaM2: 0.05 };
const UPRIGHT_SINE = Math.sin(toRadians(10));
const NEAREST_WALL_M = 0.15;
const MOST_WALLS = 16;
const FACE_REACH_M = 0.02;
// An architrave stands this proud of the wall.
const TRIM_M = 0.035;
const LIP_M = 0.07;

/** The upright planes that have the standpoint in front of them. */
export function* planesFacing(surface, standpoint) {
  const planes = yield* findPlanes(surface, PLANE_OPTIONS);
  return planes
    .filter((plane) => Math.abs(plane.normal[1]) <= UPRIGHT_SINE)
    .filter((plane) => heightAbovePlane(standpoint, plane) >= NEAREST_WALL_M)
    .slice(0, MOST_WALLS);
}

export function* wallIn(surface, samples, { normal, centre }) {
  const out = normalize([normal[0], 0, normal[2]]);
  const faceM = dot(centre, out);
  const behindBy = (depthM, proudM) => between(out, faceM - depthM, faceM + proudM);
  const near = yield* samplesThatAre(surface, samples, behindBy(DEEPEST_REVEAL_M, TRIM_M));
  const skin = yield* samplesThatAre(surface, near, behindBy(LIP_M, TRIM_M));
  const face = yield* samplesThatAre(surface, skin, behindBy(FACE_REACH_M, TRIM_M), facing(out));
  const lip = yield* samplesThatAre(surface, skin, behindBy(LIP_M, 0));
  return { out, right: cross(UP, out), faceM, near, face, lip };
}
