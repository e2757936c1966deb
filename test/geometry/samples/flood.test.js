import { range } from "d3-array";
import { floodFrom } from "../../../src/geometry/samples/flood.js";
import { allSamplesOf, samplesNear } from "../../../src/geometry/samples/samples.js";
import { surfaceOf } from "../../../src/geometry/samples/surface.js";
import { finishJob } from "../../../src/utils/jobs.js";

// Two rows of ten points a centimetre apart, with 21 cm between the rows' ends.
const xs = [...range(10), ...range(30, 40)].map((cm) => cm / 100);
const surface = finishJob(
  surfaceOf({
    positions: Float32Array.from(xs.flatMap((x) => [x, 0, 0])),
    normals: Float32Array.from(xs.flatMap(() => [0, 1, 0])),
  }),
);
const everySample = finishJob(allSamplesOf(surface));
const flood = (samples, gapM) => [...finishJob(floodFrom(surface, samples, [0.35, 0.02, 0], gapM)).sort()];

test("a flood stops at a wide gap", () => {
  expect(flood(everySample, 0.05)).toEqual(range(10, 20));
});

test("a flood crosses a gap narrower than its limit", () => {
  expect(flood(everySample, 0.22)).toEqual(range(20));
});

test.each([-0.001, 0.001])("a flood starts from a seed %d m beside its nearest sample", (asideM) => {
  expect(finishJob(floodFrom(surface, everySample, [0.35 + asideM, 0, 0], 0.05))).toHaveLength(10);
});

test("a flood keeps to the samples that it is given", () => {
  expect(flood(finishJob(samplesNear(surface, [0.39, 0, 0], 0.025)), 0.22)).toEqual([17, 18, 19]);
});

test("a flood over no samples is empty", () => {
  expect(flood(new Uint32Array(0), 0.05)).toEqual([]);
});
