// Turns the ragged samples of a plane into a clean outline: a rectangle where they fill one, else a few straight sides.
import { greatest, pairs } from "d3-array";
import { meanAngleOf } from "../../geometry/headings.js";
import { frameAround, planBoundsOf } from "../../geometry/heightGrid/heightGrid.js";
import { cellsUnder, markCells } from "../../geometry/heightGrid/marks.js";
import { findHoles } from "../../geometry/heightGrid/regions.js";
import { ringsAroundMarks } from "../../geometry/heightGrid/shapes.js";
import { crossingOfLines } from "../../geometry/lines.js";
import { boundsOfScan } from "../../geometry/mesh.js";
import { layFlat } from "../../geometry/plane.js";
import { areaOf, crossesItself, edgesOf } from "../../geometry/polygon.js";
import { samplesWhere, triplesAt } from "../../geometry/samples/samples.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { simplifyLine } from "../../geometry/simplify.js";
import { invertRigid, transformPoint, turnAndShift } from "../../geometry/transform.js";
import { direction2, distance2, fromPlan, meanPoint2, rotate2 } from "../../geometry/vector2.js";

// A ragged plane is traced in one go, so the grid must be small enough for a slice.
const GRID_SIZE = { finestCellM: 0.08, mostCells: 14_000 };

// Enough to put several in every cell.
const MOST_SAMPLES = 5 * GRID_SIZE.mostCells;

const LEAST_RECTANGLE_SHARE = 0.92;

const SIDE_TOLERANCE_CELLS = 1.5;
const SHORTEST_SIDE_CELLS = 4;

function sideThrough(points) {
  const half = Math.ceil(points.length / 2);
  const direction = direction2(meanPoint2(points.slice(0, half)), meanPoint2(points.slice(-half)));
  const [start, end] = [points[0], points.at(-1)];
  return { point: meanPoint2(points), direction, start, end, lengthM: distance2(start, end) };
}

/** The straight stretches of a traced ring, each as a line through the middle of its zigzag. */
function sidesOf(ring, cellM) {
  const aCorner = ring.indexOf(greatest(ring, (point) => distance2(point, ring[0])));
  const line = [...ring.slice(aCorner), ...ring.slice(0, aCorner)];
  const corners = simplifyLine(line, SIDE_TOLERANCE_CELLS * cellM).map((corner) => line.indexOf(corner));
  return pairs(corners, (from, to) => sideThrough(line.slice(from, to + 1)));
}

/** Long sides run on to meet each other, across the short ones that a rounded corner leaves. */
function cornersOf(sides, cellM) {
  const reachM = SHORTEST_SIDE_CELLS * cellM;
  return edgesOf(sides.filter((side) => side.lengthM >= reachM)).flatMap(([before, after]) => {
    const crossing = crossingOfLines(before, after);
    const isNear = crossing && distance2(crossing, before.end) < reachM && distance2(crossing, after.start) < reachM;
    return isNear ? [crossing] : [...new Set([before.end, after.start])];
  });
}

/** The heading, up to quarter turns, that the long sides agree on. */
function headingOf(sides) {
  const voteOf = ({ direction: [x, y], lengthM }) => ({ radians: Math.atan2(y, x), weight: lengthM ** 3 });
  return meanAngleOf(sides.map(voteOf), 4);
}

/** Each sample stands for the surface half a spacing around it, so the rectangle reaches that far past the outermost. */
function* rectangleAround(flat, heading, spacingM) {
  const squared = yield* transformScan(turnAndShift(heading, [0, 0, 0]), flat);
  const bounds = planBoundsOf(yield* boundsOfScan(squared));
  const min = bounds.min.map((leastM) => leastM - spacingM / 2);
  const max = bounds.max.map((mostM) => mostM + spacingM / 2);
  return [min, [max[0], min[1]], max, [min[0], max[1]]].map((corner) => rotate2(corner, heading));
}

/** The ring around the cells that the samples cover. Holes are closed first, since each would be traced too. */
function* traceAround(flat) {
  const frame = frameAround(planBoundsOf(yield* boundsOfScan(flat)), GRID_SIZE);
  const seen = yield* cellsUnder(frame, flat.positions);
  const { regionOf, isEnclosed } = yield* findHoles({ ...frame, seen });
  const isWithin = yield* markCells(frame, (cell) => seen[cell] || isEnclosed[regionOf[cell]]);
  const rings = ringsAroundMarks(frame, isWithin);
  yield;
  return { ring: greatest(rings, areaOf), cellM: frame.cellM };
}

/**
 * A plane's `outline` in space, its `areaM2`, and the `sidesM` of the rectangle around it.
 * An upright plane's rectangle is level, and its sides are then its length and its height.
 */
export function* outlineOfPlane(surface, plane, { isUpright }) {
  const stride = Math.ceil(plane.members.length / MOST_SAMPLES);
  const samples = yield* samplesWhere(surface, (sample) => sample % stride === 0, plane.members);
  const positions = yield* triplesAt(surface.positions, samples);
  const flat = yield* transformScan(layFlat(plane), { positions });
  const { ring, cellM } = yield* traceAround(flat);
  yield;
  const sides = sidesOf(ring, cellM);
  yield;

  const spacingM = Math.sqrt(plane.areaM2 / plane.members.length);
  const rectangle = yield* rectangleAround(flat, isUpright ? 0 : headingOf(sides), spacingM);
  const corners = cornersOf(sides, cellM);
  const isRectangle =
    areaOf(ring) >= LEAST_RECTANGLE_SHARE * areaOf(rectangle) || corners.length < 3 || crossesItself(corners);
  const outline = isRectangle ? rectangle : corners;

  const toWorld = invertRigid(layFlat(plane));
  return {
    outline: outline.map((corner) => transformPoint(toWorld, fromPlan(corner, 0))),
    areaM2: areaOf(outline),
    sidesM: pairs(rectangle.slice(0, 3), distance2),
  };
}
