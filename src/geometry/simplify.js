import { ramerDouglasPeuckerD } from "clipper2-ts";

/** A line of fewer points, with the same ends, that strays from the given one by at most `toleranceM`. */
export function simplifyLine(points, toleranceM) {
  const path = points.map((point) => ({ x: point[0], y: point[1] }));
  return ramerDouglasPeuckerD(path, toleranceM).map(({ x, y }) => [x, y]);
}
