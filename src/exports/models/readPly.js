import { strFromU8 } from "fflate";
import { inChunks, stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";

const HEADER_END = "end_header\n";
const LONGEST_HEADER_BYTES = 8192;
const ROWS_PER_CHUNK = 10_000;
const TYPE_BYTES = { char: 1, uchar: 1, uint8: 1, short: 2, ushort: 2, int: 4, uint: 4, float: 4, float32: 4 };
// A face's list is a count in one byte, and three indices of four.
const TRIANGLE_LIST_BYTES = 13;

const damaged = () => new Refusal("storage.scanDamaged");

/** For each element: its `count`, where its rows `start`, their `stride`, and the `offsets` of their properties. */
function readLayout(bytes) {
  const text = strFromU8(bytes.subarray(0, LONGEST_HEADER_BYTES), true);
  const headerLength = text.indexOf(HEADER_END);
  if (!text.includes("format binary_little_endian") || headerLength < 0) throw damaged();

  const elements = {};
  let start = headerLength + HEADER_END.length;
  for (const part of text.slice(0, headerLength).split("\nelement ").slice(1)) {
    const [[name, count], ...lines] = part.split("\n").map((line) => line.split(" "));
    const element = { count: Number(count), start, stride: 0, offsets: {} };
    for (const words of lines.filter(([keyword]) => keyword === "property")) {
      element.offsets[words.at(-1)] = element.stride;
      element.stride += words[1] === "list" ? TRIANGLE_LIST_BYTES : TYPE_BYTES[words[1]];
    }
    elements[name] = element;
    start += element.count * element.stride;
  }
  if (!elements.vertex || start !== bytes.length) throw damaged();
  return elements;
}

function copyTriples(view, firstByte, stride, target, start, end) {
  for (let row = start; row < end; row++) {
    const byte = firstByte + row * stride;
    target[3 * row] = view.getFloat32(byte, true);
    target[3 * row + 1] = view.getFloat32(byte + 4, true);
    target[3 * row + 2] = view.getFloat32(byte + 8, true);
  }
}

function* readTriples(view, element, firstProperty) {
  const triples = new Float32Array(3 * element.count);
  const firstByte = element.start + element.offsets[firstProperty];
  yield* inChunks(element.count, ROWS_PER_CHUNK, (start, end) =>
    copyTriples(view, firstByte, element.stride, triples, start, end),
  );
  return triples;
}

function copyFaces(view, { start: firstByte, stride, offsets }, { positions, faces, classes }, start, end) {
  const vertexCount = positions.length / 3;
  const classOffset = offsets.classification;
  for (let face = start; face < end; face++) {
    const byte = firstByte + face * stride;
    const a = view.getUint32(byte + 1, true);
    const b = view.getUint32(byte + 5, true);
    const c = view.getUint32(byte + 9, true);
    if (a >= vertexCount || b >= vertexCount || c >= vertexCount) throw damaged();
    faces[3 * face] = a;
    faces[3 * face + 1] = b;
    faces[3 * face + 2] = c;
    if (classes) classes[face] = view.getUint8(byte + classOffset);
  }
}

/** Reads a binary PLY of triangles as a mesh, and one without faces as dense points. */
export function* readPly(bytes) {
  const { vertex, face } = readLayout(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const positions = yield* stage(0, 0.4, readTriples(view, vertex, "x"));
  if (!face) {
    if (!("nx" in vertex.offsets)) throw damaged();
    return { positions, normals: yield* stage(0.4, 1, readTriples(view, vertex, "nx")) };
  }

  const classes = "classification" in face.offsets ? new Uint8Array(face.count) : null;
  const mesh = { positions, faces: new Uint32Array(3 * face.count), classes };
  yield* stage(
    0.4,
    1,
    inChunks(face.count, ROWS_PER_CHUNK, (start, end) => copyFaces(view, face, mesh, start, end)),
  );
  return mesh;
}
