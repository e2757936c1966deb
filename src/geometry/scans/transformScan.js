import { inChunks } from "../../utils/jobs.js";
import { compose, positionOf, transformPositions, translation } from "../transform.js";
import { scale } from "../vector3.js";

const POINTS_PER_CHUNK = 8000;

function* transformAll(transform, source) {
  const target = new Float32Array(source.length);
  yield* inChunks(source.length / 3, POINTS_PER_CHUNK, (start, end) =>
    transformPositions(transform, source, target, start, end),
  );
  return target;
}

/** A turned and shifted copy of a scan. A mesh shares its faces with the original. */
export function* transformScan(transform, scan) {
  const positions = yield* transformAll(transform, scan.positions);
  if (!scan.normals) return { ...scan, positions };
  const turn = compose(translation(scale(positionOf(transform), -1)), transform);
  return { ...scan, positions, normals: yield* transformAll(turn, scan.normals) };
}
