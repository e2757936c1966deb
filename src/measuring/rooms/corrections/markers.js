import { fromPlan, moveAlong2, toPlan } from "../../../geometry/vector2.js";
import { findElement } from "../elements.js";
import { distanceBehind, distanceToWall, inwardOf, wallNearest } from "../room.js";

const ON_WALL_M = 0.08;
const LEAST_MOVE_M = 0.0005;

/** The `{ id, position }` of each marker that sits on a wall which a correction has moved. */
export function markersMovedBy(room, corrected) {
  return room.markers.flatMap(({ id, position }) => {
    const point = toPlan(position);
    const wall = wallNearest(room.walls, point);
    const moved = findElement(corrected, wall.id);
    if (!moved || distanceToWall(wall, point) > ON_WALL_M) return [];
    const inwardsM = distanceBehind(moved, point) - distanceBehind(wall, point);
    if (Math.abs(inwardsM) < LEAST_MOVE_M) return [];
    return [{ id, position: fromPlan(moveAlong2(point, inwardOf(moved), inwardsM), position[1]) }];
  });
}
