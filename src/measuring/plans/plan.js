// A plan is all that the drawings and tables of a room capture show, worked out once:
//
//   rooms      as rooms/roomRows.js gives them, each with its `middle`, `soffitEdges` and `fixtures`. A wall also has its
//              `sizes`, `profile` and `isClearBehind`, and a ceiling its `sizes`, `shape` and `middle`
//   openings   each door and window once, as sharedOpenings.js gives them
//   storeys    lowest first. Each has its `rooms`, and what wallBodies.js gives
//   mainWall   the wall that the drawings are turned square to
import { greatest, sort } from "d3-array";
import polylabel from "polylabel";
import { signedAreaOf } from "../../geometry/polygon.js";
import { cross2 } from "../../geometry/vector2.js";
import { splitIntoRuns } from "../../utils/lists.js";
import { shapeOfCeiling, sizesOfCeiling, soffitEdgesOf } from "../rooms/ceilings.js";
import { directionOfWall, outlineOf, wallLengthM } from "../rooms/room.js";
import { roomsOf } from "../rooms/roomRows.js";
import { profileOfWall, sizesOfWall } from "../rooms/wallProfile.js";
import { fixtureOf } from "./fixtures.js";
import { gapBehind } from "./neighbours.js";
import { distinctOpeningsOf, withSharedSizes } from "./sharedOpenings.js";
import { wallBodiesOf } from "./wallBodies.js";

// A split level of a few steps stays on one plan.
const LEAST_STOREY_M = 1.8;
// With this much free behind it, a wall has room for its dimensions on the outside.
const CLEAR_BEHIND_M = 1.2;
const PROBES_ALONG_WALL = [0.1, 0.5, 0.9];
const NOTCH_SINE = 0.5;
const MIDDLE_PRECISION_M = 0.05;

/** The point of a shape's largest piece that lies furthest from its edges. */
function middleOfShape(shape) {
  const largestFirst = sort(shape, (ring) => -signedAreaOf(ring));
  return polylabel(largestFirst, MIDDLE_PRECISION_M).slice(0, 2);
}

function roomsByStorey(rooms) {
  const lowestFirst = sort(rooms, ({ floorY }) => floorY);
  return splitIntoRuns(lowestFirst, (lowest, room) => room.floorY - lowest.floorY < LEAST_STOREY_M);
}

/** The two walls of a notch have one space behind them, and the first gets it. */
function hasSpaceBehind({ walls }, wall, wallsOfStorey) {
  const previous = walls.at(walls.indexOf(wall) - 1);
  const startsInNotch = cross2(directionOfWall(previous), directionOfWall(wall)) < -NOTCH_SINE;
  const isClearAt = (share) => gapBehind(wall, share * wallLengthM(wall), wallsOfStorey) > CLEAR_BEHIND_M;
  return !startsInNotch && PROBES_ALONG_WALL.every(isClearAt);
}

function* describeRoom(room, wallsOfStorey) {
  const walls = [];
  for (const wall of room.walls) {
    const isClearBehind = hasSpaceBehind(room, wall, wallsOfStorey);
    walls.push({ ...wall, sizes: sizesOfWall(room, wall), profile: profileOfWall(room, wall), isClearBehind });
    yield;
  }
  const ceilings = [];
  for (const ceiling of room.ceilings) {
    const shape = shapeOfCeiling(room, ceiling);
    const middle = shape.length > 0 ? middleOfShape(shape) : null;
    ceilings.push({ ...ceiling, sizes: sizesOfCeiling(room, ceiling), shape, middle });
    yield;
  }
  return {
    ...room,
    walls,
    ceilings,
    middle: middleOfShape([outlineOf(room)]),
    soffitEdges: soffitEdgesOf(room),
    fixtures: room.markers.filter((marker) => !marker.run).map((marker) => fixtureOf(room, marker)),
  };
}

/** The first room's longest wall as it was scanned, so that neither a correction nor another room turns the plan. */
export function mainWallOf(rooms) {
  return greatest(rooms[0]?.walls ?? [], (wall) => (wall.open || wall.inferred ? 0 : wall.scanned.lengthM));
}

/** A job. */
export function* planOf(record) {
  const saved = withSharedSizes(roomsOf(record));
  const savedStoreys = roomsByStorey(saved);
  const rooms = [];
  for (const room of saved) {
    const wallsOfStorey = savedStoreys.find((storey) => storey.includes(room)).flatMap(({ walls }) => walls);
    rooms.push(yield* describeRoom(room, wallsOfStorey));
  }

  const openings = distinctOpeningsOf(rooms);
  const storeys = [];
  for (const storeyRooms of roomsByStorey(rooms)) {
    const storeyOpenings = openings.filter(({ sides }) => storeyRooms.includes(sides[0].room));
    storeys.push({ rooms: storeyRooms, ...(yield* wallBodiesOf(storeyRooms, storeyOpenings)) });
  }
  return { rooms, openings, storeys, mainWall: mainWallOf(rooms) };
}
