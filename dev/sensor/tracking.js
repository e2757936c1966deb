import { toRadians } from "../../src/geometry/angles.js";
import { compose, invertRigid, translation, turnAndShift } from "../../src/geometry/transform.js";
import { distance2, toPlan } from "../../src/geometry/vector2.js";
import { add, scale } from "../../src/geometry/vector3.js";
import { directionOf } from "../scenes/walks.js";

const DRIFT_SHARE = 0.01;
const DRIFT_DEG_PER_M = 0.1;
const JUMP_M = 0.08;
const JUMP_DEG = 1.5;

/**
 * What the phone believes about where it is. Its `frame` takes the scene into the session's coordinates, with the
 * origin somewhere near `startPoint`. Each anchor remembers the place in the scene where it was put.
 */
export function createTracking(random, startPoint) {
  const anyHeading = () => random.between(0, 2 * Math.PI);
  const origin = startPoint.map((value) => value + random.between(-0.5, 0.5));
  const driftDirection = directionOf(anyHeading(), 0);
  let frame = invertRigid(turnAndShift(anyHeading(), origin));
  let anchors = [];

  function slip(pivot, turnDeg, shift) {
    const aboutPivot = compose(turnAndShift(toRadians(turnDeg), add(pivot, shift)), translation(scale(pivot, -1)));
    frame = compose(frame, aboutPivot);
  }

  function putAnchorsInPlace() {
    anchors = anchors.map((anchor) => ({ ...anchor, transform: compose(frame, anchor.inScene) }));
  }

  function removeAnchor(id) {
    anchors = anchors.filter((anchor) => anchor.id !== id);
  }

  return {
    frame: () => frame,
    anchors: () => anchors.map(({ id, transform }) => ({ id, transform })),
    removeAnchor,

    addAnchor(id, transform) {
      removeAnchor(id);
      anchors.push({ id, transform, inScene: compose(invertRigid(frame), transform) });
    },

    /** The phone does not notice drift, so anchors keep their numbers and leave their places. */
    drift(from, to) {
      const walkedM = distance2(toPlan(from), toPlan(to));
      slip(to, DRIFT_DEG_PER_M * walkedM, scale(driftDirection, DRIFT_SHARE * walkedM));
    },

    jump(standpoint) {
      slip(standpoint, JUMP_DEG, scale(directionOf(anyHeading(), 0), JUMP_M));
      putAnchorsInPlace();
    },

    toMap: () => ({ frame, anchors }),

    restore(map) {
      ({ frame, anchors } = map);
      putAnchorsInPlace();
    },
  };
}
