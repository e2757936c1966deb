// Tells a capture's rooms apart: which one a point is in, and whether a scan is of a new one.
import { least, sum } from "d3-array";
import { levelOfPlaneAt } from "../../geometry/plane.js";
import { distanceToRing, ringContains } from "../../geometry/polygon.js";
import { areaOfShape, overlapOfShapes } from "../../geometry/shapes.js";
import { toPlan } from "../../geometry/vector2.js";
import { distance } from "../../geometry/vector3.js";
import { Refusal } from "../../utils/refusal.js";
import { ceilingAbove } from "./ceilings.js";
import { floorAreaM2, outlineOf } from "./room.js";

// Someone in the doorway has not left the room.
const DOORWAY_M = 0.25;
// About two turns on the spot. Earlier standpoints may lie on the way to the room.
const LATEST_STANDPOINTS = 24;
const LEAST_STOREY_M = 1.5;
// Tracking drifts, so rooms that only touch may overlap a little.
const MOST_SHARED_FLOOR = 0.2;

function distanceFromRoom(room, point) {
  const outline = outlineOf(room);
  const inPlan = toPlan(point);
  const sidewaysM = ringContains(outline, ...inPlan) ? 0 : distanceToRing(inPlan, outline);
  const ceilingY = levelOfPlaneAt(ceilingAbove(room, inPlan).plane, inPlan);
  return Math.hypot(sidewaysM, Math.max(0, room.floorY - point[1], point[1] - ceilingY));
}

export const roomNearest = (rooms, point) => least(rooms, (room) => distanceFromRoom(room, point));

/** The room that someone at this point is in, if any. */
export function roomAround(rooms, point) {
  const room = roomNearest(rooms, point);
  return room && distanceFromRoom(room, point) < DOORWAY_M ? room : null;
}

const scannedAlready = ({ name }) => new Refusal("rooms.scannedAlready", { name });

/** A standpoint well inside the room that a scan was meant for: the most central of the last ones outside `rooms`. */
export function standpointInNewRoom(rooms, standpoints) {
  const candidates = standpoints.slice(-LATEST_STANDPOINTS).filter((point) => !roomAround(rooms, point));
  if (candidates.length === 0) throw scannedAlready(roomAround(rooms, standpoints.at(-1)));
  return least(candidates, (point) => sum(candidates, (other) => distance(point, other)));
}

export function requireNewRoom(rooms, found) {
  const same = rooms.find((room) => {
    const sharedM2 = areaOfShape(overlapOfShapes([outlineOf(room)], [outlineOf(found)]));
    const isOnSameStorey = Math.abs(room.floorY - found.floorY) < LEAST_STOREY_M;
    return isOnSameStorey && sharedM2 > MOST_SHARED_FLOOR * Math.min(floorAreaM2(room), floorAreaM2(found));
  });
  if (same) throw scannedAlready(same);
  return found;
}
