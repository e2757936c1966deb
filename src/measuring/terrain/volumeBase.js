// A base is `{ centre, heightM, riseX, riseZ }`: its height at `centre` in plan, and its rise per metre along x and z.
import { median } from "d3-array";
import { robustStep, spreadOf } from "../../geometry/fits/robustFit.js";
import { heightAt } from "../../geometry/heightGrid/heightGrid.js";
import { growRing } from "../../geometry/offset.js";
import { pointsAlongRing } from "../../geometry/polygon.js";
import { meanPoint2, toPlan } from "../../geometry/vector2.js";

// A strip of ground averages out its bumps. It is made of rings at these distances outside the outline.
export const STRIP_OFFSETS_M = [-0.6, -0.45, -0.3, -0.15, 0, 0.15, 0.3, 0.45];

// A ring that lies off the outline's plane by more than this share of the bumps is on a pile or a bank.
const MOST_RING_SHIFT_SHARE = 0.5;

const POINTS_PER_RING = 150;
const REFITS = 8;
const LEAST_SPREAD_M = 0.003;

export function baseHeightAt({ centre, heightM, riseX, riseZ }, x, z) {
  return heightM + riseX * (x - centre[0]) + riseZ * (z - centre[1]);
}

function groundAlong(ring, grid) {
  return pointsAlongRing(ring, POINTS_PER_RING)
    .map(([x, z]) => [x, heightAt(grid, x, z), z])
    .filter((point) => !Number.isNaN(point[1]));
}

const residualOf = (point, base) => point[1] - baseHeightAt(base, point[0], point[2]);
const spreadAround = (base, points) =>
  Math.max(LEAST_SPREAD_M, spreadOf(points.map((point) => residualOf(point, base))));

function refit(base, points, spreadM) {
  const { centre } = base;
  const equations = points.map((point) => ({
    terms: [1, point[0] - centre[0], point[2] - centre[1]],
    value: residualOf(point, base),
  }));
  const [liftM, riseX, riseZ] = robustStep(equations, spreadM);
  return { centre, heightM: base.heightM + liftM, riseX: base.riseX + riseX, riseZ: base.riseZ + riseZ };
}

/** The plane through the ground along an outline. A stone or a kerb that the outline crosses does not move it. */
export function* fitBase(boundary, grid) {
  const ring = boundary.map(toPlan);
  const onOutline = [...boundary, ...groundAlong(ring, grid)];
  const centre = meanPoint2(pointsAlongRing(ring, POINTS_PER_RING));
  let base = refit({ centre, heightM: 0, riseX: 0, riseZ: 0 }, onOutline, Infinity);
  for (let round = 0; round < REFITS; round++) {
    base = refit(base, onOutline, spreadAround(base, onOutline));
    yield;
  }

  const spreadM = spreadAround(base, onOutline);
  const inStrip = [...boundary];
  for (const offsetM of STRIP_OFFSETS_M) {
    const points = growRing(ring, offsetM).flatMap((grown) => groundAlong(grown, grid));
    const shiftM = median(points, (point) => residualOf(point, base));
    if (Math.abs(shiftM) <= MOST_RING_SHIFT_SHARE * spreadM) inStrip.push(...points);
    yield;
  }
  return refit(base, inStrip, spreadM);
}
