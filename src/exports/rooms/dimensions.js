import { pairs, sort } from "d3-array";
import { openingsIn } from "../../measuring/rooms/room.js";
import { clamp } from "../../utils/limits.js";
import { marked, provenanceOf } from "./provenance.js";

const SHORTEST_LINK_M = 0.02;

/** A length as working drawings write it: bare millimetres, or feet and inches. */
export const workingLength = (lengthM, format) => format.editable("joinery", lengthM);

/** The id of what stands for a room, or for one of its elements, in a drawing. */
export const targetOf = (room, element) => ({ roomId: room.id, elementId: element?.id });

/** The chain of dimensions from corner to corner over a wall's openings, as `{ fromM, toM, text }`. */
export function chainAlong(room, wall, writeLength) {
  const { lengthM } = wall.sizes;
  const openings = openingsIn(room, wall);
  const reveals = openings.flatMap(({ offsetM, widthM }) => [offsetM, offsetM + widthM]);
  const stops = sort([0, lengthM, ...reveals.map((alongM) => clamp(alongM, 0, lengthM))]);
  const links = pairs(stops)
    .filter(([fromM, toM]) => toM - fromM >= SHORTEST_LINK_M)
    .map(([fromM, toM]) => {
      const opening = openings.find(({ offsetM, widthM }) => offsetM === fromM && offsetM + widthM === toM);
      const provenance = opening ? provenanceOf(room, opening, "widthM") : "scanned";
      return { fromM, toM, text: marked(writeLength(toM - fromM), provenance) };
    });
  return links.length > 1 ? links : [];
}
