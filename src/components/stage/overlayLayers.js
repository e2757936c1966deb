import { groups } from "d3-array";

/** Shapes that look alike share their paths, so that fifty measurements cost a few native updates a frame. */
export function layersOf(shapes) {
  const lookOf = ({ colour, filled = false, dashed = false }) => `${colour} ${filled} ${dashed}`;
  return groups(shapes, lookOf).map(([look, alike]) => ({
    look,
    colour: alike[0].colour,
    filled: alike[0].filled,
    dashed: alike[0].dashed,
    lines: alike.map((shape) => shape.line ?? []),
    dots: alike.flatMap((shape) => shape.dots ?? []),
  }));
}
