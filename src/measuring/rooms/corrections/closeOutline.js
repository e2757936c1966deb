// An outline as a loop of sides, each `{ id, direction, lengthM, isHeld }`. Once the first side has a new length, the
// loop no longer closes, and the other sides must give way. A held one keeps its length.
import { greatest, range } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { add2, cross2, dot2, length2, perpendicular2, rotate2, scale2 } from "../../../geometry/vector2.js";
import { pairsAmong } from "../../../utils/lists.js";
import { Refusal } from "../../../utils/refusal.js";

// Two sides that are nearer to parallel would have to change by many times the correction.
const LEAST_SINE = 0.2;
// About what a scan knows of a wall's direction: 13 mm over 3 m.
const MOST_TURN_DEG = 0.25;
const FLEX_ROUNDS = 4;
const CLOSED_M = 1e-7;

const gapOf = (sides) => sides.map((side) => scale2(side.direction, -side.lengthM)).reduce(add2);

/** How many of each of two vectors add up to `total`. */
const partsOf = (total, first, second) =>
  [cross2(total, second), cross2(first, total)].map((part) => part / cross2(first, second));

/** The nearest two free sides change their lengths, and every angle stays. Null if there are no such two. */
function slide(sides) {
  const free = sides.slice(1).filter((side) => !side.isHeld);
  const pair = pairsAmong(free).find(
    ([first, second]) => Math.abs(cross2(first.direction, second.direction)) >= LEAST_SINE,
  );
  if (!pair) return null;
  const growthsM = partsOf(gapOf(sides), pair[0].direction, pair[1].direction);
  return sides.map((side) => ({ ...side, lengthM: side.lengthM + (growthsM[pair.indexOf(side)] ?? 0) }));
}

/** One round of sharing the gap among the other sides by their length, as if a spring pulled the loop shut. */
function shareGap(sides) {
  const [first, ...others] = sides;
  const moveUnder = (pull) =>
    others
      .map(({ direction, lengthM, isHeld }) => {
        const across = perpendicular2(direction);
        return scale2(isHeld ? scale2(across, dot2(across, pull)) : pull, lengthM);
      })
      .reduce(add2);
  const pull = partsOf(gapOf(sides), moveUnder([1, 0]), moveUnder([0, 1]));
  const pulled = others.map((side) => ({
    ...side,
    direction: rotate2(side.direction, cross2(side.direction, pull)),
    lengthM: side.isHeld ? side.lengthM : side.lengthM * (1 + dot2(side.direction, pull)),
  }));
  return [first, ...pulled];
}

/** Taped lengths never agree exactly with scanned angles, so the angles give a little. Null if that is not enough. */
function flex(sides) {
  const flexed = range(FLEX_ROUNDS).reduce(shareGap, sides);
  const keepsDirection = (side, index) =>
    dot2(side.direction, sides[index].direction) >= Math.cos(toRadians(MOST_TURN_DEG));
  return length2(gapOf(flexed)) < CLOSED_M && flexed.every(keepsDirection) ? flexed : null;
}

export function closeOutline(sides) {
  const closed = slide(sides) ?? flex(sides);
  if (closed) return closed;
  const held = sides.slice(1).filter((side) => side.isHeld);
  const opposite = greatest(held, (side) => Math.abs(dot2(side.direction, sides[0].direction)));
  throw opposite
    ? new Refusal("rooms.refused.conflict", { elementId: opposite.id })
    : new Refusal("rooms.refused.noRoom");
}
