import { transformPoint } from "../../geometry/transform.js";

/** Shapes (see itemShapes.js) in another frame. There are none to draw until that frame's `transform` is known. */
export function moveShapes(shapes, transform) {
  if (!transform) return [];
  const move = (point) => transformPoint(transform, point);
  return shapes.map((shape) => ({
    ...shape,
    line: shape.line?.map(move),
    dots: shape.dots?.map(move),
    labels: shape.labels?.map((label) => ({ ...label, point: move(label.point) })),
  }));
}
