import { range } from "d3-array";
import { crossingOfLines } from "../../../geometry/lines.js";
import { crossesItself, signedAreaOf } from "../../../geometry/polygon.js";
import { cross2, moveAlong2, scale2, toPlan } from "../../../geometry/vector2.js";
import { Refusal } from "../../../utils/refusal.js";
import { changeElement, markCorrected } from "../elements.js";
import { moveCorners } from "../moveCorners.js";
import { directionOfWall, distanceAlong, lineOfWall, wallLengthM, wallOf } from "../room.js";
import { keepCorrectedHeights } from "./ceilings.js";
import { closeOutline } from "./closeOutline.js";

export const SHORTEST_WALL_M = 0.02;
// Walls within about 10° of each other make no corner to speak of.
const LEAST_CORNER_SINE = 0.17;

const isHeld = (wall) => wall.corrections.includes("lengthM");

export const makeCorner = (first, second) =>
  Math.abs(cross2(directionOfWall(first), directionOfWall(second))) >= LEAST_CORNER_SINE;

export function requireOutline(corners) {
  if (signedAreaOf(corners) <= 0 || crossesItself(corners)) throw new Refusal("rooms.refused.noRoom");
  return corners;
}

/** All the walls, from this one round the room by its "left" or "right" end. */
function wallsFrom({ walls }, wall, end) {
  const first = walls.indexOf(wall);
  return range(walls.length).map((step) => walls.at((first + (end === "right" ? step : -step)) % walls.length));
}

/** An opening keeps its distance from the end of its wall that has moved least, so it stays where it was seen. */
function followWall(opening, room, moved) {
  const [before, after] = [wallOf(room, opening), wallOf(moved, opening)];
  const startMoveM = distanceAlong(before, after.start);
  const endMoveM = distanceAlong(before, after.end) - wallLengthM(before);
  if (opening.corrections.includes("offsetM") || Math.abs(startMoveM) <= Math.abs(endMoveM)) return opening;
  return { ...opening, offsetM: opening.offsetM + wallLengthM(after) - wallLengthM(before) };
}

function moveEnd(room, wall, end, lengthM) {
  const isRight = end === "right";
  const sides = wallsFrom(room, wall, end).map((each) => ({
    id: each.id,
    direction: scale2(directionOfWall(each), isRight ? 1 : -1),
    lengthM: each === wall ? lengthM : wallLengthM(each),
    isHeld: isHeld(each),
  }));

  const startsById = {};
  let corner = isRight ? wall.start : wall.end;
  for (const side of closeOutline(sides)) {
    if (side.lengthM < SHORTEST_WALL_M) throw new Refusal("rooms.refused.vanishes", { elementId: side.id });
    const next = moveAlong2(corner, side.direction, side.lengthM);
    startsById[side.id] = isRight ? corner : next;
    corner = next;
  }

  const moved = moveCorners(room, requireOutline(room.walls.map(({ id }) => startsById[id])));
  const openings = room.openings.map((opening) => followWall(opening, room, moved));
  return keepCorrectedHeights(room, { ...moved, openings });
}

/** The wall on the right slides along. Lengths that were corrected earlier hold. */
export function resizeWall(room, wall, { lengthM }) {
  return markCorrected(moveEnd(room, wall, "right", lengthM), wall, ["lengthM"]);
}

/** Slides a wall until its face runs through a point, by moving the end of the wall that leads up to it. */
function placeFace(room, wall, point) {
  const leading = wallsFrom(room, wall, "left").find((other) => makeCorner(other, wall));
  if (isHeld(leading)) throw new Refusal("rooms.refused.conflict", { elementId: leading.id });
  const face = { point: toPlan(point), direction: directionOfWall(wall) };
  const [fromM, toM] = [lineOfWall(wall), face].map((line) =>
    distanceAlong(leading, crossingOfLines(lineOfWall(leading), line)),
  );
  return changeElement(moveEnd(room, leading, "right", wallLengthM(leading) + toM - fromM), wall, { inferred: false });
}

export function placeWallEdge(room, wall, edge, { point }) {
  if (edge === "face") return placeFace(room, wall, point);
  const alongM = distanceAlong(wall, toPlan(point));
  const lengthM = edge === "right" ? alongM : wallLengthM(wall) - alongM;
  return markCorrected(moveEnd(room, wall, edge, lengthM), wall, ["lengthM"]);
}
