// Reads a recording by the Stray Scanner app: odometry.csv, and a PNG for each frame in depth/ and confidence/.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { decode } from "fast-png";
import { Quaternion, Vector3 } from "three";
import { fromAxes } from "../../src/geometry/transform.js";

const IMAGE_SIZE = { imageWidth: 1920, imageHeight: 1440 };
const MM_PER_M = 1000;
// Its camera looks along +z with y down. The sensor's looks along −z with y up.
const SENSOR_AXES = [
  [1, 0, 0],
  [0, -1, 0],
  [0, 0, -1],
];

const turnByQuaternion = (axis, turn) => new Vector3(...axis).applyQuaternion(new Quaternion(...turn)).toArray();

function readRows(path) {
  const lines = readFileSync(path, "utf8").trim().split("\n");
  return lines.map((line) => line.split(",").map((cell) => cell.trim()));
}

/** For each frame of a recording: `{ name, timeS, camera, intrinsics }`. */
export function readPoses(folder) {
  const [headings, ...rows] = readRows(join(folder, "odometry.csv"));
  return rows.map((row) => {
    const cell = (heading) => row[headings.indexOf(heading)];
    const numbers = (...chosen) => chosen.map(cell).map(Number);
    const axes = SENSOR_AXES.map((axis) => turnByQuaternion(axis, numbers("qx", "qy", "qz", "qw")));
    return {
      name: cell("frame"),
      timeS: Number(cell("timestamp")),
      camera: fromAxes(axes, numbers("x", "y", "z")),
      intrinsics: numbers("fx", "fy", "cx", "cy"),
    };
  });
}

/** The frame of one pose, as the sensor's `readDepth()` would have given it. */
export function readDepthFrame(folder, { name, ...pose }) {
  const picture = (kind) => decode(readFileSync(join(folder, kind, `${name}.png`)));
  const { width, height, data } = picture("depth");
  const depth = new Uint8Array(new Float32Array(data).map((depthMm) => depthMm / MM_PER_M).buffer);
  return { ...pose, ...IMAGE_SIZE, width, height, depth, confidence: picture("confidence").data };
}
