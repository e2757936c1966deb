// A step's `direction` is level, and points up the stair, square to its nosing. `middle` is the middle of the nosing.
import { add, cross, dot, moveAlong, normalize, subtract, UP } from "../../geometry/vector3.js";

export const rightOf = (direction) => cross(direction, UP);

/** The left and right ends of a step's nosing, for someone who climbs it. */
export function nosingOf({ middle, direction, widthM }) {
  return [-0.5, 0.5].map((share) => moveAlong(middle, rightOf(direction), share * widthM));
}

/** The way that one walks over a tread. On a winder it lies halfway between the directions of its two nosings. */
export const walkingDirection = (step, next) => normalize(add(step.direction, next.direction));

export const goingBetween = (step, next) => dot(subtract(next.middle, step.middle), walkingDirection(step, next));
