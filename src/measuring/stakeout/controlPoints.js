// A sighting is one check of a control point: `{ controlPoint, seenAt, walkedM }`, with where it was seen this time,
// and how far the user had walked by then.
import { least } from "d3-array";
import { fitLevelTransform } from "../../geometry/fits/levelFit.js";
import { compose, transformPoint, translation } from "../../geometry/transform.js";
import { distanceInPlan } from "../../geometry/vector2.js";
import { subtract } from "../../geometry/vector3.js";
import { isAtLeast } from "../../utils/limits.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";

export const ADVISED_CONTROL_POINTS = 2;

// Nearer each other than this, two points would turn the layout by their aiming error more than by the drift.
const LEAST_GAP_M = 2;

// Drift gathers on the way from one control point to the next, and would be taken for a turn.
// So an earlier sighting counts only if the user has come from it without much of a detour.
const MOST_DETOUR = 1.5;

const nearestTo = (controlPoints, place) => least(controlPoints, (point) => distanceInPlan(point.position, place));

export const deviationOf = ({ controlPoint, seenAt }) => distanceInPlan(controlPoint.position, seenAt);

export function requireRoomForControlPoint(controlPoints, position) {
  const nearest = nearestTo(controlPoints, position);
  if (!nearest || isAtLeast(distanceInPlan(nearest.position, position), LEAST_GAP_M)) return;
  const values = { number: nearest.number, least: amount("length", LEAST_GAP_M) };
  throw new Refusal("stakeout.refusals.controlTooClose", values);
}

/** The control point that the user means by aiming here. */
export function controlPointAt(controlPoints, seenAt) {
  const nearest = nearestTo(controlPoints, seenAt);
  if (nearest && distanceInPlan(nearest.position, seenAt) < LEAST_GAP_M / 2) return nearest;
  throw new Refusal("stakeout.refusals.noControlHere");
}

/** The sightings that a correction should rest on, with the `newest` last. */
export function sightingsToFit(earlier, newest) {
  const isOfUse = ({ controlPoint, walkedM }) =>
    controlPoint.id !== newest.controlPoint.id &&
    newest.walkedM - walkedM <= MOST_DETOUR * distanceInPlan(controlPoint.position, newest.controlPoint.position);
  return [...earlier.filter(isOfUse), newest];
}

/**
 * The move that takes the layout back onto the real marks: a shift from one sighting, a shift and a turn from more.
 * All of them give the turn. The newest alone gives the shift, since only it has no drift gathered on top.
 */
export function correctionFrom(sightings) {
  const stored = sightings.map((sighting) => sighting.controlPoint.position);
  const seen = sightings.map((sighting) => sighting.seenAt);
  const { transform } = fitLevelTransform(stored, seen);
  return compose(translation(subtract(seen.at(-1), transformPoint(transform, stored.at(-1)))), transform);
}
