// The size of a tapped pipe is not known beforehand. So a cylinder is fitted to patches of several sizes around the
// tap, and the round one that explains most of the surface wins.
import { greatest } from "d3-array";
import { elevationDegOf } from "../../geometry/angles.js";
import { guessCylinder, placesOn, refineCylinder } from "../../geometry/fits/cylinderFit.js";
import { isMesh } from "../../geometry/mesh.js";
import { samplesNear, samplesWhere } from "../../geometry/samples/samples.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { dot, moveAlong, pointAt, subtract } from "../../geometry/vector3.js";
import { inChunks, mapJobs, stage } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";
import { Refusal } from "../../utils/refusal.js";
import { isRound, seenArcDegOf } from "./roundness.js";

const PATCH_RADII_M = [0.03, 0.05, 0.08, 0.13, 0.2, 0.35, 0.6];
const SEARCH_RADIUS_M = 2;
const RADIUS_LIMITS_M = { least: 0.015, most: 1.5 };

const LEAST_POINTS = 12;
const POINTS_FOR_TRIAL = 250;
const POINTS_FOR_RESULT = 1500;
const REGROWTHS = 3;

// A sample belongs to the pipe if it lies within this share of the radius of its surface, and faces away from the axis.
const SKIN = { share: 0.3, leastCosine: 0.7 };

// A rounded corner runs on into its flat sides, which swell a thicker skin. A pipe has nothing there.
const THICK_SKIN = { share: 1, leastCosine: 0.5 };
const MOST_SWELLING = 1.3;

// A pipe may bend or narrow. The fit starts beside the tap, and reaches farther for as long as it stays about as good.
const FIRST_REACH_M = 0.25;
const LONGER_REACHES_M = [0.5, 1, 2];
const MOST_SPREAD_GROWTH = 1.3;

// A cylinder whose surface lies farther than this from the tap is some other pipe.
const TAP_REACH_M = 0.04;

const RUN_STEP_M = 0.01;

// Wide enough to pass a bracket or a socket.
const LONGEST_GAP_M = 0.15;

const isPlausible = ({ radiusM }) => radiusM >= RADIUS_LIMITS_M.least && radiusM <= RADIUS_LIMITS_M.most;

// A mesh's faces are chords inside the pipe, and only their corners lie on it.
function pointsOf({ scan, surface }, samples, count) {
  return thinOut(samples, count).map((sample, index) => ({
    position: pointAt(scan.positions, isMesh(scan) ? scan.faces[3 * sample + (index % 3)] : sample),
    normal: pointAt(surface.normals, sample),
  }));
}

function samplesOnSkin(surface, { centre, axis, radiusM }, { share, leastCosine }, reachM, among) {
  const { positions, normals } = surface;
  const [axisX, axisY, axisZ] = axis;
  function isOnSkin(sample) {
    const at = 3 * sample;
    const x = positions[at] - centre[0];
    const y = positions[at + 1] - centre[1];
    const z = positions[at + 2] - centre[2];
    const alongM = x * axisX + y * axisY + z * axisZ;
    if (alongM > reachM || alongM < -reachM) return false;
    const fromAxisM = Math.sqrt(x * x + y * y + z * z - alongM * alongM);
    if (Math.abs(fromAxisM - radiusM) > share * radiusM) return false;
    const outward =
      normals[at] * (x - alongM * axisX) +
      normals[at + 1] * (y - alongM * axisY) +
      normals[at + 2] * (z - alongM * axisZ);
    return outward > leastCosine * fromAxisM;
  }
  return samplesWhere(surface, isOnSkin, among);
}

/** Fits the cylinder again to all of its own skin beside the tap. Null if it has none, or stops being a pipe. */
function* regrow(search, cylinder, reachM, pointCount) {
  const { centre, axis } = cylinder;
  const besideTap = { ...cylinder, centre: moveAlong(centre, axis, dot(subtract(search.tap, centre), axis)) };
  const skin = yield* samplesOnSkin(search.surface, besideTap, SKIN, reachM, search.nearby);
  if (skin.length < LEAST_POINTS) return null;
  const points = pointsOf(search, skin, pointCount);
  yield;
  const refined = yield* refineCylinder(besideTap, points);
  return isPlausible(refined) ? { ...refined, points, sampleCount: skin.length } : null;
}

function* tryPatch(search, patchRadiusM) {
  const patch = yield* samplesNear(search.surface, search.tap, patchRadiusM, search.nearby);
  if (patch.length < LEAST_POINTS) return null;
  let cylinder = guessCylinder(pointsOf(search, patch, POINTS_FOR_TRIAL));
  if (!isPlausible(cylinder)) return null;
  for (let round = 0; cylinder && round < REGROWTHS; round++) {
    cylinder = yield* regrow(search, cylinder, FIRST_REACH_M, POINTS_FOR_TRIAL);
  }
  const isAtTap = cylinder && Math.abs(placesOn(cylinder)(search.tap).outM) <= TAP_REACH_M;
  if (!isAtTap || !isRound(cylinder)) return null;
  const thickSkin = yield* samplesOnSkin(search.surface, cylinder, THICK_SKIN, FIRST_REACH_M, search.nearby);
  return thickSkin.length <= MOST_SWELLING * cylinder.sampleCount ? cylinder : null;
}

/** How far the skin runs unbroken each way along the axis from the cylinder's centre: `[fromM, toM]`. */
function* straightRunOf(surface, cylinder) {
  const skin = yield* samplesOnSkin(surface, cylinder, SKIN, Infinity);
  const steps = new Set();
  yield* inChunks(skin.length, POINTS_FOR_RESULT, (start, end) => {
    for (const sample of skin.subarray(start, end)) {
      const alongM = dot(subtract(pointAt(surface.positions, sample), cylinder.centre), cylinder.axis);
      steps.add(Math.round(alongM / RUN_STEP_M));
    }
  });
  return [-1, 1].map((way) => {
    let last = 0;
    for (let step = 0; (step - last) * RUN_STEP_M <= LONGEST_GAP_M; step++) if (steps.has(way * step)) last = step;
    return way * last * RUN_STEP_M;
  });
}

function* bestCylinder(search) {
  const trials = yield* mapJobs(PATCH_RADII_M, (patchRadiusM) => tryPatch(search, patchRadiusM));
  let best = greatest(trials.filter(Boolean), (trial) => trial.sampleCount);
  if (!best) throw new Refusal("terrain.notRound");
  for (const reachM of LONGER_REACHES_M) {
    const longer = yield* regrow(search, best, reachM, POINTS_FOR_RESULT);
    if (!longer || longer.spreadM > MOST_SPREAD_GROWTH * best.spreadM) break;
    best = longer;
  }
  return best;
}

/**
 * The pipe or column at the point `tap`: `{ diameterM, circumferenceM, start, end, lengthM, slopeDeg, arcDeg, rmsM }`.
 * `start` and `end` lie on the axis, at the ends of the straight run that was scanned. `slopeDeg` is 0 for a level pipe
 * and 90 for a column. `arcDeg` is how much of the way round was seen. What is not round is refused.
 */
export function* measurePipe(scan, tap) {
  const surface = yield* stage(0, 0.4, surfaceOf(scan));
  const nearby = yield* stage(0.4, 0.5, samplesNear(surface, tap, SEARCH_RADIUS_M));
  const cylinder = yield* stage(0.5, 0.8, bestCylinder({ scan, surface, tap, nearby }));
  const { centre, axis, radiusM, spreadM } = cylinder;
  const [fromM, toM] = yield* stage(0.8, 1, straightRunOf(surface, cylinder));
  return {
    diameterM: 2 * radiusM,
    circumferenceM: 2 * Math.PI * radiusM,
    start: moveAlong(centre, axis, fromM),
    end: moveAlong(centre, axis, toM),
    lengthM: toM - fromM,
    slopeDeg: Math.abs(elevationDegOf(axis)),
    arcDeg: seenArcDegOf({ ...cylinder, points: thinOut(cylinder.points, POINTS_FOR_TRIAL) }),
    rmsM: spreadM,
  };
}
