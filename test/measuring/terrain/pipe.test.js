import { asPoints, boxScan, cone, groundScan, joined, panelScan, pipeScan } from "../../../dev/sheetScans.js";
import { vertexCountOf } from "../../../src/geometry/mesh.js";
import { pointAt } from "../../../src/geometry/vector3.js";
import { measurePipe } from "../../../src/measuring/terrain/pipe.js";
import { finishJob } from "../../../src/utils/jobs.js";

const DENSE = { edgeM: 0.02, noiseM: 0.002 };
const DRAIN = { start: [0, 0, 0], end: [1.2, 0, 0], diameterM: 0.11, ...DENSE };
const ON_DRAIN = [0.6, 0.055, 0];

const measure = (scan, tap) => finishJob(measurePipe(scan, tap));
const middleOf = (mesh) => pointAt(mesh.positions, Math.floor(vertexCountOf(mesh) / 2));

test.each([
  ["level", [1, 0, 0], 0],
  ["sloping", [0.6, 1, 0.8], 45],
  ["upright", [0, 1, 0], 90],
])("half of a %s 110 mm pipe gives its diameter and slope", (_name, end, slopeDeg) => {
  const mesh = pipeScan({ ...DRAIN, end });

  expect(measure(asPoints(mesh), middleOf(mesh))).toMatchObject({
    diameterM: expect.closeTo(0.11, 2.2),
    slopeDeg: expect.closeTo(slopeDeg, 0),
  });
});

test("a coarse mesh does not make a column thinner", () => {
  const mesh = pipeScan({ start: [0, 0, 0], end: [0, 2, 0], diameterM: 0.2, edgeM: 0.06, noiseM: 0.002 });

  expect(Math.abs(measure(mesh, middleOf(mesh)).diameterM - 0.2)).toBeLessThan(0.002);
});

test("the length is that of the run that was scanned", () => {
  expect(measure(pipeScan({ ...DRAIN, end: [6, 0, 0] }), ON_DRAIN).lengthM).toBeCloseTo(6, 1);
});

test("half of a pipe is an arc of 180°", () => {
  expect(Math.abs(measure(asPoints(pipeScan(DRAIN)), ON_DRAIN).arcDeg - 180)).toBeLessThan(15);
});

test("a pipe is told from the floor under it and a thicker pipe beside it", () => {
  const beside = pipeScan({ ...DRAIN, start: [0, 0, 0.17], end: [1.2, 0, 0.17], diameterM: 0.2 });
  const floor = panelScan([0, -0.055, 0.5], [1.2, 0, 0], [0, 0, -1], DENSE);

  expect(measure(asPoints(joined(pipeScan(DRAIN), beside, floor)), ON_DRAIN).diameterM).toBeCloseTo(0.11);
});

const ball = (x, z) => Math.sqrt(Math.max(0, 0.09 - x * x - z * z));

test.each([
  ["a floor", groundScan({ sizeM: 1.5, ...DENSE }), [0, 0, 0]],
  ["a square post", boxScan([0, 0, 0], [0.15, 1, 0.15], DENSE), [0.15, 0.5, 0.14]],
  ["a ball", groundScan({ sizeM: 0.8, heightAt: ball, ...DENSE }), [0, 0.3, 0]],
  ["a pile", groundScan({ sizeM: 3, heightAt: cone({ radiusM: 1, heightM: 0.8 }) }), [0.5, 0.4, 0]],
  ["a sliver of a pipe", pipeScan({ ...DRAIN, diameterM: 0.4, turns: 0.15 }), [0.6, 0.1, -0.17]],
  ["thin air", pipeScan(DRAIN), [5, 5, 5]],
])("%s is refused", (_name, scan, tap) => {
  expect(() => measure(scan, tap)).toThrow("terrain.notRound");
});
