// The weighted least-squares plane through chosen samples of a surface.
import { inChunks } from "../../utils/jobs.js";
import { principalAxes } from "../plane.js";
import { add, cross, dot, normalize, pointAt, scale } from "../vector3.js";

const SAMPLES_PER_CHUNK = 8000;

/** Running sums for a fit. They are counted from `origin`, which should lie near the samples. */
export function emptyMoments(origin) {
  return { origin, weight: 0, sum: [0, 0, 0], squares: [0, 0, 0], products: [0, 0, 0], facing: [0, 0, 0] };
}

/** Adds the samples `members[start…end]` to the sums. */
export function addToMoments(moments, { positions, normals, weights }, members, start, end) {
  const [originX, originY, originZ] = moments.origin;
  let [total, sumX, sumY, sumZ, xx, yy, zz, xy, xz, yz, facingX, facingY, facingZ] = new Array(13).fill(0);
  for (let index = start; index < end; index++) {
    const sample = members[index];
    const weight = weights[sample];
    if (weight === 0) continue;
    const at = 3 * sample;
    const x = positions[at] - originX;
    const y = positions[at + 1] - originY;
    const z = positions[at + 2] - originZ;
    const wx = weight * x;
    const wy = weight * y;
    const wz = weight * z;
    total += weight;
    sumX += wx;
    sumY += wy;
    sumZ += wz;
    xx += wx * x;
    yy += wy * y;
    zz += wz * z;
    xy += wx * y;
    xz += wx * z;
    yz += wy * z;
    facingX += weight * normals[at];
    facingY += weight * normals[at + 1];
    facingZ += weight * normals[at + 2];
  }
  moments.weight += total;
  moments.sum = add(moments.sum, [sumX, sumY, sumZ]);
  moments.squares = add(moments.squares, [xx, yy, zz]);
  moments.products = add(moments.products, [xy, xz, yz]);
  moments.facing = add(moments.facing, [facingX, facingY, facingZ]);
}

const centreOf = ({ origin, sum, weight }) => add(origin, scale(sum, 1 / weight));

function covarianceOf({ weight, sum, squares, products }, addedVariance = 0) {
  const [x, y, z] = scale(sum, 1 / weight);
  const [xx, yy, zz] = scale(squares, 1 / weight);
  const [xy, xz, yz] = scale(products, 1 / weight);
  return [
    [xx - x * x + addedVariance, xy - x * y, xz - x * z],
    [xy - x * y, yy - y * y + addedVariance, yz - y * z],
    [xz - x * z, yz - y * z, zz - z * z + addedVariance],
  ];
}

/**
 * A quick plane that holds for a strip or a single sample too: the samples' own normals decide its tilt in any
 * direction in which they spread less than `trustedSpreadM`, and their positions decide it in the others.
 */
export function steadyPlaneOf(moments, trustedSpreadM) {
  // Solves covariance × normal = facing, by Cramer's rule.
  const [a, b, c] = covarianceOf(moments, trustedSpreadM ** 2);
  const { facing } = moments;
  const normal = normalize([dot(cross(b, c), facing), dot(cross(c, a), facing), dot(cross(a, b), facing)]);
  return { normal, centre: centreOf(moments) };
}

/**
 * Fits `{ normal, centre, areaM2, rmsM, widthRmsM }` to the samples whose indices are in `members`, or gives null if
 * none has weight. The normal faces the way that the samples do. `widthRmsM` is how far they stray from a single line.
 */
export function* fitPlaneToSamples(surface, members) {
  const first = members.find((sample) => surface.weights[sample] > 0);
  if (first === undefined) return null;

  const moments = emptyMoments(pointAt(surface.positions, first));
  yield* inChunks(members.length, SAMPLES_PER_CHUNK, (start, end) =>
    addToMoments(moments, surface, members, start, end),
  );
  const [thinnest, middle] = principalAxes(covarianceOf(moments));
  return {
    normal: scale(thinnest.direction, dot(thinnest.direction, moments.facing) < 0 ? -1 : 1),
    centre: centreOf(moments),
    areaM2: moments.weight,
    rmsM: thinnest.spreadM,
    widthRmsM: middle.spreadM,
  };
}
