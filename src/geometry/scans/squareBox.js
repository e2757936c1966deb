import { extent } from "d3-array";
import { spreadIndices } from "../../utils/lists.js";
import { intoBox } from "../box.js";
import { meanAngleOf } from "../headings.js";
import { faceCountOf, FARTHEST_VERTEX_M, isMesh, vertexCountOf } from "../mesh.js";
import { cross, length, pointAt, subtract } from "../vector3.js";

const MOST_SAMPLES = 1500;
const QUARTER_TURN = Math.PI / 2;
// The samples miss the outermost vertices.
const MARGIN_SHARE = 0.02;

const samplesOf = (count) => spreadIndices(count, MOST_SAMPLES);

/** A face's normal is as long as the face is large. */
function sampledNormals(scan) {
  if (!isMesh(scan)) return samplesOf(vertexCountOf(scan)).map((point) => pointAt(scan.normals, point));
  const cornerOf = (face, corner) => pointAt(scan.positions, scan.faces[3 * face + corner]);
  const sideOf = (face, corner) => subtract(cornerOf(face, corner), cornerOf(face, 0));
  return samplesOf(faceCountOf(scan)).map((face) => cross(sideOf(face, 1), sideOf(face, 2)));
}

function headingOf(normals) {
  const votes = normals.map(([x, , z]) => ({ radians: Math.atan2(x, z), weight: Math.hypot(x, z) }));
  const square = meanAngleOf(votes, 4);
  return square + QUARTER_TURN * Math.round((meanAngleOf(votes, 1) - square) / QUARTER_TURN);
}

/**
 * Roughly the box around a scan whose `bounds` are known, turned square to its walls and with +z out of its front.
 * It is for framing and clipping, not for measuring.
 */
export function* squareBoxOf(scan, bounds) {
  const normals = sampledNormals(scan);
  yield;
  const heading = headingOf(normals);
  yield;
  const points = samplesOf(vertexCountOf(scan))
    .map((vertex) => pointAt(scan.positions, vertex))
    .filter((point) => length(point) < FARTHEST_VERTEX_M)
    .map((point) => intoBox({ heading }, point));
  const [minX, maxX] = extent(points, (point) => point[0]);
  const [minZ, maxZ] = extent(points, (point) => point[2]);
  const marginM = MARGIN_SHARE * Math.max(maxX - minX, maxZ - minZ);
  return {
    heading,
    min: [minX, bounds.min[1], minZ].map((value) => value - marginM),
    max: [maxX, bounds.max[1], maxZ].map((value) => value + marginM),
  };
}
