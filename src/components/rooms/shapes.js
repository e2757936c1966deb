// A room as shapes over the camera (see exports/measurements/itemShapes.js), in the plan's frame.
import { greatest } from "d3-array";
import polylabel from "polylabel";
import { distance2, meanPoint2, midpoint2 } from "../../geometry/vector2.js";
import { pointOnCeiling, shapeOfCeiling, soffitEdgesOf } from "../../measuring/rooms/ceilings.js";
import { findElement, listOf } from "../../measuring/rooms/elements.js";
import { pointOnWall, profileOfOpening, wallOf } from "../../measuring/rooms/room.js";
import { profileOfWall } from "../../measuring/rooms/wallProfile.js";
import { colours } from "../../utils/theme.js";
import { amount } from "../../utils/units.js";

const MIDDLE_PRECISION_M = 0.1;

function frameOnWall(room, wall, profile) {
  const inSpace = (place) => pointOnWall(room, wall, place);
  return { rings: [profile.map(inSpace)], middle: inSpace(meanPoint2(profile)) };
}

/** An element's outline in space, as `{ rings, middle }`. */
export function frameOf(room, element) {
  if (listOf(element) === "walls") return frameOnWall(room, element, profileOfWall(room, element));
  if (listOf(element) === "openings") return frameOnWall(room, wallOf(room, element), profileOfOpening(element));
  const shape = shapeOfCeiling(room, element);
  const rings = shape.length > 0 ? shape : [element.ring];
  const inSpace = (point) => pointOnCeiling(element, point);
  return { rings: rings.map((ring) => ring.map(inSpace)), middle: inSpace(polylabel(rings, MIDDLE_PRECISION_M)) };
}

export const shapesOfFrame = ({ rings }, look) => rings.map((ring) => ({ line: [...ring, ring[0]], ...look }));

export function soffitEdgeShapes(room, { t }) {
  return soffitEdgesOf(room).flatMap(({ lowerId, segments, stepM }) => {
    const inSpace = (point) => pointOnCeiling(findElement(room, lowerId), point);
    const longest = greatest(segments, (segment) => distance2(...segment));
    const label = { point: inSpace(midpoint2(...longest)), text: t("plans.step", { height: amount("length", stepM) }) };
    return segments.map((segment) => ({
      colour: colours.orange.DEFAULT,
      line: segment.map(inSpace),
      labels: segment === longest ? [label] : [],
    }));
  });
}
