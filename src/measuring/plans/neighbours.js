import { min } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { crossingOfLines } from "../../geometry/lines.js";
import { dot2 } from "../../geometry/vector2.js";
import {
  directionOfWall,
  distanceAlong,
  distanceBehind,
  inwardOf,
  lineOfWall,
  planPointOnWall,
  wallLengthM,
} from "../rooms/room.js";

/** Rooms that lie further apart than this have something else than a wall between them. */
export const THICKEST_WALL_M = 0.7;
// Drift, or a corrected length, can push one room this far into the next.
const MOST_OVERLAP_M = 0.2;
const MOST_SKEW_DEG = 20;

/** From a place along a wall, how far it is to the back of the nearest of `walls`. Infinity where there is none. */
export function gapBehind(wall, alongM, walls) {
  const through = { point: planPointOnWall(wall, alongM), direction: inwardOf(wall) };
  const direction = directionOfWall(wall);
  const gaps = walls
    .filter((other) => -dot2(direction, directionOfWall(other)) > Math.cos(toRadians(MOST_SKEW_DEG)))
    .flatMap((other) => {
      const crossing = crossingOfLines(through, lineOfWall(other));
      const alongOtherM = distanceAlong(other, crossing);
      return alongOtherM >= 0 && alongOtherM <= wallLengthM(other) ? [distanceBehind(wall, crossing)] : [];
    });
  return min(gaps.filter((gapM) => gapM >= -MOST_OVERLAP_M)) ?? Infinity;
}
