import { mean, pairs } from "d3-array";
import { heightAbovePlane } from "../../geometry/plane.js";
import { edgesOf, pointsAlongRing, signedAreaOf } from "../../geometry/polygon.js";
import { direction2, midpoint2, moveAlong2, perpendicular2, scale2, toPlan } from "../../geometry/vector2.js";

const PROBE_COUNT = 100;

// Far enough out to pass a rounded edge, and near enough to land on the next tread.
const STOPS_OUTSIDE_M = [0, 0.06, 0.12, 0.18];

const LEAST_DROP_M = 0.07;

// A built edge falls this much from one stop to the next. A mound curves away more gently.
const SUDDEN_FALL_M = 0.05;

/** For places all around an outline: how far the surface lies under the plane at each stop on the way out. */
function fallsAround(plane, heightAt) {
  const ring = plane.outline.map(toPlan);
  const outwardSign = -Math.sign(signedAreaOf(ring));
  return edgesOf(pointsAlongRing(ring, PROBE_COUNT)).map((piece) => {
    const outwards = scale2(perpendicular2(direction2(...piece)), outwardSign);
    const stops = STOPS_OUTSIDE_M.map((outsideM) => moveAlong2(midpoint2(...piece), outwards, outsideM));
    return stops.map(([x, z]) => -heightAbovePlane([x, heightAt(x, z), z], plane));
  });
}

// The foot of a drop often lies in its shadow, so an unseen stop is not gentle either.
const isGentle = (fallsM) => pairs([0, ...fallsM]).every(([innerM, outerM]) => outerM - innerM < SUDDEN_FALL_M);

/**
 * What `heightAt(x, z)` shows just beyond a plane's outline: the depth of each sudden drop in `dropsM`,
 * the `droppingShare` of the outline that has one, and the `flushShare` that runs on level with the plane.
 */
export function edgesAround(plane, heightAt) {
  const probes = fallsAround(plane, heightAt);
  const drops = probes.filter((fallsM) => fallsM.at(-1) >= LEAST_DROP_M && !isGentle(fallsM));
  return {
    dropsM: drops.map((fallsM) => fallsM.at(-1)),
    droppingShare: drops.length / probes.length,
    flushShare: mean(probes, (fallsM) => Math.abs(fallsM.at(-1)) < LEAST_DROP_M),
  };
}
