// A box is a turned rectangle: `{ centre, direction, widthM, heightM }`, with its width along `direction`.
import {
  cross2,
  direction2,
  distance2,
  dot2,
  midpoint2,
  perpendicular2,
  subtract2,
} from "../../../geometry/vector2.js";

export const RIGHT = [1, 0];
export const UP = [0, 1];
// Cells of different rows that share a key only cost a needless comparison.
const CELLS_PER_ROW = 4096;

export function boxOfSegment([start, end]) {
  const widthM = distance2(start, end);
  return { centre: midpoint2(start, end), direction: widthM > 0 ? direction2(start, end) : RIGHT, widthM, heightM: 0 };
}

/** How far a box reaches from its centre along a unit axis. */
export function reachOf({ direction, widthM, heightM }, axis) {
  return (Math.abs(dot2(direction, axis)) * widthM + Math.abs(cross2(direction, axis)) * heightM) / 2;
}

export function boundsOfBox(box) {
  const { centre } = box;
  const reachX = reachOf(box, RIGHT);
  const reachY = reachOf(box, UP);
  return { min: [centre[0] - reachX, centre[1] - reachY], max: [centre[0] + reachX, centre[1] + reachY] };
}

export function distanceToBox(point, { centre, direction, widthM, heightM }) {
  const offset = subtract2(point, centre);
  const pastEndM = Math.abs(dot2(offset, direction)) - widthM / 2;
  const pastSideM = Math.abs(cross2(offset, direction)) - heightM / 2;
  return Math.hypot(Math.max(0, pastEndM), Math.max(0, pastSideM));
}

function overlap(first, second) {
  const offset = subtract2(second.centre, first.centre);
  const meetAlong = (axis) => Math.abs(dot2(offset, axis)) < reachOf(first, axis) + reachOf(second, axis);
  return (
    meetAlong(perpendicular2(first.direction)) &&
    meetAlong(first.direction) &&
    meetAlong(perpendicular2(second.direction)) &&
    meetAlong(second.direction)
  );
}

/** The boxes that are taken so far, in a grid so that each is compared only with its neighbours. */
export function createTakenBoxes(cellM) {
  const cells = new Map();

  function keysOf(box) {
    const { min, max } = boundsOfBox(box);
    const keys = [];
    for (let row = Math.floor(min[1] / cellM); row <= max[1] / cellM; row++) {
      for (let column = Math.floor(min[0] / cellM); column <= max[0] / cellM; column++) {
        keys.push(row * CELLS_PER_ROW + column);
      }
    }
    return keys;
  }

  return {
    isFree: (box) => !keysOf(box).some((key) => cells.get(key)?.some((taken) => overlap(taken, box))),
    take(box) {
      for (const key of keysOf(box)) {
        if (!cells.has(key)) cells.set(key, []);
        cells.get(key).push(box);
      }
    },
  };
}
