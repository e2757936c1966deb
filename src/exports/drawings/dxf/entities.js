// Each writer takes a `place`: `{ file, owner, layerName, shift, isFilled, isUndashed }`.
// `shift` moves the drawing to where it lies in the file.
import { distance2 } from "../../../geometry/vector2.js";
import { inChunks } from "../../../utils/jobs.js";
import { POINTS_PER_STEP } from "../layout/bounds.js";
import { CAP_HEIGHT } from "../layout/textBlock.js";
import { DIMENSION_STYLE, TEXT_STYLE } from "./tables.js";
import { dxfText, tags } from "./tags.js";

const CENTRED = 1;
const POLYLINE_BOUNDARY = 2;
const MIDDLE_CENTRE = 5;
// The sum of: aligned (1), with a block of its own (32), and its text where we put it (128).
const ALIGNED_DIMENSION = 161;

function head(type, subclass, { file, owner, layerName, isUndashed }) {
  const lineType = isUndashed ? [6, "Continuous"] : [];
  return tags(0, type, 5, file.nextHandle(), 330, owner, 100, "AcDbEntity", 8, layerName, ...lineType, 100, subclass);
}

function pointTags(code, point, { file, shift }) {
  return tags(code, file.inUnits(point[0] + shift[0]), code + 10, file.inUnits(point[1] + shift[1]));
}

function* vertices(points, place) {
  const pieces = [];
  yield* inChunks(points.length, POINTS_PER_STEP, (start, end) => {
    const chunk = points.slice(start, end).map((point) => pointTags(10, point, place));
    pieces.push(chunk.join(""));
  });
  return pieces.join("");
}

function* polyline(points, isClosed, place) {
  if (points.length < 2) return "";
  if (points.length === 2) {
    return head("LINE", "AcDbLine", place) + pointTags(10, points[0], place) + pointTags(11, points[1], place);
  }
  const start = head("LWPOLYLINE", "AcDbPolyline", place) + tags(90, points.length, 70, Number(isClosed));
  return [start, yield* vertices(points, place)].join("");
}

/** A solid fill. Each boundary is a closed polyline, and one that lies within another is a hole. */
function* hatch(rings, place) {
  const pieces = [head("HATCH", "AcDbHatch", place), tags(10, 0, 20, 0, 30, 0, 210, 0, 220, 0, 230, 1)];
  pieces.push(tags(2, "SOLID", 70, 1, 71, 0, 91, rings.length));
  for (const ring of rings) {
    pieces.push(tags(92, POLYLINE_BOUNDARY, 72, 0, 73, 1, 93, ring.length), yield* vertices(ring, place), tags(97, 0));
  }
  return [...pieces, tags(75, 0, 76, 1, 98, 0)].join("");
}

function round(type, { centre, radiusM }, place) {
  return head(type, "AcDbCircle", place) + pointTags(10, centre, place) + tags(40, place.file.inUnits(radiusM));
}

function arcEntity(part, place) {
  return round("ARC", part, place) + tags(100, "AcDbArc", 50, part.fromDeg.toFixed(4), 51, part.toDeg.toFixed(4));
}

function textEntity({ point, text, sizeM, angleDeg }, place) {
  return [
    head("TEXT", "AcDbText", place),
    pointTags(10, point, place),
    tags(40, place.file.inUnits(sizeM * CAP_HEIGHT), 1, dxfText(text), 50, angleDeg.toFixed(4)),
    tags(7, TEXT_STYLE, 72, CENTRED),
    pointTags(11, point, place),
    tags(100, "AcDbText"),
  ].join("");
}

/** A job: the entities of geometry and texts. */
export function* entitiesOf(parts, place) {
  const pieces = [];
  for (const part of parts) {
    if (part.type === "line") pieces.push(yield* polyline(part.points, false, place));
    if (part.type === "shape" && place.isFilled) pieces.push(yield* hatch(part.rings, place));
    if (part.type === "shape") for (const ring of part.rings) pieces.push(yield* polyline(ring, true, place));
    if (part.type === "circle") pieces.push(round("CIRCLE", part, place));
    if (part.type === "arc") pieces.push(arcEntity(part, place));
    if (part.type === "text") pieces.push(textEntity(part, place));
    yield;
  }
  return pieces.join("");
}

/** A job: a dimension that CAD can measure and edit. How it looks is added to the file as a block. */
export function* dimensionEntity({ item, box, parts }, place) {
  const { file } = place;
  const block = { name: `*D${file.blocks.length}`, handle: file.nextHandle(), isAnonymous: true };
  file.blocks.push({ ...block, entities: yield* entitiesOf(parts, { ...place, owner: block.handle }) });
  const [dimensionLine] = parts;
  return [
    head("DIMENSION", "AcDbDimension", place),
    tags(2, block.name),
    pointTags(10, dimensionLine.points[1], place),
    pointTags(11, box.centre, place),
    tags(70, ALIGNED_DIMENSION, 71, MIDDLE_CENTRE, 42, file.inUnits(distance2(item.start, item.end))),
    tags(1, dxfText(item.text), 3, DIMENSION_STYLE, 100, "AcDbAlignedDimension"),
    pointTags(13, item.start, place),
    pointTags(14, item.end, place),
  ].join("");
}
