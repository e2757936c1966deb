import { greatest, least, quantile, range } from "d3-array";
import { readPly } from "../../src/exports/models/readPly.js";
import { isMesh, vertexCountOf } from "../../src/geometry/mesh.js";
import { surfaceOf } from "../../src/geometry/samples/surface.js";
import { transformPoint } from "../../src/geometry/transform.js";
import { distance2, meanPoint2, toPlan } from "../../src/geometry/vector2.js";
import { add, pointAt } from "../../src/geometry/vector3.js";
import { finishJob } from "../../src/utils/jobs.js";
import { eyeOf } from "../sensor/optics.js";
import { HAND_HEIGHT_M, lookAround } from "./walks.js";

const SPLAT_CORNERS = [
  [0, 0.04],
  [-0.035, -0.02],
  [0.035, -0.02],
];
const MOST_FLOOR_SAMPLES = 5000;
const LEVEL_NORMAL_Y = 0.9;
const FLOOR_BAND_M = 0.2;
const STANDPOINTS = 5;

/** Points stop no rays, so each becomes a small triangle. */
function meshOfPoints(points) {
  const positions = new Float32Array(9 * vertexCountOf(points));
  for (let index = 0; index < vertexCountOf(points); index++) {
    const at = pointAt(points.positions, index);
    const facing = eyeOf({ at: add(at, pointAt(points.normals, index)), towards: at });
    positions.set(
      SPLAT_CORNERS.flatMap(([x, y]) => transformPoint(facing, [x, y, -1])),
      9 * index,
    );
  }
  return { positions, faces: new Uint32Array(range(positions.length / 3)), classes: null };
}

function floorPointsOf(scan) {
  const { count, positions, normals } = finishJob(surfaceOf(scan));
  const level = range(0, count, Math.ceil(count / MOST_FLOOR_SAMPLES))
    .filter((index) => normals[3 * index + 1] > LEVEL_NORMAL_Y)
    .map((index) => pointAt(positions, index));
  const floorM = quantile(level, 0.1, (point) => point[1]);
  return level.filter((point) => Math.abs(point[1] - floorM) < FLOOR_BAND_M);
}

/** The middle of the floor, and then places half way to its far ends. */
function standpointsOn(floor) {
  const nearestTo = (place) => least(floor, (point) => distance2(toPlan(point), place));
  const places = floor.map(toPlan);
  const ends = [meanPoint2(places)];
  while (ends.length < STANDPOINTS) {
    ends.push(greatest(places, (place) => Math.min(...ends.map((end) => distance2(end, place)))));
  }
  return ends.map((end) => add(nearestTo(meanPoint2([ends[0], end])), [0, HAND_HEIGHT_M, 0]));
}

/** A binary PLY, in metres with Y up, as a scene with the user standing on its floor. */
export function sceneOfPly(name, bytes) {
  const scan = finishJob(readPly(bytes));
  const floor = floorPointsOf(scan);
  if (floor.length === 0) throw new Error("The scan has no floor to stand on");
  const standpoints = standpointsOn(floor);
  return {
    place: `${name}, ${bytes.length} bytes`,
    mesh: isMesh(scan) ? scan : meshOfPoints(scan),
    posters: [],
    start: { at: standpoints[0], towards: add(standpoints[0], [0, -0.4, -1]) },
    walks: { around: standpoints.flatMap(lookAround) },
  };
}
