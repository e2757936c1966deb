// Small scans of known shape, built from bent sheets, for the tests and benchmarks of the ground and scan tools.
import { range } from "d3-array";
import { joinMeshes } from "../src/geometry/mesh.js";
import { axesOfPlane } from "../src/geometry/plane.js";
import { surfaceOf } from "../src/geometry/samples/surface.js";
import { add, length, moveAlong, normalize, pointAt, subtract } from "../src/geometry/vector3.js";
import { finishJob } from "../src/utils/jobs.js";
import { seededRandom } from "./seededRandom.js";

/** A mesh over `place(u, v)` for u and v from 0 to 1. It faces the side from which v is a left turn from u. */
function sheet(place, sizeM, { edgeM = 0.05, noiseM = 0, seed = 1, isSeen = () => true }) {
  const random = seededRandom(seed);
  const [columns, rows] = sizeM.map((sideM) => Math.max(1, Math.round(sideM / edgeM)));
  const positions = new Float32Array(3 * (columns + 1) * (rows + 1));
  const seen = range(positions.length / 3).map((vertex) => {
    const point = place((vertex % (columns + 1)) / columns, Math.floor(vertex / (columns + 1)) / rows);
    for (let axis = 0; axis < 3; axis++) positions[3 * vertex + axis] = point[axis] + random.noise(noiseM);
    return isSeen(pointAt(positions, vertex));
  });
  const faces = [];
  for (let cell = 0; cell < columns * rows; cell++) {
    const near = cell + Math.floor(cell / columns);
    const far = near + columns + 1;
    if (seen[near] && seen[near + 1] && seen[far]) faces.push(near, near + 1, far);
    if (seen[near + 1] && seen[far + 1] && seen[far]) faces.push(near + 1, far + 1, far);
  }
  return { positions, faces: Uint32Array.from(faces), classes: null };
}

export const joined = (...meshes) => finishJob(joinMeshes(meshes));

/** Square ground around the origin, at the heights `heightAt(x, z)`. */
export function groundScan({ sizeM, heightAt = () => 0, ...options }) {
  function place(u, v) {
    const [x, z] = [(v - 0.5) * sizeM, (u - 0.5) * sizeM];
    return [x, heightAt(x, z), z];
  }
  return sheet(place, [sizeM, sizeM], options);
}

/** A rectangle that faces someone who sees `right` run to the right and `up` run upwards. */
export function panelScan(corner, right, up, options = {}) {
  return sheet((u, v) => moveAlong(moveAlong(corner, right, u), up, v), [length(right), length(up)], options);
}

/** The top and four sides of a box that reaches `[x, y, z]` from its lowest corner. */
export function boxScan(corner, [x, y, z], options = {}) {
  const side = (offset, right, up = [0, y, 0]) => panelScan(add(corner, offset), right, up, options);
  return joined(
    side([0, y, z], [x, 0, 0], [0, 0, -z]),
    side([0, 0, z], [x, 0, 0]),
    side([x, 0, z], [0, 0, -z]),
    side([x, 0, 0], [-x, 0, 0]),
    side([0, 0, 0], [0, 0, z]),
  );
}

/** A pipe from `start` to `end`, of which `turns` of the way around was seen. */
export function pipeScan({ start, end, diameterM, turns = 0.5, ...options }) {
  const run = subtract(end, start);
  const [first, second] = axesOfPlane({ normal: normalize(run) });
  function place(u, v) {
    const radians = 2 * Math.PI * turns * u;
    const beside = moveAlong(moveAlong(start, run, v), first, (Math.cos(radians) * diameterM) / 2);
    return moveAlong(beside, second, (Math.sin(radians) * diameterM) / 2);
  }
  return sheet(place, [Math.PI * diameterM * turns, length(run)], options);
}

/** A mesh as dense points, one for each face. */
export function asPoints(mesh) {
  const { positions, normals } = finishJob(surfaceOf(mesh));
  return { positions, normals };
}

/** The heights of a cone, which holds a third of its base times its height. A negative height makes a pit. */
export function cone({ centre = [0, 0], radiusM, heightM }) {
  return (x, z) => heightM * Math.max(0, 1 - Math.hypot(x - centre[0], z - centre[1]) / radiusM);
}

/** A ring in plan around the origin. */
export function rectangle(widthM, depthM) {
  const [x, z] = [widthM / 2, depthM / 2];
  return [
    [-x, -z],
    [x, -z],
    [x, z],
    [-x, z],
  ];
}
