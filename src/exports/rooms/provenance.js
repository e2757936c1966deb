// How drawings and tables tell a scanned size from a corrected or an inferred one.
import { listOf, sizesOfElement } from "../../measuring/rooms/elements.js";
import { solidWallsOf } from "../../measuring/rooms/room.js";
import { amount } from "../../utils/units.js";

const UNCHANGED_M = 0.0005;

/** Also true of a wall that has followed the correction of another. */
function isCorrected(room, element, sizeName) {
  if (!element.scanned || element.corrections.includes(sizeName)) return true;
  if (element.kind !== "wall") return false;
  return Math.abs(sizesOfElement(room, element).lengthM - element.scanned.lengthM) > UNCHANGED_M;
}

/** A wall ends where it meets the next, so its length rests on them too. */
function meetsInferredWall({ walls }, wall) {
  const index = walls.indexOf(wall);
  return [walls.at(index - 1), walls[(index + 1) % walls.length]].some(({ inferred, open }) => inferred && !open);
}

export const hasInferredOutline = (room) => solidWallsOf(room).some((wall) => wall.inferred);

/** "corrected", "inferred" or "scanned". */
export function provenanceOf(room, element, ...sizeNames) {
  if (sizeNames.some((name) => isCorrected(room, element, name))) return "corrected";
  return element.inferred || (element.kind === "wall" && meetsInferredWall(room, element)) ? "inferred" : "scanned";
}

/** A size as a drawing writes it. */
export const marked = (text, provenance) =>
  ({ scanned: text, corrected: `${text}*`, inferred: `≈${text}` })[provenance];

/** What a table says about an element's sizes. It is empty where all are as scanned. */
export function remarkOn(room, element, { t }) {
  if (!element.scanned) return t("plans.remarks.added");
  const quantity = listOf(element) === "openings" ? "joinery" : "length";
  const remarks = Object.entries(element.scanned)
    .filter(([name]) => isCorrected(room, element, name))
    .map(([name, value]) =>
      t("plans.remarks.corrected", { size: t(`plans.columns.${name}`), scanned: amount(quantity, value) }),
    );
  if (element.inferred && !element.open) remarks.push(t("plans.remarks.inferred"));
  else if (remarks.length === 0 && provenanceOf(room, element) === "inferred")
    remarks.push(t("plans.remarks.unsureEnd"));
  return remarks.join(" ");
}
