import { boxContains, cornersOfBox, outOfBox } from "../../geometry/box.js";
import { layFlat } from "../../geometry/plane.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import {
  compose,
  IDENTITY,
  invertRigid,
  positionOf,
  scaling,
  transformDirection,
  transformPoint,
  turnAndShift,
} from "../../geometry/transform.js";
import { distance, meanPoint, midpoint, normalize, UP } from "../../geometry/vector3.js";
import { isInPicture, projectionOf } from "../photoModel/photo.js";
import { outerSizesOf, tightBoxOf } from "./tightBox.js";
import { fitTrueScale } from "./trueScale.js";

// A model with no true scale still needs a size to be shown at.
const UNSCALED_DIAGONAL_M = 0.3;
// Less than this is a speck in a photo, which no model can have been built from.
const LEAST_DIAGONAL_PER_DISTANCE = 0.03;

/** The transform that stands a box on the origin, with its width along x. */
function standOnOrigin(box) {
  const [x, , z] = midpoint(box.min, box.max);
  return invertRigid(turnAndShift(box.heading, outOfBox(box, [x, box.min[1], z])));
}

/** The fit sees only cameras. This catches a mesh that came in other units than they did, or in another frame. */
function isWhatPhotosShow(box, frames) {
  const middle = meanPoint(cornersOfBox(box));
  const showsIt = (frame) =>
    isInPicture(projectionOf(frame), middle) &&
    !boxContains(box, positionOf(frame.camera)) &&
    distance(box.min, box.max) >= LEAST_DIAGONAL_PER_DISTANCE * distance(middle, positionOf(frame.camera));
  return frames.filter(showsIt).length >= frames.length / 2;
}

/** Where the `earlier` model was put, allowing for any jump in tracking since, which a frame of both tells of. */
function earlierPlacement(earlier, frames) {
  for (const { id, camera } of earlier.frames) {
    const now = frames.find((frame) => frame.id === id);
    if (now) return compose(earlier.placement, compose(camera, invertRigid(now.camera)));
  }
  return earlier.placement;
}

/** Stands the model up by the way that the cameras were held, which holds on a turntable too. */
function* placeUnscaled(mesh, placed, scaleFault) {
  const ups = placed.map(({ camera, modelCamera }) =>
    transformDirection(compose(modelCamera, invertRigid(camera)), UP),
  );
  const standUp = ups.length > 0 ? layFlat({ normal: normalize(meanPoint(ups)), centre: [0, 0, 0] }) : IDENTITY;
  const upright = yield* transformScan(standUp, mesh);
  const box = yield* tightBoxOf(upright);
  const resize = scaling(UNSCALED_DIAGONAL_M / distance(box.min, box.max));
  return { mesh: yield* transformScan(compose(resize, standOnOrigin(box)), upright), scaleFault };
}

/**
 * Brings the system's `mesh` to true size, upright on the origin. Each frame has its tracked `camera`, and its
 * `modelCamera` if the system could place it. A rebuilt model goes where the `earlier` one was, so that measurements
 * stay on their marks. Gives `{ mesh, placement, box, misfitM, agreeingCount }`, or `{ mesh, scaleFault }`.
 */
export function* placeObject(mesh, frames, earlier) {
  const placed = frames.filter((frame) => frame.modelCamera);
  const pairs = placed.map(({ camera, modelCamera }) => ({ from: positionOf(modelCamera), to: positionOf(camera) }));
  const { toWorld, scaleFault, ...fit } = yield* fitTrueScale(pairs);
  if (scaleFault) return yield* placeUnscaled(mesh, placed, scaleFault);

  const inWorld = yield* transformScan(toWorld, mesh);
  const boxInWorld = yield* tightBoxOf(inWorld);
  if (!isWhatPhotosShow(boxInWorld, placed)) return yield* placeUnscaled(mesh, placed, "disagree");

  const placement = earlier?.placement ? earlierPlacement(earlier, frames) : standOnOrigin(boxInWorld);
  const sizes = outerSizesOf(boxInWorld);
  const box = { ...sizes, corners: sizes.corners.map((corner) => transformPoint(placement, corner)) };
  return { mesh: yield* transformScan(placement, inWorld), placement, box, ...fit };
}
