import { range } from "d3-array";
import { moveShapes } from "../../exports/measurements/moveShapes.js";
import { fromPlan, rotate2 } from "../../geometry/vector2.js";
import { add, moveAlong } from "../../geometry/vector3.js";
import { colours } from "../../utils/theme.js";

const POINT_RADIUS_M = 0.2;
const RING_SIDES = 20;
// From this far off, a direction's dot lies the same way wherever the user stands.
const HORIZON_M = 200;

const ringAround = (point) =>
  range(RING_SIDES + 1).map((side) =>
    add(point, fromPlan(rotate2([POINT_RADIUS_M, 0], (2 * Math.PI * side) / RING_SIDES), 0)),
  );

/** The free floor, the capture points that are in use, and the next shot's direction, as shapes in the world. */
export function planShapes({ plan, toWorld }, next) {
  if (!plan) return [];
  const points = new Set([...plan.ownPoints, ...plan.shots.map((shot) => shot.point)]);
  const colour = colours.violet.DEFAULT;

  function pointShape(point) {
    const line = ringAround(point);
    return point === next?.shot.point ? { colour, line, filled: true, dots: [point] } : { colour, line, dashed: true };
  }

  const shapes = [
    ...plan.survey.outlines.map((line) => ({ colour: colours.blue.DEFAULT, filled: true, line })),
    ...[...points].map(pointShape),
    { colour, dots: next?.isThere ? [moveAlong(next.shot.point, next.shot.direction, HORIZON_M)] : [] },
  ];
  return moveShapes(shapes, toWorld);
}
