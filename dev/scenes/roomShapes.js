// On a wall, x runs to the right and y up as seen from its free side, and z comes out of it.
// An opening is `{ kind, startM, widthM, sillM, heightM, revealM }`. A "door" is shut, a "doorway" is open, and a
// "window" has a frame. Its glass is left out, since the sensor sees none.
import { range } from "d3-array";
import earcut from "earcut";
import { FACE_CLASS } from "../../src/geometry/mesh.js";
import { edgesOf } from "../../src/geometry/polygon.js";
import { fromAxes } from "../../src/geometry/transform.js";
import { direction2, distance2, fromPlan } from "../../src/geometry/vector2.js";
import { cross, UP } from "../../src/geometry/vector3.js";
import { CEILING, FLOOR, PLASTER } from "./looks.js";
import { facing, rectangle, transformShape } from "./shapes.js";

const FRAME_WIDTH_M = 0.06;
const DOWN = [0, -1, 0];

const DOOR = { colour: "#7D9B8A", faceClass: FACE_CLASS.door };
const FRAME = { colour: "#FFFFFF", faceClass: FACE_CLASS.window };

const panel = (min, max, depthM = 0) => rectangle(min, max).map(([x, y]) => [x, y, -depthM]);

function bandBetween(outer, inner, look) {
  return edgesOf(range(4)).map(([from, to]) => ({
    ...look,
    corners: [outer[from], outer[to], inner[to], inner[from]],
  }));
}

function recessOf({ kind, startM, widthM, sillM, heightM, revealM }) {
  const outline = (insetM, depthM) =>
    panel([startM + insetM, sillM + insetM], [startM + widthM - insetM, sillM + heightM - insetM], depthM);
  const back = outline(0, revealM);
  const [sill, ...reveals] = bandBetween(outline(0, 0), back, PLASTER);
  const fillings = {
    door: [{ ...DOOR, corners: back }],
    doorway: [],
    window: bandBetween(back, outline(FRAME_WIDTH_M, revealM), FRAME),
  };
  return [sillM > 0 ? sill : { ...sill, ...FLOOR }, ...reveals, ...fillings[kind]];
}

/** A wall from `left` to `right` in plan. Its openings are listed from the left. */
export function wall({ left, right, heightM: topM, openings, colour }) {
  const pieces = [];
  let reachedM = 0;
  for (const { startM, widthM, sillM, heightM } of openings) {
    pieces.push(panel([reachedM, 0], [startM, topM]));
    reachedM = startM + widthM;
    pieces.push(panel([startM, sillM + heightM], [reachedM, topM]));
    if (sillM > 0) pieces.push(panel([startM, 0], [reachedM, sillM]));
  }
  pieces.push(panel([reachedM, 0], [distance2(left, right), topM]));

  const along = fromPlan(direction2(left, right), 0);
  return transformShape(fromAxes([along, UP, cross(along, UP)], fromPlan(left, 0)), [
    ...pieces.map((corners) => ({ corners, colour, faceClass: FACE_CLASS.wall })),
    ...openings.flatMap(recessOf),
  ]);
}

function covering(outline, heightM, direction, look) {
  const corners = earcut(outline.flat()).map((index) => fromPlan(outline[index], heightM));
  return range(0, corners.length, 3).map((first) => facing(direction, corners.slice(first, first + 3), look));
}

/**
 * A floor at height 0, walls and a ceiling. The outline runs from left to right as seen from inside, and each opening
 * names its `wall` by the corner where that wall starts.
 */
export function emptyRoom({ outline, heightM, openings, colour }) {
  const walls = edgesOf(outline).flatMap(([left, right], index) =>
    wall({ left, right, heightM, openings: openings.filter((opening) => opening.wall === index), colour }),
  );
  return [...covering(outline, 0, UP, FLOOR), ...walls, ...covering(outline, heightM, DOWN, CEILING)];
}
