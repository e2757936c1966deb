import { extent, range } from "d3-array";
import { toRadians } from "../../geometry/angles.js";
import { cornersOfBox } from "../../geometry/box.js";
import { tightestHeadingDeg } from "../../geometry/headings.js";
import { boundsOfScan, vertexCountOf } from "../../geometry/mesh.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { turnAndShift } from "../../geometry/transform.js";
import { pointAt, subtract } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";

const OUTLINE_STRIPS = 400;
const VERTICES_PER_CHUNK = 15_000;
// The second search looks more finely round the best heading of the first.
const SEARCHES_DEG = [range(90), range(-1, 1, 0.05)];
// A box's corners round its foot from the front left, and then round its top.
const FOOT_THEN_TOP = [1, 5, 4, 0, 3, 7, 6, 2];

/** The nearest and the farthest vertex in each strip of the plan. No other can touch the sides of a box. */
function* outlineOf(mesh) {
  const { positions } = mesh;
  const { min, max } = yield* boundsOfScan(mesh);
  const stripsPerM = OUTLINE_STRIPS / (max[0] - min[0]);
  const nearest = new Int32Array(OUTLINE_STRIPS + 1).fill(-1);
  const farthest = nearest.slice();
  yield* inChunks(vertexCountOf(mesh), VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const strip = Math.floor((positions[3 * vertex] - min[0]) * stripsPerM) || 0;
      const z = positions[3 * vertex + 2];
      if (nearest[strip] < 0 || z > positions[3 * nearest[strip] + 2]) nearest[strip] = vertex;
      if (farthest[strip] < 0 || z < positions[3 * farthest[strip] + 2]) farthest[strip] = vertex;
    }
  });
  return [...nearest, ...farthest].filter((vertex) => vertex >= 0).map((vertex) => pointAt(positions, vertex));
}

function footprintAt(outline, headingDeg) {
  const [cos, sin] = [Math.cos(toRadians(headingDeg)), Math.sin(toRadians(headingDeg))];
  const [left, right] = extent(outline, (point) => cos * point[0] - sin * point[2]);
  const [back, front] = extent(outline, (point) => sin * point[0] + cos * point[2]);
  return { widthM: right - left, depthM: front - back };
}

function* coverAt(outline, headingDeg) {
  const { widthM, depthM } = footprintAt(outline, headingDeg);
  yield;
  return widthM * depthM;
}

function* tightestHeading(mesh) {
  const outline = yield* outlineOf(mesh);
  const headingDeg = yield* tightestHeadingDeg(SEARCHES_DEG, (triedDeg) => coverAt(outline, triedDeg));
  const { widthM, depthM } = footprintAt(outline, headingDeg);
  return toRadians(headingDeg + (widthM < depthM ? 90 : 0));
}

/**
 * The upright box (see geometry/box.js) that covers the least floor, with its longer side along x. Unlike LiDAR's
 * points, a mesh from photos has no noise to see through, so the box holds every vertex.
 */
export function* tightBoxOf(mesh) {
  const heading = yield* tightestHeading(mesh);
  const squared = yield* transformScan(turnAndShift(-heading, [0, 0, 0]), mesh);
  return { heading, ...(yield* boundsOfScan(squared)) };
}

/** A box's sizes and corners, in the form that a piece of furniture has them. */
export function outerSizesOf(box) {
  const [widthM, heightM, depthM] = subtract(box.max, box.min);
  const corners = cornersOfBox(box);
  return { widthM, depthM, heightM, corners: FOOT_THEN_TOP.map((index) => corners[index]), unseen: [] };
}
