// What follows from a room's ceilings: their heights, slopes, areas and steps.
import { extent, groups, pairs, sum } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { crossingOfLines, lineThrough, segmentsMeet } from "../../geometry/lines.js";
import { growRing } from "../../geometry/offset.js";
import { levelOfPlaneAt } from "../../geometry/plane.js";
import { edgesOf, ringContains } from "../../geometry/polygon.js";
import { areaOfShape, overlapOfShapes, subtractShape } from "../../geometry/shapes.js";
import { direction2, distance2, fromPlan, midpoint2, moveAlong2, perpendicular2 } from "../../geometry/vector2.js";
import { outlineOf } from "./room.js";

/** Rings that lie edge to edge are grown by this much, so that rounding leaves no hairline between them. */
export const SEAM_M = 0.00005;

/** A ceiling that tilts by less than this is level, with one height. */
export const LEAST_SLOPE_DEG = 3;

const DOWN = [0, -1, 0];
// How far to the side of an edge to look for the ceiling that lies there.
const BESIDE_M = 0.0005;
const LEAST_STRETCH_M = 0.005;
// Where a slope meets a level ceiling, their fitted planes may miss each other by this much.
const LEAST_STEP_M = 0.04;

export const levelCeilingPlane = (y) => ({ normal: DOWN, centre: [0, y, 0] });
export const isLevelPlane = ({ normal }) => normal[0] === 0 && normal[2] === 0;

export const pointOnCeiling = (ceiling, point) => fromPlan(point, levelOfPlaneAt(ceiling.plane, point));
export const ceilingHeightM = (room, ceiling, point) => levelOfPlaneAt(ceiling.plane, point) - room.floorY;

export function ceilingAbove({ ceilings }, [x, z]) {
  return ceilings.findLast((ceiling) => ringContains(ceiling.ring, x, z)) ?? ceilings[0];
}

/** The part of the plan that a ceiling covers, as a shape. */
export function shapeOfCeiling(room, ceiling) {
  const index = room.ceilings.findIndex(({ id }) => id === ceiling.id);
  const floor = [outlineOf(room)];
  const laterRings = room.ceilings.slice(index + 1).flatMap(({ ring }) => growRing(ring, SEAM_M));
  return subtractShape(index === 0 ? floor : overlapOfShapes(floor, [ceiling.ring]), laterRings);
}

export function sizesOfCeiling(room, ceiling) {
  const shape = shapeOfCeiling(room, ceiling);
  const corners = shape.length > 0 ? shape.flat() : ceiling.ring;
  const [minHeightM, maxHeightM] = extent(corners, (corner) => ceilingHeightM(room, ceiling, corner));
  const { normal } = ceiling.plane;
  const planAreaM2 = areaOfShape(shape);
  return {
    slopeDeg: angleBetweenDeg(normal, DOWN),
    minHeightM,
    maxHeightM,
    planAreaM2,
    trueAreaM2: planAreaM2 / -normal[1],
  };
}

/** Parts a segment into stretches `{ start, end, ceiling }` by the ceiling on the side where a wall has its room. */
export function ceilingsAlong(room, [start, end]) {
  const direction = direction2(start, end);
  const beside = (point) => moveAlong2(point, perpendicular2(direction), BESIDE_M);
  const crossings = room.ceilings
    .flatMap((ceiling) => edgesOf(ceiling.ring))
    .filter((edge) => segmentsMeet(edge, [beside(start), beside(end)]))
    .map((edge) => crossingOfLines({ point: beside(start), direction }, lineThrough(...edge)))
    .filter(Boolean)
    .map((crossing) => distance2(beside(start), crossing));

  const stretches = [];
  for (const [fromM, toM] of pairs([0, ...crossings.sort((a, b) => a - b), distance2(start, end)])) {
    const ceiling = ceilingAbove(room, beside(moveAlong2(start, direction, (fromM + toM) / 2)));
    const last = stretches.at(-1);
    if (toM - fromM < LEAST_STRETCH_M || ceiling === last?.ceiling) continue;
    if (last) last.end = moveAlong2(start, direction, fromM);
    stretches.push({ start: last?.end ?? start, end, ceiling });
  }
  return stretches;
}

function stepsUpFrom(room, lower) {
  const outline = outlineOf(room);
  return shapeOfCeiling(room, lower)
    .flatMap(edgesOf)
    .flatMap(([a, b]) => ceilingsAlong(room, [b, a]))
    .flatMap(({ start, end, ceiling: upper }) => {
      const middle = midpoint2(start, end);
      const beyond = moveAlong2(middle, perpendicular2(direction2(start, end)), LEAST_STRETCH_M);
      const stepM = levelOfPlaneAt(upper.plane, middle) - levelOfPlaneAt(lower.plane, middle);
      const isStep = stepM >= LEAST_STEP_M && ringContains(outline, ...beyond);
      return isStep ? [{ upper, segment: [start, end], lengthM: distance2(start, end), stepM }] : [];
    });
}

/**
 * Each edge where a ceiling steps up to another: `{ lowerId, upperId, segments, lengthM, stepM }`.
 * The segments lie in plan. Against a slope, `stepM` is the mean along the edge.
 */
export function soffitEdgesOfCeiling(room, lower) {
  return groups(stepsUpFrom(room, lower), ({ upper }) => upper.id).map(([upperId, steps]) => {
    const lengthM = sum(steps, (step) => step.lengthM);
    const stepM = sum(steps, (step) => step.stepM * step.lengthM) / lengthM;
    return { lowerId: lower.id, upperId, segments: steps.map((step) => step.segment), lengthM, stepM };
  });
}

export const soffitEdgesOf = (room) => room.ceilings.flatMap((ceiling) => soffitEdgesOfCeiling(room, ceiling));
