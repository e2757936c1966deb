// The stair as clean steps, built from their numbers, so that it follows corrected values.
import { extent } from "d3-array";
import { add, dot, moveAlong, subtract, UP } from "../../geometry/vector3.js";
import { goingBetween, nosingOf, rightOf, walkingDirection } from "./stepAxes.js";

// The floor at the top is not part of the stair, so only its edge is drawn.
const TOP_LANDING_M = 0.4;

// A block's corners are its top's front left, front right, back right and back left, and then the same below.
const BLOCK_SIDES = [
  [0, 1, 2, 3],
  [7, 6, 5, 4],
  [4, 5, 1, 0],
  [5, 6, 2, 1],
  [6, 7, 3, 2],
  [7, 4, 0, 3],
];
const BLOCK_FACES = BLOCK_SIDES.flatMap(([a, b, c, d]) => [a, b, c, a, c, d]);
const CORNERS_PER_BLOCK = 8;

/** The steps with each nosing moved to where the rises and goings put it. The first stays where it was scanned. */
export function layOutSteps(steps) {
  let { middle } = steps[0];
  return steps.map((step, index) => {
    const below = steps[index - 1];
    if (!below) return step;
    const [x, , z] = subtract(step.middle, below.middle);
    middle = add(middle, [x, step.riseM, z]);
    if (below.goingM !== null) {
      middle = moveAlong(middle, walkingDirection(below, step), below.goingM - goingBetween(below, step));
    }
    return { ...step, middle };
  });
}

const depthOfLanding = (step, next) => (next ? step.landingM : Math.min(step.landingM, TOP_LANDING_M));

/** A rectangle behind the nosing, wide enough to reach the next flight. */
function landingTop(step, next) {
  const right = rightOf(step.direction);
  const ends = [step, next ?? step].flatMap(nosingOf);
  const reachesM = extent(ends, (end) => dot(subtract(end, step.middle), right));
  const front = reachesM.map((reachM) => moveAlong(step.middle, right, reachM));
  const back = front.map((corner) => moveAlong(corner, step.direction, depthOfLanding(step, next)));
  return [...front, ...back.reverse()];
}

function treadTop(step, next) {
  const back = nosingOf(next).map((corner) => moveAlong(corner, UP, -next.riseM));
  return [...nosingOf(step), ...back.reverse()];
}

/** A mesh with a block for each step, where the stair stands in the scan. */
export function stepMeshOf(steps) {
  const corners = layOutSteps(steps).flatMap((step, index, laidOut) => {
    const top = (step.goingM === null ? landingTop : treadTop)(step, laidOut[index + 1]);
    return [...top, ...top.map((corner) => moveAlong(corner, UP, -step.riseM))];
  });
  const faces = steps.flatMap((_, index) => BLOCK_FACES.map((corner) => CORNERS_PER_BLOCK * index + corner));
  return { positions: new Float32Array(corners.flat()), faces: new Uint32Array(faces), classes: null };
}

/**
 * The stair from the side, with any turns straightened out. Each step is `{ foot, nosing, back }`: the ends of its rise
 * and of its tread, as `[along, up]` from the foot of the first.
 */
export function sideProfileOf(steps) {
  let back = [0, 0];
  return steps.map((step, index) => {
    const foot = back;
    const nosing = [foot[0], foot[1] + step.riseM];
    back = [nosing[0] + (step.goingM ?? depthOfLanding(step, steps[index + 1])), nosing[1]];
    return { foot, nosing, back };
  });
}
