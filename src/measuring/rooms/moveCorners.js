import { crossingOfLines, distanceToSegment, lineThrough, nearestOnSegment } from "../../geometry/lines.js";
import { edgesOf } from "../../geometry/polygon.js";
import { distance2 } from "../../geometry/vector2.js";
import { outlineOf } from "./room.js";

const TOUCHING_M = 0.001;

const liesOn = (point, edge) => distanceToSegment(point, edge) < TOUCHING_M;

/** A ring's corner stays in its room corner, or on its wall by sliding along the ring's edge that leads there. */
function followWalls(ring, oldCorners, newCorners) {
  const oldEdges = edgesOf(oldCorners);
  const newEdges = edgesOf(newCorners);
  return ring.map((point, index) => {
    const corner = oldCorners.findIndex((oldCorner) => distance2(oldCorner, point) < TOUCHING_M);
    if (corner >= 0) return newCorners[corner];
    const wall = oldEdges.findIndex((edge) => liesOn(point, edge));
    if (wall < 0) return point;
    const neighbours = [ring.at(index - 1), ring[(index + 1) % ring.length]];
    const inner = neighbours.find((neighbour) => !liesOn(neighbour, oldEdges[wall]));
    const crossing = inner && crossingOfLines(lineThrough(point, inner), lineThrough(...newEdges[wall]));
    return crossing ?? nearestOnSegment(point, newEdges[wall]);
  });
}

/** The room with new corners, one for each wall's start. Its ceilings still reach the walls that they reached. */
export function moveCorners(room, corners) {
  const oldCorners = outlineOf(room);
  return {
    ...room,
    walls: edgesOf(corners).map(([start, end], index) => ({ ...room.walls[index], start, end })),
    ceilings: room.ceilings.map((ceiling) => ({ ...ceiling, ring: followWalls(ceiling.ring, oldCorners, corners) })),
  };
}
