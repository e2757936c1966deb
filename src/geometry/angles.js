import { cross, dot, length } from "./vector3.js";

export const toDegrees = (radians) => (radians * 180) / Math.PI;
export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The angle between two directions in space, from 0° to 180°. */
export function angleBetweenDeg(a, b) {
  return toDegrees(Math.atan2(length(cross(a, b)), dot(a, b)));
}
