import { toPlan } from "../../geometry/vector2.js";
import { distanceAlong, distanceToWall, placeOnWall, solidWallsOf, wallLengthM, wallNearest } from "../rooms/room.js";

// A wall lamp stands about this far out.
const ON_WALL_M = 0.15;

/** The nearest wall that a point is on or straight in front of, so that a tape can find the point from it. */
function wallToMeasureFrom(room, point) {
  function isUsable(wall) {
    const alongM = distanceAlong(wall, point);
    return (alongM >= 0 && alongM <= wallLengthM(wall)) || distanceToWall(wall, point) <= ON_WALL_M;
  }
  const usable = solidWallsOf(room).filter(isUsable);
  return wallNearest(usable.length > 0 ? usable : room.walls, point);
}

/**
 * Where a socket, switch or light sits: its `wallId`, its place on that wall, and how far it is from the wall's nearer
 * `corner`, "left" or "right". `fromWallM` is null for one that sits on the wall.
 */
export function fixtureOf(room, marker) {
  const point = toPlan(marker.position);
  const wall = wallToMeasureFrom(room, point);
  const [alongM, heightM] = placeOnWall(room, wall, marker.position);
  const toRightM = wallLengthM(wall) - alongM;
  const fromWallM = distanceToWall(wall, point);
  return {
    ...marker,
    wallId: wall.id,
    alongM,
    heightM,
    corner: alongM <= toRightM ? "left" : "right",
    fromCornerM: Math.max(0, Math.min(alongM, toRightM)),
    fromWallM: fromWallM > ON_WALL_M ? fromWallM : null,
  };
}
