import { range } from "d3-array";
import { wholeUnitsFor } from "../../utils/limits.js";
import { leadingSidesOf, problemOfPath, walkSides } from "./outline.js";
import { pointAtOffsets, stepFrom } from "./quadrant.js";

const MOST_BAYS = 100;

export const SIDE_COUNTS = { least: 3, most: 24 };

export const FIELD_RULES = {
  size: { quantity: "length", above: 0, most: 100 },
  offset: { quantity: "length", least: 0, most: 100, whenEmpty: 0 },
  angle: { quantity: "angle", above: 0, below: 360 },
  bays: { quantity: "count", least: 1, most: MOST_BAYS },
};

function fromFirstCorner(quadrant, offsets, lineName, steps) {
  const first = pointAtOffsets(quadrant, offsets);
  return steps.map((step) => stepFrom(first, quadrant, lineName, step));
}

function rectangle({ lengthM, widthM, ...offsets }, quadrant) {
  const corners = [
    [0, 0],
    [lengthM, 0],
    [lengthM, widthM],
    [0, widthM],
  ];
  return { points: fromFirstCorner(quadrant, offsets, "A", corners) };
}

function pointFromLine({ lineName, alongM, offsetM }, quadrant) {
  return { points: [stepFrom(quadrant.crossing, quadrant, lineName, [alongM, offsetM])] };
}

/** A division gives either its number of `bays`, or the `largestSpacingM` between its points. */
export function bayCountOf({ lengthM, bays, largestSpacingM }) {
  return bays ?? Math.max(1, wholeUnitsFor(lengthM, largestSpacingM));
}

function dividedLine(inputs, quadrant) {
  const bays = bayCountOf(inputs);
  if (bays > MOST_BAYS) {
    return { points: [], problem: { key: "stakeout.refusals.tooManyBays", values: { limit: MOST_BAYS } } };
  }
  const steps = range(bays + 1).map((index) => [(inputs.lengthM * index) / bays, 0]);
  return { points: fromFirstCorner(quadrant, inputs, inputs.lineName, steps) };
}

function outline({ sides, ...offsets }, quadrant) {
  const path = walkSides(sides);
  const problem = problemOfPath(path);
  return { points: fromFirstCorner(quadrant, offsets, "A", problem ? path : path.slice(0, -1)), problem };
}

/**
 * `design(inputs, quadrant)` gives the `points` in plan. Where the inputs make no layout it also gives the `problem`,
 * as `{ key, values }`, and the points then show how far they lead.
 */
export const TEMPLATES = {
  rect_offsets: { isClosed: true, design: rectangle },
  point_from_line: { isClosed: false, design: pointFromLine },
  divide_line: { isClosed: false, design: dividedLine },
  outline: { isClosed: true, design: outline },
};

/** What a form's preview shows: the design once the inputs are valid, and until then its start, as far as it is typed. */
export function sketchOf(template, { inputs, isValid }, quadrant) {
  if (isValid) {
    const { points, problem } = TEMPLATES[template].design(inputs, quadrant);
    const { isClosed } = TEMPLATES[template];
    return problem ? { template, points, problem, missesItsStart: isClosed } : { template, points, isClosed };
  }
  const hasStart = Number.isFinite(inputs.fromAM) && Number.isFinite(inputs.fromBM);
  const points = hasStart ? fromFirstCorner(quadrant, inputs, "A", walkSides(leadingSidesOf(inputs.sides))) : [];
  return { template, points, isClosed: false };
}
