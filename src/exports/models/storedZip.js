// A zip without compression, as USDZ demands it: sizes before each file, and each file on a 64-byte bound.
// fflate's zips either cannot be sliced, or put the sizes after the file.
import { strToU8 } from "fflate";
import { inChunks, stage } from "../../utils/jobs.js";
import { crc32 } from "./crc32.js";
import { joinPieces, sizeOfPieces } from "./pieces.js";

const ALIGNMENT = 64;
const BYTES_PER_CHUNK = 100_000;

const LOCAL_HEADER = 0x04034b50;
const DIRECTORY_HEADER = 0x02014b50;
const DIRECTORY_END = 0x06054b50;
const LOCAL_HEADER_BYTES = 30;
const VERSION = 10;
const FIRST_OF_JANUARY_1980 = 33;
// An extra field has an id and a length. Readers skip one whose id they do not know.
const PADDING_ID = 0x1986;
const EXTRA_HEADER_BYTES = 4;

const short = (value) => [value & 255, (value >>> 8) & 255];
const long = (value) => [...short(value), ...short(value >>> 16)];
const zeros = (count) => new Array(count).fill(0);
const record = (...fields) => Uint8Array.from(fields.flat());

function* checksumOf(pieces) {
  let crc = 0;
  for (const [index, piece] of pieces.entries()) {
    const adding = inChunks(piece.length, BYTES_PER_CHUNK, (start, end) => {
      crc = crc32(piece.subarray(start, end), crc);
    });
    yield* stage(index / pieces.length, (index + 1) / pieces.length, adding);
  }
  return crc;
}

/** The header that stands before a file at `offset`, and its line in the directory. */
function headersOf(file, crc, offset) {
  const name = [...strToU8(file.name)];
  const size = long(sizeOfPieces(file.pieces));
  const flagsMethodAndTime = zeros(6);
  const facts = [short(VERSION), flagsMethodAndTime, short(FIRST_OF_JANUARY_1980), long(crc), size, size];

  const unpaddedEnd = offset + LOCAL_HEADER_BYTES + name.length + EXTRA_HEADER_BYTES;
  const padding = (ALIGNMENT - (unpaddedEnd % ALIGNMENT)) % ALIGNMENT;
  const extra = [...short(PADDING_ID), ...short(padding), ...zeros(padding)];
  const noCommentOrAttributes = zeros(12);
  const listing = [short(VERSION), ...facts, short(name.length), noCommentOrAttributes, long(offset), name];
  return {
    local: record(long(LOCAL_HEADER), ...facts, short(name.length), short(extra.length), name, extra),
    listed: record(long(DIRECTORY_HEADER), ...listing),
  };
}

/** A job that gives the bytes of a zip of `files`, each `{ name, pieces }` with a name in ASCII. */
export function* storedZip(files) {
  const totalBytes = sizeOfPieces(files.flatMap((file) => file.pieces));
  const progressAt = (bytes) => 0.9 * Math.min(1, bytes / totalBytes);
  const body = [];
  const directory = [];
  let offset = 0;
  for (const file of files) {
    const size = sizeOfPieces(file.pieces);
    const crc = yield* stage(progressAt(offset), progressAt(offset + size), checksumOf(file.pieces));
    const { local, listed } = headersOf(file, crc, offset);
    body.push(local, file.pieces);
    directory.push(listed);
    offset += local.length + size;
  }
  const count = short(files.length);
  const end = record(
    long(DIRECTORY_END),
    zeros(4),
    count,
    count,
    long(sizeOfPieces(directory)),
    long(offset),
    zeros(2),
  );
  return yield* stage(0.9, 1, joinPieces([...body.flat(), ...directory, end]));
}
