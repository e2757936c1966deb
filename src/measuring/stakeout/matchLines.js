// Finds the site again from its two lines, pinned anew in another frame: either way round, and anywhere along them.
// Two crossing lines fit themselves in two ways, half a turn apart. A fit only turns and shifts, so it cannot mirror.
import { mean, sum } from "d3-array";
import { fitLevelTransform } from "../../geometry/fits/levelFit.js";
import { invertRigid, transformPoint } from "../../geometry/transform.js";
import { dot2, fromPlan, moveAlong2, subtract2, toPlan } from "../../geometry/vector2.js";
import { clamp } from "../../utils/limits.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";
import {
  crossingOf,
  directionsOf,
  linesThrough,
  middleOf,
  normalTowards,
  offsetFrom,
  pinsOf,
  turnOfLinesDeg,
} from "./referenceLines.js";

// Pins a metre apart and a centimetre off give this much. Kerbs at 88° that are taken for each other give 4°.
const MOST_ANGLE_CHANGE_DEG = 3;

// This far to one side of a line or of the crossing, a place counts in full as lying on that side.
const CLEARLY_ASIDE_M = 0.5;

// An edge is where it is, but a user can stand on either side of it.
const STANDPOINT_WEIGHT = 0.75;

// Of the 3.5 that lines get when they are pinned just as before.
const CONVINCING_LIKENESS = 1.25;

function requireSameAngle(savedLines, newLines) {
  const changeDeg = Math.abs(turnOfLinesDeg(newLines) - turnOfLinesDeg(savedLines)) % 180;
  const leastChangeDeg = Math.min(changeDeg, 180 - changeDeg);
  if (leastChangeDeg <= MOST_ANGLE_CHANGE_DEG) return;
  throw new Refusal("stakeout.refusals.otherLines", { change: amount("angle", leastChangeDeg) });
}

/** The crossing and a point along line A, at the pins' mean height. */
function handlesOf(lines, stepM) {
  const crossing = crossingOf(lines);
  const heightM = mean(pinsOf(lines), (pin) => pin.position[1]);
  return [crossing, moveAlong2(crossing, directionsOf(lines)[0], stepM)].map((place) => fromPlan(place, heightM));
}

export function moveLines(lines, transform) {
  const movePin = (pin) => ({
    ...pin,
    position: transformPoint(transform, pin.position),
    standpoint: transformPoint(transform, pin.standpoint),
  });
  return linesThrough(pinsOf(lines).map(movePin));
}

/** Rises where the new stretches lie on the same side of the crossing, and were pinned from the same side. */
function likenessOf(savedLines, newLines) {
  const crossing = crossingOf(savedLines);
  const side = (offsetM) => clamp(offsetM / CLEARLY_ASIDE_M, -1, 1);
  return sum(directionsOf(savedLines), (direction, index) => {
    const [saved, pinned] = [savedLines[index], newLines[index]];
    const stretchSide = (line) => side(dot2(subtract2(middleOf(line), crossing), direction));
    const userSide = (line) => side(mean(line.pins, (pin) => offsetFrom(saved, toPlan(pin.standpoint))));
    return stretchSide(saved) * stretchSide(pinned) + STANDPOINT_WEIGHT * userSide(saved) * userSide(pinned);
  });
}

/** The new pins set exactly on the saved lines, so that old and new layouts share the same two. */
function onSavedLines(savedLines, newLines) {
  const pins = newLines.flatMap((line, index) =>
    line.pins.map((pin) => {
      const place = toPlan(pin.position);
      const gapM = Math.abs(offsetFrom(savedLines[index], place));
      const onLine = moveAlong2(place, normalTowards(savedLines[index], place), -gapM);
      return { ...pin, position: fromPlan(onLine, pin.position[1]) };
    }),
  );
  return linesThrough(pins);
}

/**
 * Gives both `fits`, the likelier first, and whether it `isConvincing`. A fit has the `transform` from the site's frame
 * to that of the new pins, and the new `lines` in the site's frame.
 */
export function matchLines(savedLines, newLines) {
  requireSameAngle(savedLines, newLines);
  const fits = [1, -1].map((stepM) => {
    const { transform } = fitLevelTransform(handlesOf(savedLines, 1), handlesOf(newLines, stepM));
    return { transform, lines: onSavedLines(savedLines, moveLines(newLines, invertRigid(transform))) };
  });
  // Half a turn changes the sign of the likeness, and nothing else.
  const likeness = likenessOf(savedLines, fits[0].lines);
  return { fits: likeness < 0 ? fits.reverse() : fits, isConvincing: Math.abs(likeness) >= CONVINCING_LIKENESS };
}
