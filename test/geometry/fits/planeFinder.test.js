import { range } from "d3-array";
import { seededRandom } from "../../../dev/seededRandom.js";
import { angleBetweenDeg } from "../../../src/geometry/angles.js";
import { findPlanes } from "../../../src/geometry/fits/planeFinder.js";
import { fitPlaneToSamples } from "../../../src/geometry/fits/planeFit.js";
import { POINT_SPACING_M, surfaceOf } from "../../../src/geometry/samples/surface.js";
import { add, cross, length, normalize, scale, UP } from "../../../src/geometry/vector3.js";
import { finishJob } from "../../../src/utils/jobs.js";

const DENSE = { cellM: 0.03, toleranceM: 0.008, leastAreaM2: 0.05 };

function noisyRectangle(corner, firstSide, secondSide) {
  const random = seededRandom(1);
  const normal = normalize(cross(firstSide, secondSide));
  const stepsAlong = (side) => range(0.005, length(side), POINT_SPACING_M).map((at) => scale(normalize(side), at));
  return stepsAlong(firstSide).flatMap((first) =>
    stepsAlong(secondSide).map((second) => ({
      position: [corner, first, second, scale(normal, random.noise(0.002))].reduce(add),
      normal: normalize(normal.map((part) => part + random.noise(0.15))),
    })),
  );
}

const levelSquare = (corner, sideM) => noisyRectangle(corner, [0, 0, sideM], [sideM, 0, 0]);

function surfaceFrom(...patches) {
  const positions = Float32Array.from(patches.flat().flatMap((point) => point.position));
  const normals = Float32Array.from(patches.flat().flatMap((point) => point.normal));
  return finishJob(surfaceOf({ positions, normals }));
}

const planesOf = (...patches) => finishJob(findPlanes(surfaceFrom(...patches), DENSE));

describe("findPlanes", () => {
  test("a floor and a wall are two planes that face into the room, the larger first", () => {
    const [floor, wall, ...others] = planesOf(
      noisyRectangle([0, 0, 0], [0.6, 0, 0], [0, 0.3, 0]),
      levelSquare([0, 0, 0], 0.6),
    );

    expect(angleBetweenDeg(floor.normal, UP)).toBeLessThan(0.3);
    expect(angleBetweenDeg(wall.normal, [0, 0, 1])).toBeLessThan(0.3);
    expect(others).toEqual([]);
  });

  test("two table tops of one height are two patches", () => {
    const planes = planesOf(levelSquare([0, 0.7, 0], 0.5), levelSquare([0.7, 0.7, 0], 0.3));

    expect(planes.map((plane) => plane.areaM2)).toEqual([expect.closeTo(0.25), expect.closeTo(0.09)]);
  });

  test("a step of 3 cm parts two planes", () => {
    const planes = planesOf(levelSquare([0, 0, 0], 0.5), levelSquare([0.5, 0.03, 0], 0.4));

    expect(planes.map((plane) => plane.centre[1])).toEqual([expect.closeTo(0, 3), expect.closeTo(0.03, 3)]);
  });

  test("a patch under the least area is left out", () => {
    expect(planesOf(levelSquare([0, 0, 0], 0.2))).toEqual([]);
  });

  test("a point that is not a number belongs to no plane", () => {
    const [plane] = planesOf([{ position: [NaN, 0, 0], normal: UP }], levelSquare([0, 0, 0], 0.4));

    expect(plane.members).not.toContain(0);
  });

  test("an empty scan has no planes", () => {
    expect(planesOf()).toEqual([]);
  });
});

describe("fitPlaneToSamples", () => {
  test("a ramp of 1 in 10 tilts by 5.7° and shows its noise", () => {
    const surface = surfaceFrom(noisyRectangle([20, 1, 30], [0, 0, 0.5], [0.5, 0.05, 0]));

    const plane = finishJob(fitPlaneToSamples(surface, range(surface.count)));

    expect(angleBetweenDeg(plane.normal, UP)).toBeCloseTo(5.71, 1);
    expect(plane.rmsM).toBeCloseTo(0.002, 3);
  });

  test("no samples give no plane", () => {
    expect(finishJob(fitPlaneToSamples(surfaceFrom(), []))).toBeNull();
  });
});
