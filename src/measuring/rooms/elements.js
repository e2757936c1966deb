// An element is a wall, an opening or a ceiling. In a saved room, each has these beside what room.js describes:
//
//   kind          "wall" for a wall, also for an open one.
//   scanned       its sizes by name, as they were found. Null for a door or window that the user added.
//   corrections   the names of the sizes that the user has set.
//   accepted      whether the user has checked it.
import { sizesOfCeiling } from "./ceilings.js";
import { wallLengthM } from "./room.js";

const LIST_OF_KIND = { wall: "walls", door: "openings", window: "openings", ceiling: "ceilings", soffit: "ceilings" };

/** The name of the room's list that holds an element. */
export const listOf = (element) => LIST_OF_KIND[element.kind];

export const elementsOf = (room) => [...room.walls, ...room.openings, ...room.ceilings];

export const findElement = (room, elementId) => elementsOf(room).find(({ id }) => id === elementId);

export function changeElement(room, element, fields) {
  const list = listOf(element);
  return { ...room, [list]: room[list].map((each) => (each.id === element.id ? { ...each, ...fields } : each)) };
}

export function markCorrected(room, element, sizeNames) {
  return changeElement(room, element, { corrections: [...new Set([...element.corrections, ...sizeNames])] });
}

/** The sizes that can be corrected, by name. */
export function sizesOfElement(room, element) {
  if (listOf(element) === "walls") return { lengthM: wallLengthM(element) };
  if (listOf(element) === "ceilings") {
    const { minHeightM, maxHeightM } = sizesOfCeiling(room, element);
    return { minHeightM, maxHeightM };
  }
  const { widthM, heightM, sillM, depthM, offsetM } = element;
  return { widthM, heightM, sillM, depthM, offsetM };
}

/** A room that has just been found, ready to be checked. */
export function asScanned(found) {
  const unchecked = (element) => ({
    ...element,
    scanned: sizesOfElement(found, element),
    corrections: [],
    accepted: false,
  });
  return {
    ...found,
    walls: found.walls.map((wall) => unchecked({ ...wall, kind: "wall" })),
    openings: found.openings.map(unchecked),
    ceilings: found.ceilings.map(unchecked),
  };
}
