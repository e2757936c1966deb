// The planes of a room's ceilings, and the spots in plan where each was seen.
import { greatest } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { fitPlaneToSamples } from "../../../geometry/fits/planeFit.js";
import { cellAt, frameAround } from "../../../geometry/heightGrid/heightGrid.js";
import { heightAbovePlane, levelOfPlaneAt } from "../../../geometry/plane.js";
import { boundsOf2, ringContains } from "../../../geometry/polygon.js";
import { dot2, length2, scale2, toPlan } from "../../../geometry/vector2.js";
import { dot } from "../../../geometry/vector3.js";
import { inChunks, mapJobs } from "../../../utils/jobs.js";
import { thinOut } from "../../../utils/lists.js";
import { isLevelPlane, LEAST_SLOPE_DEG, levelCeilingPlane } from "../ceilings.js";
import { isOnStorey } from "./planView.js";

const STEEPEST_NORMAL_Y = -Math.cos(toRadians(70));
const NEARLY_SQUARE_COSINE = Math.cos(toRadians(1.5));
const ROUGHLY_LEVEL_NORMAL_Y = -Math.cos(toRadians(14));
const LEVEL_SINE = Math.sin(toRadians(LEAST_SLOPE_DEG));
// Its rounded edges tilt a narrow soffit by more than 3°, but lift one side by less than this.
const LEAST_RISE_M = 0.06;
const LOWEST_LEVEL_CEILING_M = 1.75;
const LOWEST_SLOPE_MIDDLE_M = 1.1;
// Anything narrower is the rounded edge of a step, or a cornice.
const NARROWEST_SLOPE_M = 0.4;
const LEAST_AREA_M2 = 0.2;

const SAME_PLANE = { offM: 0.05, tiltCosine: Math.cos(toRadians(4)) };
// A small patch that strays a little further from the main ceiling is a light fitting, or a lump in the mesh.
const LUMP = { offM: 0.1, tiltCosine: Math.cos(toRadians(12)) };
const LARGEST_LUMP_M2 = 1.5;

const SAME_PLACE_M = 0.2;
const SPOTS_PER_CHUNK = 1500;
const SPOTS_PER_M2 = 100;
const MOST_SPOTS = 2500;

// An evenly filled strip is √12 times as wide as its root mean square.
const widthOf = (fit) => Math.sqrt(12) * fit.widthRmsM;

/** Level if it nearly is. A slope is made to fall straight towards a wall if it nearly does. */
function tidyPlane(fit, directions) {
  const fall = toPlan(fit.normal);
  const tiltSine = length2(fall);
  if (tiltSine < LEVEL_SINE || tiltSine * widthOf(fit) < LEAST_RISE_M) {
    return { ...levelCeilingPlane(0), centre: fit.centre };
  }
  const nearest = greatest(directions, (direction) => dot2(direction, fall));
  const [x, z] = dot2(nearest, fall) > NEARLY_SQUARE_COSINE * tiltSine ? scale2(nearest, tiltSine) : fall;
  return { normal: [x, fit.normal[1], z], centre: fit.centre };
}

/** The part of a plane that lies over the room, if that could be a ceiling. */
function* patchOver({ surface, floorY }, outline, directions, { members, areaM2 }) {
  const { positions } = surface;
  const chosen = thinOut(members, Math.min(MOST_SPOTS, Math.ceil(SPOTS_PER_M2 * areaM2)));
  const samples = chosen.filter((sample) => ringContains(outline, positions[3 * sample], positions[3 * sample + 2]));
  const spotM2 = areaM2 / chosen.length;
  yield;
  if (samples.length * spotM2 < LEAST_AREA_M2) return null;

  const fit = yield* fitPlaneToSamples(surface, samples);
  const plane = tidyPlane(fit, directions);
  const heightM = plane.centre[1] - floorY;
  const isCeiling = isLevelPlane(plane)
    ? heightM > LOWEST_LEVEL_CEILING_M && fit.normal[1] < ROUGHLY_LEVEL_NORMAL_Y
    : heightM > LOWEST_SLOPE_MIDDLE_M && widthOf(fit) > NARROWEST_SLOPE_M;
  return isCeiling ? { plane, samples, spotM2, areaM2: samples.length * spotM2 } : null;
}

function liesIn(plane, { normal, centre }, { offM, tiltCosine }) {
  return dot(plane.normal, normal) > tiltCosine && Math.abs(heightAbovePlane(centre, plane)) < offM;
}

/** The index of a patch's plane among the known ones, to which it is added if it is new. */
function enrolPlane(planes, patch) {
  const same = planes.findIndex((known) => liesIn(known, patch.plane, SAME_PLANE));
  if (same >= 0) return same;
  const isLump = planes.length > 0 && patch.areaM2 < LARGEST_LUMP_M2 && liesIn(planes[0], patch.plane, LUMP);
  return isLump ? 0 : planes.push(patch.plane) - 1;
}

/** A mesh may keep the ceiling above a soffit. Of two planes over one place, the room has the lower. */
function* withoutHidden(spots, planes, outline) {
  const frame = frameAround(boundsOf2(outline), { finestCellM: SAME_PLACE_M, mostCells: Infinity });
  const cellOf = (spot) => cellAt(frame, spot.x, spot.z);
  const planesOver = new Map();
  yield* inChunks(spots.length, SPOTS_PER_CHUNK, (start, end) => {
    for (const spot of spots.slice(start, end)) {
      const cell = cellOf(spot);
      const known = planesOver.get(cell) ?? [];
      if (!known.includes(spot.plane)) planesOver.set(cell, [...known, spot.plane]);
    }
  });

  const levelOf = (plane, { x, z }) => levelOfPlaneAt(planes[plane], [x, z]);
  const isLowest = (spot) =>
    planesOver
      .get(cellOf(spot))
      .every((other) => other === spot.plane || levelOf(other, spot) > levelOf(spot.plane, spot));
  const shown = [];
  yield* inChunks(spots.length, SPOTS_PER_CHUNK, (start, end) =>
    shown.push(...spots.slice(start, end).filter(isLowest)),
  );
  return shown;
}

/** Gives `{ planes, spots }`. A spot is `{ x, y, z, areaM2, plane }`, with the index of its plane. */
export function* findCeilingPlanes(plan, outline, directions, allPlanes) {
  const overhead = allPlanes.filter(({ normal, centre }) => normal[1] < STEEPEST_NORMAL_Y && isOnStorey(plan, centre));
  const patches = yield* mapJobs(overhead, (plane) => patchOver(plan, outline, directions, plane));

  const { positions } = plan.surface;
  const planes = [];
  const spots = [];
  for (const patch of patches.filter(Boolean).sort((a, b) => b.areaM2 - a.areaM2)) {
    const plane = enrolPlane(planes, patch);
    for (const sample of patch.samples) {
      const at = 3 * sample;
      spots.push({ x: positions[at], y: positions[at + 1], z: positions[at + 2], areaM2: patch.spotM2, plane });
    }
    yield;
  }
  return { planes, spots: planes.length > 1 ? yield* withoutHidden(spots, planes, outline) : spots };
}
