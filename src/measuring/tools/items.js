// An item is a measurement or a marker, in the one form that screens and reports show:
// `{ id, table, number, tool, label, points, readings, isInferred }`. Its first reading is the main one.
// An analysis also has its details: see analyses.js.
import { sum } from "d3-array";
import { Refusal } from "../../utils/refusal.js";
import { hasEnoughPoints, MARKER_CATEGORIES, QUANTITY_OF_READING, TOOLS } from "./tools.js";

function readingsOf(valuesByName) {
  return Object.entries(valuesByName).map(([name, value]) => ({ name, quantity: QUANTITY_OF_READING[name], value }));
}

function itemOfMeasurement({ id, number, kind, label, points, value, extras, isInferred, details }) {
  const readings = readingsOf({ [kind]: value, ...extras });
  return { id, table: "measurements", number, tool: kind, label, points, readings, isInferred, ...details };
}

function itemOfMarker({ id, number, category, label, position, run, lengthM, heightM, isInferred }) {
  const readings = readingsOf(run ? { pipe: lengthM, height: heightM } : { height: heightM });
  return { id, table: "markers", number, tool: category, label, points: run ?? [position], readings, isInferred };
}

export function itemsOf({ measurements, markers }) {
  return [...measurements.map(itemOfMeasurement), ...markers.map(itemOfMarker)].sort((a, b) => a.number - b.number);
}

/** The items that belong on a view with this colour `scale`. An item with a map shows on that map, and alone. */
export function itemsShownWith(scale, items) {
  return items.filter((item) => (scale?.itemId ? item.id === scale.itemId : !item.scale));
}

export function nextItemNumber({ measurements, markers }) {
  return Math.max(0, ...[...measurements, ...markers].map((row) => row.number)) + 1;
}

/** The main reading that a draft would get if it were finished now, or null if it cannot be. */
export function readingOfDraft(draft) {
  const { measure } = TOOLS[draft.tool];
  if (!measure || !hasEnoughPoints(draft)) return null;
  try {
    return readingsOf({ [draft.tool]: measure(draft.points).value })[0];
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** How many markers there are of each category in use, and how many metres of pipe. */
export function takeoffOf(markers) {
  return MARKER_CATEGORIES.map((category) => {
    const found = markers.filter((marker) => marker.category === category);
    return { category, count: found.length, lengthM: category === "pipe" ? sum(found, (pipe) => pipe.lengthM) : null };
  }).filter(({ count }) => count > 0);
}
