// What a user can do to a saved room. Each function gives the changed room, or refuses and says what is in the way.
import { Refusal } from "../../../utils/refusal.js";
import { changeElement, elementsOf, findElement, listOf } from "../elements.js";
import { openingsIn, solidWallsOf } from "../room.js";
import { deleteCeiling, placeCeilingEdge, resizeCeiling, stepsAround } from "./ceilings.js";
import { deleteWall } from "./deleteWall.js";
import { requireFit } from "./fit.js";
import { placeOpeningEdge, resizeOpening, withOpening } from "./openings.js";
import { placeWallEdge, resizeWall } from "./walls.js";

const deleteOpening = (room, opening) => ({ ...room, openings: room.openings.filter((other) => other !== opening) });

const WAYS = {
  walls: {
    kinds: ["wall", "openSide"],
    edges: () => ["left", "face", "right"],
    resize: resizeWall,
    place: placeWallEdge,
    remove: deleteWall,
  },
  openings: {
    kinds: ["door", "window"],
    edges: () => ["left", "right", "top", "bottom"],
    resize: resizeOpening,
    place: placeOpeningEdge,
    remove: deleteOpening,
  },
  ceilings: {
    kinds: ["ceiling", "soffit"],
    edges: (room, ceiling) => (stepsAround(room, ceiling).length > 0 ? ["face", "step"] : ["face"]),
    resize: resizeCeiling,
    place: placeCeilingEdge,
    remove: deleteCeiling,
  },
};

function apply(way, room, elementId, ...details) {
  const element = findElement(room, elementId);
  return element ? requireFit(room, WAYS[listOf(element)][way](room, element, ...details)) : room;
}

export const kindsFor = (element) => WAYS[listOf(element)].kinds;
export const edgesFor = (room, element) => WAYS[listOf(element)].edges(room, element);

/** `sizes` holds only those that the user has typed. */
export function setSizes(room, elementId, sizes) {
  return Object.keys(sizes).length > 0 ? apply("resize", room, elementId, sizes) : room;
}

/** Moves one of the element's `edgesFor` to a sighting: see openings.js. */
export const placeEdge = (room, elementId, edge, sighting) => apply("place", room, elementId, edge, sighting);
export const deleteElement = (room, elementId) => apply("remove", room, elementId);
export const addOpening = (room, opening) => requireFit(room, withOpening(room, opening));

/** `kind` is one of the element's `kindsFor`. */
export function setKind(room, elementId, kind) {
  const element = findElement(room, elementId);
  if (element.kind !== "wall") return changeElement(room, element, { kind });

  const open = kind === "openSide";
  const [opening] = openingsIn(room, element);
  if (open && opening) throw new Refusal("rooms.refused.holdsOpening", { elementId: opening.id });
  const changed = changeElement(room, element, { open });
  if (solidWallsOf(changed).length === 0) throw new Refusal("rooms.refused.noRoom");
  return changed;
}

export const accept = (room, elementId) => changeElement(room, findElement(room, elementId), { accepted: true });
export const acceptAll = (room) => elementsOf(room).reduce((soFar, { id }) => accept(soFar, id), room);
