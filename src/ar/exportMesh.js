import { heightPart } from "../exports/models/heightPart.js";
import { writeObj, writeObjZip } from "../exports/models/writeObj.js";
import { writePly } from "../exports/models/writePly.js";
import { writeUsdz } from "../exports/models/writeUsdz.js";
import { stage } from "../utils/jobs.js";

function* writeHeightUsdz(mesh) {
  const part = yield* stage(0, 0.05, heightPart(mesh));
  return yield* stage(0.05, 1, writeUsdz([part]));
}

const SCAN_WRITERS = { ply: writePly, obj: writeObj, usdz: writeHeightUsdz };
const PARTS_WRITERS = { obj: writeObjZip, usdz: writeUsdz };

/**
 * A job that gives the bytes of a model as "ply", "obj" or "usdz". The model is a scan, of which dense points go only
 * into PLY, or `{ parts }` (see exports/models/parts.js), whose OBJ comes as a zip.
 */
export function exportMesh(format, model) {
  return model.parts ? PARTS_WRITERS[format](model.parts) : SCAN_WRITERS[format](model);
}
