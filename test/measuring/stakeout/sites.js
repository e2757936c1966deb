import * as fc from "fast-check";
import { toRadians } from "../../../src/geometry/angles.js";
import { distance2, fromPlan, rotate2 } from "../../../src/geometry/vector2.js";
import { quadrantAt } from "../../../src/measuring/stakeout/quadrant.js";
import { withPin } from "../../../src/measuring/stakeout/referenceLines.js";
import { TEMPLATES } from "../../../src/measuring/stakeout/templates.js";

export const STANDPOINT = [2, 2];

export const between = (min, max) => fc.double({ min, max, noNaN: true });
export const refusal = (name) => `stakeout.refusals.${name}`;

export const pinAt = (place, standpoint = STANDPOINT) => ({
  position: fromPlan(place, 0),
  standpoint: fromPlan(standpoint, 1.4),
  sampleCount: 20,
  rmsM: 0.003,
});

export const linesAt = (places, standpoint) => places.map((place) => pinAt(place, standpoint)).reduce(withPin, []);

/** Places on two kerbs that cross at the origin, with A along x. */
export function kerbPlaces(angleDeg, alongA = [1, 5], alongB = [1, 5]) {
  return [...alongA.map((x) => [x, 0]), ...alongB.map((alongM) => rotate2([alongM, 0], toRadians(angleDeg)))];
}

export const kerbs = (angleDeg = 90) => linesAt(kerbPlaces(angleDeg));

export function design(template, inputs, lines = kerbs()) {
  return TEMPLATES[template].design({ fromAM: 0, fromBM: 0, ...inputs }, quadrantAt(lines, STANDPOINT));
}

export function expectPlaces(places, expected, withinM = 1e-6) {
  expect(places).toHaveLength(expected.length);
  places.forEach((place, index) => expect(distance2(place, expected[index])).toBeLessThanOrEqual(withinM));
}

/** The tables of a stake-out with one layout. `marks` are the fields of its marked targets, in order. */
export function siteWith(template, inputs, { lines = kerbs(), marks = [], tapedM = {}, controlPoints = [] } = {}) {
  const unmarked = { layoutId: "layout", markedPos: null, errorM: null, driftM: null };
  const { points } = design(template, inputs, lines);
  return {
    referenceLines: lines,
    controlPoints,
    layouts: [{ id: "layout", number: 1, template, tapedM }],
    stakeTargets: points.map((designPos, index) => ({ ...unmarked, number: index + 1, designPos, ...marks[index] })),
  };
}
