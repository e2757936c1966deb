// What a stake-out draws over the camera and on its picture, in the site frame. See measurements/itemShapes.js.
import { range, sum } from "d3-array";
import { heightAt, isSeenAt } from "../../geometry/heightGrid/heightGrid.js";
import { add2, distance2, fromPlan, rotate2, toPlan } from "../../geometry/vector2.js";
import { midpoint } from "../../geometry/vector3.js";
import { guidedTargetOf, isMarked } from "../../measuring/stakeout/layouts.js";
import { pinsOf } from "../../measuring/stakeout/referenceLines.js";
import { colours } from "../../utils/theme.js";
import { controlPointName } from "./names.js";

export const LINE_TONES = { A: "cyan", B: "violet" };

// Each label is a view that moves on every frame.
const MOST_LABELLED_TARGETS = 12;

const TARGET_RING = { radiusM: 0.08, corners: 24 };

/** Gives the function that sets a point in plan on the ground: as scanned, or else at the height of the nearer pins. */
export function groundPlacer(lines, ground) {
  const pins = pinsOf(lines).map((pin) => pin.position);
  return function onGround(place) {
    if (ground && isSeenAt(ground, ...place)) return fromPlan(place, heightAt(ground, ...place));
    const weightOf = (pin) => 1 / (1 + distance2(place, toPlan(pin)) ** 2);
    return fromPlan(place, sum(pins, (pin) => weightOf(pin) * pin[1]) / sum(pins, weightOf));
  };
}

export function lineShape({ name, start, end }) {
  const points = end ? [start, end] : [start];
  const label = { point: midpoint(start, end ?? start), text: name };
  return { colour: colours[LINE_TONES[name]].DEFAULT, line: points, dots: points, labels: [label] };
}

export function referenceShapes({ referenceLines, controlPoints }, format) {
  const controlShape = {
    colour: colours.pink.DEFAULT,
    dots: controlPoints.map((point) => point.position),
    labels: controlPoints.map((point) => ({ point: point.position, text: controlPointName(point, format) })),
  };
  return [...referenceLines.map(lineShape), controlShape];
}

function pegShape(targets, points, isRing) {
  const labels = targets.map(({ number }, index) => ({ point: points[index], text: String(number) }));
  return {
    colour: colours.blue.DEFAULT,
    line: isRing ? [...points, points[0]] : points,
    dots: points,
    labels: targets.length > MOST_LABELLED_TARGETS ? [] : labels,
  };
}

/** A layout as it is designed. */
export function layoutShape({ targets, points, isClosed }, onGround) {
  return pegShape(targets, points.map(onGround), isClosed);
}

const markedPointOf = (target) => fromPlan(target.markedPos, target.markedHeightM);

/** A layout as it was marked, once all of it is. */
export function asMarkedShapes({ targets, isClosed }) {
  return targets.every(isMarked) ? [pegShape(targets, targets.map(markedPointOf), isClosed)] : [];
}

function targetShape(foot, isOnTarget) {
  const { radiusM, corners } = TARGET_RING;
  const ring = range(corners + 1).map((index) =>
    fromPlan(add2(toPlan(foot), rotate2([radiusM, 0], (2 * Math.PI * index) / corners)), foot[1]),
  );
  return { colour: colours[isOnTarget ? "green" : "red"].DEFAULT, line: ring, dots: [foot], filled: true };
}

/** A layout with its marks, and a ring round the target. `heightM` is the target's, where the reticle has found it. */
export function guideShapes(layout, onGround, { isOnTarget, heightM }) {
  const marks = { colour: colours.green.DEFAULT, dots: layout.targets.filter(isMarked).map(markedPointOf) };
  const target = guidedTargetOf(layout);
  if (!target) return [layoutShape(layout, onGround), marks];

  const foot = heightM === null ? onGround(target.designPos) : fromPlan(target.designPos, heightM);
  const design = layoutShape(layout, (place) => (place === target.designPos ? foot : onGround(place)));
  // The target's own number would hide the spot that is being aimed at.
  const labels = design.labels.filter((label) => label.point !== foot);
  return [{ ...design, labels }, marks, targetShape(foot, isOnTarget)];
}
