import * as fc from "fast-check";
import { toRadians } from "../../../src/geometry/angles.js";
import { add2, distance2, length2, rotate2 } from "../../../src/geometry/vector2.js";
import { flipAcross, pointAtOffsets, quadrantAt } from "../../../src/measuring/stakeout/quadrant.js";
import { FIELD_RULES } from "../../../src/measuring/stakeout/templates.js";
import { readTyped } from "../../../src/utils/typedNumbers.js";
import { between, design, expectPlaces, kerbPlaces, kerbs, linesAt, refusal, STANDPOINT } from "./sites.js";

const SLAB = { lengthM: 4, widthM: 3, fromAM: 3, fromBM: 1 };
const alongX = (xs, z) => xs.map((x) => [x, z]);

describe("a rectangle between kerbs at 88°", () => {
  const { points } = design("rect_offsets", SLAB, kerbs(88));

  test("has its first corner 1.105 m along A, and its sides along and square to A", () => {
    expectPlaces(points, [...alongX([1.105, 5.105], 3), ...alongX([5.105, 1.105], 6)], 0.0005);
  });

  test("has equal diagonals, where the kerbs as axes would make them differ by 168 mm", () => {
    const alongB = rotate2([3, 0], toRadians(88));

    expect(length2(add2([4, 0], alongB)) - distance2([4, 0], alongB)).toBeCloseTo(0.168, 3);
    expect(distance2(points[0], points[2]) - distance2(points[1], points[3])).toBeCloseTo(0, 6);
  });

  test.each([
    ["A", [5, 1], [1, 5]],
    ["B", [1, 5], [5, 1]],
    ["both", [5, 1], [5, 1]],
  ])("is the same with %s pinned the other way round", (_, alongA, alongB) => {
    expectPlaces(design("rect_offsets", SLAB, linesAt(kerbPlaces(88, alongA, alongB))).points, points);
  });
});

test("at any angle, the first corner lies at the typed square distance from each real line", () => {
  const liesRight = (angleDeg, fromAM, fromBM) => {
    const corner = pointAtOffsets(quadrantAt(kerbs(angleDeg), null), { fromAM, fromBM });

    expect(corner[1]).toBeCloseTo(fromAM, 6);
    expect(-rotate2(corner, -toRadians(angleDeg))[1]).toBeCloseTo(fromBM, 6);
  };
  fc.assert(fc.property(between(21, 159), between(0, 100), between(0, 100), liesRight), { seed: 1 });
});

describe("the quadrant", () => {
  const firstCornerIn = (quadrant) => [pointAtOffsets(quadrant, SLAB)];

  test.each([
    [1, 1],
    [-1, 1],
    [1, -1],
    [-1, -1],
  ])("is the one where the user stands: %d, %d", (x, z) => {
    expectPlaces(firstCornerIn(quadrantAt(kerbs(), [x, z])), [[x, 3 * z]]);
  });

  test("is the one between the kerbs for a phone held 10 cm out over one of them", () => {
    expectPlaces(firstCornerIn(quadrantAt(kerbs(), [-0.1, 5])), [[1, 3]]);
  });

  test.each([
    ["A", [1, -3]],
    ["B", [-1, 3]],
  ])("can be flipped over line %s", (lineName, corner) => {
    expectPlaces(firstCornerIn(flipAcross(quadrantAt(kerbs(), STANDPOINT), lineName)), [corner]);
  });
});

test("a point from line A lies along it from the crossing, and square to it", () => {
  expectPlaces(design("point_from_line", { lineName: "A", alongM: 4, offsetM: 2 }, kerbs(60)).points, [[4, 2]]);
});

test("a point from a slanting line B is square to B, not to A", () => {
  const { points } = design("point_from_line", { lineName: "B", alongM: 4, offsetM: 2 }, kerbs(60));

  expectPlaces(points, [[2 + Math.sqrt(3), 2 * Math.sqrt(3) - 1]]);
});

describe("a divided line", () => {
  const divide = (inputs, lines) => design("divide_line", { lineName: "A", ...inputs }, lines);

  test("has equal bays, and includes both ends", () => {
    expectPlaces(divide({ lengthM: 6, bays: 3, fromAM: 0.5, fromBM: 1 }).points, alongX([1, 3, 5, 7], 0.5));
  });

  test("has the fewest equal bays that keep within the largest spacing", () => {
    expectPlaces(divide({ lengthM: 10, largestSpacingM: 2.4 }).points, alongX([0, 2, 4, 6, 8, 10], 0));
  });

  test("gets no extra bay from rounding: 2.1 m at 0.7 m is three", () => {
    expect(divide({ lengthM: 2.1, largestSpacingM: 0.7 }).points).toHaveLength(4);
  });

  test("can follow a slanting line B", () => {
    expectPlaces(divide({ lineName: "B", lengthM: 2, bays: 1 }, kerbs(60)).points.slice(1), [[1, Math.sqrt(3)]]);
  });

  test("is refused with more than 100 bays", () => {
    expect(divide({ lengthM: 100, largestSpacingM: 0.001 }).problem.key).toBe(refusal("tooManyBays"));
  });
});

test.each([
  ["size", "100", 100],
  ["size", "3,5", 3.5],
  ["offset", "", 0],
  ["offset", "0", 0],
  ["angle", "270", 270],
])("the %s field reads “%s” as %d", (rule, text, value) => {
  expect(readTyped(text, FIELD_RULES[rule], "metric")).toEqual({ value });
});

test.each([
  ["size", "", "empty"],
  ["size", "0", "mustBeAbove"],
  ["size", "100.01", "mustBeAtMost"],
  ["offset", "-1", "mustBeAtLeast"],
  ["angle", "0", "mustBeAbove"],
  ["angle", "360", "mustBeBelow"],
  ["bays", "2.5", "wholeNumber"],
])("the %s field refuses “%s”", (rule, text, reason) => {
  expect(readTyped(text, FIELD_RULES[rule], "metric").problem.key).toBe(`typing.${reason}`);
});
