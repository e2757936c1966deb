// Any two planes cross somewhere. They meet only along the stretch that the samples of both reach.
import { toRadians } from "../../geometry/angles.js";
import { fitPlaneToSamples } from "../../geometry/fits/planeFit.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { NORMAL_REACH_M } from "../../geometry/samples/depthFrame.js";
import { cross, dot, length, moveAlong, normalize } from "../../geometry/vector3.js";
import { mapJobs } from "../../utils/jobs.js";
import { pairsAmong } from "../../utils/lists.js";

// Where planes meet at a flatter angle than this, noise moves their crossing by more than snapping gains.
const LEAST_SINE = Math.sin(toRadians(20));
// How far short of a seam a plane's samples may stop, beyond the rounded edge. A corner is rounded further out.
const REACH_IN_SAMPLES = 2;
const CORNER_REACH_FACTOR = 2;
// A column or a cushion breaks up into strips that pass for planes, but the normals turn across each strip.
const MOST_BEND_RAD = toRadians(6);

const areCrossing = (first, second) => length(cross(first.normal, second.normal)) >= LEAST_SINE;

/** A function that gives how far a sample's position or normal lies from `origin` in a direction. */
function offsetsFrom(triples, origin, direction) {
  const [x, y, z] = direction;
  const originM = dot(origin, direction);
  return (sample) => x * triples[3 * sample] + y * triples[3 * sample + 1] + z * triples[3 * sample + 2] - originM;
}

/** How far along a line it passes through a plane. */
const distanceToPlane = ({ point, direction }, plane) => -heightAbovePlane(point, plane) / dot(direction, plane.normal);

function crossingOf(first, second) {
  const direction = normalize(cross(first.normal, second.normal));
  const towards = { point: first.centre, direction: cross(direction, first.normal) };
  return { point: moveAlong(towards.point, towards.direction, distanceToPlane(towards, second)), direction };
}

/** The plane fitted again, without the samples on its rounded edges. It keeps all of its members. */
function* fitAwayFromEdges(surface, plane, planes) {
  let inner = plane.members;
  for (const other of planes.filter((candidate) => areCrossing(plane, candidate))) {
    const heightOf = offsetsFrom(surface.positions, other.centre, other.normal);
    inner = inner.filter((sample) => Math.abs(heightOf(sample)) > NORMAL_REACH_M);
  }
  if (inner.length < plane.members.length / 2) return plane;
  return { ...plane, ...(yield* fitPlaneToSamples(surface, inner)) };
}

/** The stretch of a line in a plane that the plane's samples come up to, and by how much they may fall short. */
function stretchReached(surface, plane, line) {
  const alongOf = offsetsFrom(surface.positions, line.point, line.direction);
  const asideOf = offsetsFrom(surface.positions, line.point, cross(line.direction, plane.normal));
  const stretch = { fromM: Infinity, toM: -Infinity, slackM: 0 };
  for (const sample of plane.members) {
    const reachM = NORMAL_REACH_M + REACH_IN_SAMPLES * Math.sqrt(surface.weights[sample]);
    if (Math.abs(asideOf(sample)) > reachM) continue;
    stretch.fromM = Math.min(stretch.fromM, alongOf(sample));
    stretch.toM = Math.max(stretch.toM, alongOf(sample));
    stretch.slackM = Math.max(stretch.slackM, reachM);
  }
  return stretch;
}

/** How far a plane's normals turn with the distance from a line, as a root mean square. Noise cancels out of it. */
function bendAcross(surface, plane, line) {
  const aside = cross(line.direction, plane.normal);
  const asideOf = offsetsFrom(surface.positions, plane.centre, aside);
  const leanOf = offsetsFrom(surface.normals, plane.normal, aside);
  let products = 0;
  let squares = 0;
  for (const sample of plane.members) {
    const asideM = asideOf(sample);
    products += asideM * leanOf(sample);
    squares += asideM * asideM;
  }
  return Math.abs(products) / Math.sqrt(squares * plane.members.length);
}

function seamOf(surface, planes) {
  const line = crossingOf(...planes);
  if (planes.some((plane) => bendAcross(surface, plane, line) > MOST_BEND_RAD)) return null;

  const [first, second] = planes.map((plane) => stretchReached(surface, plane, line));
  const fromM = Math.max(first.fromM, second.fromM);
  const toM = Math.min(first.toM, second.toM);
  const slackM = Math.max(first.slackM, second.slackM);
  return toM - fromM > slackM ? { ...line, planes, fromM, toM, slackM } : null;
}

/** The corner of three planes, if two or more of their seams run into it. Those seams are drawn out to it. */
function joinAtCorner(planes, allSeams) {
  const [first, second, third] = planes.map((plane) => plane.normal);
  if (Math.abs(dot(cross(first, second), third)) < LEAST_SINE) return null;

  const arrivals = allSeams
    .filter((seam) => seam.planes.every((plane) => planes.includes(plane)))
    .map((seam) => {
      const endPlane = planes.find((plane) => !seam.planes.includes(plane));
      return { seam, atM: distanceToPlane(seam, endPlane) };
    })
    .filter(({ seam, atM }) => Math.max(seam.fromM - atM, atM - seam.toM) <= CORNER_REACH_FACTOR * seam.slackM);
  if (arrivals.length < 2) return null;

  for (const { seam, atM } of arrivals) {
    seam.fromM = Math.min(seam.fromM, atM);
    seam.toM = Math.max(seam.toM, atM);
  }
  return pointOn(arrivals[0].seam, arrivals[0].atM);
}

const pointOn = (seam, alongM) => moveAlong(seam.point, seam.direction, alongM);

export function* targetsWherePlanesMeet(surface, roughPlanes) {
  const planes = yield* mapJobs(roughPlanes, (plane) => fitAwayFromEdges(surface, plane, roughPlanes));

  const seams = [];
  for (const pair of pairsAmong(planes)) {
    const seam = areCrossing(...pair) && seamOf(surface, pair);
    if (seam) seams.push(seam);
    yield;
  }

  const triples = planes.flatMap((first, index) => pairsAmong(planes.slice(index + 1)).map((pair) => [first, ...pair]));
  const corners = triples.map((triple) => joinAtCorner(triple, seams)).filter(Boolean);
  return { corners, seams: seams.map((seam) => [pointOn(seam, seam.fromM), pointOn(seam, seam.toM)]) };
}
