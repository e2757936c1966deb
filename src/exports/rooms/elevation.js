// A wall as seen from inside its room, with the floor at y = 0 and its left corner at x = 0.
import { greatest } from "d3-array";
import { midpoint2 } from "../../geometry/vector2.js";
import { findOpening } from "../../measuring/plans/sharedOpenings.js";
import { ceilingsAlong } from "../../measuring/rooms/ceilings.js";
import { distanceAlong, openingsIn, profileOfOpening, solidWallsOf } from "../../measuring/rooms/room.js";
import { dimension, label, mark, polygon } from "../drawings/drawing.js";
import { chainAlong, targetOf, workingLength } from "./dimensions.js";
import { codeOfOpening, nameWithRoom } from "./elementNames.js";
import { layer, PRIORITY, SYMBOL_OF_CATEGORY } from "./layerStyles.js";
import { marked, provenanceOf } from "./provenance.js";

const SAME_HEIGHT_M = 0.01;
// An opening's heights are dimensioned this far across it.
const HEIGHTS_ACROSS = 0.8;

/** Every wall that has an elevation, as `{ room, wall }`. */
export const facesOf = (rooms) => rooms.flatMap((room) => solidWallsOf(room).map((wall) => ({ room, wall })));

function lengthDimensions({ room, wall }, format) {
  const { lengthM } = wall.sizes;
  const links = chainAlong(room, wall, (linkM) => workingLength(linkM, format));
  const text = marked(workingLength(lengthM, format), provenanceOf(room, wall, "lengthM"));
  const overall = { row: links.length > 0 ? 2 : 1, priority: PRIORITY.wallSize, id: targetOf(room, wall) };
  return [
    dimension([lengthM, 0], [0, 0], text, overall),
    ...links.map((link) => dimension([link.toM, 0], [link.fromM, 0], link.text, { isSmall: true })),
  ];
}

/** The height at the left corner, and at the right corner and the peak where they differ. */
function heightDimensions({ room, wall }, format) {
  const stretches = ceilingsAlong(room, [wall.start, wall.end]);
  function heightAt([alongM, heightM], side) {
    const { ceiling } = stretches.findLast(({ start }) => distanceAlong(wall, start) <= alongM) ?? stretches[0];
    const text = marked(workingLength(heightM, format), provenanceOf(room, ceiling, "minHeightM", "maxHeightM"));
    const [fromM, toM] = side === "right" ? [heightM, 0] : [0, heightM];
    const options = { row: side ? 1 : 0, priority: PRIORITY.wallSize, id: targetOf(room, ceiling) };
    return dimension([alongM, fromM], [alongM, toM], text, options);
  }

  const top = wall.profile.slice(2);
  if (top.length === 0) return [];
  const [right, left, peak] = [top[0], top.at(-1), greatest(top, ([, heightM]) => heightM)];
  return [
    heightAt(left, "left"),
    ...(Math.abs(right[1] - left[1]) > SAME_HEIGHT_M ? [heightAt(right, "right")] : []),
    ...(peak[1] - Math.max(left[1], right[1]) > SAME_HEIGHT_M ? [heightAt(peak)] : []),
  ];
}

function openingDimensions(room, opening, format) {
  const alongM = opening.offsetM + HEIGHTS_ACROSS * opening.widthM;
  const options = { row: 0, isSmall: true, priority: PRIORITY.opening, id: targetOf(room, opening) };
  function sizeFrom(fromM, name) {
    const text = marked(workingLength(opening[name], format), provenanceOf(room, opening, name));
    return dimension([alongM, fromM], [alongM, fromM + opening[name]], text, options);
  }
  return [sizeFrom(opening.sillM, "heightM"), ...(opening.sillM > SAME_HEIGHT_M ? [sizeFrom(0, "sillM")] : [])];
}

function openingItems(plan, room, opening, format) {
  const ring = profileOfOpening(opening);
  const code = codeOfOpening(findOpening(plan.openings, room, opening), format);
  const id = targetOf(room, opening);
  return [
    polygon(ring, { id }),
    label(midpoint2(ring[2], ring[3]), code, { id, towards: [0, 1], priority: PRIORITY.opening }),
  ];
}

function fixtureItems({ number, category, alongM, heightM, corner, fromCornerM }, format) {
  const distance = workingLength(fromCornerM, format);
  const lines = [
    `${number}: ${format.t("plans.height", { height: workingLength(heightM, format) })}`,
    corner === "left" ? `← ${distance}` : `${distance} →`,
  ];
  const point = [alongM, heightM];
  return [mark(point, SYMBOL_OF_CATEGORY[category]), label(point, lines, { towards: [0, 1], isSmall: true })];
}

export function elevationOf(plan, face, format) {
  const { room, wall } = face;
  const openings = openingsIn(room, wall);
  const itemsOf = (kind) =>
    openings.filter((each) => each.kind === kind).flatMap((each) => openingItems(plan, room, each, format));
  const fixtures = room.fixtures
    .filter(({ wallId }) => wallId === wall.id)
    .flatMap((each) => fixtureItems(each, format));

  const layers = [
    layer(wall.inferred ? "ELEV-WALLS-INFERRED" : "ELEV-WALLS", [polygon(wall.profile, { id: targetOf(room, wall) })]),
    layer("ELEV-DOORS", itemsOf("door")),
    layer("ELEV-WINDOWS", itemsOf("window")),
    layer("ELEV-FIXTURES", fixtures),
    layer("ELEV-DIMENSIONS", [
      ...lengthDimensions(face, format),
      ...heightDimensions(face, format),
      ...openings.flatMap((opening) => openingDimensions(room, opening, format)),
    ]),
  ];
  return { title: nameWithRoom(room, wall, format), layers };
}
