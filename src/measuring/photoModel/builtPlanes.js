// Tells what is built from what is furniture, by shape and place alone: the sensor's labels are often wrong or missing.
import { extent, median, min } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { fitPlaneToSamples } from "../../geometry/fits/planeFit.js";
import { axesOfPlane, heightAbovePlane } from "../../geometry/plane.js";
import { joinSamples } from "../../geometry/samples/samples.js";
import { add, distance, dot, moveAlong, normalize, pointAt, scale, UP } from "../../geometry/vector3.js";
import { mapInSteps, mapJobs, stage } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";

// Any looser, and one slanting plane takes in both a wall and the door that is set back in it.
const STRICTLY_FLAT = { angleDeg: 10 };
const POINTS_PER_PATCH = 200;
const POINTS_TO_TRY = 6;
const LEVEL_WITHIN_DEG = 3;
const UPRIGHT_WITHIN_DEG = 6;
const LINES_UP_WITHIN_DEG = 6;

const FLOOR = { belowPhoneM: [0.7, 2.2], usualBelowPhoneM: 1.4, leastAreaM2: 1, withinM: 0.06 };
// Larger than a double bed.
const LEAST_TERRACE_M2 = 5;
// Higher than a table, and deeper than the back of a sofa.
const COUNTERTOP = { heightsM: [0.83, 1.15], leastAreaM2: 0.3, leastWidthRmsM: 0.11 };
const LOWEST_CEILING_M = 1.8;
const WALL = { leastTopM: 1.5, meetsCeilingWithinM: 0.25, risesBehindByM: 0.15, hiddenStretchM: 0.6 };
const FURNITURE = { mostAreaM2: 6, mostHeightM: 2.3 };
const SAME_PLANE = { withinDeg: 20, withinM: 0.035, gapM: 0.4 };
// A patch under about 30 cm wide may be only a strip of a rounded edge.
const STRIP_WIDTH_RMS_M = 0.09;

const isBetween = (value, [least, most]) => value >= least && value <= most;
const isStrip = (patch) => patch.widthRmsM < STRIP_WIDTH_RMS_M;
const isLevel = (patch) => patch.tiltDeg <= LEVEL_WITHIN_DEG;
const isUpright = (patch) => Math.abs(patch.tiltDeg - 90) <= UPRIGHT_WITHIN_DEG;

function describePatch(plane, surface) {
  const points = thinOut(plane.members, POINTS_PER_PATCH).map((sample) => pointAt(surface.positions, sample));
  const [bottomY, topY] = extent(points, (point) => point[1]);
  return { ...plane, points, bottomY, topY, tiltDeg: angleBetweenDeg(plane.normal, UP) };
}

/** Whether any of a few of the `points` lies within about `gapM` of a patch. */
function comeNear(points, patch, gapM) {
  const spacingM = Math.sqrt(patch.areaM2 / patch.points.length);
  return thinOut(points, POINTS_TO_TRY).some((point) =>
    patch.points.some((other) => distance(point, other) <= gapM + spacingM),
  );
}

function floorLevelOf(patches, standpoint) {
  const floors = patches.filter(
    (patch) =>
      isLevel(patch) &&
      patch.areaM2 >= FLOOR.leastAreaM2 &&
      isBetween(standpoint[1] - patch.centre[1], FLOOR.belowPhoneM),
  );
  return min(floors, (patch) => patch.centre[1]) ?? standpoint[1] - FLOOR.usualBelowPhoneM;
}

function isFloor(patch, floorY) {
  return Math.abs(patch.centre[1] - floorY) <= FLOOR.withinM || patch.areaM2 >= LEAST_TERRACE_M2;
}

function isCountertop({ centre, areaM2, widthRmsM }, floorY) {
  const { heightsM, leastAreaM2, leastWidthRmsM } = COUNTERTOP;
  return isBetween(centre[1] - floorY, heightsM) && areaM2 >= leastAreaM2 && widthRmsM >= leastWidthRmsM;
}

function isCeiling(patch, floorY) {
  return !isStrip(patch) && patch.tiltDeg > 90 + UPRIGHT_WITHIN_DEG && patch.topY - floorY >= LOWEST_CEILING_M;
}

function reaches(patch, ceiling) {
  const isClose = (point) => Math.abs(heightAbovePlane(point, ceiling)) <= WALL.meetsCeilingWithinM;
  return comeNear(patch.points.filter(isClose), ceiling, WALL.meetsCeilingWithinM);
}

function risesBehind(wall, patch) {
  const agreement = dot(wall.normal, patch.normal);
  const inFrontM = heightAbovePlane(patch.centre, wall);
  if (wall.topY < patch.topY + WALL.risesBehindByM || agreement <= 0 || inFrontM <= SAME_PLANE.withinM) return false;
  const [sideways] = axesOfPlane(wall);
  const straightBehind = moveAlong(patch.centre, patch.normal, -inFrontM / agreement);
  const [start, end] = extent(wall.points, (point) => dot(point, sideways));
  return isBetween(dot(straightBehind, sideways), [start - WALL.hiddenStretchM, end + WALL.hiddenStretchM]);
}

/** A wardrobe is tall too, but it stops short of the ceiling, and a wall rises behind it. */
function isWall(patch, { floorY, ceilings, uprights }) {
  const topM = patch.topY - Math.min(floorY, patch.bottomY);
  if (patch.areaM2 > FURNITURE.mostAreaM2 || topM > FURNITURE.mostHeightM) return true;
  if (ceilings.some((ceiling) => reaches(patch, ceiling))) return true;
  return topM >= WALL.leastTopM && !uprights.some((other) => risesBehind(other, patch));
}

/** A strip counts only if it lines up with the building, as the face of a soffit does. */
function isBuilt(patch, setting, planes) {
  const linesUpWith = (plane) => Math.abs(angleBetweenDeg(plane.normal, patch.normal) - 90) >= 90 - LINES_UP_WITHIN_DEG;
  if (isStrip(patch) && !planes.some(([largest]) => linesUpWith(largest))) return false;
  if (isLevel(patch)) return isFloor(patch, setting.floorY) || isCountertop(patch, setting.floorY);
  return isUpright(patch) ? isWall(patch, setting) : setting.ceilings.includes(patch);
}

/** This goes by where the patch lies, since the rounded rim of a small one throws its normal off. */
function liesInPlaneOf(larger, patch) {
  if (angleBetweenDeg(larger.normal, patch.normal) > SAME_PLANE.withinDeg) return false;
  const normal = normalize(add(scale(larger.normal, larger.areaM2 ** 2), scale(patch.normal, patch.areaM2 ** 2)));
  const heightOf = (point) => Math.abs(heightAbovePlane(point, { normal, centre: larger.centre }));
  return heightOf(patch.centre) <= SAME_PLANE.withinM && median(patch.points, heightOf) <= SAME_PLANE.withinM;
}

/** The built patches, in a list for each plane. A patch that carries on from a built one is built too. */
function* groupBuiltPatches(patches, standpoint) {
  const floorY = floorLevelOf(patches, standpoint);
  const ceilings = patches.filter((patch) => isCeiling(patch, floorY));
  const setting = { floorY, ceilings, uprights: patches.filter(isUpright) };
  const planes = [];
  for (const patch of patches) {
    const plane = planes.find(([largest]) => liesInPlaneOf(largest, patch));
    const carriesOn = () => plane?.some((other) => comeNear(patch.points, other, SAME_PLANE.gapM));
    if (isBuilt(patch, setting, planes) || carriesOn()) {
      if (plane) plane.push(patch);
      else planes.push([patch]);
    }
    yield;
  }
  return planes;
}

function* planeOfPatches(surface, patches) {
  const members = joinSamples(...patches.map((patch) => patch.members));
  return { ...(yield* fitPlaneToSamples(surface, members)), members };
}

/** The walls, floors, ceilings, facades and countertops of a surface, each `{ normal, centre, members }`. */
export function* findBuiltPlanes(surface, standpoint) {
  const found = yield* stage(0, 0.9, findPlanes(surface, STRICTLY_FLAT));
  const patches = yield* mapInSteps(found, (plane) => describePatch(plane, surface));
  const groups = yield* groupBuiltPatches(patches, standpoint);
  const fitting = mapJobs(groups, (group) => planeOfPatches(surface, group));
  return yield* stage(0.9, 1, fitting);
}
