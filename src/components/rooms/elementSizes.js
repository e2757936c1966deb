import { marked, provenanceOf } from "../../exports/rooms/provenance.js";
import { sizesOfCeiling } from "../../measuring/rooms/ceilings.js";
import { isLevel } from "../../measuring/rooms/corrections/ceilings.js";
import { SMALLEST_OPENING_M } from "../../measuring/rooms/corrections/openings.js";
import { SHORTEST_WALL_M } from "../../measuring/rooms/corrections/walls.js";
import { listOf, sizesOfElement } from "../../measuring/rooms/elements.js";

const LONGEST_WALL_M = 100;
const HIGHEST_ROOM_M = 20;
const DEEPEST_REVEAL_M = 2;

export const SIZE_RULES = {
  lengthM: { quantity: "length", least: SHORTEST_WALL_M, most: LONGEST_WALL_M },
  widthM: { quantity: "joinery", least: SMALLEST_OPENING_M, most: LONGEST_WALL_M },
  heightM: { quantity: "joinery", least: SMALLEST_OPENING_M, most: HIGHEST_ROOM_M },
  sillM: { quantity: "joinery", least: 0, most: HIGHEST_ROOM_M },
  depthM: { quantity: "joinery", least: 0, most: DEEPEST_REVEAL_M, whenEmpty: null },
  offsetM: { quantity: "joinery", least: 0, most: LONGEST_WALL_M },
  minHeightM: { quantity: "length", least: 0, most: HIGHEST_ROOM_M },
  maxHeightM: { quantity: "length", above: 0, most: HIGHEST_ROOM_M },
};

/** The sizes that a tape is usually held to. */
export function mainSizeNames(element) {
  if (listOf(element) === "walls") return ["lengthM"];
  if (listOf(element) === "openings") return ["widthM", "heightM"];
  return isLevel(element) ? ["maxHeightM"] : ["minHeightM", "maxHeightM"];
}

export const allSizeNames = (element) =>
  listOf(element) === "openings" ? [...mainSizeNames(element), "sillM", "depthM", "offsetM"] : mainSizeNames(element);

/** "4.00 m", "900 mm × 2100 mm" or "1.85 m – 2.60 m, 26.6°", marked as on the plan where corrected or inferred. */
export function sizesText(room, element, { show }) {
  const sizes = sizesOfElement(room, element);
  const texts = mainSizeNames(element).map((name) =>
    marked(show(SIZE_RULES[name].quantity, sizes[name]), provenanceOf(room, element, name)),
  );
  if (listOf(element) !== "ceilings" || isLevel(element)) return texts.join(" × ");
  return `${texts.join(" – ")}, ${show("angle", sizesOfCeiling(room, element).slopeDeg)}`;
}
