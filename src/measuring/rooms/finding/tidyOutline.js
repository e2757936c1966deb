// Takes out the kinks, jogs and chamfers that are too small to be more than drift, trim or a rounded corner.
import { toRadians } from "../../../geometry/angles.js";
import { crossingOfLines, distanceToSegment } from "../../../geometry/lines.js";
import { distance2, dot2 } from "../../../geometry/vector2.js";
import { directionOfWall, lineOfWall, wallLengthM } from "../room.js";

const SHORTEST_WALL_M = 0.13;
const SHORTEST_CHAMFER_M = 0.3;
// A plane that straddles the rounded jamb of a shut door slants by up to this much.
const SHARPEST_KINK_COSINE = Math.cos(toRadians(20));

function straightened(sides) {
  const [first, last] = [sides[0], sides.at(-1)];
  const chord = [first.start, last.end];
  const isStraight =
    dot2(directionOfWall(first), directionOfWall(last)) > SHARPEST_KINK_COSINE &&
    sides.every((side) => distanceToSegment(side.start, chord) < SHORTEST_WALL_M);
  return isStraight ? [{ start: first.start, end: last.end, faces: [...first.faces, ...last.faces] }] : null;
}

function sharpened([first, middle, last]) {
  const corner = crossingOfLines(lineOfWall(first), lineOfWall(last));
  const isNear = corner && distance2(corner, middle.start) < SHORTEST_CHAMFER_M;
  return isNear
    ? [
        { ...first, end: corner },
        { ...last, start: corner },
      ]
    : null;
}

/** The ring of sides with a fault among its first three mended, or null if they have none. */
function mendStart(sides) {
  const unkinked = straightened(sides.slice(0, 2));
  if (unkinked) return [...unkinked, ...sides.slice(2)];
  const three = sides.slice(0, 3);
  const middleM = wallLengthM(sides[1]);
  const mended =
    (middleM < SHORTEST_WALL_M && straightened(three)) || (middleM < SHORTEST_CHAMFER_M && sharpened(three));
  return mended ? [...mended, ...sides.slice(3)] : null;
}

export function* tidyOutline(sides) {
  for (let index = 0; sides.length > 3 && index < sides.length; index++) {
    const mended = mendStart([...sides.slice(index), ...sides.slice(0, index)]);
    if (mended) return yield* tidyOutline(mended);
    yield;
  }
  return sides;
}
