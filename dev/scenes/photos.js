import { add } from "../../src/geometry/vector3.js";
import { chipOf, PHOTO_LENS } from "../sensor/optics.js";
import { HAND_HEIGHT_M } from "./walks.js";

/** What the sensor tells of a photo that an upright phone takes in the pose `{ at, towards }`. */
export function photoOf(pose) {
  const { width, height, focal } = PHOTO_LENS;
  return {
    camera: chipOf(pose),
    intrinsics: [focal, focal, width / 2, height / 2],
    imageWidth: width,
    imageHeight: height,
  };
}

/** The pose of someone who takes a suggested shot. */
export function poseOfShot({ point, direction }) {
  const at = add(point, [0, HAND_HEIGHT_M, 0]);
  return { at, towards: add(at, direction) };
}
