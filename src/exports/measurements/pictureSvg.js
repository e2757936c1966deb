import { dotsPath, lineInView, linesPath, placeInView } from "../../geometry/projection.js";
import { meanPoint2 } from "../../geometry/vector2.js";
import { clamp } from "../../utils/limits.js";
import { RAMPS } from "../../utils/ramps.js";
import { colours } from "../../utils/theme.js";
import { escapeMarkup } from "../markup.js";

// Every picture is drawn at this width, so that lines and pills have one size whatever the screen was.
const WIDTH = 300;
export const PILL = { height: 22, fontSize: 13, characterWidth: 7.6, padding: 8, lift: 20 };
const KEY = { height: 30, barHeight: 7, margin: 6, fontSize: 11 };
const FONT = 'font-family="Helvetica, Arial, sans-serif" font-weight="700"';

function strokeSvg(path, colour, width, more = "") {
  const style = `stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return path ? `<path d="${path}" ${style} ${more}/>` : "";
}

/** A ramp along the picture's foot, with `texts` at its start, middle and end. */
function colourKeySvg({ width, height }, { ramp, texts }) {
  const barWidth = width - 2 * KEY.margin;
  const step = barWidth / RAMPS[ramp].length;
  const rect = (x, y, across, down, fill) =>
    `<rect x="${x}" y="${y}" width="${across}" height="${down}" fill="${fill}"/>`;
  const top = height - KEY.height;
  const bar = RAMPS[ramp].map((colour, index) =>
    rect(KEY.margin + index * step, top + KEY.margin, step, KEY.barHeight, colour),
  );
  const words = ["start", "middle", "end"].map((anchor, index) => {
    const place = `x="${KEY.margin + (index * barWidth) / 2}" y="${height - KEY.margin}" text-anchor="${anchor}"`;
    return `<text ${place} ${FONT} font-size="${KEY.fontSize}" fill="${colours.white}">${escapeMarkup(texts[index])}</text>`;
  });
  return [rect(0, top, width, KEY.height, colours.ink.DEFAULT), ...bar, ...words].join("");
}

function shapeSvg(view, { colour, line = [], dots = [], filled, colourKey }) {
  if (colourKey) return colourKeySvg(view, colourKey);
  const linePath = linesPath(view, [line]);
  const dotPath = dotsPath(view, dots);
  return [
    strokeSvg(linePath, colours.white, 4.5, filled ? `fill="${colour}" fill-opacity="0.2"` : 'fill="none"'),
    strokeSvg(linePath, colour, 2.5, 'fill="none"'),
    strokeSvg(dotPath, colours.white, 11),
    strokeSvg(dotPath, colour, 7),
  ].join("");
}

/** A numbered label keys its shape to the tables, so it moves onto the part of the shape that is in view. */
function placeOfLabel(view, label, { line = [] }) {
  const place = placeInView(view, label.point);
  if (place || label.number === undefined) return place;
  const visible = lineInView(view, line);
  return visible.length > 0 ? meanPoint2(visible) : null;
}

const overlaps = (a, b) => Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < PILL.height;

// The rows to try, from the pill's own, until it covers no other.
const ROW_SHIFTS = [0, -1, 2, -2, 3, -3, 4];

/** Where each label's pill goes: inside the picture, and off the other pills where there is room. */
export function pillsOn(view, shapes) {
  const pills = [];
  for (const shape of shapes) {
    for (const label of shape.labels ?? []) {
      const place = placeOfLabel(view, label, shape);
      if (!place) continue;
      const text = label.number === undefined ? label.text : `${label.number} · ${label.text}`;
      const width = text.length * PILL.characterWidth + 2 * PILL.padding;
      const x = clamp(place[0], width / 2 + 2, view.width - width / 2 - 2);
      const choices = ROW_SHIFTS.map((shift) => {
        const y = clamp(place[1] - PILL.lift + shift * (PILL.height + 2), PILL.height, view.height - PILL.height);
        return { x, y, width, text, colour: shape.colour };
      });
      pills.push(choices.find((choice) => !pills.some((other) => overlaps(choice, other))) ?? choices[0]);
    }
  }
  return pills;
}

function pillSvg({ x, y, width, text, colour }) {
  const box = `x="${x - width / 2}" y="${y - PILL.height / 2}" width="${width}" height="${PILL.height}"`;
  const font = `${FONT} font-size="${PILL.fontSize}"`;
  return [
    `<rect ${box} rx="${PILL.height / 2}" fill="${colours.white}" stroke="${colour}" stroke-width="2"/>`,
    `<text x="${x}" y="${y + PILL.fontSize * 0.35}" text-anchor="middle" ${font} fill="${colours.ink.DEFAULT}">`,
    `${escapeMarkup(text)}</text>`,
  ].join("");
}

export function viewOf({ viewProjection, width, height }) {
  return { viewProjection, width: WIDTH, height: (WIDTH * height) / width };
}

function framedSvg(view, parts) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${view.width} ${view.height}">${parts.join("")}</svg>`;
}

/** The lines and dots of shapes, as a snapshot's camera saw them. */
export function overlaySvg(snapshot, shapes) {
  const view = viewOf(snapshot);
  return framedSvg(
    view,
    shapes.map((shape) => shapeSvg(view, shape)),
  );
}

/** A snapshot's picture with shapes and their pills on it. */
export function pictureSvg(snapshot, shapes, jpegBase64) {
  const view = viewOf(snapshot);
  return framedSvg(view, [
    `<image width="${view.width}" height="${view.height}" href="data:image/jpeg;base64,${jpegBase64}"/>`,
    ...shapes.map((shape) => shapeSvg(view, shape)),
    ...pillsOn(view, shapes).map(pillSvg),
  ]);
}
