import { least } from "d3-array";
import { distanceToSegment } from "../../../geometry/lines.js";
import { fromPlan, moveAlong2, toPlan } from "../../../geometry/vector2.js";
import { distanceBehind } from "../../plans/neighbours.js";
import { findElement } from "../elements.js";
import { inwardOf } from "../room.js";

const ON_WALL_M = 0.08;
const LEAST_MOVE_M = 0.0005;

/** The `{ id, position }` of each marker that sits on a wall which a correction has moved. */
export function markersMovedBy(room, corrected) {
  return room.markers.flatMap(({ id, position }) => {
    const point = toPlan(position);
    const distanceTo = ({ start, end }) => distanceToSegment(point, [start, end]);
    const wall = least(room.walls, distanceTo);
    const moved = findElement(corrected, wall.id);
    if (!moved || distanceTo(wall) > ON_WALL_M) return [];
    const inwardsM = distanceBehind(moved, point) - distanceBehind(wall, point);
    if (Math.abs(inwardsM) < LEAST_MOVE_M) return [];
    return [{ id, position: fromPlan(moveAlong2(point, inwardOf(moved), inwardsM), position[1]) }];
  });
}
