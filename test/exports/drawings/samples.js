import { dimension, label, polygon } from "../../../src/exports/drawings/drawing.js";
import { createFormat } from "../../../src/i18n/format.js";
import { rectangle } from "../../support/rooms.js";

export const metric = createFormat({ language: "en", unitSystem: "metric" });
export const imperial = createFormat({ language: "en", unitSystem: "imperial" });

export const drawingOf = (items, style) => ({ layers: [{ name: "THINGS", items, ...style }] });

/** A slab with its name in the middle, and a dimension under its bottom side. */
export function slab({ widthM = 4, depthM = 3, name = "Slab" } = {}) {
  return drawingOf([
    polygon(rectangle([0, 0], widthM, depthM), { id: "slab" }),
    dimension([widthM, 0], [0, 0], "width", { id: "width" }),
    label([widthM / 2, depthM / 2], name),
  ]);
}
