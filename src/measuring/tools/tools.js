import { angleBetweenDeg, toDegrees } from "../../geometry/angles.js";
import { distanceInPlan } from "../../geometry/vector2.js";
import { pathLength, subtract } from "../../geometry/vector3.js";
import { checkNewestSide, closedOutline, measureArea } from "./area.js";
import { circleOutline, measureCircle } from "./circle.js";

export const MARKER_CATEGORIES = ["socket", "switch", "light", "pipe", "custom"];

const measureChain = (points) => ({ value: pathLength(points), extras: {} });
const measureHeight = ([top, foot]) => ({ value: top[1] - foot[1], extras: {} });
const measureAngle = ([a, corner, b]) => ({
  value: angleBetweenDeg(subtract(a, corner), subtract(b, corner)),
  extras: {},
});

function measureSlope([a, b]) {
  const rise = Math.abs(b[1] - a[1]);
  const run = distanceInPlan(a, b);
  return { value: toDegrees(Math.atan2(rise, run)), extras: { grade: run > 0 ? (100 * rise) / run : null, rise, run } };
}

const SPOT_MARKER = { leastPoints: 1, mostPoints: 1 };
const ANALYSIS = { isUndoneWhole: true };

/**
 * The tools of the camera and the model viewer, by the kind of measurement or category of marker that each makes.
 * `measure` gives the main value and the extra readings, and `outline` the line to draw, where that is not the points.
 * The last four need a whole scan, and get their values in analyses.js.
 */
export const TOOLS = {
  distance: { leastPoints: 2, measure: measureChain },
  area_surface: { leastPoints: 3, measure: measureArea, check: checkNewestSide, outline: closedOutline },
  height: { leastPoints: 2, mostPoints: 2, measure: measureHeight, isUndoneWhole: true },
  circle: { leastPoints: 3, mostPoints: 3, measure: measureCircle, outline: circleOutline },
  slope: { leastPoints: 2, mostPoints: 2, measure: measureSlope },
  angle: { leastPoints: 3, mostPoints: 3, measure: measureAngle },
  socket: SPOT_MARKER,
  switch: SPOT_MARKER,
  light: SPOT_MARKER,
  custom: SPOT_MARKER,
  pipe: { leastPoints: 2, measure: measureChain },
  volume: { leastPoints: 3, check: checkNewestSide, outline: closedOutline },
  cylinder: ANALYSIS,
  flatness: ANALYSIS,
  cutFill: ANALYSIS,
};

export const QUANTITY_OF_READING = {
  distance: "length",
  area_surface: "area",
  area_plan: "area",
  perimeter: "length",
  height: "length",
  circle: "joinery",
  circumference: "length",
  area_circle: "area",
  slope: "angle",
  grade: "percent",
  rise: "length",
  run: "length",
  angle: "angle",
  pipe: "length",
  volume: "volume",
  above: "volume",
  below: "volume",
  scanned: "percent",
  base_slope: "angle",
  cylinder: "joinery",
  straight_run: "length",
  misfit: "joinery",
  arc: "angle",
  flatness: "joinery",
  bow: "joinery",
  out_of_plumb: "percent",
  out_of_level: "percent",
  tilt: "angle",
  noise: "joinery",
  hollow: "joinery",
  hump: "joinery",
  area_judged: "area",
  cutFill: "volume",
  cut: "volume",
  fill: "volume",
  residual: "joinery",
  area_compared: "area",
};

export const hasEnoughPoints = ({ tool, points }) => points.length >= TOOLS[tool].leastPoints;
export const hasAllPoints = ({ tool, points }) => points.length === TOOLS[tool].mostPoints;
