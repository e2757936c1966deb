// A sighting is `{ point, eye }`: a point of the world that the user picked, and where the phone was.
import { extent } from "d3-array";
import { segmentsMeet } from "../../../geometry/lines.js";
import { toPlan } from "../../../geometry/vector2.js";
import { moveAlong, subtract } from "../../../geometry/vector3.js";
import { clamp, isAtLeast } from "../../../utils/limits.js";
import { Refusal } from "../../../utils/refusal.js";
import { changeElement, markCorrected } from "../elements.js";
import { distanceBehind, placeOnWall, solidWallsOf, wallLengthM, wallNearest, wallOf } from "../room.js";

export const SMALLEST_OPENING_M = 0.1;

const DEEPEST_REVEAL_M = 0.4;
const THICKEST_CASING_M = 0.1;

/** A sighting that slipped through the opening, or met furniture first, counts where its line of sight crosses the wall. */
function placeSighted(room, wall, { point, eye }) {
  const [pointBehindM, eyeBehindM] = [point, eye].map((each) => distanceBehind(wall, toPlan(each)));
  if (pointBehindM > -THICKEST_CASING_M && pointBehindM < DEEPEST_REVEAL_M) return placeOnWall(room, wall, point);
  const share = eyeBehindM / (eyeBehindM - pointBehindM);
  if (share <= 0 || !Number.isFinite(share)) throw new Refusal("rooms.refused.offWall");
  return placeOnWall(room, wall, moveAlong(eye, subtract(point, eye), share));
}

function requireSize(opening) {
  if (!isAtLeast(Math.min(opening.widthM, opening.heightM), SMALLEST_OPENING_M)) {
    throw new Refusal("rooms.refused.edgesCross");
  }
  return opening;
}

function withSizes(room, opening, sizes, correctedNames) {
  return markCorrected(changeElement(room, opening, requireSize({ ...opening, ...sizes })), opening, correctedNames);
}

/** A new width is shared between the two sides as far as the wall allows, unless the position has been set. */
export function resizeOpening(room, opening, sizes) {
  const staysCentred = "widthM" in sizes && !opening.corrections.includes("offsetM");
  if (!staysCentred) return withSizes(room, opening, sizes, Object.keys(sizes));
  const spareM = Math.max(0, wallLengthM(wallOf(room, opening)) - sizes.widthM);
  const offsetM = clamp(opening.offsetM + (opening.widthM - sizes.widthM) / 2, 0, spareM);
  return withSizes(room, opening, { offsetM, ...sizes }, Object.keys(sizes));
}

/** The opposite edge stays where it is. */
export function placeOpeningEdge(room, opening, edge, sighting) {
  const { offsetM, widthM, sillM, heightM } = opening;
  const [alongM, sightedM] = placeSighted(room, wallOf(room, opening), sighting);
  const upM = Math.max(0, sightedM);
  const sizes = {
    left: { offsetM: alongM, widthM: offsetM + widthM - alongM },
    right: { widthM: alongM - offsetM },
    top: { heightM: upM - sillM },
    bottom: { sillM: upM, heightM: sillM + heightM - upM },
  }[edge];
  return withSizes(room, opening, sizes, Object.keys(sizes));
}

/** Takes the opening's `id`, `kind`, `wallId` and sizes. */
export function withOpening(room, opening) {
  const added = { depthM: null, inferred: false, accepted: false, ...opening, scanned: null, corrections: [] };
  return { ...room, openings: [...room.openings, requireSize(added)] };
}

function wallSighted(room, { point, eye }) {
  const facing = solidWallsOf(room).filter((wall) => distanceBehind(wall, toPlan(eye)) < 0);
  const crossed = facing.filter((wall) => segmentsMeet([wall.start, wall.end], [toPlan(eye), toPlan(point)]));
  return wallNearest(crossed, toPlan(eye)) ?? wallNearest(facing, toPlan(point));
}

/** The wall and sizes of an opening, from sightings of two opposite corners. A door stands on the floor. */
export function openingBetween(room, kind, sightings) {
  const wall = wallSighted(room, sightings[0]);
  if (!wall) throw new Refusal("rooms.refused.offWall");
  const places = sightings.map((sighting) => placeSighted(room, wall, sighting));
  const [leftM, rightM] = extent(places, ([alongM]) => alongM);
  const [bottomM, topM] = extent(places, ([, upM]) => upM);
  const sillM = kind === "door" ? 0 : Math.max(0, bottomM);
  return { kind, wallId: wall.id, offsetM: leftM, widthM: rightM - leftM, sillM, heightM: topM - sillM };
}
