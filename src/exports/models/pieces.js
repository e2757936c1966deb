// A large file is made as a list of pieces, each a Uint8Array that takes less than a slice to write.
import { sum } from "d3-array";
import { strToU8 } from "fflate";
import { inChunks, stage } from "../../utils/jobs.js";

const ROWS_PER_PIECE = 2000;

/** The pieces of `count` rows of text, with `separator` between them. */
export function* textRows(count, separator, rowAt) {
  const pieces = [];
  yield* inChunks(count, ROWS_PER_PIECE, (start, end) => {
    const rows = start === 0 ? [] : [""];
    for (let row = start; row < end; row++) rows.push(rowAt(row));
    pieces.push(strToU8(rows.join(separator)));
  });
  return pieces;
}

/** The pieces of `contents` in order, each of which is a text or a job that gives pieces. */
export function* piecesOf(contents) {
  const jobCount = contents.filter((content) => typeof content !== "string").length;
  const lists = [];
  let done = 0;
  for (const content of contents) {
    if (typeof content === "string") lists.push([strToU8(content)]);
    else lists.push(yield* stage(done / jobCount, ++done / jobCount, content));
  }
  return lists.flat();
}

export const sizeOfPieces = (pieces) => sum(pieces, (piece) => piece.length);

export function* joinPieces(pieces) {
  const file = new Uint8Array(sizeOfPieces(pieces));
  let at = 0;
  for (const piece of pieces) {
    file.set(piece, at);
    at += piece.length;
    yield at / file.length;
  }
  return file;
}
