import {
  crossingOfLines,
  distanceToSegment,
  gapsBetweenSpans,
  lineThrough,
  segmentsMeet,
} from "../../src/geometry/lines.js";

const ALONG_X = lineThrough([1, 0], [5, 0]);
const segment = (x, y, toX, toY) => [
  [x, y],
  [toX, toY],
];

test("lines cross beyond the points that they were drawn through", () => {
  expect(crossingOfLines(ALONG_X, lineThrough([9, 3], [9, 2]))).toEqual([9, 0]);
});

test("parallel lines do not cross", () => {
  expect(crossingOfLines(ALONG_X, lineThrough([0, 1], [-4, 1]))).toBeNull();
});

test("past its end, a segment is as far off as that end", () => {
  expect(distanceToSegment([5, 4], segment(0, 0, 2, 0))).toBe(5);
});

test("a segment that ends on another meets it", () => {
  expect(segmentsMeet(segment(0, 0, 2, 0), segment(1, 1, 1, 0))).toBe(true);
});

test("a segment that stops a millimetre short of another does not meet it", () => {
  expect(segmentsMeet(segment(0, 0, 2, 0), segment(1, 1, 1, 0.001))).toBe(false);
});

test("spans that overlap or run past the end leave only the true gaps", () => {
  // prettier-ignore
  const spans = [[8, 12], [1, 4], [2, 3]];

  expect(gapsBetweenSpans(spans, 10)).toEqual([
    [0, 1],
    [4, 8],
  ]);
});
