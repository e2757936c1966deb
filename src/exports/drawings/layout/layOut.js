import { pairs, range, sort } from "d3-array";
import { edgesOf } from "../../../geometry/polygon.js";
import { distance2 } from "../../../geometry/vector2.js";
import { circle, line } from "../drawing.js";
import { widenBounds } from "./bounds.js";
import { boundsOfBox, boxOfSegment, createTakenBoxes, RIGHT } from "./boxes.js";
import { placesOfDimension, segmentsOfDimension } from "./dimensions.js";
import { farPlacesOf, nearPlacesOf } from "./labelPlaces.js";
import { drawMark, SYMBOL_RADIUS_PT } from "./symbols.js";
import { textBlockOf, textsIn } from "./textBlock.js";

const CELL_PT = 40;
const DETAIL_METRES_PER_PT = 0.036;

export function segmentsOf(item) {
  if (item.type === "line") return pairs(item.points);
  return item.type === "shape" ? item.rings.flatMap(edgesOf) : [];
}

function placeMark(item, { metresPerPt, lines }) {
  const sizeM = 2 * SYMBOL_RADIUS_PT * metresPerPt;
  const { centre, parts } = drawMark(item, metresPerPt);
  const box = { centre, direction: RIGHT, widthM: sizeM, heightM: sizeM };
  lines.take(box);
  return { box, parts };
}

/** A text may cross nothing. A leader may cross lines, but no text and no other leader. */
function takeFirstFree(places, { lines, texts }) {
  for (const place of places) {
    const leaderBox = place.leader && boxOfSegment(place.leader);
    if (!texts.isFree(place.box) || !lines.isFree(place.box) || (leaderBox && !texts.isFree(leaderBox))) continue;
    texts.take(place.box);
    if (leaderBox) texts.take(leaderBox);
    return place;
  }
  return null;
}

/** A label with a heading can shrink, and then shed its other lines from the last. */
function formsOfLabel(label) {
  if (!label.heading) return [label];
  const lineCounts = range(label.lines.length, -1, -1);
  return [label, ...lineCounts.map((count) => ({ ...label, isSmall: true, lines: label.lines.slice(0, count) }))];
}

function placeLabel(label, sheet) {
  // On a leader, the label of a line could be taken for that of any line near it.
  for (const placesOf of label.slideM ? [nearPlacesOf] : [nearPlacesOf, farPlacesOf]) {
    for (const form of formsOfLabel(label)) {
      const block = textBlockOf(form, sheet.metresPerPt);
      const { box, leader } = takeFirstFree(placesOf(form, block), sheet) ?? {};
      if (!box) continue;
      const ring = label.isRinged && circle(box.centre, box.widthM / 2);
      return { box, parts: [leader && line(leader), ring, ...textsIn(box, block)].filter(Boolean) };
    }
  }
  return null;
}

function placeDimension(item, sheet) {
  const segments = segmentsOfDimension(item, sheet.metresPerPt);
  const block = textBlockOf({ lines: [item.text], isSmall: item.isSmall }, sheet.metresPerPt);
  const place = takeFirstFree(placesOfDimension(segments[0], block), sheet);
  if (!place) return null;
  return { box: place.box, parts: [...segments.map((segment) => line(segment)), ...textsIn(place.box, block)] };
}

/**
 * A job that places a drawing's annotations at a scale. It gives a layout:
 * `{ drawing, metresPerPt, annotations: [{ layer, item, box, parts }], bounds }`.
 * The parts are geometry and texts, and the bounds hold everything.
 */
export function* layOut(drawing, trueBounds, metresPerPt) {
  const cellM = CELL_PT * metresPerPt;
  const sheet = { metresPerPt, lines: createTakenBoxes(cellM), texts: createTakenBoxes(cellM) };
  const keepClear = (segments) => segments.forEach((segment) => sheet.lines.take(boxOfSegment(segment)));

  const annotations = [];
  const waiting = [];
  for (const layer of drawing.layers) {
    for (const item of layer.items) {
      if (item.isDetail && metresPerPt > DETAIL_METRES_PER_PT) continue;
      const isDimension = item.type === "dimension" && distance2(item.start, item.end) > 0;
      if (layer.keepsLabelsOff) keepClear(segmentsOf(item));
      if (isDimension) keepClear(segmentsOfDimension(item, metresPerPt));
      if (isDimension || item.type === "label") waiting.push({ layer, item });
      if (item.type === "mark") annotations.push({ layer, item, ...placeMark(item, sheet) });
      yield;
    }
  }

  for (const { layer, item } of sort(waiting, (entry) => -(entry.item.priority ?? 0))) {
    const placed = item.type === "label" ? placeLabel(item, sheet) : placeDimension(item, sheet);
    if (placed) annotations.push({ layer, item, ...placed });
    yield;
  }

  const bounds = { min: [...trueBounds.min], max: [...trueBounds.max] };
  for (const { box, parts } of annotations) {
    const { min, max } = boundsOfBox(box);
    widenBounds(bounds, [min, max, ...parts.flatMap((part) => part.points ?? [])]);
    yield;
  }
  return { drawing, metresPerPt, annotations, bounds };
}
