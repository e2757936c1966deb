import { strToU8 } from "fflate";
import { faceCountOf, isMesh, vertexCountOf } from "../../geometry/mesh.js";
import { inChunks, stage } from "../../utils/jobs.js";
import { unitsNote } from "./parts.js";

const ROWS_PER_CHUNK = 10_000;
const BYTES_PER_COPY = 1_000_000;
// A count in one byte, and three indices of four.
const TRIANGLE_LIST_BYTES = 13;
const POINT_BYTES = 6 * Float32Array.BYTES_PER_ELEMENT;

const floats = (...names) => names.map((name) => `property float ${name}`);

function headerOf(scan, elementLines) {
  const lines = ["ply", "format binary_little_endian 1.0", `comment Tumstock scan, ${unitsNote(scan)}`];
  return strToU8([...lines, ...elementLines, "end_header\n"].join("\n"));
}

const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

/** A file that starts with the header and the vertices, and has room for `faceBytes` after them. */
function* startFile(header, vertices, faceBytes) {
  const file = new Uint8Array(header.length + vertices.byteLength + faceBytes);
  file.set(header);
  const bytes = bytesOf(vertices);
  const copy = (start, end) => file.set(bytes.subarray(start, end), header.length + start);
  yield* stage(0, 0, inChunks(bytes.length, BYTES_PER_COPY, copy));
  return file;
}

function writeFaces({ faces, classes }, rows, stride, start, end) {
  const view = new DataView(rows.buffer, rows.byteOffset);
  for (let face = start; face < end; face++) {
    const byte = face * stride;
    rows[byte] = 3;
    view.setUint32(byte + 1, faces[3 * face], true);
    view.setUint32(byte + 5, faces[3 * face + 1], true);
    view.setUint32(byte + 9, faces[3 * face + 2], true);
    if (classes) rows[byte + TRIANGLE_LIST_BYTES] = classes[face];
  }
}

function* writeMesh(mesh) {
  const faceCount = faceCountOf(mesh);
  const header = headerOf(mesh, [
    `element vertex ${vertexCountOf(mesh)}`,
    ...floats("x", "y", "z"),
    `element face ${faceCount}`,
    "property list uchar int vertex_indices",
    ...(mesh.classes ? ["property uchar classification"] : []),
  ]);
  const stride = TRIANGLE_LIST_BYTES + (mesh.classes ? 1 : 0);
  const file = yield* startFile(header, mesh.positions, faceCount * stride);
  const rows = file.subarray(header.length + mesh.positions.byteLength);
  yield* inChunks(faceCount, ROWS_PER_CHUNK, (start, end) => writeFaces(mesh, rows, stride, start, end));
  return file;
}

/** Fills `rows` with the points `start…end`, each followed by its normal, and gives the part that it filled. */
function interleave({ positions, normals }, rows, start, end) {
  let to = 0;
  for (let from = 3 * start; from < 3 * end; from += 3, to += 6) {
    rows[to] = positions[from];
    rows[to + 1] = positions[from + 1];
    rows[to + 2] = positions[from + 2];
    rows[to + 3] = normals[from];
    rows[to + 4] = normals[from + 1];
    rows[to + 5] = normals[from + 2];
  }
  return rows.subarray(0, to);
}

function* writePoints(points) {
  const count = vertexCountOf(points);
  const header = headerOf(points, [`element vertex ${count}`, ...floats("x", "y", "z", "nx", "ny", "nz")]);
  const file = new Uint8Array(header.length + POINT_BYTES * count);
  file.set(header);
  const rows = new Float32Array(6 * ROWS_PER_CHUNK);
  yield* inChunks(count, ROWS_PER_CHUNK, (start, end) =>
    file.set(bytesOf(interleave(points, rows, start, end)), header.length + POINT_BYTES * start),
  );
  return file;
}

/** A job that gives the bytes of a mesh or of dense points as a binary PLY. */
export function writePly(scan) {
  return isMesh(scan) ? writeMesh(scan) : writePoints(scan);
}
