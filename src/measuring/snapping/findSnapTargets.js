// The depth picture rounds every edge, so seams and corners are taken from where fitted planes meet.
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { NORMAL_REACH_M, pixelOf, surfaceOfDepth } from "../../geometry/samples/depthFrame.js";
import { clamp } from "../../utils/limits.js";
import { targetsWherePlanesMeet } from "./planeMeetings.js";
import { NO_SNAP_TARGETS } from "./snapTo.js";

// The square that is fitted reaches this far from its middle: in metres close up, and in pixels far off.
const LEAST_REACH_M = 0.16;
const LEAST_REACH_PIXELS = 24;
const MOST_SAMPLES_ACROSS = 56;

const SAMPLES_ACROSS_CELL = 3;
const LEAST_SAMPLES_IN_PLANE = 60;
const PLANE_TOLERANCE_M = 0.012;
const MOST_PLANES = 6;

function squareAround({ column, row, widthM }, { width, height }) {
  const reach = Math.max(LEAST_REACH_PIXELS, LEAST_REACH_M / widthM);
  return {
    left: clamp(Math.round(column - reach), 0, width),
    right: clamp(Math.round(column + reach), 0, width),
    top: clamp(Math.round(row - reach), 0, height),
    bottom: clamp(Math.round(row + reach), 0, height),
    stride: Math.ceil((2 * reach) / MOST_SAMPLES_ACROSS),
  };
}

/** What `snapTo` can snap to near a point in view: `{ corners: [point], seams: [[start, end]] }`. */
export function* findSnapTargets(depthFrame, nearPoint) {
  const pixel = pixelOf(depthFrame, nearPoint);
  if (!pixel) return NO_SNAP_TARGETS;

  const square = squareAround(pixel, depthFrame);
  const spacingM = square.stride * pixel.widthM;
  const surface = yield* surfaceOfDepth(depthFrame, square);
  const planes = yield* findPlanes(surface, {
    cellM: Math.max(2 * NORMAL_REACH_M, SAMPLES_ACROSS_CELL * spacingM),
    toleranceM: PLANE_TOLERANCE_M,
    leastAreaM2: LEAST_SAMPLES_IN_PLANE * spacingM ** 2,
  });
  // The bent normals along an edge can pass for a narrow plane of their own.
  const broadPlanes = planes.filter((plane) => plane.widthRmsM > (NORMAL_REACH_M + spacingM) / 2);
  return yield* targetsWherePlanesMeet(surface, broadPlanes.slice(0, MOST_PLANES));
}
