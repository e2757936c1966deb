import * as fc from "fast-check";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { distance } from "../../../src/geometry/vector3.js";
import { matchLines, moveLines } from "../../../src/measuring/stakeout/matchLines.js";
import { angleOfLinesDeg, stretchOf } from "../../../src/measuring/stakeout/referenceLines.js";
import { between, expectPlaces, kerbPlaces, kerbs, linesAt, refusal } from "./sites.js";

const CORNER = [5, 0, 3];
const TODAY = turnAndShift(2, [7, -1, 3]);

const matchToday = (saved, lines) => matchLines(saved, moveLines(lines, TODAY));
const missOf = (fit, frame = TODAY) => distance(transformPoint(fit.transform, CORNER), transformPoint(frame, CORNER));

test("the site is found from any stretches of its kerbs, pinned either way round, in any frame", () => {
  const stretch = fc
    .tuple(between(0, 8), between(1.1, 6), fc.boolean())
    .map(([fromM, gapM, isBackwards]) => (isBackwards ? [fromM + gapM, fromM] : [fromM, fromM + gapM]));
  const angle = fc.oneof(between(25, 155), between(-155, -25));
  const isFound = (angleDeg, alongA, alongB, heading) => {
    const frame = turnAndShift(heading, [3, 1, -20]);
    const { fits } = matchLines(kerbs(angleDeg), moveLines(linesAt(kerbPlaces(angleDeg, alongA, alongB)), frame));

    expect(missOf(fits[0], frame)).toBeCloseTo(0, 6);
  };
  fc.assert(fc.property(angle, stretch, stretch, between(-4, 4), isFound), { seed: 1 });
});

test("the site is found by someone who now stands outside both kerbs", () => {
  expect(missOf(matchToday(kerbs(88), linesAt(kerbPlaces(88), [-2, -2])).fits[0])).toBeCloseTo(0, 6);
});

test("at a T, the site is found with line A pinned beyond the crossing", () => {
  expect(missOf(matchToday(kerbs(88), linesAt(kerbPlaces(88, [-1, -5]))).fits[0])).toBeCloseTo(0, 6);
});

describe("with both lines pinned beyond their crossing", () => {
  const { fits, isConvincing } = matchToday(kerbs(88), linesAt(kerbPlaces(88, [-1, -5], [-1, -5])));

  test("the match says that it is in doubt", () => {
    expect(isConvincing).toBe(false);
  });

  test("the fit that is half a turn away finds the site", () => {
    expect(missOf(fits[1])).toBeCloseTo(0, 6);
  });
});

describe("with A and B taken for each other", () => {
  const swapped = (angleDeg) => linesAt(kerbPlaces(angleDeg).reverse());

  test("kerbs at 88° are refused, since only a mirror image would fit", () => {
    expect(() => matchToday(kerbs(88), swapped(88))).toThrow(refusal("otherLines"));
  });

  test("square kerbs give a match that is in doubt", () => {
    expect(matchToday(kerbs(90), swapped(90)).isConvincing).toBe(false);
  });
});

test("the new lines have today's stretches", () => {
  const places = kerbPlaces(88, [9, 6], [2, 7]);

  expectPlaces(matchToday(kerbs(88), linesAt(places)).fits[0].lines.flatMap(stretchOf), places);
});

test("the new lines keep the saved angle, so that earlier offsets stay as they were typed", () => {
  expect(angleOfLinesDeg(matchToday(kerbs(88), kerbs(88.4)).fits[0].lines)).toBeCloseTo(88, 6);
});
