// A photo is the sensor's `{ camera, intrinsics, imageWidth, imageHeight }`, with `camera` in the scan's coordinates.
// Its picture lies as the camera's chip does, so the way that the phone was held needs no special care.
import { fromAxes, invertRigid } from "../../geometry/transform.js";

export const MOST_PHOTOS = 50;

/**
 * The transform that takes a point to `[across × depth, down × depth, depth]`, where `across` and `down` are fractions
 * of the picture from its top left.
 */
export function projectionOf({ camera, intrinsics: [fx, fy, cx, cy], imageWidth, imageHeight }) {
  const toCamera = invertRigid(camera);
  const [xAxis, yAxis, zAxis, origin] = [0, 4, 8, 12].map((column) => {
    const [x, y, z] = toCamera.slice(column);
    return [(fx * x - cx * z) / imageWidth, (-fy * y - cy * z) / imageHeight, -z];
  });
  return fromAxes([xAxis, yAxis, zAxis], origin);
}

export function isInPicture(m, point) {
  const depthM = m[2] * point[0] + m[6] * point[1] + m[10] * point[2] + m[14];
  if (depthM <= 0) return false;
  const across = (m[0] * point[0] + m[4] * point[1] + m[8] * point[2] + m[12]) / depthM;
  const down = (m[1] * point[0] + m[5] * point[1] + m[9] * point[2] + m[13]) / depthM;
  return across >= 0 && across <= 1 && down >= 0 && down <= 1;
}
