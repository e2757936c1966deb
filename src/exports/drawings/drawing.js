// One description of a drawing becomes the page on screen (page.js), a report's figure (figures.js) and the DXF
// (dxf/writeDxf.js). A drawing is `{ title, layers }`, in metres, with x to the right and y UP. Later layers lie on top.
//
// A layer is `{ name, items }`, where `name` is its name in CAD, such as "WALLS". It may also have:
//
//   tone            "ink" (the default), "grey", or a colour of the theme: "blue", "orange" …
//   stroke          "thin" (the default), "medium", "thick" or "none"
//   isDashed
//   fill            "solid", "tint" or "white", for its polygons and circles. The DXF fills only solid polygons
//   keepsLabelsOff  no label may lie across its lines and polygons' edges. It is not for thousands of them
//
// Lines, polygons, circles and arcs are geometry, and have a true size. Marks, labels and dimensions are annotations,
// and have the same size on paper at any scale. Texts that would collide are moved. Where there is no room, those of
// the lowest `priority` are given up. One that `isDetail` waits for a scale of 1:100, or for the user to zoom in that
// far. Any item may have an `id`, which a tap on it reports.
import { toDegrees, toRadians } from "../../geometry/angles.js";
import {
  add2,
  cross2,
  direction2,
  distance2,
  dot2,
  midpoint2,
  perpendicular2,
  rotate2,
  subtract2,
} from "../../geometry/vector2.js";

export const line = (points, options) => ({ type: "line", points, ...options });

/** A polygon from several rings, some of which may be holes. */
export const shape = (rings, options) => ({ type: "shape", rings, ...options });
export const polygon = (ring, options) => shape([ring], options);
export const circle = (centre, radiusM, options) => ({ type: "circle", centre, radiusM, ...options });

/** Runs anticlockwise, in degrees from the x axis. */
export const arc = (centre, radiusM, fromDeg, toDeg) => ({ type: "arc", centre, radiusM, fromDeg, toDeg });
export const sweepOfArcDeg = ({ fromDeg, toDeg }) => (((toDeg - fromDeg) % 360) + 360) % 360;
export const pointOnArc = ({ centre, radiusM }, degrees) => add2(centre, rotate2([radiusM, 0], toRadians(degrees)));

/** One of the symbols in layout/symbols.js, such as "dot" or "cross". With `towards`, it stands out from its point. */
export const mark = (point, symbol, options) => ({ type: "mark", point, symbol, ...options });

/**
 * One line of text, or a list of lines, centred on a point. Its options are `isSmall`, `isRinged`, `angleDeg`, and:
 *
 *   heading   a bold first line, which wraps
 *   towards   a direction that sets it beside the point, as for the name of a mark
 *   slideM    with `towards`, for the label of a line: how far that line reaches to each side of the point
 *   within    a ring that it leaves only on a leader line
 */
export const label = (point, text, options) => ({ type: "label", point, lines: [text].flat(), ...options });

/** A label that runs along the way from `start` to `end`, on its left. */
export function labelAlong(start, end, text, options) {
  const direction = direction2(start, end);
  const angleDeg = toDegrees(Math.atan2(direction[1], direction[0]));
  const beside = { angleDeg, towards: perpendicular2(direction), slideM: distance2(start, end) / 2 };
  return label(midpoint2(start, end), text, { ...beside, ...options });
}

/**
 * A dimension line to the LEFT of the way from `start` to `end`, so outside a ring that runs clockwise. The option `row`
 * stacks them outwards from 1, and 0 lies on the way itself. `clearM` is the thickness of what it must stand clear of.
 */
export const dimension = (start, end, text, options) => ({ type: "dimension", start, end, text, ...options });

export const isAnnotation = ({ type }) => type === "mark" || type === "label" || type === "dimension";

/**
 * Gives the function that takes a point in plan, `[x, z]`, to a drawing that is seen from above and not mirrored.
 * `origin` lands on [0, 0], and the unit direction `rightwards` points to the right.
 */
export function planFrame(origin = [0, 0], rightwards = [1, 0]) {
  return function toDrawing(point) {
    const offset = subtract2(point, origin);
    return [dot2(offset, rightwards), cross2(offset, rightwards)];
  };
}
