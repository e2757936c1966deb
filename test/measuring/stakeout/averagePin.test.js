import { averagePin } from "../../../src/measuring/stakeout/averagePin.js";
import { refusal } from "./sites.js";

const crossOf = (armM) => [
  [1 + armM, 0, 2],
  [1 - armM, 0, 2],
  [1, 0, 2 + armM],
  [1, 0, 2 - armM],
];
const STRAY = [1.4, 0.1, 2];

test("five samples make a pin at their mean", () => {
  const { position } = averagePin([...crossOf(0.004), [1, 0, 2]]);

  expect(position).toEqual([1, 0, 2].map((value) => expect.closeTo(value, 9)));
});

test("four samples are too few", () => {
  expect(() => averagePin(crossOf(0.004))).toThrow(refusal("tooFewSamples"));
});

test("no samples at all are too few", () => {
  expect(() => averagePin([])).toThrow(refusal("tooFewSamples"));
});

test("samples 4 mm from their mean have an RMS of 4 mm", () => {
  expect(averagePin([...crossOf(0.004), ...crossOf(0.004)]).rmsM).toBeCloseTo(0.004, 9);
});

test("a stray sample changes nothing", () => {
  const samples = [...crossOf(0.004), ...crossOf(0.002)];

  expect(averagePin([STRAY, ...samples])).toEqual(averagePin(samples));
});

test("a stray sample does not count towards the five", () => {
  expect(() => averagePin([...crossOf(0.004), STRAY])).toThrow(refusal("tooFewSamples"));
});

test("an aim that falls as often behind an edge as on it is refused, not averaged", () => {
  const behind = crossOf(0.002).map(([x, y, z]) => [x, y - 0.12, z + 0.2]);

  expect(() => averagePin([...crossOf(0.002), ...behind])).toThrow(refusal("unsteady"));
});
