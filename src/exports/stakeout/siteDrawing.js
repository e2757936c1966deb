import { extent, pairs } from "d3-array";
import { edgesOf, signedAreaOf } from "../../geometry/polygon.js";
import { add2, direction2, distance2, dot2, normalize2, scale2, toPlan } from "../../geometry/vector2.js";
import { isOnTarget } from "../../measuring/stakeout/guidance.js";
import { isMarked, layoutsOf } from "../../measuring/stakeout/layouts.js";
import {
  angleOfLinesDeg,
  crossingOf,
  directionsOf,
  stretchOf,
  turnOfLinesDeg,
} from "../../measuring/stakeout/referenceLines.js";
import { dimension, label, line, mark, planFrame, polygon } from "../drawings/drawing.js";
import { controlPointName } from "./names.js";
import { LINE_TONES } from "./siteShapes.js";

const LINE_OVERRUN_M = 0.5;
const MOST_DIMENSIONED_BAYS = 8;
const MOST_NUMBERED_TARGETS = 25;
const UP_RIGHT = normalize2([1, 1]);

/** The drawing has the lines' crossing at its origin, line A level, and line B rising from it. */
function siteToDrawing(lines) {
  return planFrame(crossingOf(lines), scale2(directionsOf(lines)[0], turnOfLinesDeg(lines) < 0 ? 1 : -1));
}

/** Each line's direction from the origin, in the drawing. */
function axesOf(lines, toDrawing) {
  return directionsOf(lines).map((direction) => toDrawing(add2(crossingOf(lines), direction)));
}

/** A line is solid between its pins, and dashed as far as anything in the drawing reaches. */
function lineLayers({ name }, stretch, axis, allPoints) {
  const [fromM, toM] = extent([[0, 0], ...stretch, ...allPoints], (point) => dot2(point, axis));
  const ends = [fromM - LINE_OVERRUN_M, toM + LINE_OVERRUN_M].map((alongM) => scale2(axis, alongM));
  const pinned = [
    line(stretch),
    ...stretch.map((pin) => mark(pin, "dot")),
    label(ends[1], [], { heading: name, towards: axis }),
  ];
  return [
    { name: `LINE_${name}_EXTENDED`, tone: LINE_TONES[name], isDashed: true, items: [line(ends)] },
    { name: `LINE_${name}`, tone: LINE_TONES[name], stroke: "thick", items: pinned },
  ];
}

function figureOf({ points, isClosed }) {
  if (isClosed) return [polygon(points)];
  return points.length > 1 ? [line(points)] : [];
}

/** `[start, end, row]` of each dimension between a layout's points. */
function sizesOf({ points, isClosed, template }) {
  if (isClosed) {
    const sides = edgesOf(signedAreaOf(points) < 0 ? points : [...points].reverse()).map((side) => [...side, 1]);
    return template === "rect_offsets" ? [...sides, [points[0], points[2], 0]] : sides;
  }
  const stretches = pairs(points).map((stretch) => [...stretch, 1]);
  if (stretches.length < 2) return stretches;
  const bays = stretches.length > MOST_DIMENSIONED_BAYS ? stretches.slice(0, 1) : stretches;
  return [...bays, [points[0], points.at(-1), 2]];
}

/** The same from each line to the first point, unless that lies on the line. */
function offsetsOf({ points: [first] }, axes) {
  const feet = axes.map((axis) => scale2(axis, dot2(first, axis)));
  return feet.filter((foot) => !isOnTarget(distance2(first, foot))).map((foot) => [foot, first, 0]);
}

/** A corner's number stands outside the layout, and a row's on the side that has no dimensions. */
function numberSideOf({ points, isClosed }, index) {
  if (points.length === 1) return UP_RIGHT;
  const [x, y] = isClosed
    ? direction2(points.at(index - 1), points[(index + 1) % points.length])
    : direction2(points[0], points[1]);
  return isClosed && signedAreaOf(points) < 0 ? [-y, x] : [y, -x];
}

/** A long row has a number only at every few posts. */
function targetItems(layout) {
  const stride = Math.ceil(layout.points.length / MOST_NUMBERED_TARGETS);
  // An outline that does not close ends short of its first corner, at a place that is no target.
  const points = layout.missesItsStart ? layout.points.slice(0, -1) : layout.points;
  return points.flatMap((point, index) => {
    const number = { heading: String(layout.targets[index].number), towards: numberSideOf(layout, index) };
    return index % stride === 0 ? [mark(point, "ring"), label(point, [], number)] : [mark(point, "ring")];
  });
}

const namedMark = (point, symbol, text) => [mark(point, symbol), label(point, text, { towards: UP_RIGHT })];

function siteDrawing({ lines, layouts, controlPoints = [], standpoint, isDimensioned }, format) {
  const toDrawing = siteToDrawing(lines);
  const axes = axesOf(lines, toDrawing);
  const drawn = layouts.map((layout) => ({ ...layout, points: layout.points.map(toDrawing) }));
  const allPoints = drawn.flatMap((layout) => layout.points);

  const angle = label([0, 0], format.show("angle", angleOfLinesDeg(lines)), {
    towards: direction2(add2(...axes), [0, 0]),
  });
  const dimensions = drawn
    .flatMap((layout) => [...sizesOf(layout), ...offsetsOf(layout, axes)])
    .map(([start, end, row]) => dimension(start, end, format.show("length", distance2(start, end)), { row }));
  const marks = layouts
    .flatMap((layout) => layout.targets.filter(isMarked))
    .map((target) => mark(toDrawing(target.markedPos), "cross"));
  const controls = controlPoints.flatMap((point) =>
    namedMark(toDrawing(toPlan(point.position)), "triangle", controlPointName(point, format)),
  );
  const user = standpoint ? namedMark(toDrawing(standpoint), "dot", format.t("stakeout.form.you")) : [];

  const layers = [
    ...lines.flatMap((each, index) => lineLayers(each, stretchOf(each).map(toDrawing), axes[index], allPoints)),
    { name: "LAYOUT", tone: "blue", stroke: "medium", fill: "tint", items: drawn.flatMap(figureOf) },
    { name: "DIMENSIONS", items: isDimensioned ? [angle, ...dimensions] : [angle] },
    { name: "CONTROL_POINTS", tone: "pink", items: [...controls, ...user] },
    { name: "TARGETS", tone: "blue", items: drawn.flatMap(targetItems) },
    { name: "MARKS", tone: "green", items: marks },
  ];
  return { layers };
}

export function drawingOfRecord(record, format) {
  const { referenceLines: lines, controlPoints } = record;
  return siteDrawing({ lines, layouts: layoutsOf(record), controlPoints, isDimensioned: true }, format);
}

/** A layout that is being typed, with the user's `standpoint` if it is known. Its sizes stand in the form beside it. */
export function drawingOfSketch({ lines, sketch, firstNumber, standpoint }, format) {
  const targets = sketch.points.map((_, index) => ({ number: firstNumber + index, markedPos: null }));
  return siteDrawing({ lines, standpoint, layouts: targets.length > 0 ? [{ ...sketch, targets }] : [] }, format);
}
