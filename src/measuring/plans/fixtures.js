import { least } from "d3-array";
import { distanceToSegment } from "../../geometry/lines.js";
import { toPlan } from "../../geometry/vector2.js";
import { placeOnWall, solidWallsOf, wallLengthM } from "../rooms/room.js";
import { distanceAlong } from "./neighbours.js";

// A wall lamp stands about this far out.
const ON_WALL_M = 0.15;

const distanceToWall = (point, wall) => distanceToSegment(point, [wall.start, wall.end]);

/** The nearest wall that a point is on or straight in front of, so that a tape can find the point from it. */
function wallToMeasureFrom(room, point) {
  function isUsable(wall) {
    const alongM = distanceAlong(wall, point);
    return (alongM >= 0 && alongM <= wallLengthM(wall)) || distanceToWall(point, wall) <= ON_WALL_M;
  }
  const usable = solidWallsOf(room).filter(isUsable);
  return least(usable.length > 0 ? usable : room.walls, (wall) => distanceToWall(point, wall));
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
  const fromWallM = distanceToWall(point, wall);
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
