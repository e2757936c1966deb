// Turns a depth frame, as the sensor's `readDepth()` gives it, into samples of the world's surface.
import { inChunks } from "../../utils/jobs.js";
import { invertRigid, transformDirection, transformPoint } from "../transform.js";
import { emptySurface } from "./surface.js";

/** A normal comes from the depth this far to each side, so it bends this near to an edge. */
export const NORMAL_REACH_M = 0.015;

const HIGH_CONFIDENCE = 2;
const NEAREST_M = 0.2;
const FARTHEST_M = 5;
// Depth that falls away faster than this, at 80° to the ray, is a jump from one thing to another behind it.
const LEAST_FACING_COSINE = 0.17;
const PIXELS_PER_CHUNK = 3000;

/** The intrinsics `[fx, fy, cx, cy]` of the depth picture itself. */
function lensOf({ intrinsics: [fx, fy, cx, cy], width, height, imageWidth, imageHeight }) {
  const across = width / imageWidth;
  const down = height / imageHeight;
  return [fx * across, fy * down, cx * across, cy * down];
}

/** Where a point lies in the depth picture, and how wide a pixel is there. Null if it is too near, or behind. */
export function pixelOf(frame, point) {
  const [x, y, z] = transformPoint(invertRigid(frame.camera), point);
  const [fx, fy, cx, cy] = lensOf(frame);
  const depthM = -z;
  if (!(depthM >= NEAREST_M)) return null;
  return { column: cx + (x * fx) / depthM, row: cy - (y * fy) / depthM, depthM, widthM: depthM / fx };
}

/**
 * The change in depth from one neighbour to the next, leaving out a neighbour that lies beyond a jump.
 * It is NaN for a stray pixel, which floats between an edge and its background and so has a jump on both sides.
 */
function changeAcross(beforeM, depthM, afterM, jumpM) {
  const rise = depthM - beforeM;
  const nextRise = afterM - depthM;
  const joinsAfter = nextRise < jumpM && nextRise > -jumpM;
  if (rise < jumpM && rise > -jumpM) return joinsAfter ? (rise + nextRise) / 2 : rise;
  return joinsAfter ? nextRise : NaN;
}

function sampleRow(picture, row, { left, right, stride, farthestM }, surface) {
  const { depths, confidence, width, height } = picture;
  const [fx, fy, cx, cy] = picture.lens;
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , cameraX, cameraY, cameraZ] = picture.camera;
  const { positions, normals, weights } = surface;
  const sqrt = Math.sqrt;
  const rayY = (cy - row) / fy;
  const rowRaySquared = rayY * rayY + 1;
  const [rowX, rowY, rowZ] = transformDirection(picture.camera, [0, rayY, -1]);
  const reachAtOneMetre = NORMAL_REACH_M * fx;
  const jumpPerPixelAtOneMetre = 1 / (fx * LEAST_FACING_COSINE);
  const areaAtOneMetre = (stride * stride) / (fx * fy);

  let { count } = surface;
  for (let column = left; column < right; column += stride) {
    const pixel = row * width + column;
    const depthM = depths[pixel];
    if (confidence[pixel] !== HIGH_CONFIDENCE || !(depthM >= NEAREST_M && depthM <= farthestM)) continue;

    const reach = (reachAtOneMetre / depthM + 1) | 0;
    const jumpM = reach * depthM * jumpPerPixelAtOneMetre;
    const leftM = column >= reach ? depths[pixel - reach] : NaN;
    const rightM = column + reach < width ? depths[pixel + reach] : NaN;
    const aboveM = row >= reach ? depths[pixel - reach * width] : NaN;
    const belowM = row + reach < height ? depths[pixel + reach * width] : NaN;

    const rayX = (column - cx) / fx;
    const nx = (changeAcross(leftM, depthM, rightM, jumpM) * fx) / reach;
    const ny = (changeAcross(belowM, depthM, aboveM, jumpM) * fy) / reach;
    const nz = depthM + rayX * nx + rayY * ny;
    const size = sqrt(nx * nx + ny * ny + nz * nz);
    const facingCosine = depthM / (size * sqrt(rayX * rayX + rowRaySquared));
    if (!(facingCosine >= LEAST_FACING_COSINE)) continue;

    const at = 3 * count;
    positions[at] = cameraX + depthM * (xx * rayX + rowX);
    positions[at + 1] = cameraY + depthM * (xy * rayX + rowY);
    positions[at + 2] = cameraZ + depthM * (xz * rayX + rowZ);
    normals[at] = (xx * nx + yx * ny + zx * nz) / size;
    normals[at + 1] = (xy * nx + yy * ny + zy * nz) / size;
    normals[at + 2] = (xz * nx + yz * ny + zz * nz) / size;
    weights[count++] = depthM * size * areaAtOneMetre;
  }
  surface.count = count;
}

/**
 * The confident pixels of a frame as a surface in the world, without the stray ones along edges. It takes every
 * `stride`th column from `left` up to `right`, in every `stride`th row from `top` up to `bottom`.
 */
export function* surfaceOfDepth(frame, choice) {
  const { left, top, right = frame.width, bottom = frame.height, stride, farthestM = FARTHEST_M } = choice;
  const depths = new Float32Array(frame.depth.slice().buffer);
  const picture = { ...frame, depths, lens: lensOf(frame) };
  const columnCount = Math.max(0, Math.ceil((right - left) / stride));
  const rowCount = Math.max(0, Math.ceil((bottom - top) / stride));
  const surface = { ...emptySurface(columnCount * rowCount), count: 0 };
  yield* inChunks(rowCount, Math.ceil(PIXELS_PER_CHUNK / columnCount), (start, end) => {
    for (let index = start; index < end; index++) {
      sampleRow(picture, top + index * stride, { left, right, stride, farthestM }, surface);
    }
  });
  return surface;
}
