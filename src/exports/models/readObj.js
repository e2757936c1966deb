// The bytes are read as they are: a phone has no quick way to turn megabytes into text. The inner loops copy their
// constants, since without a JIT a local is read much faster.
import { inChunks, stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";

const BYTES_PER_CHUNK = 50_000;
const CORNERS_PER_CHUNK = 10_000;
const NUMBERS_PER_COPY = 200_000;

const codesOf = (letters) => [...letters].map((letter) => letter.charCodeAt(0));
const [NEWLINE, SPACE, MINUS, DOT, SLASH, ZERO, E, F, T, V] = codesOf("\n -./0eftv");

const damaged = () => new Refusal("storage.scanDamaged");

const newList = (NumberArray) => ({ numbers: new NumberArray(0), length: 0 });
const numbersOf = ({ numbers, length }) => numbers.subarray(0, length);

function* makeRoom(list, count) {
  if (list.length + count <= list.numbers.length) return;
  const larger = new list.numbers.constructor(2 * (list.length + count));
  yield* inChunks(list.length, NUMBERS_PER_COPY, (start, end) => larger.set(list.numbers.subarray(start, end), start));
  list.numbers = larger;
}

/** Adds the `count` numbers that start at `at`, each like "-1.5" or "2e-05", and returns where they end. */
function readDecimals(bytes, at, count, list) {
  const { numbers, length } = list;
  const zero = ZERO;
  for (let index = 0; index < count; index++) {
    while (bytes[at] === SPACE) at++;
    let divisor = bytes[at] === MINUS ? -1 : 1;
    if (divisor < 0) at++;
    const start = at;
    let digits = 0;
    let digit;
    for (; (digit = bytes[at] - zero) >= 0 && digit <= 9; at++) digits = digit + digits * 10;
    if (bytes[at] === DOT) {
      while ((digit = bytes[++at] - zero) >= 0 && digit <= 9) {
        digits = digit + digits * 10;
        divisor *= 10;
      }
    }
    if (at === start) throw damaged();
    if (bytes[at] === E) {
      const exponentStart = ++at;
      while (bytes[at] > SPACE) at++;
      divisor /= 10 ** Number(String.fromCharCode(...bytes.subarray(exponentStart, at)));
    }
    numbers[length + index] = digits / divisor;
  }
  list.length += count;
  return at;
}

/** Adds a face as a fan of triangles, and returns where it ends. A corner is "point/place" or "point/place/normal". */
function readFace(bytes, at, corners) {
  const { numbers, length: first } = corners;
  const zero = ZERO;
  const space = SPACE;
  let end = first;
  let byte = bytes[at];
  while (byte === space) byte = bytes[++at];
  while (byte > space) {
    let point = 0;
    let place = 0;
    for (; byte >= zero; byte = bytes[++at]) point = byte + point * 10 - zero;
    if (byte !== SLASH) throw damaged();
    for (byte = bytes[++at]; byte >= zero; byte = bytes[++at]) place = byte + place * 10 - zero;
    while (byte > space) byte = bytes[++at];
    while (byte === space) byte = bytes[++at];

    if (end - first >= 6) {
      numbers.copyWithin(end, first, first + 2).copyWithin(end + 2, end - 2, end);
      end += 4;
    }
    numbers[end] = point - 1;
    numbers[end + 1] = place - 1;
    end += 2;
  }
  if (end - first < 6) throw damaged();
  corners.length = end;
  return at;
}

function readLines(bytes, start, end, { points, places, corners }) {
  for (let at = start; at < end; at++) {
    const first = bytes[at];
    const second = bytes[at + 1];
    if (first === F && second === SPACE) at = readFace(bytes, at + 2, corners);
    else if (first === V && second === SPACE) at = readDecimals(bytes, at + 2, 3, points);
    else if (first === V && second === T) at = readDecimals(bytes, at + 2, 2, places);
    while (at < end && bytes[at] !== NEWLINE) at++;
  }
}

/** The file's points in space, its places in the picture, and for each corner of a triangle the index of both. */
function* readLists(bytes) {
  const lists = { points: newList(Float32Array), places: newList(Float32Array), corners: newList(Uint32Array) };
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(NEWLINE, start + BYTES_PER_CHUNK) + 1 || bytes.length;
    // The densest line is a long face, where the four bytes of "1/1 " add six numbers.
    for (const list of Object.values(lists)) yield* stage(0, 0, makeRoom(list, 2 * (end - start)));
    readLines(bytes, start, end, lists);
    start = end;
    yield end / bytes.length;
  }
  return { points: numbersOf(lists.points), places: numbersOf(lists.places), corners: numbersOf(lists.corners) };
}

function copyRows(numbers, width, rows, picked, start, end) {
  for (let at = start, to = width * start; at < end; at++) {
    const from = width * rows[at];
    for (let column = 0; column < width; column++) picked[to++] = numbers[from + column];
  }
}

function* pickRows(numbers, width, rows) {
  const picked = new Float32Array(width * rows.length);
  yield* inChunks(rows.length, CORNERS_PER_CHUNK, (start, end) => copyRows(numbers, width, rows, picked, start, end));
  return picked;
}

/** Most corners repeat the first place of their point. Only the others need `vertexOf`. */
function numberCorners(corners, faces, { firstPlaceOf, firstVertexOf, vertexOf }, start, end) {
  for (let corner = start, at = 2 * start; corner < end; corner++, at += 2) {
    const point = corners[at];
    const place = corners[at + 1];
    faces[corner] = firstPlaceOf[point] === place ? firstVertexOf[point] : vertexOf(point, place);
  }
}

/** A point on a seam of the picture has several places in it, and becomes a vertex for each. */
function* meshOfLists({ points, places, corners }) {
  const [pointCount, placeCount] = [points.length / 3, places.length / 2];
  const faces = new Uint32Array(corners.length / 2);
  const [pointOfVertex, placeOfVertex] = [new Uint32Array(faces.length), new Uint32Array(faces.length)];
  const firstPlaceOf = new Int32Array(pointCount).fill(-1);
  const firstVertexOf = new Uint32Array(pointCount);
  const seamVertices = new Map();
  let vertexCount = 0;

  function vertexOf(point, place) {
    if (point >= pointCount || place >= placeCount) throw damaged();
    if (firstPlaceOf[point] < 0) {
      firstPlaceOf[point] = place;
      firstVertexOf[point] = vertexCount;
    } else {
      const key = point * placeCount + place;
      if (seamVertices.has(key)) return seamVertices.get(key);
      seamVertices.set(key, vertexCount);
    }
    pointOfVertex[vertexCount] = point;
    placeOfVertex[vertexCount] = place;
    return vertexCount++;
  }

  const vertices = { firstPlaceOf, firstVertexOf, vertexOf };
  yield* inChunks(faces.length, CORNERS_PER_CHUNK, (start, end) => numberCorners(corners, faces, vertices, start, end));
  const positions = yield* pickRows(points, 3, pointOfVertex.subarray(0, vertexCount));
  return { positions, faces, uvs: yield* pickRows(places, 2, placeOfVertex.subarray(0, vertexCount)) };
}

/** A job that reads an OBJ file with one picture as `{ positions, faces, uvs }`. */
export function* readObj(bytes) {
  const lists = yield* stage(0, 0.8, readLists(bytes));
  if (lists.corners.length === 0) throw damaged();
  return yield* stage(0.8, 1, meshOfLists(lists));
}
