import { strToU8, zlibSync } from "fflate";
import { boundsOfScan, vertexCountOf } from "../../geometry/mesh.js";
import { inChunks } from "../../utils/jobs.js";
import { bytesOfColour, RAMP_STOPS, RAMPS } from "../../utils/ramps.js";
import { crc32 } from "./crc32.js";

const VERTICES_PER_CHUNK = 30_000;
const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];

const bigEndian = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function pngChunk(type, data) {
  const body = Uint8Array.from([...strToU8(type), ...data]);
  return [...bigEndian(data.length), ...body, ...bigEndian(crc32(body))];
}

/** A PNG of one row, with a pixel for each colour. */
function pngOfColours(colours) {
  const unfilteredRow = Uint8Array.from([0, ...colours.flatMap(bytesOfColour)]);
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...pngChunk("IHDR", [...bigEndian(colours.length), ...bigEndian(1), ...EIGHT_BIT_RGB]),
    ...pngChunk("IDAT", zlibSync(unfilteredRow)),
    ...pngChunk("IEND", []),
  ]);
}

/** A mesh as a part whose picture is the height ramp, since Quick Look ignores the colours of vertices. */
export function* heightPart({ positions, faces }) {
  const { min, max } = yield* boundsOfScan({ positions });
  // The ramp runs from the middle of the first pixel to the middle of the last.
  const lowestM = min[1];
  const firstU = 0.5 / RAMP_STOPS;
  const uPerMetre = (1 - 2 * firstU) / (max[1] - lowestM || 1);
  const uvs = new Float32Array(2 * vertexCountOf({ positions }));
  yield* inChunks(uvs.length / 2, VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      uvs[2 * vertex] = firstU + uPerMetre * (positions[3 * vertex + 1] - lowestM);
    }
  });
  return { positions, faces, uvs, picture: { extension: "png", bytes: pngOfColours(RAMPS.height) } };
}
