// A backdrop is a plane that an object stands on or against: a floor, a patch of ground, a wall, a table top.
// It has the `box` around its samples, and a `bit` of its own for marking the samples that lie on it.
import { sort } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { isNearBox } from "../../geometry/box.js";
import { heightAbovePlane, projectOntoPlane } from "../../geometry/plane.js";
import { boundsOfSamples, samplesNear, samplesWhere } from "../../geometry/samples/samples.js";
import { dot, meanPoint } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { thinOut } from "../../utils/lists.js";
import { ON_PLANE_M } from "./planesNearTap.js";

// As many as there are bits in a small integer.
const MOST_BACKDROPS = 30;

// A plane's samples stop short of its rounded edges, which belong to it all the same.
const ROUNDED_EDGE_M = 0.2;

// An object this close to a backdrop hides it from the sensor.
const HIDING_M = 0.25;

// Somewhere around an object, what it stands on is seen this close to it.
const BESIDE_FOOT_M = 0.3;
const FEET_TRIED = 60;

// Uneven ground comes as several planes, which are closed as one.
const SAME_BACKDROP = { angleDeg: 30, levelM: 0.12 };

const SAMPLES_PER_CHUNK = 15_000;

function markSamplesOn({ normal, centre, box, bit }, { positions }, samples, marks) {
  const [normalX, normalY, normalZ] = normal;
  const offsetM = dot(normal, centre);
  return inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const sample = samples[index];
      const x = positions[3 * sample];
      const y = positions[3 * sample + 1];
      const z = positions[3 * sample + 2];
      const heightM = x * normalX + y * normalY + z * normalZ - offsetM;
      if (heightM < ON_PLANE_M && heightM > -ON_PLANE_M && isNearBox(box, x, y, z, ROUNDED_EDGE_M)) {
        marks[sample] |= bit;
      }
    }
  });
}

/** The planes that the tap lies in front of, and `marks`: for each sample, the bits of those that it lies on. */
export function* findBackdrops({ surface, planes }, tap) {
  const marks = new Int32Array(surface.count);
  const backdrops = [];
  const behindTap = planes.filter((plane) => heightAbovePlane(tap, plane) > ON_PLANE_M);
  for (const plane of behindTap.slice(0, MOST_BACKDROPS)) {
    const { members } = plane;
    const bit = 1 << backdrops.length;
    backdrops.push({ ...plane, bit, box: yield* boundsOfSamples(surface, members) });
    yield* inChunks(members.length, SAMPLES_PER_CHUNK, (start, end) => {
      for (let index = start; index < end; index++) marks[members[index]] = bit;
    });
  }
  const others = yield* samplesWhere(surface, (sample) => marks[sample] === 0);
  for (const backdrop of backdrops) yield* markSamplesOn(backdrop, surface, others, marks);
  return { backdrops, marks };
}

/** A backdrop's box is far larger than itself where it lies askew, so only its samples can tell. */
function* reachesAny(surface, { members }, feet) {
  for (const foot of thinOut(feet, FEET_TRIED)) {
    const beside = yield* samplesNear(surface, foot, BESIDE_FOOT_M, members);
    if (beside.length > 0) return true;
  }
  return false;
}

/**
 * The backdrops that an object hides a part of, judged by `probes`: points spread over it.
 * Each takes over the bits of those that carry on its surface.
 */
export function* touchedBackdrops(surface, backdrops, probes) {
  const withFeet = [];
  for (const backdrop of backdrops) {
    const feet = probes
      .filter((probe) => Math.abs(heightAbovePlane(probe, backdrop)) < HIDING_M)
      .map((probe) => projectOntoPlane(probe, backdrop))
      .filter((foot) => isNearBox(backdrop.box, ...foot, ROUNDED_EDGE_M));
    const isTouched = yield* reachesAny(surface, backdrop, feet);
    if (isTouched) withFeet.push({ ...backdrop, foot: meanPoint(feet), footCount: feet.length });
    yield;
  }

  const touched = [];
  for (const backdrop of sort(withFeet, ({ footCount }) => -footCount)) {
    const same = touched.find(
      (other) =>
        angleBetweenDeg(other.normal, backdrop.normal) < SAME_BACKDROP.angleDeg &&
        Math.abs(heightAbovePlane(backdrop.foot, other)) < SAME_BACKDROP.levelM,
    );
    if (same) same.bit |= backdrop.bit;
    else touched.push(backdrop);
  }
  return touched;
}

/** Whether two backdrops meet in an inside corner, as a floor and a wall do. */
export const formCorner = (a, b) =>
  angleBetweenDeg(a.normal, b.normal) >= SAME_BACKDROP.angleDeg &&
  heightAbovePlane(a.centre, b) > 0 &&
  heightAbovePlane(b.centre, a) > 0;
