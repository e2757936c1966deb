// The outline is the cheapest way round the standpoint along the wall lines, turning only where two of them cross.
// So a corner needs no scanning, and a wall carries on behind whatever hides it.
import { max, min, pairs } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { crossingOfLines, distanceAlongLine, pointOnLine } from "../../../geometry/lines.js";
import { distance2, dot2 } from "../../../geometry/vector2.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { CORNER_REACH_M } from "./buildingSizes.js";
import { cheapestLoop } from "./cheapestLoop.js";
import { cellsAlong } from "./planView.js";
import { stretchOfLine } from "./stretches.js";

const COST_PER_M = {
  wall: 0.05,
  lintel: 0.05,
  doubtful: 0.45,
  betweenFaces: 0.7,
  unseen: 1,
  guessed: 1.1,
  // These two are added to the others.
  noRoomInFront: 0.3,
  roomBehind: 4,
};
const SEEN_CORNER_COST = 0.04;
const HIDDEN_CORNER_COST = 0.25;
const OBLIQUE_CORNER_COST = 0.2;

const STEP_M = 0.05;
// Where to look for free space: behind a line, just in front of it, and further in.
const PROBES_M = [-0.15, 0.12, 0.4];
const NEAR_PHONE_M = 1;
const FARTHEST_HIDDEN_CORNER_M = 1;
const NEARLY_SQUARE_COSINE = Math.cos(toRadians(80));
const GENTLEST_TURN_COSINE = Math.cos(toRadians(4));
const SHARPEST_TURN_COSINE = Math.cos(toRadians(145));

const spansOf = (line) =>
  line.faces.map(({ start, end, kind }) => ({
    fromM: distanceAlongLine(line, start),
    toM: distanceAlongLine(line, end),
    kind,
  }));

/** Gives `costTo(alongM)`: the cost of following the line from `fromM` to there. */
function costsAlong(plan, { isFree, centre }, line, [fromM, toM]) {
  const stretch = stretchOfLine(line, fromM, toM + 2 * STEP_M);
  const [behind, justInFront, inFront] = PROBES_M.map((inwardM) => cellsAlong(plan, stretch, inwardM, STEP_M));
  const costs = new Float32Array(behind.length).fill(line.spans.length > 0 ? COST_PER_M.unseen : COST_PER_M.guessed);
  const stepAt = (alongM) => Math.max(0, Math.round((alongM - fromM) / STEP_M));
  const solid = line.spans.filter((span) => span.kind !== "doubtful");
  const between = {
    fromM: min(solid, (span) => span.fromM),
    toM: max(solid, (span) => span.toM),
    kind: "betweenFaces",
  };
  const dearestFirst = [...line.spans].sort((a, b) => COST_PER_M[b.kind] - COST_PER_M[a.kind]);
  for (const span of solid.length > 0 ? [between, ...dearestFirst] : dearestFirst) {
    costs.fill(COST_PER_M[span.kind], stepAt(span.fromM - STEP_M), stepAt(span.toM + STEP_M));
  }

  // Without this, the cheapest way to cut off free space would be a tiny loop round the phone.
  const nearnessOf = (step) =>
    Math.max(1, NEAR_PHONE_M / (STEP_M + distance2(centre, pointOnLine(line, fromM + step * STEP_M))));
  const totals = new Float64Array(costs.length + 1);
  for (let step = 0; step < costs.length; step++) {
    const isOnWall = costs[step] < 2 * COST_PER_M.wall;
    // Furniture may hide the floor at a wall's foot. Where the wall is unseen too, the line is probably inside a wall.
    const facesRoom = isFree[justInFront[step]] || (isOnWall && isFree[inFront[step]]);
    if (!facesRoom) costs[step] += COST_PER_M.noRoomInFront;
    if (!isOnWall && isFree[behind[step]]) costs[step] += COST_PER_M.roomBehind * nearnessOf(step);
    totals[step + 1] = totals[step] + costs[step] * STEP_M;
  }
  return (alongM) => {
    const step = Math.floor((alongM - fromM) / STEP_M);
    return totals[step] + costs[step] * (alongM - fromM - step * STEP_M);
  };
}

function isSeenNear(line, alongM) {
  return line.spans.some(
    ({ fromM, toM, kind }) => kind !== "doubtful" && alongM > fromM - CORNER_REACH_M && alongM < toM + CORNER_REACH_M,
  );
}

/** Each crossing gives a node on either line, linked by the cost of turning the corner. */
function addCorner({ centre, reachM }, nodes, first, second) {
  const cosine = dot2(first.direction, second.direction);
  if (cosine > GENTLEST_TURN_COSINE || cosine < SHARPEST_TURN_COSINE) return;
  const point = crossingOfLines(first, second);
  if (distance2(point, centre) > reachM) return;
  const onFirst = { index: nodes.length, line: first, point, alongM: distanceAlongLine(first, point), links: [] };
  const onSecond = {
    index: nodes.length + 1,
    line: second,
    point,
    alongM: distanceAlongLine(second, point),
    links: [],
  };
  const isSeen = isSeenNear(first, onFirst.alongM) && isSeenNear(second, onSecond.alongM);
  const isOblique = Math.abs(cosine) > NEARLY_SQUARE_COSINE;
  const cost = (isSeen ? SEEN_CORNER_COST : HIDDEN_CORNER_COST) + (isOblique ? OBLIQUE_CORNER_COST : 0);
  onFirst.links.push({ to: onSecond.index, cost });
  onSecond.links.push({ to: onFirst.index, cost });
  first.nodes.push(onFirst);
  second.nodes.push(onSecond);
  nodes.push(onFirst, onSecond);
}

function linkAlong(plan, space, line) {
  if (line.nodes.length < 2) return;
  line.nodes.sort((a, b) => a.alongM - b.alongM);
  const costTo = costsAlong(plan, space, line, [line.nodes[0].alongM, line.nodes.at(-1).alongM]);
  pairs(line.nodes, (from, to) => from.links.push({ to: to.index, cost: costTo(to.alongM) - costTo(from.alongM) }));
}

/** The sides of the outline in order, each `{ start, end, faces }` with the faces of its line. Empty if none closes. */
export function* traceOutline(plan, space, wallLines) {
  const lines = wallLines.map((line) => ({ ...line, spans: spansOf(line), nodes: [] }));
  const { centre } = space;
  const reachM = Math.SQRT2 * max(space.points, (point) => distance2(point, centre)) + FARTHEST_HIDDEN_CORNER_M;
  const nodes = [];
  for (const [index, line] of lines.entries()) {
    lines.slice(0, index).forEach((earlier) => addCorner({ centre, reachM }, nodes, earlier, line));
    yield;
  }
  yield* mapInSteps(lines, (line) => linkAlong(plan, space, line));
  const loop = yield* cheapestLoop(nodes, centre);
  const corners = loop.filter((node, index) => node.line !== loop.at(index - 1).line);
  return corners.map(({ point, line }, index) => ({
    start: point,
    end: corners[(index + 1) % corners.length].point,
    faces: line.faces,
  }));
}
