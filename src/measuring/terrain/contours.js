import { extent, pairs, range, sort } from "d3-array";
import { cellCountOf, halveGrid, heightAt, smoothGrid } from "../../geometry/heightGrid/heightGrid.js";
import { ringsAbove } from "../../geometry/heightGrid/shapes.js";
import { simplifyLine } from "../../geometry/simplify.js";
import { distanceInPlan, fromPlan } from "../../geometry/vector2.js";
import { distance, midpoint, normalize, pathLength, subtract } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { FOOT_M, INCH_M } from "../../utils/units.js";
import { bridgeSmallHoles, seenGroundOf } from "./ground.js";

// Closer lines than the first of these would draw the sensor's noise.
const ROUND_INTERVALS_M = {
  metric: [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10],
  imperial: [2 * INCH_M, 3 * INCH_M, 6 * INCH_M, ...[1, 2, 5, 10, 20].map((feet) => feet * FOOT_M)],
};
const MOST_LEVELS = 15;

// One level is traced in one go, so the grid must be small enough for a slice.
const MOST_CELLS = 26_000;

const LINE_TOLERANCE_M = 0.01;
const SHORTEST_LINE_M = 0.5;
const SHORTEST_LABELLED_LINE_M = 1.5;
const LABELS_ACROSS = 12;
const PIECES_TRIED = 20;
const ON_LEVEL_M = 1e-4;

/** A traced ring also runs along the edge of the scan. Gives the stretches of it that really lie at the level. */
function stretchesAtLevel(ring, grid, heightM) {
  const isAtLevel = ring.map((point) => Math.abs(heightAt(grid, point[0], point[1]) - heightM) < ON_LEVEL_M);
  const firstBreak = isAtLevel.indexOf(false);
  if (firstBreak < 0) return [[...ring, ring[0]]];

  const stretches = [];
  for (let step = 0; step < ring.length; step++) {
    const index = (firstBreak + step) % ring.length;
    if (isAtLevel[index]) stretches.at(-1).push(ring[index]);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** On the longest straight piece of a line that lies at least `spacingM` from the `others`. */
function labelOn(points, others, spacingM) {
  if (pathLength(points) < SHORTEST_LABELLED_LINE_M) return null;
  const isClear = (position) => others.every((other) => distanceInPlan(other.position, position) >= spacingM);
  const longestPieces = sort(pairs(points), (piece) => -distance(...piece)).slice(0, PIECES_TRIED);
  const piece = longestPieces.find(([start, end]) => isClear(midpoint(start, end)));
  return piece ? { position: midpoint(...piece), direction: normalize(subtract(piece[1], piece[0])) } : null;
}

function* withLabels(lines, spacingM) {
  const labels = [];
  for (const { points } of lines) {
    labels.push(labelOn(points, labels.filter(Boolean), spacingM));
    yield;
  }
  return lines.map((line, index) => ({ ...line, label: labels[index] }));
}

function* linesAt(grid, datumM, levelM) {
  const heightM = datumM + levelM;
  const lines = [];
  for (const ring of ringsAbove(grid, heightM)) {
    yield;
    for (const stretch of stretchesAtLevel(ring, grid, heightM)) {
      const points = simplifyLine(stretch, LINE_TOLERANCE_M).map((point) => fromPlan(point, heightM));
      if (pathLength(points) >= SHORTEST_LINE_M) lines.push({ levelM, points });
      yield;
    }
  }
  return lines;
}

function* gridForTracing(seenGround) {
  let grid = seenGround;
  while (cellCountOf(grid) > MOST_CELLS) grid = yield* halveGrid(grid);
  return yield* bridgeSmallHoles(yield* smoothGrid(grid));
}

/** As `contoursOf`, from a grid of the seen ground. */
export function* contoursOfGround(seenGround, unitSystem) {
  const grid = yield* stage(0, 0.4, gridForTracing(seenGround));
  const [datumM, highestM] = extent(grid.heights);
  if (datumM === undefined) throw new Refusal("terrain.noGround");
  const reliefM = highestM - datumM;
  const intervals = ROUND_INTERVALS_M[unitSystem];
  const intervalM = intervals.find((candidateM) => reliefM / candidateM <= MOST_LEVELS) ?? intervals.at(-1);

  const lines = [];
  for (const levelM of range(intervalM, reliefM, intervalM)) {
    yield 0.4 + (0.6 * levelM) / reliefM;
    lines.push(...(yield* linesAt(grid, datumM, levelM)));
  }
  const labelSpacingM = (Math.max(grid.columns, grid.rows) * grid.cellM) / LABELS_ACROSS;
  return { datumM, reliefM, intervalM, lines: yield* withLabels(lines, labelSpacingM) };
}

/**
 * The contours of a scan's ground, at an interval that is round in `unitSystem`: `{ datumM, reliefM, intervalM, lines }`.
 * `datumM` is the Y of the lowest ground, and `reliefM` how far the highest lies over it.
 * A line is `{ levelM, points, label }`: its height over the datum, its points in space (a closed line ends where it
 * starts), and a `{ position, direction }` for its figure, or null where there is no room.
 */
export function* contoursOf(scan, unitSystem) {
  const ground = yield* stage(0, 0.6, seenGroundOf(scan));
  if (!ground) throw new Refusal("terrain.noGround");
  return yield* stage(0.6, 1, contoursOfGround(ground, unitSystem));
}
