import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { TextDecoder } from "node:util";
import { boundsOfScan } from "../../src/geometry/mesh.js";
import { finishJob } from "../../src/utils/jobs.js";

// This code runs on Node, and fast-png needs a Latin-1 decoder that the phone's preset lacks.
globalThis.TextDecoder = TextDecoder;
const { encode } = require("fast-png");
const { readScan } = require("../../dev/measure/readScan.js");

const SIZE = { width: 64, height: 48, channels: 1 };
const PIXELS = SIZE.width * SIZE.height;

let folder;

// Two frames from the origin, of walls 1 m and 1.5 m away. Only the upper half of each picture is confident.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), "recording-"));
  const write = (kind, frame, picture) => {
    mkdirSync(join(folder, kind), { recursive: true });
    writeFileSync(join(folder, kind, `00000${frame}.png`), encode({ ...SIZE, ...picture }));
  };
  const rows = ["timestamp, frame, x, y, z, qx, qy, qz, qw, fx, fy, cx, cy"];
  [1000, 1500].forEach((depthMm, frame) => {
    write("depth", frame, { depth: 16, data: new Uint16Array(PIXELS).fill(depthMm) });
    write("confidence", frame, { depth: 8, data: new Uint8Array(PIXELS).fill(2, 0, PIXELS / 2) });
    rows.push(`${frame}, 00000${frame}, 0, 0, 0, 0, 0, 0, 1, 1600, 1600, 960, 720`);
  });
  writeFileSync(join(folder, "odometry.csv"), rows.join("\n"));
});

afterAll(() => rmSync(folder, { recursive: true }));

const boundsOf = (source) => finishJob(boundsOfScan(readScan(source)));

test("a recording's camera looks along +z, and its depth is in millimetres", () => {
  const { min, max } = boundsOf(folder);

  expect([min[2], max[2]]).toEqual([expect.closeTo(1), expect.closeTo(1.5)]);
});

test("a recording's y runs down the picture", () => {
  expect(boundsOf(folder).max[1]).toBeLessThan(0);
});

test("a range takes only its own frames", () => {
  expect(boundsOf(`${folder}#1-1`).min[2]).toBeCloseTo(1.5);
});
