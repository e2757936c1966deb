// A section runs through two points in plan, and right across the dig wherever those lie.
import { extent } from "d3-array";
import polylabel from "polylabel";
import { toRadians } from "../../geometry/angles.js";
import { crossingOfLines, distanceAlongLine, inFrontOfLine, lineThrough, pointOnLine } from "../../geometry/lines.js";
import { edgesOf, perimeterOf } from "../../geometry/polygon.js";
import { add2, cross2, direction2, distance2, dot2, midpoint2, moveAlong2, scale2 } from "../../geometry/vector2.js";
import { Refusal } from "../../utils/refusal.js";
import { alongLongestSide } from "./dig.js";
import { rightwardsOf } from "./rightwards.js";

const GROUND_SHOWN_BEYOND_M = 0.6;
const MIDDLE_PRECISION_SHARE = 0.005;
const LEAST_GAP_SHARE = 0.02;

// A finger cannot tap two points exactly in line with a side, and 5.00 m would then read 5.01 m.
const SNAP_SINE = Math.sin(toRadians(5));

/** How far along an endless line it crosses the edges of these rings. */
function crossingsAlong(line, rings) {
  const isInFront = (corner) => inFrontOfLine(line, corner) > 0;
  return rings
    .flatMap(edgesOf)
    .filter(([start, end]) => isInFront(start) !== isInFront(end))
    .map((edge) => crossingOfLines(line, lineThrough(...edge)) ?? edge[0])
    .map((crossing) => distanceAlongLine(line, crossing));
}

/** Lengthwise through the widest part of the layout. Its centre would not do: that of a U lies outside it. */
export function startingSectionPoints(layout) {
  const [x, z] = polylabel([layout], MIDDLE_PRECISION_SHARE * perimeterOf(layout));
  const along = alongLongestSide(layout);
  const runsLeft = dot2(along, rightwardsOf(layout)) < 0;
  return [[x, z], moveAlong2([x, z], along, runsLeft ? -1 : 1)];
}

/** The points of the section through two taps. It must cross the layout, so that it cuts a dig of any size. */
export function sectionPointsOfTaps(taps, layout) {
  if (distance2(...taps) < LEAST_GAP_SHARE * perimeterOf(layout)) throw new Refusal("excavation.section.tooClose");
  const tapped = direction2(...taps);
  const side = edgesOf(layout)
    .map((edge) => direction2(...edge))
    .find((direction) => Math.abs(cross2(direction, tapped)) < SNAP_SINE);
  const direction = side ? scale2(side, Math.sign(dot2(side, tapped))) : tapped;
  const point = midpoint2(...taps);
  if (crossingsAlong({ point, direction }, [layout]).length === 0) throw new Refusal("excavation.section.misses");
  return [point, add2(point, direction)];
}

/** The two ends of the section through `points`, a little beyond the outermost of `rings`. */
export function sectionLineAcross(points, rings) {
  const line = lineThrough(...points);
  const [firstM, lastM] = extent(crossingsAlong(line, rings));
  const endsM = [firstM - GROUND_SHOWN_BEYOND_M, lastM + GROUND_SHOWN_BEYOND_M];
  return endsM.map((alongM) => pointOnLine(line, alongM));
}
