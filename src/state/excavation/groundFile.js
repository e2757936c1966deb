// An excavation keeps its ground as a height grid: half a megabyte at most, so it can be read at every keystroke.
// The file holds a 32-bit height for each cell, and then a byte for each that says whether it was seen.
import { cellCountOf } from "../../geometry/heightGrid/heightGrid.js";
import { levelGround } from "../../measuring/excavation/dig.js";
import { Refusal } from "../../utils/refusal.js";

const HEIGHT_BYTES = Float32Array.BYTES_PER_ELEMENT;

/** Writes the file, and gives the fields of the excavation's row that describe it. */
export async function writeGround(change, { origin, cellM, columns, rows, heights, seen }) {
  const bytes = new Uint8Array(heights.byteLength + seen.length);
  new Float32Array(bytes.buffer, 0, heights.length).set(heights);
  bytes.set(seen, heights.byteLength);
  return { groundFrame: { origin, cellM, columns, rows }, groundPath: await change.writeFile("grid", bytes) };
}

/** Null where no ground was scanned. */
export async function readGround(app, { groundFrame, groundPath }) {
  if (!groundPath) return null;
  const bytes = new Uint8Array(await app.store.readFile(groundPath));
  const cellCount = cellCountOf(groundFrame);
  const seen = bytes.subarray(HEIGHT_BYTES * cellCount);
  if (seen.length !== cellCount) throw new Refusal("storage.fileMissing");
  return { ...groundFrame, heights: new Float32Array(bytes.buffer, 0, cellCount), seen };
}

/** The ground that an excavation's figures count on, scanned or level. */
export async function readCountedGround(app, excavation) {
  return excavation.basis === "scanned" ? readGround(app, excavation) : levelGround(0);
}
