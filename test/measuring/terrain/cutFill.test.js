import { extent } from "d3-array";
import { boxScan, cone, groundScan, joined, rectangle } from "../../../dev/sheetScans.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { add } from "../../../src/geometry/vector3.js";
import { fitCommonPoints } from "../../../src/measuring/terrain/commonPoints.js";
import { measureCutFill } from "../../../src/measuring/terrain/cutFill.js";
import { finishJob } from "../../../src/utils/jobs.js";

const TO_LATER = turnAndShift(2, [3, 0.4, -1]);
const slope = (x) => 0.03 * x;

// 0.905 m³ added and 1.414 m³ dug.
const pile = cone({ centre: [-1.5, 0], radiusM: 1.2, heightM: 0.6 });
const pit = cone({ centre: [1.5, 0], radiusM: 1.5, heightM: -0.6 });
const pileAndPit = (x, z) => pile(x, z) + pit(x, z);

function commonPointsAt(ring, { ground = slope, tapErrorM = [0, 0, 0] } = {}) {
  const points = ring.map(([x, z]) => [x, ground(x, z), z]);
  return points.map((earlier) => ({ earlier, later: transformPoint(TO_LATER, add(earlier, tapErrorM)) }));
}

function compare({ ground = slope, change = () => 0, earlier, later, standing = joined(), tapErrorM, ...both }) {
  const yard = { sizeM: 8, edgeM: 0.1, noiseM: 0.003, ...both };
  const earlierScan = groundScan({ ...yard, heightAt: ground, ...earlier });
  const changed = groundScan({ ...yard, seed: 2, heightAt: (x, z) => ground(x, z) + change(x, z), ...later });
  const laterScan = finishJob(transformScan(TO_LATER, joined(changed, standing)));
  const corners = rectangle(yard.sizeM - 1, yard.sizeM - 1);
  return finishJob(measureCutFill(earlierScan, laterScan, commonPointsAt(corners, { ground, tapErrorM })));
}

describe("a pit and a pile, scanned from another origin and heading", () => {
  const result = compare({ change: pileAndPit });

  test("they come out as cut and fill", () => {
    expect(result).toMatchObject({ cutM3: expect.closeTo(1.414), fillM3: expect.closeTo(0.905) });
  });

  test("the map runs from the pit's depth to the pile's height", () => {
    expect(extent(result.differencesM)).toEqual([expect.closeTo(-0.6, 1), expect.closeTo(0.6, 1)]);
  });
});

test("a new pile is fill, also with the old ground meshed under it", () => {
  const standing = groundScan({ sizeM: 8, edgeM: 0.1, heightAt: slope, isSeen: ([x, , z]) => pile(x, z) > 0.1 });

  expect(compare({ change: pile, standing }).fillM3).toBeCloseTo(0.905);
});

test("noise is neither cut nor fill", () => {
  expect(compare({ noiseM: 0.01 })).toMatchObject({ cutM3: 0, fillM3: 0 });
});

test("common points tapped 2 cm too high add no volume", () => {
  expect(compare({ tapErrorM: [0, 0.02, 0] })).toMatchObject({ cutM3: 0, fillM3: 0 });
});

test("common points tapped 4 cm to the side do not move an unchanged pile", () => {
  expect(compare({ ground: pile, tapErrorM: [0.04, 0, 0] })).toMatchObject({
    cutM3: expect.closeTo(0),
    fillM3: expect.closeTo(0),
  });
});

test("one centimetre over 100 m² is a cubic metre", () => {
  const change = (x, z) => (Math.max(Math.abs(x - 0.05), Math.abs(z - 0.05)) < 5 ? 0.01 : 0);

  expect(compare({ change, sizeM: 13, noiseM: 0.001 }).fillM3).toBeCloseTo(1, 1);
});

test("ground that only the later scan saw is not counted", () => {
  expect(compare({ change: pileAndPit, earlier: { isSeen: ([x]) => x > -0.2 } }).fillM3).toBeCloseTo(0);
});

test("a person in one scan is not fill", () => {
  const standing = boxScan([-0.25, 0, -0.25], [0.5, 1.8, 0.5]);
  const later = { isSeen: ([x, , z]) => Math.max(Math.abs(x), Math.abs(z)) > 0.25 };

  expect(compare({ standing, later }).fillM3).toBe(0);
});

test("a small hole in the pile is bridged, and lowers the share scanned", () => {
  const later = { isSeen: ([x, , z]) => Math.hypot(x + 1.5, z - 0.6) > 0.25 };

  expect(compare({ change: pile, later })).toMatchObject({
    fillM3: expect.closeTo(0.905, 1.5),
    scannedShare: expect.closeTo(0.93, 1),
  });
});

test("a hole of 4 m² is left out, and its area is given", () => {
  const later = { isSeen: ([x, , z]) => Math.max(Math.abs(x), Math.abs(z)) > 0.95 };

  expect(compare({ later }).skippedAreaM2).toBeCloseTo(4, 1);
});

test("where all of the ground changed, the fit rests on the common points and says so", () => {
  expect(compare({ change: () => -0.1 })).toMatchObject({ cutM3: expect.closeTo(6.4, 0.5), isRefined: false });
});

describe("common points", () => {
  const withOneRaised = (riseM) =>
    commonPointsAt(rectangle(6, 6)).map((pair, index) =>
      index === 2 ? { ...pair, later: add(pair.later, [0, riseM, 0]) } : pair,
    );

  test("two are too few", () => {
    expect(() => fitCommonPoints(commonPointsAt(rectangle(6, 6)).slice(2))).toThrow("terrain.tooFewCommonPoints");
  });

  test("four in two bunches are refused", () => {
    expect(() => fitCommonPoints(commonPointsAt(rectangle(6, 0.2)))).toThrow("terrain.commonPointsBunched");
  });

  test("one that disagrees by over 10 cm is refused by its number", () => {
    const refusal = { key: "terrain.commonPointsDisagree", values: expect.objectContaining({ number: 3 }) };

    expect(() => fitCommonPoints(withOneRaised(0.15))).toThrow(expect.objectContaining(refusal));
  });

  test("one that is 4 cm off leaves 3 cm at itself and 1 cm at each of the others", () => {
    const residualsM = [0.01, 0.01, 0.03, 0.01].map((residualM) => expect.closeTo(residualM, 6));

    expect(fitCommonPoints(withOneRaised(0.04)).residualsM).toEqual(residualsM);
  });
});
