// An SVG's unit is `unitM` metres of the drawing, and its y runs down.
import { inChunks } from "../../utils/jobs.js";
import { colours } from "../../utils/theme.js";
import { escapeMarkup } from "../markup.js";
import { isAnnotation, pointOnArc, sweepOfArcDeg } from "./drawing.js";
import { POINTS_PER_STEP } from "./layout/bounds.js";
import { DASH_PT, penOf, STROKE_WIDTHS_PT } from "./pens.js";

const TINT_OPACITY = 0.12;
// A white rim keeps text readable across a line. It is this share of the text's size.
const HALO = 0.25;
const MARK_STROKE_PT = 0.9;

const rounded = (value) => Math.round(value * 100) / 100;
const pair = (point, unitM) => `${rounded(point[0] / unitM)} ${rounded(-point[1] / unitM)}`;
const pairsOf = (points, unitM) => points.map((point) => pair(point, unitM)).join(" ");

function arcSvg(arc, unitM) {
  const [start, end] = [arc.fromDeg, arc.toDeg].map((degrees) => pair(pointOnArc(arc, degrees), unitM));
  const radius = rounded(arc.radiusM / unitM);
  return `<path fill="none" d="M${start}A${radius} ${radius} 0 ${Number(sweepOfArcDeg(arc) > 180)} 0 ${end}"/>`;
}

function circleSvg({ centre, radiusM, isSolid }, unitM, pen) {
  const fill = isSolid ? ` fill="${pen.line}"` : "";
  return `<circle transform="translate(${pair(centre, unitM)})" r="${rounded(radiusM / unitM)}"${fill}/>`;
}

function textSvg({ point, text, sizeM, isBold, angleDeg }, unitM, pen) {
  const size = sizeM / unitM;
  return [
    `<text transform="translate(${pair(point, unitM)}) rotate(${rounded(-angleDeg)})" font-size="${rounded(size)}"`,
    isBold ? ` font-weight="700"` : "",
    ` fill="${pen.text}" stroke="${colours.white}" stroke-width="${rounded(size * HALO)}" paint-order="stroke">`,
    `${escapeMarkup(text)}</text>`,
  ].join("");
}

function* pathSvg(item, unitM) {
  const isLine = item.type === "line";
  const pieces = [];
  for (const points of isLine ? [item.points] : item.rings) {
    yield* inChunks(points.length, POINTS_PER_STEP, (start, end) => {
      pieces.push(start === 0 ? "M" : " ", pairsOf(points.slice(start, end), unitM));
    });
    if (!isLine) pieces.push("Z");
  }
  return `<path ${isLine ? 'fill="none" ' : ""}d="${pieces.join("")}"/>`;
}

/** A job: geometry and texts, drawn with one pen. */
export function* partsSvg(parts, unitM, pen) {
  const pieces = [];
  for (const part of parts) {
    if (part.type === "arc") pieces.push(arcSvg(part, unitM));
    else if (part.type === "circle") pieces.push(circleSvg(part, unitM, pen));
    else if (part.type === "text") pieces.push(textSvg(part, unitM, pen));
    else pieces.push(yield* pathSvg(part, unitM));
  }
  return pieces.join("");
}

function fillAttributes(fill, pen) {
  if (fill === "tint") return `fill="${pen.line}" fill-opacity="${TINT_OPACITY}"`;
  return `fill="${{ solid: pen.line, white: colours.white }[fill] ?? "none"}"`;
}

/** A job: the lines, polygons, circles and arcs of a layout, in its own points. */
export function* geometrySvg({ drawing, metresPerPt }) {
  const pieces = [];
  for (const layer of drawing.layers) {
    const pen = penOf(layer);
    const dashes = layer.isDashed ? ` stroke-dasharray="${DASH_PT.join(" ")}"` : "";
    pieces.push(`<g stroke="${pen.line}" stroke-width="${pen.widthPt}" ${fillAttributes(layer.fill, pen)}${dashes}>`);
    const geometry = layer.items.filter((item) => !isAnnotation(item));
    pieces.push(yield* partsSvg(geometry, metresPerPt, pen), "</g>");
  }
  return `<g class="geometry">${pieces.join("")}</g>`;
}

/** A job: the marks, labels and dimensions of a layout. */
export function* annotationsSvg({ annotations, metresPerPt }, unitM = metresPerPt) {
  const pieces = [];
  for (const { layer, item, parts } of annotations) {
    const pen = penOf(layer);
    const widthM = (item.type === "mark" ? MARK_STROKE_PT : STROKE_WIDTHS_PT.thin) * metresPerPt;
    pieces.push(`<g stroke="${pen.line}" stroke-width="${rounded(widthM / unitM)}" fill="${colours.white}">`);
    pieces.push(yield* partsSvg(parts, unitM, pen), "</g>");
  }
  return pieces.join("");
}

/** An SVG that shows what lies within `bounds`, as wide as its container. */
export function svgAround(content, { min, max }, unitM) {
  const size = [max[0] - min[0], max[1] - min[1]].map((lengthM) => rounded(lengthM / unitM));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="100%" viewBox="${pair([min[0], max[1]], unitM)} ${size.join(" ")}"`,
    ` font-family="Helvetica, Arial, sans-serif" text-anchor="middle" text-rendering="geometricPrecision"`,
    ` stroke-linejoin="round" fill-rule="evenodd">${content}</svg>`,
  ].join("");
}
