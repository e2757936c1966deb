import { flightOf, pitchDegOf } from "../../../src/measuring/stairs/flight.js";

/** Steps with these rises in millimetres, and goings of 250. The last ends on a landing. */
const stepsRising = (...risesMm) =>
  risesMm.map((riseMm, index) => ({ riseM: riseMm / 1000, goingM: index < risesMm.length - 1 ? 0.25 : null }));

test("175 on 250 is 35.0°", () => {
  expect(pitchDegOf({ riseM: 0.175, goingM: 0.25 })).toBeCloseTo(35.0, 1);
});

test("four rises have three goings between them", () => {
  expect(flightOf(stepsRising(175, 175, 175, 175))).toMatchObject({
    totalRiseM: expect.closeTo(0.7, 6),
    totalRunM: 0.75,
  });
});

test("2R + G leaves out the landing", () => {
  expect(flightOf(stepsRising(175, 175, 175)).twoRisesPlusGoingM).toBeCloseTo(0.6, 6);
});

test.each([
  [5.5, "within"],
  [6, "tooClose"],
  [13, "tooClose"],
  [13.5, "outside"],
])("a spread of %f mm is %s", (spreadMm, verdict) => {
  expect(flightOf(stepsRising(175, 175 + spreadMm, 175)).spreadVerdict).toBe(verdict);
});

test("the odd step is the one furthest from the usual rise", () => {
  expect(flightOf(stepsRising(175, 186, 175, 155, 175)).oddStep).toEqual({
    index: 3,
    field: "riseM",
    differenceM: expect.closeTo(-0.02, 6),
  });
});

test("with even rises, a long going is the odd one", () => {
  const steps = stepsRising(175, 175, 175, 175);
  steps[1].goingM = 0.28;

  expect(flightOf(steps).oddStep).toMatchObject({ index: 1, field: "goingM" });
});

test("an even stair has no odd step", () => {
  expect(flightOf(stepsRising(175, 178, 173, 175)).oddStep).toBeNull();
});
