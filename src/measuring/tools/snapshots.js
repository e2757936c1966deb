import { pairs } from "d3-array";
import { lineInView, placeInView } from "../../geometry/projection.js";

// A line that only crosses the view shows less of its item than one point does.
const CROSSING_LINE_COUNT = 0.5;

function countInView(view, points) {
  const count = points.filter((point) => placeInView(view, point)).length;
  const isCrossing = count === 0 && pairs(points).some((stretch) => lineInView(view, stretch).length > 0);
  return isCrossing ? CROSSING_LINE_COUNT : count;
}

/** The points of each item that shows in the view, by the item's id. */
export function pointsInViewById(view, items) {
  return Object.fromEntries(
    items.filter((item) => countInView(view, item.points) > 0).map((item) => [item.id, item.points]),
  );
}

/** For each item the snapshot that shows most of it, the newer winning a tie, and always the newest. In order. */
export function usefulSnapshots(snapshots, items) {
  const bestById = new Map();
  for (const snapshot of snapshots) {
    for (const [id, points] of Object.entries(snapshot.pointsById)) {
      const count = countInView(snapshot, points);
      if (count >= (bestById.get(id)?.count ?? 0)) bestById.set(id, { snapshot, count });
    }
  }
  const useful = new Set(items.map((item) => bestById.get(item.id)?.snapshot));
  return snapshots.filter((snapshot) => useful.has(snapshot) || snapshot === snapshots.at(-1));
}
