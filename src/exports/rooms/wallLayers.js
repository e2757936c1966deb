import { direction2, midpoint2, perpendicular2 } from "../../geometry/vector2.js";
import { NOMINAL_WALL_M } from "../../measuring/plans/wallBodies.js";
import { outlineOf, planPointOnWall } from "../../measuring/rooms/room.js";
import { dimension, label, labelAlong, line, polygon, shape } from "../drawings/drawing.js";
import { chainAlong, targetOf } from "./dimensions.js";
import { codeOfOpening, numberInRoom } from "./elementNames.js";
import { layer, PRIORITY } from "./layerStyles.js";
import { marked, provenanceOf } from "./provenance.js";

// The side of a column or a niche is dimensioned only at a scale that has room for it.
const SHORT_WALL_M = 0.7;

const wallsOf = (rooms) => rooms.flatMap((room) => room.walls.map((wall) => ({ room, wall })));

/** The direction in a drawing from a wall into its room. */
export const inwardsIn = ({ toDrawing }, wall) =>
  perpendicular2(direction2(toDrawing(wall.end), toDrawing(wall.start)));

export function wallLayers({ rooms, scannedWalls, inferredWalls }, { toDrawing }) {
  const body = (rings) => (rings.length > 0 ? [shape(rings.map((ring) => ring.map(toDrawing)))] : []);
  const faces = (isOpen) =>
    wallsOf(rooms)
      .filter(({ wall }) => wall.open === isOpen)
      .map(({ room, wall }) => line([wall.start, wall.end].map(toDrawing), { id: targetOf(room, wall) }));
  return [
    layer("WALL-BODIES", body(scannedWalls)),
    layer("WALLS-INFERRED", body(inferredWalls)),
    layer("WALLS", faces(false)),
    layer("OPEN-SIDES", faces(true)),
  ];
}

// A scan does not tell which way a door swings, so none is drawn.
function openingItems(distinct, view) {
  const [{ room, wall, opening }] = distinct.sides;
  const id = targetOf(room, opening);
  const ring = distinct.ring.map(view.toDrawing);
  const [backLeft, backRight, frontRight, frontLeft] = ring;
  const pane = line([midpoint2(backLeft, frontLeft), midpoint2(backRight, frontRight)]);
  const code = label(midpoint2(frontLeft, frontRight), codeOfOpening(distinct, view.format), {
    id,
    towards: inwardsIn(view, wall),
    isSmall: true,
    priority: PRIORITY.opening,
  });
  return [polygon(ring, { id }), ...(distinct.kind === "window" ? [pane] : []), code];
}

export function openingLayers({ openings }, view) {
  const itemsOf = (kind) => openings.filter((each) => each.kind === kind).flatMap((each) => openingItems(each, view));
  return [layer("DOORS", itemsOf("door")), layer("WINDOWS", itemsOf("window"))];
}

function labelInside({ room, wall }, text, options, { toDrawing }) {
  const within = outlineOf(room).map(toDrawing);
  // A short wall has no room to slide along, so its label may go on a leader instead.
  const freedom = wall.sizes.lengthM < SHORT_WALL_M ? { slideM: 0 } : {};
  return labelAlong(toDrawing(wall.end), toDrawing(wall.start), text, {
    within,
    isSmall: true,
    ...freedom,
    ...options,
  });
}

/** Where there is space, the dimensions lie behind the wall. Otherwise its length is written along its inside. */
function wallDimensions({ room, wall }, view) {
  const { toDrawing, writeLength, writeLink } = view;
  const { lengthM } = wall.sizes;
  const text = marked(writeLength(lengthM), provenanceOf(room, wall, "lengthM"));
  const overall = { id: targetOf(room, wall), priority: PRIORITY.wallSize };
  if (lengthM < SHORT_WALL_M) return [labelInside({ room, wall }, text, { ...overall, isDetail: true }, view)];
  if (!wall.isClearBehind) return [labelInside({ room, wall }, text, overall, view)];

  const at = (alongM) => toDrawing(planPointOnWall(wall, alongM));
  const clearM = NOMINAL_WALL_M;
  const links = writeLink ? chainAlong(room, wall, writeLink) : [];
  return [
    dimension(at(0), at(lengthM), text, { ...overall, clearM, row: links.length > 0 ? 2 : 1 }),
    ...links.map((link) => dimension(at(link.fromM), at(link.toM), link.text, { clearM, isSmall: true })),
  ];
}

export function dimensionLayer(rooms, view) {
  const dimensions = wallsOf(rooms).flatMap((each) => wallDimensions(each, view));
  return layer("DIMENSIONS", dimensions);
}

/** The numbers that key each wall to its elevation. */
export function wallNumberLayer(rooms, view) {
  const ringed = { isRinged: true, angleDeg: 0, priority: PRIORITY.wallNumber };
  const numbers = wallsOf(rooms).map((each) => labelInside(each, numberInRoom(each.room, each.wall), ringed, view));
  return layer("WALL-NUMBERS", numbers);
}
