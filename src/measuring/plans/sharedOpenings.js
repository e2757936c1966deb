// A door between two scanned rooms is found twice, once from each side.
import { greatest, sum } from "d3-array";
import { centreOfOpening, distanceAlong, wallOf } from "../rooms/room.js";
import { gapBehind, THICKEST_WALL_M } from "./neighbours.js";

const SHARED_SIZES = ["widthM", "heightM"];
// These may truly differ between the two sides.
const OWN_SIZES = ["sillM", "depthM"];

const middleOf = (opening) => opening.offsetM + opening.widthM / 2;
const levelOfMiddle = ({ room, opening }) => room.floorY + opening.sillM + opening.heightM / 2;

function areTwoSides(first, second) {
  if (first.room === second.room || first.opening.kind !== second.opening.kind) return false;
  const { wall, opening } = first;
  const sidewaysM = distanceAlong(wall, centreOfOpening(second.room, second.opening)) - middleOf(opening);
  return (
    Math.abs(sidewaysM) < opening.widthM / 2 &&
    Math.abs(levelOfMiddle(first) - levelOfMiddle(second)) < opening.heightM / 2 &&
    gapBehind(wall, middleOf(opening), [second.wall]) <= THICKEST_WALL_M
  );
}

/** Each door and window once, as `{ kind, number, sides }`. A side is `{ room, wall, opening }`. */
export function distinctOpeningsOf(rooms) {
  const distinct = [];
  const counts = { door: 0, window: 0 };
  for (const room of rooms) {
    for (const opening of room.openings) {
      const side = { room, wall: wallOf(room, opening), opening };
      const seen = distinct.find(({ sides }) => sides.length === 1 && areTwoSides(sides[0], side));
      if (seen) seen.sides.push(side);
      else distinct.push({ kind: opening.kind, number: ++counts[opening.kind], sides: [side] });
    }
  }
  return distinct;
}

export function findOpening(distinctOpenings, room, { id }) {
  return distinctOpenings.find(({ sides }) => sides.some((side) => side.room.id === room.id && side.opening.id === id));
}

/** A corrected size wins over a scanned one, and that over one that was inferred or only assumed. */
function trustIn(opening, sizeName) {
  if (opening.corrections.includes(sizeName)) return 2;
  return opening.inferred || !opening.scanned ? 0 : 1;
}

/** The side of a distinct opening whose sill and reveal a schedule gives. */
export function bestKnownSide({ sides }) {
  const trustInAll = ({ opening }) => sum(OWN_SIZES, (name) => (opening[name] === null ? 0 : trustIn(opening, name)));
  return greatest(sides, trustInAll);
}

function withBestSizes(opening, sides) {
  const best = { ...opening };
  for (const name of SHARED_SIZES.filter((size) => !opening.corrections.includes(size))) {
    const trusted = greatest(sides, (side) => trustIn(side.opening, name)).opening;
    best[name] = trusted[name];
    if (trusted.corrections.includes(name)) best.corrections = [...best.corrections, name];
  }
  return { ...best, offsetM: Math.max(0, opening.offsetM + (opening.widthM - best.widthM) / 2) };
}

/** The rooms, with the same width and height on both sides of each opening that two of them share. */
export function withSharedSizes(rooms) {
  const distinct = distinctOpeningsOf(rooms);
  return rooms.map((room) => ({
    ...room,
    openings: room.openings.map((opening) => withBestSizes(opening, findOpening(distinct, room, opening).sides)),
  }));
}
