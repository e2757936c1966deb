// Finds the cheapest closed path that runs once round a point, in a graph laid out in plan.
// A node is `{ point, links }`, and a link is `{ to, cost }`, where `to` is a node's index.
import TinyQueue from "tinyqueue";
import { inChunks } from "../../../utils/jobs.js";

// A path is followed together with its laps: how often it has crossed a ray from the centre, less its crossings back.
// Round a U-shaped room the count swings by one before it comes right.
const LEAST_LAPS = -1;
const LAP_COUNTS = 3;
const NODES_PER_STEP = 500;

function lapsBetween(from, to, [x, z]) {
  if (from[1] > z === to[1] > z) return 0;
  const crossingX = from[0] + ((to[0] - from[0]) * (z - from[1])) / (to[1] - from[1]);
  return crossingX > x ? Math.sign(to[1] - from[1]) : 0;
}

const stateOf = (node, laps) => node * LAP_COUNTS + laps - LEAST_LAPS;

function followLinks(nodes, step, { costs, queue, mostCost }) {
  for (const link of nodes[step.node].links) {
    const laps = step.laps + link.laps;
    const cost = step.cost + link.cost;
    const state = stateOf(link.to, laps);
    if (laps < LEAST_LAPS || laps >= LEAST_LAPS + LAP_COUNTS || cost >= mostCost || cost >= costs[state]) continue;
    costs[state] = cost;
    queue.push({ node: link.to, laps, cost, previous: step });
  }
}

/** Dijkstra's search, from the end of a link that crosses the ray back to its start. Gives the last step, or null. */
function* closeLoop(nodes, { from, link }, mostCost) {
  const queue = new TinyQueue([{ node: link.to, laps: 0, cost: link.cost, previous: null }], (a, b) => a.cost - b.cost);
  const search = { costs: new Float64Array(nodes.length * LAP_COUNTS).fill(Infinity), queue, mostCost };
  for (let count = 0; queue.length > 0; count++) {
    if (count % NODES_PER_STEP === 0) yield;
    const step = queue.pop();
    if (step.node === from && step.laps === 0) return step;
    if (step.cost <= search.costs[stateOf(step.node, step.laps)]) followLinks(nodes, step, search);
  }
  return null;
}

/** The nodes of the cheapest loop round `centre`, wound like a room's walls. Empty if there is none. */
export function* cheapestLoop(nodes, centre) {
  const starts = [];
  yield* inChunks(nodes.length, NODES_PER_STEP, (start, end) => {
    for (let from = start; from < end; from++) {
      for (const link of nodes[from].links) {
        link.laps = lapsBetween(nodes[from].point, nodes[link.to].point, centre);
        if (link.laps > 0) starts.push({ from, link });
      }
    }
  });

  let best = null;
  for (const start of starts) best = (yield* closeLoop(nodes, start, best?.cost ?? Infinity)) ?? best;
  const loop = [];
  for (let step = best; step; step = step.previous) loop.unshift(nodes[step.node]);
  return loop;
}
