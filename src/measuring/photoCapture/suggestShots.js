// A shot is `{ point, direction, targets }`: a capture point on the floor, the way to look from above it, and the spots
// of the scan that it is there to cover.
import { cross as pairsOf, greatest, range, sum } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { cellsAround, pointOfCell, seenCellsOf } from "../../geometry/heightGrid/heightGrid.js";
import { fromAxes } from "../../geometry/transform.js";
import { cross, distance, moveAlong, normalize, scale, UP } from "../../geometry/vector3.js";
import { inChunks, mapJobs, stage } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";
import { isInPicture, MOST_PHOTOS, projectionOf } from "../photoModel/photo.js";
import { isClearBetween } from "./sightLines.js";

const EYE_HEIGHT_M = 1.4;
const ELBOW_ROOM_M = 0.2;
const CANDIDATES = { tried: 400, most: 30, spacingM: 0.6 };
const GOOD_VIEW = { farthestM: 6, leastFacing: 0.25 };
// It takes many photos to cover what is close by, so that counts for less when a point is chosen.
const ROOMY_DISTANCE_M = 2.5;
// An upright phone takes in 53° by 67°. Planning for 48° by 62° leaves room for an unsteady aim.
const UPRIGHT_LENS = { intrinsics: [1, 1, 0.445, 0.6], imageWidth: 0.89, imageHeight: 1.2 };
const POINTS = { most: 6, leastGainShare: 0.02 };
// A few frames are left for the user's own ideas.
const SHOTS = { most: MOST_PHOTOS - 4, leastGainShare: 0.002 };
const OWN_POINT_FAVOUR = 3;
const TARGETS_PER_CHUNK = 300;

const HEADINGS = range(0, 360, 20).map(toRadians);
const TILTS = [0, 25, 50, -25, -50].map(toRadians);
const DIRECTIONS = pairsOf(HEADINGS, TILTS, (heading, tilt) => [
  Math.cos(heading) * Math.cos(tilt),
  Math.sin(tilt),
  Math.sin(heading) * Math.cos(tilt),
]);

const eyeAbove = (point) => moveAlong(point, UP, EYE_HEIGHT_M);

export function hasGoodView({ obstacles }, eye, { point, normal, front }) {
  const dx = eye[0] - point[0];
  const dy = eye[1] - point[1];
  const dz = eye[2] - point[2];
  const distanceM = Math.sqrt(dx * dx + dy * dy + dz * dz);
  const facing = (dx * normal[0] + dy * normal[1] + dz * normal[2]) / distanceM;
  return distanceM <= GOOD_VIEW.farthestM && facing >= GOOD_VIEW.leastFacing && isClearBetween(obstacles, eye, front);
}

/** Points spread over the free floor, with room to stand wherever there is any. */
function* candidatePoints({ floor }) {
  const tried = thinOut(yield* seenCellsOf(floor), CANDIDATES.tried);
  const hasRoom = (point) => cellsAround(floor, point, ELBOW_ROOM_M).every((cell) => floor.seen[cell]);
  const points = tried.map((cell) => pointOfCell(floor, cell));
  const roomy = points.filter(hasRoom);
  const spread = [];
  for (const point of roomy.length > 0 ? roomy : points) {
    if (spread.every((other) => distance(point, other) >= CANDIDATES.spacingM)) spread.push(point);
    yield;
  }
  return thinOut(spread, CANDIDATES.most);
}

/** `{ point, sights }`, where a sight is `{ index, worth }` for a target that can be seen well from there. */
function* viewFrom(survey, point) {
  const eye = eyeAbove(point);
  const sights = [];
  yield* inChunks(survey.targets.length, TARGETS_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const target = survey.targets[index];
      if (!hasGoodView(survey, eye, target)) continue;
      sights.push({ index, worth: target.areaM2 * Math.min(1, distance(eye, target.point) / ROOMY_DISTANCE_M) });
    }
  });
  return { point, sights };
}

function gainOf({ sights }, worthSoFar) {
  let gain = 0;
  for (let at = 0; at < sights.length; at++) {
    const added = sights[at].worth - worthSoFar[sights[at].index];
    if (added > 0) gain += added;
  }
  return gain;
}

/** Picks the view that adds most to what is covered, again and again. Gains only shrink, so few need counting anew. */
function* pickToCover(views, targets, { most, leastGainShare }) {
  const leastGain = leastGainShare * sum(targets, (target) => target.areaM2);
  const worthSoFar = new Float64Array(targets.length);
  const options = views.map((view) => ({ view, score: Infinity }));
  const picked = [];
  while (picked.length < most) {
    const best = greatest(options, (option) => option.score);
    if (!best || best.score === 0) break;
    const gain = gainOf(best.view, worthSoFar);
    const score = gain < leastGain ? 0 : gain * (best.view.favour ?? 1);
    if (score === best.score) {
      picked.push(best.view);
      for (const { index, worth } of best.view.sights) worthSoFar[index] = Math.max(worthSoFar[index], worth);
    }
    best.score = score;
    yield picked.length / most;
  }
  return picked;
}

/** The part of a view that one upright photo in this direction takes in. */
function framed({ point, sights, favour }, direction, targets) {
  const right = normalize(cross(direction, UP));
  const camera = fromAxes([right, cross(right, direction), scale(direction, -1)], eyeAbove(point));
  const projection = projectionOf({ ...UPRIGHT_LENS, camera });
  const inPicture = sights.filter(({ index }) => isInPicture(projection, targets[index].point));
  return { point, direction, favour, sights: inPicture.map(({ index }) => ({ index, worth: targets[index].areaM2 })) };
}

function* choosePoints(survey, ownPoints) {
  const points = [...ownPoints, ...(yield* candidatePoints(survey))];
  const views = yield* mapJobs(points, (point) => viewFrom(survey, point));
  const own = views.splice(0, ownPoints.length).map((view) => ({ ...view, favour: OWN_POINT_FAVOUR }));
  return [...own, ...(yield* pickToCover(views, survey.targets, POINTS))];
}

/** Each target goes to the first of the picked frames that takes it in. */
function shotsOf(picked, targets) {
  const free = new Set(targets);
  return picked.map(({ point, direction, sights }) => ({
    point,
    direction,
    targets: sights.map(({ index }) => targets[index]).filter((target) => free.delete(target)),
  }));
}

/** Shots that together cover what can be seen from the free floor. The user's `ownPoints` are used before others. */
export function* suggestShots(survey, ownPoints) {
  const { targets } = survey;
  const frames = [];
  for (const view of yield* stage(0, 0, choosePoints(survey, ownPoints))) {
    for (const direction of DIRECTIONS) {
      frames.push(framed(view, direction, targets));
      yield;
    }
  }
  const picked = yield* stage(0.7, 1, pickToCover(frames, targets, SHOTS));
  return shotsOf(picked, targets);
}
