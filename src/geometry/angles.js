import { cross2, dot2 } from "./vector2.js";
import { cross, dot, length } from "./vector3.js";

export const toDegrees = (radians) => (radians * 180) / Math.PI;
export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The angle between two directions in space, from 0° to 180°. */
export function angleBetweenDeg(a, b) {
  return toDegrees(Math.atan2(length(cross(a, b)), dot(a, b)));
}

/** How far a direction in space points above the horizon, from −90° to 90°. */
export const elevationDegOf = ([x, y, z]) => toDegrees(Math.atan2(y, Math.hypot(x, z)));

/** The turn from one direction in plan to another, from −180° to 180°. Seen from above, positive is clockwise. */
export const turnBetweenDeg = (from, to) => toDegrees(Math.atan2(cross2(from, to), dot2(from, to)));
