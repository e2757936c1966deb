// A room is plain data in the scan's frame. Points in plan are [x, z].
//
//   floorY     the level of the floor. Every height is counted from it.
//   walls      [{ id, start, end, inferred, open }], each starting where the one before it ends. They run clockwise
//              seen from above, so from inside the room a wall starts on the left. An `open` one is no wall at all:
//              it closes the outline where the room runs on into another.
//   openings   [{ id, kind, wallId, offsetM, widthM, heightM, sillM, depthM, inferred }]. `kind` is "door" or "window".
//              `offsetM` runs from the wall's start to the left reveal. `depthM` is null where it was not seen.
//   ceilings   [{ id, kind, ring, plane, inferred }], at least one. `kind` is "ceiling" or "soffit". `ring` is wound
//              like the walls, and `plane` faces down. Where rings overlap the later ceiling counts, and the first
//              covers whatever the others leave.
//
// `inferred` marks a size that rests on surface that was not scanned. Ids are unique within their room.
// Lengths, areas and heights are derived, here and in ceilings.js and wallProfile.js, so they follow any correction.
import { least } from "d3-array";
import { distanceAlongLine, distanceToSegment, inFrontOfLine, lineThrough, pointOnLine } from "../../geometry/lines.js";
import { areaOf } from "../../geometry/polygon.js";
import { direction2, distance2, fromPlan, perpendicular2, toPlan } from "../../geometry/vector2.js";

export const outlineOf = (room) => room.walls.map((wall) => wall.start);
export const floorAreaM2 = (room) => areaOf(outlineOf(room));
export const solidWallsOf = (room) => room.walls.filter((wall) => !wall.open);

export const wallLengthM = (wall) => distance2(wall.start, wall.end);
export const directionOfWall = (wall) => direction2(wall.start, wall.end);
export const lineOfWall = (wall) => lineThrough(wall.start, wall.end);

/** The direction in plan from a wall into its room. */
export const inwardOf = (wall) => perpendicular2(directionOfWall(wall));

export const planPointOnWall = (wall, alongM) => pointOnLine(lineOfWall(wall), alongM);
export const distanceAlong = (wall, point) => distanceAlongLine(lineOfWall(wall), point);
export const distanceBehind = (wall, point) => -inFrontOfLine(lineOfWall(wall), point);
export const distanceToWall = (wall, point) => distanceToSegment(point, [wall.start, wall.end]);
export const wallNearest = (walls, point) => least(walls, (wall) => distanceToWall(wall, point));

/** The point in space for a place `[alongM, heightM]` on a wall. */
export const pointOnWall = (room, wall, [alongM, heightM]) =>
  fromPlan(planPointOnWall(wall, alongM), room.floorY + heightM);

/** The place `[alongM, heightM]` on a wall that lies straight behind a point in space. */
export function placeOnWall(room, wall, point) {
  return [distanceAlong(wall, toPlan(point)), point[1] - room.floorY];
}

export const wallOf = (room, opening) => room.walls.find((wall) => wall.id === opening.wallId);
export const openingsIn = (room, wall) => room.openings.filter((opening) => opening.wallId === wall.id);

export function centreOfOpening(room, opening) {
  return planPointOnWall(wallOf(room, opening), opening.offsetM + opening.widthM / 2);
}

/** An opening's corners as places on its wall, anticlockwise from the bottom left. */
export function profileOfOpening({ offsetM, widthM, sillM, heightM }) {
  return [
    [offsetM, sillM],
    [offsetM + widthM, sillM],
    [offsetM + widthM, sillM + heightM],
    [offsetM, sillM + heightM],
  ];
}
