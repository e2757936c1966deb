import { least } from "d3-array";
import { angleBetweenDeg, elevationDegOf, toDegrees, turnBetweenDeg } from "../../geometry/angles.js";
import { forwardOf, positionOf } from "../../geometry/transform.js";
import { distanceInPlan, length2, subtract2, toPlan } from "../../geometry/vector2.js";
import { mapInSteps } from "../../utils/jobs.js";
import { isInPicture, projectionOf } from "../photoModel/photo.js";
import { freeFloorAt } from "./freeFloor.js";
import { hasGoodView } from "./suggestShots.js";

// Someone who stands on a point holds the phone about this far in front of it.
const ARM_REACH_M = 0.5;
const AIMED_WITHIN_DEG = 6;
// The hand moves a little as the shutter is pressed.
const TAKEN_WITHIN_DEG = 12;
const COVERED_SHARE = 0.95;

const isAtPoint = (camera, point) => distanceInPlan(positionOf(camera), point) <= ARM_REACH_M;
const aimErrorDeg = (camera, shot) => angleBetweenDeg(forwardOf(camera), shot.direction);

/** Whether a photo may be taken with the phone here: over free floor, or at one of the capture points on it. */
export function mayShootFrom(camera, floor, points) {
  return freeFloorAt(floor, positionOf(camera)) !== null || points.some((point) => isAtPoint(camera, point));
}

function isTaken(shot, survey, photos) {
  const isThisShot = ({ camera }) => isAtPoint(camera, shot.point) && aimErrorDeg(camera, shot) <= TAKEN_WITHIN_DEG;
  if (photos.some(isThisShot)) return true;
  const isShown = (target) =>
    photos.some(({ eye, projection }) => isInPicture(projection, target.point) && hasGoodView(survey, eye, target));
  return shot.targets.filter(isShown).length >= COVERED_SHARE * shot.targets.length;
}

/** The shots that have neither been taken nor been made needless by other photos. */
export function* shotsLeft(shots, survey, photos) {
  const posed = photos.map((photo) => ({ ...photo, eye: positionOf(photo.camera), projection: projectionOf(photo) }));
  const areTaken = yield* mapInSteps(shots, (shot) => isTaken(shot, survey, posed));
  return shots.filter((_, index) => !areTaken[index]);
}

const turnRightDeg = (camera, towards) => turnBetweenDeg(toPlan(forwardOf(camera)), towards);

function stepTowards(shot, camera) {
  const way = subtract2(toPlan(shot.point), toPlan(positionOf(camera)));
  if (!isAtPoint(camera, shot.point)) {
    return { step: "walk", arrowDeg: turnRightDeg(camera, way), distanceM: length2(way) };
  }
  if (aimErrorDeg(camera, shot) <= AIMED_WITHIN_DEG) return { step: "shoot", arrowDeg: 0 };

  const rightDeg = turnRightDeg(camera, toPlan(shot.direction));
  const upDeg = elevationDegOf(shot.direction) - elevationDegOf(forwardOf(camera));
  const arrowDeg = toDegrees(Math.atan2(rightDeg, upDeg));
  if (Math.abs(rightDeg) > Math.abs(upDeg)) return { step: rightDeg > 0 ? "right" : "left", arrowDeg };
  return { step: upDeg > 0 ? "up" : "down", arrowDeg };
}

/**
 * The `shot` that takes least walking and turning, and what to do for it: `{ shot, step, arrowDeg }`, with the arrow
 * clockwise from straight up. The step is "walk" (with `distanceM`), "left", "right", "up", "down" or "shoot".
 */
export function nextStep(shots, camera) {
  const { point } = least(shots, (shot) => distanceInPlan(shot.point, positionOf(camera)));
  const shotsThere = shots.filter((shot) => shot.point === point);
  const shot = least(shotsThere, (candidate) => aimErrorDeg(camera, candidate));
  return { shot, ...stepTowards(shot, camera) };
}
