import { accuracyOf, warningsFor } from "../../../src/measuring/stakeout/accuracy.js";
import { kerbs } from "./sites.js";

function site(pinRmsM, deviationsM) {
  const [lineA, lineB] = kerbs();
  return {
    referenceLines: [lineA, { ...lineB, rmsM: pinRmsM }],
    controlPoints: deviationsM.map((lastDeviationM) => ({ lastDeviationM })),
  };
}
const warningsAt = (place, record = site(0.003, [])) => warningsFor(record, [place]).map((warning) => warning.key);

test("the estimate joins the worst pin's RMS and the largest deviation", () => {
  expect(accuracyOf(site(0.005, [0.002, 0.012, null])).estimateM).toBeCloseTo(0.013, 9);
});

test("drift is unknown, not zero, until a control point has been checked", () => {
  expect(accuracyOf(site(0.005, [null]))).toEqual({ pinRmsM: 0.005, driftM: null, estimateM: 0.005 });
});

test("an estimate of exactly 5 cm gives no warning", () => {
  expect(warningsAt([2, 2], site(0.03, [0.04]))).toEqual([]);
});

test("an estimate over 5 cm gives a warning", () => {
  expect(warningsAt([2, 2], site(0.03, [0.041]))).toEqual(["stakeout.warnings.poor"]);
});

test("a target 6 m from one line gives no warning, however far the other is", () => {
  expect(warningsAt([11, 0])).toEqual([]);
});

test("the 6 m are counted from the pinned stretch, also for a target on the endless line", () => {
  expect(warningsAt([11.01, 0])).toEqual(["stakeout.warnings.far"]);
});
