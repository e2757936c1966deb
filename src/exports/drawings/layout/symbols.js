import { toDegrees } from "../../../geometry/angles.js";
import { moveAlong2, rotate2 } from "../../../geometry/vector2.js";
import { arc, circle, line, polygon } from "../drawing.js";

export const SYMBOL_RADIUS_PT = 4;

// Each is drawn within one radius of its point. The electrical ones follow IEC 60617, with their wall below them.
const SYMBOLS = {
  dot: ({ at, radiusM }) => [circle(at(0, 0), radiusM * 0.6, { isSolid: true })],
  ring: ({ at, radiusM }) => [circle(at(0, 0), radiusM * 0.85)],
  cross: ({ at }) => [line([at(-1, 0), at(1, 0)]), line([at(0, -1), at(0, 1)])],
  triangle: ({ at }) => [polygon([at(-0.87, -0.5), at(0.87, -0.5), at(0, 1)])],
  socket: ({ at, radiusM, angleDeg }) => [
    arc(at(0, 1), radiusM, angleDeg + 180, angleDeg + 360),
    line([at(0, 0), at(0, -1)]),
  ],
  switch: ({ at, radiusM }) => [circle(at(-0.3, -0.5), radiusM / 2), line([at(0, -0.1), at(0.6, 1), at(1.1, 0.7)])],
  light: ({ at, radiusM }) => [
    circle(at(0, 0), radiusM),
    line([at(-0.7, -0.7), at(0.7, 0.7)]),
    line([at(-0.7, 0.7), at(0.7, -0.7)]),
  ],
};

/** The `centre` and the `parts` of a mark, at a scale. */
export function drawMark({ point, symbol, towards }, metresPerPt) {
  const radiusM = SYMBOL_RADIUS_PT * metresPerPt;
  const centre = towards ? moveAlong2(point, towards, radiusM) : point;
  const turn = towards ? Math.atan2(-towards[0], towards[1]) : 0;
  const at = (x, y) => moveAlong2(centre, rotate2([x, y], turn), radiusM);
  return { centre, parts: SYMBOLS[symbol]({ at, radiusM, angleDeg: toDegrees(turn) }) };
}
