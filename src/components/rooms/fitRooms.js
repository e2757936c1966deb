import { boundsOf2 } from "../../geometry/polygon.js";
import { add2, cross2, dot2, midpoint2, scale2, subtract2 } from "../../geometry/vector2.js";
import { directionOfWall, outlineOf } from "../../measuring/rooms/room.js";

/** Fits rooms into a square, turned so that `mainWall` runs to the right. */
export function fitRooms(rooms, mainWall, size, margin) {
  const along = directionOfWall(mainWall);
  const turn = (point) => [dot2(along, point), cross2(along, point)];
  const { min, max } = boundsOf2(rooms.flatMap(outlineOf).map(turn));
  const scale = (size - 2 * margin) / Math.max(...subtract2(max, min));
  const place = (point) => add2(scale2(subtract2(turn(point), midpoint2(min, max)), scale), [size / 2, size / 2]);
  return { scale, place, pointsOf: (points) => points.map(place).join(" ") };
}
