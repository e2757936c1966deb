import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { box } from "../../../dev/scenes/shapes.js";
import { asPoints, boxScan, cone, groundScan, joined, panelScan, rectangle } from "../../../dev/sheetScans.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { measureVolume } from "../../../src/measuring/terrain/volume.js";
import { volumeMeasurement } from "../../../src/measuring/tools/analyses.js";
import { finishJob } from "../../../src/utils/jobs.js";

// A cone 1.2 m in radius and 0.8 m high.
const PILE_M3 = 1.206;
const pile = cone({ radiusM: 1.2, heightM: 0.8 });
const OUTLINE = rectangle(3, 3).map((corner) => fromPlan(corner, 0));
const BOX = box([0, 0, 0], [0.6, 0.5, 0.4]);
const NOISY = { noiseM: 0.002 };

const ground = (options) => groundScan({ sizeM: 4, ...NOISY, ...options });
const meshOf = (shape) => meshOfShape(shape, { edgeM: 0.05, ...NOISY });
const roof = (sizeM, heightM) => groundScan({ sizeM, heightAt: () => heightM });
const volumeOf = (...meshes) => finishJob(measureVolume(joined(...meshes), OUTLINE));
const isAwayFromHole = ([x, , z]) => Math.hypot(x - 0.55, z) > 0.2;

describe("with ground meshed under it", () => {
  test("a box of 0.6 × 0.5 × 0.4 m holds 0.12 m³", () => {
    expect(volumeOf(ground(), meshOf(BOX))).toMatchObject({ netM3: expect.closeTo(0.12), scannedShare: 1 });
  });

  test("a box holds as much where that ground reaches only half way", () => {
    const isSeen = ([x, , z]) => x < 0.3 || x > 0.59 || z < 0.01 || z > 0.39;

    expect(volumeOf(meshOf(BOX), ground({ isSeen })).netM3).toBeCloseTo(0.12);
  });

  test("a box with one side unseen counts, as an approximate value", () => {
    const seenSides = BOX.filter(({ corners }) => corners.some(([, , z]) => z > 0));

    const volume = volumeOf(ground(), meshOf(seenSides));

    expect(volumeMeasurement(volume, OUTLINE, "fitted")).toMatchObject({
      value: expect.closeTo(0.12),
      isInferred: true,
    });
  });

  test("a pile counts in full", () => {
    expect(volumeOf(ground(), ground({ heightAt: pile })).netM3).toBeCloseTo(PILE_M3, 1);
  });

  test("a pile of dense points counts in full", () => {
    const points = asPoints(joined(ground({ edgeM: 0.025 }), ground({ heightAt: pile, edgeM: 0.025 })));

    expect(finishJob(measureVolume(points, OUTLINE)).netM3).toBeCloseTo(PILE_M3, 1);
  });

  test("a hole in a pile's side is unseen, and no shaft down to that ground", () => {
    const whole = volumeOf(ground(), ground({ heightAt: pile }));

    const holed = volumeOf(ground(), ground({ heightAt: pile, isSeen: isAwayFromHole }));

    expect(holed).toMatchObject({ netM3: expect.closeTo(whole.netM3), scannedShare: expect.closeTo(0.98) });
  });

  test("a box under a roof counts, and the roof does not", () => {
    expect(volumeOf(roof(2, 1.5), ground(), meshOf(BOX)).netM3).toBeCloseTo(0.12);
  });
});

describe("over a pile", () => {
  test.each([
    ["a high branch", roof(1, 2.5)],
    ["a branch just over its top", roof(1, 0.95)],
    ["a low roof that reaches past the outline", roof(3.6, 1.2)],
    ["a shed with walls", boxScan([-1.4, 0, -1.4], [2.8, 2.2, 2.8])],
  ])("%s adds nothing", (_, cover) => {
    expect(volumeOf(ground({ heightAt: pile }), cover).netM3).toBeCloseTo(PILE_M3);
  });

  test("a tree's crown adds nothing to its trunk", () => {
    const trunk = boxScan([1.2, 0, 1.2], [0.1, 1.5, 0.1], { isSeen: ([, y]) => y < 1.49 });
    const crown = panelScan([-0.2, 1.5, 1.4], [1.6, 0, 0], [0, 0, -1.6]);

    expect(volumeOf(ground({ heightAt: pile }), trunk, crown).netM3).toBeCloseTo(PILE_M3);
  });

  test("a roof does not stand in for a patch that was not seen", () => {
    expect(volumeOf(ground({ heightAt: pile, isSeen: isAwayFromHole }), roof(2.6, 1.5)).netM3).toBeCloseTo(PILE_M3);
  });
});

test.each([
  ["a low branch", roof(1, 0.5)],
  ["a plank", panelScan([-1.4, 0.04, 0.15], [2.8, 0, 0], [0, 0, -0.3])],
])("a pit is as deep under %s", (_, cover) => {
  expect(volumeOf(ground({ heightAt: (x, z) => -pile(x, z) }), cover).belowM3).toBeCloseTo(PILE_M3, 1);
});

test("a pile on a deck is measured from the deck, not from the ground seen under it", () => {
  const groundBelow = ground({ heightAt: () => -0.4 });

  expect(volumeOf(groundBelow, ground({ heightAt: pile })).netM3).toBeCloseTo(PILE_M3);
});
