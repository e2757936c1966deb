import { boxScan, cone, groundScan, joined, panelScan } from "../../../dev/sheetScans.js";
import { heightAt, isSeenAt } from "../../../src/geometry/heightGrid/heightGrid.js";
import { groundOf } from "../../../src/measuring/terrain/ground.js";
import { finishJob } from "../../../src/utils/jobs.js";

function groundAroundBox([widthM, heightM, depthM]) {
  const isSeen = ([x, , z]) => Math.abs(x) > widthM / 2 || Math.abs(z) > depthM / 2;
  const box = boxScan([-widthM / 2, 0, -depthM / 2], [widthM, heightM, depthM], { edgeM: 0.1 });
  return finishJob(groundOf(joined(groundScan({ sizeM: 6, edgeM: 0.1, isSeen }), box)));
}

test.each([
  ["person", [0.5, 1.8, 0.3]],
  ["garden wall", [5, 0.5, 0.25]],
  ["car", [4.2, 1.4, 1.8]],
])("a %s is not ground", (_name, size) => {
  expect(heightAt(groundAroundBox(size), 0, 0)).toBeCloseTo(0);
});

test("the ground under a person counts as unseen", () => {
  expect(isSeenAt(groundAroundBox([0.5, 1.8, 0.3]), 0, 0)).toBe(false);
});

test("a terrace is ground", () => {
  expect(heightAt(groundAroundBox([3, 0.5, 3]), 0, 0)).toBeCloseTo(0.5);
});

test("a tree's crown is not ground", () => {
  const crown = groundScan({ sizeM: 2, heightAt: () => 3 });

  expect(heightAt(finishJob(groundOf(joined(crown, groundScan({ sizeM: 3 })))), 0, 0)).toBeCloseTo(0);
});

test("a steep pile is ground", () => {
  const scan = groundScan({ sizeM: 3, heightAt: cone({ radiusM: 1, heightM: 1 }) });

  expect(heightAt(finishJob(groundOf(scan)), 0.25, 0)).toBeCloseTo(0.75);
});

test("a speck a kilometre away does not coarsen the ground", () => {
  const pile = groundScan({ sizeM: 3, heightAt: cone({ radiusM: 1, heightM: 1 }) });
  const speck = panelScan([700, 0, 700], [0.1, 0, 0], [0, 0, -0.1]);

  expect(heightAt(finishJob(groundOf(joined(pile, speck))), 0.25, 0)).toBeCloseTo(0.75);
});

test("the bottom of a pit with upright sides is ground", () => {
  const scan = groundScan({ sizeM: 3, heightAt: (x, z) => (Math.hypot(x, z) < 0.3 ? -1 : 0) });

  expect(heightAt(finishJob(groundOf(scan)), 0, 0)).toBeCloseTo(-1);
});

test.each([
  ["an empty scan", joined()],
  ["a scan of a wall alone", panelScan([0, 0, 0], [1, 0, 0], [0, 1, 0])],
])("%s has no ground", (_name, scan) => {
  expect(finishJob(groundOf(scan))).toBeNull();
});
