import { ramerDouglasPeuckerD } from "clipper2-ts";

/** Fewer of a line's points, its ends among them, that stray from it by at most `toleranceM`. */
export function simplifyLine(points, toleranceM) {
  const path = points.map((point) => ({ x: point[0], y: point[1], point }));
  const kept = ramerDouglasPeuckerD(path, toleranceM).map(({ point }) => point);
  // Clipper drops the end of a line that closes on its start.
  return kept.at(-1) === points.at(-1) ? kept : [...kept, points.at(-1)];
}
