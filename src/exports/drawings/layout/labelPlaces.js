import { toRadians } from "../../../geometry/angles.js";
import { cross2, dot2, moveAlong2, normalize2, perpendicular2, rotate2 } from "../../../geometry/vector2.js";
import { reachOf, RIGHT } from "./boxes.js";
import { SYMBOL_RADIUS_PT } from "./symbols.js";
import { readableDirection } from "./textBlock.js";

// In widths and heights of the label. It still covers its point, so it cannot slip into the next room.
const NUDGES = [0, 0.25, -0.25, 0.5, -0.5].flatMap((along) => [0, 0.5, -0.5].map((across) => [along, across]));
const TURNS_DEG = [0, 45, -45, 90, -90, 135, -135, 180];
// Close to a line, clear of a mark on the point, and clear of a mark that stands out from it.
const GAPS_PT = [3, SYMBOL_RADIUS_PT + 2, 2 * SYMBOL_RADIUS_PT + 2];
const RING_GAP_PT = 1.2;
const LEADER_LENGTHS_PT = [14, 26, 42];

/** The places that a label may take, best first: `{ box, leader }`. A far one has a leader line to its point. */
export function* placesOfLabel({ point, towards, angleDeg = 0, isRinged }, block) {
  const { metresPerPt } = block;
  const ringM = Math.max(block.widthM, block.heightM) + 2 * RING_GAP_PT * metresPerPt;
  const { widthM, heightM } = isRinged ? { widthM: ringM, heightM: ringM } : block;
  const direction = readableDirection(rotate2(RIGHT, toRadians(angleDeg)));
  const boxAt = (centre) => ({ centre, direction, widthM, heightM });

  if (!towards) {
    for (const [along, across] of NUDGES) {
      const slid = moveAlong2(point, direction, along * widthM);
      yield { box: boxAt(moveAlong2(slid, perpendicular2(direction), across * heightM)) };
    }
  }

  const ways = TURNS_DEG.map((turnDeg) => rotate2(normalize2(towards ?? [0, 1]), toRadians(turnDeg)));
  if (towards) {
    for (const way of ways) {
      const reachM = reachOf(boxAt(point), way);
      for (const gapPt of GAPS_PT) yield { box: boxAt(moveAlong2(point, way, gapPt * metresPerPt + reachM)) };
    }
  }

  for (const lengthPt of LEADER_LENGTHS_PT) {
    for (const way of ways) {
      const start = moveAlong2(point, way, towards ? SYMBOL_RADIUS_PT * metresPerPt : 0);
      const end = moveAlong2(point, way, lengthPt * metresPerPt);
      const toEdgeM = Math.min(widthM / Math.abs(dot2(way, direction)), heightM / Math.abs(cross2(way, direction))) / 2;
      yield { box: boxAt(moveAlong2(end, way, toEdgeM)), leader: [start, end] };
    }
  }
}
