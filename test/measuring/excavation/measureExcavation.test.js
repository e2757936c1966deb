import { rectangle } from "../../../dev/sheetScans.js";
import { rotate2 } from "../../../src/geometry/vector2.js";
import {
  DEFAULT_BULK_FACTOR,
  haulFor,
  measureExcavation,
  slopeDegOf,
} from "../../../src/measuring/excavation/measureExcavation.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { ELL, NOTCHED, SLAB, yard } from "./digs.js";

const measure = (changes, ground = null) => finishJob(measureExcavation({ ...SLAB, ...changes }, ground));

describe("on level ground, 1 m deep with 0.5 m of working space and sides at 1 : 1", () => {
  test("the bottom of a 4 × 3 m slab is 20 m²", () => {
    expect(measure({}).bottomAreaM2).toBeCloseTo(20, 6);
  });

  test("a 4 × 3 m slab takes 30.333 m³ and no fill", () => {
    expect(measure({}).level).toMatchObject({ cutM3: expect.closeTo(30.333, 3), fillM3: 0 });
  });

  test("6 × 6 m less a 3 × 3 m corner takes 55.333 m³", () => {
    expect(measure({ layout: ELL }).level.cutM3).toBeCloseTo(55.333, 3);
  });

  test("a notch whose sides meet on the way up is not dug twice", () => {
    expect(measure({ layout: NOTCHED }).level.cutM3).toBeCloseTo(55.583, 3);
  });
});

test("without working space or slope, the cut is the layout times the depth", () => {
  expect(measure({ workingSpaceM: 0, slopeHV: 0 }).level.cutM3).toBeCloseTo(12, 6);
});

test.each([0.1, 0.7, 1.3, 2.9])("a cut that fills two trucks exactly takes two when turned by %d radians", (turn) => {
  const layout = SLAB.layout.map((corner) => rotate2(corner, turn));
  const { cutM3 } = measure({ layout, slopeHV: 0 }).level;

  expect(haulFor(cutM3, { bulkFactor: 1, truckCapacityM3: 10 }).truckloads).toBe(2);
});

test("a row of posts has no area to dig", () => {
  expect(() => measure({ layout: rectangle(4, 0) })).toThrow("terrain.layoutHasNoArea");
});

test.each([
  [1, 45],
  [0, 90],
  [2, 26.57],
])("a slope of %d : 1 is %d°", (slopeHV, degrees) => {
  expect(slopeDegOf(slopeHV)).toBeCloseTo(degrees);
});

describe("hauling", () => {
  test("30.333 m³ is 37.917 m³ loose, or four 10 m³ trucks", () => {
    const haul = haulFor(91 / 3, { bulkFactor: DEFAULT_BULK_FACTOR, truckCapacityM3: 10 });

    expect(haul).toEqual({ looseM3: expect.closeTo(37.917, 3), truckloads: 4 });
  });

  test("25 m³ bulked by 1.12 is four 7 m³ trucks, not five", () => {
    expect(haulFor(25, { bulkFactor: 1.12, truckCapacityM3: 7 }).truckloads).toBe(4);
  });
});

describe("against scanned ground", () => {
  const rising = yard({ heightAt: (x) => 5 + 0.1 * x });

  test("ground rising 10 % along the slab gives 31.37 m³", () => {
    expect(measure({}, rising).scanned.cutM3).toBeCloseTo(31.37, 2);
  });

  test("the cut is the same at any heading", () => {
    const layout = SLAB.layout.map((corner) => rotate2(corner, 0.6));
    const turned = yard({ heightAt: (x, z) => 0.1 * rotate2([x, z], -0.6)[0] });

    expect(measure({ layout }, turned).scanned.cutM3).toBeCloseTo(31.37, 2);
  });

  test("level ground gives the level cut", () => {
    expect(measure({ layout: NOTCHED }, yard()).scanned.cutM3).toBeCloseTo(55.583, 3);
  });

  test("the depths over a 5 m bottom on a 10 % slope run from 0.75 to 1.25 m", () => {
    expect(measure({}, rising).scanned).toMatchObject({
      leastDepthM: expect.closeTo(0.75),
      meanDepthM: expect.closeTo(1),
      greatestDepthM: expect.closeTo(1.25),
    });
  });

  test("ground below the bottom needs fill: a wedge 1.5 m long, 0.15 m deep and 4 m wide", () => {
    expect(measure({ depthM: 0.1 }, rising).scanned.fillM3).toBeCloseTo(0.45, 2);
  });

  test("a bank beyond where the sides come out is left standing", () => {
    const banked = yard({ heightAt: (x) => Math.max(0, 1.5 * (x - 4)), sizeM: 20 });

    expect(measure({}, banked).scanned.cutM3).toBeCloseTo(30.333, 2);
  });

  test("half of the ground is not enough", () => {
    const halfSeen = yard({ isSeen: ([x]) => x <= 0 });

    expect(measure({}, halfSeen)).toMatchObject({ scanned: null, scannedShare: expect.closeTo(0.5, 1) });
  });

  test("with no ground there is only the level cut", () => {
    expect(measure({})).toMatchObject({ scanned: null, scannedShare: 0 });
  });
});
