// Bounds are `{ min, max }`, two corners.
import { range } from "d3-array";
import { add2, subtract2 } from "../../../geometry/vector2.js";
import { inChunks } from "../../../utils/jobs.js";
import { pointOnArc, sweepOfArcDeg } from "../drawing.js";

export const POINTS_PER_STEP = 500;
const ARC_STEPS = 24;

export const sizeOf = ({ min, max }) => subtract2(max, min);

export function widenBounds({ min, max }, points) {
  for (const point of points) {
    if (point[0] < min[0]) min[0] = point[0];
    if (point[0] > max[0]) max[0] = point[0];
    if (point[1] < min[1]) min[1] = point[1];
    if (point[1] > max[1]) max[1] = point[1];
  }
}

function pointsOf(item) {
  if (item.type === "line") return item.points;
  if (item.type === "shape") return item.rings.flat();
  if (item.type === "dimension") return [item.start, item.end];
  if (item.type === "mark" || item.type === "label") return [item.point];
  if (item.type === "arc") {
    return range(ARC_STEPS + 1).map((step) =>
      pointOnArc(item, item.fromDeg + (sweepOfArcDeg(item) * step) / ARC_STEPS),
    );
  }
  const corner = [item.radiusM, item.radiusM];
  return [subtract2(item.centre, corner), add2(item.centre, corner)];
}

/** A job: the bounds of a drawing without its texts and symbols, whose size depends on the scale. */
export function* trueBoundsOf(drawing) {
  const bounds = { min: [Infinity, Infinity], max: [-Infinity, -Infinity] };
  for (const item of drawing.layers.flatMap((layer) => layer.items)) {
    const points = pointsOf(item);
    yield* inChunks(points.length, POINTS_PER_STEP, (start, end) => widenBounds(bounds, points.slice(start, end)));
  }
  return Number.isFinite(bounds.min[0]) ? bounds : { min: [0, 0], max: [0, 0] };
}
