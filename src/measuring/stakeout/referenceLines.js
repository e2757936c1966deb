// `lines` is line A and then line B, each through two pins. A pin is `{ position, sampleCount, rmsM, standpoint }`,
// where the standpoint is where the phone was. Nothing here depends on which way round a line was pinned.
import { max, min } from "d3-array";
import { turnBetweenDeg } from "../../geometry/angles.js";
import { crossingOfLines, distanceToSegment, inFrontOfLine } from "../../geometry/lines.js";
import {
  direction2,
  distance2,
  dot2,
  midpoint2,
  perpendicular2,
  scale2,
  subtract2,
  toPlan,
} from "../../geometry/vector2.js";
import { isAtLeast, isAtMost } from "../../utils/limits.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";

export const LINE_NAMES = ["A", "B"];
export const PIN_NAMES = ["A1", "A2", "B1", "B2"];
export const ADVISED_PIN_GAP_M = 3;

const LEAST_PIN_GAP_M = 1;
const NEARLY_PARALLEL_DEG = 20;

export const pinsOf = (lines) => lines.flatMap((line) => line.pins);
export const arePinned = (lines) => pinsOf(lines).length === PIN_NAMES.length;

/** The part of a line between its pins, in plan. */
export const stretchOf = (line) => [line.start, line.end].map(toPlan);
export const middleOf = (line) => midpoint2(...stretchOf(line));
export const pinGapOf = (line) => distance2(...stretchOf(line));

const endless = (line) => ({ point: middleOf(line), direction: direction2(...stretchOf(line)) });

export const crossingOf = (lines) => crossingOfLines(...lines.map(endless));

/** Each line's direction from the crossing towards its pinned stretch. */
export function directionsOf(lines) {
  const crossing = crossingOf(lines);
  return lines
    .map(endless)
    .map(({ point, direction }) => scale2(direction, dot2(subtract2(point, crossing), direction) < 0 ? -1 : 1));
}

/** The turn from A's stretch to B's, from −180° to 180°. */
export const turnOfLinesDeg = (lines) => turnBetweenDeg(...directionsOf(lines));
export const angleOfLinesDeg = (lines) => Math.abs(turnOfLinesDeg(lines));

/** How far a point lies from the endless line: positive on one side, and negative on the other. */
export const offsetFrom = (line, place) => inFrontOfLine(endless(line), place);

/** The direction, square to a line, in which a point lies from it. */
export function normalTowards(line, place) {
  return scale2(perpendicular2(endless(line).direction), offsetFrom(line, place) < 0 ? -1 : 1);
}

export const distanceToStretches = (lines, place) => min(lines, (line) => distanceToSegment(place, stretchOf(line)));

/** The lines through up to four pins. One that has only its first pin has no `end`. */
export function linesThrough(allPins) {
  return LINE_NAMES.map((name, index) => ({ name, pins: allPins.slice(2 * index, 2 * index + 2) }))
    .filter(({ pins }) => pins.length > 0)
    .map(({ name, pins }) => ({
      name,
      pins,
      start: pins[0].position,
      end: pins[1]?.position ?? null,
      sampleCount: min(pins, (pin) => pin.sampleCount),
      rmsM: max(pins, (pin) => pin.rmsM),
    }));
}

function requirePinsApart(line) {
  if (isAtLeast(pinGapOf(line), LEAST_PIN_GAP_M)) return;
  throw new Refusal("stakeout.refusals.pinsTooClose", {
    gap: amount("length", pinGapOf(line)),
    least: amount("length", LEAST_PIN_GAP_M),
    advised: amount("length", ADVISED_PIN_GAP_M),
  });
}

function requireCrossing(lines) {
  const turnDeg = Math.abs(turnBetweenDeg(...lines.map((line) => endless(line).direction)));
  const sharpestDeg = Math.min(turnDeg, 180 - turnDeg);
  if (!isAtMost(sharpestDeg, NEARLY_PARALLEL_DEG)) return;
  throw new Refusal("stakeout.refusals.nearlyParallel", {
    angle: amount("angle", sharpestDeg),
    least: amount("angle", NEARLY_PARALLEL_DEG),
  });
}

/** The lines with one more pin, or a refusal if that pin would make them unfit to stake out from. */
export function withPin(lines, pin) {
  const grown = linesThrough([...pinsOf(lines), pin]);
  if (grown.at(-1).end) requirePinsApart(grown.at(-1));
  if (arePinned(grown)) requireCrossing(grown);
  return grown;
}

export const withoutLastPin = (lines) => linesThrough(pinsOf(lines).slice(0, -1));
