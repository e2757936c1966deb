import { boundsOf2, edgesOf, signedAreaOf } from "../../geometry/polygon.js";
import { direction2, distance2, moveAlong2, perpendicular2, scale2 } from "../../geometry/vector2.js";
import { rightwardsOf } from "../../measuring/excavation/rightwards.js";
import { dimension, label, labelAlong, line, mark, planFrame, polygon, shape } from "../drawings/drawing.js";
import { SECTION_ENDS } from "./sectionDrawing.js";

/** The place on site of a point in the plan, which has the layout's first corner at its origin. */
export function placeOfPlanPoint({ layout }, [rightM, upM]) {
  const rightwards = rightwardsOf(layout);
  return moveAlong2(moveAlong2(layout[0], rightwards, rightM), perpendicular2(rightwards), -upM);
}

/** The length of each side, written to its left. */
function sideLabels(ring, format, options) {
  return edgesOf(ring).map((side) => labelAlong(...side, format.show("length", distance2(...side)), options));
}

/** Each corner's number stands inside the layout. */
function numberedCorners(corners, firstCornerNumber) {
  const winding = Math.sign(signedAreaOf(corners));
  return corners.flatMap((corner, index) => {
    const past = direction2(corners.at(index - 1), corners[(index + 1) % corners.length]);
    const towards = scale2(perpendicular2(past), winding);
    const number = label(corner, [], { heading: String(firstCornerNumber + index), towards, isSmall: true });
    return [mark(corner, "dot"), number];
  });
}

/** With no working space, the layout's sides are the bottom's, which have their lengths already. */
function layoutItems(corners, { firstCornerNumber, workingSpaceM }, format) {
  const anticlockwise = signedAreaOf(corners) > 0 ? corners : [...corners].reverse();
  const lengths = workingSpaceM > 0 ? sideLabels(anticlockwise, format, { isSmall: true }) : [];
  return [polygon(corners), ...numberedCorners(corners, firstCornerNumber), ...lengths];
}

function overallDimensions(rings, format) {
  const { min, max } = boundsOf2(rings.flat());
  const topLeft = [min[0], max[1]];
  const sides = [
    [min, topLeft],
    [topLeft, max],
  ];
  return sides.map((side) => dimension(...side, format.show("length", distance2(...side)), { priority: 1 }));
}

function sectionLineItems(ends) {
  const names = ends.map((end, index) =>
    label(end, [], { heading: SECTION_ENDS[index], towards: direction2(ends[1 - index], end), priority: 2 }),
  );
  return [line(ends), ...ends.map((end) => mark(end, "dot")), ...names];
}

/** The second argument is what `planAndSection` gives. */
export function planDrawing(excavation, { top, bottom, sectionLine }, format) {
  const { layout } = excavation;
  const toDrawing = planFrame(layout[0], rightwardsOf(layout));
  const [topRings, bottomRings] = [top, bottom].map((rings) => rings.map((ring) => ring.map(toDrawing)));
  const bottomLabels = bottomRings.flatMap((ring) => sideLabels(ring, format, { priority: 1 }));
  const layers = [
    { name: "TOP_EDGE", tone: "violet", stroke: "medium", fill: "tint", items: [shape(topRings)] },
    { name: "BOTTOM_EDGE", stroke: "medium", fill: "white", items: [shape(bottomRings)] },
    {
      name: "LAYOUT",
      tone: "blue",
      isDashed: true,
      items: layoutItems(layout.map(toDrawing), excavation, format),
    },
    {
      name: "SECTION_LINE",
      tone: "pink",
      stroke: "medium",
      keepsLabelsOff: true,
      items: sectionLineItems(sectionLine.map(toDrawing)),
    },
    { name: "DIMENSIONS", items: [...bottomLabels, ...overallDimensions([...topRings, ...bottomRings], format)] },
  ];
  return { title: format.t("excavation.plan.title"), layers };
}

/** The plan with the first of the two taps that draw a new section. */
export function withFirstTap(plan, point) {
  const tap = { name: "TAP", tone: "pink", stroke: "thick", items: [mark(point, "ring"), mark(point, "cross")] };
  return { ...plan, layers: [...plan.layers, tap] };
}
