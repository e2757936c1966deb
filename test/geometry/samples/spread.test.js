import { meshOfShape, pointsOfShape } from "../../../dev/scenes/sampling.js";
import { box } from "../../../dev/scenes/shapes.js";
import { boundaryOf } from "../../../src/geometry/samples/boundary.js";
import { samplesWhere } from "../../../src/geometry/samples/samples.js";
import { between, facing, samplesThatAre, samplesThatAreNot } from "../../../src/geometry/samples/slabs.js";
import { coverOf, peaksOf, quantileOf, spreadAlong } from "../../../src/geometry/samples/spread.js";
import { surfaceOf } from "../../../src/geometry/samples/surface.js";
import { UP } from "../../../src/geometry/vector3.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { withinMm } from "../../support/withinMm.js";

const X = [1, 0, 0];
const BOX = box([1, 0, 0], [1.6, 0.3, 0.2]);
const surface = finishJob(surfaceOf(pointsOfShape(BOX, { spacingM: 0.01, noiseM: 0.004 })));
const all = finishJob(samplesWhere(surface, () => true));
const top = finishJob(samplesThatAre(surface, all, facing(UP)));

test("conditions narrow each other", () => {
  expect(finishJob(samplesThatAre(surface, all, facing(UP), between(X, 1.1, 1.2)))).toHaveLength(10 * 20);
});

test("the samples that fail a condition are all of the others", () => {
  const rest = finishJob(samplesThatAreNot(surface, all, facing(UP)));

  expect(Uint32Array.of(...top, ...rest).sort()).toEqual(all);
});

test("the two ends of a box are its peaks", () => {
  const peaks = peaksOf(finishJob(spreadAlong(surface, all, X)), 0.02, 0.06);

  expect(peaks.map((peak) => peak.atM)).toEqual([withinMm(3, 1), withinMm(3, 1.6)]);
});

test("a quarter of an even surface lies in its first quarter", () => {
  expect(quantileOf(finishJob(spreadAlong(surface, top, X)), 0.25)).toEqual(withinMm(6, 1.15));
});

test("a surface covers half of a stretch that is twice as long", () => {
  expect(coverOf(finishJob(spreadAlong(surface, top, X)), 1, 2.2, 0.1)).toBe(0.5);
});

test("a spread weighs a mesh's faces by their areas", () => {
  const faces = finishJob(surfaceOf(meshOfShape(BOX)));

  expect(finishJob(spreadAlong(faces, finishJob(samplesWhere(faces, () => true)), X)).areaM2).toBeCloseTo(0.72);
});

test("noise on a face does not push the boundary out", () => {
  expect(finishJob(boundaryOf(surface, X, top, all))).toMatchObject({ atM: withinMm(1, 1.6), isFace: true });
});

test("with no face, the boundary is where the samples stop", () => {
  expect(finishJob(boundaryOf(surface, X, top, top))).toMatchObject({ atM: withinMm(6, 1.6), isFace: false });
});
