// A small drawing of the mesh as one photo saw it, which tells the faces that it sees from those that are hidden.
// It keeps nearness, which is 1 / depth: across a flat face, that changes evenly from pixel to pixel.
import { faceCountOf, vertexCountOf } from "../../geometry/mesh.js";

const COLUMNS = 160;
const ROWS = 120;
const NEAREST_M = 0.05;
// What is less than 3 % nearer is the same surface, scanned twice or seen askew.
const COVERS = 1.03;
// No surface that is worth a photo comes 8 % nearer within a pixel, so that is the rim of something in front of it.
const STANDS_IN_FRONT = 1.08;

const STATE = { unplaced: 0, placed: 1, seen: 2, hidden: 3, outside: 4 };

export const SIGHT = { seen: STATE.seen, hidden: STATE.hidden, outside: STATE.outside };

export function createDepthMap(mesh) {
  const vertexCount = vertexCountOf(mesh);
  return {
    mesh,
    projection: null,
    pixelNearness: new Float32Array(COLUMNS * ROWS),
    pixelFaces: new Uint32Array(COLUMNS * ROWS),
    // Column, row and nearness of each vertex. Whole numbers are the middles of pixels.
    places: new Float32Array(3 * vertexCount),
    states: new Uint8Array(vertexCount),
    isCovered: new Uint8Array(faceCountOf(mesh)),
  };
}

export function startDrawing(map, projection) {
  map.projection = projection;
  map.pixelNearness.fill(0);
  map.states.fill(STATE.unplaced);
  map.isCovered.fill(0);
}

function placeVertex({ mesh, projection: m, places, states }, vertex) {
  const at = 3 * vertex;
  const x = mesh.positions[at];
  const y = mesh.positions[at + 1];
  const z = mesh.positions[at + 2];
  const depthM = m[2] * x + m[6] * y + m[10] * z + m[14];
  const nearness = depthM > NEAREST_M ? 1 / depthM : NaN;
  const across = (m[0] * x + m[4] * y + m[8] * z + m[12]) * nearness;
  const down = (m[1] * x + m[5] * y + m[9] * z + m[13]) * nearness;
  places[at] = across * (COLUMNS - 1);
  places[at + 1] = down * (ROWS - 1);
  places[at + 2] = nearness;
  states[vertex] = across > 0 && across < 1 && down > 0 && down < 1 ? STATE.placed : STATE.outside;
}

/** The nearer face takes the pixel, and the other is marked as covered if it lies clearly behind. */
function contestPixel({ pixelNearness, pixelFaces, isCovered }, pixel, face, nearness) {
  const earlier = pixelNearness[pixel];
  if (earlier > nearness * COVERS) isCovered[face] = 1;
  if (earlier >= nearness) return;
  if (earlier > 0 && nearness > earlier * COVERS) isCovered[pixelFaces[pixel]] = 1;
  pixelNearness[pixel] = nearness;
  pixelFaces[pixel] = face;
}

function drawFace(map, face, a, b, c) {
  const places = map.places;
  const ay = places[a + 1];
  const by = places[b + 1];
  const cy = places[c + 1];
  const top = Math.max(0, Math.ceil(Math.min(ay, by, cy)));
  const bottom = Math.min(ROWS - 1, Math.max(ay, by, cy));
  if (!(top <= bottom)) return;
  const ax = places[a];
  const bx = places[b];
  const cx = places[c];
  const left = Math.max(0, Math.ceil(Math.min(ax, bx, cx)));
  const right = Math.min(COLUMNS - 1, Math.max(ax, bx, cx));
  const twiceArea = (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);

  for (let column = left; column <= right; column++) {
    for (let row = top; row <= bottom; row++) {
      const towardsB = ((column - ax) * (cy - ay) - (row - ay) * (cx - ax)) / twiceArea;
      if (!(towardsB >= 0)) continue;
      const towardsC = ((bx - ax) * (row - ay) - (by - ay) * (column - ax)) / twiceArea;
      if (!(towardsC >= 0 && towardsB + towardsC <= 1)) continue;
      const nearness = (1 - towardsB - towardsC) * places[a + 2] + towardsB * places[b + 2] + towardsC * places[c + 2];
      contestPixel(map, row * COLUMNS + column, face, nearness);
    }
  }
}

/** Draws the faces `members[start…end]`. Their backs hide things too, since the front may not have been scanned. */
export function drawFaces(map, members, start, end) {
  const { states } = map;
  const { faces } = map.mesh;
  const { unplaced } = STATE;
  for (let index = start; index < end; index++) {
    const face = members[index];
    const a = faces[3 * face];
    const b = faces[3 * face + 1];
    const c = faces[3 * face + 2];
    if (states[a] === unplaced) placeVertex(map, a);
    if (states[b] === unplaced) placeVertex(map, b);
    if (states[c] === unplaced) placeVertex(map, c);
    drawFace(map, face, 3 * a, 3 * b, 3 * c);
  }
}

function judgeVertex({ places, pixelNearness, states }, vertex) {
  const column = Math.min(COLUMNS - 2, places[3 * vertex] | 0);
  const row = Math.min(ROWS - 2, places[3 * vertex + 1] | 0);
  const nearness = places[3 * vertex + 2];
  const pixel = row * COLUMNS + column;
  const topLeft = pixelNearness[pixel];
  const topRight = pixelNearness[pixel + 1];
  const bottomLeft = pixelNearness[pixel + COLUMNS];
  const bottomRight = pixelNearness[pixel + COLUMNS + 1];
  const isHidden =
    Math.max(topLeft, topRight, bottomLeft, bottomRight) > nearness * STANDS_IN_FRONT ||
    Math.min(topLeft, topRight, bottomLeft, bottomRight) > nearness * COVERS;
  states[vertex] = isHidden ? STATE.hidden : STATE.seen;
}

/** The `SIGHT` of a drawn face, once all are drawn. It is seen only if the whole of it is. */
export function sightOfFace(map, face) {
  if (map.isCovered[face]) return SIGHT.hidden;
  const { states } = map;
  const { faces } = map.mesh;
  for (let at = 3 * face; at < 3 * face + 3; at++) {
    const vertex = faces[at];
    if (states[vertex] === STATE.placed) judgeVertex(map, vertex);
    if (states[vertex] !== STATE.seen) return states[vertex];
  }
  return SIGHT.seen;
}
