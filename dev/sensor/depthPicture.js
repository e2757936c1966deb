import { invertRigid, transformPoint, transformPositions } from "../../src/geometry/transform.js";

export const LIDAR_RANGE_M = 5;

// A ray along the edge between two faces must not slip through by rounding.
const EDGE_SLACK = 1e-6;
const PIXEL_SLACK = 1e-3;

/** Whether any of a block can lie in the picture. `view` takes the scene into the eye's frame. */
export function isInView({ centre, radiusM }, view, { width, height, focal }) {
  const [x, y, z] = transformPoint(view, centre);
  const beyondEdgeM = (offset, pixels) => (Math.abs(offset) * focal + (z * pixels) / 2) / Math.hypot(focal, pixels / 2);
  return z < radiusM && beyondEdgeM(x, width) <= radiusM && beyondEdgeM(y, height) <= radiusM;
}

/** A block's vertices in the eye's frame. */
export function verticesInView({ positions }, view) {
  const vertices = new Float64Array(positions.length);
  transformPositions(view, positions, vertices, 0, positions.length / 3);
  return vertices;
}

/** The pixels that a face can cover along one side of the picture, from its corners' offsets × focal, and depths. */
function spanOf(a, b, c, depthA, depthB, depthC, pixels) {
  const half = pixels / 2;
  if (a > half * depthA && b > half * depthB && c > half * depthC) return null;
  if (a < -half * depthA && b < -half * depthB && c < -half * depthC) return null;
  if (depthA <= 0 || depthB <= 0 || depthC <= 0) return { first: 0, last: pixels - 1 };
  const first = Math.max(0, Math.ceil(half + Math.min(a / depthA, b / depthB, c / depthC) - PIXEL_SLACK));
  const last = Math.min(pixels - 1, Math.floor(half + Math.max(a / depthA, b / depthB, c / depthC) + PIXEL_SLACK));
  return first <= last ? { first, last } : null;
}

/** The normal of the plane through the eye and the edge from vertex offset `p` to `q`. */
function edgePlane(vertices, p, q) {
  return {
    x: vertices[p + 1] * vertices[q + 2] - vertices[p + 2] * vertices[q + 1],
    y: vertices[p + 2] * vertices[q] - vertices[p] * vertices[q + 2],
    z: vertices[p] * vertices[q + 1] - vertices[p + 1] * vertices[q],
  };
}

// A ray's products with the three edge planes weigh the corners of the point where it meets the face. This holds for
// corners behind the eye too, so no face needs clipping.
function drawFace(depths, { width, height, focal }, vertices, a, b, c) {
  const depthA = -vertices[a + 2];
  const depthB = -vertices[b + 2];
  const depthC = -vertices[c + 2];
  if (depthA <= 0 && depthB <= 0 && depthC <= 0) return;
  const columns = spanOf(focal * vertices[a], focal * vertices[b], focal * vertices[c], depthA, depthB, depthC, width);
  if (!columns) return;
  const down = -focal;
  const rows = spanOf(
    down * vertices[a + 1],
    down * vertices[b + 1],
    down * vertices[c + 1],
    depthA,
    depthB,
    depthC,
    height,
  );
  if (!rows) return;

  const oppositeA = edgePlane(vertices, b, c);
  const oppositeB = edgePlane(vertices, c, a);
  const oppositeC = edgePlane(vertices, a, b);
  for (let row = rows.first; row <= rows.last; row++) {
    const y = (height / 2 - row) / focal;
    for (let column = columns.first; column <= columns.last; column++) {
      const x = (column - width / 2) / focal;
      const weightA = oppositeA.x * x + oppositeA.y * y - oppositeA.z;
      const weightB = oppositeB.x * x + oppositeB.y * y - oppositeB.z;
      const weightC = oppositeC.x * x + oppositeC.y * y - oppositeC.z;
      const share = 1 / (weightA + weightB + weightC);
      if (weightA * share < -EDGE_SLACK || weightB * share < -EDGE_SLACK || weightC * share < -EDGE_SLACK) continue;
      const depth = (weightA * depthA + weightB * depthB + weightC * depthC) * share;
      if (depth > 0 && depth < depths[row * width + column]) depths[row * width + column] = depth;
    }
  }
}

/** The exact depth of each pixel, row by row, and Infinity where there is nothing. */
export function depthPicture(blocks, eye, lens) {
  const view = invertRigid(eye);
  const depths = new Float32Array(lens.width * lens.height).fill(Infinity);
  for (const block of blocks) {
    if (!isInView(block, view, lens)) continue;
    const vertices = verticesInView(block, view);
    const { faces } = block;
    for (let at = 0; at < faces.length; at += 3) {
      drawFace(depths, lens, vertices, 3 * faces[at], 3 * faces[at + 1], 3 * faces[at + 2]);
    }
  }
  return depths;
}

// So narrow that only the blocks along its axis are in view. The axis passes through its last pixel.
const RAY_LENS = { width: 2, height: 2, focal: 1000 };

/** How far it is to what lies straight ahead of the eye, or Infinity. */
export const distanceAhead = (blocks, eye) => depthPicture(blocks, eye, RAY_LENS).at(-1);
