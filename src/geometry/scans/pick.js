// A ray is `{ origin, direction }`, with a direction of length 1.
import { boxContains } from "../box.js";
import { isMesh } from "../mesh.js";
import { POINT_SPACING_M } from "../samples/surface.js";
import { moveAlong, pointAt } from "../vector3.js";
import { BLOCK_SIZE, GROUP_SIZE } from "./pickIndex.js";

// A ray along the edge between two faces must not slip through by rounding.
const EDGE_SLACK = 1e-6;
// How near a ray must pass a point. The wider reach is tried where a thin patch lets the ray through.
const POINT_REACHES_M = [POINT_SPACING_M, 3 * POINT_SPACING_M];

/** How far along the ray it enters a box that is grown by `marginM`. Infinity if it misses. */
function distanceToBox({ origin, direction }, boxes, box, marginM) {
  let enters = 0;
  let leaves = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const toLeast = (boxes[6 * box + axis] - marginM - origin[axis]) / direction[axis];
    const toGreatest = (boxes[6 * box + 3 + axis] + marginM - origin[axis]) / direction[axis];
    enters = Math.max(enters, Math.min(toLeast, toGreatest));
    leaves = Math.min(leaves, Math.max(toLeast, toGreatest));
  }
  return enters <= leaves ? enters : Infinity;
}

/** Gives `distanceTo(face)` along the ray, by Möller and Trumbore's test. A face is hit only from its front. */
function faceTest({ positions, faces }, { origin: [ox, oy, oz], direction: [dx, dy, dz] }) {
  return (face) => {
    const a = 3 * faces[3 * face];
    const b = 3 * faces[3 * face + 1];
    const c = 3 * faces[3 * face + 2];
    const abx = positions[b] - positions[a];
    const aby = positions[b + 1] - positions[a + 1];
    const abz = positions[b + 2] - positions[a + 2];
    const acx = positions[c] - positions[a];
    const acy = positions[c + 1] - positions[a + 1];
    const acz = positions[c + 2] - positions[a + 2];
    const px = dy * acz - dz * acy;
    const py = dz * acx - dx * acz;
    const pz = dx * acy - dy * acx;
    const facing = abx * px + aby * py + abz * pz;
    if (!(facing > 0)) return Infinity;

    const sx = ox - positions[a];
    const sy = oy - positions[a + 1];
    const sz = oz - positions[a + 2];
    const u = (sx * px + sy * py + sz * pz) / facing;
    if (u < -EDGE_SLACK || u > 1 + EDGE_SLACK) return Infinity;
    const qx = sy * abz - sz * aby;
    const qy = sz * abx - sx * abz;
    const qz = sx * aby - sy * abx;
    const v = (dx * qx + dy * qy + dz * qz) / facing;
    if (v < -EDGE_SLACK || u + v > 1 + EDGE_SLACK) return Infinity;
    return (acx * qx + acy * qy + acz * qz) / facing;
  };
}

/** Gives `distanceTo(point)` along the ray, for a point within `reachM` of it. */
function pointTest({ positions }, { origin: [ox, oy, oz], direction: [dx, dy, dz] }, reachM) {
  return (point) => {
    const x = positions[3 * point] - ox;
    const y = positions[3 * point + 1] - oy;
    const z = positions[3 * point + 2] - oz;
    const alongM = x * dx + y * dy + z * dz;
    return x * x + y * y + z * z - alongM * alongM <= reachM * reachM ? alongM : Infinity;
  };
}

/** Goes through the boxes that the ray meets, nearest first, and leaves those that lie behind a hit. */
function nearestHit({ order, levels }, ray, clipBox, { marginM, distanceTo, pointOf }) {
  let nearest = null;
  let nearestM = Infinity;

  function searchBlock(block) {
    const end = Math.min(order.length, (block + 1) * BLOCK_SIZE);
    for (let place = block * BLOCK_SIZE; place < end; place++) {
      const distanceM = distanceTo(order[place]);
      if (!(distanceM > 0 && distanceM < nearestM)) continue;
      const point = pointOf(order[place], distanceM);
      if (clipBox && !boxContains(clipBox, point)) continue;
      nearest = point;
      nearestM = distanceM;
    }
  }

  function searchGroup(level, group) {
    const met = [];
    const end = Math.min(levels[level].length / 6, (group + 1) * GROUP_SIZE);
    for (let box = group * GROUP_SIZE; box < end; box++) {
      const distanceM = distanceToBox(ray, levels[level], box, marginM);
      if (distanceM < nearestM) met.push({ box, distanceM });
    }
    for (const { box, distanceM } of met.sort((a, b) => a.distanceM - b.distanceM)) {
      if (distanceM >= nearestM) return;
      if (level === 0) searchBlock(box);
      else searchGroup(level - 1, box);
    }
  }

  searchGroup(levels.length - 1, 0);
  return nearest;
}

/** The first point of an indexed scan that a ray meets, or null. Nothing outside `clipBox`, `{ min, max }`, is met. */
export function pick(index, ray, clipBox = null) {
  const { scan } = index;
  if (isMesh(scan)) {
    const pointOf = (_, distanceM) => moveAlong(ray.origin, ray.direction, distanceM);
    return nearestHit(index, ray, clipBox, { marginM: EDGE_SLACK, distanceTo: faceTest(scan, ray), pointOf });
  }
  const pointOf = (point) => pointAt(scan.positions, point);
  for (const reachM of POINT_REACHES_M) {
    const hit = nearestHit(index, ray, clipBox, { marginM: reachM, distanceTo: pointTest(scan, ray, reachM), pointOf });
    if (hit) return hit;
  }
  return null;
}
