import { greatest, least } from "d3-array";
import { crossingOfLines } from "../../../geometry/lines.js";
import { growRing } from "../../../geometry/offset.js";
import { edgesOf, signedAreaOf } from "../../../geometry/polygon.js";
import { subtractShape, uniteShapes } from "../../../geometry/shapes.js";
import { distance2 } from "../../../geometry/vector2.js";
import { Refusal } from "../../../utils/refusal.js";
import { ceilingsAlong, SEAM_M } from "../ceilings.js";
import { centreOfOpening, distanceAlong, distanceToWall, lineOfWall, outlineOf, wallLengthM, wallOf } from "../room.js";
import { keepCorrectedHeights } from "./ceilings.js";
import { makeCorner, requireOutline, SHORTEST_WALL_M } from "./walls.js";

const SAME_M = 0.001;
// Two stretches that lie this nearly in line were one wall, parted by what was taken for another.
const SAME_WALL_M = 0.15;

/** Where one wall would run into the next. Null if it never would. */
function cornerBetween([first, second]) {
  if (distance2(first.end, second.start) < SAME_M) return second.start;
  return makeCorner(first, second) ? crossingOfLines(lineOfWall(first), lineOfWall(second)) : null;
}

/** Runs the walls on until they meet. Those that this leaves no place for, such as the sides of a wardrobe, go too. */
function joinUp(walls) {
  if (walls.length < 3) throw new Refusal("rooms.refused.wallNeeded");
  const without = (spare) => joinUp(walls.filter((wall) => wall !== spare));
  const apart = edgesOf(walls).find((pair) => !cornerBetween(pair));
  if (apart) return without(least(apart, wallLengthM));

  const ends = edgesOf(walls).map(cornerBetween);
  const joined = walls.map((wall, index) => ({ ...wall, start: ends.at(index - 1), end: ends[index] }));
  const squeezedOut = walls.find(
    (wall, index) =>
      distanceAlong(wall, joined[index].end) - distanceAlong(wall, joined[index].start) < SHORTEST_WALL_M,
  );
  return squeezedOut ? without(squeezedOut) : joined;
}

/** The opening in the wall that now runs where it was seen. */
function rehome(opening, room, walls) {
  const centre = centreOfOpening(room, opening);
  const wall = walls.find(
    (each) => !each.open && !makeCorner(each, wallOf(room, opening)) && distanceToWall(each, centre) < SAME_WALL_M,
  );
  if (!wall) throw new Refusal("rooms.refused.beyondWall", { elementId: opening.id });
  return { ...opening, wallId: wall.id, offsetM: distanceAlong(wall, centre) - opening.widthM / 2 };
}

/** The ceiling that ended at the wall runs on over the floor that lay behind it. */
function ceilingsOver(outline, room, wall) {
  const { ceiling } = greatest(ceilingsAlong(room, [wall.start, wall.end]), ({ start, end }) => distance2(start, end));
  const gained = subtractShape([outline], [outlineOf(room)]).flatMap((piece) => growRing(piece, SEAM_M));
  const ring = greatest(uniteShapes([ceiling.ring], gained), signedAreaOf);
  return room.ceilings.map((each) => (each === ceiling ? { ...each, ring } : each));
}

/** The neighbours run on until they meet. The wall's own doors and windows go with it. */
export function deleteWall(room, wall) {
  const others = room.walls.filter((other) => other !== wall);
  const walls = joinUp(others);
  const ceilings = ceilingsOver(requireOutline(outlineOf({ walls })), room, wall);

  for (const held of others.filter(({ corrections }) => corrections.includes("lengthM"))) {
    const kept = walls.find(({ id }) => id === held.id);
    const holds = kept && Math.abs(wallLengthM(kept) - wallLengthM(held)) < SAME_M;
    if (!holds) throw new Refusal("rooms.refused.conflict", { elementId: held.id });
  }
  const openings = room.openings
    .filter(({ wallId }) => wallId !== wall.id)
    .map((opening) => rehome(opening, room, walls));
  return keepCorrectedHeights(room, { ...room, walls, openings, ceilings });
}
