import { least } from "d3-array";
import { angleBetweenDeg } from "../../../geometry/angles.js";
import { crossingOfLines, distanceToSegment, lineThrough } from "../../../geometry/lines.js";
import { levelOfPlaneAt } from "../../../geometry/plane.js";
import { crossesItself, edgesOf, signedAreaOf } from "../../../geometry/polygon.js";
import { direction2, midpoint2, perpendicular2, toPlan } from "../../../geometry/vector2.js";
import { normalize } from "../../../geometry/vector3.js";
import { Refusal } from "../../../utils/refusal.js";
import { isLevelPlane, LEAST_SLOPE_DEG, levelCeilingPlane, sizesOfCeiling, soffitEdgesOf } from "../ceilings.js";
import { changeElement, findElement, markCorrected } from "../elements.js";

// A slope whose top is this near the top of another ceiling runs up to it.
const MEETING_M = 0.04;
const ON_EDGE_M = 0.005;

export const isLevel = (ceiling) => isLevelPlane(ceiling.plane);

/** The ceiling keeps the direction in which it rises. A height that is left out stays as it is. */
function withHeights(room, ceiling, heights) {
  const before = sizesOfCeiling(room, ceiling);
  const { minHeightM, maxHeightM } = { ...before, ...heights };
  if (minHeightM > maxHeightM) throw new Refusal("rooms.refused.heightsSwapped");

  const { normal, centre } = ceiling.plane;
  const steepening = isLevel(ceiling) ? 0 : (maxHeightM - minHeightM) / (before.maxHeightM - before.minHeightM);
  const aboveLowestM = centre[1] - room.floorY - before.minHeightM;
  const sloped = {
    normal: normalize([steepening * normal[0], normal[1], steepening * normal[2]]),
    centre: [centre[0], room.floorY + minHeightM + steepening * aboveLowestM, centre[2]],
  };
  const level = levelCeilingPlane(room.floorY + (minHeightM + maxHeightM) / 2);
  const plane = angleBetweenDeg(sloped.normal, level.normal) >= LEAST_SLOPE_DEG ? sloped : level;
  return changeElement(room, ceiling, { plane });
}

/** A level ceiling has one height, its `maxHeightM`. */
function correctHeights(room, ceiling, sizes) {
  const heights = isLevel(ceiling) ? { minHeightM: sizes.maxHeightM, maxHeightM: sizes.maxHeightM } : sizes;
  return markCorrected(withHeights(room, ceiling, heights), ceiling, Object.keys(heights));
}

function ceilingsSharingTopWith(room, ceiling) {
  const topOf = (each) => sizesOfCeiling(room, each).maxHeightM;
  return room.ceilings
    .filter((other) => other !== ceiling && !(isLevel(other) && isLevel(ceiling)))
    .filter((other) => Math.abs(topOf(other) - topOf(ceiling)) < MEETING_M);
}

/** Ceilings that met at the top still do, or the correction would make up a step between them. */
export function resizeCeiling(room, ceiling, sizes) {
  const { maxHeightM } = sizes;
  const followers = maxHeightM === undefined ? [] : ceilingsSharingTopWith(room, ceiling);
  const corrected = correctHeights(room, ceiling, sizes);
  return followers.reduce((soFar, other) => correctHeights(soFar, other, { maxHeightM }), corrected);
}

/** A wall that moves under a slope changes the slope's heights, but not those that the user has set. */
export function keepCorrectedHeights(room, moved) {
  const correctedSlopes = room.ceilings.filter((ceiling) => !isLevel(ceiling) && ceiling.corrections.length > 0);
  return correctedSlopes.reduce((soFar, slope) => {
    const sizes = sizesOfCeiling(room, slope);
    const heights = Object.fromEntries(slope.corrections.map((name) => [name, sizes[name]]));
    return withHeights(soFar, findElement(soFar, slope.id), heights);
  }, moved);
}

/** The segments in plan where a ceiling steps up or down to another. */
export function stepsAround(room, { id }) {
  const edges = soffitEdgesOf(room).filter(({ lowerId, upperId }) => id === lowerId || id === upperId);
  return edges.flatMap((edge) => edge.segments);
}

/** Moves the ring's side that runs along `step`, if it has one, onto `line`. Its ends slide along the sides next to it. */
function moveSide(ring, step, line) {
  const index = edgesOf(ring).findIndex((side) => distanceToSegment(midpoint2(...step), side) < ON_EDGE_M);
  if (index < 0) return ring;
  const [before, start, end, after] = [-1, 0, 1, 2].map((offset) => ring.at((index + offset) % ring.length));
  const slid = (point, neighbour) =>
    crossingOfLines(lineThrough(point, neighbour), line) ??
    crossingOfLines({ point, direction: perpendicular2(line.direction) }, line);
  const moves = new Map([
    [start, slid(start, before)],
    [end, slid(end, after)],
  ]);
  const moved = ring.map((corner) => moves.get(corner) ?? corner);
  if (signedAreaOf(moved) <= 0 || crossesItself(moved)) throw new Refusal("rooms.refused.edgesCross");
  return moved;
}

function placeStep(room, ceiling, point) {
  const step = least(stepsAround(room, ceiling), (segment) => distanceToSegment(point, segment));
  const line = { point, direction: direction2(...step) };
  return { ...room, ceilings: room.ceilings.map((each) => ({ ...each, ring: moveSide(each.ring, step, line) })) };
}

export function placeCeilingEdge(room, ceiling, edge, { point }) {
  if (edge === "step") return placeStep(room, ceiling, toPlan(point));
  const riseM = point[1] - levelOfPlaneAt(ceiling.plane, toPlan(point));
  const { minHeightM, maxHeightM } = sizesOfCeiling(room, ceiling);
  return resizeCeiling(room, ceiling, { minHeightM: minHeightM + riseM, maxHeightM: maxHeightM + riseM });
}

/** The first of the others takes over its part of the room. */
export function deleteCeiling(room, ceiling) {
  if (room.ceilings.length === 1) throw new Refusal("rooms.refused.ceilingNeeded");
  return { ...room, ceilings: room.ceilings.filter((other) => other !== ceiling) };
}
