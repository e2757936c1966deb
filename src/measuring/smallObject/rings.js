// The rings of photos round a small object. They rest on the cameras' poses alone, so they need no LiDAR and no hit.
// A camera's tilt gives its ring, and its heading its sector. Sectors count from the first photo, which lies in the
// middle of sector 0, so a jump in tracking changes nothing.
import { pairs } from "d3-array";
import { angleBetweenDeg, elevationDegOf } from "../../geometry/angles.js";
import { forwardOf, positionOf } from "../../geometry/transform.js";
import { dot, medianPoint, midpoint, moveAlong, subtract } from "../../geometry/vector3.js";

// Forty photos in all, which leaves ten for close-ups.
const RINGS = [
  { sectors: 24, fromTiltDeg: -15, toTiltDeg: 35 },
  { sectors: 16, fromTiltDeg: 35, toTiltDeg: 75 },
];
// A photo is asked for only in this share of a sector, round its middle, so that neighbours lie evenly apart.
const SHOOTING_SHARE = 0.7;
const AIMED_WITHIN_DEG = 25;
const LEAST_CROSSING_DEG = 10;
const FEWEST_CROSSINGS = 3;

/** Where two cameras' lines of sight pass nearest to each other. Null if that is vague, or behind one of them. */
function crossingOf(first, second) {
  const [along, across] = [forwardOf(first), forwardOf(second)];
  const angleDeg = angleBetweenDeg(along, across);
  if (Math.min(angleDeg, 180 - angleDeg) < LEAST_CROSSING_DEG) return null;

  const gap = subtract(positionOf(second), positionOf(first));
  const cos = dot(along, across);
  const firstM = (dot(gap, along) - cos * dot(gap, across)) / (1 - cos * cos);
  const secondM = cos * firstM - dot(gap, across);
  if (firstM <= 0 || secondM <= 0) return null;
  return midpoint(moveAlong(positionOf(first), along, firstM), moveAlong(positionOf(second), across, secondM));
}

/** The point that most of the photos are aimed at, or null until they tell. */
function centreOf(cameras) {
  const crossings = pairs(cameras, crossingOf).filter(Boolean);
  return crossings.length >= FEWEST_CROSSINGS ? medianPoint(crossings) : null;
}

function isAimedAt(centre, camera) {
  return !centre || angleBetweenDeg(forwardOf(camera), subtract(centre, positionOf(camera))) <= AIMED_WITHIN_DEG;
}

function headingOf(camera) {
  const [x, , z] = forwardOf(camera);
  return Math.atan2(z, x);
}

const tiltDegOf = (camera) => -elevationDegOf(forwardOf(camera));

/** A camera's `ring`, its `sector`, and how far it is `offMiddle` in sectors. Null if it is tilted for no ring. */
function slotOf(camera, firstHeading) {
  const tiltDeg = tiltDegOf(camera);
  const ring = RINGS.findIndex(({ fromTiltDeg, toTiltDeg }) => tiltDeg >= fromTiltDeg && tiltDeg < toTiltDeg);
  if (ring < 0) return null;
  const { sectors } = RINGS[ring];
  const place = sectors * (1 + (headingOf(camera) - firstHeading) / (2 * Math.PI));
  return { ring, sector: Math.round(place) % sectors, offMiddle: Math.abs(place - Math.round(place)) };
}

/** What the photos from `cameras` cover. `rings` says for each sector of each ring, the low one first, if it has one. */
export function coverageOf(cameras) {
  const centre = centreOf(cameras);
  const firstHeading = cameras.length > 0 ? headingOf(cameras[0]) : null;
  const rings = RINGS.map(({ sectors }) => new Array(sectors).fill(false));
  for (const camera of cameras) {
    const slot = isAimedAt(centre, camera) && slotOf(camera, firstHeading);
    if (slot) rings[slot.ring][slot.sector] = true;
  }
  return { rings, centre, firstHeading };
}

/** Where a camera is on the rings: the nearest `ring`, and the `radians` round from the first photo, from +x to +z. */
export function standOf({ firstHeading }, camera) {
  const ring = RINGS.findLastIndex(({ fromTiltDeg }) => tiltDegOf(camera) >= fromTiltDeg);
  return { ring: Math.max(0, ring), radians: firstHeading === null ? 0 : headingOf(camera) - firstHeading };
}

/** What to do next with the camera here: "first", "shoot", "walk", "raise", "lower", "aim" or "done". */
export function nextRingStep({ rings, centre, firstHeading }, camera) {
  const openRing = rings.findIndex((ring) => ring.includes(false));
  if (firstHeading === null) return "first";
  if (openRing < 0) return "done";
  if (!isAimedAt(centre, camera)) return "aim";

  const slot = slotOf(camera, firstHeading);
  const isOnOpenRing = slot && rings[slot.ring].includes(false);
  if (!isOnOpenRing) return tiltDegOf(camera) < RINGS[openRing].fromTiltDeg ? "raise" : "lower";
  return !rings[slot.ring][slot.sector] && slot.offMiddle <= SHOOTING_SHARE / 2 ? "shoot" : "walk";
}
