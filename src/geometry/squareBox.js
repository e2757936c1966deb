import { extent, sum } from "d3-array";
import { intoBox } from "./box.js";
import { faceCountOf, isMesh, vertexCountOf } from "./mesh.js";
import { spreadIndices } from "./robustFit.js";
import { cross, pointAt, subtract } from "./vector3.js";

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
  const meanAngle = (factor) => {
    const total = (wave) => sum(normals, (n) => Math.hypot(n[0], n[2]) * wave(factor * Math.atan2(n[0], n[2])));
    return Math.atan2(total(Math.sin), total(Math.cos)) / factor;
  };
  // Taken four times, the angles of walls that stand square to each other are all the same.
  const square = meanAngle(4);
  return square + QUARTER_TURN * Math.round((meanAngle(1) - square) / QUARTER_TURN);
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
  const points = samplesOf(vertexCountOf(scan)).map((vertex) => intoBox({ heading }, pointAt(scan.positions, vertex)));
  const [minX, maxX] = extent(points, (point) => point[0]);
  const [minZ, maxZ] = extent(points, (point) => point[2]);
  const marginM = MARGIN_SHARE * Math.max(maxX - minX, maxZ - minZ);
  return {
    heading,
    min: [minX, bounds.min[1], minZ].map((value) => value - marginM),
    max: [maxX, bounds.max[1], maxZ].map((value) => value + marginM),
  };
}
