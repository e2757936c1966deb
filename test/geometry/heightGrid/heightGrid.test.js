import { asPoints, groundScan, joined, panelScan } from "../../../dev/sheetScans.js";
import { fillHoles } from "../../../src/geometry/heightGrid/fill.js";
import {
  cellCountOf,
  frameAround,
  heightAt,
  isSeenAt,
  smoothGrid,
} from "../../../src/geometry/heightGrid/heightGrid.js";
import { heightGridOfScan } from "../../../src/geometry/heightGrid/ofScan.js";
import { findRegions } from "../../../src/geometry/heightGrid/regions.js";
import { meshOfGrid } from "../../../src/geometry/heightGrid/shapes.js";
import { finishJob } from "../../../src/utils/jobs.js";

const SIZE = { finestCellM: 0.05, mostCells: 10_000 };
const FRAME = frameAround({ min: [-1.5, -1.5], max: [1.5, 1.5] }, SIZE);

const gridOf = (scan, nearHeightM = 0) => finishJob(heightGridOfScan(scan, FRAME, nearHeightM));
const slope = (x, z) => 0.3 * x - 0.1 * z;
const isOutsideHole = ([x, , z]) => Math.hypot(x, z) > 0.4;

test.each([
  [1000, 1000],
  [100_000, 0],
  [0, 0],
])("a frame over %d × %d m stays within its size", (widthM, depthM) => {
  expect(cellCountOf(frameAround({ min: [0, 0], max: [widthM, depthM] }, SIZE))).toBeLessThan(2 * SIZE.mostCells);
});

test.each([0.02, 0.05, 3])("a slope of faces %d m across gives its own heights", (edgeM) => {
  const grid = gridOf(groundScan({ sizeM: 3, edgeM, heightAt: slope }));

  expect(heightAt(grid, 1.01, 0.52)).toBeCloseTo(0.251, 5);
});

test("points give the heights that their mesh has", () => {
  const grid = gridOf(asPoints(groundScan({ sizeM: 3, edgeM: 0.025, heightAt: slope })));

  expect(heightAt(grid, 1, 0.5)).toBeCloseTo(0.25, 3);
});

test("a ceiling gives no heights", () => {
  expect(isSeenAt(gridOf(panelScan([-1, 2, -1], [2, 0, 0], [0, 0, 2])), 0, 0)).toBe(false);
});

test("of two surfaces over each other, the one nearest the given height counts", () => {
  const scan = joined(groundScan({ sizeM: 1 }), groundScan({ sizeM: 1, heightAt: () => 1 }));

  expect([0.2, 0.8].map((nearHeightM) => heightAt(gridOf(scan, nearHeightM), 0, 0))).toEqual([0, 1]);
});

test("a vertex without a position leaves only a hole", () => {
  const grid = gridOf(groundScan({ sizeM: 1, heightAt: (x, z) => (x === 0 && z === 0 ? NaN : 1) }));

  expect(new Set(grid.heights.filter((_heightM, cell) => grid.seen[cell]))).toEqual(new Set([1]));
});

describe("filling holes", () => {
  const filled = (shape) =>
    finishJob(fillHoles(gridOf(groundScan({ sizeM: 3, heightAt: shape, isSeen: isOutsideHole }))));

  test("a hole in a slope follows the slope", () => {
    expect(heightAt(filled(slope), 0.2, 0)).toBeCloseTo(0.06, 2);
  });

  test("the unseen top of a dome is rounded, not cut off at its rim 10 cm lower", () => {
    const dome = (x, z) => 1 - (x * x + z * z) / 2;

    expect(Math.abs(heightAt(filled(dome), 0, 0) - 1)).toBeLessThan(0.02);
  });

  test("a filled cell still counts as unseen", () => {
    expect(isSeenAt(filled(slope), 0, 0)).toBe(false);
  });
});

test("smoothing leaves a slope as it is, right up to a hole", () => {
  const grid = gridOf(groundScan({ sizeM: 3, heightAt: slope, isSeen: isOutsideHole }));

  const { heights } = finishJob(smoothGrid(grid));

  expect(heights.some((heightM, cell) => Math.abs(heightM - grid.heights[cell]) > 1e-6)).toBe(false);
});

test("a ledge parts the ground into two regions", () => {
  const grid = gridOf(joined(groundScan({ sizeM: 3 }), groundScan({ sizeM: 1, heightAt: () => 0.5 })), 0.5);

  expect(finishJob(findRegions(grid, 0.1)).cellCounts).toEqual([60 * 60 - 20 * 20, 20 * 20]);
});

test("a grid's mesh faces up and lies at its heights", () => {
  const mesh = finishJob(meshOfGrid(gridOf(groundScan({ sizeM: 4, heightAt: slope }))));

  expect(heightAt(gridOf(mesh), 1, 0.5)).toBeCloseTo(0.25, 5);
});
